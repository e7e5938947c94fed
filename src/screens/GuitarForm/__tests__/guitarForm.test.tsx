import { act, screen } from "@testing-library/react-native";

import { selectCurrentGuitar } from "@/store/profiles/selectors";
import { addLogEntry } from "@/store/setupLog/addLogEntry";
import { createFakeServices } from "@dev/fakeServices";
import { SAMPLE_GUITARS } from "@dev/sampleData/guitars";
import { openWorkshop } from "@test/openWorkshop";
import { advanceTime, pressControl, pressControls } from "@test/renderApp";
import { typeText } from "@test/typeText";

async function openNewForm() {
  const app = await openWorkshop(null, createFakeServices());
  await pressControl("Add a guitar");
  return app;
}

async function openEditForm(name) {
  await pressControl(new RegExp(`^${name}`));
  await pressControl("Edit guitar");
}

it("acceptance 8: deleting a restrung guitar empties the list and cancels its reminder", async () => {
  const { services } = await openNewForm();
  await pressControl("Tele style", "radio");
  await pressControls("Save", "Menu", "Reminders");
  await pressControl("String changes", "switch");
  await pressControls("Back", "Restring", "Mark as restrung today");
  await advanceTime(1000);
  expect(services.notifications.listPending()).toMatchObject([
    { body: expect.stringContaining("Tele style") },
  ]);

  await pressControls(/^Tele style/, "My guitars", /^Tele style/, "Delete guitar", "Delete");
  await advanceTime(1000);

  expect(screen.getByRole("heading", { name: "My guitars" })).toBeOnTheScreen();
  expect(screen.getByText("Add your guitar")).toBeOnTheScreen();
  expect(services.notifications.listPending()).toEqual([]);
});

it("saves typed values in their stored units", async () => {
  const { store } = await openNewForm();
  typeText("Name", "  Red   one ");
  typeText("Scale length", "25,0");
  typeText("Gauges", ".042, .032, .024, .016, .011, .009");

  await pressControl("Save");

  expect(selectCurrentGuitar(store.getState())).toMatchObject({
    name: "Red one",
    scaleLengthMm: 635,
    gauges: [0.042, 0.032, 0.024, 0.016, 0.011, 0.009],
  });
});

it("names the cause beside each invalid field", async () => {
  await openNewForm();
  typeText("Scale length", "255");
  typeText("Gauges", "10-46");

  await pressControl("Save");

  expect(screen.getByText("Give your guitar a name.")).toBeOnTheScreen();
  expect(screen.getByText("A scale is 330 to 1100 mm, or 13 to 43 in.")).toBeOnTheScreen();
  expect(screen.getByText(/needs 6 gauges.*You entered 2/)).toBeOnTheScreen();
});

it("keeps typed text on Keep editing", async () => {
  await openNewForm();
  typeText("Name", "Red one");

  await pressControls("Back", "Keep editing");
  expect(screen.getByDisplayValue("Red one")).toBeOnTheScreen();
});

it("leaves an edited form on Discard", async () => {
  await openNewForm();
  typeText("Name", "Red one");

  await pressControls("Back", "Discard");

  expect(screen.getByText("Add your guitar")).toBeOnTheScreen();
});

it("saves an unedited profile unchanged", async () => {
  const { classical } = SAMPLE_GUITARS;
  const { store } = await openWorkshop(classical);
  await openEditForm(classical.name);

  await pressControl("Save");

  expect(store.getState().profiles).toEqual({ [classical.id]: classical });
});

it("deletes the log entries that the confirmation names, and no others", async () => {
  const { electric, bass } = SAMPLE_GUITARS;
  const { store } = await openWorkshop(electric);
  act(() =>
    [electric, bass].forEach(({ id }) =>
      store.dispatch(addLogEntry({ profileId: id, source: "restring" })),
    ),
  );
  await openEditForm(electric.name);

  await pressControl("Delete guitar");
  expect(screen.getByText(/its 1 setup log entry/)).toBeOnTheScreen();
  await pressControl("Delete");

  expect(Object.values(store.getState().setupLog)).toMatchObject([{ profileId: bass.id }]);
});
