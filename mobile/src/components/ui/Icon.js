// An Ionicons glyph, hidden from screen readers: the control or text beside it carries the name.
import Ionicons from "@expo/vector-icons/Ionicons";

import { useTheme } from "@/theme";

/** With `maxFontSizeMultiplier`, the glyph grows with the system text size, up to that factor. */
export function Icon({
  name,
  size = 20,
  color = "textSecondary",
  accent,
  maxFontSizeMultiplier,
  style,
}) {
  const { colors, accents } = useTheme();
  const glyphColor = accent ? accents[accent].text : colors[color];
  return (
    <Ionicons
      aria-hidden
      name={name}
      size={size}
      color={glyphColor}
      allowFontScaling={Boolean(maxFontSizeMultiplier)}
      maxFontSizeMultiplier={maxFontSizeMultiplier}
      style={style}
    />
  );
}
