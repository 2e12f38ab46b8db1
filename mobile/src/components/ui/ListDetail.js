// A list beside its detail on a tablet. A phone shows only the list, and opens the detail's route.
// With no `detail` the list takes the whole width.
import { StyleSheet, View } from "react-native";

import { useIsTablet } from "@/hooks/useIsTablet";
import { useTheme } from "@/theme";

export function ListDetail({ list, detail }) {
  const { colors } = useTheme();
  const isSplit = useIsTablet() && Boolean(detail);
  return (
    <View style={[styles.container, { backgroundColor: colors.background }]}>
      <View style={isSplit ? [styles.listPane, { borderColor: colors.border }] : styles.fill}>
        {list}
      </View>
      {isSplit && <View style={styles.fill}>{detail}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, flexDirection: "row" },
  listPane: { width: "40%", minWidth: 320, maxWidth: 420, borderRightWidth: 1 },
  fill: { flex: 1 },
});
