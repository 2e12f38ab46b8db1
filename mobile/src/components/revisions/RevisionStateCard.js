// Whether a revision is in force, still to come or superseded, with its change summary.
import { StatusCard, Text } from "@/components/ui";
import { t } from "@/i18n";
import { formatDate, preventLineBreaks } from "@/utils/format";

function getStateProps({ currentRevision }, revision) {
  const date = preventLineBreaks(formatDate(revision.effectiveDate));
  const { version } = currentRevision;
  if (revision.isFuture) {
    return {
      accent: "blue",
      icon: "calendar",
      title: t("library.effectiveOn", { date }),
      subtitle: currentRevision.isInForce
        ? t("revisions.staysInForce", { version })
        : t("revisions.notYetInForce"),
    };
  }
  if (revision.isInForce) {
    return {
      accent: "green",
      icon: "checkmark-done",
      title: t("revisions.inForce", { date }),
      subtitle: t("revisions.inForceHint"),
    };
  }
  return {
    accent: "amber",
    icon: "archive",
    title: t("revisions.superseded", { date }),
    subtitle: t("revisions.supersededHint", { version }),
  };
}

export function RevisionStateCard({ document, revision }) {
  return (
    <StatusCard edge="top" {...getStateProps(document, revision)}>
      {revision.summary ? <Text>{revision.summary}</Text> : null}
    </StatusCard>
  );
}
