// A short status label. BadgeGroup wraps several.
import { StyleSheet, View } from "react-native";

import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { radii, spacing, useTheme } from "@/theme";

/** Other props go to the label. */
export function Badge({ label, icon, accent = "slate", isSolid = false, style, ...textProps }) {
  const { tint, solid, border } = useTheme().accents[accent];
  const surface = isSolid
    ? { backgroundColor: solid, borderColor: solid }
    : { backgroundColor: tint, borderColor: border };
  const foreground = isSolid ? { color: "onSolid" } : { accent };
  const maxIconScale = textProps.maxFontSizeMultiplier ?? 1.7;
  return (
    <View style={[styles.badge, surface, style]}>
      {icon && <Icon name={icon} size={13} maxFontSizeMultiplier={maxIconScale} {...foreground} />}
      <Text variant="badge" style={styles.label} {...foreground} {...textProps}>
        {label}
      </Text>
    </View>
  );
}

export function BadgeGroup({ children }) {
  return <View style={styles.group}>{children}</View>;
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: "row",
    alignItems: "center",
    flexShrink: 1,
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
    borderWidth: 1,
    borderRadius: radii.badge,
  },
  label: { flexShrink: 1 },
  group: { flexDirection: "row", flexWrap: "wrap", gap: spacing.xs, marginTop: spacing.xs },
});
