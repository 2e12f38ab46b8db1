// What the video slide and FakeVideoPlayer assume of expo-video's native code.
import { readNativeSource } from "./support/librarySource";

function readSource(iosPath, androidPath) {
  return readNativeSource("expo-video", {
    ios: `ios/${iosPath}`,
    android: `android/src/main/java/expo/modules/video/${androidPath}`,
  });
}

test("the player emits statusChange", () => {
  expect(readSource("VideoPlayer.swift", "player/PlayerEvent.kt")).toContain('"statusChange"');
});

test("a failed player has the status error", () => {
  const source = readSource("Enums/PlayerStatus.swift", "enums/PlayerStatus.kt");

  expect(source).toMatch(/case error|ERROR\("error"\)/);
});

test("a player pauses in the background by default", () => {
  const source = readSource("VideoPlayer.swift", "player/VideoPlayer.kt");

  expect(source).toContain("var staysActiveInBackground = false");
});

test.each([
  'Prop("nativeControls")',
  'Prop("contentFit")',
  'Prop("fullscreenOptions")',
  'Property("keepScreenOnWhilePlaying")',
])("the module defines %s", (definition) => {
  expect(readSource("VideoModule.swift", "VideoModule.kt")).toContain(definition);
});
