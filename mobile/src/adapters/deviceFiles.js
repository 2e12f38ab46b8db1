// The files adapter on expo-file-system. Locations are resolved on every call, because the iOS
// container moves when the app is updated.
import { Directory, File, FileMode, Paths, UploadType } from "expo-file-system";
import { fetch } from "expo/fetch";

import { createFiles } from "@/adapters/createFiles";
import { calculateSha256 } from "@/adapters/sha256";

// A failed write has no error code for a full disk, and iOS localizes its message. Both systems
// also refuse writes before the free space reaches zero.
const STORAGE_FULL_THRESHOLD_BYTES = 250e6;

function resolveLocation([root, ...segments]) {
  return [root === "cache" ? Paths.cache : Paths.document, "files", ...segments];
}

const getFile = (location) => new File(...resolveLocation(location));
const getDirectory = (location) => new Directory(...resolveLocation(location));

function listFiles(directory, location) {
  return directory.list().flatMap((entry) => {
    const entryLocation = [...location, entry.name];
    return entry instanceof Directory
      ? listFiles(entry, entryLocation)
      : { location: entryLocation, byteCount: entry.size };
  });
}

function readRange(location, { offset, byteCount }) {
  const handle = getFile(location).open(FileMode.ReadOnly);
  try {
    handle.offset = offset;
    return handle.readBytes(byteCount);
  } finally {
    handle.close();
  }
}

export const deviceFiles = createFiles({
  fetch,
  // An iOS background session waits for a connection and retries by itself. The outbox does that.
  upload: (location, { url, ...options }) =>
    getFile(location).upload(url, {
      ...options,
      uploadType: UploadType.MULTIPART,
      fieldName: "file",
      sessionType: "foreground",
    }),
  // On iOS, File.write with `append` raises an uncatchable exception on a full disk. A handle throws.
  openWriter(location) {
    const file = getFile(location);
    file.create({ intermediates: true, overwrite: true });
    const handle = file.open(FileMode.WriteOnly);
    return { write: (bytes) => handle.writeBytes(bytes), close: () => handle.close() };
  },
  readBytes: (location) => getFile(location).bytes(),
  readText: (location) => getFile(location).text(),
  getSha256: async (location, range) =>
    calculateSha256(range ? readRange(location, range) : await getFile(location).bytes()),
  getSize(location) {
    const file = getFile(location);
    return file.exists ? file.size : null;
  },
  move(fromLocation, toLocation) {
    const destination = getFile(toLocation);
    destination.parentDirectory.create({ intermediates: true, idempotent: true });
    // Synchronous, so that no read runs between the deletion of the destination and the rename.
    getFile(fromLocation).moveSync(destination, { overwrite: true });
  },
  remove(location) {
    [getFile(location), getDirectory(location)].find((entry) => entry.exists)?.delete();
  },
  list(location) {
    const directory = getDirectory(location);
    return directory.exists ? listFiles(directory, location) : [];
  },
  getUri: (location) => getFile(location).uri,
  getFreeBytes: () => Paths.availableDiskSpace,
  isStorageFull: () => Paths.availableDiskSpace < STORAGE_FULL_THRESHOLD_BYTES,
});
