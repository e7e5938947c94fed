export const microphone = {
  phoneMic: "Phone mic",
  inputLabel: "Input: {{name}}",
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
