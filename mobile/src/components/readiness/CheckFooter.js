// The button that syncs, verifies and repairs, and the notice of its outcome.
import { useSelector } from "react-redux";

import { showErrorNotice, showNotice } from "@/components/notices/showNotice";
import { Button, Footer } from "@/components/ui";
import { t } from "@/i18n";
import { useRunReadinessCheckMutation } from "@/store/storage.store";
import { selectSyncStatus } from "@/store/sync.store";

function showOutcome({ isComplete, hasSynced }) {
  const caution = { accent: "amber", icon: "warning" };
  if (!isComplete) return showNotice(t("readiness.outcomes.incomplete"), caution);
  if (!hasSynced) return showNotice(t("readiness.outcomes.verifiedOffline"), caution);
  return showNotice(t("readiness.outcomes.verified"));
}

export function CheckFooter() {
  const { isOnline } = useSelector(selectSyncStatus);
  // The shared key keeps the button busy when the user leaves and returns during a check.
  const [runCheck, { isLoading }] = useRunReadinessCheckMutation({ fixedCacheKey: "readiness" });

  async function handlePress() {
    const { data: outcome, error } = await runCheck();
    if (error) showErrorNotice(t("readiness.checkFailed"));
    else showOutcome(outcome);
  }

  return (
    <Footer hint={t(isOnline ? "readiness.checkHint" : "readiness.offlineHint")}>
      <Button
        icon="shield-checkmark-outline"
        label={t(isLoading ? "readiness.checking" : "readiness.check")}
        isLoading={isLoading}
        onPress={handlePress}
      />
    </Footer>
  );
}
