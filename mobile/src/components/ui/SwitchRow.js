// A row whose whole area toggles a setting.
import { StyleSheet, Switch, View } from "react-native";

import { Row } from "@/components/ui/Row";
import { useTheme } from "@/theme";

export function SwitchRow({ value, onChange, ...props }) {
  const { colors, accents, isHighContrast } = useTheme();
  const thumbColor = isHighContrast ? colors.text : colors.surface;
  const indicator = (
    <View aria-hidden inert style={styles.indicator}>
      <Switch
        value={value}
        trackColor={{ false: colors.borderStrong, true: accents.blue.edge }}
        thumbColor={thumbColor}
        activeThumbColor={thumbColor}
      />
    </View>
  );
  return (
    <Row
      role="switch"
      aria-label={props.title}
      aria-checked={value}
      accessibilityHint={props.subtitle}
      onPress={() => onChange(!value)}
      trailing={indicator}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  indicator: { pointerEvents: "none" },
});
