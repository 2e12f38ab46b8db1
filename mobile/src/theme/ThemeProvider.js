// Gives components the colours of the active theme.
import { createContext, useContext } from "react";

import { dayTheme, highContrastTheme } from "@/theme/colors";

const ThemeContext = createContext(dayTheme);

export function ThemeProvider({ isHighContrast, children }) {
  return (
    <ThemeContext value={isHighContrast ? highContrastTheme : dayTheme}>{children}</ThemeContext>
  );
}

export function useTheme() {
  return useContext(ThemeContext);
}
