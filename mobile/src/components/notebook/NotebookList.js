// The Notebook's cards under their headings. It is virtualized, because a device holds thousands.
import { useRouter } from "expo-router";
import { memo } from "react";
import { FlatList, StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { AnnotationCard } from "@/components/annotations/AnnotationCard";
import { getGroupTitle } from "@/components/notebook/NotebookFilter";
import { SectionHeader } from "@/components/ui";
import { READABLE_WIDTH } from "@/components/ui/ScreenContent";
import { useListWindow } from "@/components/ui/useListWindow";
import { t } from "@/i18n";
import { spacing } from "@/theme";
import { createNotebookRows } from "@/utils/notebook";

const NotebookCard = memo(function NotebookCard({ entry, source, onEdit, onDelete }) {
  const router = useRouter();

  function openReader({ revisionId, page }, params) {
    router.push({
      pathname: "/reader/[documentId]",
      params: { documentId: entry.documentId, revisionId, page, ...params },
    });
  }

  const openEntry = () => openReader(entry, entry.kind === "tab" ? {} : { annotationId: entry.id });
  return (
    <AnnotationCard
      item={entry}
      source={source}
      onOpen={entry.revisionId === null ? undefined : openEntry}
      onEdit={onEdit}
      onMove={() => openReader(entry.review, { moveId: entry.id })}
      onDelete={onDelete}
    />
  );
});

export function NotebookList({ groups, header, emptyState, onEdit, onDelete }) {
  const insets = useSafeAreaInsets();
  const windowProps = useListWindow();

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
    const source = entry.needsReview ? group.code || group.title : storageNotice;
    return <NotebookCard entry={entry} source={source} onEdit={onEdit} onDelete={onDelete} />;
  }

  return (
    <FlatList
      data={createNotebookRows(groups)}
      renderItem={renderRow}
      {...windowProps}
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
