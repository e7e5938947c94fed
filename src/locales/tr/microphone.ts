import type * as en from "../en";

export const microphone: typeof en.microphone = {
  phoneMic: "Mikrofon",
  inputLabel: "Giriş: {{name}}",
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
