// A document's revisions. Choosing one shows it on the current screen.
import { useRouter } from "expo-router";

import { RevisionList } from "@/components/revisions/RevisionList";
import { SectionHeader } from "@/components/ui";
import { t } from "@/i18n";

export function RevisionHistory({ document, revision }) {
  const router = useRouter();
  return (
    <>
      <SectionHeader title={t("revisions.history")} />
      <RevisionList
        revisions={document.revisions}
        selectedId={revision.id}
        onSelect={(revisionId) => router.setParams({ revisionId })}
      />
    </>
  );
}
