// What the reader shows for a revision that is not on the device, until it is.
import { useRouter } from "expo-router";
import { StyleSheet, View } from "react-native";
import { useSelector } from "react-redux";

import { reportFailure } from "@/components/notices/reportFailure";
import { EmptyState, ProgressBar } from "@/components/ui";
import { t } from "@/i18n";
import { selectDownloadProgress } from "@/store/downloads.store";
import { useDownloadDocumentMutation } from "@/store/library.store";
import { selectSyncStatus } from "@/store/sync.store";
import { formatByteCount } from "@/utils/format";

function getDownloadHint({ downloadError, requiredByteCount }, isOnline) {
  if (downloadError === "storage_full") {
    return t("reader.unavailable.storageFullHint", { size: formatByteCount(requiredByteCount) });
  }
  return t(isOnline ? "reader.unavailable.hint" : "reader.unavailable.offlineHint");
}

export function UnavailableDocument({ document, revisionId, onOpenRevision }) {
  const router = useRouter();
  const [downloadDocument] = useDownloadDocumentMutation();
  const revision =
    document?.revisions.find(({ id }) => id === revisionId) ?? document?.currentRevision;
  const { isOnline } = useSelector(selectSyncStatus);
  const progress = useSelector((state) => selectDownloadProgress(state, revision?.id));

  if (!revision) {
    return (
      <EmptyState
        icon="book"
        accent="slate"
        title={t("reader.unavailable.unassignedTitle")}
        hint={t("reader.unavailable.unassignedHint")}
        actionLabel={t("reader.unavailable.openLibrary")}
        onAction={() => router.dismissTo("/library")}
      />
    );
  }
  if (revision.isSuperseded) {
    return (
      <EmptyState
        icon="time"
        accent="slate"
        title={t("reader.unavailable.oldRevisionTitle", { version: revision.version })}
        hint={t("reader.unavailable.oldRevisionHint")}
        actionLabel={t("reader.unavailable.openCurrent")}
        onAction={() => onOpenRevision(document.currentRevision.id)}
      />
    );
  }
  if (progress !== undefined) {
    return (
      <View style={styles.downloading}>
        <View>
          <EmptyState
            icon="cloud-download"
            title={t("reader.unavailable.downloading")}
            hint={t("reader.unavailable.downloadingHint")}
          />
          <ProgressBar fraction={progress} label={t("reader.unavailable.downloading")} />
        </View>
      </View>
    );
  }
  return (
    <EmptyState
      icon={isOnline ? "cloud-download" : "cloud-offline"}
      title={t("reader.unavailable.title")}
      hint={getDownloadHint(revision, isOnline)}
      actionLabel={isOnline && t("reader.unavailable.download")}
      onAction={() => reportFailure(downloadDocument(document.id))}
    />
  );
}

const styles = StyleSheet.create({
  downloading: { flex: 1, alignItems: "center", justifyContent: "center" },
});
