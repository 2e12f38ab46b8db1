// The reply field under a thread. Text that is not sent yet is kept with the report.
import { useId, useState } from "react";
import { StyleSheet, View } from "react-native";

import { reportFailure } from "@/components/notices/reportFailure";
import { Button, Footer, Icon, TextField, Touchable } from "@/components/ui";
import { useAutosave } from "@/hooks/useAutosave";
import { t } from "@/i18n";
import {
  useGetReplyDraftQuery,
  useSaveReplyDraftMutation,
  useSendReplyMutation,
} from "@/store/reports.store";
import { radii, spacing, useTheme } from "@/theme";
import { validateReply } from "@/utils/reports/validation";

const CONTROL_SIZE = 48;

function ReplyEditor({ reportId, initialBody, onFocusChange }) {
  const { colors } = useTheme();
  const [body, setBody] = useState(initialBody);
  const [saveReplyDraft] = useSaveReplyDraftMutation();
  const [sendReply, { isLoading: isSending }] = useSendReplyMutation();
  const { hasFailed } = useAutosave(body, () => saveReplyDraft({ reportId, body }));
  const errorCode = validateReply(body);
  const isDisabled = errorCode !== null || isSending;

  async function send() {
    if (await reportFailure(sendReply({ reportId, body }))) {
      // Keeps whatever was typed while the reply was being stored.
      setBody((current) => (current.startsWith(body) ? current.slice(body.length) : current));
    }
  }

  function describeError() {
    if (errorCode === "reply_too_long") return t(`reports.errors.${errorCode}`);
    return hasFailed ? t("reports.form.saveFailed") : undefined;
  }

  return (
    <View style={styles.row}>
      <TextField
        multiline
        inputStyle={styles.input}
        aria-label={t("reports.thread.reply")}
        placeholder={t("reports.thread.reply")}
        value={body}
        error={describeError()}
        onChangeText={setBody}
        onFocus={() => onFocusChange(true)}
        onBlur={() => onFocusChange(false)}
        style={styles.field}
      />
      <Touchable
        aria-label={t("reports.thread.send")}
        disabled={isDisabled}
        onPress={send}
        style={[styles.button, { backgroundColor: isDisabled ? colors.disabled : colors.primary }]}
      >
        <Icon name="arrow-up" size={22} color={isDisabled ? "textSecondary" : "onPrimary"} />
      </Touchable>
    </View>
  );
}

export function ReplyComposer({ reportId, onFocusChange }) {
  const { currentData, isError, refetch } = useGetReplyDraftQuery({ reportId, editorId: useId() });
  return (
    <Footer hint={isError && t("common.loadFailed")}>
      {isError && <Button variant="secondary" label={t("common.retry")} onPress={refetch} />}
      {currentData !== undefined && (
        <ReplyEditor reportId={reportId} initialBody={currentData} onFocusChange={onFocusChange} />
      )}
    </Footer>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "flex-end", gap: spacing.sm },
  field: { flex: 1 },
  input: { minHeight: CONTROL_SIZE - 2, maxHeight: 132 },
  button: {
    width: CONTROL_SIZE,
    height: CONTROL_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.button,
  },
});
