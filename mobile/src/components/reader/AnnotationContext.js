// The user's annotations and tabs in one pane, and what the user is doing with them.
import { createContext, useCallback, useContext, useEffect, useRef, useState } from "react";

import { useDeleteWithUndo } from "@/components/annotations/useDeleteWithUndo";
import { useReader } from "@/components/reader/ReaderContext";
import { useShowAnnotation } from "@/components/reader/useShowAnnotation";
import { useBackHandler } from "@/hooks/useBackHandler";
import { useListAnnotationsQuery, useListTabsQuery } from "@/store/annotations.store";

const AnnotationContext = createContext(null);
const NO_ITEMS = [];

/** Scrolls once to the annotation that the reader was opened on. */
function useInitialAnnotation(annotation) {
  const showAnnotation = useShowAnnotation();
  const isShownRef = useRef(false);
  useEffect(() => {
    if (!annotation || isShownRef.current) return;
    isShownRef.current = true;
    showAnnotation(annotation);
  }, [annotation, showAnnotation]);
}

export function AnnotationProvider({ initialAnnotationId, initialMoveId, children }) {
  const { document, revision } = useReader();
  const scope = { documentId: document.id, revisionId: revision.id };
  const annotationsQuery = useListAnnotationsQuery(scope);
  const tabsQuery = useListTabsQuery(scope);
  const { deleteItem, undoBar } = useDeleteWithUndo();
  // { page, range }, with the word that stays fixed (`anchorIndex`) and the point (`origin`) from
  // which the latest drag extends it.
  const [selection, setSelection] = useState(null);
  const [openedIds, setOpenedIds] = useState(NO_ITEMS);
  const [moveId, setMoveId] = useState(initialMoveId);

  const clearSelection = useCallback(() => setSelection(null), []);
  useBackHandler(selection !== null, clearSelection);
  const initialId = initialAnnotationId ?? initialMoveId;
  useInitialAnnotation(annotationsQuery.data?.find(({ id }) => id === initialId));

  const value = {
    scope,
    annotationsQuery,
    tabsQuery,
    annotations: annotationsQuery.data ?? NO_ITEMS,
    tabs: tabsQuery.data ?? NO_ITEMS,
    selection,
    setSelection,
    clearSelection,
    openedIds,
    setOpenedIds,
    moveId,
    setMoveId,
    deleteItem,
    undoBar,
  };
  return <AnnotationContext value={value}>{children}</AnnotationContext>;
}

export function useAnnotations() {
  return useContext(AnnotationContext);
}
