import { createFakeAudioInputService, FAKE_INPUTS } from "@dev/audio-input-fake";
import { startMicrophone, waitForCapture } from "@test/startMicrophone";

import { PHONE_MIC } from "../inputDevice";

const { bluetooth, cable, usb } = FAKE_INPUTS;

let audioInput;

beforeEach(() => {
  audioInput = createFakeAudioInputService();
});

async function connectInput(input) {
  audioInput.connectInput(input);
  await waitForCapture();
}

async function disconnectInput(input) {
  audioInput.disconnectInput(input);
  await waitForCapture();
}

async function startWithInputs(inputs, options) {
  const context = await startMicrophone(audioInput, options);
  for (const input of inputs) await connectInput(input);
  return context;
}

it.each([
  ["a cable", [cable], cable],
  ["the newest wired input", [cable, usb], usb],
  ["the phone mic beside a Bluetooth headset", [bluetooth], PHONE_MIC],
])("captures %s by default", async (_, inputs, expectedInput) => {
  await startWithInputs(inputs);

  expect(audioInput.state.capturedInputId).toBe(expectedInput.id);
});

it("keeps the phone mic while automatic switching is off", async () => {
  await startWithInputs([usb], { isAutoSwitchEnabled: false });

  expect(audioInput.state.capturedInputId).toBe(PHONE_MIC.id);
});

it("keeps a chosen input when another is removed", async () => {
  const { chooseInput } = await startWithInputs([cable, usb, bluetooth]);
  await chooseInput("bluetooth");

  await disconnectInput(cable);

  expect(audioInput.state.capturedInputId).toBe(bluetooth.id);
});

it("lets a new wired input take over from a chosen headset", async () => {
  const { chooseInput } = await startWithInputs([bluetooth]);
  await chooseInput("bluetooth");

  await connectInput(usb);

  expect(audioInput.state.capturedInputId).toBe(usb.id);
});

it("does not return to a headset that reconnects", async () => {
  const { chooseInput } = await startWithInputs([bluetooth]);
  await chooseInput("bluetooth");

  await disconnectInput(bluetooth);
  await connectInput(bluetooth);

  expect(audioInput.state.capturedInputId).toBe(PHONE_MIC.id);
});

it("leaves one stream open after a burst of device changes", async () => {
  await startWithInputs([]);

  audioInput.connectInput(usb);
  audioInput.disconnectInput(usb);
  await connectInput(cable);

  expect(audioInput.state).toMatchObject({ openStreamCount: 1, capturedInputId: cable.id });
});

describe("the removal event", () => {
  it("names the removed input and its fallback", async () => {
    const { onRemoval } = await startWithInputs([cable, usb]);

    await disconnectInput(usb);

    expect(onRemoval.mock.calls).toEqual([[{ removedInput: usb, fallbackInput: cable }]]);
  });

  it("fires for a chosen headset that fails to open", async () => {
    const failingHeadset = { ...bluetooth, isFailing: true };
    const { onRemoval, chooseInput } = await startWithInputs([failingHeadset]);

    await chooseInput("bluetooth");

    expect(onRemoval.mock.calls).toEqual([
      [{ removedInput: failingHeadset, fallbackInput: PHONE_MIC }],
    ]);
  });

  it("does not fire for an inactive input", async () => {
    const { onRemoval } = await startWithInputs([cable, usb]);

    await disconnectInput(cable);

    expect(onRemoval).not.toHaveBeenCalled();
  });

  it("does not fire for an input removed while the microphone had no listener", async () => {
    const { microphone, onRemoval, removeListener } = await startWithInputs([usb]);
    removeListener();
    await disconnectInput(usb);

    microphone.addListener({ onBuffer: jest.fn(), onStreamEnd: jest.fn() });
    await waitForCapture();

    expect(onRemoval).not.toHaveBeenCalled();
  });
});
