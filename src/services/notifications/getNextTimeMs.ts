import { addWeeks } from "date-fns/addWeeks";
import { addYears } from "date-fns/addYears";
import { set } from "date-fns/set";
import { setDay } from "date-fns/setDay";

import type { NotificationTrigger } from "./NotificationService";

/** Returns a repeating `trigger`'s first time after `afterMs`, or a date trigger's only time. */
export function getNextTimeMs(trigger: NotificationTrigger, afterMs: number): number {
  if (trigger.type === "date") return trigger.timeMs;

  const [currentPeriodMs, nextPeriodMs] = [0, 1].map((periodOffset) => {
    const day =
      trigger.type === "weekly"
        ? setDay(addWeeks(afterMs, periodOffset), trigger.weekday)
        : set(addYears(afterMs, periodOffset), { month: trigger.monthIndex, date: trigger.day });
    return day.setHours(trigger.hour, trigger.minute, 0, 0);
  });
  return currentPeriodMs > afterMs ? currentPeriodMs : nextPeriodMs;
}
