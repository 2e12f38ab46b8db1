// Marks the search matches on a page, and outlines the active one.
import { useMemo } from "react";

import { getOutlineStyle, PageMarks } from "@/components/reader/PageMarks";
import { useTheme } from "@/theme";
import { findPageMatches } from "@/utils/search/findPageMatches";

export function PageMatches({ pageText, query, matchMode, activeIndex }) {
  const { colors } = useTheme();
  const matches = useMemo(
    () => findPageMatches(pageText, { query, matchMode }),
    [matchMode, pageText, query],
  );
  // The inner ring keeps the outline visible on a coloured heading.
  const outline = {
    ...getOutlineStyle(colors.primary),
    outlineOffset: 0.5,
    boxShadow: `0 0 0 0.5px ${colors.page}`,
  };
  return matches.map(({ start, boxes }, index) => (
    <PageMarks
      key={start}
      testID={index === activeIndex ? "active-match" : "match"}
      boxes={boxes}
      style={[{ backgroundColor: colors.pageSelection }, index === activeIndex && outline]}
    />
  ));
}
