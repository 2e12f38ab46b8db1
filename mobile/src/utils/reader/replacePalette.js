// Recolours a palette PNG by replacing its PLTE chunk. The pixels are never decoded.

const SIGNATURE_BYTE_COUNT = 8;
// A chunk is its data length, type, data and CRC.
const CHUNK_OVERHEAD_BYTE_COUNT = 12;
const PLTE_TYPE = 0x504c5445;

/** Returns a copy of `png` with `paletteChunk`, a whole PLTE chunk of the same size, as its own. */
export function replacePalette(png, paletteChunk) {
  const view = new DataView(png.buffer, png.byteOffset, png.byteLength);
  let offset = SIGNATURE_BYTE_COUNT;
  while (offset + paletteChunk.length <= png.length) {
    const chunkByteCount = view.getUint32(offset) + CHUNK_OVERHEAD_BYTE_COUNT;
    if (view.getUint32(offset + 4) === PLTE_TYPE && chunkByteCount === paletteChunk.length) {
      const result = new Uint8Array(png);
      result.set(paletteChunk, offset);
      return result;
    }
    offset += chunkByteCount;
  }
  throw new Error(`png has no PLTE chunk of ${paletteChunk.length} bytes`);
}
