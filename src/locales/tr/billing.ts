import type * as en from "../en";

export const billing: typeof en.billing = {
  continueWith: "{{plan}} ile devam et · {{price}}",
  loadingPrices: "Fiyatlar yükleniyor…",
  purchasing: "Mağaza bekleniyor…",
  restore: "Geri yükle",
  saving: "%{{percent}} kazanç",
  terms: "Koşullar",
  privacy: "Gizlilik",
  plans: {
    yearly: {
      name: "Yıllık",
      summary: "Her yıl yenilenir",
      terms:
        "Ücret mağaza hesabından şimdi ve her yıl alınır. Yenilemeden en az 24 saat önce iptal edebilirsin.",
    },
    monthly: {
      name: "Aylık",
      summary: "Her ay yenilenir",
      terms:
        "Ücret mağaza hesabından şimdi ve her ay alınır. Yenilemeden en az 24 saat önce iptal edebilirsin.",
    },
    lifetime: {
      name: "Ömür boyu",
      summary: "Tek ödeme · 2 yıl garantili",
      terms:
        "Ücret mağaza hesabından bir kez alınır. Pro’nun bitiş tarihi yoktur ve en az 2 yıl garantilidir.",
    },
  },
  outcomes: {
    purchased: "Teşekkürler. Yeni planın başladı.",
    restored: "Satın alımın geri yüklendi.",
    cancelled: { title: "Satın alma iptal edildi", message: "Senden ücret alınmadı." },
    declined: {
      title: "Ödeme reddedildi",
      message: "Mağazadaki ödeme yöntemini kontrol edip yeniden dene.",
    },
    pending: {
      title: "Ödeme bekleniyor",
      message: "Mağaza ödemeyi onaylar onaylamaz planın başlar.",
    },
    nothingToRestore: {
      title: "Geri yüklenecek bir şey yok",
      message: "Bu mağaza hesabında etkin bir Pro satın alımı yok.",
    },
    unreachable: {
      title: "Mağazaya ulaşılamıyor",
      message: "Bağlantını kontrol edip yeniden dene.",
    },
  },
  tour: {
    plans: { title: "Tek Pro, üç ödeme yolu", message: "Her plan bütün özellikleri açar." },
    restore: {
      title: "Daha önce aldın mı?",
      message: "Geri yükle, Pro’yu bu telefona ücretsiz getirir.",
    },
  },
};
