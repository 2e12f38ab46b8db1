// One entry of the table of contents. Its chevron expands it, and its title opens its page.
import { StyleSheet, View } from "react-native";

import { IconButton, Text, Touchable } from "@/components/ui";
import { t } from "@/i18n";
import { MIN_TOUCH_SIZE, radii, spacing, useTheme } from "@/theme";

const MAX_INDENTED_LEVEL = 4;

export function ContentsRow({ entry, label, isCurrent, onOpen, onToggle }) {
  const { accents } = useTheme();
  const { title, level, hasChildren, isExpanded } = entry;
  const indent = Math.min(level, MAX_INDENTED_LEVEL) * spacing.sm;
  const accent = isCurrent ? "blue" : undefined;
  return (
    <View
      style={[
        styles.row,
        { paddingLeft: indent },
        isCurrent && { backgroundColor: accents.blue.tint },
      ]}
    >
      {hasChildren && (
        <IconButton
          icon={isExpanded ? "chevron-down" : "chevron-forward"}
          size={16}
          label={t(isExpanded ? "reader.contents.collapse" : "reader.contents.expand", { title })}
          aria-expanded={isExpanded}
          onPress={onToggle}
          style={styles.toggle}
        />
      )}
      <Touchable
        aria-label={t("reader.contents.entry", { title, label })}
        accessibilityState={{ selected: isCurrent }}
        onPress={onOpen}
        style={[styles.entry, !hasChildren && styles.withoutToggle]}
      >
        <Text
          variant={level === 0 || isCurrent ? "rowTitle" : "compact"}
          accent={accent}
          numberOfLines={3}
          style={styles.title}
        >
          {title}
        </Text>
        <Text variant={isCurrent ? "label" : "secondary"} accent={accent}>
          {label}
        </Text>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", borderRadius: radii.input },
  toggle: { marginLeft: -spacing.sm, marginRight: -spacing.xs },
  entry: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    minHeight: MIN_TOUCH_SIZE,
    paddingVertical: spacing.xs,
    paddingRight: spacing.sm,
  },
  withoutToggle: { paddingLeft: MIN_TOUCH_SIZE - spacing.sm - spacing.xs },
  title: { flex: 1 },
});
