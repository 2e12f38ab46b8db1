// The acknowledgement state of a revision or bulletin, if it has one.
import { Badge } from "@/components/ui";
import { t } from "@/i18n";

export const SYNC_STATE_STYLES = {
  synced: { accent: "green", icon: "checkmark" },
  queued: { accent: "slate", icon: "cloud-upload-outline" },
  failed: { accent: "red", icon: "alert-circle-outline" },
};

export function AcknowledgementBadge({ target: { acknowledgement, needsAcknowledgement } }) {
  if (acknowledgement) {
    const { syncState } = acknowledgement;
    return (
      <Badge label={t(`acknowledgements.badges.${syncState}`)} {...SYNC_STATE_STYLES[syncState]} />
    );
  }
  if (!needsAcknowledgement) return null;
  return <Badge accent="blue" label={t("acknowledgements.pending")} />;
}
