// The reader's banner for a revision that awaits acknowledgement: the open one, else the newest.
import { useRouter } from "expo-router";

import { Banner } from "@/components/ui";
import { t } from "@/i18n";
import { useGetDocumentQuery } from "@/store/library.store";

export function AcknowledgementBanner({ documentId, revisionId }) {
  const router = useRouter();
  const { data: document } = useGetDocumentQuery(documentId);
  const pendingRevisions = document?.revisions.filter((item) => item.needsAcknowledgement) ?? [];
  const revision = pendingRevisions.find((item) => item.id === revisionId) ?? pendingRevisions[0];
  if (!revision) return null;

  return (
    <Banner
      message={t("revisions.awaitsAcknowledgement", { version: revision.version })}
      actionLabel={t("revisions.review")}
      onAction={() => router.push(`/revisions/${revision.id}`)}
    />
  );
}
