// Records every response that the first sync of a new device receives. The app decides what to
// request, so a new collection or download job is recorded with no change here.

import { openDevice, pullAndDownload } from "./device.mjs";

/** Returns `{ recording, bytesBySha256 }`. recordedResponses.js in the app describes a recording. */
export async function recordFirstSync(deviceOptions) {
  const context = await openDevice(deviceOptions);
  const { api } = context;
  const bodyByUrl = {};
  const sha256ByUrl = {};
  const bytesBySha256 = new Map();

  context.api = {
    async request(config) {
      bodyByUrl[config.url] = await api.request(config);
      return structuredClone(bodyByUrl[config.url]);
    },
    async getSnapshot(url) {
      const snapshot = await api.getSnapshot(url, null);
      bodyByUrl[url] = { items: structuredClone(snapshot.items) };
      return snapshot;
    },
    async download(fileStore, options) {
      await api.download(fileStore, options);
      const sha256 = await fileStore.getSha256(options.path);
      sha256ByUrl[options.url] = sha256;
      bytesBySha256.set(sha256, await fileStore.readBytes(options.path));
    },
  };
  await pullAndDownload(context);

  const profile = context.account;
  return {
    recording: { recordedAt: deviceOptions.now, profile, bodyByUrl, sha256ByUrl },
    bytesBySha256,
  };
}
