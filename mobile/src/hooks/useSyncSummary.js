// The sync status and the outbox, reduced to the one state that the user sees.
import { useSelector } from "react-redux";

import { selectAccount } from "@/store/account.store";
import { useListOutboxQuery } from "@/store/outbox.store";
import { selectSyncStatus } from "@/store/sync.store";

export function hasSendError(outboxItem) {
  return outboxItem.state === "error" || outboxItem.state === "failed";
}

/** Such an item can leave the outbox by the user's choice, without being delivered. */
function isAwaitingUser(outboxItem) {
  return outboxItem.state === "failed" || outboxItem.state === "conflict";
}

// In order of precedence. "synced" needs an empty outbox and a successful last pull.
function getSyncState({ errorCount, unsentCount, needsSignIn, isOutboxUnreadable, status }) {
  if (errorCount > 0) return "error";
  if (unsentCount > 0) return "queued";
  if (!status.isOnline) return "offline";
  if (needsSignIn || isOutboxUnreadable || status.hasPullError) return "stale";
  return status.lastSyncedAt ? "synced" : "syncing";
}

export function useSyncSummary() {
  const status = useSelector(selectSyncStatus);
  const { needsSignIn } = useSelector(selectAccount);
  const { data: outboxItems = [], isLoading, isError: isOutboxUnreadable } = useListOutboxQuery();
  const unsentCount = outboxItems.length;
  const errorCount = outboxItems.filter(hasSendError).length;
  const state = getSyncState({ errorCount, unsentCount, needsSignIn, isOutboxUnreadable, status });
  const needsDecision = outboxItems.some(isAwaitingUser);
  return { ...status, state, unsentCount, errorCount, needsDecision, needsSignIn, isLoading };
}
