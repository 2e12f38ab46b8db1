// Runs expo-file-system's JavaScript over its in-memory native module, and reads expo-asset's source.
import { getAndroidResourceFolderName } from "@react-native/assets-registry/path-support";
import { Asset } from "expo-asset";
import { File, Paths } from "expo-file-system";

import { deviceDemoContent } from "@/adapters/deviceDemoContent";

import { readNativeSource } from "./support/librarySource";

// Jest has no transform for .bin, so the generated index is replaced by one asset's module id.
jest.mock("../../assets/demo/assetBySha256", () => ({ abc123: 7 }));

test("readFile returns the bytes at the asset's local URI", async () => {
  const file = new File(Paths.cache, "ExponentAsset-1.bin");
  file.write(Uint8Array.of(1, 2, 3));
  jest
    .spyOn(Asset, "fromModule")
    .mockReturnValue({ downloadAsync: async () => ({ localUri: file.uri }) });

  expect([...(await deviceDemoContent.readFile("abc123"))]).toEqual([1, 2, 3]);
  expect(Asset.fromModule).toHaveBeenCalledWith(7);
});

test("the native module resolves a release's asset before it considers the network", () => {
  const source = readNativeSource("expo-asset", {
    ios: "ios/AssetModule.swift",
    android: "android/src/main/java/expo/modules/asset/AssetModule.kt",
  });

  // A release names an asset by a file URL on iOS, and by a resource name with no scheme on Android.
  expect(source).toMatch(
    /if url\.isFileURL \{\s+promise\.resolve|if \(!uriString\.contains\(":"\)\) \{\s+return openAssetResourceStream/,
  );
});

test("an Android release stores a .bin asset as a raw resource", () => {
  expect(getAndroidResourceFolderName({ type: "bin" }, 1)).toBe("raw");
});
