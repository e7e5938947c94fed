export const intonation = {
  modes: { full: "Every fret", quick: "Quick scan" },
  progress: "{{done}} of {{total}}",
  skip: "Skip",
  redo: "Redo last",
  feedback: {
    unconfirmed: "Once more, to be sure.",
    unconfirmedDead: "That sounded dead. Press firmly and play it again.",
    unsteady: "Nearly there. Let go of the peg and play it again.",
    semitoneSharp: "A semitone sharp. Check that you are on fret {{fret}}, and play again.",
    tuneUp: "{{cents}} cents flat. Tune up and play it again.",
    tuneDown: "{{cents}} cents sharp. Tune down and play it again.",
  },
  complete: {
    full: "Map complete",
    quick: "Quick scan complete",
    message: "Tap a cell for its cause.",
  },
  legend: { ok: "±5 cents", minor: "Up to 15", bad: "Over 15", dead: "Dead" },
  verdicts: {
    ok: "In tune",
    minor: { sharp: "A little sharp", flat: "A little flat" },
    bad: { sharp: "Sharp", flat: "Flat" },
    dead: "Dead note",
  },
  cell: {
    title: "Fret {{fret}}, {{string}} string",
    empty: "Not measured",
    skipped: "Skipped",
    sustain: "rang for {{seconds}}\u00a0s",
    measure: "Measure this note",
    fine: { title: "Nothing to do", message: "This note rings well and is within 5 cents." },
    unexplained: {
      title: "No fault stands out",
      message:
        "Finger pressure or a worn string can do this. Measure it again with a light touch, and the frets beside it too.",
    },
    steps: {
      previousString: "Previous string",
      nextString: "Next string",
      previousFret: "Previous fret",
      nextFret: "Next fret",
    },
  },
  noFixes: "No fault in the notes measured",
  workingOrder: "Work in this order: each fix changes the next.",
  forTechnician: "For a technician",
  forPlayer: "You can do this",
  strings_one: "the {{string}} string",
  strings_other: "the {{string}} strings",
  fixes: {
    dead_range: {
      name: "Choking up to fret {{fret}}",
      title: "Several notes in a row choke",
      cause:
        "Fret {{fret}} may stand high, but a worn string, low action or the neck’s relief can do this too. It shows on {{strings}}.",
      advice:
        "Try a fresh string, then check Neck relief and the string height. If the notes stay dead, have a technician look at fret {{fret}}.",
    },
    lifted_fret: {
      name: "Fret {{fret}} lifted",
      title: "Fret {{fret}} may have lifted",
      cause:
        "A fret that stands too high chokes the note below it, or makes a note sound sharp. It shows on {{strings}}.",
      advice:
        "Lay a bank card’s edge across fret {{fret}} and its neighbours. If it rocks, have a technician reseat the fret. Do not hammer or file it yourself.",
    },
    high_nut: {
      name: "{{string}} nut slot",
      title: "The {{string}} nut slot is high",
      cause:
        "The string stretches to reach the first frets, so they are sharp. The error fades up the neck.",
      advice:
        "Hold fret 3: the gap over fret 1 should be barely visible. If it is larger, have a technician lower the slot. One stroke too many ruins a nut.",
    },
    saddle: {
      name: "{{string}} saddle",
      title: "The {{string}} saddle is out of place",
      cause: "The open string is in tune, but fret 12 is not. The error grows up the neck.",
      isolatedCause:
        "Fret 12 is sharp, but the frets beside it do not match. Measure it again before you move anything: if it still stands out, have the fret checked first.",
    },
  },
  saddleAdvice: {
    away: "It belongs about {{length}} further from the neck. The Saddles tool shows how to move it.",
    toward:
      "It belongs about {{length}} nearer to the neck. The Saddles tool shows how to move it.",
  },
  missing: { title: "This map is gone", message: "Its entry is no longer in the setup log." },
  tour: {
    prompt: {
      title: "Play what it asks",
      message:
        "Let each note ring for a second, and the map moves on by itself. Skipping an open note skips its string.",
    },
    grid: {
      title: "Read the neck",
      message:
        "Green is in tune, amber a little off, red far off and black dead. Tap a cell for the cause.",
    },
    fixes: {
      title: "What to fix",
      message: "The fixes are listed in working order: frets, nut, saddles.",
    },
    mode: {
      title: "Short of time?",
      message: "A quick scan takes five notes per string. You can also leave and carry on later.",
    },
  },
};
