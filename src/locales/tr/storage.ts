import type * as en from "../en";

export const storage: typeof en.storage = {
  read: {
    title: "Kayıtlı verilerin açılamıyor",
    message: "Hepsi telefonunda duruyor. Truepeg denemeyi sürdürüyor.",
  },
  write: {
    title: "Son değişikliklerin henüz kaydedilmedi",
    message: "Telefonun dolu olabilir. Truepeg denemeyi sürdürüyor.",
  },
  invalid: {
    title: "Bazı kayıtlar açılamadı",
    message: "Oldukları gibi saklanıyorlar; geri kalan her şey burada.",
  },
};
