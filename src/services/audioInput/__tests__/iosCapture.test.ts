import { createTone, generateSamples } from "@dev/audio/synthesis";
import {
  AudioManager,
  emitDeviceAudio,
  IOS_PORTS,
  iosRouting,
  iosSystem,
  recorder,
} from "@test/audioApiMock";
import { startMicrophone, waitForCapture } from "@test/startMicrophone";

import { createAudioSession } from "../../audioSession/audioSession";
import { createDeviceAudioInputService } from "../deviceAudioInputService";
import { isWiredInput, PHONE_MIC } from "../inputDevice";

jest.mock("react-native-audio-api", () => jest.requireActual("@test/audioApiMock"));
jest.mock("../../../../modules/audio-routing", () => jest.requireActual("@test/audioApiMock"));

const HEADSET_PORTS = [IOS_PORTS.headsetInput, IOS_PORTS.headsetOutput];

beforeEach(iosSystem.reset);

async function startWithPorts(ports, options) {
  iosSystem.setConnectedPorts(ports);
  const session = createAudioSession();
  return { session, ...(await startMicrophone(createDeviceAudioInputService(session), options)) };
}

async function changePorts(ports) {
  iosSystem.setConnectedPorts(ports);
  await waitForCapture();
}

it.each([
  ["USBAudio", [{ id: "port", kind: "usb", name: "iRig HD 2" }]],
  ["MicrophoneWired", [{ id: "port", kind: "cable", name: null }]],
  ["LineIn", [{ id: "port", kind: "cable", name: null }]],
  ["CarAudio", []],
])("classifies a %s port", async (category, expectedInputs) => {
  const { microphone } = await startWithPorts([{ id: "port", name: "iRig HD 2 ", category }]);

  expect(microphone.inputs.getValue().filter(isWiredInput)).toEqual(expectedInputs);
});

it("restarts the recorder once when an interface connects", async () => {
  await startWithPorts([]);

  await changePorts([IOS_PORTS.usb]);

  expect(recorder.start).toHaveBeenCalledTimes(2);
});

it("delivers an interface's second channel when the first is silent", async () => {
  const { onBuffer } = await startWithPorts([IOS_PORTS.usb]);
  const samples = generateSamples(createTone(110)(48_000), 1024);

  emitDeviceAudio([new Float32Array(1024), samples]);

  expect(onBuffer.mock.lastCall[0].samples).toBe(samples);
});

it("overrides iOS's switch to an interface while automatic switching is off", async () => {
  await startWithPorts([], { isAutoSwitchEnabled: false });

  await changePorts([IOS_PORTS.usb]);

  expect(iosSystem.getCurrentInput()).toBe(IOS_PORTS.builtIn);
});

it("restores the chosen input after playback changes the session's options", async () => {
  const { session, chooseInput } = await startWithPorts([IOS_PORTS.usb]);
  await chooseInput("phoneMic");

  await session.beginPlayback("ticks");
  await waitForCapture();

  expect(iosSystem.getCurrentInput()).toBe(IOS_PORTS.builtIn);
});

describe("channel count", () => {
  it("limits an interface to 2 channels before the recorder starts", async () => {
    let channelCountAtStart;
    recorder.start.mockImplementationOnce(async () => {
      channelCountAtStart = iosSystem.getPreferredChannelCount();
      return { status: "success" };
    });

    await startWithPorts([IOS_PORTS.usb]);

    expect(channelCountAtStart).toBe(2);
  });

  it("restores the limit after playback changes the session's options", async () => {
    const { session } = await startWithPorts([IOS_PORTS.usb]);

    await session.beginPlayback("ticks");
    await waitForCapture();

    expect(iosSystem.getPreferredChannelCount()).toBe(2);
  });

  it("captures an input that refuses the limit", async () => {
    iosRouting.setInputChannelCount.mockRejectedValueOnce(new Error("OSStatus error -50"));

    await startWithPorts([IOS_PORTS.usb]);

    expect(recorder.start).toHaveBeenCalledTimes(1);
  });
});

describe("Bluetooth", () => {
  it("lists a headset by name", async () => {
    const { microphone } = await startWithPorts([]);

    await changePorts(HEADSET_PORTS);

    expect(microphone.inputs.getValue().at(-1).name).toBe("AirPods Pro");
  });

  it("does not route to a headset that connects", async () => {
    await startWithPorts([]);

    await changePorts(HEADSET_PORTS);

    expect(iosSystem.getCurrentInput()).toBe(IOS_PORTS.builtIn);
  });

  it.each([
    ["a headset", HEADSET_PORTS],
    ["a microphone that has no output", [IOS_PORTS.headsetInput]],
  ])("routes to %s once it is chosen", async (_, ports) => {
    const { chooseInput } = await startWithPorts(ports);

    await chooseInput("bluetooth");

    expect(iosSystem.getCurrentInput()).toBe(IOS_PORTS.headsetInput);
  });

  it("disallows the hands-free profile when another input is chosen", async () => {
    const { chooseInput } = await startWithPorts(HEADSET_PORTS);
    await chooseInput("bluetooth");

    await chooseInput("phoneMic");

    const [{ iosOptions }] = AudioManager.setAudioSessionOptions.mock.lastCall;
    expect(iosOptions).not.toContain("allowBluetoothHFP");
  });

  it("falls back to the phone mic when the chosen device has no microphone", async () => {
    const { microphone, chooseInput } = await startWithPorts([IOS_PORTS.headsetOutput]);

    await chooseInput("bluetooth");

    expect(microphone.activeInput.getValue()).toBe(PHONE_MIC);
  });

  it("reports the removal of a chosen headset once", async () => {
    const { onRemoval, chooseInput } = await startWithPorts(HEADSET_PORTS);
    await chooseInput("bluetooth");

    await changePorts([]);

    expect(onRemoval).toHaveBeenCalledTimes(1);
  });
});
