import { addWeeks } from "date-fns/addWeeks";
import { addYears } from "date-fns/addYears";
import { set } from "date-fns/set";
import { setDay } from "date-fns/setDay";

import {
  hasFutureOccurrence,
  type NotificationTrigger,
} from "@/services/notifications/NotificationService";
import { deriveNotifications } from "@/store/reminders/deriveNotifications";
import { selectDeliveryProblem } from "@/store/reminders/selectors";
import { REMINDER_KINDS, type ReminderKind } from "@/store/reminders/slice";
import type { ProjectionContext } from "@/store/watchProjection";

/** The next time that a scheduled notification fires. */
export interface Delivery {
  kind: ReminderKind;
  title: string;
  body: string;
  timeMs: number;
}

function getNextTimeMs(trigger: NotificationTrigger, nowMs: number): number {
  if (trigger.type === "date") return trigger.timeMs;

  const [currentPeriodMs, nextPeriodMs] = [0, 1].map((periodOffset) => {
    const day =
      trigger.type === "weekly"
        ? setDay(addWeeks(nowMs, periodOffset), trigger.weekday)
        : set(addYears(nowMs, periodOffset), { month: trigger.monthIndex, date: trigger.day });
    return day.setHours(trigger.hour, trigger.minute, 0, 0);
  });
  return currentPeriodMs > nowMs ? currentPeriodMs : nextPeriodMs;
}

/** Returns a delivery for each future notification, earliest first, and none while none can arrive. */
export function listDeliveries(context: ProjectionContext): Delivery[] {
  if (selectDeliveryProblem(context.state) !== null) return [];
  const notifications = deriveNotifications(context).filter(({ trigger }) =>
    hasFutureOccurrence(trigger, context.nowMs),
  );

  return REMINDER_KINDS.flatMap((kind) =>
    notifications
      .filter(({ id }) => id.startsWith(kind))
      .map(({ title, body, trigger }) => ({
        kind,
        title,
        body,
        timeMs: getNextTimeMs(trigger, context.nowMs),
      })),
  ).sort((first, second) => first.timeMs - second.timeMs);
}
