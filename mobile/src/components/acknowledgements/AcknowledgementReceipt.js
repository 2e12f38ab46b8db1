// When the user acknowledged.
import { RecordReceipt } from "@/components/sync/RecordReceipt";
import { t } from "@/i18n";
import { formatDateTime } from "@/utils/format";

export function AcknowledgementReceipt({ acknowledgement: { ackedAt, syncState } }) {
  const title = t("acknowledgements.acknowledgedAt", { time: formatDateTime(ackedAt) });
  return <RecordReceipt title={title} syncState={syncState} />;
}
