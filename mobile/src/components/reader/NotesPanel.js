// The right panel: this manual's notes and highlights, those that need review first.
import { useState } from "react";
import { FlatList, StyleSheet } from "react-native";

import { NoteEditor } from "@/components/annotations/NoteEditor";
import { useNoteEditing } from "@/components/annotations/useNoteEditing";
import { useAnnotations } from "@/components/reader/AnnotationContext";
import { ReaderAnnotationCard } from "@/components/reader/ReaderAnnotationCard";
import { SidePanel } from "@/components/reader/SidePanel";
import { EmptyState, QueryView, SectionHeader } from "@/components/ui";
import { t } from "@/i18n";
import { useCreateAnnotationMutation } from "@/store/annotations.store";
import { spacing } from "@/theme";

export function NotesPanel({ panels, currentPage }) {
  const { scope, annotationsQuery, undoBar } = useAnnotations();
  const [createAnnotation] = useCreateAnnotationMutation();
  const [isWritingNote, setIsWritingNote] = useState(false);
  const { editNote, noteEditor } = useNoteEditing();
  const header = (
    <SectionHeader
      title={t("reader.notes.title")}
      actionLabel={t("reader.notes.add")}
      onAction={() => setIsWritingNote(true)}
      style={styles.header}
    />
  );

  return (
    <SidePanel
      side="right"
      isDocked={panels.isDocked}
      header={header}
      onClose={panels.closeDrawers}
    >
      <QueryView query={annotationsQuery}>
        {(annotations) => (
          <FlatList
            data={annotations}
            renderItem={({ item }) => (
              <ReaderAnnotationCard item={item} onEdit={editNote} onLeave={panels.closeDrawers} />
            )}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.list}
            ListEmptyComponent={
              <EmptyState
                icon="document-text"
                title={t("reader.notes.emptyTitle")}
                hint={t("reader.notes.emptyHint")}
              />
            }
          />
        )}
      </QueryView>
      {panels.hasOpenDrawer && undoBar}
      {noteEditor}
      {isWritingNote && (
        <NoteEditor
          onSave={(body) => createAnnotation({ ...scope, page: currentPage, body }).unwrap()}
          onClose={() => setIsWritingNote(false)}
        />
      )}
    </SidePanel>
  );
}

const styles = StyleSheet.create({
  header: { marginTop: 0 },
  list: { flexGrow: 1, gap: spacing.md, padding: spacing.md, paddingTop: 0 },
});
