// `npm run generate:api`: writes the server's OpenAPI file, then the app's API types from it.

import { DEV_ENVIRONMENT, ROOT_DIRECTORY } from "./environment.mjs";
import { runCommand, runManagementCommand } from "./processes.mjs";

await runManagementCommand(
  ["spectacular", "--file", "openapi.yaml", "--validate", "--fail-on-warn"],
  DEV_ENVIRONMENT,
);
await runCommand(
  "openapi-typescript",
  ["backend/openapi.yaml", "--output", "mobile/src/api/schema.d.ts"],
  { cwd: ROOT_DIRECTORY },
);
