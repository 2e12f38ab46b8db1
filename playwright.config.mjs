// End-to-end tests: the real server and worker, the console, and the app's browser preview.

import { defineConfig } from "@playwright/test";
import which from "which";

import { SERVER_URL } from "./e2e/support/environment.mjs";

export default defineConfig({
  testDir: "e2e",
  // The tests share one database, which each of them resets.
  workers: 1,
  forbidOnly: Boolean(process.env.CI),
  reporter: "list",
  timeout: 180_000,
  expect: { timeout: 30_000 },
  use: {
    actionTimeout: 30_000,
    screenshot: "only-on-failure",
    launchOptions: {
      executablePath: process.env.CHROMIUM_PATH ?? which.sync("chromium"),
      // Phones draw text without hinting, which would widen it.
      args: ["--disable-gpu", "--font-render-hinting=none"],
    },
  },
  webServer: {
    command: "node e2e/start-servers.mjs",
    url: `${SERVER_URL}/console/login/`,
    reuseExistingServer: !process.env.CI,
    timeout: 600_000,
    gracefulShutdown: { signal: "SIGINT", timeout: 10_000 },
  },
});
