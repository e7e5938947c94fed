import type * as en from "../en";

export const units: typeof en.units = {
  length: { metric: "mm", imperial: "inç" },
  tension: { metric: "kg", imperial: "lb" },
  errors: {
    empty: "Bir uzunluk gir.",
    notALength: "2,5 gibi bir sayı ya da 4/64 gibi bir kesir yaz.",
    unknownUnit: "“{{unit}}” tanınan bir birim değil. mm, cm ya da inç kullan.",
    tooSmall: "{{value}} çok küçük. En az {{limit}} gir.",
    tooLarge: "{{value}} çok büyük. En çok {{limit}} gir.",
  },
};
