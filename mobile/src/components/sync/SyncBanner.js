// The one sync problem that needs the user, under the header of a tab screen.
import { useRouter } from "expo-router";
import { useDispatch, useSelector } from "react-redux";

import { Banner } from "@/components/ui";
import { t } from "@/i18n";
import { selectAccount } from "@/store/account.store";
import { selectSyncStatus, syncNow } from "@/store/sync.store";

export function SyncBanner() {
  const dispatch = useDispatch();
  const router = useRouter();
  const { needsSignIn } = useSelector(selectAccount);
  const { isOnline, hasPullError } = useSelector(selectSyncStatus);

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
