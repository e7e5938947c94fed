import type * as en from "../en";

export const microphone: typeof en.microphone = {
  inputLabel: "Giriş: {{name}}",
  inputs: {
    phoneMic: { name: "Mikrofon", description: "Dahili" },
    cable: { name: "Kablo", description: "Kablolu mikrofon ya da çalgı" },
    usb: { name: "USB girişi", description: "Ses kartı ya da alıcı" },
    bluetooth: { name: "Bluetooth mikrofon", description: "Sesi arama kalitesine düşürür" },
  },
  picker: {
    title: "Ses girişi",
    connecting: "Bağlanıyor…",
    failed: "Bu giriş şu an kullanılamıyor",
    levelHint: "Seviyeyi görmek için bir nota çal",
    connectHint:
      "Kablolar, USB ses kartları, kablosuz alıcılar ve Bluetooth kulaklıklar bağlanınca burada görünür.",
  },
  preference: {
    title: "Otomatik geçiş",
    auto: "Takılan kabloya ya da ses kartına geçer",
    mic: "Kapalı: telefonun mikrofonunda kalır",
  },
  removal: {
    unplugged: "{{name}} çıkarıldı.",
    unavailable: "{{name}} kullanılamıyor.",
    usingPhoneMic: "Telefonun mikrofonuna geçildi.",
    usingInput: "{{name}} kullanılıyor.",
  },
  permission: {
    title: "Truepeg çaldığını duysun",
    message: "Mikrofonla dinler; hiçbir ses kaydedilmez ve telefonundan çıkmaz.",
    action: "Devam",
  },
  denied: {
    title: "Mikrofon kapalı",
    message: "Telefonunun ayarlarından mikrofona izin verene kadar Truepeg çalgını duyamaz.",
  },
  failed: {
    title: "Mikrofon kullanılamıyor",
    message: "Bir arama ya da başka bir uygulama kullanıyor olabilir.",
  },
};
