// The storage that each manual uses, with the action that frees it or brings it back.
import { DocumentCover } from "@/components/library/DocumentCover";
import { DownloadStatus } from "@/components/library/DownloadStatus";
import { RemoveDocumentButton } from "@/components/library/RemoveDocumentButton";
import { reportFailure } from "@/components/notices/reportFailure";
import { BadgeGroup, Button, CardList, QueryView, Row, SectionHeader } from "@/components/ui";
import { t } from "@/i18n";
import { useDownloadDocumentMutation, useGetLibraryQuery } from "@/store/library.store";
import { useGetStorageUsageQuery } from "@/store/storage.store";
import { formatByteCount } from "@/utils/format";

// A larger action would leave the title beside it no room.
const MAX_ACTION_FONT_SCALE = 1.3;

function DocumentStorageRow({ document, byteCount = 0 }) {
  const [downloadDocument] = useDownloadDocumentMutation();
  const isAbsent = document.isRemoved || (document.downloadState === "none" && byteCount === 0);
  const action = isAbsent ? (
    <Button
      variant="link"
      label={t("library.download")}
      maxFontSizeMultiplier={MAX_ACTION_FONT_SCALE}
      aria-label={t("settings.downloadDocument", { title: document.title })}
      onPress={() => reportFailure(downloadDocument(document.id))}
    />
  ) : (
    <RemoveDocumentButton
      document={document}
      icon={null}
      maxFontSizeMultiplier={MAX_ACTION_FONT_SCALE}
      label={t("library.removeConfirm")}
      aria-label={t("library.removeDocument", { title: document.title })}
    />
  );
  return (
    <Row
      leading={<DocumentCover document={document} width={36} />}
      title={document.title}
      subtitle={byteCount > 0 && formatByteCount(byteCount)}
      trailing={action}
    >
      {document.downloadState !== "ready" && (
        <BadgeGroup>
          <DownloadStatus document={document} />
        </BadgeGroup>
      )}
    </Row>
  );
}

function StorageList({ documents, usage }) {
  return (
    <CardList>
      <Row
        icon="pie-chart"
        accent="slate"
        title={t("settings.storageUsed", { size: formatByteCount(usage.totalByteCount) })}
        subtitle={t("settings.storageFree", { size: formatByteCount(usage.freeByteCount) })}
      />
      {documents.map((document) => (
        <DocumentStorageRow
          key={document.id}
          document={document}
          byteCount={usage.byteCountByDocumentId[document.id]}
        />
      ))}
      {usage.otherByteCount > 0 && (
        <Row
          icon="images"
          accent="violet"
          title={t("settings.otherFiles")}
          subtitle={formatByteCount(usage.otherByteCount)}
        />
      )}
    </CardList>
  );
}

export function StorageSection() {
  const libraryQuery = useGetLibraryQuery();
  const usageQuery = useGetStorageUsageQuery();
  return (
    <>
      <SectionHeader title={t("settings.storage")} />
      <QueryView query={libraryQuery}>
        {(documents) => (
          <QueryView query={usageQuery}>
            {(usage) => <StorageList documents={documents} usage={usage} />}
          </QueryView>
        )}
      </QueryView>
    </>
  );
}
