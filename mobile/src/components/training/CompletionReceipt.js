// When the user completed a course.
import { RecordReceipt } from "@/components/sync/RecordReceipt";
import { t } from "@/i18n";
import { formatDateTime } from "@/utils/format";

export function CompletionReceipt({ course: { completedAt, syncState } }) {
  const title = t("training.completedAt", { time: formatDateTime(completedAt) });
  return <RecordReceipt title={title} syncState={syncState} />;
}
