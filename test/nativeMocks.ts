import "react-native-gesture-handler/jestSetup";

// Libraries that components use directly. Everything behind a service has a stand-in in dev/.
jest.mock("expo-haptics", () => ({
  ...jest.requireActual("expo-haptics"),
  impactAsync: jest.fn(),
  notificationAsync: jest.fn(),
  selectionAsync: jest.fn(),
}));
jest.mock("expo-keep-awake", () => ({ useKeepAwake: jest.fn() }));
jest.mock("expo-localization", () => {
  const locales = [{ languageCode: "en", languageTag: "en-GB", measurementSystem: "metric" }];
  return { getLocales: () => locales, useLocales: () => locales };
});
jest.mock(
  "react-native-safe-area-context",
  () => jest.requireActual("react-native-safe-area-context/jest/mock").default,
);

// The iOS control is one native view. The Android one has a button per segment for a test to press.
jest.mock("@react-native-segmented-control/segmented-control", () =>
  jest.requireActual("@react-native-segmented-control/segmented-control/js/SegmentedControl.js"),
);

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());
