// Confirms something that the user did, and says whether the company's record holds it yet.
import { useRouter } from "expo-router";
import { useSelector } from "react-redux";

import { SYNC_STATE_STYLES } from "@/components/acknowledgements/AcknowledgementBadge";
import { StatusCard } from "@/components/ui";
import { t } from "@/i18n";
import { selectSyncStatus } from "@/store/sync.store";

export function RecordReceipt({ title, syncState }) {
  const router = useRouter();
  const { isOnline } = useSelector(selectSyncStatus);
  const receiptKey = syncState === "queued" && isOnline ? "queuedOnline" : syncState;
  return (
    <StatusCard
      aria-live="polite"
      // A receipt can be in a footer, which must leave room for the content.
      maxFontSizeMultiplier={1.4}
      title={title}
      subtitle={t(`acknowledgements.receipts.${receiptKey}`)}
      onPress={syncState === "failed" ? () => router.push("/sync") : undefined}
      {...SYNC_STATE_STYLES[syncState]}
    />
  );
}
