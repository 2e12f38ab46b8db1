// A full-width notice under the header, with at most one action. It takes its own space in the
// layout and covers nothing.
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/ui/Button";
import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { MIN_TOUCH_SIZE, spacing, useTheme } from "@/theme";

// A banner does not scroll, so larger text would leave no room for the screen below it.
const MAX_FONT_SCALE = 1.4;

export function Banner({
  message,
  accent = "blue",
  icon = "information-circle",
  actionLabel,
  onAction,
  style,
}) {
  const { tint, border } = useTheme().accents[accent];
  return (
    <View style={[styles.banner, { backgroundColor: tint, borderColor: border }, style]}>
      <Icon name={icon} size={17} accent={accent} />
      <Text
        role={accent === "red" ? "alert" : undefined}
        aria-live="polite"
        variant="action"
        accent={accent}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={styles.message}
      >
        {message}
      </Text>
      {actionLabel ? (
        <Button
          variant="link"
          label={actionLabel}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          onPress={onAction}
        />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: spacing.lg,
    borderBottomWidth: 1,
  },
  message: { flex: 1, paddingVertical: spacing.sm },
});
