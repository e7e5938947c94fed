import { act, screen } from "@testing-library/react-native";
import { notificationAsync, selectionAsync } from "expo-haptics";

import { KeepAwake } from "@/components/KeepAwake";
import { NeedleDisplay } from "@/components/tuner/NeedleDisplay";
import { shiftByCents } from "@/lib/music/cents";
import { createStrum, parseFrequencies } from "@dev/audio/strums";
import { createPluck, createSilence, createTone, generateSamples } from "@dev/audio/synthesis";
import { createFakeServices } from "@dev/fakeServices";
import { advanceTime, pressControl, renderApp } from "@test/renderApp";

it("acceptance 1: a 440 Hz tone shows A4 at 0 cents", async () => {
  const { playSignal } = await renderApp();

  await playSignal(createTone(440));

  expect(screen.getByTestId("tuner-note")).toHaveTextContent("A4");
  expect(screen.getByText("In tune · 0 cents")).toBeOnTheScreen();
  expect(screen.getByTestId("needle").props.style.transform).toContainEqual({ rotate: "0deg" });
});

it.each([
  [-14, "Tune up · −14 cents"],
  [9, "Tune down · +9 cents"],
])("formats a D string at %d cents as %s", async (cents, expectedText) => {
  const { playSignal } = await renderApp();

  await playSignal(createPluck(shiftByCents(146.83, cents)));

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it.each([
  [-14, 140],
  [-120, 240],
])("shows a string at %d cents within %d ms of the pluck", async (cents, durationMs) => {
  const { playSignal } = await renderApp();
  await playSignal(createSilence());

  await playSignal(createPluck(shiftByCents(110, cents)), durationMs);

  expect(screen.getByTestId("tuner-note")).toHaveTextContent("A2");
});

it("shows no note and no in-tune mark for 2 s of zeros", async () => {
  const { playSignal } = await renderApp();

  await playSignal(createSilence(), 2000);

  expect(screen.getByTestId("tuner-note")).toHaveTextContent("");
  expect(screen.queryByLabelText(/in tune/)).toBeNull();
});

it("keeps D3 selected when its second partial is 15 dB stronger", async () => {
  const { playSignal } = await renderApp();

  await playSignal(
    createTone(146.83, { amplitude: 0.05, partialAmplitudes: [1, 10 ** (15 / 20)] }),
  );

  expect(screen.getByRole("button", { name: /D3/ })).toBeSelected();
});

it("keeps reading A4 when an open stream changes from 48 to 16 kHz", async () => {
  const services = createFakeServices();
  let emitBuffer;
  services.audioInput.setSource(async (onBuffer) => {
    emitBuffer = onBuffer;
    return { stop: async () => {} };
  });
  await renderApp(services);

  for (const sampleRate of [48_000, 16_000]) {
    const samples = generateSamples(createTone(440)(sampleRate), sampleRate);
    act(() => emitBuffer({ samples, sampleRate }));
  }

  expect(screen.getByTestId("tuner-note")).toHaveTextContent("A4");
});

it("marks a string that has come into tune", async () => {
  const { playSignal } = await renderApp();

  await playSignal(createPluck(110));

  expect(screen.getByLabelText("String 5, A2, in tune")).toBeOnTheScreen();
});

it("stays in tune, with one haptic, at +1 cent with short spikes", async () => {
  const { playSignal } = await renderApp();
  await playSignal(
    createTone(110, { getDetuneCents: (timeS) => (timeS % 0.5 > 0.48 ? 10 : 1) }),
    200,
  );

  for (let frameIndex = 0; frameIndex < 80; frameIndex++) {
    await advanceTime(20);
    expect(screen.getByText(/^In tune/)).toBeOnTheScreen();
  }
  expect(notificationAsync).toHaveBeenCalledTimes(1);
});

it("does not re-render the screen for a reading", async () => {
  const { playSignal } = await renderApp();
  const initialProps = screen.UNSAFE_getByType(NeedleDisplay).props;

  await playSignal(createPluck(112));

  expect(screen.UNSAFE_getByType(NeedleDisplay).props).toBe(initialProps);
});

describe("keeping the screen on", () => {
  it("starts with a note", async () => {
    const { playSignal } = await renderApp();

    await playSignal(createPluck(110));

    expect(screen.UNSAFE_queryByType(KeepAwake)).not.toBeNull();
  });

  it("ends 30 s after the last note", async () => {
    const { playSignal } = await renderApp();
    await playSignal(createPluck(110));

    await playSignal(createSilence(), 31_000);

    expect(screen.UNSAFE_queryByType(KeepAwake)).toBeNull();
  });
});

describe("with E2 locked", () => {
  async function renderWithLock() {
    const app = await renderApp();
    await pressControl("String 6, E2");
    return app;
  }

  it("has played a haptic for the tap", async () => {
    await renderWithLock();

    expect(selectionAsync).toHaveBeenCalledTimes(1);
  });

  it("asks to tune up by 4 semitones at 65.41 Hz", async () => {
    const { playSignal } = await renderWithLock();

    await playSignal(createPluck(65.41));

    expect(screen.getByText("Tune up · 4 semitones")).toBeOnTheScreen();
  });

  it("asks to tune down, and warns, at 103.83 Hz", async () => {
    const { playSignal } = await renderWithLock();

    await playSignal(createPluck(103.83));

    expect(screen.getByText("Tune down · 4 semitones")).toBeOnTheScreen();
    expect(screen.getByRole("alert")).toHaveTextContent(/Too tight/);
  });

  it("finds the string again after a second tap", async () => {
    const { playSignal } = await renderWithLock();

    await pressControl("String 6, E2");
    await playSignal(createPluck(110));

    expect(screen.getByTestId("tuner-note")).toHaveTextContent("A2");
  });
});

describe("an octave below the guitar", () => {
  async function playStrings(notes: string) {
    const { playSignal } = await renderApp();
    await playSignal(createSilence());
    await playSignal(createStrum(parseFrequencies(notes)), 1000);
  }

  it("shows no note for the D1 that a DADGAD strum implies", async () => {
    await playStrings("D2 A2 D3 G3 A3 D4");

    expect(screen.getByTestId("tuner-note")).toHaveTextContent("");
  });

  it("shows a single string at D1", async () => {
    await playStrings("D1");

    expect(screen.getByTestId("tuner-note")).toHaveTextContent("D1");
  });
});
