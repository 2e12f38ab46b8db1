// Puts the navigation rail beside the screens of a tablet.
import { usePathname } from "expo-router";
import { useState } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { SettingsButton } from "@/components/account/Avatar";
import { SetRailHiddenContext } from "@/components/navigation/RailVisibility";
import { TabButton } from "@/components/navigation/TabButton";
import { findActiveTabName, TABS } from "@/components/navigation/tabs";
import { WithoutInsets } from "@/components/ui";
import { useIsTablet } from "@/hooks/useIsTablet";
import { spacing, useTheme } from "@/theme";

const RAIL_WIDTH = 84;

function Rail() {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const activeName = findActiveTabName(usePathname());
  const frame = {
    width: RAIL_WIDTH + insets.left,
    paddingTop: insets.top,
    paddingBottom: insets.bottom,
    paddingLeft: insets.left,
    backgroundColor: colors.surface,
    borderColor: colors.border,
  };
  return (
    <View testID="rail" style={[styles.rail, frame]}>
      <ScrollView contentContainerStyle={styles.content} showsVerticalScrollIndicator={false}>
        <View role="tablist" style={styles.tabs}>
          {TABS.map((tab) => (
            <TabButton key={tab.name} tab={tab} isActive={tab.name === activeName} />
          ))}
        </View>
        <SettingsButton />
      </ScrollView>
    </View>
  );
}

export function RailLayout({ children }) {
  const [isRailHidden, setIsRailHidden] = useState(false);
  const isRailVisible = useIsTablet() && !isRailHidden;
  return (
    <SetRailHiddenContext value={setIsRailHidden}>
      <View style={styles.layout}>
        {isRailVisible && <Rail />}
        <View style={styles.screens}>
          <WithoutInsets left={isRailVisible}>{children}</WithoutInsets>
        </View>
      </View>
    </SetRailHiddenContext>
  );
}

const styles = StyleSheet.create({
  layout: { flex: 1, flexDirection: "row" },
  screens: { flex: 1 },
  rail: { borderRightWidth: 1 },
  content: { flexGrow: 1, alignItems: "center", paddingTop: spacing.sm, paddingBottom: spacing.lg },
  tabs: { flexGrow: 1, alignSelf: "stretch", gap: spacing.sm },
});
