// A document's download state, and any revision that differs from the one in force.
import { DownloadStatus } from "@/components/library/DownloadStatus";
import { Badge, BadgeGroup } from "@/components/ui";
import { t } from "@/i18n";
import { formatShortDate, preventLineBreaks } from "@/utils/format";

export function DocumentStatus({ document }) {
  const { currentRevision, readableRevision, upcomingRevision } = document;
  return (
    <BadgeGroup>
      <DownloadStatus document={document} />
      {readableRevision?.isSuperseded && (
        <Badge
          accent="amber"
          icon="warning-outline"
          label={t("library.superseded", { version: readableRevision.version })}
        />
      )}
      {upcomingRevision && upcomingRevision.id !== currentRevision.id && (
        <Badge
          accent="blue"
          label={t("library.upcoming", {
            version: upcomingRevision.version,
            date: preventLineBreaks(formatShortDate(upcomingRevision.effectiveDate)),
          })}
        />
      )}
      {document.revisions.some((revision) => revision.needsAcknowledgement) && (
        <Badge accent="blue" label={t("acknowledgements.pending")} />
      )}
    </BadgeGroup>
  );
}
