import { useRouter } from "expo-router";

import { LibraryBrowser } from "@/components/library/LibraryBrowser";
import { EmptyCollection } from "@/components/sync/EmptyCollection";
import { SyncBanner } from "@/components/sync/SyncBanner";
import { Header, IconButton, QueryView, Screen, ScreenContent } from "@/components/ui";
import { useRefresh } from "@/hooks/useRefresh";
import { t } from "@/i18n";
import { useGetLibraryQuery } from "@/store/library.store";
import { formatByteCount, joinDetails } from "@/utils/format";

function describeLibrary(documents) {
  const storedByteCount = documents
    .flatMap((document) => document.revisions)
    .filter((revision) => revision.downloadState === "ready")
    .reduce((sum, revision) => sum + revision.byteCount, 0);
  return joinDetails(
    t("library.documentCount", { count: documents.length }),
    storedByteCount > 0 && formatByteCount(storedByteCount),
  );
}

export default function LibraryScreen() {
  const router = useRouter();
  const libraryQuery = useGetLibraryQuery();
  const refreshProps = useRefresh();
  const documents = libraryQuery.data ?? [];
  const hasDocuments = documents.length > 0;
  return (
    <Screen>
      <Header title={t("library.title")} subtitle={hasDocuments && describeLibrary(documents)}>
        <IconButton
          icon="create-outline"
          label={t("annotations.notebook")}
          onPress={() => router.push("/notebook")}
        />
      </Header>
      <SyncBanner />
      {hasDocuments ? (
        <LibraryBrowser documents={documents} />
      ) : (
        <ScreenContent testID="library-list" {...refreshProps}>
          <QueryView query={libraryQuery}>
            {() => (
              <EmptyCollection
                icon="library"
                title={t("library.empty")}
                hint={t("library.emptyHint")}
              />
            )}
          </QueryView>
        </ScreenContent>
      )}
    </Screen>
  );
}
