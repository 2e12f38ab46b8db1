// Scrolls to an annotation's first word, or to the page of one that has no text.
import { useCallback } from "react";

import { useReader } from "@/components/reader/ReaderContext";
import { useLazyGetPageTextQuery } from "@/store/search.store";

export function useShowAnnotation() {
  const { revision, showLocation } = useReader();
  const [getPageText] = useLazyGetPageTextQuery();
  return useCallback(
    async ({ page, ranges = [] }) => {
      const [range] = ranges;
      const { data: pageText } = await getPageText({ revisionId: revision.id, page }, true);
      const [left, top] = range && pageText ? pageText.boxes.slice(range.firstWord * 4) : [];
      showLocation({ page, left, top });
    },
    [getPageText, revision.id, showLocation],
  );
}
