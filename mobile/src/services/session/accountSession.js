// One open account: its service context, its workers, and the triggers that start them.

import { createApiClient } from "@/api/client";
import { openDatabase } from "@/db/database";
import { ACCOUNT_MIGRATIONS } from "@/db/migrations";
import { getProperty } from "@/db/property.repository";
import { createDownloadWorker } from "@/services/download/downloadWorker";
import { enqueueMutation } from "@/services/sync/outbox.service";
import { DOWNLOAD_JOBS } from "@/services/sync/registry";
import { createSyncWorker, LAST_SYNCED_AT_KEY } from "@/services/sync/syncWorker";

import { getTokenKey } from "./deviceAccounts.service";
import { startPushSession } from "./pushSession";

const MILLISECONDS_PER_DAY = 86_400_000;

/** Reads the token when a request first needs it, so that a locked keychain only delays sync. */
function createTokenReader(secureStorage, storageName) {
  let token = null;
  return async () => (token ??= await secureStorage.get(getTokenKey(storageName)));
}

/** Calls `listener` at each 00:00 UTC, when revisions take effect. Returns the stop function. */
function subscribeToUtcMidnight(clock, listener) {
  let timer;
  function scheduleTimer() {
    const delayMs = MILLISECONDS_PER_DAY - (clock.now().getTime() % MILLISECONDS_PER_DAY);
    timer = setTimeout(() => {
      scheduleTimer();
      listener();
    }, delayMs);
  }
  scheduleTimer();
  return () => clearTimeout(timer);
}

/**
 * @param {object} options
 * @param {object} options.account A row of the device's `accounts` table.
 * @param {object} options.events The session manager's emitters.
 * @param {(error: import("@/api/apiError").ApiError) => void} options.onAccessError
 * @param {(profile: object) => Promise<void>} options.onProfile
 */
export async function openAccountSession(options) {
  const { adapters, clock, account, events, onAccessError, onProfile } = options;
  const { storageName } = account;
  const controller = new AbortController();
  let isPaused = account.needsSignIn;
  let unsubscribers = [];

  const canConnect = async () =>
    !isPaused && !controller.signal.aborted && (await adapters.network.isOnline());

  const context = {
    account: account.profile,
    database: await openDatabase(adapters.databases, storageName, ACCOUNT_MIGRATIONS),
    files: adapters.files.open(storageName),
    api: createApiClient({
      serverUrl: adapters.serverUrl,
      getToken: createTokenReader(adapters.secureStorage, storageName),
      signal: controller.signal,
      onAccessError(error) {
        isPaused = true;
        onAccessError(error);
      },
    }),
    push: adapters.push,
    unsentPushToken: null,
    clock,
    createId: () => adapters.ids.create(),
    openRevisionGetters: new Set(),
    notifyChanged: events.dataChanged.emit,
    reportDownloadProgress: (id, fraction) => events.downloadProgress.emit({ id, fraction }),
    dispatchMutation: (transaction, mutation) => enqueueMutation(context, transaction, mutation),
    requestFlush: () => sync.requestFlush(),
    requestSync: (request) => sync.requestSync(request),
    requestDownloads: () => downloads.request(),
    restartDownloads: () => downloads.restart(),
  };
  const downloads = createDownloadWorker({ context, jobs: DOWNLOAD_JOBS, canConnect });
  const sync = createSyncWorker({
    context,
    canConnect,
    onStatus: events.syncStatusChanged.emit,
    async onProfile({ user, organization }) {
      context.account = { user, organization };
      await onProfile(context.account);
    },
  });

  // Only an account has a session, so nothing is reported before sign-in or from the demo.
  const stopCrashReporting = adapters.crashReporter.start();

  function refreshDate() {
    context.notifyChanged(["Library"]);
    downloads.request();
  }

  function handleNetworkChange(isOnline) {
    events.syncStatusChanged.emit({ isOnline });
    if (isOnline) sync.requestSync({ clearDelays: true });
  }

  async function handleForeground() {
    // Timers and network events do not fire while the app is suspended.
    context.notifyChanged(["Library"]);
    sync.requestSync();
    events.syncStatusChanged.emit({ isOnline: await adapters.network.isOnline() });
  }

  function removeTriggers() {
    unsubscribers.forEach((unsubscribe) => unsubscribe());
    unsubscribers = [];
  }

  return {
    storageName,
    context,

    /** Subscribes to the triggers of a visible app, and starts a sync without waiting for it. */
    async start() {
      removeTriggers();
      unsubscribers = [
        adapters.network.subscribe(handleNetworkChange),
        adapters.appState.onForeground(handleForeground),
        subscribeToUtcMidnight(clock, refreshDate),
        startPushSession({
          context,
          appState: adapters.appState,
          onPermission: events.notificationPermissionChanged.emit,
        }),
      ];
      events.syncStatusChanged.emit({
        isOnline: await adapters.network.isOnline(),
        lastSyncedAt: await getProperty(context.database, LAST_SYNCED_AT_KEY),
      });
      // The device may have reconnected while the app was not running.
      sync.requestSync({ clearDelays: true });
      downloads.request();
    },

    async waitUntilIdle() {
      await sync.waitUntilIdle();
      await downloads.waitUntilIdle();
      await sync.waitUntilIdle();
    },

    /** Aborts every request and waits for the workers. The database stays open. */
    async stop() {
      removeTriggers();
      controller.abort();
      await Promise.all([sync.stop(), downloads.stop()]);
      await stopCrashReporting();
    },
  };
}
