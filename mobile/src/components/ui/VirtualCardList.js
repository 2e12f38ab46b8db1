// A screen's scrolling body for a list of any length. It looks like a CardList in ScreenContent, and
// mounts only the rows near the viewport, so each row draws its own part of the card's border.
import { FlatList, StyleSheet, View } from "react-native";

import { LIST_WINDOW_SIZE, ScreenContent } from "@/components/ui/ScreenContent";
import { radii, spacing, useTheme } from "@/theme";

/** Each of `items` has an `id`. Other props go to ScreenContent. */
export function VirtualCardList({ items, renderRow, header, emptyState, ...props }) {
  const { colors } = useTheme();
  const surface = { backgroundColor: colors.surface, borderColor: colors.border };
  const lastRow = [styles.lastRow, { boxShadow: `0 1px 2px ${colors.shadow}` }];
  const renderItem = ({ item, index }) => (
    <View
      style={[
        styles.row,
        surface,
        index === 0 && styles.firstRow,
        index === items.length - 1 && lastRow,
      ]}
    >
      {renderRow(item)}
    </View>
  );
  return (
    <ScreenContent
      ScrollComponent={FlatList}
      data={items}
      renderItem={renderItem}
      windowSize={LIST_WINDOW_SIZE}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.header}
      ListEmptyComponent={emptyState}
      contentStyle={styles.content}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  content: { gap: 0 },
  header: { gap: spacing.md, marginBottom: spacing.md },
  row: { borderWidth: 1, borderBottomWidth: 0, overflow: "hidden" },
  firstRow: { borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  lastRow: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
});
