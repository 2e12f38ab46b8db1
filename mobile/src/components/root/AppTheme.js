// Applies the chosen theme to the app's components, to the window behind them, which shows during a
// rotation, and to the system's own menus and dialogs.
import * as SystemUI from "expo-system-ui";
import { useEffect } from "react";
import { Appearance } from "react-native";
import { useSelector } from "react-redux";

import { selectAccount } from "@/store/account.store";
import { selectSettings } from "@/store/settings.store";
import { ThemeProvider, useTheme } from "@/theme";

function SystemTheme() {
  const { colors, isHighContrast } = useTheme();
  useEffect(() => {
    SystemUI.setBackgroundColorAsync(colors.background);
    // A browser has no `setColorScheme`.
    Appearance.setColorScheme?.(isHighContrast ? "dark" : "light");
  }, [colors, isHighContrast]);
  return null;
}

export function AppTheme({ children }) {
  const { isHighContrast } = useSelector(selectSettings);
  const { status } = useSelector(selectAccount);
  return (
    <ThemeProvider isHighContrast={isHighContrast}>
      {/* Until the settings are restored, the theme is the light default. */}
      {status !== "restoring" && <SystemTheme />}
      {children}
    </ThemeProvider>
  );
}
