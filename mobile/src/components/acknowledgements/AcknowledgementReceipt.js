// When the user acknowledged, and whether the company's record holds it yet.
import { useRouter } from "expo-router";

import { SYNC_STATE_STYLES } from "@/components/acknowledgements/AcknowledgementBadge";
import { StatusCard } from "@/components/ui";
import { t } from "@/i18n";
import { formatDateTime } from "@/utils/format";

export function AcknowledgementReceipt({ acknowledgement: { ackedAt, syncState } }) {
  const router = useRouter();
  return (
    <StatusCard
      aria-live="polite"
      title={t("acknowledgements.acknowledgedAt", { time: formatDateTime(ackedAt) })}
      subtitle={t(`acknowledgements.receipts.${syncState}`)}
      onPress={syncState === "failed" ? () => router.push("/sync") : undefined}
      {...SYNC_STATE_STYLES[syncState]}
    />
  );
}
