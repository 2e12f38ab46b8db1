// A revision's change list, with the user's annotations that its changes can lie on.
import { skipToken } from "@reduxjs/toolkit/query";

import { useListAnnotationsQuery } from "@/store/annotations.store";
import { useGetChangeListQuery } from "@/store/changes.store";
import { findAnnotationOnChange, findBaseRevision } from "@/utils/changes";

export function useChangeList(document, revisionId) {
  const documentId = document.id;
  const baseRevision = findBaseRevision(document, revisionId);
  const query = useGetChangeListQuery(revisionId);
  const { currentData: annotations = [] } = useListAnnotationsQuery({ documentId, revisionId });
  const { currentData: baseAnnotations = [] } = useListAnnotationsQuery(
    baseRevision ? { documentId, revisionId: baseRevision.id } : skipToken,
  );
  return {
    query,
    baseRevision,
    findAnnotation: (change) => findAnnotationOnChange(change, { annotations, baseAnnotations }),
  };
}
