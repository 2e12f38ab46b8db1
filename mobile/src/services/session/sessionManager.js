// Owns the device's database and the open account or demo. Sign-in, sign-out and restoring go
// through one queue, so that the store and the background task can call them at any time.

import pLimit from "p-limit";

import { getActiveAccount, markNeedsSignIn, updateProfile } from "@/db/account.repository";
import { openDatabase } from "@/db/database";
import { DEVICE_MIGRATIONS } from "@/db/migrations/device";
import { openAccountSession } from "@/services/session/accountSession";
import { deleteDemoStorage, openDemoSession } from "@/services/session/demoSession";
import {
  deleteExpiredAccounts,
  getSignOutNotice,
  getTokenKey,
  storeSignIn,
  storeSignOut,
} from "@/services/session/deviceAccounts.service";
import { requestToken, revokeToken } from "@/services/session/login.service";
import { countUnsentItems } from "@/services/session/unsentItems.service";
import { readSettings } from "@/services/settings.service";
import { createEmitter } from "@/utils/emitter";
import { logError } from "@/utils/logError";

const SYSTEM_CLOCK = { now: () => new Date() };

function createSessionManager(adapters) {
  const clock = adapters.clock ?? SYSTEM_CLOCK;
  const enqueue = pLimit(1);
  const events = {
    /** `{ status, isDemo, user, organization, needsSignIn, signOutReason, retainedUntil }`, or a part. */
    accountChanged: createEmitter(),
    /** The open account's context, or null, each time it is replaced. */
    contextChanged: createEmitter(),
    /** The query tags whose data changed. */
    dataChanged: createEmitter(),
    syncStatusChanged: createEmitter(),
    downloadProgress: createEmitter(),
    notificationPermissionChanged: createEmitter(),
  };
  let device = null;
  let session = null;

  async function openDevice() {
    device ??= {
      adapters,
      clock,
      database: await openDatabase(adapters.databases, "device", DEVICE_MIGRATIONS),
    };
    return device;
  }

  async function emitAccount() {
    const isDemo = Boolean(session?.isDemo);
    const account = isDemo
      ? { profile: session.context.account }
      : await getActiveAccount(device.database, adapters.serverUrl);
    const notice = await getSignOutNotice(device);
    events.accountChanged.emit({
      status: account ? "signedIn" : "signedOut",
      isDemo,
      // A sign-out leaves the last profile in place, for the screens that are still unmounting.
      ...account?.profile,
      needsSignIn: account?.needsSignIn ?? false,
      signOutReason: notice?.reason ?? null,
      retainedUntil: notice?.retainedUntil ?? null,
    });
  }

  async function openSession(account) {
    const openedSession = await openAccountSession({
      adapters,
      clock,
      account,
      events,
      getSettings: () => readSettings(device.database),
      onAccessError(error) {
        // Not awaited: ending the session waits for the worker that reports the error.
        enqueue(handleAccessError, openedSession, error).catch((cause) =>
          logError("handleAccessError", cause),
        );
      },
      async onProfile(profile) {
        await updateProfile(device.database, account.storageName, profile);
        events.accountChanged.emit(profile);
      },
    });
    session = openedSession;
    events.contextChanged.emit(session.context);
  }

  async function closeSession() {
    const closingSession = session;
    await closingSession.stop();
    session = null;
    events.contextChanged.emit(null);
    await closingSession.context.database.close();
  }

  async function endSession(reason) {
    const { storageName, context } = session;
    const hasUnsentItems = (await countUnsentItems(context)) > 0;
    await storeSignOut(device, storageName, { reason, hasUnsentItems });
    await emitAccount();
    await session.stop();
    // A form that the sign-out unmounted may have saved itself meanwhile.
    if (!hasUnsentItems && (await countUnsentItems(context)) > 0) {
      await storeSignOut(device, storageName, { reason, hasUnsentItems: true });
    }
    await closeSession();
    await adapters.secureStorage.remove(getTokenKey(storageName));
    await deleteExpiredAccounts(device);
    await adapters.push.dismissAll();
  }

  async function handleAccessError(failedSession, error) {
    if (failedSession !== session) return;
    if (error.status === 401) {
      await markNeedsSignIn(device.database, session.storageName);
      await emitAccount();
    } else {
      await endSession(error.code);
    }
  }

  async function openActiveSession() {
    await deleteExpiredAccounts(await openDevice());
    const account = await getActiveAccount(device.database, adapters.serverUrl);
    if (account && !session) await openSession(account);
  }

  async function restore() {
    await openActiveSession();
    // A demo that was open when the app was killed has left its store behind.
    if (!session?.isDemo) await deleteDemoStorage(adapters);
    await session?.start();
    await emitAccount();
  }

  async function signIn(credentials) {
    await openActiveSession();
    const login = await requestToken(adapters, credentials);
    // A session is still open when the user signs in again after a 401.
    if (session?.context.account.user.id === login.user.id) {
      await closeSession();
    } else if (session) {
      await endSession("user");
    }
    await openSession(await storeSignIn(device, login));
    await session.start();
    await emitAccount();
  }

  async function signOut() {
    if (!session) return;
    // An unreadable keychain must not prevent the sign-out.
    const token = await session.context.api
      .getToken()
      .catch((error) => logError("getToken", error));
    await endSession("user");
    if (token) await revokeToken(adapters, token);
  }

  async function startDemo() {
    await openActiveSession();
    if (session) throw new Error("the demo cannot start while a session is open");
    session = await openDemoSession({ adapters, clock, events });
    events.contextChanged.emit(session.context);
    try {
      await session.load();
      await session.start();
    } catch (error) {
      await exitDemo();
      throw error;
    }
    await emitAccount();
  }

  async function exitDemo() {
    if (!session?.isDemo) return;
    // The screens unmount while their store is still open.
    events.accountChanged.emit({ status: "signedOut", isDemo: false });
    await closeSession();
    await emitAccount();
    await deleteDemoStorage(adapters);
  }

  async function close() {
    if (session) await closeSession();
    await device?.database.close();
    device = null;
  }

  async function waitUntilIdle() {
    await (await enqueue(() => session))?.waitUntilIdle();
    // An access error that the workers met is still in the queue.
    await enqueue(() => {});
  }

  return {
    events,
    /** Opens the account that was signed in, with no network, and starts its sync. */
    restore: () => enqueue(restore),
    signIn: (credentials) => enqueue(signIn, credentials),
    signOut: () => enqueue(signOut),
    startDemo: () => enqueue(startDemo),
    exitDemo: () => enqueue(exitDemo),
    /** Closes the databases and leaves the account signed in. */
    close: () => enqueue(close),
    waitUntilIdle,
    getDeviceDatabase: async () => (device ?? (await enqueue(openDevice))).database,
    /** Returns the service context of the open account, or null. */
    getContext: () => session?.context ?? null,

    /** One whole sync with its downloads, for a process that may have no view and no store. */
    async runBackgroundSync() {
      await enqueue(openActiveSession);
      await session?.context.requestSync();
      await waitUntilIdle();
    },
  };
}

const managerByAdapters = new WeakMap();

/**
 * Returns the one manager of `adapters`. The background task can run in the visible app's process,
 * and the two must share one connection and one flush.
 */
export function getSessionManager(adapters) {
  if (!managerByAdapters.has(adapters)) {
    managerByAdapters.set(adapters, createSessionManager(adapters));
  }
  return managerByAdapters.get(adapters);
}
