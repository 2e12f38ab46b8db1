// Paths and service addresses that the development and test scripts share.

import path from "node:path";

export const ROOT_DIRECTORY = path.dirname(import.meta.dirname);
export const BACKEND_DIRECTORY = path.join(ROOT_DIRECTORY, "backend");
export const MOBILE_DIRECTORY = path.join(ROOT_DIRECTORY, "mobile");
export const DEV_APP_DIRECTORY = path.join(MOBILE_DIRECTORY, "dev");

export const DEV_ENVIRONMENT = {
  DATABASE_URL: process.env.DATABASE_URL ?? "postgres://postgres@127.0.0.1:5432/crewbinder",
  REDIS_URL: process.env.REDIS_URL ?? "redis://127.0.0.1:6379/0",
  DJANGO_SETTINGS_MODULE: "dev.settings",
  EXPO_NO_TELEMETRY: "1",
};
