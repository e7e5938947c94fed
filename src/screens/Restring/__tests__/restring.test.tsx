import { screen } from "@testing-library/react-native";

import { selectCurrentGuitar } from "@/store/profiles/selectors";
import { openWorkshop } from "@test/openWorkshop";
import { pressControl } from "@test/renderApp";

it("resumes at the first unchecked step after a relaunch", async () => {
  const { relaunchApp } = await openWorkshop();
  for (const name of ["Restring", "Done, next step"]) await pressControl(name);
  await pressControl("Loosen one string", "checkbox");

  await relaunchApp();
  await pressControl("Workshop", "tab");
  await pressControl("Restring");

  expect(screen.getByRole("heading", { name: "Take it off" })).toBeOnTheScreen();
});

it("sets lastRestringAt to the local day of finishing", async () => {
  const { store, services } = await openWorkshop();
  services.clock.setTime(new Date(2027, 1, 10, 23, 30));

  for (const name of ["Restring", /: Tune up$/, "Finish"]) await pressControl(name);

  expect(selectCurrentGuitar(store.getState()).lastRestringAt).toBe("2027-02-10");
});

it("starts from the first step again after finishing", async () => {
  await openWorkshop();
  for (const name of ["Restring", "Done, next step", "Mark as restrung today"])
    await pressControl(name);

  await pressControl("Restring");

  expect(screen.getByRole("checkbox", { name: "Get ready" })).not.toBeChecked();
});
