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
  validation: {
    title: "Bir değişiklik kaydedilemedi",
    message: "Önceki kayıtların güvende. Son değişikliğini geri al ya da düzelt.",
  },
  invalid: {
    title: "Bazı kayıtlar açılamadı",
    message: "Oldukları gibi saklanıyorlar; geri kalan her şey burada.",
  },
};
