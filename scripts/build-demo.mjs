// `npm run build:demo`: seeds a separate database, adds the demo user's notes and progress, and
// records what a new device of that user downloads into mobile/assets/demo/.

import { mkdirSync, rmSync } from "node:fs";
import path from "node:path";

import { recordFirstSync } from "./demo/recording.mjs";
import { RECORDED_AT, startSourceServer } from "./demo/sourceServer.mjs";
import { addUserRecords } from "./demo/userRecords.mjs";
import { writeDemoAssets } from "./demo/writeAssets.mjs";
import { ROOT_DIRECTORY } from "./environment.mjs";
import { requireServerPackages } from "./processes.mjs";

const RUN_DIRECTORY = path.join(ROOT_DIRECTORY, "var", "demo");

requireServerPackages();
rmSync(RUN_DIRECTORY, { force: true, recursive: true });
mkdirSync(RUN_DIRECTORY, { recursive: true });

const server = await startSourceServer(RUN_DIRECTORY);
try {
  const deviceOptions = { serverUrl: server.url, directory: RUN_DIRECTORY, now: RECORDED_AT };
  await addUserRecords(deviceOptions);
  const { fileCount, byteCount } = await writeDemoAssets(await recordFirstSync(deviceOptions));
  console.log(`Wrote the demo: ${fileCount} files, ${byteCount} bytes.`);
} finally {
  server.stop();
}
