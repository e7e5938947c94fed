import type { LinkingOptions } from "@react-navigation/native";

import type { RootStackParamList } from "@/types/routes";

export const LINKING: LinkingOptions<RootStackParamList> = {
  prefixes: ["truepeg://"],
  config: {
    initialRouteName: "Tabs",
    screens: {
      Tabs: {
        screens: {
          Tuner: "tuner",
          Metronome: "metronome",
          Workshop: "workshop",
          Practice: "practice",
          Setlists: "setlists",
        },
      },
      Settings: "settings",
      About: "about",
      Privacy: "privacy",
      Terms: "terms",
    },
  },
};
