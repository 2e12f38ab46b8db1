// One document of the library. Its actions lie over the row's corner and not inside its button,
// where a screen reader could not reach them.
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { describeDocument } from "@/components/library/describeRevision";
import { DocumentCover } from "@/components/library/DocumentCover";
import { DocumentStatus } from "@/components/library/DocumentStatus";
import { reportFailure } from "@/components/notices/reportFailure";
import { Button, IconButton, Row } from "@/components/ui";
import { t } from "@/i18n";
import { useDownloadDocumentMutation } from "@/store/library.store";
import { spacing } from "@/theme";

const OPTIONS_WIDTH = 32;
const RETRY_WIDTH = 44;

export function DocumentRow({ document, isSelected, onPress, onOpenOptions }) {
  const [downloadDocument] = useDownloadDocumentMutation();
  const { fontScale } = useWindowDimensions();
  const hasFailed = document.downloadState === "failed";
  const actionsWidth =
    (onOpenOptions ? OPTIONS_WIDTH : 0) + (hasFailed ? RETRY_WIDTH * fontScale : 0);
  return (
    <View>
      <Row
        leading={<DocumentCover document={document} />}
        title={document.title}
        subtitle={describeDocument(document)}
        trailing={null}
        isSelected={isSelected}
        onPress={onPress}
        style={styles.row}
      >
        <View style={{ paddingRight: actionsWidth }}>
          <DocumentStatus document={document} />
        </View>
      </Row>
      <View style={[styles.actions, !onOpenOptions && styles.withoutOptions]}>
        {hasFailed && (
          <Button
            variant="link"
            label={t("common.retry")}
            aria-label={t("library.retryDownload", { title: document.title })}
            onPress={() => reportFailure(downloadDocument(document.id))}
          />
        )}
        {onOpenOptions && (
          <IconButton
            icon="ellipsis-horizontal"
            size={20}
            label={t("library.options", { title: document.title })}
            onPress={onOpenOptions}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: "flex-start" },
  actions: { position: "absolute", right: 2, bottom: 2, flexDirection: "row" },
  withoutOptions: { right: spacing.md },
});
