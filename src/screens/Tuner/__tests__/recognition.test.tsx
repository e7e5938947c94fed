import { act, screen } from "@testing-library/react-native";

import { setCapo, setTuning } from "@/store/tuning/operations";
import { selectActiveTuning } from "@/store/tuning/selectors";
import { createPluckSequence, createStrum, parseFrequencies } from "@dev/audio/strums";
import { delaySignal } from "@dev/audio/synthesis";
import { createFakeServices } from "@dev/fakeServices";
import { openSetlists } from "@test/openSetlists";
import { createProServices } from "@test/proServices";
import { pressControl, renderApp } from "@test/renderApp";

const DROP_D_NOTES = "D2 A2 D3 G3 B3 E4";

async function openTuner(services = createProServices()) {
  const app = await renderApp(services);
  return {
    ...app,
    playStrum: (notes, durationMs = 2100) =>
      app.playSignal(delaySignal(createStrum(parseFrequencies(notes)), 0.2), 200 + durationMs),
    getTuningId: () => selectActiveTuning(app.store.getState()).id,
  };
}

it("offers Drop D after a strum", async () => {
  const { playStrum } = await openTuner();

  await playStrum(DROP_D_NOTES);

  expect(screen.getByText("Sounds like Drop D")).toBeOnTheScreen();
});

it("keeps the tuning until the offer is accepted", async () => {
  const { playStrum, getTuningId } = await openTuner();

  await playStrum(DROP_D_NOTES);

  expect(getTuningId()).toBe("guitar-standard");
});

it("offers nothing before 2 s have passed", async () => {
  const { playStrum } = await openTuner();

  await playStrum(DROP_D_NOTES, 1900);

  expect(screen.queryByText(/Sounds like/)).toBeNull();
});

it("switches the tuning on Switch", async () => {
  const { playStrum, getTuningId } = await openTuner();
  await playStrum(DROP_D_NOTES);

  await pressControl("Switch");

  expect(getTuningId()).toBe("guitar-drop-d");
});

it("closes the banner on Switch", async () => {
  const { playStrum } = await openTuner();
  await playStrum(DROP_D_NOTES);

  await pressControl("Switch");

  expect(screen.queryByText(/Sounds like/)).toBeNull();
});

it("offers a tuning once per app session", async () => {
  const { playStrum } = await openTuner();
  await playStrum(DROP_D_NOTES);
  await pressControl("Keep my tuning");

  await playStrum("D2 A2 D3 G3 A3 D4");

  expect(screen.queryByText(/Sounds like/)).toBeNull();
});

it("offers Open E from strings plucked one by one", async () => {
  const { playSignal } = await openTuner();

  await playSignal(createPluckSequence(parseFrequencies("E2 B2 E3 G#3 B3 E4"), 0.8), 7000);

  expect(screen.getByText("Sounds like Open E")).toBeOnTheScreen();
});

it("does not offer Standard for half step down with capo 1", async () => {
  const { playStrum, store } = await openTuner();
  act(() => [setTuning("guitar-half-step-down"), setCapo(1)].forEach(store.dispatch));

  await playStrum("E2 A2 D3 G3 B3 E4");

  expect(screen.queryByText(/Sounds like/)).toBeNull();
});

it("offers nothing for a strum in Stage Mode, then or afterwards", async () => {
  const { playSignal } = await openSetlists();
  await pressControl("Play Friday set");

  await playSignal(delaySignal(createStrum(parseFrequencies(DROP_D_NOTES)), 0.2), 3000);

  expect(screen.queryByText(/Sounds like/)).toBeNull();
  await pressControl("Leave Stage Mode");
  await pressControl("Tuner", "tab");
  expect(screen.queryByText(/Sounds like/)).toBeNull();
});

it("offers nothing to a free player", async () => {
  const { playStrum } = await openTuner(createFakeServices());

  await playStrum(DROP_D_NOTES);

  expect(screen.queryByText(/Sounds like/)).toBeNull();
});
