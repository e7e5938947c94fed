import { act, fireEvent, screen } from "@testing-library/react-native";
import { State } from "react-native-gesture-handler";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";

import { createProServices } from "@test/proServices";
import { advanceTime, pressControl } from "@test/renderApp";
import { typeText } from "@test/typeText";

import { getDial, renderMetronome } from "./helpers";

let app;

beforeEach(async () => {
  app = await renderMetronome(createProServices());
});

async function selectTriplets() {
  await pressControl("Subdivision, Quarters");
  await pressControl("Triplets", "radio");
}

it("plays the selected subdivision", async () => {
  await selectTriplets();

  await pressControl("Start");
  await advanceTime(400);

  expect(app.getPlayedSounds()).toEqual(["bell", "subdivision", "subdivision", "beat"]);
});

it("keeps the subdivision stored, but not applied, when Pro lapses", async () => {
  await selectTriplets();

  act(() => app.services.billing.setPlan(null));
  await advanceTime(1000);

  expect(screen.getByRole("button", { name: "Subdivision, Quarters" })).toBeOnTheScreen();
  expect(app.store.getState().metronome.pattern.subdivision).toBe(3);
});

describe("accents", () => {
  it("applies a tap during playback to a beat that is already scheduled", async () => {
    await pressControl("Start");

    await pressControl("Beat 2, Normal");
    await advanceTime(200);

    expect(app.getPlayedSounds()).toEqual(["bell", "accent"]);
  });

  it("sets each beat under a drag to the accent at the finger's height", () => {
    act(() =>
      fireGestureHandler(getByGestureTestId("accent-editor"), [
        { state: State.BEGAN },
        { state: State.ACTIVE },
        { x: 40, y: 50 },
        { x: 130, y: -20 },
        { x: 500, y: 200 },
      ]),
    );

    expect(app.store.getState().metronome.pattern.accents).toEqual([
      "normal",
      "strong",
      "normal",
      "mute",
    ]);
  });
});

describe("the speed trainer", () => {
  async function startTrainer(target = "130") {
    await pressControl(/^Speed trainer/);
    typeText("Start at", "120");
    typeText("Target", target);
    typeText("Change by", "6");
    typeText("Bars each", "2");
    await pressControl("Start training");
  }

  it("shows the tempo and bar that it has reached", async () => {
    await startTrainer();
    await advanceTime(6000);

    expect(getDial()).toHaveAccessibilityValue({ text: "126 BPM" });
    expect(screen.getByText("Bar 2 of 2")).toBeOnTheScreen();
  });

  it("holds at the target", async () => {
    await startTrainer();
    await advanceTime(20_000);

    expect(getDial()).toHaveAccessibilityValue({ text: "130 BPM" });
  });

  it("ends on a manual tempo change", async () => {
    await startTrainer();

    await pressControl("Slower");
    await advanceTime(10_000);

    expect(getDial()).toHaveAccessibilityValue({ text: "119 BPM" });
  });

  it("rejects a target equal to the start", async () => {
    await startTrainer("120");

    expect(screen.getByText("Choose a tempo other than the start.")).toBeOnTheScreen();
  });
});

describe("presets", () => {
  const ROW_NAME = "Warm up, 100 BPM · 4/4 · Quarters";

  async function savePreset(name) {
    await pressControl("Save current settings");
    typeText("Name", name);
    await pressControl("Save");
  }

  async function runRowAction(actionName) {
    const row = screen.getByRole("button", { name: ROW_NAME });
    fireEvent(row, "accessibilityAction", { nativeEvent: { actionName } });
    await advanceTime(300);
  }

  beforeEach(async () => {
    await pressControl("Presets");
    await savePreset(" Warm  up ");
  });

  it("loads a preset after a relaunch", async () => {
    await app.relaunchApp();
    await pressControl("Metronome", "tab");
    await pressControl("Faster");

    await pressControl("Presets");
    await pressControl(ROW_NAME);

    expect(getDial()).toHaveAccessibilityValue({ text: "100 BPM" });
  });

  it("rejects a second preset with the same name", async () => {
    await savePreset("Warm up");

    expect(screen.getByText("Another preset has this name.")).toBeOnTheScreen();
  });

  it("renames a preset", async () => {
    await runRowAction("Rename");
    typeText("Name", "Scales");
    await pressControl("Save");

    expect(Object.values(app.store.getState().metronomePresets)).toMatchObject([
      { name: "Scales" },
    ]);
  });

  it("shows the empty state after the last preset is deleted", async () => {
    await runRowAction("Delete");

    expect(screen.getByText("No presets yet")).toBeOnTheScreen();
  });

  it("restores a deleted preset on Undo", async () => {
    await runRowAction("Delete");

    await pressControl("Undo");

    expect(screen.getByRole("button", { name: ROW_NAME })).toBeOnTheScreen();
  });
});
