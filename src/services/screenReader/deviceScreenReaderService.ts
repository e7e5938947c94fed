import { AccessibilityInfo } from "react-native";

import { createObservable } from "@/lib/observable";

import type { ScreenReaderService } from "./ScreenReaderService";

export function createDeviceScreenReaderService(): ScreenReaderService {
  const isEnabled = createObservable(false);
  void AccessibilityInfo.isScreenReaderEnabled().then(isEnabled.setValue);
  AccessibilityInfo.addEventListener("screenReaderChanged", isEnabled.setValue);

  return {
    isEnabled,
    queueAnnouncement: (text) =>
      AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true }),
    announceImmediately: (text) => AccessibilityInfo.announceForAccessibility(text),
    moveFocus: (view) => AccessibilityInfo.sendAccessibilityEvent(view, "focus"),
  };
}
