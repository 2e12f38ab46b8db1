// Renders the real routes on the store of a test device: real services, SQLite and files, and the
// fake server. Timers are real, so assert with `findBy*` and `waitFor`.
import { join } from "node:path";

import { render, waitFor } from "@testing-library/react-native";
import { ExpoRoot } from "expo-router";
import { store as routerStore } from "expo-router/build/global-state/router-store";
import { requireContext } from "expo-router/internal/testing";
import { useEffect } from "react";
import { Dimensions } from "react-native";

import { AppProviders } from "@/components/root/AppProviders";

import { addTeardown } from "./setup/teardown";

const PHONE_WINDOW = { width: 390, height: 844 };
export const TABLET_WINDOW = { width: 1180, height: 820 };

const routes = requireContext(join(__dirname, "../app"));

/** Also simulates a rotation when the app is rendered. */
export function setWindowSize(windowSize) {
  const metrics = { scale: 2, fontScale: 1, ...windowSize };
  Dimensions.set({ window: metrics, screen: metrics });
}

export const getPathname = () => routerStore.getRouteInfo().pathname;
export const getRouteParams = () => routerStore.getRouteInfo().params;

/** Resolves once the first screen is mounted and the launch's sync has ended. */
export async function renderApp(
  device,
  { path = "/", windowSize = PHONE_WINDOW, waitsForSync = true } = {},
) {
  // The database and the server answer on their own schedule, outside any act() scope.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  setWindowSize(windowSize);

  const onRouterMount = jest.fn();
  const view = render(
    <AppProviders store={device.store} views={device.adapters.views}>
      <ExpoRoot context={routes} location={path} />
      <MountListener onMount={onRouterMount} />
    </AppProviders>,
  );
  addTeardown(() => view.unmount());

  await waitFor(() => expect(onRouterMount).toHaveBeenCalled());
  if (waitsForSync) {
    await device.waitForSync();
  }
  return view;
}

function MountListener({ onMount }) {
  useEffect(() => {
    onMount();
  }, [onMount]);
  return null;
}
