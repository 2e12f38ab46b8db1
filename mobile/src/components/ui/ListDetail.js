// A list beside its detail on a tablet. A phone shows only `phonePane`, which stays mounted through a
// rotation and so keeps its scroll position. With no `detail` the list takes the whole width.
import { StyleSheet, View } from "react-native";

import { useIsTablet } from "@/hooks/useIsTablet";
import { useTheme } from "@/theme";

export function ListDetail({ list, detail, phonePane = "list" }) {
  const { colors } = useTheme();
  const isSplit = useIsTablet() && Boolean(detail);
  return (
    <View style={[styles.container, { backgroundColor: colors.background }]}>
      {(isSplit || phonePane === "list") && (
        <View style={isSplit ? [styles.listPane, { borderColor: colors.border }] : styles.fill}>
          {list}
        </View>
      )}
      {(isSplit || phonePane === "detail") && <View style={styles.fill}>{detail}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, flexDirection: "row" },
  listPane: { width: "40%", minWidth: 320, maxWidth: 420, borderRightWidth: 1 },
  fill: { flex: 1 },
});
