import type * as en from "../en";

export const common: typeof en.common = {
  decimalSeparator: ",",
  back: "Geri",
  cancel: "Vazgeç",
  clearSearch: "Aramayı temizle",
  close: "Kapat",
  decrease: "Azalt: {{name}}",
  delete: "Sil",
  done: "Bitti",
  duplicate: "Çoğalt",
  edit: "Düzenle",
  increase: "Artır: {{name}}",
  openSettings: "Ayarları aç",
  pro: "Pro",
  save: "Kaydet",
  tryAgain: "Tekrar dene",
  undo: "Geri al",
  discard: {
    title: "Değişiklikler silinsin mi?",
    message: "Girdiklerin henüz kaydedilmedi.",
    confirm: "Kaydetmeden çık",
    cancel: "Düzenlemeye dön",
  },
};
