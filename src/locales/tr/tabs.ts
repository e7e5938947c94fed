import type * as en from "../en";

export const tabs: typeof en.tabs = {
  Tuner: "Akort",
  Metronome: "Metronom",
  Workshop: "Atölye",
  Practice: "Çalışma",
  Setlists: "Setler",
};
