// A list row. With `onPress` it is a button, and shows a chevron unless `trailing` is given.
import { StyleSheet, View } from "react-native";

import { Icon } from "@/components/ui/Icon";
import { IconSquare } from "@/components/ui/IconSquare";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { spacing, useTheme } from "@/theme";

export function Row({
  title,
  subtitle,
  icon,
  accent,
  leading,
  trailing,
  isSelected,
  onPress,
  style,
  children,
  ...props
}) {
  const { accents } = useTheme();
  const Container = onPress ? Touchable : View;
  const chevron = onPress && <Icon name="chevron-forward" size={18} />;
  return (
    <Container
      accessibilityState={{ selected: isSelected }}
      onPress={onPress}
      style={[styles.row, isSelected && { backgroundColor: accents.blue.tint }, style]}
      {...props}
    >
      {isSelected && <View style={[styles.marker, { backgroundColor: accents.blue.edge }]} />}
      {icon ? <IconSquare icon={icon} accent={accent} /> : leading}
      <View style={styles.texts}>
        {title ? <Text variant="rowTitle">{title}</Text> : null}
        {subtitle ? <Text variant="secondary">{subtitle}</Text> : null}
        {children}
      </View>
      {trailing === undefined ? chevron : trailing}
    </Container>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    minHeight: 56,
    paddingHorizontal: 14,
    paddingVertical: spacing.md,
  },
  // In high contrast the tint alone barely differs from the surface.
  marker: { position: "absolute", top: 0, bottom: 0, left: 0, width: 3 },
  texts: { flex: 1, gap: 1 },
});
