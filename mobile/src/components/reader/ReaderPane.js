// Opens one document and shows it, or the reason why it cannot be shown.
import { useId, useState } from "react";
import { StyleSheet, View } from "react-native";

import { DocumentView } from "@/components/reader/DocumentView";
import { UnavailableDocument } from "@/components/reader/UnavailableDocument";
import { Card, ErrorState, Header, ScreenContent, Skeleton } from "@/components/ui";
import { t } from "@/i18n";
import { useGetDocumentQuery } from "@/store/library.store";
import { useOpenDocumentQuery } from "@/store/reading.store";
import { spacing, useTheme } from "@/theme";

const SKELETON_LINE_WIDTHS = ["100%", "92%", "96%", "60%", "100%", "88%", "72%"];

function PageSkeleton() {
  return (
    <Card accessible role="progressbar" aria-label={t("common.loading")} style={styles.skeleton}>
      <Skeleton width="50%" height={20} />
      {SKELETON_LINE_WIDTHS.map((width, index) => (
        <Skeleton key={index} width={width} />
      ))}
    </Card>
  );
}

function RequestedDocument({ request, frame, onOpenRevision }) {
  const { documentId, revisionId } = request;
  const { colors } = useTheme();
  const { data: document } = useGetDocumentQuery(documentId);
  // Another pane on the same document must not share this one's revision and last page.
  const paneId = useId();
  const {
    data: opened,
    isError,
    refetch,
  } = useOpenDocumentQuery({ documentId, revisionId, paneId });

  if (opened) {
    return (
      <DocumentView
        opened={opened}
        request={request}
        frame={frame}
        onOpenRevision={onOpenRevision}
      />
    );
  }

  function renderState() {
    if (isError) return <ErrorState onRetry={refetch} />;
    if (opened === undefined || document === undefined) {
      return <PageSkeleton />;
    }
    return (
      <UnavailableDocument
        document={document}
        revisionId={revisionId}
        onOpenRevision={onOpenRevision}
      />
    );
  }

  return (
    <View style={[styles.fill, { backgroundColor: colors.background }]}>
      <Header
        title={document?.title ?? t("reader.title")}
        onBack={frame.onBack}
        onClose={frame.onClose}
      />
      <ScreenContent>{renderState()}</ScreenContent>
    </View>
  );
}

export function ReaderPane({ request: initialRequest, frame }) {
  const [request, setRequest] = useState(initialRequest);
  return (
    <RequestedDocument
      key={request.revisionId}
      request={request}
      frame={frame}
      onOpenRevision={(revisionId) => setRequest({ documentId: request.documentId, revisionId })}
    />
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  skeleton: { flexGrow: 1, padding: spacing.xl, gap: spacing.lg },
});
