export const advanced = {
  modes: { simple: "Simple", advanced: "Advanced" },
  precision: "Precision",
  capo: {
    title: "Capo",
    none: "None",
    fret: "Fret {{fret}}",
    chip: "Capo {{fret}}",
    strings: "The strings sound",
    remove: "Remove capo",
  },
  reference: {
    title: "Reference pitch",
    reset: "Reset to {{frequency}}",
  },
  graph: {
    title: "Last {{count}} seconds",
    empty: "Your pitch is drawn here",
  },
};
