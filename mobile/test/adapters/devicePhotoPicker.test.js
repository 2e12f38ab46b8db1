// Runs the JavaScript of expo-image-picker and expo-image-manipulator over recording native modules.
import { File, Paths } from "expo-file-system";
import nativePicker from "expo-image-picker/src/ExponentImagePicker";
import nativeManipulator from "expo-image-manipulator/src/NativeImageManipulatorModule";
import { Platform } from "react-native";

import { devicePhotoPicker } from "@/adapters/devicePhotoPicker";

import { readNativeSource } from "./support/librarySource";

jest.mock("expo-image-picker/src/ExponentImagePicker", () => ({
  requestCameraPermissionsAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
}));
jest.mock("expo-image-manipulator/src/NativeImageManipulatorModule", () => ({
  manipulate: jest.fn(),
}));

beforeEach(() => jest.resetAllMocks());

describe("pick", () => {
  test("does not launch the camera without its permission", async () => {
    nativePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });

    expect((await devicePhotoPicker.pick({ source: "camera" })).isDenied).toBe(true);
    expect(nativePicker.launchCameraAsync).not.toHaveBeenCalled();
  });

  test("returns the camera's photo", async () => {
    const assets = [{ uri: "file:///photo.jpg" }];
    nativePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
    nativePicker.launchCameraAsync.mockResolvedValue({ canceled: false, assets });

    expect(await devicePhotoPicker.pick({ source: "camera" })).toEqual({ isDenied: false, assets });
  });

  test("limits the library to images and the remaining count", async () => {
    nativePicker.launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

    const { assets } = await devicePhotoPicker.pick({ source: "library", selectionLimit: 3 });

    expect(assets).toEqual([]);
    expect(nativePicker.launchImageLibraryAsync).toHaveBeenCalledWith({
      mediaTypes: ["images"],
      allowsMultipleSelection: true,
      selectionLimit: 3,
    });
  });
});

describe("convertToJpeg", () => {
  function arrangeImage(size) {
    const [original, scaled] = ["photo.heic", "scaled.jpg"].map(
      (name) => new File(Paths.cache, name),
    );
    original.write("original");
    scaled.write(Uint8Array.of(0xff, 0xd8));
    const image = { ...size, release() {}, saveAsync: jest.fn(async () => ({ uri: scaled.uri })) };
    const context = {
      release() {},
      renderAsync: async () => image,
      resize: jest.fn(() => context),
    };
    nativeManipulator.manipulate.mockReturnValue(context);
    return { asset: { uri: original.uri }, files: [original, scaled], image, context };
  }

  test.each([
    [
      { width: 3024, height: 4032 },
      { width: 1536, height: 2048 },
    ],
    [
      { width: 640, height: 480 },
      { width: 640, height: 480 },
    ],
  ])("scales %j to %j", async (size, expectedSize) => {
    const { asset, context } = arrangeImage(size);

    await devicePhotoPicker.convertToJpeg(asset);

    expect(context.resize).toHaveBeenCalledWith(expectedSize);
  });

  test("returns the bytes of a JPEG", async () => {
    const { asset, image } = arrangeImage({ width: 640, height: 480 });

    expect([...(await devicePhotoPicker.convertToJpeg(asset))]).toEqual([0xff, 0xd8]);
    expect(image.saveAsync).toHaveBeenCalledWith(expect.objectContaining({ format: "jpeg" }));
  });

  test("leaves no copy in the cache", async () => {
    const { asset, files } = arrangeImage({ width: 640, height: 480 });

    await devicePhotoPicker.convertToJpeg(asset);

    expect(files.map((file) => file.exists)).toEqual([false, false]);
  });
});

describe("the native manipulator", () => {
  const source = readNativeSource("expo-image-manipulator", {
    ios: "ios/ImageManipulatorModule.swift",
    android: "android/src/main/java/expo/modules/imagemanipulator/ImageManipulatorModule.kt",
  });

  test("loads an image upright", () => {
    // Android's image loader is Glide, which applies the EXIF orientation while decoding.
    expect(source).toContain(
      Platform.select({
        ios: "ImageFixOrientationTransformer()",
        android: "loadImageForManipulationFromURL",
      }),
    );
  });

  test("saves pixels without copying metadata", () => {
    expect(source).toContain('AsyncFunction("saveAsync")');
    expect(source).not.toMatch(/exif/i);
  });
});
