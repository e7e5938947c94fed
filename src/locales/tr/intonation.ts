import type * as en from "../en";

export const intonation: typeof en.intonation = {
  modes: { full: "Tüm perdeler", quick: "Hızlı tarama" },
  progress: "{{done}} / {{total}}",
  skip: "Atla",
  redo: "Bir nota geri",
  feedback: {
    unconfirmed: "Emin olmak için bir kez daha.",
    unconfirmedDead: "Ses ölü çıktı. Sıkıca bas ve yeniden çal.",
    unsteady: "Az kaldı. Burguyu bırak ve yeniden çal.",
    semitoneSharp: "Yarım ses tiz. {{fret}}. perdede olduğundan emin ol, yeniden çal.",
    tuneUp: "{{cents}} sent pes. Teli ger ve yeniden çal.",
    tuneDown: "{{cents}} sent tiz. Teli gevşet ve yeniden çal.",
  },
  complete: {
    full: "Harita tamam",
    quick: "Hızlı tarama tamam",
    message: "Nedeni için bir hücreye dokun.",
  },
  legend: { ok: "±5 sent", minor: "15’e kadar", bad: "15 üstü", dead: "Ölü" },
  verdicts: {
    ok: "Akortlu",
    minor: { sharp: "Biraz tiz", flat: "Biraz pes" },
    bad: { sharp: "Tiz", flat: "Pes" },
    dead: "Ölü nota",
  },
  cell: {
    title: "{{fret}}. perde, {{string}} teli",
    empty: "Ölçülmedi",
    skipped: "Atlandı",
    sustain: "{{seconds}}\u00a0sn çınladı",
    measure: "Bu notayı ölç",
    fine: {
      title: "Yapılacak bir şey yok",
      message: "Bu nota iyi çınlıyor ve en çok 5 sent sapıyor.",
    },
    unexplained: {
      title: "Belirgin bir arıza yok",
      message:
        "Parmak baskısı ya da eski bir tel buna yol açabilir. Bu perdeyi ve komşularını hafifçe basarak yeniden ölç.",
    },
    steps: {
      previousString: "Önceki tel",
      nextString: "Sonraki tel",
      previousFret: "Önceki perde",
      nextFret: "Sonraki perde",
    },
  },
  noFixes: "Ölçülen notalarda arıza yok",
  workingOrder: "Yukarıdan başla: her iş, altındakileri etkiler.",
  forTechnician: "Usta işi",
  forPlayer: "Kendin yapabilirsin",
  strings_one: "{{string}} telinde",
  strings_other: "{{string}} tellerinde",
  fixes: {
    dead_range: {
      name: "{{fret}}. perdeye kadar boğulma",
      title: "Art arda birkaç nota boğuluyor",
      cause:
        "{{fret}}. perde yüksek kalmış olabilir; ama eski tel, fazla alçak teller ya da sap eğimi de buna yol açar. Sorun {{strings}} duyuluyor.",
      advice:
        "Yeni bir tel dene, sonra sap eğimine ve tel yüksekliğine bak. Notalar yine ölüyse {{fret}}. perdeyi bir ustaya göster.",
    },
    lifted_fret: {
      name: "{{fret}}. perde kalkık",
      title: "{{fret}}. perde kalkmış olabilir",
      cause:
        "Yüksekte kalan perde, bir önceki notayı boğar ya da sesi tizleştirir. Sorun {{strings}} duyuluyor.",
      advice:
        "Bir banka kartının kenarını {{fret}}. perdeyle komşularının üstüne koy. Kart sallanıyorsa perdeyi bir usta oturtsun. Kendin çakma, eğeleme.",
    },
    high_nut: {
      name: "{{string}} üst eşik yuvası",
      title: "Üst eşikte {{string}} yuvası yüksek",
      cause:
        "Tel ilk perdelere inerken gerilir, bu yüzden notalar tiz çıkar. Sapma sap boyunca azalır.",
      advice:
        "3. perdeye bas: 1. perdenin üstündeki boşluk zar zor görünmeli. Daha büyükse yuvayı bir usta alçaltsın. Fazladan tek eğe darbesi eşiği bozar.",
    },
    saddle: {
      name: "{{string}} eşiği",
      title: "Köprüde {{string}} eşiği yerinde değil",
      cause: "Boş tel akortlu ama 12. perde değil. Sapma sap boyunca büyür.",
      isolatedCause:
        "12. perde tiz ama komşu perdeler buna uymuyor. Bir şeyi oynatmadan önce yeniden ölç: yine ayrışıyorsa önce perdeyi bir ustaya göster.",
    },
  },
  saddleAdvice: {
    away: "Saptan yaklaşık {{length}} uzaklaşmalı. Nasıl yapılacağını Eşikler aracı gösterir.",
    toward: "Sapa yaklaşık {{length}} yaklaşmalı. Nasıl yapılacağını Eşikler aracı gösterir.",
  },
  missing: { title: "Bu harita artık yok", message: "Kaydı ayar günlüğünden silinmiş." },
  tour: {
    prompt: {
      title: "İsteneni çal",
      message:
        "Her notayı bir saniye çınlat, harita kendiliğinden ilerler. Boş teli atlarsan o telin tamamı atlanır.",
    },
    grid: {
      title: "Sapı oku",
      message:
        "Yeşil akortlu, sarı biraz, kırmızı çok kaçık, siyah ölü demek. Nedeni için hücreye dokun.",
    },
    fixes: {
      title: "Neler düzelmeli",
      message: "İşler yapılış sırasıyla dizilir: perdeler, üst eşik, köprü eşikleri.",
    },
    mode: {
      title: "Vaktin az mı?",
      message: "Hızlı tarama tel başına beş nota ister. Çıkıp sonra devam da edebilirsin.",
    },
  },
};
