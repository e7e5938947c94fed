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
};
