export { fonts, MIN_TOUCH_SIZE, radii, spacing, typography } from "@/theme/metrics";
export { ThemeProvider, useTheme } from "@/theme/ThemeProvider";
