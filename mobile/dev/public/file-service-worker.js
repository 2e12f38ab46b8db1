// Serves the files of browser/browserFiles.js by URI. Every other request goes to the network.

const URI_PREFIX = "/device-files/";

// A video can seek only if its source answers range requests.
async function createRangeResponse(response, rangeHeader) {
  const blob = await response.blob();
  const [, firstByte, lastByte] = rangeHeader.match(/bytes=(\d+)-(\d*)/);
  const start = Number(firstByte);
  const part = blob.slice(start, lastByte ? Number(lastByte) + 1 : blob.size);
  const contentRange = `bytes ${start}-${start + part.size - 1}/${blob.size}`;
  return new Response(part, { status: 206, headers: { "content-range": contentRange } });
}

async function serveFile(request) {
  const response = await caches.match(request.url);
  if (!response) {
    return new Response(null, { status: 404 });
  }
  const rangeHeader = request.headers.get("range");
  return rangeHeader ? createRangeResponse(response, rangeHeader) : response;
}

self.addEventListener("install", () => self.skipWaiting());
self.addEventListener("message", (event) => event.waitUntil(self.clients.claim()));
self.addEventListener("fetch", (event) => {
  if (new URL(event.request.url).pathname.startsWith(URI_PREFIX)) {
    event.respondWith(serveFile(event.request));
  }
});
