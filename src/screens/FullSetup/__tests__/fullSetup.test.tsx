import { screen } from "@testing-library/react-native";

import { SAMPLE_GUITARS } from "@dev/sampleData/guitars";
import { openWorkshop } from "@test/openWorkshop";
import { pressControl, pressControls } from "@test/renderApp";
import { typeText } from "@test/typeText";

import { listSteps } from "../steps";

it.each([
  ["electric", "tune relief action pickups saddles map"],
  ["steelString", "tune relief action map"],
  ["classical", "tune action map"],
])("lists the steps that a %s guitar has parts for", (name, expectedSteps) => {
  expect(listSteps(SAMPLE_GUITARS[name]).join(" ")).toBe(expectedSteps);
});

it("resumes at the next step after a relaunch", async () => {
  const { relaunchApp } = await openWorkshop();
  await pressControls("Full setup", "Tune the guitar", "Done");

  await relaunchApp();
  await pressControl("Workshop", "tab");
  await pressControl("Resume setup");

  expect(screen.getByRole("button", { name: "Measure relief" })).toBeOnTheScreen();
});

it("ends in one log entry with the first and the last reading", async () => {
  const { getLogEntries } = await openWorkshop();
  await pressControl("Full setup");
  for (const text of ["0.4", "0.2"]) {
    await pressControls(/^Neck relief/, "Type a feeler-gauge value");
    typeText("Gap at fret 7", text);
    await pressControls("Show the result", "Save and continue");
  }
  while (screen.queryByText("Skip step")) await pressControl("Skip step");

  await pressControl("Finish and save to log");

  expect(getLogEntries()).toMatchObject([
    { source: "fullSetup", reliefMm: 0.2, before: { reliefMm: 0.4 } },
  ]);
});

it("returns to the first step after Start over", async () => {
  await openWorkshop();

  await pressControls("Full setup", "Skip step", "Start over", "Clear measurements");

  expect(screen.getByText("0 of 6 steps")).toBeOnTheScreen();
});
