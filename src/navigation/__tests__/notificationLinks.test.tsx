import { act, screen } from "@testing-library/react-native";

import { saveProfile } from "@/store/profiles/slice";
import { updateReminders } from "@/store/reminders/slice";
import { createFakeServices } from "@dev/fakeServices";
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
