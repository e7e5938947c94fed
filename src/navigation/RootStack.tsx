import { createNativeStackNavigator } from "@react-navigation/native-stack";
import type { ReactElement } from "react";

import { TourHost } from "@/components/tour";
import { AboutScreen } from "@/screens/About";
import { ChordsScreen } from "@/screens/Chords";
import { FullSetupScreen } from "@/screens/FullSetup";
import { GlossaryScreen } from "@/screens/Glossary";
import { GuitarFormScreen } from "@/screens/GuitarForm";
import { GuitarsScreen } from "@/screens/Guitars";
import { GuitarTunerScreen } from "@/screens/GuitarTuner";
import { IntonationMapScreen } from "@/screens/IntonationMap";
import { LicensesScreen } from "@/screens/Licenses";
import { NeckReliefScreen } from "@/screens/NeckRelief";
import { PaywallScreen } from "@/screens/Paywall";
import { PickupBalanceScreen } from "@/screens/PickupBalance";
import { PrivacyScreen } from "@/screens/Privacy";
import { RemindersScreen } from "@/screens/Reminders";
import { RestringScreen } from "@/screens/Restring";
import { SaddlesScreen } from "@/screens/Saddles";
import { SetlistScreen } from "@/screens/Setlist";
import { SettingsScreen } from "@/screens/Settings";
import { SetupLogScreen } from "@/screens/SetupLog";
import { StageModeScreen } from "@/screens/StageMode";
import { StringTensionScreen } from "@/screens/StringTension";
import { SubscriptionScreen } from "@/screens/Subscription";
import { TermsScreen } from "@/screens/Terms";
import { DroneScreen, ToneGeneratorScreen } from "@/screens/Tones";
import type { RootStackParamList } from "@/types/routes";

import { Tabs } from "./Tabs";
import { withProGate } from "./withProGate";

const Stack = createNativeStackNavigator<RootStackParamList>();

const ProIntonationMapScreen = withProGate(IntonationMapScreen, "intonationMap");
const ProSaddlesScreen = withProGate(SaddlesScreen, "saddles");
const ProPickupBalanceScreen = withProGate(PickupBalanceScreen, "pickupBalance");
const ProDroneScreen = withProGate(DroneScreen, "drone");
const ProToneGeneratorScreen = withProGate(ToneGeneratorScreen, "toneGenerator");
const ProNeckReliefScreen = withProGate(NeckReliefScreen, "neckRelief");

const ProFullSetupScreen = withProGate(FullSetupScreen, "fullSetup");
const ProStringTensionScreen = withProGate(StringTensionScreen, "stringTension");
const ProSetupLogScreen = withProGate(SetupLogScreen, "setupLog");

const ProSetlistScreen = withProGate(SetlistScreen, "setlists");
const ProStageModeScreen = withProGate(StageModeScreen, "stageMode", {
  staysUnlockedWhileOpen: true,
});

export function RootStack(): ReactElement {
  return (
    <Stack.Navigator
      // On iOS 26, a swipe from anywhere goes back, which takes over sliders, markers and rows.
      screenOptions={{ headerShown: false, fullScreenGestureEnabled: false }}
      screenLayout={({ children }) => <TourHost>{children}</TourHost>}
    >
      <Stack.Screen name="Tabs" component={Tabs} />
      <Stack.Screen name="Settings" component={SettingsScreen} />
      <Stack.Screen name="Reminders" component={RemindersScreen} />
      <Stack.Screen name="ToneGenerator" component={ProToneGeneratorScreen} />
      <Stack.Screen name="Drone" component={ProDroneScreen} />
      <Stack.Screen name="Chords" component={ChordsScreen} />
      <Stack.Screen name="Glossary" component={GlossaryScreen} />
      <Stack.Screen name="About" component={AboutScreen} />
      <Stack.Screen name="Privacy" component={PrivacyScreen} />
      <Stack.Screen name="Terms" component={TermsScreen} />
      <Stack.Screen name="Subscription" component={SubscriptionScreen} />
      <Stack.Screen
        name="Paywall"
        component={PaywallScreen}
        options={{ animation: "slide_from_bottom" }}
      />
      <Stack.Screen name="Licenses" component={LicensesScreen} />
      <Stack.Screen name="NeckRelief" component={ProNeckReliefScreen} />
      <Stack.Screen name="IntonationMap" component={ProIntonationMapScreen} />
      <Stack.Screen name="Saddles" component={ProSaddlesScreen} />
      <Stack.Screen name="PickupBalance" component={ProPickupBalanceScreen} />
      <Stack.Screen name="Guitars" component={GuitarsScreen} />
      <Stack.Screen name="GuitarForm" component={GuitarFormScreen} />
      <Stack.Screen name="GuitarTuner" component={GuitarTunerScreen} />
      <Stack.Screen name="Restring" component={RestringScreen} />
      <Stack.Screen name="FullSetup" component={ProFullSetupScreen} />
      <Stack.Screen name="StringTension" component={ProStringTensionScreen} />
      <Stack.Screen name="SetupLog" component={ProSetupLogScreen} />
      <Stack.Screen name="Setlist" component={ProSetlistScreen} />
      <Stack.Screen
        name="StageMode"
        component={ProStageModeScreen}
        options={{ animation: "fade", gestureEnabled: false, autoHideHomeIndicator: true }}
      />
    </Stack.Navigator>
  );
}
