import type { AppThunk } from "../types";
import { setNotificationPermission } from "./notificationsSlice";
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
