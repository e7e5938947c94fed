import { EventEmitter } from "node:events";

import { Platform } from "react-native";

import { recorder } from "@test/audioApiMock";
import { startMicrophone, waitForCapture } from "@test/startMicrophone";

import { createAudioSession } from "../../audioSession/audioSession";
import { listExternalInputs } from "../androidDevices";
import { createDeviceAudioInputService } from "../deviceAudioInputService";
import { PHONE_MIC } from "../inputDevice";

const BUILT_IN_MIC = { id: 1, type: 15, productName: "Pixel 8" };
const CABLE = { id: 2, type: 3, productName: "Pixel 8" };
const INTERFACE = {
  id: 3,
  type: 11,
  productName: "USB-Audio - Scarlett Solo USB",
  sampleRates: [44_100, 48_000],
};
const HEADSET = { id: 4, type: 7, productName: "Galaxy Buds" };

const events = new EventEmitter();
const mockRouting = {
  getInputDevices: jest.fn(),
  startBluetooth: jest.fn(async () => {}),
  stopBluetooth: jest.fn(async () => {}),
  startRecording: jest.fn(async () => {}),
  stopRecording: jest.fn(async () => {}),
  addListener(eventName, listener) {
    events.on(eventName, listener);
    return { remove: () => events.off(eventName, listener) };
  },
};

// On Android the library reports no current input or route change, and selects no input.
jest.mock("react-native-audio-api", () => {
  const { AudioManager, AudioRecorder } = jest.requireActual("@test/audioApiMock");
  const { checkRecordingPermissions, setAudioSessionActivity } = AudioManager;
  return {
    AudioRecorder,
    AudioManager: {
      checkRecordingPermissions,
      setAudioSessionActivity,
      setAudioSessionOptions: jest.fn(),
    },
  };
});
jest.mock("../../../../modules/audio-routing", () => ({
  requireAndroidRoutingModule: () => mockRouting,
}));

beforeEach(() => {
  jest.replaceProperty(Platform, "OS", "android");
  events.removeAllListeners();
});

async function changeDevices(devices) {
  mockRouting.getInputDevices.mockReturnValue([BUILT_IN_MIC, ...devices]);
  events.emit("onDevicesChange");
  await waitForCapture();
}

async function startWithDevices(devices, options) {
  await changeDevices(devices);
  return startMicrophone(createDeviceAudioInputService(createAudioSession()), options);
}

async function emitBuffer(device, samples = [0]) {
  const data = Float32Array.from(samples).buffer;
  events.emit("onRecordedBuffer", { data, routedDeviceId: device.id });
  await waitForCapture();
}

it.each([
  [INTERFACE, [{ kind: "usb", name: "Scarlett Solo USB" }]],
  [{ id: 5, type: 22, productName: " " }, [{ kind: "usb", name: null }]],
  [CABLE, [{ kind: "cable", name: null }]],
  [HEADSET, [{ kind: "bluetooth", name: "Galaxy Buds" }]],
  [{ ...HEADSET, type: 26 }, [{ kind: "bluetooth", name: "Galaxy Buds" }]],
  [BUILT_IN_MIC, []],
  [{ id: 6, type: 18, productName: "Telephony" }, []],
])("classifies %j", (device, expectedInputs) => {
  expect(listExternalInputs([device])).toMatchObject(expectedInputs);
});

it.each([
  ["the phone mic", []],
  ["the phone mic beside an unchosen headset", [HEADSET]],
  ["a single interface", [INTERFACE]],
])("captures %s through the library", async (_, devices) => {
  await startWithDevices(devices);

  expect(recorder.start).toHaveBeenCalledTimes(1);
  expect(mockRouting.startRecording).not.toHaveBeenCalled();
});

it.each([[[48_000, 96_000]], [[]]])(
  "captures an interface with sampleRates %j through AudioRecord",
  async (sampleRates) => {
    await startWithDevices([{ ...INTERFACE, sampleRates }]);

    expect(mockRouting.startRecording.mock.lastCall[0].deviceId).toBe(INTERFACE.id);
  },
);

// The library reopens a disconnected stream itself, but keeps the previous device's converter.
it("restarts the library's recorder on each device change", async () => {
  await startWithDevices([]);

  await changeDevices([INTERFACE]);
  await changeDevices([]);

  expect(recorder.start).toHaveBeenCalledTimes(3);
});

it("ignores a device event that changes no input", async () => {
  await startWithDevices([INTERFACE]);

  await changeDevices([INTERFACE]);

  expect(recorder.stop).not.toHaveBeenCalled();
});

it("captures the phone mic through AudioRecord while an interface is connected", async () => {
  await startWithDevices([INTERFACE], { isAutoSwitchEnabled: false });

  expect(mockRouting.startRecording.mock.lastCall[0].deviceId).toBe(BUILT_IN_MIC.id);
  expect(recorder.start).not.toHaveBeenCalled();
});

it("delivers the second channel of an interleaved AudioRecord buffer", async () => {
  const { onBuffer } = await startWithDevices([CABLE, INTERFACE]);
  const samples = Float32Array.from({ length: 64 }, (_, index) => Math.sin(index));
  await emitBuffer(INTERFACE, [0, 0]);

  await emitBuffer(
    INTERFACE,
    [...samples].flatMap((sample) => [0, sample]),
  );

  expect(onBuffer).toHaveBeenLastCalledWith({ samples, sampleRate: 48_000 });
});

it("drops buffers that Android records from another device", async () => {
  const { onBuffer } = await startWithDevices([INTERFACE], { isAutoSwitchEnabled: false });
  await emitBuffer(BUILT_IN_MIC);
  onBuffer.mockClear();

  await emitBuffer(INTERFACE);

  expect(onBuffer).not.toHaveBeenCalled();
});

describe("Bluetooth", () => {
  async function startWithChosenHeadset() {
    const context = await startWithDevices([HEADSET]);
    await context.chooseInput("bluetooth");
    return context;
  }

  it("opens the link once, although it takes 3 s", async () => {
    const { microphone } = await startWithChosenHeadset();

    await jest.advanceTimersByTimeAsync(3000);
    await emitBuffer(HEADSET);

    expect(mockRouting.startBluetooth.mock.calls).toEqual([[HEADSET.id]]);
    expect(microphone.activeInput.getValue().name).toBe("Galaxy Buds");
  });

  it("falls back to the phone mic when the link never opens", async () => {
    const { microphone } = await startWithChosenHeadset();

    await jest.advanceTimersByTimeAsync(5000);

    expect(microphone.activeInput.getValue()).toBe(PHONE_MIC);
    expect(mockRouting.stopBluetooth).toHaveBeenCalledTimes(1);
  });

  it("releases the recording, the link and its listeners when capture stops", async () => {
    const { removeListener } = await startWithChosenHeadset();
    await emitBuffer(HEADSET);

    removeListener();
    await waitForCapture();

    expect(mockRouting.stopRecording).toHaveBeenCalledTimes(1);
    expect(mockRouting.stopBluetooth).toHaveBeenCalledTimes(1);
    expect(events.eventNames()).toHaveLength(0);
  });
});
