import type * as en from "../../en/glossary/setup";

export const setup: typeof en.setup = {
  setup: {
    name: "Gitar ayarı",
    summary: "Gitarı rahat ve akortlu çalınır hâle getirmek",
    detail:
      "Her adım sonrakini etkilediği için sıra önemlidir: sap eğimi, tel yüksekliği, manyetikler, sonra entonasyon. Tel kalınlığı, akort ya da mevsim değişince kontrol et.",
  },
  relief: {
    name: "Sap eğimi",
    summary: "Sapın öne doğru hafif kavisi",
    detail:
      "Bu içbükey kavis tellere titreşecek yer bırakır. Tele 1. ve 14. perdede bas: 7. perdedeki boşluk sap eğimidir ve genellikle bir iki kâğıt kalınlığındadır.",
  },
  backBow: {
    name: "Ters kavis",
    summary: "Ortası tellere doğru kabarmış sap",
    detail:
      "Böyle dışbükey bir sapta eğim kalmaz ve ilk perdeler cızırdar. Sap çubuğunu gevşetmek çoğunlukla çözer.",
  },
  action: {
    name: "Tel yüksekliği",
    summary: "Tellerle perdeler arasındaki boşluk",
    detail:
      "12. perdenin tepesinden telin altına kadar ölçülür. Alçak tel rahat çalınır ama cızırdayabilir. Sap eğiminden sonra, eşiklerden ayarlanır.",
  },
  intonation: {
    name: "Entonasyon",
    summary: "Gitarın sap boyunca ne kadar akortlu kaldığı",
    detail:
      "12. perdedeki flajöleyi aynı perdeye basınca çıkan sesle karşılaştır. Basılı ses tizse eşiği saptan uzaklaştır, pesse sapa yaklaştır.",
  },
  fretBuzz: {
    name: "Cızırtı",
    summary: "Telin perdelere çarpmasından çıkan ses",
    detail:
      "İlk perdelerdeki cızırtı sap eğiminin azlığına, her yerdeki cızırtı alçak tellere, tek noktadaki ise düzgün olmayan bir perdeye işaret eder.",
  },
  deadNote: {
    name: "Ölü nota",
    summary: "Komşularından çok daha çabuk sönen nota",
    detail:
      "Çoğu kez tel ilerideki bir perdeye değip boğulur. Eski bir tel ya da sapın rezonansı da buna yol açabilir; önce yeni tel dene.",
  },
  liftedFret: {
    name: "Kalkık perde",
    summary: "Komşularından yüksekte duran perde",
    detail:
      "Bir önceki notayı cızırdatır ya da boğar. Üç perdenin üstüne konan kısa, düz bir kenar onun üzerinde sallanır. Bir usta yerine oturtabilir ya da tesviye edebilir.",
  },
  sustain: {
    name: "Ses uzaması (sustain)",
    summary: "Notanın ne kadar süre çınladığı",
    detail: "Eski teller, cızırtı ve tellere fazla yakın manyetikler bu süreyi kısaltır.",
  },
  pickupBalance: {
    name: "Manyetik dengesi",
    summary: "Her telden ve manyetikten eşit ses almak",
    detail:
      "İki ucundaki yükseklik vidaları manyetiği bas ya da tiz tellere yaklaştırır. Fazla yaklaştırma: mıknatıs teli çeker ve sesini bozar.",
  },
  feelerGauge: {
    name: "Sentil",
    summary: "Küçük boşlukları ölçen ince metal yapraklar",
    detail:
      "Her yaprağın üzerinde kalınlığı yazar. Perdeyle tel arasından teli kaldırmadan geçen en kalın yaprak, boşluğun ölçüsüdür.",
  },
  hexKey: {
    name: "Alyan",
    summary: "L biçiminde, altı köşeli anahtar",
    detail:
      "Birçok sap çubuğu, eşik vidası ve üst eşik kilidi bununla çevrilir. Metrik ve inç ölçüler birbirine benzer; bol gelen anahtar vidayı bozar.",
  },
  technician: {
    name: "Usta (lutiye)",
    summary: "Çalgı ayarı ve onarımı yapan kişi",
    detail:
      "Perde, üst eşik ve eşik eğelemek gibi geri dönüşü olmayan işleri ve dönmemekte direnen sap çubuğunu ustaya bırak.",
  },
};
