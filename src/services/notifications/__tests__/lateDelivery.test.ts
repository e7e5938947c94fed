import { wasRecentlyDue } from "../lateDelivery";

const TRIGGERS = {
  date: { type: "date", timeMs: new Date("2027-01-08T20:00").getTime() },
  weekly: { type: "weekly", weekday: 5, hour: 23, minute: 30 },
  yearly: { type: "yearly", monthIndex: 2, day: 1, hour: 10, minute: 0 },
};

it.each([
  ["date", "2027-01-08T19:59", false],
  ["date", "2027-01-08T20:00", true],
  ["date", "2027-01-08T21:00", false],
  ["weekly", "2027-01-07T23:40", false],
  ["weekly", "2027-01-08T23:40", true],
  ["weekly", "2027-01-09T00:29", true],
  ["weekly", "2027-01-09T00:30", false],
  ["yearly", "2027-03-01T10:10", true],
  ["yearly", "2027-04-01T10:10", false],
])("for a %s trigger at %s returns %s", (type, time, expected) => {
  expect(wasRecentlyDue(TRIGGERS[type], new Date(time).getTime())).toBe(expected);
});
