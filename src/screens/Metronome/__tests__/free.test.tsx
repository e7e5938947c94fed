import { act, fireEvent, screen } from "@testing-library/react-native";
import { StyleSheet } from "react-native";
import { State } from "react-native-gesture-handler";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";

import { BPM_RANGE } from "@/lib/metronome/tempo";
import { setBpm } from "@/store/metronome/slice";
import { advanceTime, pressControl } from "@test/renderApp";
import { typeText } from "@test/typeText";

import { getDial, renderMetronome } from "./helpers";

let app;

beforeEach(async () => {
  app = await renderMetronome();
});

describe("tempo", () => {
  it("steps by one", async () => {
    await pressControl("Faster");

    expect(getDial()).toHaveAccessibilityValue({ text: "101 BPM" });
  });

  it("keeps a disabled step button opaque, as Liquid Glass requires", () => {
    act(() => void app.store.dispatch(setBpm(BPM_RANGE.maximum)));

    const button = screen.getByRole("button", { name: "Faster", disabled: true });

    expect(StyleSheet.flatten(button.props.style).opacity).toBeUndefined();
  });

  it("repeats only while a step button is held", async () => {
    const button = screen.getByRole("button", { name: "Slower" });

    fireEvent(button, "longPress");
    for (const intervalMs of [70, 70, 70]) await advanceTime(intervalMs);
    fireEvent(button, "pressOut");
    await advanceTime(500);

    expect(getDial()).toHaveAccessibilityValue({ text: "97 BPM" });
  });

  it("follows a quarter turn of the dial", () => {
    // Without a layout, the dial has its minimum diameter of 182.
    const [top, right] = [
      { x: 91, y: 0 },
      { x: 182, y: 91 },
    ];

    act(() =>
      fireGestureHandler(getByGestureTestId("tempo-dial"), [
        { state: State.BEGAN, ...top },
        { state: State.ACTIVE, ...top },
        right,
      ]),
    );

    expect(getDial()).toHaveAccessibilityValue({ text: "190 BPM" });
  });

  it("follows the dial's accessibility action", () => {
    fireEvent(getDial(), "accessibilityAction", { nativeEvent: { actionName: "decrement" } });

    expect(getDial()).toHaveAccessibilityValue({ text: "95 BPM" });
  });

  it("follows taps 300 ms apart", async () => {
    await pressControl("Tap tempo");
    await pressControl("Tap tempo");

    expect(getDial()).toHaveAccessibilityValue({ text: "200 BPM" });
  });

  it("times a tap from the touch, however long it is held", async () => {
    const chip = screen.getByRole("button", { name: "Tap tempo" });

    for (const holdMs of [40, 160]) {
      fireEvent(chip, "pressIn");
      await advanceTime(holdMs);
      fireEvent.press(chip);
      await advanceTime(500 - holdMs);
    }

    expect(getDial()).toHaveAccessibilityValue({ text: "120 BPM" });
  });

  it("accepts a typed value", async () => {
    await pressControl("Type a tempo");
    typeText("Beats per minute", " 137 bpm");
    await pressControl("Set tempo");

    expect(getDial()).toHaveAccessibilityValue({ text: "137 BPM" });
  });

  it("names the range when a typed value is outside it", async () => {
    await pressControl("Type a tempo");
    typeText("Beats per minute", "420");
    await pressControl("Set tempo");

    expect(screen.getByText("Choose from 20 to 300.")).toBeOnTheScreen();
  });

  it("survives a relaunch", async () => {
    await pressControl("Faster");

    await app.relaunchApp();
    await pressControl("Metronome", "tab");

    expect(getDial()).toHaveAccessibilityValue({ text: "101 BPM" });
  });
});

describe("playback", () => {
  it("highlights the sounding beat", async () => {
    await pressControl("Start");
    await advanceTime(1200);

    expect(screen.getByTestId("sounding-beat")).toHaveTextContent("3");
  });

  it("plays a typed additive signature", async () => {
    await pressControl("Time signature, 4/4");
    typeText("Type any signature", "2 + 3");
    await pressControl("Set time signature");

    await pressControl("Start");
    await advanceTime(3000);

    expect(app.getPlayedSounds()).toEqual(["bell", "beat", "accent", "beat", "beat", "bell"]);
  });

  it("stops from the bar on another tab", async () => {
    await pressControl("Start");
    await pressControl("Tuner", "tab");

    await pressControl("Stop: Metronome");

    expect(app.services.tickScheduler.state.openOutputCount).toBe(0);
  });

  it("shows its tempo on the lock screen", async () => {
    await pressControl("Start");

    await app.setInForeground(false);

    expect(app.services.mediaControls.state.nowPlaying).toEqual({
      title: "Metronome",
      detail: "100 BPM · 4/4",
    });
  });

  it("clears the lock screen info when it is stopped there", async () => {
    await pressControl("Start");
    await app.setInForeground(false);

    act(() => app.services.mediaControls.requestStop());

    expect(app.services.mediaControls.state.nowPlaying).toBeNull();
  });

  it("explains a start that fails", async () => {
    app.services.tickScheduler.state.isBusy = true;

    await pressControl("Start");

    expect(screen.getByText(/The sound could not start/)).toBeOnTheScreen();
  });
});

it.each(["Beat 2, Normal", "Presets", /^Speed trainer/])(
  "opens the paywall for %s",
  async (name) => {
    await pressControl(name);

    expect(screen.getByRole("button", { name: /^Restore/ })).toBeOnTheScreen();
  },
);

it("opens the paywall for a subdivision", async () => {
  await pressControl("Subdivision, Quarters");
  await pressControl("Triplets", "radio");

  expect(screen.getByRole("button", { name: /^Restore/ })).toBeOnTheScreen();
});
