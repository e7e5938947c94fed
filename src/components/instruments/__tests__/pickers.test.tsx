import { act, fireEvent, screen } from "@testing-library/react-native";

import { setTuning } from "@/store/tuning/operations";
import { selectActiveInstrument, selectTransposition } from "@/store/tuning/selectors";
import { createProServices } from "@test/proServices";
import { advanceTime, pressControl, renderApp } from "@test/renderApp";

async function searchInstruments(query) {
  await pressControl("Guitar · Standard");
  await pressControl("Instrument, Guitar");
  fireEvent.changeText(screen.getByRole("searchbox"), query);
  await advanceTime(100);
}

it("tunes the instrument that a search finds", async () => {
  await renderApp();

  await searchInstruments("BAĞLAMA");
  await pressControl("Bağlama, G D A", "radio");

  expect(screen.getByRole("button", { name: "Bağlama · Bozuk (kara)" })).toBeOnTheScreen();
});

it("offers Chromatic when nothing matches", async () => {
  const { store } = await renderApp();

  await searchInstruments("theremin");
  await pressControl("Use Chromatic");

  expect(selectActiveInstrument(store.getState()).id).toBe("chromatic");
});

it("shows the paywall for a Pro instrument, and keeps the guitar", async () => {
  const { store } = await renderApp();

  await searchInstruments("kanun");
  await pressControl(/^Kanun/, "radio");

  expect(screen.getByRole("button", { name: /Restore/ })).toBeOnTheScreen();
  expect(store.getState().tuning.instrumentId).toBe("guitar");
});

it("selects a Pro instrument with Pro", async () => {
  const { store } = await renderApp(createProServices());

  await searchInstruments("kanun");
  await pressControl("Kanun, 78 strings · A2–E6", "radio");

  expect(selectActiveInstrument(store.getState()).id).toBe("kanun");
});

it("keeps a chosen tuning and its spelling after a relaunch", async () => {
  const { relaunchApp } = await renderApp();

  await pressControl("Guitar · Standard");
  await pressControl("Half step down, E♭ A♭ D♭ G♭ B♭ E♭", "radio");
  await relaunchApp();

  expect(screen.getByRole("button", { name: "String 6, E♭2" })).toBeOnTheScreen();
});

it("asks before a tuning that needs thinner strings", async () => {
  const { store } = await renderApp();
  act(() => store.dispatch(setTuning("bass-5-standard")));

  await pressControl("5-string bass · Standard");
  await pressControl(/^High C/, "radio");
  await pressControl("Cancel");

  expect(screen.getByRole("button", { name: "5-string bass · Standard" })).toBeOnTheScreen();
});

it("keeps the transposition when the selected tuning is pressed again", async () => {
  const { store } = await renderApp();

  await pressControl("Guitar · Standard");
  await pressControl("Decrease all strings");
  await pressControl(/^Standard/, "radio");

  expect(selectTransposition(store.getState())).toBe(-1);
});

it("shows a transposition on the chip", async () => {
  await renderApp();

  await pressControl("Guitar · Standard");
  await pressControl("Decrease all strings");
  await pressControl("Close");

  expect(screen.getByRole("button", { name: /^Guitar.*−1/ })).toBeOnTheScreen();
});

it.each([
  ["Cancel", 1],
  ["Tune up anyway", 2],
])("asks before a second semitone up, and %s leaves %d", async (answer, expectedTransposition) => {
  const { store } = await renderApp();

  await pressControl("Guitar · Standard");
  await pressControl("Increase all strings");
  await pressControl("Increase all strings");
  await pressControl(answer);

  expect(selectTransposition(store.getState())).toBe(expectedTransposition);
});
