import type { LinkingOptions } from "@react-navigation/native";

import { parseProFeature } from "@/types/proFeatures";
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
      Reminders: "reminders",
      ToneGenerator: "tone-generator",
      Drone: "drone",
      Chords: "chords",
      Glossary: "glossary",
      About: "about",
      Privacy: "privacy",
      Terms: "terms",
      Subscription: "subscription",
      Paywall: { path: "pro/:feature?", parse: { feature: parseProFeature } },
      Licenses: "licenses",
      Setlist: "setlists/:setlistId",
      StageMode: "setlists/:setlistId/stage",
      Guitars: "guitars",
      GuitarForm: "guitars/edit",
      GuitarTuner: "guitars/tune",
      Restring: "restring",
      FullSetup: "full-setup",
      StringTension: "tension",
      SetupLog: "setup-log",
      NeckRelief: "neck-relief",
      IntonationMap: "intonation-map",
      Saddles: "saddles",
      PickupBalance: "pickup-balance",
    } satisfies Record<keyof RootStackParamList, unknown>,
  },
};
