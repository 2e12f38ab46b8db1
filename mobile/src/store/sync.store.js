// The sync status, and the list of unsent items.

import { createAsyncThunk, createSlice } from "@reduxjs/toolkit";

import {
  discardUnsentItem,
  listUnsentItems,
  retryUnsentItem,
} from "@/services/sync/unsentItems.service";
import { createQueryFn, serviceApi } from "@/store/serviceApi";

const INITIAL_STATUS = {
  isOnline: true,
  isSyncing: false,
  /** When every collection was last pulled. Null until the first pull. */
  lastSyncedAt: null,
  hasPullError: false,
};

/** A sync that the user asked for. It resolves after the pull; downloads go on. */
export const syncNow = createAsyncThunk("sync/now", async (_, { extra }) => {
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

export const outboxApi = serviceApi.injectEndpoints({
  endpoints: (build) => ({
    getUnsentItems: build.query({
      queryFn: createQueryFn(listUnsentItems),
      providesTags: ["Outbox"],
    }),
    retryUnsentItem: build.mutation({ queryFn: createQueryFn(retryUnsentItem) }),
    discardUnsentItem: build.mutation({ queryFn: createQueryFn(discardUnsentItem) }),
  }),
});

export const { useGetUnsentItemsQuery, useRetryUnsentItemMutation, useDiscardUnsentItemMutation } =
  outboxApi;
