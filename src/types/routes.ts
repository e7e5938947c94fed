import type { NavigatorScreenParams } from "@react-navigation/native";

import type { ProFeature } from "./proFeatures";

export type TabParamList = {
  Tuner: undefined;
  Metronome: undefined;
  Workshop: undefined;
  Practice: undefined;
  Setlists: undefined;
};

export type RootStackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  Licenses: undefined;
  Terms: undefined;
  Privacy: undefined;
  About: undefined;
  Settings: undefined;
  Paywall: { feature?: ProFeature } | undefined;
  Subscription: undefined;
};

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParamList {}
  }
}
