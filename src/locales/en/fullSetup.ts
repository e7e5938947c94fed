export const fullSetup = {
  title: "Full setup",
  resume: "Resume setup",
  progress: "{{finishedCount}} of {{stepCount}} steps",
  order: "In a technician’s order",
  beforeAndAfter: "Before and after",
  skip: "Skip step",
  finish: "Finish and save to log",
  statuses: { done: "Done", skipped: "Skipped" },
  steps: {
    tune: { title: "Tune", purpose: "Best with fresh, settled strings", action: "Tune the guitar" },
    relief: {
      title: "Neck relief",
      purpose: "Give the strings room to swing",
      action: "Measure relief",
    },
    action: {
      title: "String height",
      purpose: "Easy to play, without buzz",
      action: "Set string height",
    },
    pickups: {
      title: "Pickups",
      purpose: "The same volume from each string",
      action: "Balance pickups",
    },
    saddles: { title: "Saddles", purpose: "In tune at the 12th fret", action: "Check saddles" },
    map: {
      title: "Intonation map",
      purpose: "A last check along the neck",
      action: "Map the frets",
    },
  },
  omitted: {
    relief: "No relief step: this guitar has no truss rod.",
    pickups: "No pickup step: this guitar has none.",
    saddles: "No saddle step: this saddle does not slide.",
  },
  restart: {
    action: "Start over",
    title: "Start over?",
    message: "This setup’s readings are not in the log yet, and will be lost.",
  },
  tuner: {
    title: "Tune",
    tour: {
      display: {
        title: "Play each string",
        message: "Come up to the note from below, so that it holds.",
      },
      strings: {
        title: "Far from its note?",
        message: "Tap a string to lock it while you bring it up to pitch.",
      },
    },
  },
  tour: {
    progress: {
      title: "Take your time",
      message: "Leave whenever you like. The setup waits where you stopped.",
    },
    next: {
      title: "Follow the order",
      message: "Each step affects the next, so retune after every adjustment.",
    },
  },
};
