export const neck = {
  fret: "Fret {{fret}}",
  distance: { metric: "{{value}} cm", imperial: "{{value}} in" },
  guide: {
    title: "Set it up like this",
    topView: "From above",
    sideView: "From the side",
    backdrop: "Bright and plain",
    lean: "Lens looks up 6°",
    steps: {
      guitar: {
        title: "Lay the guitar on its back",
        message: "Tuned, thickest string toward you, with nothing touching the neck.",
      },
      light: {
        title: "Put something bright behind the neck",
        message: "Lit white paper, a wall or a window. Keep the neck in shade.",
      },
      phone: {
        title: "Stand the phone on its long edge",
        message: "{{distance}} from fret 6, against a mug, lens two fingers below the fretboard.",
      },
    },
    retune: { title: "Retune first", message: "Then give the neck a few minutes to settle." },
    denied: {
      title: "The camera is off",
      message:
        "Allow it in your phone’s settings to measure from a picture. No picture is ever saved.",
    },
    openTuner: "Tune",
    openCamera: "Open the camera",
    typeValue: "Type a feeler-gauge value",
    tour: {
      setup: {
        title: "Relief is the neck’s slight bow",
        message: "Too much makes the strings hard to press. Too little makes them buzz.",
      },
      camera: {
        title: "Two pictures measure it",
        message: "They are read on your phone, and never saved or sent.",
      },
      feelerGauge: {
        title: "Have feeler gauges?",
        message: "Type what you measure, and get the same advice.",
      },
    },
  },
  camera: {
    pictureNumber: "Picture {{number}} of 2",
    hints: {
      picture1: "Strings in the band, frets 1 and 12 near their marks",
      picture2: "Slip a magazine under the phone, and aim again",
      countdown: "Mute the strings, and let go of the phone",
    },
    takePicture: "Take the picture",
    tilt: {
      level: "Level",
      notOnLongEdge: "Stand the phone on its long edge",
      rolled: "Level the long edge",
      pitchTooLow: "Lean it away from the guitar",
      pitchTooHigh: "Stand it more upright",
    },
    tour: {
      level: {
        title: "Centre the dot",
        message: "Lean the phone back until the dot rests in the ring.",
      },
      band: {
        title: "Strings in the band",
        message: "Set the height with a book under the phone or the guitar’s body.",
      },
      shutter: {
        title: "A two-second timer",
        message: "It lets the phone stop shaking before the picture.",
      },
    },
  },
  markers: {
    title: "Drag the markers onto frets 1 and 12",
    marker: "Marker for fret {{fret}}",
    hints: {
      fret1: "Fret 1: the first after the nut",
      fret12: "Fret 12: just past the double dot",
    },
    retake: "Retake",
    measure: "Measure",
    tour: {
      strip: {
        title: "Mark two frets",
        message: "Their spacing is the ruler for the whole picture.",
      },
      magnifiers: {
        title: "Check up close",
        message: "The line only has to be on or beside the fret.",
      },
    },
  },
  problems: {
    elevationOutOfRange: {
      title: "Change the phone’s height",
      message:
        "The lens must be about two fingers below the fretboard, with the strings in the band.",
    },
    underexposed: {
      title: "Put something bright behind the neck",
      message: "The picture is too dark. Shine a lamp on white paper, or use a window.",
    },
    neckTooSmall: {
      title: "Move the phone closer",
      message: "Frets 1 and 12 should be near their marks, and the markers on them.",
    },
    stringNotDetected: {
      title: "Bring the strings into the band",
      message: "They must stand out against something plain and bright along the whole neck.",
    },
    fretsNotDetected: {
      title: "Check the markers",
      message: "They must be on frets 1 and 12, with fret 14 still in the picture.",
    },
    blurred: {
      title: "Keep everything still",
      message: "The string is blurred. Mute it, prop the phone firmly and let the camera focus.",
    },
    lowContrast: {
      title: "Keep the neck in shade",
      message: "Turn off the lights in front of it and above it, and light only the background.",
    },
    lowFitConfidence: {
      title: "Raise or lower the phone a little",
      message: "From this height, the other strings hide the tops of the frets.",
    },
    picturesDisagree: {
      title: "One more picture",
      message:
        "The last two gave different results. Change the phone’s height a little, and take another.",
    },
    cameraFailed: {
      title: "The camera isn’t answering",
      message: "Close any other app that is using it, and try again.",
    },
  },
  takeAnother: "Take another picture",
  discard: { title: "Discard this measurement?", message: "It hasn’t been saved." },
  moveMarkers: "Move the markers",
  feelerGauge: {
    title: "Feeler gauge",
    instructions:
      "Capo fret 1 and hold the thickest string down at fret 14. Find the thickest blade that slides over fret 7 without lifting it.",
    capo: "Capo at 1",
    blade: "Blade at 7",
    finger: "Hold at 14",
    relief: "Gap at fret 7",
    reliefHint: "Type 0 if the string touches the fret.",
    heightHint: "Optional. Measure it with the string open.",
    submit: "Show the result",
  },
  result: {
    shapes: {
      concave: "Concave",
      straight: "Straight",
      convex: "Convex",
      straightOrConvex: "Straight or convex",
    },
    verdicts: {
      onTarget: "on target",
      nearTarget: "close to the target",
      aboveTarget: "more than it needs",
      belowTarget: "needs more relief",
    },
    target: "Target {{minimum}}–{{maximum}}",
    stringHeight: "String height at fret 12",
    previous: "Previous reading",
    lastMeasured: "Last measured, {{date}}",
    turnsSince: "Turns since then",
    turnDirections: { none: "Rod not turned", tightened: "Tightened", loosened: "Loosened" },
    method: "Measured with",
    methods: { camera: "Camera (estimate)", feelerGauge: "Feeler gauge" },
    noPictureSaved: "No picture was saved.",
    measureAgain: "Measure again",
    tour: {
      relief: {
        title: "Your neck’s relief",
        message:
          "The gap at fret 7 with frets 1 and 14 held, against the range that suits this guitar.",
      },
      trussRod: {
        title: "One quarter turn at a time",
        message: "Measure again after each, and Truepeg learns how far a turn moves this neck.",
      },
    },
  },
  target: {
    title: "Target range",
    message:
      "A light touch needs less relief, and hard strumming needs more. Makers often quote it to the last fret, which reads 1.3 to 1.7 times higher.",
    minimum: "Least relief",
    maximum: "Most relief",
    orderError: "Enter more than the least relief.",
    reset: "Use the usual range",
  },
  fit: {
    title: "What the camera saw",
    caption: "Stretched to show the bow. The lower line should touch the tops of the frets.",
    correctionHint: "Drag each ring onto the top of its fret.",
    correct: "Correct the line",
    reset: "Reset",
    handle: "Line at fret {{fret}}",
  },
  trussRod: {
    title: "Truss rod",
    tighten: {
      title: "Tighten ¼ turn",
      message: "Clockwise, facing the adjuster. Stop if it resists.",
    },
    loosen: {
      title: "Loosen ¼ turn",
      message: "Anticlockwise, facing the adjuster. Stop if it resists.",
    },
    onTarget: { title: "Leave it as it is", message: "This neck has the relief that suits it." },
    nearTarget: {
      title: "Leave it as it is",
      message: "The difference from the target is too small for this measurement to be sure of.",
    },
    noRod: {
      title: "No rod to turn",
      message:
        "This guitar has no adjustable truss rod. If it buzzes or is hard to play, see a technician.",
    },
    unresponsive: {
      title: "Stop and see a technician",
      message: "Turning the rod isn’t moving the neck the way it should. More force can damage it.",
    },
    turnLimit: {
      title: "Stop for today",
      message:
        "That is a full turn. Let the neck settle overnight, and see a technician if it is still off.",
    },
    outOfRange: {
      title: "Don’t turn it yet",
      message:
        "This would take more than two full turns. Measure again, and see a technician if the result is the same.",
    },
    total_one: "About {{count}} quarter turn in all. Make it, retune and measure again.",
    total_other: "About {{count}} quarter turns in all. Make only one, retune and measure again.",
    smallTotal: "Half of that may be enough. Then retune and measure again.",
    unknownTotal:
      "A feeler gauge can’t show how far there is to go. Make one quarter turn, retune and measure again.",
    rate: "A quarter turn moves this neck by about {{length}}.",
    slackenStrings: "On a bass, slacken the strings first.",
    technician: "See a technician if it takes force, or if the neck keeps needing adjustment.",
    confirmTurn: "I’ve turned it",
  },
};
