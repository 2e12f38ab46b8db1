// The one sync problem that needs the user, under the header of a tab screen.
import { useRouter } from "expo-router";
import { useDispatch } from "react-redux";

import { Banner } from "@/components/ui";
import { useSyncSummary } from "@/hooks/useSyncSummary";
import { t } from "@/i18n";
import { syncNow } from "@/store/sync.store";

export function SyncBanner() {
  const dispatch = useDispatch();
  const router = useRouter();
  const { needsSignIn, errorCount, isOnline, hasPullError } = useSyncSummary();

  if (needsSignIn) {
    return (
      <Banner
        accent="amber"
        icon="person-circle"
        message={t("account.reasons.expired.title")}
        actionLabel={t("account.signIn")}
        onAction={() => router.push("/sign-in")}
      />
    );
  }
  if (errorCount > 0) {
    return (
      <Banner
        accent="red"
        icon="alert-circle"
        message={t("sync.errorCount", { count: errorCount })}
        actionLabel={t("sync.review")}
        onAction={() => router.push("/sync")}
      />
    );
  }
  if (isOnline && hasPullError) {
    return (
      <Banner
        accent="amber"
        icon="warning"
        message={t("sync.pullFailed")}
        actionLabel={t("common.retry")}
        onAction={() => dispatch(syncNow())}
      />
    );
  }
  return null;
}
