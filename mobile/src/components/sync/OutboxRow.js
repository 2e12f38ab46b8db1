// One unsent item: what it is, why it has not gone, and what the user can do about it.
import { StyleSheet, View } from "react-native";

import { reportFailure } from "@/components/notices/reportFailure";
import { Badge, Button, Row, Text } from "@/components/ui";
import { ConfirmButton } from "@/components/ui/ConfirmButton";
import { hasSendError } from "@/hooks/useSyncSummary";
import { t } from "@/i18n";
import { useDiscardOutboxItemMutation, useRetryOutboxItemMutation } from "@/store/outbox.store";
import { spacing } from "@/theme";
import { formatDateTime, formatTime } from "@/utils/format";

const STATE_STYLES = {
  queued: { accent: "slate", icon: "cloud-upload-outline" },
  retrying: { accent: "amber", icon: "time-outline" },
  error: { accent: "red", icon: "alert-circle-outline" },
  failed: { accent: "red", icon: "close-circle-outline" },
  conflict: { accent: "amber", icon: "git-compare-outline" },
};

function describeReason({ state, lastError, nextAttemptAt }, { isOnline, needsSignIn }) {
  if (state === "failed") return lastError.message;
  if (state === "conflict") return t("sync.reasons.conflict");
  if (needsSignIn) return t("sync.reasons.signIn");
  if (!isOnline) return t("sync.reasons.offline");
  if (!nextAttemptAt) return t("sync.reasons.waiting");
  return t("sync.reasons.noAnswer", { time: formatTime(nextAttemptAt) });
}

export function OutboxRow({ item, syncSummary }) {
  const [retryOutboxItem] = useRetryOutboxItemMutation();
  const [discardOutboxItem] = useDiscardOutboxItemMutation();
  const title = t(item.description.key, item.description.values);
  return (
    <Row title={title} subtitle={formatDateTime(item.createdAt)}>
      {item.description.excerpt ? (
        <Text variant="compact" numberOfLines={2}>
          {item.description.excerpt}
        </Text>
      ) : null}
      <View style={styles.state}>
        <Badge label={t(`sync.itemStates.${item.state}`)} {...STATE_STYLES[item.state]} />
        <Text variant="secondary">{describeReason(item, syncSummary)}</Text>
      </View>
      {hasSendError(item) && (
        <View style={styles.actions}>
          <Button
            variant="link"
            icon="refresh"
            label={t("common.retry")}
            onPress={() => reportFailure(retryOutboxItem(item.id))}
          />
          {item.state === "failed" && (
            <ConfirmButton
              icon="trash-outline"
              label={t("sync.discard")}
              question={t("sync.discardQuestion")}
              hint={t("sync.discardHint", { title })}
              confirmLabel={t("sync.discardConfirm")}
              onConfirm={() => reportFailure(discardOutboxItem(item.id))}
            />
          )}
        </View>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  state: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    gap: 6,
    marginTop: spacing.xs,
  },
  actions: { flexDirection: "row", flexWrap: "wrap", gap: spacing.xl, marginBottom: -spacing.sm },
});
