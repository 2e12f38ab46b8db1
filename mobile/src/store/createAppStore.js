// Builds the Redux store and connects it to the session manager's events.

import { combineSlices, configureStore } from "@reduxjs/toolkit";

import { getSessionManager } from "@/services/session/sessionManager";
import { accountSlice } from "@/store/account.store";
import { downloadsSlice, reportDownloadProgress } from "@/store/downloads.store";
import { notificationsSlice } from "@/store/notifications.store";
import { serviceApi } from "@/store/serviceApi";
import { settingsSlice } from "@/store/settings.store";
import { syncSlice } from "@/store/sync.store";

function subscribeToSession({ dispatch }, { events }) {
  events.accountChanged.subscribe((account) =>
    dispatch(accountSlice.actions.updateAccount(account)),
  );
  events.contextChanged.subscribe(() => {
    // No cached row of one account may reach the next.
    dispatch(serviceApi.util.resetApiState());
    dispatch(syncSlice.actions.resetStatus());
  });
  events.dataChanged.subscribe((tags) => dispatch(serviceApi.util.invalidateTags(tags)));
  events.syncStatusChanged.subscribe((status) => dispatch(syncSlice.actions.updateStatus(status)));
  events.downloadProgress.subscribe((progress) => dispatch(reportDownloadProgress(progress)));
  events.notificationPermissionChanged.subscribe((isGranted) =>
    dispatch(notificationsSlice.actions.updatePermission(isGranted)),
  );
}

export function createAppStore(adapters) {
  const sessionManager = getSessionManager(adapters);
  const store = configureStore({
    reducer: combineSlices(
      accountSlice,
      downloadsSlice,
      notificationsSlice,
      settingsSlice,
      syncSlice,
      serviceApi,
    ),
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: { sessionManager, adapters } },
        // These development checks walk the whole state, with its thousands of pages, on each action.
        immutableCheck: false,
        serializableCheck: false,
      }).concat(serviceApi.middleware),
    // The sign-in action carries the password.
    devTools: false,
  });
  subscribeToSession(store, sessionManager);
  return store;
}
