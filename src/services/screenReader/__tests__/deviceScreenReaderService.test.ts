import { AccessibilityInfo } from "react-native";

import { createDeviceScreenReaderService } from "../deviceScreenReaderService";

it("detects a screen reader that runs at launch", async () => {
  jest.mocked(AccessibilityInfo.isScreenReaderEnabled).mockResolvedValueOnce(true);

  const screenReader = createDeviceScreenReaderService();
  await jest.advanceTimersByTimeAsync(0);

  expect(screenReader.isEnabled.getValue()).toBe(true);
});

it("detects a screen reader that starts later", () => {
  const screenReader = createDeviceScreenReaderService();
  const listeners = Object.fromEntries(jest.mocked(AccessibilityInfo.addEventListener).mock.calls);

  listeners.screenReaderChanged(true);

  expect(screenReader.isEnabled.getValue()).toBe(true);
});
