// A screen's scrolling body: gutters, a readable width on tablets, and pull-to-refresh.
import { RefreshControl, ScrollView, StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { spacing, useTheme } from "@/theme";

export const READABLE_WIDTH = 720;

export function ScreenContent({
  maxWidth = READABLE_WIDTH,
  onRefresh,
  isRefreshing = false,
  contentStyle,
  ScrollComponent = ScrollView,
  ...props
}) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const refreshControl = onRefresh && (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={onRefresh}
      tintColor={colors.textSecondary}
      colors={[colors.primary]}
      progressBackgroundColor={colors.surface}
    />
  );
  return (
    <ScrollComponent
      // A hardware keyboard can then scroll content that has no control.
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}
      contentContainerStyle={[
        styles.content,
        { maxWidth, paddingBottom: spacing.lg + insets.bottom },
        contentStyle,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    width: "100%",
    alignSelf: "center",
    padding: spacing.lg,
    gap: spacing.md,
  },
});
