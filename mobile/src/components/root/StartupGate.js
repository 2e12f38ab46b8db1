// Keeps the splash screen up until the fonts, the settings and the stored account are loaded, so
// that the first frame has the right theme and the router opens the right screen.
import Ionicons from "@expo/vector-icons/Ionicons";
import { Inter_400Regular } from "@expo-google-fonts/inter/400Regular";
import { Inter_400Regular_Italic } from "@expo-google-fonts/inter/400Regular_Italic";
import { Inter_600SemiBold } from "@expo-google-fonts/inter/600SemiBold";
import { Inter_700Bold } from "@expo-google-fonts/inter/700Bold";
import { Inter_800ExtraBold } from "@expo-google-fonts/inter/800ExtraBold";
import { useFonts } from "expo-font";
import * as SplashScreen from "expo-splash-screen";
import { useEffect } from "react";
import { useDispatch, useSelector } from "react-redux";

import { ErrorState, Screen, ScreenContent } from "@/components/ui";
import { t } from "@/i18n";
import { restoreSession, selectAccount } from "@/store/account.store";
import { logError } from "@/utils/logError";

const FONT_FILES = {
  Inter_400Regular,
  Inter_400Regular_Italic,
  Inter_600SemiBold,
  Inter_700Bold,
  Inter_800ExtraBold,
  ...Ionicons.font,
};

export function StartupGate({ children }) {
  const dispatch = useDispatch();
  const { status } = useSelector(selectAccount);
  const [areFontsLoaded, fontError] = useFonts(FONT_FILES);
  // After a font error the manuals must still open, in the system font.
  const isReady = (areFontsLoaded || fontError !== null) && status !== "restoring";

  useEffect(() => {
    dispatch(restoreSession());
  }, [dispatch]);

  useEffect(() => {
    if (isReady) SplashScreen.hideAsync();
  }, [isReady]);

  useEffect(() => {
    if (fontError) logError("loadFonts", fontError);
  }, [fontError]);

  if (!isReady) return null;
  if (status !== "failed") return children;
  return (
    <Screen>
      <ScreenContent>
        <ErrorState
          title={t("account.restoreFailed")}
          hint={t("account.restoreFailedHint")}
          onRetry={() => dispatch(restoreSession())}
        />
      </ScreenContent>
    </Screen>
  );
}
