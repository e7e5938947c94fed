export const strum = {
  title: "Strum all strings",
  listening: "Listening",
  summary: "{{tunedCount}} of {{stringCount}} in tune",
  notHeard: "Not heard yet",
  pluckAlone_one: "Pluck this one alone",
  pluckAlone_other: "Pluck these alone",
  hint: {
    start: "Play them open, and let them ring",
    adjust: "Pluck one string to tune it",
    complete: "Ready to play",
  },
  toggle: { title: "Strum", on: "On", off: "Off" },
  restriction: {
    sheetTitle: "Strum tuning",
    confirm: "Got it",
    noStrings: {
      title: "Nothing to strum",
      message: "Choose a guitar, bass or ukulele to tune all its strings at once.",
    },
    unison: {
      title: "Tune these one by one",
      message: "Some of these strings play the same note, so a strum can’t tell which one is off.",
    },
    tooManyStrings: {
      title: "Tune these one by one",
      message: "A strum can tell up to {{limit}} strings apart, and this instrument has more.",
    },
  },
  tour: {
    columns: {
      title: "One column for each string",
      message: "A mark below the band is too low, and one above it is too high.",
    },
    hint: {
      title: "Pluck, then strum again",
      message: "Play a string alone while you turn its peg. This line says what to do next.",
    },
  },
  suggestion: { prefix: "Sounds like ", suffix: "", switch: "Switch", dismiss: "Keep my tuning" },
};
