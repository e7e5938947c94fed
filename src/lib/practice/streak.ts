import { calculateSum } from "../statistics";
import { listWeekDates, type LocalDate, shiftDate } from "./localDate";

/** A day counts toward the streak from this many minutes. */
export const DAILY_GOAL_MINUTES = 5;

/** Whole minutes by date. A date without practice has no entry. */
export type PracticeLog = Record<LocalDate, { minutes: number } | undefined>;

export function getMinutes(log: PracticeLog, date: LocalDate): number {
  return log[date]?.minutes ?? 0;
}

export function isGoalMet(log: PracticeLog, date: LocalDate): boolean {
  return getMinutes(log, date) >= DAILY_GOAL_MINUTES;
}

/** Returns the number of consecutive days that met the goal. `today` breaks none until it ends. */
export function calculateStreak(log: PracticeLog, today: LocalDate): number {
  let pastDayCount = 0;
  while (isGoalMet(log, shiftDate(today, -1 - pastDayCount))) pastDayCount += 1;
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
