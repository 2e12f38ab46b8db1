// The colours that a tab can have, as a radio group.
import { StyleSheet, View } from "react-native";

import { Icon, Touchable } from "@/components/ui";
import { t } from "@/i18n";
import { MIN_TOUCH_SIZE, radii, spacing, useTheme } from "@/theme";
import { TAB_COLORS } from "@/utils/annotationRules";

export function TabColorPicker({ value, onChange }) {
  const { accents } = useTheme();
  return (
    <View role="radiogroup" aria-label={t("reader.tabs.color")} style={styles.swatches}>
      {TAB_COLORS.map((color) => (
        <Touchable
          key={color}
          role="radio"
          aria-label={t(`reader.tabs.colors.${color}`)}
          aria-checked={color === value}
          onPress={() => onChange(color)}
          style={[styles.swatch, { backgroundColor: accents[color].solid }]}
        >
          {color === value && <Icon name="checkmark" size={24} color="onSolid" />}
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  swatches: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  swatch: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.button,
  },
});
