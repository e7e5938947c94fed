export const tabs = {
  Tuner: "Tuner",
  Metronome: "Metronome",
  Workshop: "Workshop",
  Practice: "Practice",
  Setlists: "Setlists",
};
