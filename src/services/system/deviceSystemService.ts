import Constants from "expo-constants";
import { lockAsync, OrientationLock } from "expo-screen-orientation";
import { Appearance, AppState, Linking } from "react-native";

import { createObservable } from "@/lib/observable";

import { refreshTimeZone } from "./refreshTimeZone";
import type { Orientation, SystemService } from "./SystemService";

const ORIENTATION_LOCKS: Record<Orientation, OrientationLock> = {
  portrait: OrientationLock.PORTRAIT_UP,
  landscape: OrientationLock.LANDSCAPE,
  any: OrientationLock.DEFAULT,
};

export function createDeviceSystemService(): SystemService {
  // iOS reports "inactive" under a system prompt or Control Center, where the app is still visible.
  const isInForeground = createObservable(AppState.currentState !== "background");
  AppState.addEventListener("change", (state) => {
    refreshTimeZone();
    isInForeground.setValue(state !== "background");
  });

  return {
    isInForeground,
    openSettings: () => Linking.openSettings(),
    lockOrientation: (orientation) => lockAsync(ORIENTATION_LOCKS[orientation]),
    setColorScheme: (colorScheme) => Appearance.setColorScheme(colorScheme),
    getAppVersion: () => Constants.expoConfig?.version ?? "",
  };
}
