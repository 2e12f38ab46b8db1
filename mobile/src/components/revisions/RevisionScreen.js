// The frame of a route with a `revisionId` parameter: its header, and `Content` or why it is absent.
import { useLocalSearchParams } from "expo-router";

import { MissingItem } from "@/components/sync/MissingItem";
import { Header, Screen } from "@/components/ui";
import { useGoBack } from "@/hooks/useGoBack";
import { t } from "@/i18n";
import { useGetLibraryQuery } from "@/store/library.store";

export function RevisionScreen({ titleKey, Content }) {
  const { revisionId } = useLocalSearchParams();
  const libraryQuery = useGetLibraryQuery();
  const isRequested = (revision) => revision.id === revisionId;
  const document = libraryQuery.data?.find(({ revisions }) => revisions.some(isRequested));
  const revision = document?.revisions.find(isRequested);
  return (
    <Screen>
      <Header
        title={revision ? t(titleKey, { version: revision.version }) : t("revisions.genericTitle")}
        subtitle={document?.title}
        onBack={useGoBack()}
      />
      {revision ? (
        <Content document={document} revision={revision} />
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
