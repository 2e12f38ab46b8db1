// The documents on a tablet's Home, where each opens with one tap.
import { useRouter } from "expo-router";

import { ExpandableCardList } from "@/components/home/ExpandableCardList";
import { DocumentRow } from "@/components/library/DocumentRow";
import { EmptyLibrary } from "@/components/library/EmptyLibrary";
import { SectionHeader } from "@/components/ui";
import { t } from "@/i18n";
import { useGetLibraryQuery } from "@/store/library.store";

export function ManualsSection() {
  const router = useRouter();
  const { data: documents = [] } = useGetLibraryQuery();
  const renderRow = (document) => (
    <DocumentRow
      key={document.id}
      document={document}
      onPress={() => router.push(`/reader/${document.id}`)}
    />
  );
  return (
    <>
      <SectionHeader title={t("home.manuals")} />
      {documents.length === 0 ? (
        <EmptyLibrary />
      ) : (
        <ExpandableCardList items={documents} renderRow={renderRow} />
      )}
    </>
  );
}
