// A document's state and actions: beside the list on a tablet, and in a sheet on a phone.
import { StyleSheet, View } from "react-native";

import { describeDocument, describeRevisionSize } from "@/components/library/describeRevision";
import { DocumentCover } from "@/components/library/DocumentCover";
import { DocumentStatus } from "@/components/library/DocumentStatus";
import { RemoveDocumentButton } from "@/components/library/RemoveDocumentButton";
import { reportFailure } from "@/components/notices/reportFailure";
import { RevisionList } from "@/components/revisions/RevisionList";
import { Button, Card, Columns, SectionHeader, Text } from "@/components/ui";
import { t } from "@/i18n";
import { useDownloadDocumentMutation } from "@/store/library.store";
import { spacing } from "@/theme";

export function DocumentDetail({ document, isTitleShown = false, onNavigate }) {
  const [downloadDocument] = useDownloadDocumentMutation();
  const { currentRevision, readableRevision, isRemoved, downloadState } = document;
  const isDownloadOffered = isRemoved || downloadState === "failed";

  return (
    <>
      <View style={styles.summary}>
        <DocumentCover document={document} width={isTitleShown ? 96 : 64} />
        <View style={styles.texts}>
          {isTitleShown && (
            <Text role="heading" variant="figure">
              {document.title}
            </Text>
          )}
          <Text variant="secondary">{describeDocument(document)}</Text>
          <Text variant="secondary">{describeRevisionSize(currentRevision)}</Text>
          <DocumentStatus document={document} />
        </View>
      </View>
      {(readableRevision || isDownloadOffered) && (
        <Columns minWidth={170}>
          {readableRevision && (
            <Button
              icon="book-outline"
              label={t(document.lastViewedAt ? "library.continueReading" : "library.open")}
              onPress={() => onNavigate(`/reader/${document.id}`)}
            />
          )}
          {isDownloadOffered && (
            <Button
              variant={readableRevision ? "secondary" : "primary"}
              icon="cloud-download-outline"
              label={t("library.download")}
              onPress={() => reportFailure(downloadDocument(document.id))}
            />
          )}
        </Columns>
      )}
      {currentRevision.summary ? (
        <>
          <SectionHeader title={t("library.summary")} />
          <Card>
            <Text variant="compact">{currentRevision.summary}</Text>
          </Card>
        </>
      ) : null}
      <SectionHeader title={t("revisions.listTitle")} />
      <RevisionList
        revisions={document.revisions}
        onSelect={(revisionId) => onNavigate(`/revisions/${revisionId}`)}
      />
      {!isRemoved && <RemoveDocumentButton document={document} />}
    </>
  );
}

const styles = StyleSheet.create({
  summary: {
    flexDirection: "row",
    alignItems: "flex-start",
    gap: spacing.lg,
    marginBottom: spacing.xs,
  },
  texts: { flex: 1, alignSelf: "center", gap: 2 },
});
