export const microphone = {
  inputLabel: "Input: {{name}}",
  inputs: {
    phoneMic: { name: "Phone mic", description: "Built in" },
    cable: { name: "Cable", description: "Wired mic or instrument" },
    usb: { name: "USB input", description: "Interface or receiver" },
    bluetooth: { name: "Bluetooth mic", description: "Lowers sound to call quality" },
  },
  picker: {
    title: "Input",
    connecting: "Connecting…",
    failed: "Can’t use this input right now",
    levelHint: "Play a note to check the level",
    connectHint:
      "Cables, USB interfaces, wireless receivers and Bluetooth headsets show here once connected.",
  },
  preference: {
    title: "Switch automatically",
    auto: "A cable or interface takes over",
    mic: "Off: stays on the phone mic",
  },
  removal: {
    unplugged: "{{name}} unplugged.",
    unavailable: "{{name}} isn’t available.",
    usingPhoneMic: "Using the phone mic.",
    usingInput: "Using {{name}}.",
  },
  permission: {
    title: "Let Truepeg hear you play",
    message: "It listens through the microphone, and no sound is saved or leaves your phone.",
    action: "Continue",
  },
  denied: {
    title: "The microphone is off",
    message:
      "Truepeg can’t hear your instrument until you allow the microphone in your phone’s settings.",
  },
  failed: {
    title: "Can’t use the microphone",
    message: "A call or another app may be using it.",
  },
};
