import { createObservable, type MutableObservable } from "@/lib/observable";
import type { Orientation, SystemService } from "@/services/system/SystemService";

export interface FakeSystemService extends SystemService {
  isInForeground: MutableObservable<boolean>;
  state: { orientation: Orientation; openSettingsCount: number };
}

export function createFakeSystemService(): FakeSystemService {
  const state: FakeSystemService["state"] = { orientation: "any", openSettingsCount: 0 };

  return {
    state,
    isInForeground: createObservable(true),
    async openSettings() {
      state.openSettingsCount += 1;
    },
    async lockOrientation(orientation) {
      state.orientation = orientation;
    },
  };
}
