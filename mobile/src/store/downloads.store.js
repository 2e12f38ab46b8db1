// The progress of running downloads, by revision or course id. Their states are in SQLite.

import { createSlice } from "@reduxjs/toolkit";

export const downloadsSlice = createSlice({
  name: "downloads",
  initialState: {},
  reducers: {
    updateProgress(state, { payload: { id, fraction } }) {
      if (fraction === null) {
        delete state[id];
      } else {
        state[id] = fraction;
      }
    },
  },
});

/** Returns a fraction from 0 to 1, or undefined when no transfer runs. */
export const selectDownloadProgress = (state, id) => state.downloads[id];

export const selectAllDownloadProgress = (state) => state.downloads;

/** Dispatches whole percents only, so selectors run a hundred times and not once a chunk. */
export function reportDownloadProgress({ id, fraction }) {
  return (dispatch, getState) => {
    const rounded = fraction === null ? null : Math.min(Math.floor(fraction * 100) / 100, 1);
    if (rounded !== selectDownloadProgress(getState(), id)) {
      dispatch(downloadsSlice.actions.updateProgress({ id, fraction: rounded }));
    }
  };
}
