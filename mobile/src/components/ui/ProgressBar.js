// Progress as a fraction between 0 and 1.
import { StyleSheet, View } from "react-native";

import { useTheme } from "@/theme";

export function ProgressBar({ fraction, label, accent = "blue", style }) {
  const { colors, accents } = useTheme();
  const percent = Math.round(Math.min(Math.max(fraction, 0), 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, { backgroundColor: colors.border }, style]}
    >
      <View
        style={[styles.fill, { width: `${percent}%`, backgroundColor: accents[accent].edge }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 4, borderRadius: 2, overflow: "hidden" },
  fill: { height: "100%" },
});
