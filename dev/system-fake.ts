import type { ColorSchemeName } from "react-native";

import { createObservable, type MutableObservable } from "@/lib/observable";
import type { Orientation, SystemService } from "@/services/system/SystemService";

import appConfig from "../app.json";

export interface FakeSystemService extends SystemService {
  isInForeground: MutableObservable<boolean>;
  state: {
    orientation: Orientation;
    openSettingsCount: number;
    colorScheme: ColorSchemeName;
    /** Makes Settings and About throw while they render, which shows the error screen. */
    isAppVersionFailing: boolean;
  };
}

export function createFakeSystemService(): FakeSystemService {
  const state: FakeSystemService["state"] = {
    orientation: "any",
    openSettingsCount: 0,
    colorScheme: "unspecified",
    isAppVersionFailing: false,
  };

  return {
    state,
    isInForeground: createObservable(true),
    async openSettings() {
      state.openSettingsCount += 1;
    },
    async lockOrientation(orientation) {
      state.orientation = orientation;
    },
    setColorScheme(colorScheme) {
      state.colorScheme = colorScheme;
    },
    getAppVersion() {
      if (state.isAppVersionFailing)
        throw new Error("getAppVersion failed: state.isAppVersionFailing is true");
      return appConfig.expo.version;
    },
  };
}
