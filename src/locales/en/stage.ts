export const stage = {
  position: "{{number}} of {{total}}",
  leave: "Leave Stage Mode",
  capo: "Capo {{fret}}",
  previous: "Previous song",
  next: "Next song",
  nextCaption: "Next",
  end: "End of the set",
  inputRemoved: {
    title: "{{name}} unplugged",
    message: "The tuner now listens through: {{name}}",
  },
  pedal: {
    title: "Pedal",
    prompt: "Pair your pedal in the phone’s Bluetooth settings, then press it.",
    waiting: "Press a pedal",
    lastKey: "Last key: {{name}}",
    unassigned: "This key does nothing yet. Choose where it goes.",
    assigned: "Your pedal works. This key goes to:",
    noKeys: "No key",
    reset: "Forget learned keys",
    keys: {
      ArrowUp: "Up",
      ArrowDown: "Down",
      ArrowLeft: "Left",
      ArrowRight: "Right",
      PageUp: "Page Up",
      PageDown: "Page Down",
      Space: "Space",
      Enter: "Enter",
    },
  },
  tour: {
    song: {
      title: "Set for this song",
      message: "The tuner follows each song’s tuning and capo, and tells you what to change.",
    },
    navigation: { title: "Move through the set", message: "Tap here, or press your pedal." },
    pedal: {
      title: "Check your pedal",
      message: "Arrow and page keys work at once. Teach it any other key here.",
    },
  },
};
