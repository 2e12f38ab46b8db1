// The appState adapter, which keeps React Native out of the services.
import { AppState } from "react-native";

export const deviceAppState = {
  onForeground(listener) {
    const subscription = AppState.addEventListener("change", (state) => {
      if (state === "active") {
        listener();
      }
    });
    return () => subscription.remove();
  },
};
