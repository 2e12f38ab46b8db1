// Stores the current page as it changes, because a killed app gets no chance to do so later.
import { useFocusEffect } from "expo-router";
import { useCallback } from "react";

import { useSaveLastPageMutation } from "@/store/reading.store";

export function useSaveLastPage({ documentId, revisionId, page }) {
  const [saveLastPage] = useSaveLastPageMutation();
  useFocusEffect(
    useCallback(() => {
      saveLastPage({ documentId, revisionId, page });
    }, [documentId, page, revisionId, saveLastPage]),
  );
}
