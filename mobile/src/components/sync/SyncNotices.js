// Announces a new sync error, and the delivery of items that waited offline. An item that is sent
// at once gets no notice.
import { useEffect, useRef } from "react";

import { showErrorNotice, showNotice } from "@/components/notices/showNotice";
import { useSyncSummary } from "@/hooks/useSyncSummary";
import { t } from "@/i18n";

export function SyncNotices() {
  const { isOnline, unsentCount, errorCount } = useSyncSummary();
  const previousErrorCount = useRef(errorCount);
  const hasWaitedOffline = useRef(false);

  useEffect(() => {
    if (errorCount > previousErrorCount.current) {
      hasWaitedOffline.current = false;
      showErrorNotice(t("sync.errorCount", { count: errorCount }));
    }
    previousErrorCount.current = errorCount;
  }, [errorCount]);

  useEffect(() => {
    if (!isOnline) {
      hasWaitedOffline.current = unsentCount > 0;
    } else if (unsentCount === 0 && hasWaitedOffline.current) {
      hasWaitedOffline.current = false;
      showNotice(t("sync.allSent"), { icon: "cloud-done" });
    }
  }, [isOnline, unsentCount]);

  return null;
}
