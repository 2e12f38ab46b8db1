// `npm run screenshots`: the servers and browser of the end-to-end tests, with one other test file.

import { defineConfig } from "@playwright/test";

import baseConfig from "../playwright.config.mjs";
import { ROOT_DIRECTORY } from "../scripts/environment.mjs";

export default defineConfig({
  ...baseConfig,
  testDir: ".",
  testMatch: "screenshots.js",
  timeout: 900_000,
  webServer: { ...baseConfig.webServer, cwd: ROOT_DIRECTORY },
});
