// A reply that will not be sent. Its text stays until the reporter deletes it.
import { setStringAsync } from "expo-clipboard";
import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { reportFailure } from "@/components/notices/reportFailure";
import { showNotice } from "@/components/notices/showNotice";
import { Button, Card, Dialog, Text } from "@/components/ui";
import { t } from "@/i18n";
import { useDiscardReplyMutation } from "@/store/reports.store";
import { spacing, useTheme } from "@/theme";

/** Without a `messageId`, `body` is the report's reply draft. */
export function UnsentReply({ reportId, messageId, body, isClosed, bubbleStyle }) {
  const { tint, border } = useTheme().accents.amber;
  const [discardReply] = useDiscardReplyMutation();
  const [isConfirming, setIsConfirming] = useState(false);
  const closeDialog = () => setIsConfirming(false);

  async function copyText() {
    await setStringAsync(body);
    showNotice(t("reports.thread.copied"));
  }

  function confirmDeletion() {
    closeDialog();
    reportFailure(discardReply({ reportId, messageId }));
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
        <Button
          variant="link"
          icon="trash-outline"
          label={t("reports.thread.delete")}
          onPress={() => setIsConfirming(true)}
        />
      </View>
      <Dialog
        isVisible={isConfirming}
        onClose={closeDialog}
        title={t("reports.thread.deleteQuestion")}
        message={t("reports.thread.deleteHint")}
        actions={[
          { variant: "danger", label: t("common.delete"), onPress: confirmDeletion },
          { variant: "secondary", label: t("common.cancel"), onPress: closeDialog },
        ]}
      />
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
