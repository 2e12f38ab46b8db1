// Announces a new sync error, and the delivery of items that waited offline. An item that is sent
// at once gets no notice.
import { useEffect, useRef } from "react";

import { showErrorNotice, showNotice } from "@/components/notices/showNotice";
import { useSyncSummary } from "@/hooks/useSyncSummary";
import { t } from "@/i18n";
import { useListReportsQuery } from "@/store/reports.store";

/** A reply to a closed report leaves the outbox without being delivered. */
function useRefusedReplyCount() {
  const { data: reports, isFetching } = useListReportsQuery();
  const replies = reports?.flatMap(({ messages }) =>
    messages.filter(({ state }) => state === "refused"),
  );
  return { refusedReplyCount: replies?.length, isCounting: isFetching };
}

export function SyncNotices() {
  const { isOnline, unsentCount, errorCount, needsDecision, isLoading } = useSyncSummary();
  const { refusedReplyCount, isCounting } = useRefusedReplyCount();
  const previousRefusedReplyCount = useRef(undefined);
  // The errors that the app starts with are not new.
  const previousErrorCount = useRef(Infinity);
  const hasWaitedOffline = useRef(false);

  useEffect(() => {
    if (isLoading) return;
    if (errorCount > previousErrorCount.current) {
      hasWaitedOffline.current = false;
      showErrorNotice(t("sync.errorCount", { count: errorCount }));
    }
    previousErrorCount.current = errorCount;
  }, [errorCount, isLoading]);

  useEffect(() => {
    if (refusedReplyCount > previousRefusedReplyCount.current) {
      hasWaitedOffline.current = false;
      showErrorNotice(t("reports.thread.refusedNotice"));
    }
    previousRefusedReplyCount.current = refusedReplyCount;
  }, [refusedReplyCount]);

  useEffect(() => {
    if (needsDecision) {
      hasWaitedOffline.current = false;
    } else if (!isOnline) {
      hasWaitedOffline.current = unsentCount > 0;
    } else if (unsentCount === 0 && !isCounting && hasWaitedOffline.current) {
      hasWaitedOffline.current = false;
      showNotice(t("sync.allSent"), { icon: "cloud-done" });
    }
  }, [isOnline, unsentCount, needsDecision, isCounting]);

  return null;
}
