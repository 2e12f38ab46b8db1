// One choice among a few short options: `options` is [{ value, label }].
import { StyleSheet, View } from "react-native";

import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { MIN_TOUCH_SIZE, radii, spacing, useTheme } from "@/theme";

export function Chip({ option, isSelected, onChange, accent = "blue" }) {
  const { colors, accents } = useTheme();
  const surface = isSelected
    ? { backgroundColor: accents[accent].tint, borderColor: accents[accent].edge }
    : { backgroundColor: colors.surface, borderColor: colors.border };
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={() => onChange(option.value)}
      style={[styles.chip, surface]}
    >
      <Text variant="action" color="textSecondary" accent={isSelected ? accent : undefined}>
        {option.label}
      </Text>
    </Touchable>
  );
}

export function Chips({ label, options, value, onChange, accent }) {
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map((option) => (
        <Chip
          key={String(option.value)}
          option={option}
          isSelected={option.value === value}
          onChange={onChange}
          accent={accent}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  chip: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    maxWidth: "100%",
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: 13,
    borderWidth: 1,
    borderRadius: radii.pill,
  },
});
