import { act, screen } from "@testing-library/react-native";

import { saveLogEntry } from "@/store/setupLog/slice";
import { SAMPLE_GUITARS } from "@dev/sampleData/guitars";
import { createSampleLog } from "@dev/sampleData/setupLog";
import { openWorkshop } from "@test/openWorkshop";
import { pressControl, pressControls } from "@test/renderApp";
import { typeText } from "@test/typeText";

const FULL_SETUP_ENTRY = {
  ...createSampleLog(SAMPLE_GUITARS.electric.id, Date.now()).find(
    ({ source }) => source === "fullSetup",
  ),
  reliefMm: 0.1524,
};

async function openLog(entry = null) {
  const { store, getLogEntries } = await openWorkshop();
  if (entry) act(() => void store.dispatch(saveLogEntry(entry)));
  await pressControl(/^Setup log/);
  return { getLogEntries };
}

it("adds an entry with a typed reading", async () => {
  await openLog();
  await pressControl("Add an entry");
  typeText("Neck relief", " 0,25 ");

  await pressControl("Save");

  expect(screen.getByRole("button", { name: /^Your entry.*Relief 0.25 mm/s })).toBeOnTheScreen();
});

it.each([
  ["Enter a reading or a note.", "Note", "  "],
  ["1 character too long. A note holds 500.", "Note", "x".repeat(501)],
  ["25.0 mm is too large. Enter at most 3.0 mm.", "Neck relief", "25"],
])("rejects an entry with %j", async (expectedError, label, text) => {
  const { getLogEntries } = await openLog();
  await pressControl("Add an entry");
  typeText(label, text);

  await pressControl("Save");

  expect(screen.getByText(expectedError)).toBeOnTheScreen();
  expect(getLogEntries()).toEqual([]);
});

it("changes nothing but the edited field", async () => {
  const { getLogEntries } = await openLog(FULL_SETUP_ENTRY);
  await pressControls(/^Full setup/, "Edit");
  typeText("Note", "Still good");

  await pressControl("Save");

  expect(getLogEntries()).toEqual([{ ...FULL_SETUP_ENTRY, note: "Still good" }]);
});

it("restores a deleted entry on Undo", async () => {
  const { getLogEntries } = await openLog(FULL_SETUP_ENTRY);

  await pressControls(/^Full setup/, "Delete");
  expect(getLogEntries()).toEqual([]);

  await pressControl("Undo");
  expect(getLogEntries()).toEqual([FULL_SETUP_ENTRY]);
});

it("opens a saved map", async () => {
  await openLog(FULL_SETUP_ENTRY);

  await pressControls(/^Full setup/, "Open the map");

  expect(screen.getByRole("heading", { name: "Intonation map" })).toBeOnTheScreen();
});

it("shows a Full setup's earlier reading beside its result", async () => {
  await openLog(FULL_SETUP_ENTRY);

  await pressControl(/^Full setup/);

  expect(screen.getByText("Before: 0.35 mm")).toBeOnTheScreen();
});

it("charts an entry's pickup levels", async () => {
  await openLog(FULL_SETUP_ENTRY);

  await pressControl(/^Full setup/);

  expect(screen.getByLabelText("E2, +0.6 dB")).toBeOnTheScreen();
});

it("lists the saddle moves of an entry with another string count", async () => {
  await openLog({ ...FULL_SETUP_ENTRY, stringCount: 7, saddleMoves: [{ string: 6, mm: -1.2 }] });

  await pressControl(/^Full setup/);

  expect(screen.getByText("String 1")).toBeOnTheScreen();
  expect(screen.getByText("1.2 mm toward neck")).toBeOnTheScreen();
});

it("omits the chart of pickup levels with another string count", async () => {
  const pickupLevels = [{ position: "bridge", levelsDb: Array(7).fill(-18) }];
  await openLog({ ...FULL_SETUP_ENTRY, pickupLevels });

  await pressControl(/^Full setup/);

  expect(screen.queryByText("Bridge pickup")).toBeNull();
});
