// A glyph on a solid rounded square, which marks a row or tile.
import { StyleSheet, View } from "react-native";

import { Icon } from "@/components/ui/Icon";
import { useTheme } from "@/theme";

export function IconSquare({ icon, accent = "blue", size = 36 }) {
  const { accents } = useTheme();
  const shape = { width: size, height: size, borderRadius: size * 0.28 };
  return (
    <View style={[styles.square, shape, { backgroundColor: accents[accent].solid }]}>
      <Icon name={icon} size={size / 2} color="onSolid" />
    </View>
  );
}

const styles = StyleSheet.create({
  square: { alignItems: "center", justifyContent: "center" },
});
