import { act, screen } from "@testing-library/react-native";

import { recordSetupStep } from "@/store/fullSetups/slice";
import { saveProfile } from "@/store/profiles/slice";
import { finishRestring } from "@/store/restringProgress/finishRestring";
import { createNoise, createSilence } from "@dev/audio/synthesis";
import { SAMPLE_GUITARS } from "@dev/sampleData/guitars";
import { openPluckTool } from "@test/openPluckTool";
import { pressControl } from "@test/renderApp";

const CHOKED = { decayTimeS: 0.05 };

async function scanNotes(...notes) {
  const tool = await openPluckTool("Intonation map");
  for (const note of notes) await tool.pluckNote(note);
  return tool;
}

it("fills the cell of a plucked note", async () => {
  const tool = await scanNotes("E2");

  await tool.pluckNote("F2", 3);

  expect(screen.getByLabelText("Fret 1, low E string, +3 cents")).toBeOnTheScreen();
});

it("asks for the next fret after a reading", async () => {
  const tool = await scanNotes("E2");

  await tool.pluckNote("F2", 3);

  expect(screen.getByText("Play the low E string, fret 2")).toBeOnTheScreen();
});

it("points out a wrong note", async () => {
  await scanNotes("E2", "A2");

  expect(screen.getByText("That was A2, not F2. Play it again.")).toBeOnTheScreen();
});

it("does not record silence as a dead note", async () => {
  const tool = await scanNotes("E2");

  await tool.playSignal(createSilence(), 4000);

  expect(screen.getByLabelText("Fret 1, low E string, Not measured")).toBeSelected();
});

it("records a dead note after two plucks without a pitch", async () => {
  const tool = await scanNotes("E2");
  await tool.playSignal(createSilence(), 600);

  for (const seed of [1, 2]) {
    await tool.playSignal(createNoise(0.2, seed), 80);
    await tool.playSignal(createSilence(), 1100);
  }

  expect(screen.getByLabelText("Fret 1, low E string, Dead note")).toBeOnTheScreen();
});

it("names the next fret in the sheet of a dead note", async () => {
  const tool = await scanNotes("E2");
  await tool.pluckNote("F2", 0, CHOKED);
  await tool.pluckNote("F2", 0, CHOKED);

  await pressControl("Fret 1, low E string, Dead note");

  expect(screen.getByText("Fret 2 may have lifted")).toBeOnTheScreen();
});

it("steps to a neighbouring cell, and measures it after its open string", async () => {
  const tool = await scanNotes();
  await pressControl(/^Fret 5, low E string/);
  await pressControl("Next string");
  await pressControl("Measure this note");

  await tool.pluckNote("A2");

  expect(screen.getByText("Play the A string, fret 5")).toBeOnTheScreen();
});

it("asks for the last note again on Redo last", async () => {
  await scanNotes("E2", "F2");

  await pressControl("Redo last");

  expect(screen.getByText("Play the low E string, fret 1")).toBeOnTheScreen();
});

it("resumes after a restart", async () => {
  const tool = await (await scanNotes("E2", "F2")).reopenAfterRestart();

  await tool.pluckNote("E2");

  expect(screen.getByText("Play the low E string, fret 2")).toBeOnTheScreen();
});

it("starts a new map when the guitar's fret count changes", async () => {
  const { store } = await scanNotes("E2");

  act(() => void store.dispatch(saveProfile({ ...SAMPLE_GUITARS.electric, fretCount: 24 })));

  expect(screen.getAllByLabelText(/Not measured$/)).toHaveLength(6 * 25);
});

it.each([
  ["a restring", finishRestring(SAMPLE_GUITARS.electric.id)],
  [
    "a Full setup's saddle step",
    recordSetupStep({ profileId: SAMPLE_GUITARS.electric.id, step: "saddles", result: {} }),
  ],
])("starts a new map after %s", async (_name, action) => {
  const { store } = await scanNotes("E2");

  act(() => void store.dispatch(action));

  expect(screen.getAllByLabelText(/Not measured$/)).toHaveLength(6 * 23);
});

it("saves the map to the log", async () => {
  const tool = await scanNotes("E2", "F2");

  await pressControl("Save to log");

  expect(tool.getLogEntries()).toMatchObject([
    { intonationMap: expect.stringMatching(/^40:[-\d.]+,[-\d.]+,,/) },
  ]);
});
