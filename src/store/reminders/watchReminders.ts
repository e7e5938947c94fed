import type { LocalNotification } from "@/services/notifications/NotificationService";
import type { PermissionStatus } from "@/services/permission";

import type { AppThunk } from "../types";
import { watchProjection } from "../watchProjection";
import { deriveNotifications, selectNotificationInputs } from "./deriveNotifications";
import { setHasSchedulingFailed, setNotificationPermission } from "./notificationsSlice";
import { reconcileNotifications } from "./reconcileNotifications";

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
