// No phone runs in the tests, so each assumption about native code is checked against its source.
// A failure after a library upgrade means that the adapter needs to be read against it again.
import { readFileSync } from "node:fs";
import { dirname, join } from "node:path";

import { Platform } from "react-native";

/** Reads the file of `packageName` that `paths` names for the platform under test. */
export function readNativeSource(packageName, paths) {
  const packageDirectory = dirname(require.resolve(`${packageName}/package.json`));
  return readFileSync(join(packageDirectory, Platform.select(paths)), "utf8");
}
