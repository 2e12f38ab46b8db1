// The annotations that the user tapped on a page.
import { useNoteEditing } from "@/components/annotations/useNoteEditing";
import { useAnnotations } from "@/components/reader/AnnotationContext";
import { ReaderAnnotationCard } from "@/components/reader/ReaderAnnotationCard";
import { BottomSheet } from "@/components/ui";
import { t } from "@/i18n";

export function AnnotationSheet() {
  const { annotations, openedIds, setOpenedIds } = useAnnotations();
  const { editedItem, editNote, noteEditor } = useNoteEditing();
  const opened = annotations.filter(({ id }) => openedIds.includes(id));
  const closeSheet = () => setOpenedIds([]);
  // A sync can delete the annotation while its note is being typed.
  if (opened.length === 0 && !editedItem) return null;
  return (
    <BottomSheet isVisible title={t("reader.notes.sheetTitle")} onClose={closeSheet}>
      {opened.map((item) => (
        <ReaderAnnotationCard key={item.id} item={item} onEdit={editNote} onLeave={closeSheet} />
      ))}
      {noteEditor}
    </BottomSheet>
  );
}
