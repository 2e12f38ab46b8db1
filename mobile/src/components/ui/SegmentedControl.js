// Switches between views: `options` is [{ value, label }].
import { StyleSheet, View } from "react-native";

import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { MIN_TOUCH_SIZE, radii, spacing, useTheme } from "@/theme";

export function SegmentedControl({ label, options, value, onChange }) {
  const { colors, isHighContrast } = useTheme();
  const selected = {
    backgroundColor: isHighContrast ? colors.background : colors.surface,
    boxShadow: `0 1px 3px ${colors.shadow}`,
    borderColor: colors.border,
  };
  return (
    <View
      role="tablist"
      aria-label={label}
      style={[styles.track, { backgroundColor: colors.surfaceMuted }]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.segment}
          >
            <View style={[styles.thumb, isSelected && selected]}>
              <Text
                variant="label"
                color={isSelected ? "text" : "textSecondary"}
                align="center"
                maxFontSizeMultiplier={1.3}
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: "row", flexWrap: "wrap", borderRadius: radii.input },
  // Sized by its label, so that a narrow panel never breaks a word.
  segment: { flexGrow: 1, flexShrink: 1, minHeight: MIN_TOUCH_SIZE, padding: 3 },
  thumb: {
    flexGrow: 1,
    justifyContent: "center",
    paddingHorizontal: spacing.xs,
    borderWidth: 1,
    borderColor: "transparent",
    borderRadius: radii.badge,
  },
});
