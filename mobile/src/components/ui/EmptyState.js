// What a screen shows in place of content: why there is none, and what to do next.
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/ui/Button";
import { IconSquare } from "@/components/ui/IconSquare";
import { Text } from "@/components/ui/Text";
import { t } from "@/i18n";
import { spacing } from "@/theme";

export function EmptyState({ icon, accent = "blue", title, hint, actionLabel, onAction }) {
  return (
    <View style={styles.container}>
      <IconSquare icon={icon} accent={accent} size={56} />
      <Text role="heading" variant="section" align="center" style={styles.title}>
        {title}
      </Text>
      {hint ? (
        <Text variant="compact" color="textSecondary" align="center" style={styles.hint}>
          {hint}
        </Text>
      ) : null}
      {actionLabel ? (
        <Button variant="secondary" label={actionLabel} onPress={onAction} style={styles.action} />
      ) : null}
    </View>
  );
}

export function ErrorState({
  title = t("common.loadFailed"),
  hint = t("common.loadFailedHint"),
  onRetry,
}) {
  return (
    <EmptyState
      icon="alert-circle"
      accent="red"
      title={title}
      hint={hint}
      actionLabel={onRetry && t("common.retry")}
      onAction={onRetry}
    />
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, alignItems: "center", justifyContent: "center", padding: spacing.xl },
  title: { marginTop: spacing.lg, fontSize: 18, lineHeight: 24 },
  hint: { marginTop: spacing.xs, maxWidth: 320 },
  action: { marginTop: spacing.lg, minWidth: 140 },
});
