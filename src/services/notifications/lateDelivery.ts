import { getNextTimeMs } from "./getNextTimeMs";
import type { NotificationTrigger } from "./NotificationService";

/** Android delivers an inexact alarm within this time after it is due. */
const MAX_DELIVERY_DELAY_MS = 60 * 60 * 1000;

/** Whether `trigger` was due so recently that Android may not have delivered it yet. */
export function wasRecentlyDue(trigger: NotificationTrigger, nowMs: number): boolean {
  const startMs = nowMs - MAX_DELIVERY_DELAY_MS;
  const dueTimeMs = getNextTimeMs(trigger, startMs);
  return dueTimeMs > startMs && dueTimeMs <= nowMs;
}
