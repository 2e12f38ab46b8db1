// The device's settings.

import { createAsyncThunk, createSlice, isAnyOf } from "@reduxjs/toolkit";

import { DEFAULT_SETTINGS, readSettings, writeSettings } from "@/services/settings.service";
import { createLoggedThunk } from "@/store/createLoggedThunk";

export const loadSettings = createAsyncThunk("settings/load", async (_, { extra }) =>
  readSettings(await extra.sessionManager.getDeviceDatabase()),
);

/** Takes the settings that change. The state follows once they are stored. */
export const updateSettings = createLoggedThunk("settings/update", async (changes, { extra }) => {
  await writeSettings(await extra.sessionManager.getDeviceDatabase(), changes);
  return changes;
});

/** Also stops or resumes the downloads that the setting concerns. */
export const updateWifiOnly = createAsyncThunk(
  "settings/updateWifiOnly",
  async (isWifiOnly, { dispatch, extra }) => {
    await dispatch(updateSettings({ isWifiOnly })).unwrap();
    extra.sessionManager.getContext()?.restartDownloads();
  },
);

export const settingsSlice = createSlice({
  name: "settings",
  initialState: DEFAULT_SETTINGS,
  reducers: {},
  extraReducers: (builder) =>
    builder.addMatcher(
      isAnyOf(loadSettings.fulfilled, updateSettings.fulfilled),
      (state, { payload }) => ({ ...state, ...payload }),
    ),
});

export const selectSettings = (state) => state.settings;
