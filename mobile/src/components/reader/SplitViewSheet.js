// Chooses the document for the second pane, from those that are on the device.
import { describeRevision } from "@/components/library/describeRevision";
import { BottomSheet, CardList, QueryView, Row } from "@/components/ui";
import { t } from "@/i18n";
import { useGetLibraryQuery } from "@/store/library.store";

export function SplitViewSheet({ documentId, onChoose, onClose }) {
  const libraryQuery = useGetLibraryQuery();
  return (
    <BottomSheet isVisible title={t("reader.split.title")} onClose={onClose}>
      <QueryView query={libraryQuery}>
        {(documents) => (
          <CardList>
            {documents
              .filter(({ readableRevision }) => readableRevision)
              .map(({ id, title, readableRevision }) => (
                <Row
                  key={id}
                  icon="book"
                  accent={id === documentId ? "slate" : "blue"}
                  title={title}
                  subtitle={
                    id === documentId
                      ? t("reader.split.thisDocument")
                      : describeRevision(readableRevision)
                  }
                  onPress={() => onChoose(id)}
                />
              ))}
          </CardList>
        )}
      </QueryView>
    </BottomSheet>
  );
}
