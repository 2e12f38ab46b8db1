// One tab in the tab manager, with its drag handle.
import { StyleSheet, View } from "react-native";
import Sortable from "react-native-sortables";

import { describeTab } from "@/components/reader/TabGutter";
import { Icon, IconButton, Text, Touchable } from "@/components/ui";
import { t } from "@/i18n";
import { MIN_TOUCH_SIZE, radii, spacing, useTheme } from "@/theme";
import { joinDetails } from "@/utils/format";

export function TabRow({ tab, isCurrent, onOpen, onEdit }) {
  const { colors, accents } = useTheme();
  return (
    <View style={[styles.row, { backgroundColor: isCurrent ? accents.blue.tint : colors.surface }]}>
      <Touchable
        aria-label={describeTab(tab)}
        accessibilityState={{ selected: isCurrent }}
        onPress={onOpen}
        style={styles.main}
      >
        <View style={[styles.swatch, { backgroundColor: accents[tab.color].edge }]} />
        <View style={styles.texts}>
          <Text variant="rowTitle">{tab.label}</Text>
          <Text variant="secondary" accent={tab.needsReview ? "amber" : undefined}>
            {joinDetails(
              t("reader.page.name", { label: tab.pageLabel }),
              tab.needsReview && t("reader.tabs.needsReview"),
            )}
          </Text>
        </View>
      </Touchable>
      <IconButton
        icon="create-outline"
        size={20}
        label={t("reader.tabs.edit", { label: tab.label })}
        onPress={onEdit}
      />
      <Sortable.Handle>
        <View testID={`tab-handle-${tab.label}`} style={styles.handle}>
          <Icon name="reorder-three" size={24} color="textTertiary" />
        </View>
      </Sortable.Handle>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", borderRadius: radii.input },
  main: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    minHeight: 56,
    padding: spacing.sm,
    paddingRight: 0,
  },
  swatch: { width: 12, height: 32, borderTopRightRadius: 6, borderBottomRightRadius: 6 },
  texts: { flex: 1 },
  handle: {
    width: MIN_TOUCH_SIZE,
    height: 56,
    alignItems: "center",
    justifyContent: "center",
    // Without this, the preview's browser turns a fast drag into a scroll.
    touchAction: "none",
  },
});
