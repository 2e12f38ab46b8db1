// The tabs at the bottom of a phone.
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { TabButton } from "@/components/navigation/TabButton";
import { TABS } from "@/components/navigation/tabs";
import { useTheme } from "@/theme";

export function TabBar({ activeName }) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const frame = {
    paddingBottom: insets.bottom,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    backgroundColor: colors.surface,
    borderColor: colors.border,
  };
  return (
    <View role="tablist" testID="tab-bar" style={[styles.bar, frame]}>
      {TABS.map((tab) => (
        <TabButton key={tab.name} tab={tab} isActive={tab.name === activeName} style={styles.tab} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: "row", borderTopWidth: 1 },
  tab: { flex: 1 },
});
