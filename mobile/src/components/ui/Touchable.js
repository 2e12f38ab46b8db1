// The base of every control: a button by default, dimmed while it is pressed.
import { Platform, Pressable, StyleSheet } from "react-native";

import { t } from "@/i18n";

export function Touchable({ role = "button", style, ...props }) {
  // iOS has no trait for a tab, so VoiceOver would read one as plain text.
  const valueText = Platform.OS === "ios" && role === "tab" ? t("common.tab") : undefined;
  return (
    <Pressable
      role={role}
      aria-valuetext={valueText}
      style={({ pressed }) => [style, pressed && styles.pressed]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.6 },
});
