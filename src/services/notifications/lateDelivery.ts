import { set } from "date-fns/set";

import type { NotificationTrigger } from "./NotificationService";

/** Android delivers an inexact alarm within this time after it is due. */
const MAX_DELIVERY_DELAY_MS = 60 * 60 * 1000;

/** Returns the time at which `trigger` is due, or null if it skips the local date of `dateMs`. */
function getDueTimeMs(trigger: NotificationTrigger, dateMs: number): number | null {
  if (trigger.type === "date") return trigger.timeMs;

  const date = set(dateMs, {
    hours: trigger.hour,
    minutes: trigger.minute,
    seconds: 0,
    milliseconds: 0,
  });
  const isDueDate =
    trigger.type === "weekly"
      ? date.getDay() === trigger.weekday
      : date.getMonth() === trigger.monthIndex && date.getDate() === trigger.day;
  return isDueDate ? date.getTime() : null;
}

/** Whether `trigger` was due so recently that Android may not have delivered it yet. */
export function wasRecentlyDue(trigger: NotificationTrigger, nowMs: number): boolean {
  const startMs = nowMs - MAX_DELIVERY_DELAY_MS;
  return [startMs, nowMs].some((dateMs) => {
    const dueTimeMs = getDueTimeMs(trigger, dateMs);
    return dueTimeMs !== null && dueTimeMs > startMs && dueTimeMs <= nowMs;
  });
}
