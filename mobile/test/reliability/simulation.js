// Runs a generated sequence of writes and faults on two devices and the console, then removes the
// faults and compares the server and both devices with a model of what was shown as saved.
import assert from "node:assert/strict";

import * as fc from "fast-check";

import { postLogin } from "@/api/account.api";
import { ApiError } from "@/api/apiError";
import { createApiClient } from "@/api/client";
import { ServiceError } from "@/services/serviceError";
import { listOutboxItems } from "@/services/sync/outboxItems.service";
import { subscribeToErrors } from "@/utils/logError";

import { FAULT_OPERATIONS } from "./faults";
import { annotationsFeature } from "./features/annotations";
import { publicationsFeature } from "./features/publications";
import { reportsFeature, reviewRefusals } from "./features/reports";
import { trainingFeature } from "./features/training";
import { isInjectedError, SimulatedDevice } from "./SimulatedDevice";

/**
 * `run(step)` updates `step.model` only after its write has resolved. It returns false if it had
 * nothing to act on.
 * @typedef {{weight: number, run: (step: object) => unknown}} Operation
 */

/**
 * @typedef {object} Feature
 * @property {() => object} createModel The feature's fields of one account's model.
 * @property {Record<string, Operation>} operations
 * @property {(step: object) => Promise<void>} [settle] Answers what waits for the user.
 * @property {(state: {model: object, api: object, contexts: object[]}) => Promise<void>} verify
 */

const FEATURES = [annotationsFeature, publicationsFeature, reportsFeature, trainingFeature];
const MAX_FAULT_DURATION = 24;
const MAX_SETTLING_ROUND_COUNT = 8;

export const OPERATIONS = Object.assign(
  { ...FAULT_OPERATIONS },
  ...FEATURES.map(({ operations }) => operations),
);

export function createSequenceArbitrary(operations, length) {
  const weightedNames = Object.entries(operations).map(([name, { weight }]) => ({
    arbitrary: fc.constant(name),
    // fast-check takes whole weights.
    weight: Math.round(weight * 100),
  }));
  const step = fc.record({
    name: fc.oneof(...weightedNames),
    deviceIndex: fc.nat(1),
    choice: fc.nat(9999),
    // Otherwise the next step runs while this one's requests are in flight.
    waitsForSync: fc.boolean(),
  });
  return fc.noBias(fc.array(step, { minLength: length, maxLength: length }));
}

async function openAccount(serverUrl, credentials) {
  const login = { ...credentials, deviceName: "Observer" };
  const { token, user } = await postLogin(createApiClient({ serverUrl }), login);
  return {
    credentials,
    userId: user.id,
    api: createApiClient({ serverUrl, getToken: async () => token }),
    model: Object.assign({}, ...FEATURES.map((feature) => feature.createModel())),
  };
}

function createStep(simulation, device, choice) {
  const { account, context } = device;
  return {
    ...simulation,
    ...account,
    device,
    context,
    choice,
    pick: (items) => items[choice % items.length],
    /** Returns a text that no other write has, so that the model can trace it. */
    createText: () => `text-${String((simulation.counters.text += 1)).padStart(4, "0")}`,
    /** Calls `recover` after a generated number of further steps. */
    scheduleRecovery(recover) {
      const stepIndex = simulation.counters.step + 2 + (choice % MAX_FAULT_DURATION);
      simulation.recoveries.add({ stepIndex, recover });
    },
  };
}

async function runRecoveries({ recoveries }, currentStepIndex) {
  for (const recovery of recoveries) {
    if (recovery.stepIndex > currentStepIndex) continue;
    recoveries.delete(recovery);
    await recovery.recover();
  }
}

/** Opens `device.account`. A sign-out deletes the refused replies, so the user sees them first. */
async function switchAccount({ accounts }, device) {
  const { context } = device;
  const currentAccount = accounts.find(({ userId }) => userId === context?.account.user.id);
  if (currentAccount && currentAccount !== device.account) {
    await device.waitUntilIdle();
    await reviewRefusals({ context, model: currentAccount.model });
  }
  return device.openAccount(device.account);
}

/** Returns whether the operation took effect. A refusal or a fault is shown, and saves nothing. */
async function runStep(simulation, operation, { deviceIndex, choice, waitsForSync }) {
  const device = simulation.devices[deviceIndex];
  if (device.isKilled) await device.relaunch();
  try {
    if (!(await switchAccount(simulation, device))) return false;
    return (await operation.run(createStep(simulation, device, choice))) !== false;
  } catch (error) {
    if (isInjectedError(error) || error instanceof ServiceError) return false;
    // The console cannot read while the server is down.
    if (error instanceof ApiError && error.code === "unreachable") return false;
    throw error;
  } finally {
    if (waitsForSync) await device.waitUntilIdle();
  }
}

/** Syncs, and answers conflicts and failures, until a whole round finds both outboxes empty. */
async function settleDevices(simulation) {
  let pendingItems = [];
  for (let round = 0; round < MAX_SETTLING_ROUND_COUNT; round += 1) {
    pendingItems = [];
    for (const device of simulation.devices) {
      await device.waitUntilIdle();
      pendingItems.push(...(await listOutboxItems(device.context)));
      await device.context.requestSync({ clearDelays: true });
      pendingItems.push(...(await listOutboxItems(device.context)));
      for (const { settle } of FEATURES) await settle?.(createStep(simulation, device, round));
      await device.waitUntilIdle();
    }
    if (pendingItems.length === 0) return;
  }
  assert.fail(`the outboxes never emptied: ${JSON.stringify(pendingItems)}`);
}

async function verifyAccounts(simulation) {
  await runRecoveries(simulation, Infinity);
  for (const device of simulation.devices) {
    device.scheduleKill(Infinity);
    if (device.isKilled) await device.relaunch();
    await device.waitUntilIdle();
    await device.proxy.deliverDeferredRequests();
  }
  for (const account of simulation.accounts) {
    for (const device of simulation.devices) {
      device.account = account;
      assert(await switchAccount(simulation, device), `${device.name} cannot sign in`);
    }
    await settleDevices(simulation);
    const contexts = simulation.devices.map(({ context }) => context);
    for (const { verify } of FEATURES) await verify({ ...account, contexts });
  }
}

/**
 * Throws if the server or a device differs from the model. Returns the names of the steps that
 * took effect.
 * @param {{serverUrl: string, credentials: object[], staffConsole: object}} scenario
 */
export async function runSimulation({ serverUrl, credentials, staffConsole }, steps, operations) {
  const accounts = await Promise.all(credentials.map((item) => openAccount(serverUrl, item)));
  const devices = [];
  const counters = { step: 0, text: 0 };
  const simulation = { accounts, devices, staffConsole, counters, recoveries: new Set() };
  const unexpectedErrors = [];
  const unsubscribe = subscribeToErrors(({ error }) => {
    if (!isInjectedError(error)) unexpectedErrors.push(error);
  });
  const appliedNames = [];
  try {
    for (const name of ["phone", "tablet"]) {
      devices.push(await SimulatedDevice.create(name, serverUrl));
      devices.at(-1).account = accounts[0];
      await devices.at(-1).openAccount(accounts[0]);
    }
    for (const step of steps) {
      await runRecoveries(simulation, (counters.step += 1));
      if (await runStep(simulation, operations[step.name], step)) appliedNames.push(step.name);
    }
    await verifyAccounts(simulation);
    assert.deepEqual(unexpectedErrors, []);
    return appliedNames;
  } finally {
    unsubscribe();
    await runRecoveries(simulation, Infinity);
    for (const device of devices) await device.close();
  }
}
