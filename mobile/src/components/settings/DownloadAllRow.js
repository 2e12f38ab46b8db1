// "Download all": how much is missing, or the progress of the downloads that are running.
import { StyleSheet } from "react-native";
import { useSelector } from "react-redux";

import { reportFailure } from "@/components/notices/reportFailure";
import { Icon, ProgressBar, Row } from "@/components/ui";
import { t } from "@/i18n";
import { selectAllDownloadProgress } from "@/store/downloads.store";
import { useDownloadAllMutation, useListAssignedDownloadsQuery } from "@/store/storage.store";
import { selectSyncStatus } from "@/store/sync.store";
import { spacing } from "@/theme";
import { formatByteCount } from "@/utils/format";

function measureProgress(downloads, fractionById) {
  let totalByteCount = 0;
  let storedByteCount = 0;
  for (const { id, byteCount, isStored } of downloads) {
    totalByteCount += byteCount;
    storedByteCount += byteCount * (isStored ? 1 : (fractionById[id] ?? 0));
  }
  return { totalByteCount, storedByteCount };
}

export function DownloadAllRow() {
  const { data: downloads = [], isSuccess } = useListAssignedDownloadsQuery();
  const fractionById = useSelector(selectAllDownloadProgress);
  const { isOnline } = useSelector(selectSyncStatus);
  const [downloadAll] = useDownloadAllMutation();
  const { totalByteCount, storedByteCount } = measureProgress(downloads, fractionById);
  const rowProps = { title: t("settings.downloadAll"), icon: "cloud-download", accent: "blue" };

  if (downloads.length === 0)
    return <Row {...rowProps} subtitle={isSuccess && t("settings.nothingAssigned")} />;
  if (downloads.every(({ isStored }) => isStored)) {
    return <Row {...rowProps} icon="checkmark" accent="green" subtitle={t("settings.allStored")} />;
  }
  if (downloads.some(({ id }) => id in fractionById)) {
    const subtitle = t("library.downloading", {
      received: formatByteCount(storedByteCount),
      total: formatByteCount(totalByteCount),
    });
    return (
      <Row {...rowProps} subtitle={subtitle}>
        <ProgressBar
          fraction={storedByteCount / totalByteCount}
          label={t("settings.downloadAllProgress")}
          style={styles.progress}
        />
      </Row>
    );
  }
  const size = formatByteCount(totalByteCount - storedByteCount);
  return (
    <Row
      {...rowProps}
      aria-label={rowProps.title}
      subtitle={t(isOnline ? "settings.missingSize" : "settings.missingSizeOffline", { size })}
      trailing={<Icon name="download-outline" size={22} color="primary" />}
      onPress={() => reportFailure(downloadAll())}
    />
  );
}

const styles = StyleSheet.create({
  progress: { marginTop: spacing.xs },
});
