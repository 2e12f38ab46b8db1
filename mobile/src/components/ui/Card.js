// Bordered surfaces: Card pads its content, and CardList divides its rows.
import { Children } from "react";
import { StyleSheet, View } from "react-native";

import { radii, spacing, useTheme } from "@/theme";

export function Card({ style, ...props }) {
  const { colors } = useTheme();
  const surface = {
    backgroundColor: colors.surface,
    borderColor: colors.border,
    boxShadow: `0 1px 2px ${colors.shadow}`,
  };
  return <View style={[styles.card, surface, style]} {...props} />;
}

export function CardList({ style, children, ...props }) {
  const { colors } = useTheme();
  const divider = { borderTopWidth: 1, borderColor: colors.border };
  return (
    <Card style={[styles.list, style]} {...props}>
      {Children.toArray(children).map((row, index) => (
        <View key={row.key} style={index > 0 && divider}>
          {row}
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { borderWidth: 1, borderRadius: radii.card, padding: spacing.lg, gap: spacing.sm },
  list: { padding: 0, gap: 0, overflow: "hidden" },
});
