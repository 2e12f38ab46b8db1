// Runs the search for the selected scope. A target is a manual and the revision of it to search:
// the one that the reader had open, or else the readable one.
import { skipToken } from "@reduxjs/toolkit/query";
import { useState } from "react";

import { useDebouncedValue } from "@/hooks/useDebouncedValue";
import { useGetLibraryQuery } from "@/store/library.store";
import {
  useFindMatchingPagesQuery,
  useSearchLibraryQuery,
  useSearchRevisionInfiniteQuery,
} from "@/store/search.store";

const TYPING_DELAY_MS = 120;

function createTarget(document, origin) {
  const originRevisionId = document.id === origin.documentId ? origin.revisionId : undefined;
  return {
    documentId: document.id,
    revisionId: originRevisionId ?? document.readableRevision?.id,
    title: document.title,
    code: document.code,
  };
}

/** Returns the loaded batches of one revision as a list of at most one group. */
function createRevisionResults(batches, target) {
  if (batches?.[0].revisionId !== target.revisionId) return undefined;
  const group = { ...batches[0], ...target, results: batches.flatMap((batch) => batch.results) };
  return { query: group.query, groups: group.pageCount > 0 ? [group] : [] };
}

export function useSearch(text, origin) {
  const query = useDebouncedValue(text.trim(), TYPING_DELAY_MS);
  const [scopeId, setScopeId] = useState(origin.documentId ?? null);
  const library = useGetLibraryQuery();
  const targets = (library.data ?? []).map((document) => createTarget(document, origin));
  const storedTargets = targets.filter((target) => target.revisionId);
  const scope = storedTargets.find((target) => target.documentId === scopeId);
  const originTarget = storedTargets.find((target) => target.documentId === origin.documentId);

  const getArguments = (target) =>
    query && target ? { revisionId: target.revisionId, query } : skipToken;
  const librarySearch = useSearchLibraryQuery(query ? { query } : skipToken);
  const revisionSearch = useSearchRevisionInfiniteQuery(getArguments(scope));
  const originSearch = useFindMatchingPagesQuery(getArguments(originTarget));
  const activeSearch = scope ? revisionSearch : librarySearch;

  /** Returns the number of matching pages in `target` or the library, or undefined if unknown. */
  function getPageCount(target) {
    if (!query) return undefined;
    if (target && target === originTarget) return originSearch.data?.pages.length;
    return librarySearch.data?.groups
      .filter((group) => !target || group.documentId === target.documentId)
      .reduce((count, group) => count + group.pageCount, 0);
  }

  return {
    query,
    targets,
    storedTargets,
    scope,
    originTarget,
    setScopeId,
    getPageCount,
    // `data` keeps the previous query's results on screen until the next ones arrive.
    results: scope ? createRevisionResults(revisionSearch.data?.pages, scope) : librarySearch.data,
    loadMore: revisionSearch.fetchNextPage,
    isLibraryEmpty: library.isSuccess && storedTargets.length === 0,
    isError: library.isError || activeSearch.isError,
    retry: library.isError ? library.refetch : activeSearch.refetch,
  };
}
