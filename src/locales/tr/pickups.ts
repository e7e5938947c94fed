import type * as en from "../en";

export const pickups: typeof en.pickups = {
  positions: { neck: "Sap", middle: "Orta", bridge: "Köprü" },
  names: { neck: "Sap manyetiği", middle: "Orta manyetik", bridge: "Köprü manyetiği" },
  hint: "{{pickup}}, 3 eşit vuruş",
  pluckCount: "{{done}} / {{total}} vuruş",
  decibels: "{{value}} dB",
  savedChartCaption: "Ortalamaya göre dB",
  chartCaption: "Ortalamaya göre dB. Yinelemek için çubuğa dokun.",
  evenDetail: "bastan tize",
  next: "Sonraki",
  sides: {
    bass: {
      louder: "bas taraf daha gür",
      title: "Bas tarafı alçalt",
      advice:
        "Yükseklik vidasını yarım tur çevir ve yeniden ölç. Tiz tarafı da yükseltebilirsin ama son perdeye basılı telin altında {{gap}} kalsın.",
    },
    treble: {
      louder: "tiz taraf daha gür",
      title: "Tiz tarafı alçalt",
      advice:
        "Yükseklik vidasını yarım tur çevir ve yeniden ölç. Bas tarafı da yükseltebilirsin ama son perdeye basılı telin altında {{gap}} kalsın.",
    },
    even: { title: "Eğimine dokunma", advice: "Bas ve tiz taraf arasında en çok 2\u00a0dB var." },
  },
  screwAdvice:
    "Çerçeveye ya da pena korumasına asılı manyetik, saat yönünün tersiyle iner; fazla çevirirsen vidasından düşer. Çoğu bastaki gibi ağaca vidalı olan ise saat yönüyle iner.",
  louderPickup: {
    title: "{{pickup}} en kısık olandan {{value}} dB daha gür",
    message: "Geçişlerde ses eşit olsun istersen iki yanını da yarım tur alçalt.",
  },
  cable: {
    title: "En iyisi kablo",
    message:
      "Bir ses kartıyla bağlan. Telefonun mikrofonu manyetikleri ancak temiz bir amfiden duyar, oda da sonucu etkiler.",
  },
  wired: {
    title: "Kablolu girişten dinleniyor",
    message: "Efektleri kapat; bitirene kadar kazanca ve gitarın ses düğmesine dokunma.",
  },
  none: {
    title: "Bu gitarda manyetik yok",
    message: "Manyetikleri varsa konumlarını gitarın profiline ekle.",
    action: "Gitarı düzenle",
  },
  tour: {
    chart: {
      title: "Her tele üç vuruş",
      message: "Aynı yerden, aynı güçle çal. Çubuklar hangi tellerin daha gür geldiğini gösterir.",
    },
    positions: {
      title: "Her seferde tek manyetik",
      message: "Gitarın anahtarını buna göre ayarla ve bitirene kadar ses düğmesine dokunma.",
    },
  },
};
