export const tuner = {
  playAnyString: "Play any string",
  playAnyNote: "Play a note",
  playLockedString: "Play the {{note}} string",
  direction: { up: "Tune up", down: "Tune down", inTune: "In tune" },
  cents_one: "{{value}} cent",
  cents_other: "{{value}} cents",
  semitones_one: "{{count}} semitone",
  semitones_other: "{{count}} semitones",
  commas: "{{value}} commas",
  frequency: "{{value}}\u00a0Hz",
  displays: { needle: "Needle", led: "LED", wave: "Wave" },
  meters: { cent: "CENTS", comma: "COMMAS", level: "LEVEL" },
  tooTight: "Too tight! The string may break",
  string: {
    label: "String {{number}}, {{note}}",
    tunedLabel: "String {{number}}, {{note}}, in tune",
    lockHint: "Locks the tuner to this string",
    unlockHint: "Lets the tuner find the string again",
  },
  tour: {
    display: {
      title: "Play one string",
      message:
        "Left of centre is too low, and right is too high. Turn the peg until the needle stands upright.",
    },
    strings: {
      title: "Lock a string",
      message:
        "Truepeg finds the string for you. Tap one to stay on it, which helps with new strings.",
    },
    toolbar: {
      title: "Your instrument and tuning",
      message: "Choose them here. Advanced adds a capo, the reference pitch and a graph.",
    },
    input: {
      title: "What the tuner hears",
      message:
        "The bars move with your sound, and nothing is recorded. Tap here to choose another input.",
    },
    menu: { title: "Everything else", message: "Settings are in the menu, and so is this tour." },
  },
};
