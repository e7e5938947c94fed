import type * as en from "../en";

export const error: typeof en.error = {
  title: "Bir şeyler ters gitti",
  message: "Truepeg o ekranda bir sorunla karşılaştı. Kaydettiğin her şey yerinde duruyor.",
  action: "Akorda dön",
};
