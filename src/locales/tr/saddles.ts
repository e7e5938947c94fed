import type * as en from "../en";

const SCREW_HEIGHT_ADVICE =
  "Yükseklik için teli gevşet, eşiğin iki küçük vidasını eşit çevir: saat yönü yükseltir. Yeniden akort et; cızırdarsa geri yükselt.";
const POST_HEIGHT_ADVICE =
  "Yükseklik tüm teller için birlikte ayarlanır; dıştaki iki tele göre git. Telleri biraz gevşet ve o yandaki çarkı çevir: üstten bakınca saat yönü alçaltır. Akort et; cızırdarsa geri yükselt.";

export const saddles: typeof en.saddles = {
  neck: "Sap",
  tail: "Kuyruk",
  harmonic: "12. perde flajölesi",
  fretted: "12. perde, basılı",
  checkAgain: "Yeniden bak",
  nextString: "Sonraki tel",
  needsMove: "Eşiği yerinde değil",
  result: {
    label: "{{string}} eşiği",
    moveLabel: "{{string}} eşiğini kaydır",
    away: "saptan uzağa",
    toward: "sapa doğru",
    fine: "Yerinde",
    noMove: "kaydırmak gerekmez",
  },
  checkAdvice:
    "Gitarı çalarken tuttuğun gibi tut. Önce akort et, iki nota arasında burguya dokunma.",
  fineAdvice: "İki nota arasında en çok 2 sent var. Bu eşiği olduğu yerde bırak.",
  longMoveAdvice: "Çoğu eşik bu kadar kaymaz; önce yeni bir telle ve hafifçe basarak yeniden bak.",
  largeHeightChangeAdvice:
    "Çoğu eşik bu kadar inip çıkmaz. Perdenin üstünden yeniden ölç ve sap eğimine bak. Sonuç değişmezse sap açısını bir ustaya göster.",
  moveAdvice: {
    fixed:
      "Önce teli gevşet. Arkadaki vidaya karşıdan bakınca saat yönü, eşiği saptan uzaklaştırır. Akort et ve yeniden bak.",
    tremolo:
      "Önce teli gevşet. Arkadaki vidaya karşıdan bakınca saat yönü, eşiği saptan uzaklaştırır. Tüm telleri akort et ve yeniden bak.",
    tuneOMatic:
      "Önce teli gevşet. Vida iki yöne de bakabilir; çevirirken eşiği izle. Akort et ve yeniden bak.",
    lockingTremolo:
      "Eşiğin cıvatasını açmadan önce üst eşik kilidini aç ve teli tamamen gevşet. Eşiği kaydır, sık, tüm telleri akort et ve yeniden bak. Üst eşiği en son kilitle.",
    archtop:
      "Bu köprü bütün olarak kayar; dıştaki tellere göre git. Yerini not et, telleri köprüyü hâlâ tutacak kadar gevşet ve o ucu hafifçe it. Akort et ve yeniden bak.",
    acoustic:
      "Akustik eşik kaymaz. Önce yeni tel dene. Sapma sürerse bir usta eşiği şekillendirebilir ya da değiştirebilir.",
  },
  heightAdvice: {
    fixed: SCREW_HEIGHT_ADVICE,
    tremolo: SCREW_HEIGHT_ADVICE,
    tuneOMatic: POST_HEIGHT_ADVICE,
    archtop: POST_HEIGHT_ADVICE,
    lockingTremolo:
      "Tüm tellerin yüksekliğini iki dayanak vidası belirler. Gerginken çevirmek köprünün ağzını köreltir; önce telleri ve yayları gevşet ya da bir ustaya danış.",
    acoustic:
      "Önce sap eğimine bak. Akustik eşik zımparalanır ya da değiştirilir ve bunun dönüşü yoktur: bir ustaya bırak.",
  },
  height: {
    title: "Tel yüksekliği",
    sheetTitle: "Yükseklik: {{string}} teli",
    atOctaveFret: "12. perdede yükseklik",
    add: "Ekle",
    hint: "Bu tel için hedef {{target}}.",
    method:
      "Cetveli 12. perdenin üstüne dik koy. Tel akortlu ve boşken, telin altına kadar olan aralığı oku.",
    raise: "{{target}} için eşiği {{length}} yükselt",
    lower: "{{target}} için eşiği {{length}} alçalt",
    fine: "İyi: hedef {{target}}",
    useCamera: "Kamerayla ölç",
    useRecent: "Son ölçümü kullan",
    tour: {
      method: {
        title: "12. perdede ölç",
        message: "En iyisi, ölçeği tam kenarından başlayan bir cetvel.",
      },
      strings: {
        title: "Okuduğunu gir",
        message:
          "Eşiğin ne kadar inip çıkacağını görmek için bir tele dokun. En önemlisi dıştaki iki tel.",
      },
    },
  },
  tour: {
    bridge: {
      title: "Her telde iki nota",
      message:
        "Önce 12. perdede flajöle çal, sonra o perdeye bas. Aradaki fark eşiğin yerini gösterir.",
    },
    strings: {
      title: "Tel tel ilerle",
      message: "Yerindeki eşikte onay işareti, kayacak olanda nokta görünür.",
    },
    height: {
      title: "Önce yükseklik",
      message: "Eşik yüksekliği önerisi için tel yüksekliğini ekle. Onu konumdan önce ayarla.",
    },
  },
};
