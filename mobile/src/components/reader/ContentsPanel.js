// The table of contents as a tree, opened and scrolled to the section that the user is reading.
import { FlashList } from "@shopify/flash-list";
import { useMemo, useState } from "react";
import { StyleSheet } from "react-native";

import { ContentsRow } from "@/components/reader/ContentsRow";
import { useReader } from "@/components/reader/ReaderContext";
import { EmptyState } from "@/components/ui";
import { t } from "@/i18n";
import { spacing } from "@/theme";
import { findSectionIndex, listAncestorIndexes, listVisibleEntries } from "@/utils/reader/outline";

const ROWS_ABOVE_CURRENT_SECTION = 4;

export function ContentsPanel({ currentPage, onNavigate }) {
  const { outline, pages } = useReader();
  const [chosenIndex, setChosenIndex] = useState(-1);
  // An entry is expanded while it contains the current section, until the user toggles it.
  const [toggledEntries, setToggledEntries] = useState(new Map());
  const currentIndex =
    outline[chosenIndex]?.page === currentPage
      ? chosenIndex
      : findSectionIndex(outline, currentPage);

  const entries = useMemo(() => {
    const expandedIndexes = new Set(listAncestorIndexes(outline, currentIndex));
    toggledEntries.forEach((isExpanded, index) =>
      isExpanded ? expandedIndexes.add(index) : expandedIndexes.delete(index),
    );
    return listVisibleEntries(outline, expandedIndexes);
  }, [currentIndex, outline, toggledEntries]);

  const [initialScrollIndex] = useState(() => {
    const rowIndex = entries.findIndex(({ index }) => index === currentIndex);
    return rowIndex > 2 * ROWS_ABOVE_CURRENT_SECTION ? rowIndex - ROWS_ABOVE_CURRENT_SECTION : 0;
  });

  if (outline.length === 0) {
    return (
      <EmptyState
        icon="list"
        title={t("reader.contents.emptyTitle")}
        hint={t("reader.contents.emptyHint")}
      />
    );
  }

  function setExpanded({ index }, isExpanded) {
    setToggledEntries(new Map(toggledEntries).set(index, isExpanded));
  }

  function openEntry(entry) {
    setChosenIndex(entry.index);
    setExpanded(entry, true);
    onNavigate({ page: entry.page, top: entry.top ?? 0 });
  }

  return (
    <FlashList
      data={entries}
      keyExtractor={({ index }) => String(index)}
      initialScrollIndex={initialScrollIndex}
      contentContainerStyle={styles.list}
      renderItem={({ item: entry }) => (
        <ContentsRow
          entry={entry}
          label={pages[entry.page - 1].label}
          isCurrent={entry.index === currentIndex}
          onOpen={() => openEntry(entry)}
          onToggle={() => setExpanded(entry, !entry.isExpanded)}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: spacing.md, paddingBottom: spacing.lg },
});
