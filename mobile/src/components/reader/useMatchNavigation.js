// Steps through the matches of a search query in the open revision, across pages and wrapping at
// the ends, and scrolls to the active one.
import { skipToken } from "@reduxjs/toolkit/query";
import { useEffect, useMemo, useState } from "react";

import { useFindMatchingPagesQuery, useGetPageTextQuery } from "@/store/search.store";
import { findPageMatches } from "@/utils/search/findPageMatches";

const LAST_MATCH = -1;

/** With no `matchIndex` yet, the page's heading match is active, or else its first. */
function resolveMatchIndex(matches, matchIndex) {
  if (matchIndex === LAST_MATCH) return matches.length - 1;
  return (
    matchIndex ??
    Math.max(
      matches.findIndex(({ isHeading }) => isHeading),
      0,
    )
  );
}

/** Returns null when no search is active. */
export function useMatchNavigation({ revisionId, initialQuery, initialPage, showLocation }) {
  const [query, setQuery] = useState(initialQuery);
  const [cursor, setCursor] = useState({ page: initialPage });
  const { currentData: result } = useFindMatchingPagesQuery(
    query ? { revisionId, query } : skipToken,
  );
  const page = result?.pages.find((candidate) => candidate >= cursor.page) ?? result?.pages[0];
  const { currentData: pageText } = useGetPageTextQuery(page ? { revisionId, page } : skipToken);

  const matchMode = result?.matchMode;
  const matches = useMemo(
    () => (pageText && query ? findPageMatches(pageText, { query, matchMode }) : []),
    [matchMode, pageText, query],
  );
  const matchIndex = resolveMatchIndex(matches, cursor.matchIndex);
  const [left, top] = matches[matchIndex]?.boxes[0] ?? [];

  // `cursor` is a dependency so that stepping returns to a sole match after the user scrolled away.
  useEffect(() => {
    if (top !== undefined) showLocation({ page, left, top });
  }, [cursor, left, page, showLocation, top]);

  if (!query || !result) return null;
  const resultIndex = result.pages.indexOf(page);

  function stepMatch(step) {
    if (matches[matchIndex + step]) {
      setCursor({ page, matchIndex: matchIndex + step });
    } else {
      const nextPage = result.pages.at((resultIndex + step) % result.pages.length);
      setCursor({ page: nextPage, matchIndex: step > 0 ? 0 : LAST_MATCH });
    }
  }

  return {
    query,
    matchMode,
    page,
    matchIndex,
    matchCount: matches.length,
    resultIndex,
    resultCount: result.pages.length,
    stepMatch,
    clearQuery: () => setQuery(undefined),
  };
}
