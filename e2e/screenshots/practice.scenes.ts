import { scene } from "./scene";

const FRIDAY = "2027-01-08T17:00";

scene("practice", async ({ page, preview, captureScreen, pressButton, t }) => {
  await preview.open("/practice", { time: FRIDAY });
  await captureScreen("practice-empty");
  await preview.setControls({ practice: "pastDays" });
  await preview.setControls({ practice: "threeMinutes" });
  await captureScreen("practice-in-progress");
  for (let count = 0; count < 4; count++) await preview.setControls({ practice: "threeMinutes" });
  await captureScreen("practice");
  await pressButton(t("menu.title"));
  await pressButton(t("tour.replay"));
  await page.getByText(t("practice.tour.streak.title")).waitFor();
  await captureScreen("tour-practice-1");
});

scene("reminders", async ({ page, preview, captureScreen, captureTour, t }) => {
  async function toggleReminder(kind: "practice" | "streak" | "strings") {
    await page.getByRole("switch", { name: t(`reminders.kinds.${kind}.title`) }).click();
  }

  async function changeSystemSetting(notifications: string) {
    await preview.setControls({ appState: "background", notifications });
    await preview.setControls({ appState: "foreground" });
  }

  await preview.open("/reminders", { time: FRIDAY });
  await captureScreen("reminders-off");
  await captureTour("reminders", 3);
  for (const kind of ["strings", "streak", "practice"] as const) await toggleReminder(kind);
  await captureScreen("reminders");

  for (const state of ["denied", "undetermined", "failing"]) {
    await changeSystemSetting(state);
    await captureScreen(`reminders-${state}`);
  }

  await changeSystemSetting("granted");
  for (let index = 0; index < 5; index++) await page.getByRole("checkbox").nth(index).click();
  await captureScreen("reminders-no-days");
});
