import { AppState } from "react-native";

import { createDeviceSystemService } from "../deviceSystemService";

const HERMES_CACHE_SIZE = 32;

it("overflows Hermes's offset cache before it reports a return to the foreground", () => {
  const addEventListener = jest.spyOn(AppState, "addEventListener");
  const { isInForeground } = createDeviceSystemService();
  const [, emitAppState] = addEventListener.mock.lastCall;
  emitAppState("background");

  const getTimezoneOffset = jest.spyOn(Date.prototype, "getTimezoneOffset");
  let lookupCount = 0;
  isInForeground.subscribe(() => {
    lookupCount = new Set(getTimezoneOffset.mock.contexts.map(Number)).size;
  });
  emitAppState("active");

  expect(lookupCount).toBeGreaterThan(HERMES_CACHE_SIZE);
});
