import { act, fireEvent, screen } from "@testing-library/react-native";

import { saveProfile } from "@/store/profiles/slice";
import { updateReminders } from "@/store/reminders/slice";
import { SAMPLE_GUITARS } from "@dev/sampleData/guitars";
import { advanceTime, pressControl, renderApp } from "@test/renderApp";

async function openReminders() {
  const app = await renderApp();
  await pressControl("Menu");
  await pressControl("Reminders");
  return { ...app, notifications: app.services.notifications };
}

it("asks for permission only when the first reminder is turned on", async () => {
  const { notifications } = await openReminders();
  expect(notifications.permission.status).toBe("undetermined");
  await pressControl("Daily streak", "switch");
  expect(notifications.permission.status).toBe("granted");
});

it("schedules the chosen days at the chosen time", async () => {
  const { notifications } = await openReminders();
  await pressControl("Practice time", "switch");
  for (const name of ["Monday", "Wednesday", "Sunday"]) await pressControl(name, "checkbox");
  await pressControl("Time, 18:00");
  fireEvent(screen.getByTestId("time-picker"), "valueChange", {}, new Date(2027, 0, 8, 7, 30));
  await advanceTime(0);

  expect(notifications.listPending().map(({ trigger }) => trigger)).toMatchObject(
    [2, 4, 5, 0].map((weekday) => ({ weekday, hour: 7, minute: 30 })),
  );
});

it("explains a denial", async () => {
  const { notifications } = await openReminders();
  notifications.permission.promptAnswer = "denied";
  await pressControl("Practice time", "switch");

  expect(screen.getByText("Notifications are off")).toBeOnTheScreen();
});

it("opens the system's settings after a denial", async () => {
  const { notifications, services } = await openReminders();
  notifications.permission.promptAnswer = "denied";
  await pressControl("Practice time", "switch");
  await pressControl("Open settings");

  expect(services.system.state.openSettingsCount).toBe(1);
});

it("explains a permission that is revoked later", async () => {
  const { notifications, setInForeground } = await openReminders();
  await pressControl("Practice time", "switch");
  await setInForeground(false);
  notifications.permission.status = "denied";
  await setInForeground(true);
  expect(screen.getByText("Notifications are off")).toBeOnTheScreen();
});

it("offers the prompt for reminders that a backup restored", async () => {
  const { notifications, store } = await openReminders();
  await act(async () => store.dispatch(updateReminders({ practiceOn: true })));
  await pressControl("Allow notifications");
  expect(notifications.listPending()).toHaveLength(5);
});

it("says when the reminders could not be set", async () => {
  const { notifications } = await openReminders();
  notifications.state.isFailing = true;
  await pressControl("Practice time", "switch");
  expect(screen.getByText("Reminders couldn’t be set")).toBeOnTheScreen();
});

it("names the guitar whose strings are due next", async () => {
  const { services, store } = await openReminders();
  services.clock.setTime(new Date("2027-03-30T12:00"));
  for (const guitar of [SAMPLE_GUITARS.bass, SAMPLE_GUITARS.electric])
    await act(async () => store.dispatch(saveProfile({ ...guitar, lastRestringAt: "2027-01-01" })));
  await pressControl("String changes", "switch");
  expect(screen.getByRole("button", { name: "Sunburst Strat, Due in 2 days" })).toBeOnTheScreen();
});

it("turns on the practice reminder from the all-off state", async () => {
  const { notifications } = await openReminders();
  await pressControl("Remind me to practise");
  expect(notifications.listPending()).toHaveLength(5);
});

it("shows the text of the notification that is scheduled", async () => {
  const { notifications } = await openReminders();
  await pressControl("Weekly summary", "switch");
  expect(screen.getByText(notifications.listPending()[0].body)).toBeOnTheScreen();
});

it("says that nothing is due when no reminder that is on has a notification", async () => {
  await openReminders();
  await pressControl("Daily streak", "switch");
  expect(screen.getByText("Nothing is due yet")).toBeOnTheScreen();
});

it("shows no next time while notifications are denied", async () => {
  const { notifications } = await openReminders();
  notifications.permission.promptAnswer = "denied";
  await pressControl("Practice time", "switch");
  expect(screen.queryByText(/^Next/i)).toBeNull();
});

it.each([
  ["2027-01-08T17:59", "Today, 18:00"],
  ["2027-01-08T18:00", "Monday, 18:00"],
  ["2027-01-10T23:00", "Tomorrow, 18:00"],
])("follows the clock to %s, and shows the next reminder as %s", async (time, expectedText) => {
  const { services } = await openReminders();
  await pressControl("Practice time", "switch");
  services.clock.setTime(new Date(time));
  await advanceTime(10_000);
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});
