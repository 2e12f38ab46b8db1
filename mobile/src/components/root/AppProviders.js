// Everything that surrounds the router: the store, the theme, and the native UI providers.
import { StyleSheet } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { initialWindowMetrics, SafeAreaProvider } from "react-native-safe-area-context";
import { Provider } from "react-redux";

import { AppTheme } from "@/components/root/AppTheme";
import { StartupGate } from "@/components/root/StartupGate";
import { DeviceViewsContext } from "@/hooks/useDeviceViews";

export function AppProviders({ store, views, children }) {
  return (
    <Provider store={store}>
      <GestureHandlerRootView style={styles.root}>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <KeyboardProvider>
            <AppTheme>
              <StartupGate>
                <DeviceViewsContext value={views}>{children}</DeviceViewsContext>
              </StartupGate>
            </AppTheme>
          </KeyboardProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </Provider>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
