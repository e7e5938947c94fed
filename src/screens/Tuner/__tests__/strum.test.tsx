import { act, screen } from "@testing-library/react-native";
import { notificationAsync } from "expo-haptics";

import { updateSettings } from "@/store/settings/slice";
import { setCapo, setTuning } from "@/store/tuning/operations";
import { createStrum, parseFrequencies } from "@dev/audio/strums";
import { createPluck, createSilence, delaySignal } from "@dev/audio/synthesis";
import { createFakeServices } from "@dev/fakeServices";
import { createProServices } from "@test/proServices";
import { pressControl, renderApp } from "@test/renderApp";

const STANDARD_NOTES = "E2 A2 D3 G3 B3 E4";

async function openStrumView(actions = [], services = createProServices()) {
  const app = await renderApp(services);
  act(() => [updateSettings({ mode: "advanced" }), ...actions].forEach(app.store.dispatch));
  await pressControl("Strum, Off");
  return {
    ...app,
    playStrum: (notes, offsetsCents = []) =>
      app.playSignal(delaySignal(createStrum(parseFrequencies(notes, offsetsCents)), 0.2), 1200),
    playPluck: (frequencyHz) => app.playSignal(delaySignal(createPluck(frequencyHz), 0.2), 800),
  };
}

it("waits without a reading", async () => {
  await openStrumView();

  expect(screen.getAllByLabelText(/Not heard yet/)).toHaveLength(6);
});

it("shows each string's offset within 1 s of a strum", async () => {
  const { playStrum } = await openStrumView();

  await playStrum(STANDARD_NOTES, [-30, 0, -17, 9, 0, 20]);

  expect(screen.getByLabelText("String 4, D3: Tune up, −17 cents")).toBeOnTheScreen();
  expect(screen.getByLabelText("String 3, G3: Tune down, +9 cents")).toBeOnTheScreen();
  expect(screen.getByText("2 of 6 in tune")).toBeOnTheScreen();
});

it("keeps the result after the strings are muted", async () => {
  const { playStrum, playSignal } = await openStrumView();
  await playStrum(STANDARD_NOTES);

  await playSignal(createSilence(), 3000);

  expect(screen.getByText("6 of 6 in tune")).toBeOnTheScreen();
});

it("gives one haptic when every string is in tune", async () => {
  const { playStrum, playSignal } = await openStrumView();

  await playStrum(STANDARD_NOTES);
  await playSignal(createSilence());

  expect(notificationAsync).toHaveBeenCalledTimes(1);
});

it("asks for a string that the strum missed", async () => {
  const { playStrum } = await openStrumView();

  await playStrum("E2 A2 D3 B3 E4");

  expect(screen.getByText("Pluck this one alone: G3")).toBeOnTheScreen();
});

it("takes a string beyond 50 cents from a single pluck, and keeps the others", async () => {
  const { playStrum, playPluck } = await openStrumView();
  await playStrum("E2 A2 D3 F#3 B3 E4", [0, 0, 0, -40]);

  await playPluck(parseFrequencies("F#3", [-40])[0]);

  expect(screen.getByLabelText("String 3, G3: Tune up, −140 cents")).toBeOnTheScreen();
  expect(screen.getByText("5 of 6 in tune")).toBeOnTheScreen();
});

it("takes a string beyond 50 cents from a recognized tuning", async () => {
  const { playStrum } = await openStrumView();

  await playStrum("D2 A2 D3 G3 B3 E4");

  expect(screen.getByLabelText(/String 6, E2: Tune up, −(199|200|201) cents/)).toBeOnTheScreen();
});

it("follows the capo and the reference", async () => {
  const { playStrum } = await openStrumView([setCapo(2), updateSettings({ refHz: 432 })]);

  await playStrum("F#2 B2 E3 A3 C#4 F#4", Array(6).fill(-31.8));

  expect(screen.getByText("6 of 6 in tune")).toBeOnTheScreen();
});

it("clears the result when the instrument changes", async () => {
  const { playStrum, store } = await openStrumView();
  await playStrum(STANDARD_NOTES);

  act(() => store.dispatch(setTuning("ukulele-standard")));

  expect(screen.getAllByLabelText(/Not heard yet/)).toHaveLength(4);
});

it("explains why a 12-string guitar cannot be strummed", async () => {
  await openStrumView([setTuning("guitar-12-standard")]);

  expect(screen.getByText(/play the same note/)).toBeOnTheScreen();
  expect(screen.queryByText("Strum all strings")).toBeNull();
});

it("opens the paywall for a free player", async () => {
  await openStrumView([], createFakeServices());

  expect(screen.getByText("Strum once and see every string.")).toBeOnTheScreen();
});
