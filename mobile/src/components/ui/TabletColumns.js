// Groups of cards, side by side on a tablet and one after the other on a phone. Each child is a group.
import { Children } from "react";
import { StyleSheet, View } from "react-native";

import { useIsTablet } from "@/hooks/useIsTablet";
import { spacing } from "@/theme";

/** The `maxWidth` of a ScreenContent that holds the columns. */
export const TABLET_CONTENT_WIDTH = 1200;

export function TabletColumns({ children }) {
  const isTablet = useIsTablet();
  return (
    <View style={isTablet ? styles.sideBySide : styles.group}>
      {Children.toArray(children).map((child) => (
        <View key={child.key} style={[styles.group, isTablet && styles.column]}>
          {child}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  sideBySide: { flexDirection: "row", alignItems: "flex-start", gap: spacing.lg },
  group: { gap: spacing.md },
  column: { flex: 1 },
});
