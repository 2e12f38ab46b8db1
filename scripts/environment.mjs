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

/** Returns an environment that shares no database, media or mail with `npm run dev`. */
export function createIsolatedEnvironment({ databaseSuffix, redisDatabaseIndex, directory }) {
  const databaseUrl = new URL(DEV_ENVIRONMENT.DATABASE_URL);
  databaseUrl.pathname += databaseSuffix;
  const redisUrl = new URL(DEV_ENVIRONMENT.REDIS_URL);
  redisUrl.pathname = `/${redisDatabaseIndex}`;
  return {
    ...DEV_ENVIRONMENT,
    DATABASE_URL: databaseUrl.href,
    REDIS_URL: redisUrl.href,
    MEDIA_ROOT: path.join(directory, "media"),
    EMAIL_FILE_PATH: path.join(directory, "mail"),
  };
}
