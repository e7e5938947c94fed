import type { ReminderKind } from "../../src/store/reminders/slice";
import { scene } from "./scene";

const FRIDAY = "2027-01-08T17:00";

scene("practice", async ({ preview, captureScreen, captureTour, pressButton, t }) => {
  await preview.open("/practice", { time: FRIDAY });
  await captureScreen("practice-empty");
  await preview.setControls({ practice: "pastDays" });
  await preview.setControls({ practice: "threeMinutes" });
  await captureScreen("practice-in-progress");
  for (let count = 0; count < 4; count++) await preview.setControls({ practice: "threeMinutes" });
  await captureScreen("practice");
  await pressButton(t("menu.title"));
  await captureTour("practice", 3);
});

scene("reminders", async ({ page, preview, captureScreen, captureTour, t }) => {
  async function toggleReminder(kind: ReminderKind) {
    await page.getByRole("switch", { name: t(`reminders.kinds.${kind}.title`) }).click();
  }

  async function captureFromTop(name: string, cardText: string) {
    await page.getByText(cardText).evaluate((text) => text.scrollIntoView({ block: "end" }));
    await captureScreen(name);
  }

  async function changeSystemSetting(notifications: string) {
    await preview.setControls({ appState: "background", notifications });
    await preview.setControls({ appState: "foreground" });
  }

  await preview.open("/reminders", { time: FRIDAY });
  await captureScreen("reminders-off");
  await captureTour("reminders", 4);
  await toggleReminder("strings");
  await captureFromTop("reminders-nothing-due", t("reminders.causes.idle.title"));
  await toggleReminder("seasonal");
  await captureFromTop("reminders-distant", t("notifications.seasonal.title"));

  await preview.setControls({ practice: "pastDays", setupHistory: "log" });
  for (const kind of ["streak", "weekly", "practice"] as const) await toggleReminder(kind);
  await page.getByText(t("reminders.privacy")).scrollIntoViewIfNeeded();
  await captureScreen("reminders-end");
  await captureFromTop("reminders", t("notifications.practice.title"));

  for (const state of ["denied", "undetermined", "failing"]) {
    await changeSystemSetting(state);
    await captureScreen(`reminders-${state}`);
  }

  await changeSystemSetting("granted");
  for (let index = 0; index < 5; index++) await page.getByRole("checkbox").nth(index).click();
  await captureScreen("reminders-no-days");
});
