import {
  getFingerprint,
  type LocalNotification,
  MAX_PENDING_COUNT,
  type NotificationService,
} from "@/services/notifications/NotificationService";

import { createFakePermissionRequester, type FakePermissionRequester } from "./permission-fake";

export interface FakeNotificationService extends NotificationService, FakePermissionRequester {
  state: { isFailing: boolean; isMuted: boolean; channelName: string | null };
  listPending: () => LocalNotification[];
  /** Taps the notification with `id`. Before the app has started, this is the tap that starts it. */
  tapNotification: (id: string) => void;
}

export function createFakeNotificationService(): FakeNotificationService {
  const state: FakeNotificationService["state"] = {
    isFailing: false,
    isMuted: false,
    channelName: null,
  };
  const pending = new Map<string, LocalNotification>();
  let tapListener: ((path: string) => void) | null = null;
  let launchPath: string | null = null;

  function throwIfFailing(): void {
    if (state.isFailing) throw new Error("Notification operation failed: state.isFailing is true");
  }

  return {
    ...createFakePermissionRequester("undetermined"),
    state,
    listPending: () => [...pending.values()],
    tapNotification(id) {
      const notification = pending.get(id);
      if (notification === undefined) throw new Error(`No pending notification has id "${id}"`);
      if (tapListener === null) launchPath = notification.path;
      else tapListener(notification.path);
    },
    async configureChannel(name) {
      state.channelName = name;
    },
    getPendingFingerprints: async () =>
      new Map([...pending].map(([id, notification]) => [id, getFingerprint(notification)])),
    async scheduleNotification(notification) {
      throwIfFailing();
      if (!pending.has(notification.id) && pending.size === MAX_PENDING_COUNT)
        throw new Error(`Cannot schedule "${notification.id}": ${pending.size} are pending`);
      pending.set(notification.id, notification);
    },
    async cancelNotification(id) {
      throwIfFailing();
      pending.delete(id);
    },
    subscribeToTaps(onTap) {
      tapListener = onTap;
      if (launchPath !== null) onTap(launchPath);
      launchPath = null;
      return () => {
        tapListener = null;
      };
    },
    setIsMuted(isMuted) {
      state.isMuted = isMuted;
    },
  };
}
