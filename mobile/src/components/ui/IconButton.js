// A button that shows only an icon. `label` is its name for screen readers.
import { StyleSheet } from "react-native";

import { Icon } from "@/components/ui/Icon";
import { Touchable } from "@/components/ui/Touchable";
import { MIN_TOUCH_SIZE, radii, useTheme } from "@/theme";

export function IconButton({ icon, label, size = 24, isSelected, disabled, style, ...props }) {
  const { accents } = useTheme();
  return (
    <Touchable
      aria-label={label}
      accessibilityState={{ selected: isSelected }}
      disabled={disabled}
      style={[
        styles.button,
        isSelected && { backgroundColor: accents.blue.tint },
        disabled && styles.disabled,
        style,
      ]}
      {...props}
    >
      <Icon name={icon} size={size} color={isSelected ? "primary" : "textSecondary"} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.button,
  },
  disabled: { opacity: 0.35 },
});
