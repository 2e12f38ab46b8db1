// The size and quality at which a report photo is stored and uploaded.

const MAX_EDGE_PIXELS = 2048;

export const JPEG_QUALITY = 0.8;

/** Keeps the aspect ratio, and never enlarges. */
export function calculatePhotoSize({ width, height }) {
  const scale = Math.min(1, MAX_EDGE_PIXELS / Math.max(width, height));
  return { width: Math.ceil(width * scale), height: Math.ceil(height * scale) };
}
