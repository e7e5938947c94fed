import { act, render, screen } from "@testing-library/react-native";
import { requireNativeModule } from "expo";
import { Platform } from "react-native";

import { createDevicePedalService } from "../devicePedalService";

// Only the native module is replaced, so the library's own hook and iOS key table run.
jest.mock("expo", () => {
  const expo = jest.requireActual("expo");
  const nativeModule = Object.assign(new expo.EventEmitter(), {
    startListening: jest.fn(() => void (nativeModule.hasFocus = true)),
    stopListening: jest.fn(() => void (nativeModule.hasFocus = false)),
  });
  return { ...expo, requireNativeModule: () => nativeModule };
});

const nativeModule = requireNativeModule("ExpoKeyEvent");
const PAGE_DOWN_USAGE = String(0x4e);

function renderListener() {
  const { KeyListener } = createDevicePedalService();
  const onKeyDown = jest.fn();
  render(<KeyListener onKeyDown={onKeyDown} />);
  return onKeyDown;
}

afterEach(() => void (Platform.OS = "ios"));

it("reports a press and its repeat, and not its release", () => {
  const onKeyDown = renderListener();

  nativeModule.emit("onKeyPress", { key: PAGE_DOWN_USAGE, repeat: false });
  nativeModule.emit("onKeyPress", { key: PAGE_DOWN_USAGE, repeat: true });
  nativeModule.emit("onKeyRelease", { key: PAGE_DOWN_USAGE, repeat: false });

  expect(onKeyDown.mock.calls.flat()).toEqual([
    { key: "PageDown", isRepeat: false },
    { key: "PageDown", isRepeat: true },
  ]);
});

it("reports a new press after a lost key-up", () => {
  const onKeyDown = renderListener();
  nativeModule.emit("onKeyPress", { key: PAGE_DOWN_USAGE, repeat: false });

  jest.advanceTimersByTime(10_000);
  nativeModule.emit("onKeyPress", { key: PAGE_DOWN_USAGE, repeat: true });

  expect(onKeyDown).toHaveBeenLastCalledWith({ key: "PageDown", isRepeat: false });
});

it("reports one press for a key that is held for ten seconds", () => {
  const onKeyDown = renderListener();

  for (let count = 0; count <= 20; count++) {
    nativeModule.emit("onKeyPress", { key: PAGE_DOWN_USAGE, repeat: count > 0 });
    jest.advanceTimersByTime(500);
  }

  expect(onKeyDown.mock.calls.filter(([event]) => !event.isRepeat)).toHaveLength(1);
});

it("takes back the focus that a key moved on Android", () => {
  Platform.OS = "android";
  renderListener();

  act(() => {
    nativeModule.emit("onKeyPress", { key: PAGE_DOWN_USAGE, repeat: false });
    nativeModule.hasFocus = false;
  });

  expect(nativeModule.hasFocus).toBe(true);
});

it("releases the focus when it unmounts", () => {
  renderListener();

  screen.unmount();

  expect(nativeModule.hasFocus).toBe(false);
});
