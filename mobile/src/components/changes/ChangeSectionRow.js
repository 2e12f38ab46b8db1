// The header of a section in the change list. It expands and collapses the section.
import { StyleSheet } from "react-native";

import { Icon, Text, Touchable } from "@/components/ui";
import { t } from "@/i18n";
import { MIN_TOUCH_SIZE, spacing } from "@/theme";
import { joinDetails } from "@/utils/format";

export function ChangeSectionRow({ section, isExpanded, hasAnnotation, onToggle }) {
  const title = section.title ?? t("changes.otherPages");
  const count = t("changes.changeCount", { count: section.changes.length });
  return (
    <Touchable
      aria-label={joinDetails(title, count, hasAnnotation && t("changes.annotation.section"))}
      aria-expanded={isExpanded}
      onPress={onToggle}
      style={styles.row}
    >
      <Icon name={isExpanded ? "chevron-down" : "chevron-forward"} size={16} />
      <Text variant="rowTitle" numberOfLines={2} style={styles.title}>
        {title}
      </Text>
      {hasAnnotation && <Icon name="document-text-outline" size={16} accent="violet" />}
      <Text variant="secondary">{count}</Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    minHeight: MIN_TOUCH_SIZE,
    paddingVertical: spacing.xs,
  },
  title: { flex: 1 },
});
