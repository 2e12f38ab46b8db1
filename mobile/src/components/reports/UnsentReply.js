// A reply that will not be sent. Its text stays until the reporter deletes it.
import { setStringAsync } from "expo-clipboard";
import { StyleSheet, View } from "react-native";

import { reportFailure } from "@/components/notices/reportFailure";
import { showErrorNotice, showNotice } from "@/components/notices/showNotice";
import { Button, Card, ConfirmButton, Text } from "@/components/ui";
import { t } from "@/i18n";
import { useDiscardReplyMutation } from "@/store/reports.store";
import { spacing, useTheme } from "@/theme";

/** Without a `messageId`, `body` is the report's reply draft. */
export function UnsentReply({ reportId, messageId, body, isClosed, bubbleStyle }) {
  const { tint, border } = useTheme().accents.amber;
  const [discardReply] = useDiscardReplyMutation();

  async function copyText() {
    if (await setStringAsync(body)) showNotice(t("reports.thread.copied"));
    else showErrorNotice(t("reader.selection.copyFailed"));
  }

  return (
    <View style={styles.reply}>
      <Card style={[bubbleStyle, { backgroundColor: tint, borderColor: border }]}>
        <Text variant="label" accent="amber">
          {t(isClosed ? "reports.thread.refusedClosed" : "reports.thread.refused")}
        </Text>
        <Text selectable>{body}</Text>
      </Card>
      <View style={styles.actions}>
        <Button
          variant="link"
          icon="copy-outline"
          label={t("reports.thread.copy")}
          onPress={copyText}
        />
        <ConfirmButton
          icon="trash-outline"
          label={t("reports.thread.delete")}
          question={t("reports.thread.deleteQuestion")}
          hint={t("reports.thread.deleteHint")}
          confirmLabel={t("common.delete")}
          onConfirm={() => reportFailure(discardReply({ reportId, messageId }))}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  reply: { alignItems: "flex-end", gap: spacing.xs },
  actions: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "flex-end",
    columnGap: spacing.lg,
  },
});
