// Says when the open revision is not the one in force. It follows the library while the pages
// stay as they are, and leaves the switch to the user.
import { useReader } from "@/components/reader/ReaderContext";
import { Banner } from "@/components/ui";
import { t } from "@/i18n";
import { useGetDocumentQuery } from "@/store/library.store";

/** `revision` is undefined once the library no longer lists it. */
function describeState(revision, currentRevision) {
  if (!revision) return t("revisions.withdrawn");
  if (revision.isFuture) return t("reader.revision.future");
  return t("reader.revision.superseded", { version: currentRevision.version });
}

export function RevisionBanner({ onOpenRevision }) {
  const { document: openedDocument, revision: openedRevision } = useReader();
  const { data: document = openedDocument } = useGetDocumentQuery(openedDocument.id);
  if (document === null) {
    return <Banner accent="amber" icon="warning" message={t("reader.revision.unassigned")} />;
  }

  const revision = document.revisions.find(({ id }) => id === openedRevision.id);
  if (revision?.isInForce) return null;

  const { currentRevision } = document;
  const canSwitch = currentRevision.isInForce && currentRevision.isReadable;
  return (
    <Banner
      accent="amber"
      icon={revision?.isFuture ? "calendar" : "warning"}
      message={describeState(revision, currentRevision)}
      actionLabel={canSwitch && t("reader.revision.open", { version: currentRevision.version })}
      onAction={() => onOpenRevision(currentRevision.id)}
    />
  );
}
