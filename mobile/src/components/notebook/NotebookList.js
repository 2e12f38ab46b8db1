// The Notebook's cards under their headings. It is virtualized, because a device holds thousands.
import { useRouter } from "expo-router";
import { FlatList, StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { AnnotationCard } from "@/components/annotations/AnnotationCard";
import { getGroupTitle } from "@/components/notebook/NotebookFilter";
import { SectionHeader } from "@/components/ui";
import { LIST_WINDOW_SIZE, READABLE_WIDTH } from "@/components/ui/ScreenContent";
import { t } from "@/i18n";
import { spacing } from "@/theme";
import { createNotebookRows } from "@/utils/notebook";

export function NotebookList({ groups, header, emptyState, onEdit, onDelete }) {
  const router = useRouter();
  const insets = useSafeAreaInsets();

  function openReader(entry, { revisionId, page }, params) {
    router.push({
      pathname: "/reader/[documentId]",
      params: { documentId: entry.documentId, revisionId, page, ...params },
    });
  }

  const openEntry = (entry) =>
    openReader(entry, entry, entry.kind === "tab" ? {} : { annotationId: entry.id });
  const moveEntry = (entry) => openReader(entry, entry.review, { moveId: entry.id });

  function renderRow({ item: { type, group, entry, count } }) {
    if (type === "heading") {
      return (
        <SectionHeader
          title={group ? getGroupTitle(group) : t("annotations.needsReview")}
          detail={t("annotations.entryCount", { count })}
        />
      );
    }
    const isStored = entry.revisionId !== null;
    const storageNotice = group.title && !isStored ? t("annotations.notStored") : undefined;
    return (
      <AnnotationCard
        item={entry}
        source={entry.needsReview ? group.code || group.title : storageNotice}
        onOpen={isStored ? openEntry : undefined}
        onEdit={onEdit}
        onMove={moveEntry}
        onDelete={onDelete}
      />
    );
  }

  return (
    <FlatList
      data={createNotebookRows(groups)}
      renderItem={renderRow}
      windowSize={LIST_WINDOW_SIZE}
      ListHeaderComponent={header}
      ListEmptyComponent={emptyState}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={[styles.content, { paddingBottom: spacing.lg + insets.bottom }]}
    />
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    width: "100%",
    maxWidth: READABLE_WIDTH,
    alignSelf: "center",
    padding: spacing.lg,
    gap: spacing.md,
  },
});
