// The demo's bundled content in the browser, where an asset is a URL of the preview itself.
import { Asset } from "expo-asset";

import assetBySha256 from "../../assets/demo/assetBySha256";
import recording from "../../assets/demo/recording.json";

export const browserDemoContent = {
  readRecording: async () => recording,
  async readFile(sha256) {
    const response = await fetch(Asset.fromModule(assetBySha256[sha256]).uri);
    return new Uint8Array(await response.arrayBuffer());
  },
};
