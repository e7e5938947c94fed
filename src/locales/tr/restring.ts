import type * as en from "../en";

export const restring: typeof en.restring = {
  title: "Tel değiştir",
  stepNumber: "Adım {{number}} / {{total}}",
  progress: "Biten adımlar",
  allSteps: "Bütün adımlar",
  showStep: "{{number}}. adımı göster: {{title}}",
  next: "Tamam, sıradaki adım",
  finish: "Bitir",
  finishNow: "Bugün değişti olarak işaretle",
  finished: "Yeni teller kaydedildi. Sıradaki değişim {{days}} gün sonra.",
  deletedGuitar: {
    title: "Bu gitar silinmiş",
    message: "Hatırlatması bir daha gelmeyecek. Tel değiştirmek için başka bir gitar seç.",
  },
  steps: {
    prepare: {
      title: "Hazırlan",
      text: "Gitarı bir havluya yatır, sapını destekle. Yeni takım, yan keski ve kuru bir bez elinin altında olsun. Tel sarma kolu zaman kazandırır.",
    },
    blockTremolo: {
      title: "Tremoloyu destekle",
      text: "Tel çıkınca düz kalması için köprünün arkasının altına katlanmış bir bez ya da birkaç kart sür.",
    },
    unlockNut: {
      title: "Üst eşiğin kilidini aç",
      text: "Üst eşikteki kilitleri alyanla gevşet. Köprüdeki ince ayar vidalarını orta konuma getir.",
    },
    loosen: {
      title: "Bir teli gevşet",
      text: "En kalın telden başla. Burgusunu çevirirken tele vur, sesin pesleştiğini duy. Tel iyice boşalsın; diğerleri akortlu kalsın.",
    },
    cutOut: {
      title: "Teli çıkar",
      text: "Gevşek teli manyetiklerin hizasından kes. Bir yarısını burgudan çöz, diğerini köprüden çekip çıkar.",
    },
    unclamp: {
      title: "Teli eşikten kurtar",
      text: "Eşiğin arkasındaki vidayı tel çıkacak kadar gevşet, öbür ucu burgudan çöz. Küçük takozu düşürme.",
    },
    pullPin: {
      title: "Köprü pimini çek",
      text: "Pimi, sarma kolunun çentiğiyle köprüye yüklenmeden dik çek. Teli çıkar ve burgudan çöz.",
    },
    untie: {
      title: "Düğümü çöz",
      text: "Gevşek teli köprüye doğru iterek düğümü aç ve teli çıkar. Öbür ucunu makaradan çöz.",
    },
    clean: {
      title: "Klavyeyi sil",
      text: "Açılan şeridi kuru bir bezle perdeler boyunca ov. Ahşaba su ve ev temizleyicisi değdirme.",
    },
    threadBridge: {
      title: "Yeni teli geçir",
      text: "Kalınlığını kontrol et. Eski telin çıktığı yoldan, gövdenin ya da köprünün arkasından, topuzu oturana kadar geçir. Eşiğinin üstüne yatır.",
    },
    threadTailpiece: {
      title: "Tel tutucudan geçir",
      text: "Yeni telin kalınlığını kontrol et. Topuzu oturana kadar tutucudan geçir ve eşiğindeki çentiğe yatır.",
    },
    clampSaddle: {
      title: "Yeni teli sıkıştır",
      text: "Topuzu, bükülü kısmıyla birlikte kes. Teli eşiğe ortala ve vidayı zorlamadan sık; fazlası eşiği çatlatır. Teli üst eşik kilidinin altından geçir.",
    },
    seatPin: {
      title: "Yeni teli oturt",
      text: "Topuzu deliğe bırak. Pimi, oluğu sapa bakacak şekilde bastır. Topuz kapağın altına takılana kadar teli çek.",
    },
    tieBridge: {
      title: "Köprüye bağla",
      text: "Delikten 6\u00a0cm geçir, ucu geri getirip telin altından dolaştır ve kendi üstüne sar: sarımlı telde bir, düz telde üç kez. Ucu, köprünün arka kenarının ardına sıkıştır.",
    },
    measureSlack: {
      title: "Sarma payı bırak",
      text: "Teli burgudan gergin geçir, sonra yaklaşık 4\u00a0cm geri çek; düz tellerde biraz daha fazla. Kilitli burgularda pay gerekmez.",
    },
    cutToLength: {
      title: "Boyuna göre kes",
      text: "Teli burgusunun 9\u00a0cm ötesinden dik açıyla bük. Sarımı gevşemesin diye bükümün 2\u00a0cm ötesinden kes ve o ucu burgunun içine sok.",
    },
    tieRoller: {
      title: "Makaraya sar",
      text: "Teli makaradan geçir, ucunu kendi altından dolaştır. Makaranın üstünden, ahşaba değdirmeden sar ve yavaşça akorda getir.",
    },
    wind: {
      title: "Aşağı doğru sar",
      text: "Teli gergin tut ve eskisiyle aynı yönde, her tur öncekinin altına gelecek şekilde sar: sarımlı telde iki üç, düz telde dört beş tur. Akorda yavaş çık.",
    },
    stretch: {
      title: "Teli esnet",
      text: "Teli 12. perdeden bir parmak kadar nazikçe kaldır ve yeniden akort et. Pesleşmeyi bırakana kadar tekrarla.",
    },
    trim: {
      title: "Ucunu kes",
      text: "Burgudaki fazlalığı, kısa bir uç bırakarak kes. Fırlamaması için boştaki ucu tut.",
    },
    repeat: {
      title: "Diğer telleri değiştir",
      text: "Kalından inceye aynı şekilde ilerle. Sıradakini gevşetmeden önce yeni teli akorda getir.",
    },
    levelTremolo: {
      title: "Tremoloyu kontrol et",
      text: "Destek koyduysan çıkar ve bütün telleri birkaç tur akort et. Köprü eskisi gibi durmalı. Eğiliyorsa yayları yeni takıma göre ayarlanmalı.",
    },
    lockNut: {
      title: "Üst eşiği kilitle",
      text: "Gitar akortluyken kilitleri zorlamadan sık. Artık yalnızca ince ayar vidalarını kullan: burguyu çevirmek kilitli teli koparabilir.",
    },
    tune: {
      title: "Akort et",
      text: "Her tel diğerlerini etkiler, bu yüzden hepsinin üstünden iki kez geç. Bir tel çok gergin olduğu hâlde pes görünüyorsa dur ve oktavını kontrol et.",
    },
  },
  cautions: {
    nylonOnly: "Yalnızca naylon tel tak. Çelik tel yaklaşık iki kat çeker ve köprüyü sökebilir.",
    sameGauges:
      "Takımın {{gauges}}. Başka kalınlıklar farklı çeker; gitar yeniden ayar isteyebilir.",
    looseBridge: "Bu köprüyü yerinde yalnızca teller tutar. Hepsini birden asla sökme.",
    floatingBridge:
      "Teller tremolonun yaylarını dengeler. Köprünün açısı bozulmasın diye tek tek değiştir.",
    neverCutTight: "Gergin teli asla kesme. Gözüne çarpabilir ya da cilayı çizebilir.",
    flyingPin:
      "Başparmakla bastırmak yeter. Akort ederken yüzünü uzak tut: gevşek pim fırlayabilir.",
    lockedNut:
      "Üst eşik kilitli; köprüdeki ince ayar vidalarını kullan. Burguyu çevirmek teli koparabilir.",
    nylonSettles:
      "Naylon birkaç gün pesleşir. Yeniden akort etmen yeter: çekiştirmek ya da tiz akort etmek teli bozar.",
  },
  tour: {
    step: {
      title: "Adım adım",
      message: "Adımlar bu gitarın köprüsüne ve tellerine göre seçildi.",
    },
    tuner: {
      title: "Akort elinin altında",
      message: "Rehberden çıkmadan her yeni teli akorda getir.",
    },
    next: {
      title: "Bitince işaretle",
      message:
        "Çıksan da kaldığın yer saklanır. Bitirince sıradaki değişim için sayım yeniden başlar.",
    },
  },
};
