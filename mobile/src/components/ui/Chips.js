// One choice among a few short options: `options` is [{ value, label }].
import { StyleSheet, View } from "react-native";

import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { MIN_TOUCH_SIZE, radii, spacing, useTheme } from "@/theme";

export function Chips({ label, options, value, onChange, accent = "blue" }) {
  const { colors, accents } = useTheme();
  const selected = { backgroundColor: accents[accent].tint, borderColor: accents[accent].edge };
  const unselected = { backgroundColor: colors.surface, borderColor: colors.border };
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.chip, isSelected ? selected : unselected]}
          >
            <Text variant="action" color="textSecondary" accent={isSelected ? accent : undefined}>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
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
