import type * as en from "../en";

export const advanced: typeof en.advanced = {
  modes: { simple: "Basit", advanced: "Gelişmiş" },
  precision: "Hassas",
  capo: {
    title: "Kapo",
    none: "Yok",
    fret: "{{fret}}. perde",
    chip: "Kapo {{fret}}",
    strings: "Tellerin sesi",
    remove: "Kapoyu çıkar",
  },
  reference: {
    title: "Referans frekansı",
    reset: "{{frequency}} değerine dön",
  },
  graph: {
    title: "Son {{count}} saniye",
    empty: "Çaldığın ses burada çizilir",
  },
};
