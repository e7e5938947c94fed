import type * as en from "../en";

export const notifications: typeof en.notifications = {
  practice: { title: "Çalışma zamanı", body: "Akordunu yap ve çal. Birkaç dakika yeter." },
  streak: {
    title: "{{days}} günlük serini koru",
    body_one: "Gece yarısından önce {{count}} dakika çal.",
    body_other: "Gece yarısından önce {{count}} dakika çal.",
  },
  weekly: {
    title: "Haftalık çalışma özetin",
    body_one: "Geçen hafta {{count}} günde {{duration}} çaldın.",
    body_other: "Geçen hafta {{count}} günde toplam {{duration}} çaldın.",
    emptyBody: "Geçen hafta çalışma süren yok. Bugün yeni bir hafta başlıyor.",
  },
  strings: {
    title: "Tel değiştirme zamanı",
    body_one: "{{name}}: teller {{count}} gündür takılı.",
    body_other: "{{name}}: teller {{count}} gündür takılı.",
    overdueBody: "{{name}} hâlâ yeni tellerini bekliyor.",
    severalOverdueBody: "{{guitarCount}} gitar hâlâ yeni tellerini bekliyor.",
  },
  seasonal: {
    title: "Yeni mevsim, ayar kontrolü zamanı",
    body: "Ahşap havadan etkilenir. Sap eğimini ve entonasyonu kontrol et.",
  },
};
