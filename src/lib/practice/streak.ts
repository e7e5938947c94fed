import { createRange } from "../math";
import { calculateSum } from "../statistics";
import { listWeekDates, type LocalDate, shiftDate } from "./localDate";

/** A day counts toward the streak from this many minutes. */
export const DAILY_GOAL_MINUTES = 5;

const TWO_DIGIT_DAYS = createRange(0, 32).map((day) => String(day).padStart(2, "0"));

/** Whole minutes by date. A date without practice has no entry. */
export type PracticeLog = Record<LocalDate, { minutes: number } | undefined>;

export function getMinutes(log: PracticeLog, date: LocalDate): number {
  return log[date]?.minutes ?? 0;
}

export function isGoalMet(log: PracticeLog, date: LocalDate): boolean {
  return getMinutes(log, date) >= DAILY_GOAL_MINUTES;
}

/** Steps through each month as text, because a `shiftDate` per day takes 7 ms for ten years. */
function countStreakDaysUntil(log: PracticeLog, lastDate: LocalDate): number {
  let dayCount = 0;
  while (true) {
    const date = shiftDate(lastDate, -dayCount);
    const monthPrefix = date.slice(0, -2);
    for (let day = Number(date.slice(-2)); day >= 1; day -= 1) {
      if (!isGoalMet(log, monthPrefix + TWO_DIGIT_DAYS[day])) return dayCount;
      dayCount += 1;
    }
  }
}

/** Returns the number of consecutive days that met the goal. `today` breaks none until it ends. */
export function calculateStreak(log: PracticeLog, today: LocalDate): number {
  const pastDayCount = countStreakDaysUntil(log, shiftDate(today, -1));
  if (!isGoalMet(log, today)) return pastDayCount;

  // After a move to an earlier time zone, the last day of practice can be tomorrow.
  return pastDayCount + (isGoalMet(log, shiftDate(today, 1)) ? 2 : 1);
}

export interface DaySummary {
  date: LocalDate;
  minutes: number;
  isGoalMet: boolean;
}

export interface WeekSummary {
  /** Monday to Sunday. */
  days: DaySummary[];
  totalMinutes: number;
}

export function summarizeWeek(log: PracticeLog, dateInWeek: LocalDate): WeekSummary {
  const days = listWeekDates(dateInWeek).map((date) => ({
    date,
    minutes: getMinutes(log, date),
    isGoalMet: isGoalMet(log, date),
  }));
  return { days, totalMinutes: calculateSum(days.map((day) => day.minutes)) };
}
