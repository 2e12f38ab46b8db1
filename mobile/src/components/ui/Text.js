// Text in one of the type styles. `color` is a colour role; `accent` takes precedence over it.
import { Text as NativeText } from "react-native";

import { Announcement, needsAnnouncement } from "@/components/ui/Announcement";
import { typography, useTheme } from "@/theme";

// As in the systems' own type scales, headings grow less than text, so that their words stay whole.
const MAX_FONT_SCALE_BY_VARIANT = { display: 1.5, figure: 1.7, title: 1.7 };

export function Text({ variant = "body", color, accent, align, style, ...props }) {
  const { colors, accents } = useTheme();
  const colorRole = color ?? (variant === "secondary" ? "textSecondary" : "text");
  const textColor = accent ? accents[accent].text : colors[colorRole];
  return (
    <>
      <NativeText
        // React Native maps `aria-live` on a View, but not on a Text.
        accessibilityLiveRegion={props["aria-live"]}
        maxFontSizeMultiplier={MAX_FONT_SCALE_BY_VARIANT[variant]}
        style={[typography[variant], { color: textColor, textAlign: align }, style]}
        {...props}
      />
      {needsAnnouncement(props) && <Announcement message={props.children} />}
    </>
  );
}
