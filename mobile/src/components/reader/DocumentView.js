// An open revision: its header, panels, pages and bars.
import { useMemo } from "react";
import { StyleSheet, View } from "react-native";

import { AnnotationProvider } from "@/components/reader/AnnotationContext";
import { AnnotationSheet } from "@/components/reader/AnnotationSheet";
import { NavigationPanel } from "@/components/reader/NavigationPanel";
import { NotesPanel } from "@/components/reader/NotesPanel";
import { Page } from "@/components/reader/Page";
import { PageViewport } from "@/components/reader/PageViewport";
import { ReaderContext } from "@/components/reader/ReaderContext";
import { HeaderControls } from "@/components/reader/ReaderControls";
import { ReaderFooter } from "@/components/reader/ReaderFooter";
import { ReaderHeader } from "@/components/reader/ReaderHeader";
import { RevisionBanner } from "@/components/reader/RevisionBanner";
import { TabGutter } from "@/components/reader/TabGutter";
import { useChangeNavigation } from "@/components/reader/useChangeNavigation";
import { useDisplayOptions } from "@/components/reader/useDisplayOptions";
import { useLinkHistory } from "@/components/reader/useLinkHistory";
import { useMatchNavigation } from "@/components/reader/useMatchNavigation";
import { usePanels } from "@/components/reader/usePanels";
import { usePosition } from "@/components/reader/usePosition";
import { useSaveLastPage } from "@/components/reader/useSaveLastPage";
import { AcknowledgementBanner } from "@/components/revisions/AcknowledgementBanner";
import { spacing, useTheme } from "@/theme";

function getInitialPage({ pages, lastPage }, requestedPage) {
  return [requestedPage, lastPage].find((page) => pages[page - 1]) ?? 1;
}

export function DocumentView({ opened, request, frame, onOpenRevision }) {
  const { document, revision } = opened;
  const { colors } = useTheme();
  const initialPage = getInitialPage(opened, request.page);
  const { pageListRef, position, setPosition, initialLocation, showLocation } =
    usePosition(initialPage);
  const panels = usePanels(frame);
  const display = useDisplayOptions();
  const history = useLinkHistory(pageListRef);
  const search = useMatchNavigation({
    revisionId: revision.id,
    initialQuery: request.query,
    initialPage,
    showLocation,
  });
  const changes = useChangeNavigation({
    revisionId: revision.id,
    initialChangeId: request.changeId,
    showLocation,
  });
  useSaveLastPage({ documentId: document.id, revisionId: revision.id, page: position.page });

  const { followLink } = history;
  const reader = useMemo(
    () => ({ ...opened, showLocation, followLink }),
    [followLink, opened, showLocation],
  );

  function renderPage(page, width) {
    return (
      <Page
        page={page}
        width={width}
        hasOriginalColors={display.hasOriginalColors}
        query={search?.query}
        matchMode={search?.matchMode}
        activeMatchIndex={search?.page === page ? search.matchIndex : undefined}
        currentChange={changes.current}
      />
    );
  }

  return (
    <ReaderContext value={reader}>
      <AnnotationProvider initialAnnotationId={request.annotationId} initialMoveId={request.moveId}>
        <ReaderHeader frame={frame} isCompact={!panels.isDocked}>
          <HeaderControls page={position.page} panels={panels} display={display} frame={frame} />
        </ReaderHeader>
        <RevisionBanner onOpenRevision={onOpenRevision} />
        {!frame.isFullscreen && (
          <AcknowledgementBanner documentId={document.id} revisionId={revision.id} />
        )}
        <View style={styles.columns}>
          {panels.left && (
            <NavigationPanel panels={panels} currentPage={position.page} changes={changes} />
          )}
          <View style={[styles.canvas, { backgroundColor: colors.readerCanvas }]}>
            <PageViewport
              ref={pageListRef}
              initialLocation={initialLocation}
              hasOriginalColors={display.hasOriginalColors}
              renderPage={renderPage}
              onPositionChange={setPosition}
            />
            <TabGutter currentPage={position.page} />
          </View>
          {panels.right && <NotesPanel panels={panels} currentPage={position.page} />}
        </View>
        <ReaderFooter
          position={position}
          panels={panels}
          display={display}
          history={history}
          search={search}
          changes={changes}
          isFullscreen={frame.isFullscreen}
          onZoom={(zoom) => pageListRef.current.setZoom(zoom)}
          onPan={(direction) => pageListRef.current.panPages(direction)}
        />
        <AnnotationSheet />
      </AnnotationProvider>
    </ReaderContext>
  );
}

const styles = StyleSheet.create({
  columns: { flex: 1, flexDirection: "row" },
  // While a window narrows, the rail and a sidebar remain for a frame. Without a minimum, the pages
  // would shrink to nothing in that frame and lose their position.
  canvas: { flex: 1, minWidth: 280, flexDirection: "row", paddingLeft: spacing.sm },
});
