import { useLocalSearchParams } from "expo-router";

import { RevisionDetail } from "@/components/revisions/RevisionDetail";
import { MissingItem } from "@/components/sync/MissingItem";
import { Header, Screen } from "@/components/ui";
import { useGoBack } from "@/hooks/useGoBack";
import { t } from "@/i18n";
import { useGetLibraryQuery } from "@/store/library.store";

export default function RevisionScreen() {
  const { revisionId } = useLocalSearchParams();
  const libraryQuery = useGetLibraryQuery();
  const isRequested = (revision) => revision.id === revisionId;
  const document = libraryQuery.data?.find(({ revisions }) => revisions.some(isRequested));
  const revision = document?.revisions.find(isRequested);
  return (
    <Screen>
      <Header
        title={
          revision
            ? t("revisions.title", { version: revision.version })
            : t("revisions.genericTitle")
        }
        subtitle={document?.title}
        onBack={useGoBack()}
      />
      {revision ? (
        <RevisionDetail document={document} revision={revision} />
      ) : (
        <MissingItem
          query={libraryQuery}
          icon="book"
          title={t("revisions.missing")}
          hint={t("revisions.missingHint")}
        />
      )}
    </Screen>
  );
}
