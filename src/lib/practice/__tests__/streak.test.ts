import fc from "fast-check";

import { listWeekDates, shiftDate } from "../localDate";
import { calculateStreak, summarizeWeek } from "../streak";

const FRIDAY = "2027-01-08";

/** `minutesByDay` ends on `lastDate`. */
function createLog(minutesByDay, lastDate = FRIDAY) {
  return Object.fromEntries(
    minutesByDay.toReversed().map((minutes, index) => [shiftDate(lastDate, -index), { minutes }]),
  );
}

describe("calculateStreak", () => {
  it.each([
    ["is 0 without practice", [], 0],
    ["counts a day of 5 minutes", [5], 1],
    ["does not count a day of 4 minutes", [4], 0],
    ["holds while today has not ended", [5, 5, 0], 2],
    ["is 0 after a whole day without practice", [5, 5, 0, 0], 0],
    ["restarts after a short day", [5, 5, 4, 5, 5], 2],
  ])("%s", (_, minutesByDay, expected) => {
    expect(calculateStreak(createLog(minutesByDay), FRIDAY)).toBe(expected);
  });

  it("keeps its length when a new time zone moves today back a day", () => {
    expect(calculateStreak(createLog([5, 5, 5]), "2027-01-07")).toBe(3);
  });

  it("equals the length of any unbroken run, on any date", () => {
    const lastDates = fc.nat(20_000).map((dayCount) => shiftDate("2020-01-01", dayCount));
    fc.assert(
      fc.property(lastDates, fc.nat(400), (lastDate, dayCount) => {
        const log = createLog(Array(dayCount).fill(5), lastDate);
        expect(calculateStreak(log, lastDate)).toBe(dayCount);
      }),
      { seed: 1, numRuns: 30 },
    );
  });
});

it("sums only the minutes since Monday", () => {
  expect(summarizeWeek(createLog([60, 3, 22, 14, 34, 13]), FRIDAY).totalMinutes).toBe(86);
});

it("puts a Sunday at the end of its week, across a new year", () => {
  const dates = listWeekDates("2027-01-03");
  expect([dates[0], dates[6]]).toEqual(["2026-12-28", "2027-01-03"]);
});
