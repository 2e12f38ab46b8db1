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
  });

  test("iOS asks for neither the microphone nor Face ID", () => {
    expect(infoPlist).not.toHaveProperty("NSMicrophoneUsageDescription");
    expect(infoPlist).not.toHaveProperty("NSFaceIDUsageDescription");
  });

  test("iOS allows only the background modes of the sync task", () => {
    expect(infoPlist.UIBackgroundModes).toEqual(["fetch", "processing"]);
  });

  test("iOS rotates to landscape", () => {
    expect(infoPlist.UISupportedInterfaceOrientations).toContain(
      "UIInterfaceOrientationLandscapeLeft",
    );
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

  test("Android excludes the app's data from cloud backup", () => {
    expect(androidManifest.application[0].$["android:allowBackup"]).toBe("false");
  });
});
