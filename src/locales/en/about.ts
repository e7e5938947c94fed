export const about = {
  title: "About",
  appName: "Truepeg",
  tagline: "Tune it, set it up, play it.",
  version: "Version {{version}}",
  principles: {
    noTracking: { title: "No ads, no tracking", message: "And no account to create" },
    onDevice: { title: "Stays on your phone", message: "Sound and pictures are never saved" },
    offline: { title: "Works offline", message: "Only Pro checks in with the store" },
  },
  tour: {
    version: { title: "Your version", message: "Mention this number when you report a problem." },
    documents: {
      title: "The small print, kept short",
      message: "What happens to your data, how Pro is billed, and whose work Truepeg builds on.",
    },
  },
  licenses: {
    title: "Licences",
    headline: "Built on open work",
    summary: "Truepeg includes {{total}} works that their makers share freely. Thank you.",
    usedUnder: "Used under the {{license}} licence",
    tour: {
      summary: {
        title: "Credit where it is due",
        message: "These projects are part of the app on your phone.",
      },
      credit: {
        title: "Read a licence",
        message: "Tap a name to see where it comes from, and its terms.",
      },
    },
  },
};
