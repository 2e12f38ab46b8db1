// Builds a rendered revision as the server stores it: a manifest, page images and text ranges.
import { createHash } from "node:crypto";

import { createPageText } from "./pageText";

const PAGES_PER_TEXT_RANGE = 2;

// A palette PNG of one white pixel, and the PLTE chunk that makes it black.
const PNG = Buffer.from(
  "iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAMAAAAoyzS7AAAAA1BMVEX///+nxBvIAAAACklEQVR4nGNgAAAAAgABSK+kcQAAAABJRU5ErkJggg==",
  "base64",
);
const HIGH_CONTRAST_PALETTE = "AAAAA1BMVEUAAACnej3a";

export function calculateSha256(bytes) {
  return createHash("sha256").update(bytes).digest("hex");
}

const describeBytes = (bytes) => ({ sha256: calculateSha256(bytes), byteCount: bytes.length });

/**
 * @param {(string | object)[]} pages Each page's text, or `{ text, label, headingLines, links }`.
 *   Pages with the same text have the same image.
 */
export function createRevisionContent(pages, outline = [], rangePageCount = PAGES_PER_TEXT_RANGE) {
  const imageBySha256 = new Map();
  const pageTexts = [];
  const manifestPages = pages.map((source, index) => {
    const page = index + 1;
    const {
      text,
      label = String(page),
      width = 1555,
      height = 2200,
      isBlank = false,
      ...textFields
    } = typeof source === "string" ? { text: source } : source;
    const image = Buffer.concat([PNG, Buffer.from(text)]);
    imageBySha256.set(calculateSha256(image), image);
    pageTexts.push(createPageText(text, { page, ...textFields }));
    return {
      page,
      label,
      width,
      height,
      ...describeBytes(image),
      highContrastPalette: HIGH_CONTRAST_PALETTE,
      hasText: text !== "",
      isBlank,
    };
  });

  const textByFirstPage = new Map();
  const textRanges = [];
  for (let index = 0; index < pages.length; index += rangePageCount) {
    const rangePages = pageTexts.slice(index, index + rangePageCount);
    const bytes = Buffer.from(JSON.stringify({ pages: rangePages }));
    textByFirstPage.set(index + 1, bytes);
    textRanges.push({
      firstPage: index + 1,
      lastPage: index + rangePages.length,
      ...describeBytes(bytes),
    });
  }

  const manifest = {
    formatVersion: 1,
    pageCount: pages.length,
    outline,
    textRanges,
    pages: manifestPages,
  };
  const files = [...imageBySha256.values(), ...textByFirstPage.values()];
  return { manifest, imageBySha256, textByFirstPage, byteCount: Buffer.concat(files).length };
}
