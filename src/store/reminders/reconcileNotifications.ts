import {
  getFingerprint,
  hasFutureOccurrence,
  type LocalNotification,
  type NotificationService,
} from "@/services/notifications/NotificationService";

/** Makes the pending notifications equal `expected`, and skips each one that already does. */
export async function reconcileNotifications(
  service: NotificationService,
  expected: LocalNotification[],
  nowMs: number,
): Promise<void> {
  const pendingFingerprints = await service.getPendingFingerprints();
  const expectedIds = new Set(expected.map(({ id }) => id));

  // Cancelling comes first, so that the count never passes the system's limit.
  for (const id of pendingFingerprints.keys()) {
    if (!expectedIds.has(id)) await service.cancelNotification(id);
  }
  for (const notification of expected) {
    // A past one stays pending only for a late delivery.
    if (!hasFutureOccurrence(notification.trigger, nowMs)) continue;
    if (pendingFingerprints.get(notification.id) !== getFingerprint(notification))
      await service.scheduleNotification(notification);
  }
}
