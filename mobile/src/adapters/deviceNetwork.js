// The network adapter on expo-network. It reads isConnected and not isInternetReachable, which is
// false on Android for a company network that reaches the server but not the internet.
import { addNetworkStateListener, getNetworkStateAsync } from "expo-network";

export const deviceNetwork = {
  async isOnline() {
    const { isConnected } = await getNetworkStateAsync();
    return isConnected;
  },

  subscribe(listener) {
    let wasConnected;
    // Android repeats the state on every change of signal strength or bandwidth.
    const subscription = addNetworkStateListener(({ isConnected }) => {
      if (isConnected !== wasConnected) {
        wasConnected = isConnected;
        listener(isConnected);
      }
    });
    return () => subscription.remove();
  },
};
