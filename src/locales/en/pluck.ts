export const pluck = {
  string: {
    low: "low {{name}}",
    middle: "middle {{name}}",
    high: "high {{name}}",
    unison_ordinal_one: "{{count}}st {{name}}",
    unison_ordinal_two: "{{count}}nd {{name}}",
    unison_ordinal_few: "{{count}}rd {{name}}",
    unison_ordinal_other: "{{count}}th {{name}}",
  },
  prompt: {
    open: "Play the {{string}} string open",
    fretted: "Play the {{string}} string, fret {{fret}}",
    harmonic: "Play the {{string}} string’s harmonic",
  },
  hint: {
    open: "Tune it to within 5 cents",
    fretted: "Press lightly and let it ring",
    harmonic: "Touch it over fret 12, without pressing",
  },
  courseHint: "Pluck only this string of its pair",
  measuring: "Let it ring…",
  rejection: {
    noPitch: "No clear note. Play it again.",
    tooShort: "That ended early. Play it again and let it ring.",
    clipped: "Too loud for the input. Turn the gain down, then start over.",
    wrongNote: "That was {{heard}}, not {{expected}}. Play it again.",
  },
  tuner: "Tuner",
  measureAgain: "Measure again",
  moreActions: "More",
  startOver: {
    action: "Start over",
    title: "Start over?",
    message: "This clears what you have measured here. Entries in the setup log stay.",
    confirm: "Clear measurements",
  },
  summary: {
    map: {
      faults_one: "{{count}} thing to fix",
      faults_other: "{{count}} things to fix",
      none: "Nothing to fix",
    },
    saddles: {
      faults_one: "{{count}} to move",
      faults_other: "{{count}} to move",
      none: "Nothing to move",
    },
    pickups: {
      faults_one: "{{count}} to adjust",
      faults_other: "{{count}} to adjust",
      none: "Even",
    },
  },
};
