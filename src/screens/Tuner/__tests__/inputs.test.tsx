import { screen } from "@testing-library/react-native";

import { FAKE_INPUTS } from "@dev/audio-input-fake";
import { createSilence, createTone } from "@dev/audio/synthesis";
import { createFakeServices } from "@dev/fakeServices";
import { advanceTime, pressControl, renderApp } from "@test/renderApp";

const { bluetooth, cable, usb } = FAKE_INPUTS;

async function renderWithInputs(...inputs) {
  const app = await renderApp();

  async function connectInput(input) {
    app.services.audioInput.connectInput(input);
    await advanceTime(100);
  }

  async function disconnectInput(input) {
    app.services.audioInput.disconnectInput(input);
    await advanceTime(100);
  }

  for (const input of inputs) await connectInput(input);
  return { ...app, connectInput, disconnectInput, inputState: app.services.audioInput.state };
}

async function chooseInput(name) {
  await pressControl(/^Input: /);
  await pressControl(name, "radio");
  await pressControl("Close");
}

function getBadge() {
  return screen.getByRole("button", { name: /^Input: / });
}

it("acceptance 7: plugging in a USB interface changes the badge and the input", async () => {
  const { connectInput, inputState } = await renderWithInputs();

  await connectInput(usb);

  expect(getBadge()).toHaveTextContent("Scarlett Solo USB");
  expect(inputState.capturedInputId).toBe("usb");
});

it("acceptance 7: unplugging the interface shows a toast and uses the phone mic", async () => {
  const { disconnectInput, inputState } = await renderWithInputs(usb);

  await disconnectInput(usb);

  expect(screen.getByText("Scarlett Solo USB unplugged. Using the phone mic.")).toBeOnTheScreen();
  expect(getBadge()).toHaveTextContent("Phone mic");
  expect(inputState.capturedInputId).toBe("phoneMic");
});

it("names the remaining wired input in the toast", async () => {
  const { disconnectInput } = await renderWithInputs(usb, cable);

  await disconnectInput(cable);

  expect(screen.getByText("Cable unplugged. Using Scarlett Solo USB.")).toBeOnTheScreen();
});

it("reads 440 Hz as A4 at 0 cents at 48, then 16, then 44.1 kHz", async () => {
  const { connectInput, playSignal } = await renderWithInputs();

  for (const sampleRate of [48_000, 16_000, 44_100]) {
    await connectInput({ ...cable, id: String(sampleRate), sampleRate });
    expect(screen.getByTestId("tuner-note")).toHaveTextContent("");
    await playSignal(createTone(440));

    expect(screen.getByTestId("tuner-note")).toHaveTextContent("A4");
    expect(screen.getByText("In tune · 0 cents")).toBeOnTheScreen();
    await playSignal(createSilence(), 0);
  }
});

it("reads 110 Hz on an interface's second channel as A2", async () => {
  const { playSignal } = await renderWithInputs({ ...usb, channelGains: [0, 1] });

  await playSignal(createTone(110));

  expect(screen.getByTestId("tuner-note")).toHaveTextContent("A2");
});

it("keeps the chosen phone mic through the next route event", async () => {
  const { connectInput, inputState } = await renderWithInputs(usb);
  await chooseInput(/^Phone mic/);

  await connectInput(cable);

  expect(getBadge()).toHaveTextContent("Phone mic");
  expect(inputState.capturedInputId).toBe("phoneMic");
});

it("keeps the chosen phone mic after a relaunch", async () => {
  const { relaunchApp } = await renderWithInputs(usb);
  await chooseInput(/^Phone mic/);
  const { audioInput } = createFakeServices();
  audioInput.connectInput(usb);

  await relaunchApp({ audioInput });

  expect(audioInput.state.capturedInputId).toBe("phoneMic");
});

it("captures a Bluetooth headset chosen in the picker", async () => {
  const { inputState } = await renderWithInputs(bluetooth);

  await chooseInput(/^AirPods Pro/);

  expect(inputState.capturedInputId).toBe(bluetooth.id);
});

it("shows that a chosen input is connecting until it delivers sound", async () => {
  const { inputState } = await renderWithInputs(bluetooth);
  inputState.startDelayMs = 2000;
  await pressControl(/^Input: /);

  await pressControl(/^AirPods Pro/, "radio");
  expect(screen.getByText("Connecting…")).toBeOnTheScreen();

  await advanceTime(2000);
  expect(screen.queryByText("Connecting…")).toBeNull();
});

it("says so when a chosen headset fails to open", async () => {
  await renderWithInputs({ ...bluetooth, isFailing: true });

  await chooseInput(/^AirPods Pro/);

  expect(screen.getByText("AirPods Pro isn’t available. Using the phone mic.")).toBeOnTheScreen();
});

it("recovers from a failing interface when the phone mic is chosen", async () => {
  await renderWithInputs({ ...usb, isFailing: true });
  expect(screen.getByText("Can’t use the microphone")).toBeOnTheScreen();

  await chooseInput(/^Phone mic/);

  expect(screen.getByTestId("tuner-note")).toBeOnTheScreen();
});

it("still switches automatically after a return from Bluetooth to the phone mic", async () => {
  const { connectInput } = await renderWithInputs(bluetooth);
  await chooseInput(/^AirPods Pro/);
  await chooseInput(/^Phone mic/);

  await connectInput(usb);

  expect(getBadge()).toHaveTextContent("Scarlett Solo USB");
});

it("stores the input preference from Settings", async () => {
  const { store } = await renderWithInputs();
  await pressControl("Menu");
  await pressControl(/settings/i);

  await pressControl("Switch automatically", "switch");

  expect(store.getState().settings.inputPref).toBe("mic");
});

it("returns to the phone mic when automatic switching is turned off", async () => {
  const { inputState } = await renderWithInputs(usb);
  await pressControl(/^Input: /);

  await pressControl("Switch automatically", "switch");

  expect(inputState.capturedInputId).toBe("phoneMic");
});
