// A screen's scrolling body for a list of any length. It looks like a CardList in ScreenContent, and
// mounts only the rows near the viewport, so each row draws its own part of the card's border.
import { memo } from "react";
import { FlatList, StyleSheet, View } from "react-native";

import { ScreenContent } from "@/components/ui/ScreenContent";
import { useListWindow } from "@/components/ui/useListWindow";
import { radii, spacing, useTheme } from "@/theme";

const CardRow = memo(function CardRow({ item, renderRow, isFirst, isLast }) {
  const { colors } = useTheme();
  const surface = { backgroundColor: colors.surface, borderColor: colors.border };
  const lastRow = [styles.lastRow, { boxShadow: `0 1px 2px ${colors.shadow}` }];
  return (
    <View style={[styles.row, surface, isFirst && styles.firstRow, isLast && lastRow]}>
      {renderRow(item)}
    </View>
  );
});

/**
 * Each of `items` has an `id`. A row renders again when its item or `renderRow` changes, so a long
 * list passes `renderRow` through useCallback. Other props go to ScreenContent.
 */
export function VirtualCardList({ items, renderRow, header, emptyState, ...props }) {
  const windowProps = useListWindow();
  const renderItem = ({ item, index }) => (
    <CardRow
      item={item}
      renderRow={renderRow}
      isFirst={index === 0}
      isLast={index === items.length - 1}
    />
  );
  return (
    <ScreenContent
      ScrollComponent={FlatList}
      data={items}
      renderItem={renderItem}
      {...windowProps}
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
