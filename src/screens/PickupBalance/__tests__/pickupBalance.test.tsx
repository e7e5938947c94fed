import { act, screen } from "@testing-library/react-native";

import { PHONE_MIC } from "@/services/audioInput/inputDevice";
import { selectCurrentGuitar } from "@/store/profiles/selectors";
import { updateToolDrafts } from "@/store/toolDrafts/slice";
import { FAKE_INPUTS } from "@dev/audio-input-fake";
import { SAMPLE_GUITARS } from "@dev/sampleData/guitars";
import { openPluckTool } from "@test/openPluckTool";
import { advanceTime, pressControl } from "@test/renderApp";

async function openWithNeckLevels(levelsDb) {
  const tool = await openPluckTool("Pickup balance", SAMPLE_GUITARS.bass);
  const guitar = selectCurrentGuitar(tool.store.getState());
  const pickupBalance = {
    levelsDb: { neck: levelsDb },
    firstLevelsDb: {},
    inputId: PHONE_MIC.id,
    updatedAtMs: tool.services.clock.getNowMs(),
  };
  act(() => void tool.store.dispatch(updateToolDrafts({ guitar, changes: { pickupBalance } })));
  return tool;
}

it("says which side to lower after the third pluck of the last string", async () => {
  const tool = await openWithNeckLevels([-30, -30, -30, null]);

  await tool.pluckNote("G2");
  await tool.pluckNote("G2");
  expect(screen.getByLabelText("2 of 3 plucks")).toBeOnTheScreen();
  await tool.pluckNote("G2");

  expect(screen.getByText("Lower the treble side")).toBeOnTheScreen();
});

it("rejects a clipped pluck", async () => {
  const tool = await openPluckTool("Pickup balance");

  await tool.pluckNote("E2", 0, { amplitude: 1 });

  expect(screen.getByText(/^Too loud for the input/)).toBeOnTheScreen();
  expect(screen.getByLabelText("0 of 3 plucks")).toBeOnTheScreen();
});

it("asks for a string again when its bar is pressed", async () => {
  await openWithNeckLevels([-20, -20, -20, -20]);

  await pressControl(/^A1/);

  expect(screen.getByText("Play the A string open")).toBeOnTheScreen();
});

it("saves relative levels to the log", async () => {
  const tool = await openWithNeckLevels([-18, -20, -20, -22]);

  await pressControl("Next pickup");
  await pressControl("Save to log");

  expect(tool.getLogEntries()).toMatchObject([
    { pickupLevels: [{ position: "neck", levelsDb: [2, 0, 0, -2] }] },
  ]);
});

it.each([
  [5, "Play the D string open"],
  [60, "Play the E string open"],
])("resumes only recent levels: after %d minutes it says %s", async (minutes, expectedPrompt) => {
  const tool = await openWithNeckLevels([-20, -20, null, null]);
  const { clock } = tool.services;
  clock.setTime(new Date(clock.getNowMs() + minutes * 60_000));

  await tool.reopenAfterRestart();

  expect(screen.getByText(expectedPrompt)).toBeOnTheScreen();
});

it("does not mix the levels of two inputs", async () => {
  const { services } = await openWithNeckLevels([-20, -20, null, null]);

  act(() => services.audioInput.connectInput(FAKE_INPUTS.usb));
  await advanceTime(1000);

  expect(screen.getByText("Play the E string open")).toBeOnTheScreen();
});

it("does not open the microphone for a guitar without pickups", async () => {
  const { services } = await openPluckTool("Pickup balance", SAMPLE_GUITARS.classical);

  expect(screen.getByText("No pickups on this guitar")).toBeOnTheScreen();
  expect(services.audioInput.state.openStreamCount).toBe(0);
});
