// The heading above a card, with a count or one action at its end.
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/ui/Button";
import { Text } from "@/components/ui/Text";
import { spacing } from "@/theme";

export function SectionHeader({ title, detail, actionLabel, onAction, style }) {
  return (
    <View style={[styles.header, style]}>
      <Text role="heading" variant="section" style={styles.title}>
        {title}
      </Text>
      {detail ? <Text variant="secondary">{detail}</Text> : null}
      {actionLabel ? (
        <Button variant="link" label={actionLabel} onPress={onAction} style={styles.action} />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: "row", alignItems: "center", gap: spacing.md, marginTop: spacing.xs },
  title: { flex: 1 },
  action: { marginVertical: -spacing.md },
});
