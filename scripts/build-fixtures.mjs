// Stores a device's data and a server dump under the app's version. Run it for each release: the
// tests open every stored version with the current migrations.

import { mkdirSync, readFileSync } from "node:fs";
import path from "node:path";

import * as fc from "fast-check";

import { createSequenceArbitrary, OPERATIONS, runSimulation } from "@test/reliability/simulation";
import { removeTemporaryDirectories } from "@test/standIns/temporaryDirectories";

import { BACKEND_DIRECTORY, MOBILE_DIRECTORY, ROOT_DIRECTORY } from "./environment.mjs";
import { writeDeviceFixture } from "./fixtures/device.mjs";
import { runCommand } from "./processes.mjs";
import { startServers } from "./soak/servers.mjs";

const { version } = JSON.parse(readFileSync(path.join(MOBILE_DIRECTORY, "package.json")));
const DEVICE_DIRECTORY = path.join(MOBILE_DIRECTORY, "test", "fixtures", "devices", version);
const DUMP_PATH = path.join(BACKEND_DIRECTORY, "core", "tests", "dumps", `${version}.dump`);

const { serverUrl, env, staffConsole } = await startServers({
  databaseSuffix: "_fixtures",
  directory: path.join(ROOT_DIRECTORY, "var", "fixtures"),
});
const [deviceLogin] = await staffConsole.createScenario();
await writeDeviceFixture({ serverUrl, credentials: deviceLogin, directory: DEVICE_DIRECTORY });

// The simulation leaves records of every kind on the server. The app logs its injected faults.
console.error = () => {};
const [steps] = fc.sample(createSequenceArbitrary(OPERATIONS, 200), { seed: 1, numRuns: 1 });
const credentials = await staffConsole.createScenario();
await runSimulation({ serverUrl, credentials, staffConsole }, steps, OPERATIONS);
removeTemporaryDirectories();

mkdirSync(path.dirname(DUMP_PATH), { recursive: true });
await runCommand("pg_dump", ["--format", "custom", "--file", DUMP_PATH, env.DATABASE_URL], {});
console.log(`Wrote ${DEVICE_DIRECTORY} and ${DUMP_PATH}.`);
process.exit(0);
