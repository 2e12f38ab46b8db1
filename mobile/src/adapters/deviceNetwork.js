// The network adapter on expo-network. It reads isConnected and not isInternetReachable, which is
// false on Android for a company network that reaches the server but not the internet.
import { addNetworkStateListener, getNetworkStateAsync, NetworkStateType } from "expo-network";

const isConnected = (state) => state.isConnected;
const isCellular = (state) => state.type === NetworkStateType.CELLULAR;

function subscribeToValue(selectValue, listener) {
  let previousValue;
  // Android repeats the state on every change of signal strength or bandwidth.
  const subscription = addNetworkStateListener((state) => {
    const value = selectValue(state);
    if (value !== previousValue) {
      previousValue = value;
      listener(value);
    }
  });
  return () => subscription.remove();
}

export const deviceNetwork = {
  isOnline: async () => isConnected(await getNetworkStateAsync()),
  isCellular: async () => isCellular(await getNetworkStateAsync()),
  subscribe: (listener) => subscribeToValue(isConnected, listener),
  subscribeToCellular: (listener) => subscribeToValue(isCellular, listener),
};
