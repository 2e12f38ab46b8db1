// Builds the app's root component around the adapters that an entry point hands in.
import { getLocales } from "expo-localization";
import { ExpoRoot } from "expo-router";
import * as SplashScreen from "expo-splash-screen";

import { AppProviders } from "@/components/root/AppProviders";
import { setLocale } from "@/i18n";
import { getSessionManager } from "@/services/session/sessionManager";
import { createAppStore } from "@/store/createAppStore";
import { logError } from "@/utils/logError";

const routes = require.context("../app", true, /\.js$/);

export function createAppRoot(adapters, store = createAppStore(adapters)) {
  SplashScreen.preventAutoHideAsync();
  setLocale(getLocales()[0].languageTag);
  // Not in an effect: the system runs the task in a process that mounts no view.
  adapters.backgroundTask
    .register(getSessionManager(adapters).runBackgroundSync)
    .catch((error) => logError("backgroundTask.register", error));

  return function AppRoot() {
    return (
      <AppProviders store={store} views={adapters.views}>
        <ExpoRoot context={routes} />
      </AppProviders>
    );
  };
}
