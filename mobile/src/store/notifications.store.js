// The notification permission, and the taps on notifications.

import { createSlice } from "@reduxjs/toolkit";

import { createLoggedThunk } from "@/store/createLoggedThunk";

export const notificationsSlice = createSlice({
  name: "notifications",
  initialState: {
    /** @type {"unknown" | "granted" | "denied"} Unknown until the user has answered the prompt. */
    permission: "unknown",
  },
  reducers: {
    updatePermission(state, { payload: isGranted }) {
      state.permission = isGranted ? "granted" : "denied";
    },
  },
});

export const selectNotificationPermission = (state) => state.notifications.permission;

export const openNotificationSettings = createLoggedThunk(
  "notifications/openSettings",
  (_, { extra }) => extra.adapters.push.openSettings(),
);

/** Calls `listener` with the target of each tap. Dispatching it returns the unsubscribe function. */
export function subscribeToNotificationTaps(listener) {
  return (_dispatch, _getState, { adapters }) => adapters.push.onOpen(listener);
}
