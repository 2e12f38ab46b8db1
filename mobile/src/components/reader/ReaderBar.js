// A row of controls below the pages. It takes its own space and covers nothing.
import { StyleSheet, View } from "react-native";

import { spacing, useTheme } from "@/theme";

export function ReaderBar({ style, children }) {
  const { colors } = useTheme();
  return (
    <View
      style={[styles.bar, { backgroundColor: colors.surface, borderColor: colors.border }, style]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-evenly",
    padding: spacing.xs,
    borderTopWidth: 1,
  },
});
