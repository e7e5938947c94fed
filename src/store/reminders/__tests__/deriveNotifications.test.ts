import { createRange } from "@/lib/math";
import { SAMPLE_GUITARS } from "@dev/sampleData/guitars";
import { launchPractice } from "@test/launchPractice";
import { setTimeZone } from "@test/timeZone";

import { removeProfile, saveProfile } from "../../profiles/slice";
import { updateSettings } from "../../settings/slice";
import { REMINDER_KINDS, updateReminders } from "../slice";

async function launchReminders(settings, time = "2027-01-08T12:00") {
  const app = await launchPractice(time);
  await app.applyAction(updateReminders(settings));
  return { ...app, listPending: app.services.notifications.listPending };
}

function saveGuitar(id, lastRestringAt, stringLifeDays = 90) {
  return saveProfile({ ...SAMPLE_GUITARS.electric, id, name: id, lastRestringAt, stringLifeDays });
}

it("schedules nothing on a fresh install", async () => {
  const app = await launchReminders({});
  expect(app.listPending()).toEqual([]);
});

it("rewrites the texts in a new language", async () => {
  const app = await launchReminders({ practiceOn: true });
  await app.applyAction(updateSettings({ language: "tr" }));
  expect(app.findNotification("practice/1").title).toBe("Çalışma zamanı");
});

it("renames the channel in a new language", async () => {
  const app = await launchReminders({ practiceOn: true });
  await app.applyAction(updateSettings({ language: "tr" }));
  expect(app.services.notifications.state.channelName).toBe("Hatırlatıcılar");
});

it("repeats the practice reminder at its clock time on each chosen day", async () => {
  const app = await launchReminders({
    practiceOn: true,
    practiceDays: [6, 0],
    practiceTime: "09:05",
  });
  expect(app.listPending().map(({ trigger }) => trigger)).toMatchObject([
    { type: "weekly", weekday: 6, hour: 9, minute: 5 },
    { type: "weekly", weekday: 0, hour: 9, minute: 5 },
  ]);
});

it("repeats the seasonal check in March, June, September and December", async () => {
  const app = await launchReminders({ seasonalOn: true });
  expect(app.listPending().map(({ trigger }) => trigger.monthIndex)).toEqual([2, 5, 8, 11]);
});

describe("the streak reminder", () => {
  it("is absent without a streak", async () => {
    const app = await launchReminders({ streakOn: true });
    await app.addMinutes("2027-01-06", 5);
    expect(app.listPending()).toEqual([]);
  });

  it("moves from today to tomorrow when today's goal is met", async () => {
    const app = await launchReminders({ streakOn: true });
    await app.addMinutes("2027-01-07", 5);
    expect(app.findNotification("streak").trigger.timeMs).toBe(Date.parse("2027-01-08T20:00"));
    await app.addMinutes("2027-01-08", 5);
    expect(app.findNotification("streak").trigger.timeMs).toBe(Date.parse("2027-01-09T20:00"));
  });

  it("does not move to tomorrow for a streak that ends tonight", async () => {
    const app = await launchReminders({ streakOn: true }, "2027-01-08T21:00");
    await app.addMinutes("2027-01-07", 5);
    expect(app.listPending()).toEqual([]);
  });
});

describe("the weekly summary", () => {
  it("stays at 09:00 in Berlin on both sides of 28 March 2027", async () => {
    setTimeZone("Europe/Berlin");
    const app = await launchReminders({ weeklyOn: true }, "2027-03-20T12:00");
    const times = app.listPending().map(({ trigger }) => new Date(trigger.timeMs));
    expect(times.slice(0, 2)).toEqual([
      new Date("2027-03-22T09:00+01:00"),
      new Date("2027-03-29T09:00+02:00"),
    ]);
  });

  it("stays scheduled when the app is opened early on Monday", async () => {
    const app = await launchReminders({ weeklyOn: true }, "2027-01-11T08:00");
    await app.addMinutes("2027-01-10", 1);
    expect(app.findNotification("weekly/2027-01-11").body).toBe(
      "Last week you played 1 minute on 1 day.",
    );
  });

  it("reports no practice for the seven later weeks", async () => {
    const app = await launchReminders({ weeklyOn: true });
    await app.addMinutes("2027-01-08", 30);
    const bodies = app.listPending().map(({ body }) => body);
    expect(bodies.slice(1)).toEqual(Array(7).fill(expect.stringMatching(/^No practice/)));
  });
});

describe("string reminders", () => {
  it("are scheduled for the due day", async () => {
    const app = await launchReminders({ stringsOn: true });
    await app.applyAction(saveGuitar("Strat", "2027-01-01"));
    expect(app.listPending()).toMatchObject([
      {
        body: "The strings on Strat are 90 days old.",
        trigger: { timeMs: Date.parse("2027-04-01T10:00") },
      },
    ]);
  });

  it("keep a name that looks like a template", async () => {
    const app = await launchReminders({ stringsOn: true });
    await app.applyAction(saveGuitar("$t(common.back) <b>", "2027-01-01"));
    expect(app.listPending()[0].body).toContain("$t(common.back) <b>");
  });

  it("skip a guitar without a last restring date", async () => {
    const app = await launchReminders({ stringsOn: true });
    await app.applyAction(saveGuitar("Strat", null));
    expect(app.listPending()).toEqual([]);
  });

  it("are cancelled with their guitar", async () => {
    const app = await launchReminders({ stringsOn: true });
    for (const id of ["Strat", "Tele"]) await app.applyAction(saveGuitar(id, "2027-01-01"));
    await app.applyAction(removeProfile("Strat"));
    expect(app.listPending()).toMatchObject([{ id: "strings/Tele" }]);
  });

  it("become one weekly reminder for all overdue guitars", async () => {
    const app = await launchReminders({ stringsOn: true });
    for (const id of ["Strat", "Tele"]) await app.applyAction(saveGuitar(id, "2026-01-01"));
    expect(app.listPending()).toMatchObject([
      { body: "2 guitars are still waiting for new strings.", trigger: { type: "weekly" } },
    ]);
  });

  it("keep the earliest of 100 guitars within the limit of 64", async () => {
    const switches = Object.fromEntries(REMINDER_KINDS.map((kind) => [`${kind}On`, true]));
    const app = await launchReminders({ ...switches, practiceDays: createRange(0, 7) });
    await app.addMinutes("2027-01-08", 5);
    for (const lifeDays of createRange(1, 101).toReversed())
      await app.applyAction(saveGuitar(String(lifeDays), "2027-01-08", lifeDays));

    const ids = app.listPending().map(({ id }) => id);
    expect(ids).toHaveLength(64);
    expect(new Set(ids.filter((id) => id.startsWith("strings/")))).toEqual(
      new Set(createRange(1, 45).map((lifeDays) => `strings/${lifeDays}`)),
    );
  });
});
