// Colours the navigators' own surfaces and the system bars, so that no transition flashes white.
import { NavigationBar } from "expo-navigation-bar";
import { DarkTheme, DefaultTheme, ThemeProvider } from "expo-router";
import { StatusBar } from "expo-status-bar";

import { useTheme } from "@/theme";

export function NavigationTheme({ children }) {
  const { colors, isHighContrast } = useTheme();
  const baseTheme = isHighContrast ? DarkTheme : DefaultTheme;
  const { primary, background, surface: card, text, border } = colors;
  const barStyle = isHighContrast ? "light" : "dark";
  const theme = {
    ...baseTheme,
    colors: { ...baseTheme.colors, primary, background, card, text, border },
  };
  return (
    <ThemeProvider value={theme}>
      <StatusBar style={barStyle} />
      <NavigationBar style={barStyle} />
      {children}
    </ThemeProvider>
  );
}
