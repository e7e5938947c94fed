import type * as en from "../en";

export const advanced: typeof en.advanced = {
  modes: { simple: "Basit", advanced: "Gelişmiş" },
  precision: "Hassas",
  capo: {
    title: "Kapo",
    position: "Perde",
    none: "Yok",
    fret: "{{fret}}. perde",
    chip: "Kapo {{fret}}",
    strings: "Teller",
    remove: "Kapoyu çıkar",
  },
  reference: {
    title: "Referans frekansı",
    standard: "Standart diyapazon",
    offset: "{{frequency}} değerine göre {{value}} sent",
    common: "Sık kullanılanlar",
    reset: "{{frequency}} değerine dön",
  },
  graph: {
    title: "Son {{count}} saniye",
  },
  tour: {
    adjustments: {
      title: "Hedefi değiştir",
      message: "Kapo tak, referans frekansını değiştir ya da bir tamperaman veya makam seç.",
    },
    graph: {
      title: "Sesin oturuşunu izle",
      message: "Çizgi çaldığın sesi izler. Şeridin içindeyse akort tamamdır.",
    },
    displays: {
      title: "Göstergeni seç",
      message:
        "Sahne için LED’ler ya da akort tutunca duran bir dalga. Hassas mod yarım sente kadar iner.",
    },
  },
};
