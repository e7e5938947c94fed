import { act, screen } from "@testing-library/react-native";

import { removeProfile, saveProfile } from "@/store/profiles/slice";
import { updateReminders } from "@/store/reminders/slice";
import { createFakeServices } from "@dev/fakeServices";
import { SAMPLE_GUITARS } from "@dev/sampleData/guitars";
import { createProServices } from "@test/proServices";
import { advanceTime, pressControl, renderApp } from "@test/renderApp";

async function renderWithReminders(services = createFakeServices()) {
  services.notifications.permission.status = "granted";
  const app = await renderApp(services);
  const applyAction = (action) => act(async () => app.store.dispatch(action));
  await applyAction(updateReminders({ practiceOn: true, seasonalOn: true, stringsOn: true }));

  return {
    ...app,
    saveOverdueGuitar: (guitar) =>
      applyAction(saveProfile({ ...guitar, lastRestringAt: "2020-01-01" })),
    async tapNotification(id) {
      act(() => services.notifications.tapNotification(id));
      await advanceTime(300);
    },
  };
}

it("opens the Practice tab from a pushed screen", async () => {
  const { tapNotification } = await renderWithReminders();
  await pressControl("Menu");
  await pressControl("Settings");
  await tapNotification("practice/1");
  expect(screen.getByRole("heading", { name: "Practice" })).toBeOnTheScreen();
  expect(screen.queryByText("Note names", { includeHiddenElements: true })).toBeNull();
});

it("opens the Practice tab from a cold start", async () => {
  const { services, relaunchApp } = await renderWithReminders();
  screen.rerender(<></>);
  services.notifications.tapNotification("practice/1");
  await relaunchApp();
  expect(screen.getByRole("heading", { name: "Practice" })).toBeOnTheScreen();
});

it("opens Full setup from the seasonal check", async () => {
  const { tapNotification } = await renderWithReminders(createProServices());
  await tapNotification("seasonal/2");
  expect(screen.getByRole("heading", { name: "Full setup" })).toBeOnTheScreen();
});

it("shows a free player the paywall from the seasonal check", async () => {
  const { tapNotification } = await renderWithReminders();
  await tapNotification("seasonal/2");
  expect(screen.getByRole("button", { name: "Restore" })).toBeOnTheScreen();
});

it("opens the restringing guide of the guitar that is due", async () => {
  const { store, saveOverdueGuitar, tapNotification } = await renderWithReminders();
  await saveOverdueGuitar(SAMPLE_GUITARS.bass);
  await tapNotification("strings/overdue");
  expect(screen.getByRole("heading", { name: /^Restring/ })).toBeOnTheScreen();
  expect(store.getState().profileSelection.profileId).toBe(SAMPLE_GUITARS.bass.id);
});

it("shows no other guitar's guide for the reminder of a deleted guitar", async () => {
  const { store, saveOverdueGuitar, tapNotification } = await renderWithReminders();
  await saveOverdueGuitar(SAMPLE_GUITARS.bass);
  await tapNotification("strings/overdue");
  await saveOverdueGuitar(SAMPLE_GUITARS.electric);

  await act(async () => store.dispatch(removeProfile(SAMPLE_GUITARS.bass.id)));

  expect(screen.getByText("This guitar was deleted")).toBeOnTheScreen();
});

it("opens the guitar list when several guitars are overdue", async () => {
  const { saveOverdueGuitar, tapNotification } = await renderWithReminders();
  await saveOverdueGuitar(SAMPLE_GUITARS.bass);
  await saveOverdueGuitar(SAMPLE_GUITARS.electric);
  await tapNotification("strings/overdue");
  expect(screen.getByRole("heading", { name: /guitars$/i })).toBeOnTheScreen();
});
