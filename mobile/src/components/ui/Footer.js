// A screen's fixed actions. Inside <Screen avoidsKeyboard> it stays above the keyboard.
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { READABLE_WIDTH } from "@/components/ui/ScreenContent";
import { Text } from "@/components/ui/Text";
import { spacing, useTheme } from "@/theme";

export function Footer({ hint, children }) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const frame = {
    paddingBottom: spacing.md + insets.bottom,
    backgroundColor: colors.surface,
    borderColor: colors.border,
  };
  return (
    <View style={[styles.footer, frame]}>
      <View style={styles.content}>
        {hint ? (
          <Text variant="secondary" align="center" aria-live="polite" maxFontSizeMultiplier={1.5}>
            {hint}
          </Text>
        ) : null}
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { paddingTop: spacing.md, borderTopWidth: 1, alignItems: "center" },
  content: {
    width: "100%",
    maxWidth: READABLE_WIDTH,
    paddingHorizontal: spacing.lg,
    gap: spacing.sm,
  },
});
