// Runs the model-based test against the real server, and kills the server, the worker and Redis
// along the way. Options: --operations COUNT, --seed SEED.

import path from "node:path";
import { parseArgs } from "node:util";

import * as fc from "fast-check";

import { createSequenceArbitrary, OPERATIONS, runSimulation } from "@test/reliability/simulation";
import { removeTemporaryDirectories } from "@test/standIns/temporaryDirectories";

import { ROOT_DIRECTORY } from "./environment.mjs";
import { startServers } from "./soak/servers.mjs";

const SEQUENCE_LENGTH = 400;
const RUN_DIRECTORY = path.join(ROOT_DIRECTORY, "var", "soak");

const { values: options } = parseArgs({
  options: {
    operations: { type: "string", default: "10000" },
    seed: { type: "string", default: "1" },
  },
});
const [operationCount, firstSeed] = [Number(options.operations), Number(options.seed)];
if (!Number.isInteger(operationCount) || operationCount < 1 || !Number.isInteger(firstSeed)) {
  throw new RangeError(
    `--operations must be a positive integer and --seed an integer, got ${options.operations} and ${options.seed}`,
  );
}

const { serverUrl, processes, staffConsole } = await startServers({
  databaseSuffix: "_soak",
  directory: RUN_DIRECTORY,
});

/** The kill meets a sync in flight and a revision that waits for the worker. */
function defineKill(managedProcess) {
  return {
    // A restart takes seconds, so this is rarer than any other operation.
    weight: 0.15,
    async run({ context, scheduleRecovery }) {
      if (!managedProcess.isRunning) return false;
      context.requestSync({ clearDelays: true });
      await staffConsole.uploadRevision();
      await managedProcess.kill();
      scheduleRecovery(() => managedProcess.start());
    },
  };
}

const operations = {
  ...OPERATIONS,
  killServer: defineKill(processes.server),
  killWorker: defineKill(processes.worker),
  killRedis: defineKill(processes.redis),
};
const sequenceArbitrary = createSequenceArbitrary(operations, SEQUENCE_LENGTH);
const appliedCountByName = {};

async function runSequence(steps) {
  const credentials = await staffConsole.createScenario();
  const names = await runSimulation({ serverUrl, credentials, staffConsole }, steps, operations);
  await staffConsole.waitForTasks();
  for (const name of names) appliedCountByName[name] = (appliedCountByName[name] ?? 0) + 1;
}

// The app logs every injected fault. The simulation fails on any other logged error.
console.error = () => {};
const sequenceCount = Math.ceil(operationCount / SEQUENCE_LENGTH);
let failureCount = 0;
// Each sequence has its own seed, so that it can be run again alone.
for (let seed = firstSeed; seed < firstSeed + sequenceCount; seed += 1) {
  const property = fc.asyncProperty(sequenceArbitrary, runSequence);
  const { failed, errorInstance } = await fc.check(property, {
    seed,
    numRuns: 1,
    endOnFailure: true,
  });
  console.log(`Seed ${seed}:`, failed ? errorInstance.stack : "passed");
  failureCount += Number(failed);
  removeTemporaryDirectories();
}
console.table(Object.fromEntries(Object.entries(appliedCountByName).sort()));
console.log(
  `${failureCount} of ${sequenceCount} sequences of ${SEQUENCE_LENGTH} operations failed.`,
);
console.log(`The logs are in ${RUN_DIRECTORY}.`);
process.exit(failureCount === 0 ? 0 : 1);
