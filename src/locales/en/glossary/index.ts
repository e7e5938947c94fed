import { harmony } from "./harmony";
import { parts } from "./parts";
import { pitch } from "./pitch";
import { playing } from "./playing";
import { rhythm } from "./rhythm";
import { setup } from "./setup";
import { strings } from "./strings";
import { temperaments } from "./temperaments";

export const glossary = {
  title: "Glossary",
  summary: "Terms explained",
  search: {
    placeholder: "Search all terms",
    results: "Results",
    empty: { title: "No term by that name", message: "Try a shorter word, or browse by topic." },
  },
  guitarMap: "What’s this part called?",
  byTopic: "Learn by topic",
  termCount: "{{total}} terms",
  topics: {
    pitch: "Tuning",
    harmony: "Chords and scales",
    parts: "Guitar parts",
    strings: "Strings",
    setup: "Setup",
    rhythm: "Rhythm",
    temperaments: "Temperaments and makams",
    playing: "Playing and gear",
  },
  terms: {
    ...pitch,
    ...harmony,
    ...parts,
    ...strings,
    ...setup,
    ...rhythm,
    ...temperaments,
    ...playing,
  },
  related: "See also",
  backTo: "Back to {{name}}",
  linkLabel: "Explain: {{name}}",
  drawings: { low: "Low", high: "High" },
  tour: {
    search: {
      title: "Look up a word",
      message: "Type it in English or Turkish. The explanations are searched too.",
    },
    pitchTopic: { title: "Or read by topic", message: "Each topic starts with the basics." },
    guitar: {
      title: "New to the guitar?",
      message: "Start here: tap a part to learn what it does.",
    },
    pictures: {
      title: "See it drawn",
      message: "Swipe through the pictures, and tap one to read more.",
    },
  },
};
