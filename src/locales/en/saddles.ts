const SCREW_HEIGHT_ADVICE =
  "For the height, loosen the string and turn both of the saddle’s small screws equally: clockwise raises it. Retune, and go back up if it buzzes.";
const POST_HEIGHT_ADVICE =
  "The height is set for all strings at once, so go by the outer two. Ease the strings a little and turn the wheel on that side: clockwise from above lowers it. Retune, and go back up if it buzzes.";

export const saddles = {
  neck: "Neck",
  tail: "Tail",
  harmonic: "12th-fret harmonic",
  fretted: "12th fret, pressed",
  checkAgain: "Check again",
  nextString: "Next string",
  needsMove: "Its saddle is out of place",
  result: {
    label: "The {{string}} saddle",
    moveLabel: "Move the {{string}} saddle",
    away: "away from neck",
    toward: "toward neck",
    fine: "Fine",
    noMove: "no move needed",
  },
  checkAdvice:
    "Hold the guitar as you play it. Tune first, and leave the peg alone between the two notes.",
  fineAdvice: "The two notes are within 2 cents of each other. Leave this saddle where it is.",
  longMoveAdvice:
    "That is further than most saddles travel, so first check again with a fresh string and a light touch.",
  largeHeightChangeAdvice:
    "That is more than most saddles allow. Measure again from the top of the fret, and check the neck relief. If it holds, have a technician look at the neck’s angle.",
  moveAdvice: {
    fixed:
      "Loosen the string first. Facing the screw behind the saddle, clockwise moves it away from the neck. Retune, then check again.",
    tremolo:
      "Loosen the string first. Facing the screw behind the saddle, clockwise moves it away from the neck. Retune every string, then check again.",
    tuneOMatic:
      "Loosen the string first. The saddle’s screw can face either way, so watch the saddle as you turn. Retune, then check again.",
    lockingTremolo:
      "Unlock the nut and slacken the string fully before you undo the saddle’s bolt. Slide the saddle, tighten it, retune every string, then check again. Lock the nut last.",
    archtop:
      "This bridge moves as a whole, so go by the outer strings. Note where it stands, ease the strings only so far that they still hold it, and nudge that end. Retune, then check again.",
    acoustic:
      "An acoustic saddle does not slide. Try fresh strings first. If the error stays, a technician can shape or replace the saddle.",
  },
  heightAdvice: {
    fixed: SCREW_HEIGHT_ADVICE,
    tremolo: SCREW_HEIGHT_ADVICE,
    tuneOMatic: POST_HEIGHT_ADVICE,
    archtop: POST_HEIGHT_ADVICE,
    lockingTremolo:
      "The two pivot posts set the height of all strings. Turning them under tension blunts the bridge’s edges, so slacken the strings and springs first, or ask a technician.",
    acoustic:
      "Check the neck relief first. An acoustic saddle is sanded down or replaced, which cannot be undone: leave that to a technician.",
  },
  height: {
    title: "String height",
    sheetTitle: "Height of the {{string}} string",
    atOctaveFret: "String height at fret 12",
    add: "Add",
    hint: "The target for this string is {{target}}.",
    method:
      "Stand a ruler on fret 12. With the string tuned and not pressed, read the gap up to its underside.",
    raise: "Raise the saddle {{length}} to reach {{target}}",
    lower: "Lower the saddle {{length}} to reach {{target}}",
    fine: "Good: the target is {{target}}",
    useCamera: "Measure with the camera",
    useRecent: "Use the latest measurement",
    tour: {
      method: {
        title: "Measure at fret 12",
        message: "A ruler that starts at its very edge works best.",
      },
      strings: {
        title: "Enter what you read",
        message:
          "Tap a string to see how far its saddle should go up or down. The two outer strings matter most.",
      },
    },
  },
  tour: {
    bridge: {
      title: "Two notes per string",
      message:
        "Play the harmonic over fret 12, then press that fret. Their difference shows where the saddle belongs.",
    },
    strings: {
      title: "String by string",
      message: "A tick marks a saddle that is fine, and a dot one to move.",
    },
    height: {
      title: "Height comes first",
      message:
        "Add the string’s height for a saddle height suggestion. Set that before the position.",
    },
  },
};
