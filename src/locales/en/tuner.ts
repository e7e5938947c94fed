export const tuner = {
  standardGuitar: "Guitar · Standard",
  playAnyString: "Play any string",
  playLockedString: "Play the {{note}} string",
  direction: { up: "Tune up", down: "Tune down", inTune: "In tune" },
  cents_one: "{{value}} cent",
  cents_other: "{{value}} cents",
  semitones_one: "{{count}} semitone",
  semitones_other: "{{count}} semitones",
  tooTight: "Too tight! The string may break",
  string: {
    label: "String {{number}}, {{note}}",
    tunedLabel: "String {{number}}, {{note}}, in tune",
    lockHint: "Locks the tuner to this string",
    unlockHint: "Lets the tuner find the string again",
  },
};
