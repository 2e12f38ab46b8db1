// The sync status.

import { createSlice } from "@reduxjs/toolkit";

import { createLoggedThunk } from "@/store/createLoggedThunk";

const INITIAL_STATUS = {
  isOnline: true,
  isCellular: false,
  isSyncing: false,
  /** When every collection was last pulled. Null until the first pull. */
  lastSyncedAt: null,
  hasPullError: false,
};

/** A sync that the user asked for. It resolves after the pull; downloads go on. */
export const syncNow = createLoggedThunk("sync/now", async (_, { extra }) => {
  await extra.sessionManager.getContext()?.requestSync({ clearDelays: true });
});

export const syncSlice = createSlice({
  name: "sync",
  initialState: INITIAL_STATUS,
  reducers: {
    updateStatus(state, { payload }) {
      Object.assign(state, payload);
    },
    resetStatus: () => INITIAL_STATUS,
  },
});

export const selectSyncStatus = (state) => state.sync;

/** Whether automatic downloads are deferred until the device is on Wi-Fi. */
export const selectIsWifiRequired = (state) => state.settings.isWifiOnly && state.sync.isCellular;
