// A photoPicker whose next selection, permission and conversion a test sets.

const JPEG_SIGNATURE = [0xff, 0xd8, 0xff];

export const createJpegBytes = (marker = 1) => Uint8Array.of(...JPEG_SIGNATURE, marker);

export class FakePhotoPicker {
  isCameraDenied = false;
  /** The JPEG bytes of each photo that the next `pick` returns. */
  selection = [createJpegBytes()];
  openSettingsCount = 0;

  async pick({ source }) {
    const isDenied = source === "camera" && this.isCameraDenied;
    return { isDenied, assets: isDenied ? [] : this.selection };
  }

  async convertToJpeg(asset) {
    return asset;
  }

  async openSettings() {
    this.openSettingsCount += 1;
  }
}
