// Builds the app's root component around the adapters that an entry point hands in.
import { getLocales } from "expo-localization";
import { ExpoRoot } from "expo-router";
import * as SplashScreen from "expo-splash-screen";

import { AppProviders } from "@/components/root/AppProviders";
import { setLocale } from "@/i18n";
import { createAppStore } from "@/store/createAppStore";

const routes = require.context("../app", true, /\.js$/);

export function createAppRoot(adapters) {
  SplashScreen.preventAutoHideAsync();
  setLocale(getLocales()[0].languageTag);
  const store = createAppStore(adapters);

  return function AppRoot() {
    return (
      <AppProviders store={store}>
        <ExpoRoot context={routes} />
      </AppProviders>
    );
  };
}
