// Finds the image of a page. A high-contrast image is the stored PNG with another palette, and is
// written to the cache when it is first needed.
import { getHighContrastPalette } from "@/db/manifest.repository";
import { getPagePath } from "@/services/library.service";
import { replacePalette } from "@/utils/reader/replacePalette";

function decodeBase64(text) {
  return Uint8Array.from(atob(text), (character) => character.charCodeAt(0));
}

/** Returns the image's URI, or null when the stored page is missing. */
export async function getPageImageUri(context, { revisionId, page, sha256, isHighContrast }) {
  const { durable, cache } = context.files;
  const path = getPagePath(sha256);
  if ((await durable.getSize(path)) === null) return null;
  if (!isHighContrast) return durable.getUri(path);

  const variantPath = `high-contrast/${sha256}.png`;
  if ((await cache.getSize(variantPath)) === null) {
    // The variant of a corrupt page would outlive the page's repair.
    if ((await durable.getSha256(path)) !== sha256) return null;
    const palette = await getHighContrastPalette(context.database, revisionId, page);
    const png = await durable.readBytes(path);
    await cache.writeBytes(variantPath, replacePalette(png, decodeBase64(palette)));
  }
  return cache.getUri(variantPath);
}
