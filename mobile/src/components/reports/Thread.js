// The messages between the reporter and the Safety Department.
import { StyleSheet, View } from "react-native";
import { useSelector } from "react-redux";

import { UnsentReply } from "@/components/reports/UnsentReply";
import { Card, Icon, SectionHeader, Text } from "@/components/ui";
import { t } from "@/i18n";
import { selectSyncStatus } from "@/store/sync.store";
import { radii, spacing, useTheme } from "@/theme";
import { formatShortDate, formatTime, joinDetails } from "@/utils/format";

const formatSentTime = (sentAt) => `${formatShortDate(sentAt)} ${formatTime(sentAt)}`;

function SafetyMessage({ message }) {
  return (
    <Card style={[styles.bubble, styles.incoming]}>
      <Text variant="label" color="textSecondary">
        {joinDetails(t("reports.thread.safety"), formatSentTime(message.sentAt))}
      </Text>
      <Text selectable>{message.body}</Text>
    </Card>
  );
}

function Reply({ message: { body, sentAt, state } }) {
  const { accents } = useTheme();
  const { isOnline } = useSelector(selectSyncStatus);
  const queuedKey = isOnline ? "reports.thread.sending" : "reports.thread.queued";
  const isSent = state === "sent";
  return (
    <View style={styles.reply}>
      <View style={[styles.bubble, styles.outgoing, { backgroundColor: accents.teal.solid }]}>
        <Text selectable color="onSolid">
          {body}
        </Text>
      </View>
      <View style={styles.status}>
        <Icon name={isSent ? "checkmark" : "cloud-upload-outline"} size={14} />
        <Text variant="secondary" maxFontSizeMultiplier={1.5} style={styles.statusText}>
          {isSent ? t("reports.thread.sent", { time: formatSentTime(sentAt) }) : t(queuedKey)}
        </Text>
      </View>
    </View>
  );
}

export function Thread({ report: { id, status, messages, replyDraft } }) {
  const isClosed = status === "closed";
  const unsentProps = { reportId: id, isClosed, bubbleStyle: [styles.bubble, styles.outgoing] };

  function renderMessage(message) {
    if (message.author === "safety") return <SafetyMessage key={message.id} message={message} />;
    if (message.state !== "refused") return <Reply key={message.id} message={message} />;
    return (
      <UnsentReply key={message.id} messageId={message.id} body={message.body} {...unsentProps} />
    );
  }

  return (
    <>
      <SectionHeader title={t("reports.thread.title")} />
      {messages.map(renderMessage)}
      {isClosed && replyDraft.trim() !== "" && <UnsentReply body={replyDraft} {...unsentProps} />}
      {(isClosed || messages.length === 0) && (
        <Text variant="compact" color="textSecondary">
          {t(isClosed ? "reports.thread.closed" : "reports.thread.empty")}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  bubble: {
    maxWidth: "85%",
    gap: 2,
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: radii.card,
  },
  incoming: { alignSelf: "flex-start", borderBottomLeftRadius: spacing.xs },
  outgoing: { borderBottomRightRadius: spacing.xs },
  reply: { alignItems: "flex-end", gap: spacing.xs },
  status: { flexDirection: "row", alignItems: "center", gap: spacing.xs, maxWidth: "100%" },
  statusText: { flexShrink: 1 },
});
