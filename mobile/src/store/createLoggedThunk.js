// Redux Toolkit turns a thunk's error into a rejected action, and keeps no other record of it.

import { createAsyncThunk } from "@reduxjs/toolkit";

import { logError } from "@/utils/logError";

/** Like `createAsyncThunk`, but an error that `createPayload` throws is also logged under `type`. */
export function createLoggedThunk(type, createPayload) {
  return createAsyncThunk(type, async (argument, thunkApi) => {
    try {
      return await createPayload(argument, thunkApi);
    } catch (error) {
      logError(type, error);
      throw error;
    }
  });
}
