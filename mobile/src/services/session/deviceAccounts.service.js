// What the device keeps for each account (a database, a file directory and a token), and for how
// long. `device` is `{ database, adapters, clock }`, with the device's own database.

import {
  activateAccount,
  deactivateAccount,
  deleteAccount,
  ensureAccount,
  listExpiredStorageNames,
} from "@/db/account.repository";
import { getProperty, setProperty } from "@/db/property.repository";

export const DISABLED_RETENTION_MS = 7 * 24 * 60 * 60 * 1000;

const SIGN_OUT_NOTICE_KEY = "signOutNotice";

/** @typedef {{reason: "disabled" | "device_revoked", retainedUntil: string | null}} SignOutNotice */

export function getTokenKey(storageName) {
  return `token.${storageName}`;
}

/** Stores a successful sign-in, and returns the account. It has its earlier data, if any was kept. */
export async function storeSignIn({ database, adapters }, { token, user, organization }) {
  const account = await ensureAccount(database, {
    storageName: `account-${adapters.ids.create()}`,
    serverUrl: adapters.serverUrl,
    profile: { user, organization },
  });
  await adapters.secureStorage.set(getTokenKey(account.storageName), token);
  await database.transaction(async (transaction) => {
    await activateAccount(transaction, account.storageName);
    await setProperty(transaction, SIGN_OUT_NOTICE_KEY, null);
  });
  return { ...account, needsSignIn: false };
}

/**
 * Records the sign-out before anything is deleted, so that a deletion that is interrupted finishes
 * at the next start.
 * @param {{reason: "user" | "disabled" | "device_revoked", hasUnsentItems: boolean}} signOut
 */
export async function storeSignOut(device, storageName, { reason, hasUnsentItems }) {
  const nowMs = device.clock.now().getTime();
  const retainedUntil =
    reason === "disabled" ? new Date(nowMs + DISABLED_RETENTION_MS).toISOString() : null;
  const isKept = reason === "disabled" || (reason === "user" && hasUnsentItems);
  // The epoch is in the past even if the clock is set back.
  const deleteAfter = isKept ? retainedUntil : new Date(0).toISOString();
  const notice = reason === "user" ? null : { reason, retainedUntil };
  await device.database.transaction(async (transaction) => {
    await deactivateAccount(transaction, storageName, deleteAfter);
    await setProperty(transaction, SIGN_OUT_NOTICE_KEY, notice);
  });
}

export async function deleteExpiredAccounts({ database, adapters, clock }) {
  for (const storageName of await listExpiredStorageNames(database, clock.now().toISOString())) {
    await adapters.secureStorage.remove(getTokenKey(storageName));
    await adapters.files.remove(storageName);
    await adapters.databases.remove(storageName);
    await deleteAccount(database, storageName);
  }
}

/**
 * Returns why the server ended the last session, while that is still worth saying.
 * @returns {Promise<SignOutNotice | null>}
 */
export async function getSignOutNotice({ database, clock }) {
  const notice = await getProperty(database, SIGN_OUT_NOTICE_KEY);
  const isExpired = notice?.retainedUntil && notice.retainedUntil <= clock.now().toISOString();
  return isExpired ? null : notice;
}
