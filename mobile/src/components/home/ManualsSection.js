// The documents on a tablet's Home, where each opens with one tap.
import { useRouter } from "expo-router";

import { DocumentRow } from "@/components/library/DocumentRow";
import { EmptyLibrary } from "@/components/library/EmptyLibrary";
import { CardList, SectionHeader } from "@/components/ui";
import { t } from "@/i18n";
import { useGetLibraryQuery } from "@/store/library.store";

export function ManualsSection() {
  const router = useRouter();
  const { data: documents = [] } = useGetLibraryQuery();
  return (
    <>
      <SectionHeader title={t("home.manuals")} />
      {documents.length === 0 ? (
        <EmptyLibrary />
      ) : (
        <CardList>
          {documents.map((document) => (
            <DocumentRow
              key={document.id}
              document={document}
              onPress={() => router.push(`/reader/${document.id}`)}
            />
          ))}
        </CardList>
      )}
    </>
  );
}
