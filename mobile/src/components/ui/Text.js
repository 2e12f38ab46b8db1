// Text in one of the type styles. `color` is a colour role; `accent` takes precedence over it.
import { Text as NativeText } from "react-native";

import { useAlertAnnouncement } from "@/components/ui/useAlertAnnouncement";
import { typography, useTheme } from "@/theme";

export function Text({ variant = "body", color, accent, align, style, ...props }) {
  const { colors, accents } = useTheme();
  const colorRole = color ?? (variant === "secondary" ? "textSecondary" : "text");
  const textColor = accent ? accents[accent].text : colors[colorRole];
  useAlertAnnouncement(props.role, props.children);
  return (
    <NativeText
      // React Native maps `aria-live` on a View, but not on a Text.
      accessibilityLiveRegion={props["aria-live"]}
      style={[typography[variant], { color: textColor, textAlign: align }, style]}
      {...props}
    />
  );
}
