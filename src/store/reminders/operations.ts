import type { LocalNotification } from "@/services/notifications/NotificationService";
import type { PermissionStatus } from "@/services/permission";

import type { AppThunk } from "../types";
import { watchProjection } from "../watchProjection";
import { deriveNotifications, selectNotificationInputs } from "./deriveNotifications";
import { setHasSchedulingFailed, setNotificationPermission } from "./notificationsSlice";
import { reconcileNotifications } from "./reconcileNotifications";
import { type ReminderKind, updateReminders } from "./slice";

export function requestNotificationPermission(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { notifications }) => {
    // A failed request counts as unanswered, so the Reminders screen offers it again.
    const permission = await notifications.requestPermission().catch(() => "undetermined" as const);
    dispatch(setNotificationPermission(permission));
  };
}

export function switchReminder(kind: ReminderKind, isOn: boolean): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    if (isOn && getState().notifications.permission !== "granted")
      await dispatch(requestNotificationPermission());
    dispatch(updateReminders({ [`${kind}On`]: isOn }));
  };
}

interface Schedule {
  channelName: string;
  expected: LocalNotification[];
  /** Part of the value, so that an unchanged schedule is applied again once it is permitted. */
  knownPermission: PermissionStatus | null;
}

function applySchedule({ channelName, expected }: Schedule): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { clock, notifications }) => {
    try {
      await notifications.configureChannel(channelName);
      const permission = await notifications.getPermission();
      dispatch(setNotificationPermission(permission));
      await reconcileNotifications(
        notifications,
        permission === "granted" ? expected : [],
        clock.getNowMs(),
      );
      dispatch(setHasSchedulingFailed(false));
    } catch (error) {
      dispatch(setHasSchedulingFailed(true));
      throw error;
    }
  };
}

export const watchReminders = watchProjection<Schedule>({
  selectInputs: (state) => [...selectNotificationInputs(state), state.notifications.permission],
  deriveValue: (context) => ({
    channelName: context.t("reminders.title"),
    expected: deriveNotifications(context),
    knownPermission: context.state.notifications.permission,
  }),
  applyValue: applySchedule,
});
