import { createFakeServices } from "@dev/fakeServices";
import { launchPractice } from "@test/launchPractice";
import { setTimeZone } from "@test/timeZone";

import { updateSettings } from "../../settings/slice";
import { updateReminders } from "../slice";

const NOON = "2027-01-08T12:00";

async function launchWithMondayReminder() {
  const app = await launchPractice(NOON);
  await app.applyAction(updateReminders({ practiceOn: true, practiceDays: [1] }));
  return { ...app, notifications: app.services.notifications };
}

it("changes nothing when it reconciles a second time", async () => {
  const { notifications, reopenApp } = await launchWithMondayReminder();
  const spies = ["getPendingFingerprints", "scheduleNotification", "cancelNotification"].map(
    (name) => jest.spyOn(notifications, name),
  );
  await reopenApp();
  expect(spies.map((spy) => spy.mock.calls.length)).toEqual([1, 0, 0]);
});

it("does not call the service for a change that leaves the schedule as it is", async () => {
  const app = await launchWithMondayReminder();
  const getPermission = jest.spyOn(app.notifications, "getPermission");
  await app.applyAction(updateSettings({ refHz: 432 }));
  await app.addMinutes("2027-01-08", 1);
  expect(getPermission).not.toHaveBeenCalled();
});

it("cancels an unexpected notification at launch", async () => {
  const services = createFakeServices();
  await services.notifications.scheduleNotification({ id: "unexpected" });
  await launchPractice(NOON, services);
  expect(services.notifications.listPending()).toEqual([]);
});

it("keeps the pending notifications while storage cannot be read", async () => {
  const services = createFakeServices();
  await services.notifications.scheduleNotification({ id: "practice/1" });
  services.storage.state.areReadsFailing = true;
  await launchPractice(NOON, services);
  expect(services.notifications.listPending()).toHaveLength(1);
});

it("ends on the latest settings when they change during a slow run", async () => {
  const { notifications, applyAction } = await launchWithMondayReminder();
  const { scheduleNotification } = notifications;
  notifications.scheduleNotification = async (notification) => {
    await new Promise((resolve) => setTimeout(resolve, 1000));
    await scheduleNotification(notification);
  };
  await applyAction(updateReminders({ practiceDays: [2, 3] }));
  await applyAction(updateReminders({ practiceOn: false }));
  await jest.advanceTimersByTimeAsync(5000);
  expect(notifications.listPending()).toEqual([]);
});

it("retries after the service has failed", async () => {
  const { notifications, applyAction } = await launchWithMondayReminder();
  notifications.state.isFailing = true;
  await applyAction(updateReminders({ practiceDays: [2] }));
  notifications.state.isFailing = false;
  await jest.advanceTimersByTimeAsync(30_000);
  expect(notifications.listPending()).toMatchObject([{ id: "practice/2" }]);
});

it("schedules again when a revoked permission returns", async () => {
  const { notifications, reopenApp } = await launchWithMondayReminder();
  notifications.permission.status = "denied";
  await reopenApp();
  expect(notifications.listPending()).toEqual([]);
  notifications.permission.status = "granted";
  await reopenApp();
  expect(notifications.listPending()).toMatchObject([{ id: "practice/1" }]);
});

it("schedules a repeating reminder again in a new time zone", async () => {
  setTimeZone("Europe/Berlin");
  const { notifications, reopenApp } = await launchWithMondayReminder();
  const scheduleNotification = jest.spyOn(notifications, "scheduleNotification");
  setTimeZone("America/New_York");
  await reopenApp();
  expect(scheduleNotification.mock.calls).toMatchObject([[{ trigger: { hour: 18 } }]]);
});

describe("a streak reminder that is overdue", () => {
  async function launchWithStreakReminder(time) {
    const app = await launchPractice(time);
    await app.addMinutes("2027-01-07", 5);
    await app.applyAction(updateReminders({ streakOn: true }));
    return app;
  }

  async function reopenAt(time) {
    const app = await launchWithStreakReminder(NOON);
    app.services.clock.setTime(new Date(time));
    await app.reopenApp();
    return app;
  }

  it("stays pending while Android may deliver it", async () => {
    const app = await reopenAt("2027-01-08T20:10");
    expect(app.findNotification("streak")).toBeDefined();
  });

  it("is cancelled after an hour", async () => {
    const app = await reopenAt("2027-01-08T21:00");
    expect(app.findNotification("streak")).toBeUndefined();
  });

  it("is cancelled when it is switched off", async () => {
    const app = await reopenAt("2027-01-08T20:10");
    await app.applyAction(updateReminders({ streakOn: false }));
    expect(app.findNotification("streak")).toBeUndefined();
  });

  it("is not scheduled when it is not pending", async () => {
    const app = await launchWithStreakReminder("2027-01-08T20:10");
    expect(app.findNotification("streak")).toBeUndefined();
  });
});
