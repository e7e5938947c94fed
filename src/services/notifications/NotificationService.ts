import type { Unsubscribe } from "@/lib/emitter";

import type { PermissionRequester } from "../permission";

/** iOS keeps this many pending notifications per app. A repeating one counts once. */
export const MAX_PENDING_COUNT = 64;

/** A time on the phone's clock, which stays the same across a daylight saving change. */
export interface TimeOfDay {
  hour: number;
  minute: number;
  /** Android fixes the next alarm as an instant, so a new offset must change the fingerprint. */
  zoneOffsetMinutes: number;
}

/** `weekday` 0 is Sunday, and `monthIndex` 0 is January. */
export type NotificationTrigger =
  | { type: "date"; timeMs: number }
  | ({ type: "weekly"; weekday: number } & TimeOfDay)
  | ({ type: "yearly"; monthIndex: number; day: number } & TimeOfDay);

export function hasFutureOccurrence(trigger: NotificationTrigger, nowMs: number): boolean {
  return trigger.type !== "date" || trigger.timeMs > nowMs;
}

export interface LocalNotification {
  id: string;
  title: string;
  body: string;
  /** The deep link path that a tap opens, such as `/practice`. */
  path: string;
  trigger: NotificationTrigger;
}

/** Returns a text that changes whenever `notification` has to be scheduled again. */
export function getFingerprint(notification: LocalNotification): string {
  return JSON.stringify(notification);
}

export interface NotificationService extends PermissionRequester {
  /** Creates or renames Android's channel, which must exist before the permission prompt. */
  configureChannel: (name: string) => Promise<void>;
  /** Returns each pending notification's fingerprint by id, or undefined for an earlier launch's. */
  getPendingFingerprints: () => Promise<Map<string, string | undefined>>;
  /** Replaces a pending notification that has the same id. */
  scheduleNotification: (notification: LocalNotification) => Promise<void>;
  cancelNotification: (id: string) => Promise<void>;
  /** Reports the `path` of each tapped notification once, also of the one that launched the app. */
  subscribeToTaps: (onTap: (path: string) => void) => Unsubscribe;
  /** While muted, a notification that reaches the open app is listed without a banner or sound. */
  setIsMuted: (isMuted: boolean) => void;
}
