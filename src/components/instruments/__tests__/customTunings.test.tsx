import { fireEvent, screen } from "@testing-library/react-native";

import { pressControl, renderApp } from "@test/renderApp";
import { typeText } from "@test/typeText";

async function openEditor() {
  const app = await renderApp();
  await pressControl("Guitar · Standard");
  await pressControl("New tuning");
  return app;
}

async function saveWithName(name) {
  typeText("Name", name);
  await pressControl("Save");
}

async function reopenSavedTuning() {
  await openEditor();
  await saveWithName("Low");
  await pressControl("Guitar · Low");
  await pressControl("Edit Low");
}

it("tunes to a new tuning, also after a relaunch", async () => {
  const { relaunchApp } = await openEditor();

  await pressControl("Decrease String 6");
  await saveWithName("  Rain   song ");
  await relaunchApp();

  expect(screen.getByRole("button", { name: "Guitar · Rain song" })).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "String 6, E♭2" })).toBeOnTheScreen();
});

it.each([
  [" ", "Give the tuning a name."],
  ["drop d", "This instrument already has a tuning with that name."],
  ["x".repeat(41), "Use at most 40 characters."],
])("rejects the name %j", async (name, expectedError) => {
  await openEditor();

  await saveWithName(name);

  expect(screen.getByText(expectedError)).toBeOnTheScreen();
});

it("marks a string that is raised too far", async () => {
  await openEditor();

  await pressControl("Increase String 1");
  await pressControl("Increase String 1");

  expect(screen.getByText("May break")).toBeOnTheScreen();
});

it("asks before it discards changed notes", async () => {
  await openEditor();

  await pressControl("Decrease String 6");
  fireEvent.press(screen.getAllByRole("button", { name: "Close" }).at(-1));

  expect(screen.getByText("Discard changes?")).toBeOnTheScreen();
});

it("moves the tuner's target when the active tuning is edited", async () => {
  await reopenSavedTuning();

  await pressControl("Decrease String 5");
  await pressControl("Save");
  await pressControl("Close");

  expect(screen.getByRole("button", { name: "String 5, A♭2" })).toBeOnTheScreen();
});

it("returns to standard tuning when the active tuning is deleted", async () => {
  await reopenSavedTuning();

  await pressControl("Delete tuning");
  await pressControl("Delete");
  await pressControl("Close");

  expect(screen.getByRole("button", { name: "Guitar · Standard" })).toBeOnTheScreen();
});
