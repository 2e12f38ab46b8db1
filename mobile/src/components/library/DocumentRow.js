// One document of the library. Its actions lie over the row's corners and not inside its button,
// where a screen reader could not reach them.
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { describeDocument } from "@/components/library/describeRevision";
import { DocumentCover } from "@/components/library/DocumentCover";
import { DocumentStatus } from "@/components/library/DocumentStatus";
import { reportFailure } from "@/components/notices/reportFailure";
import { Button, IconButton, Row, Text } from "@/components/ui";
import { t } from "@/i18n";
import { useDownloadDocumentMutation } from "@/store/library.store";
import { spacing } from "@/theme";

const RETRY_WIDTH = 48;

export function DocumentRow({ document, isSelected, onPress, onOpenOptions }) {
  const [downloadDocument] = useDownloadDocumentMutation();
  const { fontScale } = useWindowDimensions();
  const hasFailed = document.downloadState === "failed";
  return (
    <View>
      <Row
        leading={<DocumentCover document={document} />}
        trailing={null}
        isSelected={isSelected}
        onPress={onPress}
        style={styles.row}
      >
        <Text variant="rowTitle" style={onOpenOptions && styles.besideOptions}>
          {document.title}
        </Text>
        <Text variant="secondary">{describeDocument(document)}</Text>
        <View style={hasFailed && { paddingRight: RETRY_WIDTH * fontScale }}>
          <DocumentStatus document={document} />
        </View>
      </Row>
      {onOpenOptions && (
        <IconButton
          icon="ellipsis-horizontal"
          size={20}
          label={t("library.options", { title: document.title })}
          onPress={onOpenOptions}
          style={styles.options}
        />
      )}
      {hasFailed && (
        <Button
          variant="link"
          label={t("common.retry")}
          aria-label={t("library.retryDownload", { title: document.title })}
          onPress={() => reportFailure(downloadDocument(document.id))}
          style={styles.retry}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: "flex-start" },
  besideOptions: { paddingRight: spacing.xl },
  options: { position: "absolute", top: 0, right: 0 },
  retry: { position: "absolute", bottom: 0, right: spacing.md },
});
