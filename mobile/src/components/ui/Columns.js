// Children side by side at equal widths. They wrap where `minWidth` each, scaled with the system
// text size, does not fit.
import { Children } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { spacing } from "@/theme";

export function Columns({ minWidth = 130, children }) {
  const { fontScale } = useWindowDimensions();
  return (
    <View style={styles.columns}>
      {Children.toArray(children).map((child) => (
        <View key={child.key} style={[styles.column, { flexBasis: minWidth * fontScale }]}>
          {child}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: "row", flexWrap: "wrap", gap: spacing.md },
  column: { flexGrow: 1, flexShrink: 1 },
});
