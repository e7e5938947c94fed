import { lightFormat } from "date-fns/lightFormat";

import { createTranslator } from "@/locales";
import { saveProfile } from "@/store/profiles/slice";
import { REMINDER_KINDS, updateReminders } from "@/store/reminders/slice";
import { SAMPLE_GUITARS } from "@dev/sampleData/guitars";
import { launchPractice } from "@test/launchPractice";
import { setTimeZone } from "@test/timeZone";

import { listDeliveries } from "../listDeliveries";

function listAppDeliveries({ store, services }) {
  const nowMs = services.clock.getNowMs();
  return listDeliveries({
    state: store.getState(),
    nowMs,
    language: "en",
    t: createTranslator("en").t,
  });
}

async function listTimes(time, settings) {
  const app = await launchPractice(time);
  await app.applyAction(updateReminders(settings));
  return listAppDeliveries(app).map(({ timeMs }) => lightFormat(timeMs, "yyyy-MM-dd HH:mm"));
}

it("has a delivery for every pending notification", async () => {
  const app = await launchPractice("2027-01-08T12:00");
  await app.addMinutes("2027-01-07", 10);
  await app.applyAction(saveProfile({ ...SAMPLE_GUITARS.electric, lastRestringAt: "2027-01-01" }));
  for (const kind of REMINDER_KINDS)
    await app.applyAction(updateReminders({ [`${kind}On`]: true }));

  const listBodies = (items) => items.map(({ body }) => body).sort();

  expect(listBodies(listAppDeliveries(app))).toEqual(
    listBodies(app.services.notifications.listPending()),
  );
});

it("moves a weekly reminder whose time has passed today to the next week", async () => {
  const times = await listTimes("2027-01-08T18:01", { practiceOn: true, practiceDays: [5, 0] });
  expect(times).toEqual(["2027-01-10 18:00", "2027-01-15 18:00"]);
});

it("omits a reminder that was due within the last hour", async () => {
  const times = await listTimes("2027-01-11T09:20", { weeklyOn: true });
  expect(times[0]).toBe("2027-01-18 09:00");
});

it("keeps the clock time across a daylight saving change", async () => {
  setTimeZone("Europe/London");
  const times = await listTimes("2027-03-27T12:00", { practiceOn: true, practiceDays: [1] });
  expect(times).toEqual(["2027-03-29 18:00"]);
});

it("moves a yearly reminder whose day has passed to the next year", async () => {
  const times = await listTimes("2027-08-31T12:00", { seasonalOn: true });
  expect(times).toEqual([
    "2027-09-01 10:00",
    "2027-12-01 10:00",
    "2028-03-01 10:00",
    "2028-06-01 10:00",
  ]);
});
