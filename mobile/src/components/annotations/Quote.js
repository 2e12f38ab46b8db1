// Text from a manual, set off by a rule in the highlight colour or in `accent`.
import { StyleSheet, View } from "react-native";

import { Text } from "@/components/ui";
import { spacing, useTheme } from "@/theme";

export function Quote({ label, accent = "amber", children, ...props }) {
  const { accents } = useTheme();
  return (
    <View style={[styles.quote, { borderColor: accents[accent].edge }]}>
      {label ? (
        <Text variant="badge" color="textTertiary">
          {label}
        </Text>
      ) : null}
      <Text variant="secondary" style={styles.text} {...props}>
        {children}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  quote: { borderLeftWidth: 3, paddingLeft: spacing.sm },
  text: { fontSize: 14, lineHeight: 20 },
});
