import { act, fireEvent, screen, within } from "@testing-library/react-native";

import { saveProfile } from "@/store/profiles/slice";
import { mergeStoredEntries } from "@/store/rootReducer";
import { saveLogEntry } from "@/store/setupLog/slice";
import { createSampleCollection } from "@dev/sampleData/collection";
import { SAMPLE_GUITARS } from "@dev/sampleData/guitars";
import { createLargeState } from "@dev/sampleData/largeState";
import { createSampleLog } from "@dev/sampleData/setupLog";
import { openWorkshop } from "@test/openWorkshop";
import { pressControl, pressControls } from "@test/renderApp";

async function openGuitars() {
  const { store, services } = await openWorkshop();
  await pressControls(/^Sunburst Strat/, "My guitars");
  return { store, nowMs: services.clock.getNowMs() };
}

async function openSampleCollection() {
  const { store, nowMs } = await openGuitars();
  const { profiles, entries } = createSampleCollection(nowMs);

  act(() => {
    for (const profile of profiles) store.dispatch(saveProfile(profile));
    for (const entry of entries) store.dispatch(saveLogEntry(entry));
  });
}

function getCard(name: string) {
  return screen.getByRole("button", { name: new RegExp(`^${name},`) });
}

it.each([
  ["Cedar classical", /Strings: 66 days left, Setup: All good$/],
  ["Goldtop", /Strings: Change now, Setup: 1 of 4 checked$/],
  ["Jazz Bass", /Strings: No date yet, Setup: Not checked$/],
])("labels %s with its strings and setup", async (name, expectedLabel) => {
  await openSampleCollection();

  expect(getCard(name)).toHaveAccessibleName(expectedLabel);
});

it.each([
  ["Cedar classical", 73],
  ["Goldtop", 0],
])("fills the bar of %s with its remaining string life", async (name, expectedPercent) => {
  await openSampleCollection();

  const bar = within(getCard(name)).getByRole("progressbar", { includeHiddenElements: true });

  expect(bar).toHaveAccessibilityValue({ now: expectedPercent });
});

it("counts the checks whose newest result needs work", async () => {
  const { store, nowMs } = await openGuitars();

  act(() => {
    for (const entry of createSampleLog(SAMPLE_GUITARS.electric.id, nowMs))
      store.dispatch(saveLogEntry(entry));
  });

  expect(getCard("Sunburst Strat")).toHaveAccessibleName(/Setup: 2 need work$/);
});

it("offers restringing on a long press", async () => {
  await openGuitars();

  fireEvent(getCard("Sunburst Strat"), "longPress");
  await pressControl("Restring");

  expect(screen.getByRole("heading", { name: "Restring" })).toBeOnTheScreen();
});

it("renders only the first cards of 50 guitars", async () => {
  const { store, nowMs } = await openGuitars();

  act(() => void store.dispatch(mergeStoredEntries(createLargeState(nowMs))));

  expect(screen.getAllByLabelText(/^Tune Guitar/).length).toBeLessThan(25);
});
