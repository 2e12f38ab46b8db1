// The messages between the reporter and the Safety Department.
import { setStringAsync } from "expo-clipboard";
import { StyleSheet, View } from "react-native";
import { useSelector } from "react-redux";

import { showNotice } from "@/components/notices/showNotice";
import { Button, Card, Icon, SectionHeader, Text } from "@/components/ui";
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
        <Text variant="secondary" style={styles.statusText}>
          {isSent ? t("reports.thread.sent", { time: formatSentTime(sentAt) }) : t(queuedKey)}
        </Text>
      </View>
    </View>
  );
}

function UnsentReply({ body, isClosed }) {
  const { tint, border } = useTheme().accents.amber;

  async function copyText() {
    await setStringAsync(body);
    showNotice(t("reports.thread.copied"));
  }

  return (
    <View style={styles.reply}>
      <Card
        style={[styles.bubble, styles.outgoing, { backgroundColor: tint, borderColor: border }]}
      >
        <Text variant="label" accent="amber">
          {t(isClosed ? "reports.thread.refusedClosed" : "reports.thread.refused")}
        </Text>
        <Text selectable>{body}</Text>
      </Card>
      <Button
        variant="link"
        icon="copy-outline"
        label={t("reports.thread.copy")}
        onPress={copyText}
      />
    </View>
  );
}

export function Thread({ report: { status, messages, replyDraft } }) {
  const isClosed = status === "closed";

  function renderMessage(message) {
    if (message.author === "safety") return <SafetyMessage key={message.id} message={message} />;
    if (message.state !== "refused") return <Reply key={message.id} message={message} />;
    return <UnsentReply key={message.id} body={message.body} isClosed={isClosed} />;
  }

  return (
    <>
      <SectionHeader title={t("reports.thread.title")} />
      {messages.map(renderMessage)}
      {isClosed && replyDraft.trim() !== "" && <UnsentReply body={replyDraft} isClosed />}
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
