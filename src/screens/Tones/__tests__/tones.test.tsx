import { act, fireEvent, screen } from "@testing-library/react-native";

import { calculateSampleHz } from "@/lib/tones/voice";
import { setTemperament } from "@/store/scale/slice";
import { updateSettings } from "@/store/settings/slice";
import { createFakeServices } from "@dev/fakeServices";
import { createProServices } from "@test/proServices";
import { advanceTime, pressControl, renderApp } from "@test/renderApp";

async function openTool(title, services = createProServices()) {
  const app = await renderApp(services);
  await pressControl("Practice", "tab");
  await pressControl(new RegExp(`^${title}`));
  const { state } = services.tonePlayer;

  return {
    ...app,
    state,
    getSoundingHz: () =>
      state.players.map(({ sampleName, rate }) =>
        (calculateSampleHz(Number(sampleName.split("-")[1])) * rate).toFixed(2),
      ),
  };
}

async function pressKey(name) {
  fireEvent(screen.getByRole("button", { name }), "pressIn");
  await advanceTime(400);
}

it("a key sounds when it is touched", async () => {
  const { getSoundingHz } = await openTool("Tone generator");

  await pressKey("C4");

  expect(getSoundingHz()).toEqual(["261.63"]);
  expect(screen.getByText("261.63 Hz")).toBeOnTheScreen();
});

it("a key does not sound again when it is released", async () => {
  const { state } = await openTool("Tone generator");
  await pressKey("C4");
  const [player] = state.players;

  await pressControl("C4");

  expect(state.players[0]).toBe(player);
});

it("a screen reader can play a key", async () => {
  const { getSoundingHz } = await openTool("Tone generator");

  await pressControl("A♯4");

  expect(getSoundingHz()).toEqual(["466.16"]);
});

it("a voice that cannot reach the note plays it in its nearest octave", async () => {
  const { getSoundingHz } = await openTool("Tone generator");
  await pressControl("Octave 2", "radio");
  await pressControl("Play");

  await pressControl("Violin", "radio");

  expect(getSoundingHz()).toEqual(["220.00"]);
});

it("a key outside the voice's range is disabled", async () => {
  await openTool("Tone generator");
  await pressControl("Octave 2", "radio");
  await pressControl("Play");

  await pressControl("Violin", "radio");

  expect(screen.getByRole("button", { name: "F♯3" })).toBeDisabled();
});

it("a playing tone follows the reference pitch and temperament", async () => {
  const { store, getSoundingHz } = await openTool("Tone generator");
  await pressKey("C4");

  act(() => {
    store.dispatch(updateSettings({ refHz: 415 }));
    store.dispatch(setTemperament("just"));
  });

  expect(getSoundingHz()).toEqual(["249.00"]);
});

it("the volume slider changes a playing tone", async () => {
  const { state } = await openTool("Tone generator");
  await pressControl("Play");

  fireEvent(screen.getByLabelText("Volume"), "valueChange", 50);

  expect(state.players).toMatchObject([{ gain: 0.25 }]);
});

it("a playing drone takes a new type and pure intervals", async () => {
  const { getSoundingHz } = await openTool("Drone");
  await pressKey("A4");

  await pressControl("Major");
  await pressControl("Pure");

  expect(getSoundingHz()).toEqual(["440.00", "550.00", "660.00"]);
});

it("the bar stops the drone and leaves the metronome playing", async () => {
  const { services, getSoundingHz } = await openTool("Drone");
  await pressControl("Play");
  await pressControl("Back");
  await pressControl("Metronome", "tab");
  await pressControl("Start");

  await pressControl("Stop: Drone");

  expect(getSoundingHz()).toEqual([]);
  expect(services.mediaControls.state.nowPlaying.title).toBe("Metronome");
});

it("a tone stops when Pro lapses", async () => {
  const { services, getSoundingHz, setInForeground } = await openTool("Drone");
  await pressControl("Play");

  await setInForeground(false);
  services.billing.setPlan(null);
  await setInForeground(true);
  await advanceTime(1000);

  expect(getSoundingHz()).toEqual([]);
});

it.each(["Tone generator", "Drone"])("%s needs Pro", async (title) => {
  await openTool(title, createFakeServices());

  expect(screen.getByRole("button", { name: /Restore/ })).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Play" })).toBeNull();
});

it("a missing sample offers a download, which is not available", async () => {
  const { state } = await openTool("Tone generator");
  state.missingSamplePattern = /piano/;

  await pressControl("Play");
  await pressControl("Download");

  expect(screen.getByText("Download not available")).toBeOnTheScreen();
});

it("a start during a call says why it failed", async () => {
  const { state } = await openTool("Drone");
  state.isBusy = true;

  await pressControl("Play");

  expect(screen.getByText(/could not start/)).toBeOnTheScreen();
});

it("a reference pitch from the sheet retunes a playing tone", async () => {
  const { getSoundingHz } = await openTool("Tone generator");
  await pressKey("A4");

  await pressControl("A4 = 440 Hz, Equal");
  await pressControl("432");

  expect(getSoundingHz()).toEqual(["432.00"]);
});

it("the drone's sheet changes the temperament", async () => {
  const { store } = await openTool("Drone");

  await pressControl("A4 = 440 Hz, Equal");
  await pressControl("Vallotti");

  expect(store.getState().scale.temperamentId).toBe("vallotti");
});
