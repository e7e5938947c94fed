import "react-native-gesture-handler/jestSetup";
import { View } from "react-native";
import { Path } from "react-native-svg";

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
  const calendars = [{ uses24hourClock: true }];
  return { getLocales: () => locales, useLocales: () => locales, useCalendars: () => calendars };
});
jest.mock(
  "react-native-safe-area-context",
  () => jest.requireActual("react-native-safe-area-context/jest/mock").default,
);

// The audio session imports expo-audio, which throws without its native module.
jest.mock("expo-audio", () => ({ setAudioModeAsync: jest.fn() }));

// The iOS control is one native view. The Android one has a button per segment for a test to press.
jest.mock("@react-native-segmented-control/segmented-control", () =>
  jest.requireActual("@react-native-segmented-control/segmented-control/js/SegmentedControl.js"),
);

// A browser skips path data that it cannot parse, such as NaN. Android's parser crashes the app.
const PATH_PATTERN = /^\s*(m\s*[-+.\d][-+.,e\d\smlhvcsqtaz]*)?$/i;
const renderPath = Path.prototype.render;
Path.prototype.render = function () {
  const { d = "" } = this.props;
  if (!PATH_PATTERN.test(d)) throw new Error(`Path has an invalid d: "${d}"`);
  return renderPath.call(this);
};

// Jest has no layout, and the preset's mock never calls back.
jest
  .mocked(View.prototype.measureInWindow)
  .mockImplementation((onMeasured) => onMeasured(0, 0, 390, 844));

// Without sizes, FlashList renders every row. Its jestSetup needs an export that the package lacks.
jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => {
  const listLayout = { x: 0, y: 0, width: 390, height: 844 };
  return {
    ...jest.requireActual("@shopify/flash-list/dist/recyclerview/utils/measureLayout"),
    measureParentSize: () => listLayout,
    measureFirstChildLayout: () => listLayout,
    measureItemLayout: () => ({ ...listLayout, height: 60 }),
  };
});

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());
