import { act, fireEvent, screen } from "@testing-library/react-native";

import { recordSetupStep } from "@/store/fullSetups/slice";
import { saveProfile } from "@/store/profiles/slice";
import { addLogEntry } from "@/store/setupLog/addLogEntry";
import { SAMPLE_GUITARS } from "@dev/sampleData/guitars";
import { openPluckTool } from "@test/openPluckTool";
import { openWorkshop } from "@test/openWorkshop";
import { pressControl, pressControls } from "@test/renderApp";

async function checkLowString(harmonicCents, frettedCents, profile = SAMPLE_GUITARS.electric) {
  const tool = await openPluckTool("Saddles", profile);
  await tool.pluckNote("E3", harmonicCents);
  await tool.pluckNote("E3", frettedCents);
  return tool;
}

async function enterHeight(text) {
  await pressControl(/^String height at fret 12/);
  fireEvent.changeText(screen.getByDisplayValue(""), text);
  await pressControl("Save");
}

it("acceptance 6: a 12th fret 10 cents sharp on a 648 mm scale moves the saddle 3.7 mm away from the neck", async () => {
  await checkLowString(0, 10);

  expect(screen.getByText("3.7 mm")).toBeOnTheScreen();
  expect(screen.getByText("away from neck")).toBeOnTheScreen();
});

it("advises no move when both notes are 10 cents sharp", async () => {
  await checkLowString(10, 10);

  expect(screen.getByText("no move needed")).toBeOnTheScreen();
});

it("does not tell the player to slide an acoustic saddle", async () => {
  await checkLowString(0, 10, SAMPLE_GUITARS.steelString);

  expect(screen.getByText(/An acoustic saddle does not slide/)).toBeOnTheScreen();
});

it("saves the moves of the checked strings", async () => {
  const tool = await checkLowString(0, 10);

  await pressControl("Next string");
  await pressControl("Save to log");

  expect(tool.getLogEntries()).toMatchObject([{ saddleMoves: [{ string: 0, mm: 3.7 }] }]);
});

it("keeps a saved move's string number when the string count is edited", async () => {
  const { store } = await checkLowString(0, 10);
  await pressControls("Next string", "Save to log");

  const editedProfile = { ...SAMPLE_GUITARS.bass, id: SAMPLE_GUITARS.electric.id };
  act(() => void store.dispatch(saveProfile(editedProfile)));
  await pressControls(/^Setup log/, /^Saddles/);

  expect(screen.getByText("String 6")).toBeOnTheScreen();
});

it("resumes at the next string after a restart", async () => {
  const tool = await checkLowString(0, 10);

  await tool.reopenAfterRestart();

  expect(screen.getByText("Play the A string’s harmonic")).toBeOnTheScreen();
});

describe("the string height", () => {
  it("gives a saddle height suggestion when it is typed", async () => {
    await openPluckTool("Saddles");

    await enterHeight(" 2,5 ");

    expect(screen.getByText("Lower the saddle 1.0 mm to reach 2.0 mm")).toBeOnTheScreen();
  });

  it("gives no screw advice for a change beyond a saddle's range", async () => {
    await openPluckTool("Saddles");

    await enterHeight("5");

    expect(screen.getByText(/more than most saddles allow/)).toBeOnTheScreen();
  });

  it("keeps its first value as the before of a Full setup", async () => {
    const { store } = await openWorkshop();
    await pressControls(/^Full setup/, /String height/);

    for (const [previousText, text] of [
      ["", "2.6"],
      ["2.6", "2"],
    ]) {
      await pressControl(/^String 6/);
      fireEvent.changeText(screen.getByDisplayValue(previousText), text);
      await pressControl("Save");
    }
    await pressControl("Save and continue");

    expect(store.getState().fullSetups[SAMPLE_GUITARS.electric.id]).toMatchObject({
      before: { actionMm12: 2.6 },
      after: { actionMm12: 2 },
    });
  });

  it("is not taken from a paused Full setup when the tool is opened directly", async () => {
    const { store } = await openPluckTool("Saddles");
    const record = {
      profileId: SAMPLE_GUITARS.electric.id,
      step: "relief",
      result: { actionMm12: 2.6 },
    };

    act(() => void store.dispatch(recordSetupStep(record)));

    expect(screen.getByRole("button", { name: /^String height/ })).toHaveAccessibleName(/Add$/);
  });

  it("stays in its field, with the limit, when it is out of range", async () => {
    await openPluckTool("Saddles");

    await enterHeight("25");

    expect(screen.getByDisplayValue("25")).toBeOnTheScreen();
    expect(screen.getByText(/8\.0 mm/)).toBeOnTheScreen();
  });

  it.each([
    ["today", undefined, /Raise the saddle 1\.0 mm/],
    ["an earlier day", "2020-01-01", /Add$/],
  ])(
    "is taken from a camera measurement only on its day: %s",
    async (_name, date, expectedName) => {
      const { store } = await openPluckTool("Saddles");
      const entry = {
        profileId: SAMPLE_GUITARS.electric.id,
        source: "neckRelief",
        actionMm12: 1.5,
        date,
      };

      act(() => void store.dispatch(addLogEntry(entry)));

      expect(screen.getByRole("button", { name: /^String height/ })).toHaveAccessibleName(
        expectedName,
      );
    },
  );
});
