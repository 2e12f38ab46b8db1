// The files adapter on a directory, with a disk that can fill and a container that can move.
import { createHash } from "node:crypto";
import fs from "node:fs";
import path from "node:path";
import { pathToFileURL } from "node:url";

import { createFiles } from "@/adapters/createFiles";

import { uploadWithFetch } from "../../dev/uploadWithFetch";

const DEFAULT_CAPACITY_BYTES = 64e9;

export function createNodeFiles(directory, { fetch = globalThis.fetch } = {}) {
  let container = path.join(directory, "container");
  let capacityBytes = null;

  const resolvePath = (location) => path.join(container, ...location);

  function createParentDirectory(location) {
    fs.mkdirSync(path.dirname(resolvePath(location)), { recursive: true });
  }

  function getSize(location) {
    const stats = fs.statSync(resolvePath(location), { throwIfNoEntry: false });
    return stats?.isFile() ? stats.size : null;
  }

  function listFiles(location) {
    if (!fs.existsSync(resolvePath(location))) {
      return [];
    }
    return fs
      .readdirSync(resolvePath(location), { recursive: true })
      .map((relativePath) => [...location, ...relativePath.split(path.sep)])
      .map((fileLocation) => ({ location: fileLocation, byteCount: getSize(fileLocation) }))
      .filter(({ byteCount }) => byteCount !== null);
  }

  function getFreeBytes() {
    if (capacityBytes === null) {
      return DEFAULT_CAPACITY_BYTES;
    }
    const usedBytes = listFiles([]).reduce((sum, { byteCount }) => sum + byteCount, 0);
    return Math.max(0, capacityBytes - usedBytes);
  }

  const files = createFiles({
    fetch,
    upload: (location, request) =>
      uploadWithFetch(fetch, fs.readFileSync(resolvePath(location)), request),
    openWriter(location) {
      createParentDirectory(location);
      const descriptor = fs.openSync(resolvePath(location), "w");
      return {
        write(bytes) {
          if (bytes.byteLength > getFreeBytes()) {
            throw Object.assign(new Error("No space left on device"), { code: "ENOSPC" });
          }
          fs.writeFileSync(descriptor, bytes);
        },
        close: () => fs.closeSync(descriptor),
      };
    },
    readBytes: (location) => new Uint8Array(fs.readFileSync(resolvePath(location))),
    readText: (location) => fs.readFileSync(resolvePath(location), "utf8"),
    getSha256: (location, { offset = 0, byteCount = Infinity } = {}) =>
      createHash("sha256")
        .update(fs.readFileSync(resolvePath(location)).subarray(offset, offset + byteCount))
        .digest("hex"),
    getSize,
    move(fromLocation, toLocation) {
      createParentDirectory(toLocation);
      fs.renameSync(resolvePath(fromLocation), resolvePath(toLocation));
    },
    remove: (location) => fs.rmSync(resolvePath(location), { recursive: true, force: true }),
    list: listFiles,
    getUri: (location) => pathToFileURL(resolvePath(location)).href,
    getFreeBytes,
    isStorageFull: (error) => error.code === "ENOSPC",
  });

  return {
    ...files,
    /** Limits the total size of all files to `byteCount`; null removes the limit. */
    setCapacity(byteCount) {
      capacityBytes = byteCount;
    },
    /** Changes every absolute path, as an app update does on iOS. */
    moveContainer() {
      fs.renameSync(container, `${container}-moved`);
      container = `${container}-moved`;
    },
    /** Deletes the cache root, as the system does when space is low. */
    purgeCache() {
      fs.rmSync(resolvePath(["cache"]), { recursive: true, force: true });
    },
  };
}
