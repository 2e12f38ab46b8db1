// The photoPicker adapter on a file input and a canvas. A test that sets the global
// CREWBINDER_IS_CAMERA_DENIED gets the refusal of the camera permission.
import { calculatePhotoSize, JPEG_QUALITY } from "@/utils/reports/photoSize";

function chooseFiles(isMultiple) {
  return new Promise((resolve) => {
    const input = document.createElement("input");
    Object.assign(input, { type: "file", accept: "image/*", multiple: isMultiple });
    input.onchange = () => resolve([...input.files]);
    input.oncancel = () => resolve([]);
    input.click();
  });
}

export const browserPhotoPicker = {
  async pick({ source, selectionLimit }) {
    if (source === "camera" && globalThis.CREWBINDER_IS_CAMERA_DENIED) {
      return { isDenied: true, assets: [] };
    }
    return { isDenied: false, assets: await chooseFiles(selectionLimit > 1) };
  },

  async convertToJpeg(file) {
    const bitmap = await createImageBitmap(file);
    const { width, height } = calculatePhotoSize(bitmap);
    const canvas = new OffscreenCanvas(width, height);
    canvas.getContext("2d").drawImage(bitmap, 0, 0, width, height);
    const blob = await canvas.convertToBlob({ type: "image/jpeg", quality: JPEG_QUALITY });
    return new Uint8Array(await blob.arrayBuffer());
  },

  async openSettings() {
    globalThis.CREWBINDER_IS_CAMERA_DENIED = false;
  },
};
