import { calculateStreak } from "@/lib/practice/streak";
import { launchPractice } from "@test/launchPractice";
import { setTimeZone } from "@test/timeZone";

import { updateReminders } from "../../reminders/slice";

/** Minutes played at noon, and the streak and notifications by the end of the day. At 0 minutes the app stays closed. */
const DAYS = [
  ["2027-03-22", 5, 1, []],
  ["2027-03-23", 6, 2, []],
  ["2027-03-24", 2, 2, ["Keep your 2-day streak: Play for 3 minutes before midnight."]],
  ["2027-03-25", 0, 0, []],
  ["2027-03-26", 5, 1, []],
  ["2027-03-27", 7, 2, []],
  ["2027-03-28", 5, 3, []],
  ["2027-03-29", 5, 4, ["Your week in practice: Last week you played 30 minutes over 6 days."]],
  ["2027-03-30", 0, 4, ["Keep your 4-day streak: Play for 5 minutes before midnight."]],
  ["2027-03-31", 0, 0, []],
  ["2027-04-01", 0, 0, []],
  ["2027-04-02", 6, 1, []],
  ["2027-04-03", 0, 1, ["Keep your 1-day streak: Play for 5 minutes before midnight."]],
  ["2027-04-04", 0, 0, []],
  ["2027-04-05", 0, 0, ["Your week in practice: Last week you played 11 minutes over 2 days."]],
];

it("gives the right streak, notifications and widget on every day of two weeks", async () => {
  setTimeZone("Europe/Berlin");
  const app = await launchPractice("2027-03-22T11:00");
  const { clock, notifications, widget } = app.services;
  await app.applyAction(updateReminders({ streakOn: true, weeklyOn: true }));

  /** Returns the texts of the notifications that fire on the way to `time`. */
  function advanceClock(time) {
    const startMs = clock.getNowMs();
    clock.setTime(new Date(time));
    return notifications
      .listPending()
      .filter(({ trigger }) => trigger.timeMs > startMs && trigger.timeMs <= clock.getNowMs())
      .map(({ title, body }) => `${title}: ${body}`);
  }

  for (const [date, minutes, streak, expectedTexts] of DAYS) {
    const texts = advanceClock(`${date}T12:00`);
    if (minutes > 0) await app.playMetronome(minutes);
    texts.push(...advanceClock(`${date}T23:59`));

    expect({
      date,
      streak: calculateStreak(app.store.getState().practiceDays, date),
      widgetLabel: widget.getContent().streakLabel,
      texts,
    }).toEqual({
      date,
      streak,
      widgetLabel: streak > 0 ? `${streak}-day streak` : "Start a streak",
      texts: expectedTexts,
    });
  }
});
