// The native views that have a stand-in, which the entry point hands in as `adapters.views`.
import { createContext, useContext } from "react";

export const DeviceViewsContext = createContext(null);

export function useDeviceViews() {
  return useContext(DeviceViewsContext);
}
