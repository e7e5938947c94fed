import * as Notifications from "expo-notifications";
import { Platform } from "react-native";

import type { PermissionStatus } from "../permission";
import { wasRecentlyDue } from "./lateDelivery";
import {
  getFingerprint,
  type LocalNotification,
  type NotificationService,
  type NotificationTrigger,
} from "./NotificationService";

const CHANNEL_ID = "reminders";

function convertTrigger(
  trigger: NotificationTrigger,
): Notifications.SchedulableNotificationTriggerInput {
  const { DATE, WEEKLY, YEARLY } = Notifications.SchedulableTriggerInputTypes;
  if (trigger.type === "date") return { type: DATE, date: trigger.timeMs };

  const { hour, minute } = trigger;
  // The library counts weekdays from 1, and months from 0.
  return trigger.type === "weekly"
    ? { type: WEEKLY, weekday: trigger.weekday + 1, hour, minute }
    : { type: YEARLY, month: trigger.monthIndex, day: trigger.day, hour, minute };
}

/** On Android the player can turn the channel off while the app keeps its permission. */
async function isChannelBlocked(): Promise<boolean> {
  if (Platform.OS !== "android") return false;
  const channel = await Notifications.getNotificationChannelAsync(CHANNEL_ID);
  return channel?.importance === Notifications.AndroidImportance.NONE;
}

async function getPermission(): Promise<PermissionStatus> {
  const { status } = await Notifications.getPermissionsAsync();
  return (await isChannelBlocked()) ? "denied" : status;
}

/** Scheduling such a notification again would move its late alarm to the next occurrence. */
async function isAwaitingDelivery(notification: LocalNotification): Promise<boolean> {
  if (!wasRecentlyDue(notification.trigger, Date.now())) return false;
  const requests = await Notifications.getAllScheduledNotificationsAsync();
  return requests.some(({ content }) => content.data?.fingerprint === getFingerprint(notification));
}

export function createDeviceNotificationService(): NotificationService {
  // Kept in memory, so that each launch schedules everything again: after a force stop or a
  // restored backup, the library still lists requests for which Android has no alarm.
  const fingerprints = new Map<string, string>();
  let isMuted = false;

  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: !isMuted,
      shouldPlaySound: !isMuted,
      shouldShowList: true,
      shouldSetBadge: false,
    }),
  });

  return {
    getPermission,
    async requestPermission() {
      await Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
      return getPermission();
    },
    async configureChannel(name) {
      if (Platform.OS !== "android") return;
      const importance = Notifications.AndroidImportance.DEFAULT;
      await Notifications.setNotificationChannelAsync(CHANNEL_ID, { name, importance });
    },
    async getPendingFingerprints() {
      const requests = await Notifications.getAllScheduledNotificationsAsync();
      return new Map(requests.map(({ identifier }) => [identifier, fingerprints.get(identifier)]));
    },
    async scheduleNotification(notification) {
      if (await isAwaitingDelivery(notification)) return;
      const { id, title, body, path, trigger } = notification;
      const fingerprint = getFingerprint(notification);
      await Notifications.scheduleNotificationAsync({
        identifier: id,
        content: { title, body, data: { path, fingerprint }, sound: true },
        trigger: { ...convertTrigger(trigger), channelId: CHANNEL_ID },
      });
      fingerprints.set(id, fingerprint);
    },
    cancelNotification: (id) => Notifications.cancelScheduledNotificationAsync(id),
    subscribeToTaps(onTap) {
      function handleResponse(response: Notifications.NotificationResponse | null): void {
        const path = response?.notification.request.content.data?.path;
        if (typeof path !== "string") return;
        Notifications.clearLastNotificationResponse();
        onTap(path);
      }

      const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
      handleResponse(Notifications.getLastNotificationResponse());
      return () => subscription.remove();
    },
    setIsMuted(nextIsMuted) {
      isMuted = nextIsMuted;
    },
  };
}
