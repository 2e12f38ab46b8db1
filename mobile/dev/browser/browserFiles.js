// The files adapter on Cache Storage, which survives a reload. public/file-service-worker.js serves
// each file at its cache key, so that an image or a video can load it by URI.
import { createFiles } from "@/adapters/createFiles";
import { calculateSha256 } from "@/adapters/sha256";

import { uploadWithFetch } from "../uploadWithFetch";

const CACHE_NAME = "crewbinder-files";
const URI_PREFIX = "/device-files/";

const getUri = (location) => URI_PREFIX + location.join("/");
const getByteCount = (response) => Number(response.headers.get("content-length"));

// A page is not controlled on its first load or after a forced reload, until the worker claims it.
async function startServiceWorker() {
  const { serviceWorker } = navigator;
  if (!serviceWorker.controller) {
    const controlled = new Promise((resolve) => {
      serviceWorker.oncontrollerchange = resolve;
    });
    await serviceWorker.register("/file-service-worker.js");
    (await serviceWorker.ready).active.postMessage("claim");
    await controlled;
  }
}

export function createBrowserFiles() {
  const cachePromise = startServiceWorker().then(() => caches.open(CACHE_NAME));

  const findFile = async (location) => (await cachePromise).match(getUri(location));
  const putFile = async (location, response) =>
    (await cachePromise).put(getUri(location), response);
  const deleteFile = async (location) => (await cachePromise).delete(getUri(location));

  async function readFile(location) {
    const response = await findFile(location);
    if (!response) {
      throw new Error(`File ${location.join("/")} does not exist`);
    }
    return response;
  }

  const readBytes = async (location) =>
    new Uint8Array(await (await readFile(location)).arrayBuffer());

  async function listFiles(directoryLocation) {
    const requests = await (await cachePromise).keys();
    const entries = await Promise.all(
      requests
        .map((request) => new URL(request.url).pathname)
        .filter((uri) => uri.startsWith(`${getUri(directoryLocation)}/`))
        .map((uri) => uri.slice(URI_PREFIX.length).split("/"))
        .map(async (location) => ({ location, byteCount: await getSize(location) })),
    );
    return entries.filter(({ byteCount }) => byteCount !== null);
  }

  async function getSize(location) {
    const response = await findFile(location);
    return response ? getByteCount(response) : null;
  }

  return createFiles({
    fetch,
    upload: async (location, request) => uploadWithFetch(fetch, await readBytes(location), request),
    openWriter(location) {
      const chunks = [];
      return {
        write: (bytes) => chunks.push(bytes),
        close() {
          const blob = new Blob(chunks);
          return putFile(
            location,
            new Response(blob, { headers: { "content-length": blob.size } }),
          );
        },
      };
    },
    readBytes,
    readText: async (location) => (await readFile(location)).text(),
    async getSha256(location, range) {
      const bytes = await readBytes(location);
      return calculateSha256(
        range ? bytes.slice(range.offset, range.offset + range.byteCount) : bytes,
      );
    },
    getSize,
    async move(fromLocation, toLocation) {
      await putFile(toLocation, await readFile(fromLocation));
      await deleteFile(fromLocation);
    },
    async remove(location) {
      if (!(await deleteFile(location))) {
        const entries = await listFiles(location);
        await Promise.all(entries.map((entry) => deleteFile(entry.location)));
      }
    },
    list: listFiles,
    getUri,
    async getFreeBytes() {
      const { quota, usage } = await navigator.storage.estimate();
      return quota - usage;
    },
    isStorageFull: (error) => error.name === "QuotaExceededError",
  });
}
