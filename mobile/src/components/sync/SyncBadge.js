// The sync state in a header. It opens the list of unsent items.
import { useRouter } from "expo-router";
import { StyleSheet } from "react-native";

import { Badge, Touchable } from "@/components/ui";
import { useSyncSummary } from "@/hooks/useSyncSummary";
import { t } from "@/i18n";
import { MIN_TOUCH_SIZE, spacing } from "@/theme";

export const SYNC_STYLES = {
  synced: { accent: "green", icon: "cloud-done-outline" },
  syncing: { accent: "slate", icon: "sync-outline" },
  queued: { accent: "slate", icon: "cloud-upload-outline" },
  offline: { accent: "slate", icon: "cloud-offline-outline" },
  stale: { accent: "amber", icon: "warning-outline" },
  error: { accent: "red", icon: "alert-circle-outline" },
};

export function SyncBadge() {
  const router = useRouter();
  const { state, unsentCount, isOnline } = useSyncSummary();
  const label = t(`sync.badges.${state}`, { count: unsentCount });
  const appearance = SYNC_STYLES[state === "queued" && !isOnline ? "offline" : state];
  return (
    <Touchable
      aria-label={t("sync.badgeLabel", { label })}
      onPress={() => router.push("/sync")}
      style={styles.button}
    >
      <Badge label={label} maxFontSizeMultiplier={1.3} {...appearance} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: MIN_TOUCH_SIZE,
    maxWidth: "42%",
    flexDirection: "row",
    alignItems: "center",
    paddingHorizontal: spacing.xs,
  },
});
