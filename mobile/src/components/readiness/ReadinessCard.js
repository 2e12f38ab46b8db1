// One sentence on whether the manuals are current, and when the server was last reached.
import { useReadiness } from "@/components/readiness/useReadiness";
import { StatusCard } from "@/components/ui";
import { t } from "@/i18n";
import { formatTimeAgo, joinDetails } from "@/utils/format";

const APPEARANCE_BY_STATE = {
  ready: { accent: "green", icon: "checkmark-done" },
  missing: { accent: "amber", icon: "cloud-download" },
  stale: { accent: "amber", icon: "time" },
  futureMissing: { accent: "amber", icon: "cloud-download" },
};

function getTitle({ state, missingEntries, missingFutureEntries }) {
  const entries = state === "missing" ? missingEntries : missingFutureEntries;
  return t(`readiness.states.${state}`, {
    count: entries.length,
    title: entries[0]?.document.title,
    version: entries[0]?.revision.version,
  });
}

function getSubtitle({ inForceEntries, missingEntries, isStale, lastSyncedAt, now }) {
  const totalCount = inForceEntries.length;
  const storedCount = totalCount - missingEntries.length;
  return joinDetails(
    missingEntries.length > 1 && missingEntries.map(({ document }) => document.code).join(", "),
    totalCount > 0 &&
      t(isStale ? "readiness.storedCount" : "readiness.currentCount", { storedCount, totalCount }),
    lastSyncedAt
      ? t("readiness.checked", { time: formatTimeAgo(lastSyncedAt, now) })
      : t("readiness.neverChecked"),
  );
}

export function ReadinessCard({ onPress }) {
  const readiness = useReadiness();
  if (!readiness.query.data?.length) return null;
  return (
    <StatusCard
      {...APPEARANCE_BY_STATE[readiness.state]}
      title={getTitle(readiness)}
      subtitle={getSubtitle(readiness)}
      onPress={onPress}
    />
  );
}
