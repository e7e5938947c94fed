export const tones = {
  play: "Play",
  stop: "Stop",
  volume: "Volume",
  octave: "Octave {{number}}",
  playFailed: "The sound could not start. Try again after any call has ended.",
  voices: {
    piano: "Piano",
    guitar: "Guitar",
    violin: "Violin",
    flute: "Flute",
    brass: "Brass",
    organ: "Organ",
    ukulele: "Ukulele",
  },
  pitchSystem: { title: "Pitch and temperament", temperament: "Temperament" },
  missingSample: {
    title: "{{voice}} sound is missing",
    message: "Download it, or choose another instrument.",
    download: "Download",
    unavailableTitle: "Download not available",
    unavailableMessage: "All sounds come with the app. Try again, or choose another instrument.",
  },
  toneGenerator: {
    title: "Tone generator",
    tour: {
      keyboard: {
        title: "Tap a key to hear it",
        message:
          "The strip above the keys picks the octave. Dimmed keys are out of the instrument’s range.",
      },
      voices: {
        title: "Choose an instrument",
        message: "Violin, flute, brass and organ hold the note. Piano and guitar repeat it.",
      },
      display: {
        title: "In tune with your tuner",
        message: "Notes follow the reference pitch and temperament below, which the tuner shares.",
      },
    },
  },
  drone: {
    title: "Drone",
    types: { single: "Single", fifth: "Fifth", octave: "Octave", major: "Major", minor: "Minor" },
    pure: "Pure",
    tour: {
      keyboard: {
        title: "Tap your key’s home note",
        message:
          "Then play or sing over it. The drone goes on in other tabs and with the screen locked.",
      },
      types: {
        title: "One note or a chord",
        message: "A fifth suits most scales. Major and minor add the third.",
      },
      intervals: {
        title: "Hear pure intervals",
        message: "Pure tunes the upper notes to the root, so the chord stops wavering.",
      },
    },
  },
};
