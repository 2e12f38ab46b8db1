// The operations that inject a fault into one device, or start its sync.
import { COLLECTIONS } from "@/services/sync/registry";

import { NETWORK_FAULTS } from "./faultProxy";

const HOUR_MS = 3_600_000;
const CLOCK_OFFSETS_MS = [-400 * 24, -25, -1, 0, 2, 9 * 24, 400 * 24].map(
  (hours) => hours * HOUR_MS,
);
// Every second pull is of a collection in which writers conflict.
const PULLED_NAMES = COLLECTIONS.flatMap(({ name }, index) => [
  name,
  index % 3 === 0 ? "annotations" : "reports",
]);
const MAX_CALLS_BEFORE_KILL = 40;

function createNetworkFault(name) {
  return {
    weight: 2,
    run({ device, choice, scheduleRecovery }) {
      device.proxy.setFault({ name, variant: choice });
      scheduleRecovery(() => device.proxy.setFault(null));
    },
  };
}

/** @type {Record<string, import("./simulation").Operation>} */
export const FAULT_OPERATIONS = {
  ...Object.fromEntries(NETWORK_FAULTS.map((name) => [name, createNetworkFault(name)])),
  deliverTimedOutRequests: {
    weight: 1,
    run: ({ device }) => device.proxy.deliverDeferredRequests(),
  },
  goOffline: {
    weight: 2,
    run({ device, scheduleRecovery }) {
      device.adapters.network.setOnline(false);
      scheduleRecovery(() => device.adapters.network.setOnline(true));
    },
  },
  killProcess: {
    weight: 2,
    run: ({ device, choice }) => device.scheduleKill(choice % MAX_CALLS_BEFORE_KILL),
  },
  fillDisk: {
    weight: 1,
    run({ device, scheduleRecovery }) {
      device.setDiskFull(true);
      scheduleRecovery(() => device.setDiskFull(false));
    },
  },
  jumpClock: {
    weight: 2,
    run({ device, pick }) {
      device.clockOffsetMs = pick(CLOCK_OFFSETS_MS);
    },
  },
  switchAccount: {
    weight: 1,
    run({ device, accounts, scheduleRecovery }) {
      device.account = accounts[1];
      scheduleRecovery(() => (device.account = accounts[0]));
    },
  },
  syncNow: { weight: 1, run: ({ context }) => void context.requestSync({ clearDelays: true }) },
  pullCollection: {
    weight: 12,
    run({ context, pick }) {
      context.requestSync({ collections: [pick(PULLED_NAMES)], clearDelays: true });
    },
  },
};
