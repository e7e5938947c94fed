import { launchPractice } from "@test/launchPractice";

import { updateSettings } from "../../settings/slice";
import { setTuning } from "../../tuning/operations";

const MONDAY = "2027-01-04";

it("follows the instrument and tuning", async () => {
  const app = await launchPractice(`${MONDAY}T12:00`);
  await app.applyAction(setTuning("bass-standard"));
  expect(app.services.widget.getContent()).toMatchObject({
    instrumentLabel: expect.stringMatching(/^Bass/),
    tuningLabel: "Standard",
    notesLabel: "E A D G",
  });
});

it.each([
  [{ language: "tr" }, { instrumentLabel: "Gitar", streakLabel: "Bir seri başlat" }],
  [{ noteNames: "solfege" }, { notesLabel: "Mi La Re Sol Si Mi" }],
])("follows the setting %j", async (settings, expected) => {
  const app = await launchPractice(`${MONDAY}T12:00`);
  await app.applyAction(updateSettings(settings));
  expect(app.services.widget.getContent()).toMatchObject(expected);
});

it.each([
  ["2027-01-04T23:59", "1-day streak", "12 min today", true],
  ["2027-01-05T23:59", "1-day streak", "0 of 5 min today", true],
  ["2027-01-06T00:00", "Start a streak", "0 of 5 min today", true],
  ["2027-06-01T12:00", "Start a streak", "0 of 5 min today", false],
])(
  "is right at %s if the app is never opened again",
  async (time, streakLabel, todayLabel, isMondayMarked) => {
    const app = await launchPractice(`${MONDAY}T12:00`);
    await app.addMinutes(MONDAY, 12);
    app.services.clock.setTime(new Date(time));

    const content = app.services.widget.getContent();
    expect(content).toMatchObject({ streakLabel, todayLabel });
    expect(content.week[0]).toEqual({ label: "M", isGoalMet: isMondayMarked });
  },
);
