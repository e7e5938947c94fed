import { screen } from "@testing-library/react-native";

import { selectCurrentGuitar } from "@/store/profiles/selectors";
import { openWorkshop } from "@test/openWorkshop";
import { pressControl, pressControls } from "@test/renderApp";

it("resumes at the first unchecked step after a relaunch", async () => {
  const { relaunchApp } = await openWorkshop();
  await pressControls("Restring", "Done, next step");
  await pressControl("Loosen one string", "checkbox");

  await relaunchApp();
  await pressControl("Workshop", "tab");
  await pressControl("Restring");

  expect(screen.getByRole("heading", { name: "Take it off" })).toBeOnTheScreen();
});

it("sets lastRestringAt to the local day of finishing", async () => {
  const { store, services } = await openWorkshop();
  services.clock.setTime(new Date(2027, 1, 10, 23, 30));

  await pressControls("Restring", /: Tune up$/, "Finish");

  expect(selectCurrentGuitar(store.getState()).lastRestringAt).toBe("2027-02-10");
});

it("starts from the first step again after finishing", async () => {
  await openWorkshop();
  await pressControls("Restring", "Done, next step", "Mark as restrung today");

  await pressControl("Restring");

  expect(screen.getByRole("checkbox", { name: "Get ready" })).not.toBeChecked();
});
