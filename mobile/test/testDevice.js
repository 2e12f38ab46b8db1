// The app without its screens, on Node stand-ins, connected to a fake server.
import { getSessionManager } from "@/services/session/sessionManager";
import { restoreSession, signIn, signOut } from "@/store/account.store";
import { createAppStore } from "@/store/createAppStore";
import { syncNow } from "@/store/sync.store";

import { createFakeServer } from "./fakeServer";
import { addTeardown } from "./setup/teardown";
import { createTestAdapters } from "./standIns/createTestAdapters";

/** Follows the system clock, from an offset that a test sets. */
function createTestClock() {
  let offsetMs = 0;
  return {
    now: () => new Date(Date.now() + offsetMs),
    setTime(isoTime) {
      offsetMs = new Date(isoTime) - Date.now();
    },
    advance(milliseconds) {
      offsetMs += milliseconds;
    },
  };
}

/** Returns a launched, signed-out device. Devices that share `server` are one user's or crew's. */
export async function createTestDevice({ server: sharedServer } = {}) {
  const server = sharedServer ?? (await createFakeServer());
  const clock = createTestClock();
  const getManager = () => getSessionManager(device.adapters);

  const device = {
    server,
    clock,
    adapters: { ...createTestAdapters({ serverUrl: server.url }), clock },
    store: null,
    getContext: () => getManager().getContext(),
    /** Resolves when no sync, download or sign-out is running. */
    waitForSync: () => getManager().waitUntilIdle(),
    /** Calls `service(context, argument)` for the open account. */
    call: (service, argument) => service(device.getContext(), argument),

    async signIn(user) {
      await device.store.dispatch(signIn(server.getCredentials(user))).unwrap();
      await device.waitForSync();
    },
    signOut: () => device.store.dispatch(signOut()).unwrap(),

    /** Pull-to-refresh, with its downloads. */
    async sync() {
      await device.store.dispatch(syncNow()).unwrap();
      await device.waitForSync();
    },

    async setOnline(isOnline) {
      device.adapters.network.setOnline(isOnline);
      await device.waitForSync();
    },

    /** Ends the process. Storage stays, and `device.adapters` is ready for the next launch. */
    async terminate() {
      await getManager().close();
      device.adapters = { ...device.adapters };
    },

    async relaunch() {
      await device.terminate();
      device.store = createAppStore(device.adapters);
      await device.store.dispatch(restoreSession()).unwrap();
      await device.waitForSync();
    },
  };
  addTeardown(() => getManager().close());
  await device.relaunch();
  return device;
}

/** Returns a device that has signed in and downloaded what `arrange(server)` published. */
export async function createSignedInDevice(arrange) {
  const device = await createTestDevice();
  await arrange?.(device.server);
  await device.signIn();
  return device;
}
