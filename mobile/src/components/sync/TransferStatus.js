// Whether a revision or a course is on the device: a badge, or the progress of its download.
import { StyleSheet, View } from "react-native";
import { useSelector } from "react-redux";

import { Badge, ProgressBar, Text } from "@/components/ui";
import { t } from "@/i18n";
import { selectDownloadProgress } from "@/store/downloads.store";
import { selectIsWifiRequired, selectSyncStatus } from "@/store/sync.store";
import { spacing } from "@/theme";
import { formatByteCount } from "@/utils/format";

/** `content` has { id, byteCount, downloadState, downloadError, requiredByteCount }. */
export function TransferStatus({ content, title, isRemoved = false }) {
  const fraction = useSelector((state) => selectDownloadProgress(state, content.id));
  const { isOnline } = useSelector(selectSyncStatus);
  const isWifiRequired = useSelector(selectIsWifiRequired);

  // The files of a removed document stay until the next download pass deletes them.
  if (isRemoved) return <Badge icon="cloud-outline" label={t("library.removed")} />;
  if (content.downloadState === "ready") {
    return <Badge accent="green" icon="checkmark" label={t("library.onDevice")} />;
  }
  if (fraction !== undefined) {
    return (
      <View style={styles.progress}>
        <ProgressBar fraction={fraction} label={t("library.downloadProgress", { title })} />
        <Text variant="secondary">
          {t("library.downloading", {
            received: formatByteCount(fraction * content.byteCount),
            total: formatByteCount(content.byteCount),
          })}
        </Text>
      </View>
    );
  }
  if (content.downloadState === "failed") {
    const size = formatByteCount(content.requiredByteCount ?? 0);
    const label = t(`library.downloadErrors.${content.downloadError}`, { size });
    return <Badge accent="red" icon="alert-circle-outline" label={label} />;
  }
  if (isWifiRequired) return <Badge icon="wifi-outline" label={t("library.waitingForWifi")} />;
  if (isOnline) return <Badge icon="time-outline" label={t("library.waiting")} />;
  return <Badge icon="cloud-offline-outline" label={t("library.waitingForConnection")} />;
}

const styles = StyleSheet.create({
  progress: { width: "100%", gap: spacing.xs, paddingTop: 2 },
});
