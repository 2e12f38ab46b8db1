// Stands in for an item that a link names and the device lacks. A notification can arrive before
// its item, so this syncs once before it says that the item is gone.
import { useEffect, useState } from "react";
import { useDispatch, useSelector } from "react-redux";

import { NotLoadedState } from "@/components/sync/EmptyCollection";
import { EmptyState, ErrorState, ScreenContent, SkeletonList } from "@/components/ui";
import { selectAccount } from "@/store/account.store";
import { selectSyncStatus, syncNow } from "@/store/sync.store";

/** `query` is the store query that lacks the item. Other props go to EmptyState. */
export function MissingItem({ query, ...props }) {
  const dispatch = useDispatch();
  const { needsSignIn } = useSelector(selectAccount);
  const { isOnline, hasPullError } = useSelector(selectSyncStatus);
  const [hasSynced, setHasSynced] = useState(false);

  useEffect(() => {
    dispatch(syncNow()).then(() => setHasSynced(true));
  }, [dispatch]);

  function renderState() {
    if (query.isError) return <ErrorState onRetry={query.refetch} />;
    if (!hasSynced || query.isFetching) return <SkeletonList rowCount={3} />;
    if (!isOnline || hasPullError || needsSignIn) return <NotLoadedState />;
    return <EmptyState accent="slate" {...props} />;
  }

  return <ScreenContent>{renderState()}</ScreenContent>;
}
