// The files adapter, written once over a small driver: the device, the browser preview and the
// tests each supply only the primitive file operations.
import { streamDownload } from "@/adapters/streamDownload";
import { uploadFile } from "@/adapters/uploadFile";
import { FILE_ERROR, FileError } from "@/utils/fileErrors";

/**
 * Every driver function takes a location: `[root, ...segments]`, where root is "durable" or "cache".
 *
 * @typedef {object} FileDriver
 * @property {Function} fetch
 * @property {Function} upload Posts a file as multipart; returns `{ status, headers, body }`.
 * @property {Function} openWriter Creates or truncates a file; returns `{ write(bytes), close() }`.
 * @property {Function} readBytes
 * @property {Function} readText
 * @property {Function} getSha256 Of the file, or of its range `{ offset, byteCount }`.
 * @property {Function} getSize Null when the file is missing.
 * @property {Function} move Creates parent directories and replaces the destination.
 * @property {Function} remove Accepts a file, a directory or a missing location.
 * @property {Function} list Recursive; returns `{ location, byteCount }` for each file.
 * @property {Function} getUri Synchronous.
 * @property {Function} getFreeBytes
 * @property {Function} isStorageFull Whether a write failed for lack of space.
 */

const ROOTS = ["durable", "cache"];
const SEGMENT_PATTERN = /^(?!\.+$)[\w.-]+$/;

let temporaryFileCount = 0;

// Paths hold ids and hashes from the server, so none may leave its directory or need URI escaping.
function splitPath(path) {
  const segments = path.split("/");
  if (!segments.every((segment) => SEGMENT_PATTERN.test(segment))) {
    throw new Error(`path must be relative, with segments of [A-Za-z0-9._-], got "${path}"`);
  }
  return segments;
}

function createFileStore(driver, baseLocation) {
  const locate = (path) => [...baseLocation, ...splitPath(path)];

  async function writeChunks(location, readChunk) {
    const writer = await driver.openWriter(location);
    try {
      for (let chunk = await readChunk(); chunk; chunk = await readChunk()) {
        await writer.write(chunk);
      }
    } finally {
      await writer.close();
    }
  }

  // Writes beside `path` and then moves, so that `path` never holds part of a file.
  async function writeAtomically(path, readChunk) {
    temporaryFileCount += 1;
    const temporaryLocation = locate(`${path}.${temporaryFileCount}.partial`);
    try {
      await writeChunks(temporaryLocation, readChunk);
      await driver.move(temporaryLocation, locate(path));
    } catch (cause) {
      const isStorageFull = !(cause instanceof FileError) && driver.isStorageFull(cause);
      await driver.remove(temporaryLocation);
      throw isStorageFull
        ? new FileError(FILE_ERROR.STORAGE_FULL, `No space left to write ${path}`, { cause })
        : cause;
    }
  }

  return {
    download: ({ path, ...request }) =>
      streamDownload({
        ...request,
        fetch: driver.fetch,
        consumeBody: (readChunk) => writeAtomically(path, readChunk),
      }),
    upload: ({ path, ...request }) =>
      uploadFile((control) => driver.upload(locate(path), { ...request, ...control }), request),
    writeBytes(path, bytes) {
      const chunks = [bytes];
      return writeAtomically(path, () => chunks.shift());
    },
    concatenate(sourcePaths, path) {
      const locations = sourcePaths.map(locate);
      return writeAtomically(
        path,
        () => locations.length > 0 && driver.readBytes(locations.shift()),
      );
    },
    readBytes: async (path) => driver.readBytes(locate(path)),
    readText: async (path) => driver.readText(locate(path)),
    getSha256: async (path, range) => driver.getSha256(locate(path), range),
    getSize: async (path) => driver.getSize(locate(path)),
    move: async (fromPath, toPath) => driver.move(locate(fromPath), locate(toPath)),
    remove: async (path) => driver.remove(locate(path)),
    async list(directory = "") {
      const entries = await driver.list(directory ? locate(directory) : baseLocation);
      return entries.map(({ location, byteCount }) => ({
        path: location.slice(baseLocation.length).join("/"),
        byteCount,
      }));
    },
    getUri: (path) => driver.getUri(locate(path)),
  };
}

/** @param {FileDriver} driver */
export function createFiles(driver) {
  return {
    open: (directory) => ({
      durable: createFileStore(driver, ["durable", ...splitPath(directory)]),
      cache: createFileStore(driver, ["cache", ...splitPath(directory)]),
      getFreeBytes: async () => driver.getFreeBytes(),
    }),
    async remove(directory) {
      await Promise.all(ROOTS.map((root) => driver.remove([root, ...splitPath(directory)])));
    },
  };
}
