// Confirms something that the user did, and says whether the company's record holds it yet.
import { useRouter } from "expo-router";

import { SYNC_STATE_STYLES } from "@/components/acknowledgements/AcknowledgementBadge";
import { StatusCard } from "@/components/ui";
import { t } from "@/i18n";

export function RecordReceipt({ title, syncState }) {
  const router = useRouter();
  return (
    <StatusCard
      aria-live="polite"
      title={title}
      subtitle={t(`acknowledgements.receipts.${syncState}`)}
      onPress={syncState === "failed" ? () => router.push("/sync") : undefined}
      {...SYNC_STATE_STYLES[syncState]}
    />
  );
}
