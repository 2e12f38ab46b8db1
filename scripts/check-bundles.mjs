// `npm run check:bundles`: exports the iOS and Android bundles, and fails if their source maps list
// a file from mobile/dev or mobile/test.

import assert from "node:assert/strict";
import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";

import { MOBILE_DIRECTORY, ROOT_DIRECTORY } from "./environment.mjs";
import { runCommand } from "./processes.mjs";

const PLATFORMS = ["ios", "android"];
const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, "var", "bundles");
const DEVELOPMENT_SOURCE_PATTERN = /(^|\/)(dev|test)\/|\.test\.js$/;

function listProjectSources(platform) {
  const bundleDirectory = path.join(OUTPUT_DIRECTORY, "_expo", "static", "js", platform);
  return readdirSync(bundleDirectory)
    .filter((fileName) => fileName.endsWith(".map"))
    .flatMap((fileName) => JSON.parse(readFileSync(path.join(bundleDirectory, fileName))).sources)
    .filter((source) => !source.includes("node_modules"));
}

await runCommand(
  "expo",
  [
    "export",
    ...PLATFORMS.flatMap((platform) => ["--platform", platform]),
    "--source-maps",
    "--output-dir",
    OUTPUT_DIRECTORY,
  ],
  {
    cwd: MOBILE_DIRECTORY,
    env: { EXPO_NO_TELEMETRY: "1", EXPO_PUBLIC_SERVER_URL: "https://crewbinder.example.com" },
  },
);

for (const platform of PLATFORMS) {
  const sources = listProjectSources(platform);
  assert.ok(
    sources.some((source) => source.endsWith("createAppRoot.js")),
    `The ${platform} source map does not list createAppRoot.js`,
  );
  assert.deepEqual(
    sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source)),
    [],
    `The ${platform} bundle contains development files`,
  );
  console.log(`${platform}: ${sources.length} project files, none from dev/ or test/`);
}
