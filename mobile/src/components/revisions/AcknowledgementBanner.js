// The reader's banner for a revision that awaits acknowledgement: the open one, else the newest.
import { useNavigation, useRouter } from "expo-router";

import { Banner } from "@/components/ui";
import { t } from "@/i18n";
import { useGetDocumentQuery } from "@/store/library.store";

export function AcknowledgementBanner({ documentId, revisionId }) {
  const router = useRouter();
  const navigation = useNavigation();
  const { data: document } = useGetDocumentQuery(documentId);
  const pendingRevisions = document?.revisions.filter((item) => item.needsAcknowledgement) ?? [];
  const revision = pendingRevisions.find((item) => item.id === revisionId) ?? pendingRevisions[0];
  if (!revision) return null;

  // Returns to the revision's screen if the reader was opened from it, so Back never repeats a screen.
  function openRevision() {
    const href = `/revisions/${revision.id}`;
    const { routes } = navigation.getState();
    const isInStack = routes.some(
      ({ name, params }) => name === "revisions/[revisionId]" && params.revisionId === revision.id,
    );
    if (isInStack) router.dismissTo(href);
    else router.push(href);
  }

  return (
    <Banner
      message={t("revisions.awaitsAcknowledgement", { version: revision.version })}
      actionLabel={t("revisions.review")}
      onAction={openRevision}
    />
  );
}
