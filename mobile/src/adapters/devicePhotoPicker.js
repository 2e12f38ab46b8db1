// The photoPicker adapter on expo-image-picker and expo-image-manipulator.
import { File } from "expo-file-system";
import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from "expo-image-picker";
import { Linking } from "react-native";

import { calculatePhotoSize, JPEG_QUALITY } from "@/utils/reports/photoSize";

const PICKER_OPTIONS = { mediaTypes: ["images"] };

async function saveScaledJpeg(uri) {
  const context = ImageManipulator.manipulate(uri);
  // The rendered image is upright. The picker's own width and height can be 0.
  const original = await context.renderAsync();
  const scaled = await context.resize(calculatePhotoSize(original)).renderAsync();
  const result = await scaled.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  [context, original, scaled].forEach((sharedObject) => sharedObject.release());
  return new File(result.uri);
}

export const devicePhotoPicker = {
  /** The system's library picker runs outside the app, so only the camera needs a permission. */
  async pick({ source, selectionLimit }) {
    if (source === "camera" && !(await requestCameraPermissionsAsync()).granted) {
      return { isDenied: true, assets: [] };
    }
    const { assets } = await (source === "camera"
      ? launchCameraAsync(PICKER_OPTIONS)
      : launchImageLibraryAsync({
          ...PICKER_OPTIONS,
          allowsMultipleSelection: selectionLimit > 1,
          selectionLimit,
        }));
    return { isDenied: false, assets: assets ?? [] };
  },

  /** Encodes only the pixels, so the result has no metadata. Deletes the picker's cached copy. */
  async convertToJpeg(asset) {
    const scaledFile = await saveScaledJpeg(asset.uri);
    const bytes = await scaledFile.bytes();
    scaledFile.delete();
    new File(asset.uri).delete();
    return bytes;
  },

  openSettings: () => Linking.openSettings(),
};
