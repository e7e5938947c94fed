import { EventEmitter } from "node:events";

import { Platform } from "react-native";
import { PlaybackNotificationManager } from "react-native-audio-api";

import { createDeviceMediaControlsService } from "../deviceMediaControlsService";

const INFO = { title: "Metronome", detail: "120 BPM" };
const nativeEvents = new EventEmitter();

function mockAddListener(name, listener) {
  nativeEvents.on(name, listener);
  return { remove: () => nativeEvents.off(name, listener) };
}

jest.mock("react-native-audio-api", () => ({
  AudioManager: { addSystemEventListener: mockAddListener },
  PlaybackNotificationManager: {
    addEventListener: mockAddListener,
    enableControl: jest.fn(),
    hide: jest.fn(),
    show: jest.fn(),
  },
}));
jest.mock("../../../../modules/audio-routing", () => ({
  requireAndroidRoutingModule: () => ({ addListener: mockAddListener }),
}));

const { enableControl, hide } = jest.mocked(PlaybackNotificationManager);

afterEach(() => nativeEvents.removeAllListeners());

it.each([
  ["ios", "playbackNotificationPause", {}, 1],
  ["ios", "playbackNotificationStop", {}, 1],
  ["ios", "interruption", { type: "began" }, 1],
  ["ios", "interruption", { type: "ended" }, 0],
  ["ios", "routeChange", { reason: "OldDeviceUnavailable" }, 1],
  ["ios", "routeChange", { reason: "CategoryChange" }, 0],
  ["android", "interruption", { type: "began" }, 1],
  ["android", "onBecomingNoisy", {}, 1],
  ["android", "onNotificationButton", {}, 1],
])("on %s, %s with %j makes %d stop requests", (platform, name, event, expectedCount) => {
  jest.replaceProperty(Platform, "OS", platform);
  const listener = jest.fn();
  createDeviceMediaControlsService().subscribeToStopRequests(listener);

  nativeEvents.emit(name, event);

  expect(listener).toHaveBeenCalledTimes(expectedCount);
});

it("removes every native listener on unsubscribe", () => {
  createDeviceMediaControlsService().subscribeToStopRequests(jest.fn())();

  expect(nativeEvents.eventNames()).toEqual([]);
});

it("hides after the last enableControl, which would show the notification again", async () => {
  [INFO, null].forEach(createDeviceMediaControlsService().setNowPlaying);
  await jest.runAllTimersAsync();

  expect(hide.mock.invocationCallOrder[0]).toBeGreaterThan(
    enableControl.mock.invocationCallOrder.at(-1),
  );
});

it("enables Pause once per notification", async () => {
  [INFO, INFO, null, INFO].forEach(createDeviceMediaControlsService().setNowPlaying);
  await jest.runAllTimersAsync();

  expect(enableControl.mock.calls.filter(([control]) => control === "pause")).toHaveLength(2);
});
