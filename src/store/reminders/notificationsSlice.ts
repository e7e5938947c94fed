import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

import type { PermissionStatus } from "@/services/permission";

/** The notification service's last answers. It is not stored. */
interface NotificationsState {
  /** Null until the service has answered. */
  permission: PermissionStatus | null;
  hasSchedulingFailed: boolean;
}

const INITIAL_STATE: NotificationsState = { permission: null, hasSchedulingFailed: false };

export const notificationsSlice = createSlice({
  name: "notifications",
  initialState: INITIAL_STATE,
  reducers: {
    setNotificationPermission(state, action: PayloadAction<PermissionStatus>) {
      state.permission = action.payload;
    },
    setHasSchedulingFailed(state, action: PayloadAction<boolean>) {
      state.hasSchedulingFailed = action.payload;
    },
  },
});

export const { setHasSchedulingFailed, setNotificationPermission } = notificationsSlice.actions;
