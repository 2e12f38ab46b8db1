// Checks the configuration, and the native manifests that Expo's config plugins generate from it.
import { execFileSync } from "node:child_process";
import { join } from "node:path";

import createAppConfig from "../app.config";

function readServerUrl(environment) {
  Object.assign(process.env, { EXPO_PUBLIC_SERVER_URL: "" }, environment);
  return createAppConfig({ config: {} }).extra.serverUrl;
}

describe("the server address", () => {
  test.each(["", "http://crew.example.com", "crew.example.com", "https://example.com/api"])(
    "%j stops a release build",
    (address) => {
      expect(() =>
        readServerUrl({ NODE_ENV: "production", EXPO_PUBLIC_SERVER_URL: address }),
      ).toThrow("EXPO_PUBLIC_SERVER_URL must be an HTTPS origin");
    },
  );

  test("loses its trailing slash", () => {
    const environment = { EXPO_PUBLIC_SERVER_URL: "https://crew.example.com/" };

    expect(readServerUrl(environment)).toBe("https://crew.example.com");
  });

  test("is optional in a development build", () => {
    expect(readServerUrl({ NODE_ENV: "development" })).toBeUndefined();
  });
});

describe("the native manifests", () => {
  let infoPlist;
  let androidManifest;
  let androidStrings;
  let androidNightColors;

  beforeAll(() => {
    const output = execFileSync(
      process.execPath,
      [require.resolve("expo/bin/cli"), "config", "--type", "introspect", "--json"],
      {
        cwd: join(__dirname, ".."),
        env: { ...process.env, EXPO_PUBLIC_SERVER_URL: "https://crew.example.com" },
      },
    );
    const { ios, android } = JSON.parse(output)._internal.modResults;
    infoPlist = ios.infoPlist;
    androidManifest = android.manifest.manifest;
    androidStrings = android.strings.resources.string;
    androidNightColors = android.colorsNight.resources.color;
  });

  // The development client adds the local network, and removes it from a release build.
  test("iOS asks only for the camera, the photo library and the local network", () => {
    const keys = Object.keys(infoPlist).filter((key) => key.endsWith("UsageDescription"));

    expect(keys.sort()).toEqual([
      "NSCameraUsageDescription",
      "NSLocalNetworkUsageDescription",
      "NSPhotoLibraryUsageDescription",
    ]);
  });

  test("iOS allows only the background modes of the sync task", () => {
    expect(infoPlist.UIBackgroundModes).toEqual(["fetch", "processing"]);
  });

  test("iOS rotates to landscape", () => {
    expect(infoPlist.UISupportedInterfaceOrientations).toContain(
      "UIInterfaceOrientationLandscapeLeft",
    );
  });

  // expo-image-picker needs WRITE_EXTERNAL_STORAGE to take a photo before Android 10.
  test("Android's own manifest requests only the network, vibration and photo storage", () => {
    const names = androidManifest["uses-permission"]
      .filter(({ $ }) => $["tools:node"] !== "remove")
      .map(({ $ }) => $["android:name"].replace("android.permission.", ""));

    expect(names.sort()).toEqual(["INTERNET", "VIBRATE", "WRITE_EXTERNAL_STORAGE"]);
  });

  test.each(["RECORD_AUDIO", "READ_EXTERNAL_STORAGE", "SYSTEM_ALERT_WINDOW"])(
    "Android removes the %s permission",
    (name) => {
      expect(androidManifest["uses-permission"]).toContainEqual({
        $: expect.objectContaining({
          "android:name": `android.permission.${name}`,
          "tools:node": "remove",
        }),
      });
    },
  );

  // A right-to-left layout swaps `left` and `right`, which would mirror the marks on a page image.
  test("both platforms disable right-to-left layout", () => {
    expect(infoPlist.ExpoLocalization_supportsRTL).toBe(false);
    expect(androidStrings).toContainEqual({
      $: expect.objectContaining({ name: "ExpoLocalization_supportsRTL" }),
      _: "false",
    });
  });

  test("Android's dark splash screen has the high-contrast background", () => {
    expect(androidNightColors).toContainEqual({
      $: { name: "splashscreen_background" },
      _: "#05080F",
    });
  });

  test("Android excludes the app's data from cloud backup", () => {
    expect(androidManifest.application[0].$["android:allowBackup"]).toBe("false");
  });
});
