// The assigned documents with their download states.
import { useRouter } from "expo-router";

import { EmptyLibrary } from "@/components/library/EmptyLibrary";
import { LibraryBrowser } from "@/components/library/LibraryBrowser";
import { SyncBadge } from "@/components/sync/SyncBadge";
import { SyncBanner } from "@/components/sync/SyncBanner";
import { Header, IconButton, Screen, ScreenContent } from "@/components/ui";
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
  const { data: documents = [] } = useGetLibraryQuery();
  const refreshProps = useRefresh();
  const hasDocuments = documents.length > 0;
  return (
    <Screen>
      <Header title={t("library.title")} subtitle={hasDocuments && describeLibrary(documents)}>
        <SyncBadge />
        <IconButton
          icon="journal-outline"
          label={t("annotations.notebook")}
          onPress={() => router.push("/notebook")}
        />
      </Header>
      <SyncBanner />
      {hasDocuments ? (
        <LibraryBrowser documents={documents} />
      ) : (
        <ScreenContent testID="library-list" {...refreshProps}>
          <EmptyLibrary />
        </ScreenContent>
      )}
    </Screen>
  );
}
