// Whether the revision in force of every document is on the device.
import { useRouter } from "expo-router";
import { useSelector } from "react-redux";

import { StatusCard } from "@/components/ui";
import { useNow } from "@/hooks/useNow";
import { t } from "@/i18n";
import { useGetLibraryQuery } from "@/store/library.store";
import { selectSyncStatus } from "@/store/sync.store";
import { formatTimeAgo, joinDetails } from "@/utils/format";

export function ManualsCard() {
  const router = useRouter();
  const now = useNow();
  const { data: documents = [] } = useGetLibraryQuery();
  const { lastSyncedAt } = useSelector(selectSyncStatus);
  if (documents.length === 0) return null;

  const readyCount = documents.filter((document) => document.downloadState === "ready").length;
  const missingCount = documents.length - readyCount;
  const isReady = missingCount === 0;
  return (
    <StatusCard
      accent={isReady ? "green" : "amber"}
      icon={isReady ? "checkmark-done" : "cloud-download"}
      title={isReady ? t("home.manualsReady") : t("home.manualsNotReady", { count: missingCount })}
      subtitle={joinDetails(
        t("home.currentCount", { readyCount, totalCount: documents.length }),
        lastSyncedAt && t("home.checked", { time: formatTimeAgo(lastSyncedAt, now) }),
      )}
      onPress={() => router.navigate("/library")}
    />
  );
}
