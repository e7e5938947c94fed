import { millisecondsInDay } from "date-fns/constants";
import { lightFormat } from "date-fns/lightFormat";
import { parseISO } from "date-fns/parseISO";

import { calculateModulo, createRange } from "../math";

/** A calendar day in the phone's time zone, as `yyyy-MM-dd`. */
export type LocalDate = string;

export const DAYS_PER_WEEK = 7;

export function getLocalDate(timeMs: number): LocalDate {
  return lightFormat(timeMs, "yyyy-MM-dd");
}

/** Returns the instant at which the phone's clock shows `time` (`HH:mm`) on `date`. */
export function getLocalTimeMs(date: LocalDate, time = "00:00"): number {
  return parseISO(`${date}T${time}`).getTime();
}

/** Calculates in UTC, where every day has 24 hours and Hermes needs no time zone lookup. */
export function shiftDate(date: LocalDate, dayCount: number): LocalDate {
  return new Date(Date.parse(date) + dayCount * millisecondsInDay).toISOString().slice(0, 10);
}

/** Returns 0 for Sunday, up to 6 for Saturday. */
export function getWeekday(date: LocalDate): number {
  return new Date(date).getUTCDay();
}

/** Returns Monday to Sunday of the week that contains `date`. */
export function listWeekDates(date: LocalDate): LocalDate[] {
  const daysSinceMonday = calculateModulo(getWeekday(date) - 1, DAYS_PER_WEEK);
  return createRange(0, DAYS_PER_WEEK).map((index) => shiftDate(date, index - daysSinceMonday));
}
