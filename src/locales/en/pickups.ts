export const pickups = {
  positions: { neck: "Neck", middle: "Middle", bridge: "Bridge" },
  names: { neck: "Neck pickup", middle: "Middle pickup", bridge: "Bridge pickup" },
  hint: "{{pickup}}, 3 equal plucks",
  pluckCount: "{{done}} of {{total}} plucks",
  decibels: "{{value}} dB",
  savedChartCaption: "dB from the average",
  chartCaption: "dB from the average. Tap a bar to redo it.",
  evenDetail: "from bass to treble",
  next: "Next pickup",
  sides: {
    bass: {
      louder: "bass side louder",
      title: "Lower the bass side",
      advice:
        "Give its height screw half a turn, then measure again. Or raise the treble side, but keep {{gap}} under a string held at the last fret.",
    },
    treble: {
      louder: "treble side louder",
      title: "Lower the treble side",
      advice:
        "Give its height screw half a turn, then measure again. Or raise the bass side, but keep {{gap}} under a string held at the last fret.",
    },
    even: {
      title: "Leave its tilt as it is",
      advice: "The bass and treble sides are within 2\u00a0dB of each other.",
    },
  },
  screwAdvice:
    "Anticlockwise lowers a pickup that hangs in a ring or pickguard; too far, and it drops off its screw. Clockwise lowers one screwed into the wood, as on most basses.",
  louderPickup: {
    title: "{{pickup}} is {{value}} dB above the quietest",
    message: "For equal volume when you switch, lower both of its sides by half a turn.",
  },
  cable: {
    title: "A cable works best",
    message:
      "Plug in through an audio interface. The phone’s mic hears pickups only through a clean amp, and the room colours the result.",
  },
  wired: {
    title: "Listening through a wired input",
    message:
      "Turn effects off, and leave the gain and the guitar’s volume alone until you are done.",
  },
  none: {
    title: "No pickups on this guitar",
    message: "If it has magnetic pickups, add their positions to its profile.",
    action: "Edit guitar",
  },
  tour: {
    chart: {
      title: "Three plucks per string",
      message:
        "Pluck in the same place with the same force. The bars show which strings come through louder.",
    },
    positions: {
      title: "One pickup at a time",
      message: "Set the guitar’s switch to match, and leave the volume alone until you are done.",
    },
  },
};
