import { act, screen } from "@testing-library/react-native";

import { updateSettings } from "@/store/settings/slice";
import { setTuning } from "@/store/tuning/operations";
import { createPluck, createTone } from "@dev/audio/synthesis";
import { createProServices } from "@test/proServices";
import { renderApp } from "@test/renderApp";

async function renderTuning(tuningId) {
  const app = await renderApp(createProServices());
  act(() => app.store.dispatch(setTuning(tuningId)));
  return app;
}

function listStringLabels() {
  return screen.getAllByLabelText(/^String \d/).map(({ props }) => props.accessibilityLabel);
}

it("selects the octave string of a 12-string's low E course for 164.81 Hz", async () => {
  const { playSignal } = await renderTuning("guitar-12-standard");

  await playSignal(createPluck(164.81));

  expect(screen.getByLabelText("String 6, E3, in tune")).toBeSelected();
  expect(screen.getByLabelText("String 6, E2")).not.toBeSelected();
});

it("gives a mandolin's unison pair one button and one tick", async () => {
  const { playSignal } = await renderTuning("mandolin-standard");

  await playSignal(createPluck(440));

  expect(listStringLabels()).toEqual([
    "String 4, G3",
    "String 3, D4",
    "String 2, A4, in tune",
    "String 1, E5",
  ]);
});

it("gives each string of a pedal harp a button", async () => {
  await renderTuning("pedal-harp-c");

  expect(listStringLabels()).toHaveLength(47);
});

it("reverses the row for a left-handed player", async () => {
  const { store } = await renderTuning("kantele-major");

  act(() => void store.dispatch(updateSettings({ isLeftHanded: true })));

  expect(listStringLabels()[0]).toBe("String 1, A4");
});

it("shows concert A as a written F♯5 on an alto saxophone", async () => {
  const { playSignal } = await renderTuning("alto-saxophone-standard");

  await playSignal(createTone(440));

  expect(screen.getByText("F♯5")).toBeOnTheScreen();
});
