export const settings = {
  title: "Settings",
  sections: {
    theme: "Theme",
    display: "Tuner display",
    playing: "Playing",
    region: "Language and units",
    tours: "Tours",
  },
  choices: {
    appearance: { title: "Appearance", system: "System", light: "Light", dark: "Dark" },
    noteNames: { title: "Note names", letters: "Letters", solfege: "Solfège", german: "German" },
    spelling: { title: "Accidentals", sharp: "♯ Sharps", flat: "♭ Flats" },
    language: { title: "Language", system: "System", en: "English", tr: "Türkçe" },
    units: { title: "Units", metric: "Metric", imperial: "Imperial" },
  },
  descriptions: {
    noteNames: {
      letters: "C D E F G A B",
      solfege: "Do Re Mi Fa Sol La Si",
      german: "C D E F G A H",
    },
    spelling: { sharp: "C♯ D♯ F♯ G♯ A♯", flat: "D♭ E♭ G♭ A♭ B♭" },
    language: { system: "Follows your phone" },
    units: { metric: "Millimetres and kilograms", imperial: "Inches and pounds" },
  },
  switches: {
    isLeftHanded: { title: "Left-handed", subtitle: "Mirrors headstocks and diagrams" },
    areToursEnabled: { title: "Show tours", subtitle: "On your first visit to a screen" },
  },
  retro: "Retro",
  retroIsDark: "Retro stays dark",
  resetTours: {
    title: "Replay tours",
    subtitle: "See each screen’s tour once more",
    confirmation: "Tours will show again as you open each screen",
  },
  tour: {
    theme: {
      title: "Make it yours",
      message: "Choose light or dark, or the warm glow of Retro. Changes show at once.",
    },
    notes: {
      title: "Notes as you know them",
      message: "Letters, solfège or German names, with sharps or flats, on every screen.",
    },
    tours: {
      title: "Help when you want it",
      message: "Turn these tours off here, or see them all again.",
    },
  },
};
