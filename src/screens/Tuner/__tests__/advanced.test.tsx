import { act, fireEvent, screen } from "@testing-library/react-native";

import { shiftByCents } from "@/lib/music/cents";
import { setTuning } from "@/store/tuning/operations";
import { createTone } from "@dev/audio/synthesis";
import { createProServices } from "@test/proServices";
import { pressControl, pressControls, renderApp } from "@test/renderApp";

function moveReferenceSlider(frequencyHz) {
  fireEvent(screen.getByLabelText("Reference pitch"), "valueChange", frequencyHz);
}

describe("the reference pitch", () => {
  it("acceptance 2: at 432 Hz, a 440 Hz tone shows A4 at +32 cents", async () => {
    const { playSignal } = await renderApp();
    await pressControls("Advanced", "A4, 440.0");
    moveReferenceSlider(432);
    await pressControl("Close");

    await playSignal(createTone(440));

    expect(screen.getByTestId("tuner-note")).toHaveTextContent("A4");
    expect(screen.getByText("Tune down · +32 cents")).toBeOnTheScreen();
  });

  it("acceptance 2: in precision mode at 432 Hz, a 440 Hz tone shows +31.8 cents", async () => {
    const { playSignal } = await renderApp(createProServices());
    await pressControls("Advanced", "Precision", "A4, 440.0", "432", "Close");

    await playSignal(createTone(440));

    expect(screen.getByText("Tune down · +31.8 cents")).toBeOnTheScreen();
  });

  it("steps by exactly 0.1 Hz from a single-precision slider value", async () => {
    const { store } = await renderApp();
    await pressControls("Advanced", "A4, 440.0");
    moveReferenceSlider(Math.fround(432.1));

    await pressControl("Increase Reference pitch");

    expect(store.getState().settings.refHz).toBe(432.2);
  });

  it("can be reset from its chip in Simple mode", async () => {
    const { store } = await renderApp();
    await pressControls("Advanced", "A4, 440.0", "415", "Close", "Simple");

    await pressControls("415.0 Hz", "Reset to 440 Hz");

    expect(store.getState().settings.refHz).toBe(440);
  });
});

describe("the capo", () => {
  it("acceptance 3: at fret 2, the low string's target is F♯2", async () => {
    await renderApp();

    await pressControls("Advanced", "Capo, None", "Increase Capo", "Increase Capo", "Close");

    expect(screen.getByRole("button", { name: "String 6, F♯2" })).toBeOnTheScreen();
  });

  it("stays visible in Simple mode", async () => {
    await renderApp();

    await pressControls("Advanced", "Capo, None", "Increase Capo", "Close", "Simple");

    expect(screen.getByRole("button", { name: "Capo 1" })).toBeOnTheScreen();
  });
});

describe("a string lock", () => {
  it("ends with a change of tuning, and does not return with the tuning", async () => {
    const { store } = await renderApp();
    await pressControl("String 6, E2");

    act(() => store.dispatch(setTuning("guitar-drop-d")));
    act(() => store.dispatch(setTuning("guitar-standard")));

    expect(screen.getByText("Play any string")).toBeOnTheScreen();
  });

  it("survives a change of mode", async () => {
    await renderApp();

    await pressControls("String 6, E2", "Advanced");

    expect(screen.getByText("Play the E2 string")).toBeOnTheScreen();
  });
});

it("graphs a note with its frequency", async () => {
  const { playSignal } = await renderApp();
  await pressControl("Advanced");

  await playSignal(createTone(110));

  expect(screen.getByText("110.00 Hz")).toBeOnTheScreen();
  expect(screen.getByTestId("in-tune-trace", { includeHiddenElements: true }).props.d).toMatch(/L/);
});

describe("precision mode", () => {
  it.each([
    [0.3, "In tune · +0.3 cents"],
    [1.2, "Tune down · +1.2 cents"],
  ])("formats %d cents as %s", async (cents, expectedText) => {
    const { playSignal } = await renderApp(createProServices());
    await pressControls("Advanced", "Precision");

    await playSignal(createTone(shiftByCents(440, cents)));

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});

describe("scales", () => {
  async function renderWithScale(...choices) {
    const app = await renderApp(createProServices());
    await pressControls("Advanced", "Scale, Equal", ...choices, "Close", "Simple");
    return app;
  }

  it("reads a pure third as in tune in just intonation on A", async () => {
    const { playSignal } = await renderWithScale("Just", "A");

    await playSignal(createTone(550));

    expect(screen.getByText("In tune · 0 cents")).toBeOnTheScreen();
  });

  it("names the temperament and its root in Simple mode", async () => {
    await renderWithScale("Just", "A");

    expect(screen.getByRole("button", { name: "Just on A" })).toBeOnTheScreen();
  });

  it("shows a pitch near segâh with its koma flat, rung and offset in commas", async () => {
    const { playSignal } = await renderWithScale("Turkish", "Rast");

    await playSignal(createTone(370));

    expect(screen.getByTestId("tuner-note")).toHaveTextContent("B\uE443segâh");
    expect(screen.getByLabelText("segâh, 366.4 Hz")).toBeSelected();
    expect(screen.getByText("Tune down · +0.8 commas")).toBeOnTheScreen();
  });

  it("labels the gauge in commas in a Turkish makam", async () => {
    await renderWithScale("Turkish", "Rast");

    expect(screen.getByText("+2.5", { includeHiddenElements: true })).toBeOnTheScreen();
  });

  it("moves the ladder with the ahenk", async () => {
    await renderWithScale("Turkish", "Rast", "Kız");

    expect(screen.getByLabelText("rast, Karar, 440.0 Hz")).toBeOnTheScreen();
  });

  it("targets B half-flat in Bayati on A", async () => {
    const { playSignal } = await renderWithScale("Arabic", "Bayati", "A");

    await playSignal(createTone(shiftByCents(440, 150)));

    expect(screen.getByTestId("tuner-note")).toHaveTextContent("B\uED334");
    expect(screen.getByText("In tune · 0 cents")).toBeOnTheScreen();
  });

  it("keeps the makam after a restart", async () => {
    const { relaunchApp } = await renderWithScale("Turkish", "Hicaz");

    await relaunchApp();

    expect(screen.getByRole("button", { name: "Hicaz · Bolahenk" })).toBeOnTheScreen();
  });
});

it.each([
  [["Precision"], "Tune to within half a cent."],
  [["LED"], "Read your tuning from across the stage."],
  [["Scale, Equal", "Vallotti"], "Play in just and historic temperaments."],
  [["Scale, Equal", "Turkish", "Hicaz"], "Tune every perde of a makam or maqam."],
])("shows a free player the paywall for %j", async (names, expectedHeadline) => {
  await renderApp();

  await pressControls("Advanced", ...names);

  expect(screen.getByText(expectedHeadline)).toBeOnTheScreen();
});
