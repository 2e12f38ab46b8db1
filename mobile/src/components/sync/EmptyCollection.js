// An empty list means "nothing is assigned" only after the first pull. Until then it is loading,
// or waiting for a connection.
import { useDispatch, useSelector } from "react-redux";

import { EmptyState, SkeletonList } from "@/components/ui";
import { t } from "@/i18n";
import { selectSyncStatus, syncNow } from "@/store/sync.store";

/** Takes the props of EmptyState. */
export function EmptyCollection(props) {
  const dispatch = useDispatch();
  const { isOnline, hasPullError, lastSyncedAt } = useSelector(selectSyncStatus);
  const action = { actionLabel: t("sync.checkAgain"), onAction: () => dispatch(syncNow()) };

  if (lastSyncedAt) return <EmptyState {...action} {...props} />;
  if (isOnline && !hasPullError) return <SkeletonList />;
  return (
    <EmptyState
      icon="cloud-offline"
      accent="slate"
      title={t("sync.notLoaded")}
      hint={t("sync.notLoadedHint")}
      {...action}
    />
  );
}
