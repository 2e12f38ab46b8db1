// What stands in for the documents while there are none: loading, an error, or none assigned.
import { EmptyCollection } from "@/components/sync/EmptyCollection";
import { QueryView } from "@/components/ui";
import { t } from "@/i18n";
import { useGetLibraryQuery } from "@/store/library.store";

export function EmptyLibrary() {
  return (
    <QueryView query={useGetLibraryQuery()}>
      {() => (
        <EmptyCollection icon="library" title={t("library.empty")} hint={t("library.emptyHint")} />
      )}
    </QueryView>
  );
}
