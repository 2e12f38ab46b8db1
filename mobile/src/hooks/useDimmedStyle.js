// The colours of pictures and video can carry meaning, so high contrast dims them and inverts nothing.
import { useTheme } from "@/theme";

const DIMMED_STYLE = { opacity: 0.6 };

export function useDimmedStyle() {
  return useTheme().isHighContrast ? DIMMED_STYLE : null;
}
