// Stores the current page as it changes, because a killed app gets no chance to do so later.
import { useFocusEffect } from "expo-router";
import { useCallback } from "react";

import { useSaveLastPageMutation } from "@/store/reading.store";

// Skips the pages that a fling passes.
const SAVE_DELAY_MS = 150;

export function useSaveLastPage({ documentId, revisionId, page }) {
  const [saveLastPage] = useSaveLastPageMutation();
  useFocusEffect(
    useCallback(() => {
      const timer = setTimeout(() => saveLastPage({ documentId, revisionId, page }), SAVE_DELAY_MS);
      return () => clearTimeout(timer);
    }, [documentId, page, revisionId, saveLastPage]),
  );
}
