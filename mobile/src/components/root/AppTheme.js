// Applies the chosen theme to the app's components, and to the window behind them, which shows
// during a rotation.
import * as SystemUI from "expo-system-ui";
import { useEffect } from "react";
import { useSelector } from "react-redux";

import { selectAccount } from "@/store/account.store";
import { selectSettings } from "@/store/settings.store";
import { ThemeProvider, useTheme } from "@/theme";

function WindowBackground() {
  const { background } = useTheme().colors;
  useEffect(() => {
    SystemUI.setBackgroundColorAsync(background);
  }, [background]);
  return null;
}

export function AppTheme({ children }) {
  const { isHighContrast } = useSelector(selectSettings);
  const { status } = useSelector(selectAccount);
  return (
    <ThemeProvider isHighContrast={isHighContrast}>
      {/* Until the settings are restored, the theme is the light default. */}
      {status !== "restoring" && <WindowBackground />}
      {children}
    </ThemeProvider>
  );
}
