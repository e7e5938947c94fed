import type { NavigatorScreenParams } from "@react-navigation/native";

import type { FullSetupStep } from "./fullSetupSteps";
import type { ProFeature } from "./proFeatures";

export type TabParamList = {
  Tuner: undefined;
  Metronome: undefined;
  Workshop: undefined;
  Practice: undefined;
  Setlists: undefined;
};

export interface SetupToolParams {
  /** Set when a Full setup opened the tool. */
  setupStep?: FullSetupStep;
}

export type RootStackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  Licenses: undefined;
  Terms: undefined;
  Privacy: undefined;
  About: undefined;
  Settings: undefined;
  Reminders: undefined;
  ToneGenerator: undefined;
  Drone: undefined;
  Chords: undefined;
  Glossary: { topic?: string } | undefined;
  Paywall: { feature?: ProFeature } | undefined;
  Subscription: undefined;
  Guitars: undefined;
  GuitarForm: { profileId?: string } | undefined;
  /** `profileId` selects that guitar first. */
  Restring: { profileId?: string } | undefined;
  FullSetup: undefined;
  GuitarTuner: SetupToolParams | undefined;
  NeckRelief: SetupToolParams | undefined;
  Saddles: SetupToolParams | undefined;
  /** `logEntryId` opens a saved map. */
  IntonationMap: (SetupToolParams & { logEntryId?: string }) | undefined;
  PickupBalance: SetupToolParams | undefined;
  StringTension: undefined;
  Setlist: { setlistId: string };
  StageMode: { setlistId: string };
  SetupLog: undefined;
};

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParamList {}
  }
}
