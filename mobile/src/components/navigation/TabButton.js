// One destination of the tab bar or the rail.
import { useRouter, useSegments } from "expo-router";
import { StyleSheet } from "react-native";

import { Icon, Text, Touchable } from "@/components/ui";
import { t } from "@/i18n";

export function TabButton({ tab, isActive, style }) {
  const router = useRouter();
  // The rail is also beside the screens that are stacked above the tabs.
  const isAboveTabs = !useSegments().includes("(tabs)");
  const color = isActive ? "primary" : "textTertiary";

  function openTab() {
    if (isAboveTabs) router.dismissTo(tab.href);
    else router.navigate(tab.href);
  }

  return (
    <Touchable
      role="tab"
      aria-label={t(tab.labelKey)}
      aria-selected={isActive}
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={t(tab.labelKey)}
      onPress={openTab}
      style={[styles.button, style]}
    >
      <Icon name={isActive ? tab.icon : `${tab.icon}-outline`} size={24} color={color} />
      <Text variant="badge" color={color} numberOfLines={1} maxFontSizeMultiplier={1.3}>
        {t(tab.labelKey)}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { minHeight: 56, alignItems: "center", justifyContent: "center", gap: 2 },
});
