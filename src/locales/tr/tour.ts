import type * as en from "../en";

export const tour: typeof en.tour = {
  progress: "{{number}} / {{total}}",
  skip: "Atla",
  next: "İleri",
  finish: "Anladım",
  replay: "Bu ekranı tanı",
};
