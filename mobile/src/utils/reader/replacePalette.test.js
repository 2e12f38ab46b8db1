import { crc32 } from "node:zlib";

import * as fc from "fast-check";

import { replacePalette } from "@/utils/reader/replacePalette";

const SIGNATURE = Buffer.from("89504e470d0a1a0a", "hex");

function encodeUint32(value) {
  const bytes = Buffer.alloc(4);
  bytes.writeUInt32BE(value);
  return bytes;
}

function buildChunk(type, data) {
  const body = Buffer.concat([Buffer.from(type), data]);
  return Buffer.concat([encodeUint32(data.length), body, encodeUint32(crc32(body))]);
}

/** A text chunk that embeds a palette chunk comes first, which a byte search would match. */
function buildPng({ leadingData, palette, decoyPalette, pixels }) {
  return Buffer.concat([
    SIGNATURE,
    buildChunk("IHDR", Buffer.alloc(13)),
    ...leadingData.map((data) => buildChunk("tEXt", data)),
    buildChunk("tEXt", buildChunk("PLTE", decoyPalette)),
    buildChunk("PLTE", palette),
    buildChunk("IDAT", pixels),
    buildChunk("IEND", Buffer.alloc(0)),
  ]);
}

const images = fc.integer({ min: 1, max: 256 }).chain((colorCount) => {
  const palettes = fc.uint8Array({ minLength: colorCount * 3, maxLength: colorCount * 3 });
  return fc.record({
    leadingData: fc.array(fc.uint8Array(), { maxLength: 3 }),
    palette: palettes,
    decoyPalette: palettes,
    newPalette: palettes,
    pixels: fc.uint8Array(),
  });
});

function assertForAllImages(predicate) {
  fc.assert(fc.property(images, predicate), { seed: 1, numRuns: 50 });
}

test("replacePalette returns the PNG that the new palette would have encoded", () => {
  assertForAllImages((image) => {
    const result = replacePalette(buildPng(image), buildChunk("PLTE", image.newPalette));

    return buildPng({ ...image, palette: image.newPalette }).equals(result);
  });
});

test("replacePalette leaves its input unchanged", () => {
  assertForAllImages((image) => {
    const png = buildPng(image);

    replacePalette(png, buildChunk("PLTE", image.newPalette));

    return png.equals(buildPng(image));
  });
});

test("replacePalette refuses a palette of another size", () => {
  assertForAllImages((image) => {
    const longerChunk = buildChunk("PLTE", Buffer.alloc(image.palette.length + 3));

    expect(() => replacePalette(buildPng(image), longerChunk)).toThrow("no PLTE chunk");
  });
});
