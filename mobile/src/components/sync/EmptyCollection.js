// An empty list means "nothing is assigned" only after the first pull. Until then it is loading,
// or waiting for a connection.
import { useDispatch, useSelector } from "react-redux";

import { EmptyState, SkeletonList } from "@/components/ui";
import { t } from "@/i18n";
import { selectSyncStatus, syncNow } from "@/store/sync.store";

function EmptyStateWithSync(props) {
  const dispatch = useDispatch();
  return (
    <EmptyState
      actionLabel={t("sync.checkAgain")}
      onAction={() => dispatch(syncNow())}
      {...props}
    />
  );
}

export function NotLoadedState() {
  return (
    <EmptyStateWithSync
      icon="cloud-offline"
      accent="slate"
      title={t("sync.notLoaded")}
      hint={t("sync.notLoadedHint")}
    />
  );
}

/** Takes the props of EmptyState. */
export function EmptyCollection(props) {
  const { isOnline, hasPullError, lastSyncedAt } = useSelector(selectSyncStatus);
  if (lastSyncedAt) return <EmptyStateWithSync {...props} />;
  return isOnline && !hasPullError ? <SkeletonList /> : <NotLoadedState />;
}
