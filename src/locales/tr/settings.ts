import type * as en from "../en";

export const settings: typeof en.settings = {
  title: "Ayarlar",
  sections: { look: "Tasarım", playing: "Çalarken", region: "Dil ve birimler", tours: "Turlar" },
  choices: {
    theme: { title: "Tema", default: "Standart", retro: "Retro" },
    appearance: { title: "Görünüm", system: "Sistem", light: "Açık", dark: "Koyu" },
    noteNames: { title: "Nota adları", letters: "Harf", solfege: "Solfej", german: "Alman" },
    spelling: { title: "İşaretler", sharp: "♯ Diyez", flat: "♭ Bemol" },
    language: { title: "Dil", system: "Sistem", en: "English", tr: "Türkçe" },
    units: { title: "Birimler", metric: "Metrik", imperial: "İnç, lb" },
  },
  switches: {
    isLeftHanded: { title: "Solak", subtitle: "Burguluğu ve şemaları aynalar" },
    areToursEnabled: { title: "Turları göster", subtitle: "Bir ekranı ilk açtığında" },
  },
  retroIsDark: "Retro hep koyu",
  resetTours: {
    title: "Turları yeniden izle",
    subtitle: "Her ekranın turunu bir kez daha gör",
    confirmation: "Ekranları açtıkça turlar yeniden gösterilecek",
  },
  tour: {
    look: {
      title: "Kendine göre ayarla",
      message: "Açık, koyu ya da Retro’nun sıcak ışığı. Seçimin hemen uygulanır.",
    },
    playing: {
      title: "Notalar bildiğin gibi",
      message: "Harf, solfej ya da Alman adları; diyezle veya bemolle, her ekranda.",
    },
    tours: {
      title: "İstediğin zaman yardım",
      message: "Bu turları buradan kapatabilir ya da hepsini yeniden izleyebilirsin.",
    },
  },
};
