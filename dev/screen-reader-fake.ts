import type { HostInstance } from "react-native";

import { createObservable, type MutableObservable } from "@/lib/observable";
import type { ScreenReaderService } from "@/services/screenReader/ScreenReaderService";

export interface FakeScreenReaderService extends ScreenReaderService {
  isEnabled: MutableObservable<boolean>;
  state: { announcements: string[]; focusedView: HostInstance | null };
}

/** Starts disabled, and then records no announcement. */
export function createFakeScreenReaderService(): FakeScreenReaderService {
  const isEnabled = createObservable(false);
  const state: FakeScreenReaderService["state"] = { announcements: [], focusedView: null };

  function recordAnnouncement(text: string): void {
    if (isEnabled.getValue()) state.announcements.push(text);
  }

  return {
    state,
    isEnabled,
    queueAnnouncement: recordAnnouncement,
    announceImmediately: recordAnnouncement,
    moveFocus(view) {
      state.focusedView = view;
    },
  };
}
