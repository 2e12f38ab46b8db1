// The annotations that the user tapped on a page.
import { useAnnotations } from "@/components/reader/AnnotationContext";
import { ReaderAnnotationCard } from "@/components/reader/ReaderAnnotationCard";
import { BottomSheet } from "@/components/ui";
import { t } from "@/i18n";

export function AnnotationSheet() {
  const { annotations, openedIds, setOpenedIds } = useAnnotations();
  const opened = annotations.filter(({ id }) => openedIds.includes(id));
  const closeSheet = () => setOpenedIds([]);
  if (opened.length === 0) return null;
  return (
    <BottomSheet
      isVisible
      title={t("reader.page.name", { label: opened[0].pageLabel })}
      onClose={closeSheet}
    >
      {opened.map((item) => (
        <ReaderAnnotationCard key={item.id} item={item} onLeave={closeSheet} />
      ))}
    </BottomSheet>
  );
}
