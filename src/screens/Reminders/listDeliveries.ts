import { getNextTimeMs } from "@/services/notifications/getNextTimeMs";
import { hasFutureOccurrence } from "@/services/notifications/NotificationService";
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
