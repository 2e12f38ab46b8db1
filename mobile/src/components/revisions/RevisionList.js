// Revisions with their effective dates and the user's acknowledgements.
import { AcknowledgementBadge } from "@/components/acknowledgements/AcknowledgementBadge";
import { useChangeSummaries } from "@/components/changes/useChangeSummaries";
import { BadgeGroup, CardList, Row } from "@/components/ui";
import { t } from "@/i18n";
import { formatDate, joinDetails } from "@/utils/format";

export function RevisionList({ revisions, selectedId, onSelect }) {
  const summarizeChanges = useChangeSummaries();
  return (
    <CardList>
      {revisions.map((revision) => (
        <Row
          key={revision.id}
          title={t("library.revision", { version: revision.version })}
          subtitle={joinDetails(
            t(revision.isFuture ? "library.effectiveOn" : "revisions.effective", {
              date: formatDate(revision.effectiveDate),
            }),
            revision.isInForce && t("revisions.current"),
            summarizeChanges(revision.id),
          )}
          isSelected={revision.id === selectedId}
          onPress={() => onSelect(revision.id)}
        >
          {(revision.acknowledgement || revision.needsAcknowledgement) && (
            <BadgeGroup>
              <AcknowledgementBadge target={revision} />
            </BadgeGroup>
          )}
        </Row>
      ))}
    </CardList>
  );
}
