// Colours the navigators' own surfaces and the status bar, so that no transition flashes white.
import { DarkTheme, DefaultTheme, ThemeProvider } from "expo-router";
import { StatusBar } from "expo-status-bar";

import { useTheme } from "@/theme";

export function NavigationTheme({ children }) {
  const { colors, isHighContrast } = useTheme();
  const baseTheme = isHighContrast ? DarkTheme : DefaultTheme;
  const { primary, background, surface: card, text, border } = colors;
  const theme = {
    ...baseTheme,
    colors: { ...baseTheme.colors, primary, background, card, text, border },
  };
  return (
    <ThemeProvider value={theme}>
      <StatusBar style={isHighContrast ? "light" : "dark"} />
      {children}
    </ThemeProvider>
  );
}
