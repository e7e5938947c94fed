import type * as en from "../en";

export const settings: typeof en.settings = {
  title: "Ayarlar",
  sections: {
    theme: "Tema",
    display: "Akort göstergesi",
    playing: "Çalarken",
    region: "Dil ve birimler",
    tours: "Turlar",
  },
  choices: {
    appearance: { title: "Görünüm", system: "Sistem", light: "Açık", dark: "Koyu" },
    noteNames: { title: "Nota adları", letters: "Harf", solfege: "Solfej", german: "Alman" },
    spelling: { title: "İşaretler", sharp: "♯ Diyez", flat: "♭ Bemol" },
    language: { title: "Dil", system: "Sistem", en: "English", tr: "Türkçe" },
    units: { title: "Birimler", metric: "Metrik", imperial: "İnç, lb" },
  },
  descriptions: {
    noteNames: {
      letters: "C D E F G A B",
      solfege: "Do Re Mi Fa Sol La Si",
      german: "C D E F G A H",
    },
    spelling: { sharp: "C♯ D♯ F♯ G♯ A♯", flat: "D♭ E♭ G♭ A♭ B♭" },
    language: { system: "Telefonunun dilini kullanır" },
    units: { metric: "Milimetre ve kilogram", imperial: "İnç ve libre" },
  },
  switches: {
    isLeftHanded: { title: "Solak", subtitle: "Burguluğu ve şemaları aynalar" },
    areToursEnabled: { title: "Turları göster", subtitle: "Bir ekranı ilk açtığında" },
  },
  retro: "Retro",
  retroIsDark: "Retro hep koyu",
  resetTours: {
    title: "Turları yeniden izle",
    subtitle: "Her ekranın turunu bir kez daha gör",
    confirmation: "Ekranları açtıkça turlar yeniden gösterilecek",
  },
  tour: {
    theme: {
      title: "Kendine göre ayarla",
      message: "Açık, koyu ya da Retro’nun sıcak ışığı. Seçimin hemen uygulanır.",
    },
    notes: {
      title: "Notalar bildiğin gibi",
      message: "Harf, solfej ya da Alman adları; diyezle veya bemolle, her ekranda.",
    },
    tours: {
      title: "İstediğin zaman yardım",
      message: "Bu turları buradan kapatabilir ya da hepsini yeniden izleyebilirsin.",
    },
  },
};
