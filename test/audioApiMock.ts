import type { AudioDeviceInfo, SessionOptions } from "react-native-audio-api";

import type { CaptureFormat } from "@/services/audioInput/capture";

export const IOS_PORTS = {
  builtIn: { id: "built-in", name: "iPhone Microphone", category: "MicrophoneBuiltIn" },
  usb: { id: "usb-1", name: "Scarlett Solo USB", category: "USBAudio" },
  headsetInput: { id: "AA-tsco", name: "AirPods Pro", category: "BluetoothHFP" },
  headsetOutput: { id: "AA-tacl", name: "AirPods Pro", category: "BluetoothA2DPOutput" },
};

const routeListeners = new Set<() => void>();
let connectedPorts: AudioDeviceInfo[] = [];
let preferredInputId: string | null = null;
let preferredChannelCount: number | null = null;
let isHfpAllowed = false;

function getAvailableInputs() {
  return [IOS_PORTS.builtIn, ...connectedPorts].filter(
    ({ category }) => !category.endsWith("Output") && (isHfpAllowed || category !== "BluetoothHFP"),
  );
}

/** iOS's routing: the last input connected wins, and a route change drops the preferences. */
export const iosSystem = {
  getCurrentInput() {
    const inputs = getAvailableInputs();
    return inputs.find(({ id }) => id === preferredInputId) ?? inputs.at(-1);
  },
  getPreferredChannelCount: () => preferredChannelCount,
  setConnectedPorts(ports: AudioDeviceInfo[]) {
    connectedPorts = ports;
    preferredInputId = null;
    preferredChannelCount = null;
    emitRouteChange();
  },
  reset() {
    routeListeners.clear();
    connectedPorts = [];
    isHfpAllowed = false;
  },
};

function emitRouteChange() {
  setTimeout(() => routeListeners.forEach((listener) => listener()), 10);
}

export const AudioManager = {
  checkRecordingPermissions: jest.fn(async () => "Granted"),
  observeAudioInterruptions: jest.fn(),
  setAudioSessionActivity: jest.fn(async () => {}),
  setAudioSessionOptions: jest.fn(({ iosOptions = [] }: SessionOptions) => {
    isHfpAllowed = iosOptions.includes("allowBluetoothHFP");
    iosSystem.setConnectedPorts(connectedPorts);
  }),
  getDevicesInfo: async () => ({
    availableInputs: getAvailableInputs(),
    currentInputs: [iosSystem.getCurrentInput()],
    currentOutputs: connectedPorts.filter(({ category }) => category.endsWith("Output")),
  }),
  async setInputDevice(id: string) {
    if (!getAvailableInputs().some((port) => port.id === id))
      throw new Error(`Input device with id ${id} not found`);
    preferredInputId = id;
    emitRouteChange();
  },
  addSystemEventListener(_name: "routeChange", listener: () => void) {
    routeListeners.add(listener);
    return { remove: () => void routeListeners.delete(listener) };
  },
};

export const iosRouting = {
  setInputChannelCount: jest.fn(async (channelCount: number) => {
    preferredChannelCount = channelCount;
  }),
};

export const requireIosRoutingModule = () => iosRouting;

export const recorder = {
  onAudioReady: jest.fn((_format: CaptureFormat, _listener: (event: object) => void) => ({
    status: "success",
  })),
  clearOnAudioReady: jest.fn(),
  start: jest.fn(async () => ({ status: "success" })),
  stop: jest.fn(async () => ({ status: "success" })),
};

export const AudioRecorder = jest.fn(() => recorder);

/** Keeps the first `channelCount` channels, as `AVAudioConverter` does without `downmix`. */
export function emitDeviceAudio(deviceChannels: Float32Array[]) {
  const [{ sampleRate, channelCount }, listener] = recorder.onAudioReady.mock.calls.slice(-1)[0];
  const getChannelData = (index: number) => deviceChannels[index];
  listener({ buffer: { sampleRate, numberOfChannels: channelCount, getChannelData } });
}
