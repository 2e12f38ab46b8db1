// One open account: its service context, its workers, and the triggers that start them.

import { getAssignments } from "@/api/account.api";
import { ApiError } from "@/api/apiError";
import { createApiClient } from "@/api/client";
import { getProperty } from "@/db/property.repository";
import { createDeviceStatusJob } from "@/services/deviceStatus.service";
import { getTokenKey } from "@/services/session/deviceAccounts.service";
import { openLocalContext } from "@/services/session/localContext";
import { startPushSession } from "@/services/session/pushSession";
import { enqueueMutation } from "@/services/sync/outbox.service";
import { createSyncWorker, LAST_SYNCED_AT_KEY } from "@/services/sync/syncWorker";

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
 * @param {() => Promise<object>} options.getSettings
 * @param {(error: import("@/api/apiError").ApiError) => void} options.onAccessError
 * @param {(profile: object) => Promise<void>} options.onProfile
 */
export async function openAccountSession(options) {
  const { adapters, clock, account, events, getSettings, onAccessError, onProfile } = options;
  const { storageName } = account;
  const controller = new AbortController();
  let isPaused = account.needsSignIn;
  let unsubscribers = [];

  const canConnect = async () =>
    !isPaused && !controller.signal.aborted && (await adapters.network.isOnline());

  const isWifiRequired = async () =>
    (await getSettings()).isWifiOnly && (await adapters.network.isCellular());

  const { context, downloads } = await openLocalContext({
    adapters,
    clock,
    events,
    storageName,
    canConnect,
    isWifiRequired,
    finalJobs: [createDeviceStatusJob()],
  });
  Object.assign(context, {
    account: account.profile,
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
    dispatchMutation: (transaction, mutation) => enqueueMutation(context, transaction, mutation),
    requestFlush: () => sync.requestFlush(),
    requestSync: (request) => sync.requestSync(request),
  });
  const sync = createSyncWorker({
    context,
    canConnect,
    onBlocked: checkRevocation,
    onStatus: events.syncStatusChanged.emit,
    async onProfile({ user, organization }) {
      context.account = { user, organization };
      await onProfile(context.account);
    },
  });

  // Only an account has a session, so nothing is reported before sign-in or from the demo.
  const stopCrashReporting = adapters.crashReporter.start();

  /** The one request of a paused session: a lost device must still learn that it was revoked. */
  async function checkRevocation() {
    if (!isPaused || !(await adapters.network.isOnline())) return;
    try {
      await getAssignments(context.api);
    } catch (error) {
      // `onAccessError` has handled a refusal, and the next sync repeats a failed request.
      if (!(error instanceof ApiError)) throw error;
    }
  }

  function refreshDate() {
    context.notifyChanged(["Library"]);
    downloads.request();
  }

  function handleNetworkChange(isOnline) {
    events.syncStatusChanged.emit({ isOnline });
    if (isOnline) sync.requestSync({ clearDelays: true });
  }

  /** The restart applies the download policy to the new connection, in the middle of a manual too. */
  function handleCellularChange(isCellular) {
    events.syncStatusChanged.emit({ isCellular });
    downloads.restart();
  }

  async function emitNetworkStatus() {
    events.syncStatusChanged.emit({
      isOnline: await adapters.network.isOnline(),
      isCellular: await adapters.network.isCellular(),
    });
  }

  async function handleForeground() {
    // Timers and network events do not fire while the app is suspended.
    context.notifyChanged(["Library"]);
    sync.requestSync();
    await emitNetworkStatus();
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
        adapters.network.subscribeToCellular(handleCellularChange),
        adapters.appState.onForeground(handleForeground),
        subscribeToUtcMidnight(clock, refreshDate),
        startPushSession({
          context,
          appState: adapters.appState,
          onPermission: events.notificationPermissionChanged.emit,
        }),
      ];
      await emitNetworkStatus();
      events.syncStatusChanged.emit({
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
