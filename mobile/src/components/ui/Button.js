// A labelled button. `disabledReason` disables it and shows the reason above it.
import { ActivityIndicator, StyleSheet, View } from "react-native";

import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { MIN_TOUCH_SIZE, radii, spacing, useTheme } from "@/theme";

function getAppearance({ colors, accents }, variant) {
  return {
    primary: { backgroundColor: colors.primary, color: "onPrimary" },
    secondary: { backgroundColor: accents.blue.tint, accent: "blue" },
    danger: { backgroundColor: accents.red.solid, color: "onSolid" },
    link: { color: "primary" },
    disabled: { backgroundColor: colors.disabled, color: "textSecondary" },
  }[variant];
}

export function Button({
  label,
  onPress,
  variant = "primary",
  icon,
  isCompact = false,
  isLoading = false,
  disabled = false,
  disabledReason,
  maxFontSizeMultiplier,
  style,
  ...props
}) {
  const theme = useTheme();
  const isLink = variant === "link";
  const isDisabled = disabled || Boolean(disabledReason);
  const { backgroundColor, color, accent } = getAppearance(
    theme,
    isDisabled ? "disabled" : variant,
  );
  const shape = isLink ? styles.link : [styles.filled, { backgroundColor }];

  return (
    <View style={[styles.container, style]}>
      {disabledReason ? (
        <Text variant="secondary" align="center" aria-live="polite" maxFontSizeMultiplier={1.5}>
          {disabledReason}
        </Text>
      ) : null}
      <Touchable
        aria-label={label}
        aria-busy={isLoading}
        accessibilityHint={disabledReason}
        disabled={isDisabled || isLoading}
        onPress={onPress}
        style={[styles.button, shape, isCompact && styles.compact]}
        {...props}
      >
        {isLoading && (
          <ActivityIndicator color={accent ? theme.accents[accent].text : theme.colors[color]} />
        )}
        {icon && !isLoading && (
          <Icon name={icon} size={18} maxFontSizeMultiplier={1.4} color={color} accent={accent} />
        )}
        <Text
          variant={isLink ? "action" : "section"}
          color={color}
          accent={accent}
          align="center"
          maxFontSizeMultiplier={maxFontSizeMultiplier}
          style={styles.label}
        >
          {label}
        </Text>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm },
  button: { flexDirection: "row", alignItems: "center", justifyContent: "center", gap: spacing.sm },
  filled: {
    flexGrow: 1,
    minHeight: 50,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.button,
  },
  compact: { minHeight: MIN_TOUCH_SIZE },
  link: { minHeight: MIN_TOUCH_SIZE, minWidth: MIN_TOUCH_SIZE },
  label: { flexShrink: 1 },
});
