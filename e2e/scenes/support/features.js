// Loads the scene files, one for each feature. A scene is a state of a screen, which a step
// reaches and then hands to `capture(name, { sizes?, page?, scrollTo? })`. `scrollTo` is a text
// that is scrolled into view at each size. A file exports:
// - `tour`: a step that visits each of the feature's screens and sheets. It starts on a phone, on
//   the captain's Home, with the manuals downloaded. The accessibility test audits its scenes, and
//   runs all tours on one device.
// - `states`: further steps by name, for screenshots only. Each starts on a new device, at sign-in.
// A step takes `{ page, device, capture, browser, createDevice }`.

import { readdirSync } from "node:fs";
import path from "node:path";

const SCENE_DIRECTORY = path.resolve(__dirname, "..");

export const FEATURES = readdirSync(SCENE_DIRECTORY)
  .filter((fileName) => fileName.endsWith(".js"))
  .sort()
  .map((fileName) => ({
    name: path.basename(fileName, ".js"),
    ...require(path.join(SCENE_DIRECTORY, fileName)),
  }));
