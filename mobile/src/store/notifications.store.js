// The notification permission, and the taps on notifications.

import { createAsyncThunk, createSlice } from "@reduxjs/toolkit";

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

export const openNotificationSettings = createAsyncThunk(
  "notifications/openSettings",
  (_, { extra }) => extra.adapters.push.openSettings(),
);

/** Calls `listener` with the target of each tap. Dispatching it returns the unsubscribe function. */
export function subscribeToNotificationTaps(listener) {
  return (dispatch, getState, { adapters }) => adapters.push.onOpen(listener);
}
