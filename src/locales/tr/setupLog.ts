import type * as en from "../en";

export const setupLog: typeof en.setupLog = {
  title: "Ayar günlüğü",
  add: "Kayıt ekle",
  deleted: "Kayıt silindi",
  empty: {
    title: "Günlük henüz boş",
    message: "Her araç sonucunu buraya kaydeder. Kendi ölçümlerini ve notlarını da ekleyebilirsin.",
  },
  sources: {
    manual: "Kendi kaydın",
    neckRelief: "Sap eğimi",
    saddles: "Eşikler",
    intonationMap: "Entonasyon haritası",
    pickupBalance: "Manyetik dengesi",
    stringTension: "Tel gerilimi",
    fullSetup: "Tam ayar",
    restring: "Yeni teller",
  },
  noReadings: "Zamanla nasıl değiştiğini görmek için bir ölçüm kaydet.",
  target: "Hedef {{minimum}}–{{maximum}}",
  relief: "Eğim {{length}}",
  action: "Yükseklik {{length}}",
  date: "Tarih",
  note: "Not",
  openMap: "Haritayı aç",
  stringNumber: "{{number}}. tel",
  awayFromNeck: "Saptan uzağa {{length}}",
  towardNeck: "Sapa doğru {{length}}",
  form: {
    newTitle: "Yeni kayıt",
    editTitle: "Kaydı düzenle",
    reliefHint: "1. ve 14. perdeye basılıyken 7. perdedeki boşluk.",
    actionHint: "En kalın telin 12. perdeden yüksekliği.",
    notePlaceholder: "Neyi değiştirdin, nasıl oldu",
    noteTooLong_one: "{{count}} karakter fazla. Bir not en çok {{maximum}} karakter alır.",
    noteTooLong_other: "{{count}} karakter fazla. Bir not en çok {{maximum}} karakter alır.",
    blank: "Bir ölçüm ya da not gir.",
  },
  tour: {
    chart: {
      title: "Değişimi izle",
      message: "Sap mevsimlerle oynar. Renkli şerit, hedef aralığı gösterir.",
    },
    add: {
      title: "Kendin ekle",
      message: "Bir onarımı ya da ölçümü not et. Açmak veya düzenlemek için kayda dokun.",
    },
  },
};
