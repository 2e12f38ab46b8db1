// A page's image, named by the page's text. A page that cannot be shown says so, is reported for
// repair, and is tried again once its revision is complete again.
import { Image } from "expo-image";
import { useEffect, useRef, useState } from "react";
import { StyleSheet, View } from "react-native";

import { useReader } from "@/components/reader/ReaderContext";
import { EmptyState, ErrorState } from "@/components/ui";
import { t } from "@/i18n";
import { useGetDocumentQuery } from "@/store/library.store";
import { useGetPageImageUriQuery } from "@/store/pageImage.store";
import { useReportUnreadablePageMutation } from "@/store/reading.store";

function DamagedPage({ pageInfo, onRetry }) {
  const { document, revision } = useReader();
  const [reportUnreadablePage] = useReportUnreadablePageMutation();
  const { data: liveDocument } = useGetDocumentQuery(document.id);
  const liveRevision = liveDocument?.revisions.find(({ id }) => id === revision.id);
  const isReady = liveRevision?.downloadState === "ready";
  const wasReadyRef = useRef(isReady);

  useEffect(() => {
    reportUnreadablePage({ revisionId: revision.id, page: pageInfo.page });
  }, [pageInfo.page, reportUnreadablePage, revision.id]);

  useEffect(() => {
    if (isReady && !wasReadyRef.current) onRetry();
    wasReadyRef.current = isReady;
  }, [isReady, onRetry]);

  const title = t("reader.page.damagedTitle");
  // The files of a withdrawn or unassigned revision are deleted, and never downloaded again.
  const isRemoved = liveDocument !== undefined && !liveRevision;
  return (
    <View style={styles.message}>
      {isRemoved ? (
        <EmptyState icon="book" accent="slate" title={title} hint={t("reader.page.removedHint")} />
      ) : (
        <ErrorState title={title} hint={t("reader.page.damagedHint")} onRetry={onRetry} />
      )}
    </View>
  );
}

/** `children` lie on top of the image, and are left out when it cannot be shown. */
export function PageImage({ pageInfo, text, isHighContrast, children }) {
  const { revision } = useReader();
  const [attempt, setAttempt] = useState({ count: 0, hasFailed: false });
  const { page, label, sha256 } = pageInfo;
  const { currentData: uri, isError } = useGetPageImageUriQuery({
    revisionId: revision.id,
    page,
    sha256,
    isHighContrast,
    attemptCount: attempt.count,
  });

  if (attempt.hasFailed || isError || uri === null) {
    const retry = () => setAttempt({ count: attempt.count + 1, hasFailed: false });
    return <DamagedPage key={attempt.count} pageInfo={pageInfo} onRetry={retry} />;
  }

  const description = pageInfo.hasText ? (text ?? "") : t("reader.page.noText");
  return (
    <>
      <View
        accessible
        role="img"
        aria-label={`${t("reader.page.name", { label })}. ${description}`}
        style={styles.fill}
      >
        {uri ? (
          <Image
            // A new view for each URI: the old one would show the white page until the dark one loads.
            key={uri}
            testID={`page-image-${page}`}
            source={{ uri }}
            accessibilityLabel=""
            // With "fill", Android would decode the full image whatever the size of the view.
            contentFit="contain"
            cachePolicy="none"
            loading="eager"
            draggable={false}
            onError={() => setAttempt({ ...attempt, hasFailed: true })}
            style={styles.fill}
          />
        ) : null}
      </View>
      {children}
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  // The middle of a wide page can lie below the viewport.
  message: { flex: 1, maxHeight: 520 },
});
