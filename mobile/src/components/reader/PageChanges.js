// Change bars in a page's left margin, and a tint across the lines of the current change.
import { useMemo } from "react";
import { StyleSheet } from "react-native";

import { PageMarks } from "@/components/reader/PageMarks";
import { useReader } from "@/components/reader/ReaderContext";
import { useGetChangeListQuery } from "@/store/changes.store";
import { useTheme } from "@/theme";
import { listChanges } from "@/utils/changes";

// Fractions of the page.
const BAR_LEFT = 0.018;
const BAR_RIGHT = 0.029;
const VERTICAL_PADDING = 0.003;

export function PageChanges({ page, currentChange }) {
  const { revision } = useReader();
  const { colors } = useTheme();
  const { data: changeList } = useGetChangeListQuery(revision.id);
  const pageSpans = useMemo(() => {
    const spans = changeList ? listChanges(changeList).flatMap((change) => change.spans) : [];
    return spans.filter((span) => span.page === page);
  }, [changeList, page]);
  const currentSpans = currentChange?.spans.filter((span) => span.page === page) ?? [];
  const createBox = (left, top, right, bottom) => [
    left,
    top - VERTICAL_PADDING,
    right,
    bottom + VERTICAL_PADDING,
  ];
  const color = { backgroundColor: colors.primary };

  return (
    <>
      {currentSpans.length > 0 && (
        <PageMarks
          testID="current-change"
          boxes={[
            createBox(
              BAR_LEFT,
              Math.min(...currentSpans.map(({ top }) => top)),
              1 - BAR_LEFT,
              Math.max(...currentSpans.map(({ bottom }) => bottom)),
            ),
          ]}
          style={[color, styles.tint]}
        />
      )}
      <PageMarks
        testID="change-bar"
        boxes={pageSpans.map(({ top, bottom }) => createBox(BAR_LEFT, top, BAR_RIGHT, bottom))}
        style={color}
      />
    </>
  );
}

const styles = StyleSheet.create({
  tint: { opacity: 0.12 },
});
