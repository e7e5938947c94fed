export const settings = {
  title: "Settings",
  sections: { look: "Look", playing: "Playing", region: "Language and units", tours: "Tours" },
  choices: {
    theme: { title: "Theme", default: "Default", retro: "Retro" },
    appearance: { title: "Appearance", system: "System", light: "Light", dark: "Dark" },
    noteNames: { title: "Note names", letters: "Letters", solfege: "Solfège", german: "German" },
    spelling: { title: "Accidentals", sharp: "♯ Sharps", flat: "♭ Flats" },
    language: { title: "Language", system: "System", en: "English", tr: "Türkçe" },
    units: { title: "Units", metric: "Metric", imperial: "Imperial" },
  },
  switches: {
    isLeftHanded: { title: "Left-handed", subtitle: "Mirrors headstocks and diagrams" },
    areToursEnabled: { title: "Show tours", subtitle: "On your first visit to a screen" },
  },
  retroIsDark: "Retro stays dark",
  resetTours: {
    title: "Replay tours",
    subtitle: "See each screen’s tour once more",
    confirmation: "Tours will show again as you open each screen",
  },
  tour: {
    look: {
      title: "Make it yours",
      message: "Choose light or dark, or the warm glow of Retro. Changes show at once.",
    },
    playing: {
      title: "Notes as you know them",
      message: "Letters, solfège or German names, with sharps or flats, on every screen.",
    },
    tours: {
      title: "Help when you want it",
      message: "Turn these tours off here, or see them all again.",
    },
  },
};
