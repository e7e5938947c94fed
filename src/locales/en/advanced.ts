export const advanced = {
  modes: { simple: "Simple", advanced: "Advanced" },
  precision: "Precision",
  capo: {
    title: "Capo",
    position: "Fret",
    none: "None",
    fret: "Fret {{fret}}",
    chip: "Capo {{fret}}",
    strings: "Strings",
    remove: "Remove capo",
  },
  reference: {
    title: "Reference pitch",
    standard: "Standard concert pitch",
    offset: "{{value}} cents from {{frequency}}",
    common: "Common pitches",
    reset: "Reset to {{frequency}}",
  },
  graph: {
    title: "Last {{count}} seconds",
  },
  tour: {
    adjustments: {
      title: "Move the target",
      message: "Set a capo, change the reference pitch, or choose a temperament or makam.",
    },
    graph: {
      title: "See the note settle",
      message: "The line follows your pitch. Inside the band, you are in tune.",
    },
    displays: {
      title: "Choose your display",
      message:
        "LEDs for the stage, or a wave that stands still in tune. Precision tunes to half a cent.",
    },
  },
};
