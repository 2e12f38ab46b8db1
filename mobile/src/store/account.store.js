// Who is signed in. The session manager decides; this slice mirrors it for screens.

import { createAsyncThunk, createSlice } from "@reduxjs/toolkit";

import { SignInError } from "@/services/session/login.service";
import { createLoggedThunk } from "@/store/createLoggedThunk";
import { loadSettings } from "@/store/settings.store";
import { logError } from "@/utils/logError";

export const restoreSession = createLoggedThunk(
  "account/restore",
  async (_, { dispatch, extra }) => {
    await dispatch(loadSettings()).unwrap();
    await extra.sessionManager.restore();
  },
);

export const signIn = createAsyncThunk(
  "account/signIn",
  async (credentials, { extra, rejectWithValue }) => {
    try {
      return await extra.sessionManager.signIn(credentials);
    } catch (error) {
      if (error instanceof SignInError) {
        return rejectWithValue({ code: error.code, retryAfterSeconds: error.retryAfterSeconds });
      }
      logError("account/signIn", error);
      return rejectWithValue({ code: "device_failure" });
    }
  },
);

/** Returns the address of the server's page that e-mails a password link. */
export const getPasswordResetUrl = (organizationCode) => (_dispatch, _getState, extra) =>
  `${extra.adapters.serverUrl}/account/password/forgot/?organization=${encodeURIComponent(organizationCode.trim())}`;

export const signOut = createLoggedThunk("account/signOut", (_, { extra }) =>
  extra.sessionManager.signOut(),
);

export const startDemo = createLoggedThunk("account/startDemo", (_, { extra }) =>
  extra.sessionManager.startDemo(),
);

export const exitDemo = createLoggedThunk("account/exitDemo", (_, { extra }) =>
  extra.sessionManager.exitDemo(),
);

export const accountSlice = createSlice({
  name: "account",
  initialState: {
    /** @type {"restoring" | "signedOut" | "signedIn" | "failed"} */
    status: "restoring",
    /** The open session is the demo. Its status is "signedIn". */
    isDemo: false,
    user: null,
    organization: null,
    /** The server answered 401. The outbox is paused, and manuals stay readable. */
    needsSignIn: false,
    /** @type {"disabled" | "device_revoked" | null} */
    signOutReason: null,
    /** When a disabled account's data is deleted. */
    retainedUntil: null,
  },
  reducers: {
    updateAccount: (state, { payload }) => ({ ...state, ...payload }),
  },
  extraReducers: (builder) =>
    builder.addCase(restoreSession.rejected, (state) => {
      state.status = "failed";
    }),
});

export const selectAccount = (state) => state.account;
