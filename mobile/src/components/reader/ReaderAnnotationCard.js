// An annotation's card with the reader's actions. `onLeave` closes whatever covers the pages.
import { AnnotationCard } from "@/components/annotations/AnnotationCard";
import { useAnnotations } from "@/components/reader/AnnotationContext";
import { useShowAnnotation } from "@/components/reader/useShowAnnotation";

export function ReaderAnnotationCard({ item, onEdit, onLeave }) {
  const { deleteItem, setMoveId } = useAnnotations();
  const showAnnotation = useShowAnnotation();

  function openItem() {
    showAnnotation(item);
    onLeave();
  }

  function startMove() {
    setMoveId(item.id);
    openItem();
  }

  return (
    <AnnotationCard
      item={item}
      onOpen={openItem}
      onEdit={onEdit}
      onMove={startMove}
      onDelete={deleteItem}
    />
  );
}
