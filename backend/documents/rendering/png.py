"""Writes palette PNGs with PLTE directly after IHDR, so that a device can swap it in place."""

import io
import struct
import zlib

import numpy as np
from numpy.typing import NDArray
from PIL import Image

SIGNATURE = b"\x89PNG\r\n\x1a\n"
PALETTE_COLOR_TYPE = 3
# Level 6 saves 4% of the bytes and takes much longer.
COMPRESSION_LEVEL = 4
# By bit depth. A little-endian group of 8 / depth indexes, multiplied by this, has the indexes side
# by side in its highest byte.
PACKING_MULTIPLIERS = {2: 0x40100401, 4: 0x1001, 8: 1}


def encode_png(indexes: NDArray[np.uint8], palette: NDArray[np.uint8]) -> bytes:
    """Encode at the smallest bit depth that holds `palette`."""
    height, width = indexes.shape
    bit_depth = min(depth for depth in PACKING_MULTIPLIERS if len(palette) <= 1 << depth)
    header = struct.pack(">IIBBBBB", width, height, bit_depth, PALETTE_COLOR_TYPE, 0, 0, 0)
    return (
        SIGNATURE
        + _encode_chunk(b"IHDR", header)
        + encode_palette_chunk(palette)
        + _encode_data_chunks(_pack_rows(indexes, bit_depth))
    )


def encode_palette_chunk(palette: NDArray[np.uint8]) -> bytes:
    return _encode_chunk(b"PLTE", palette.tobytes())


def _encode_chunk(chunk_type: bytes, data: bytes) -> bytes:
    body = chunk_type + data
    return struct.pack(">I", len(data)) + body + struct.pack(">I", zlib.crc32(body))


def _pack_rows(indexes: NDArray[np.uint8], bit_depth: int) -> NDArray[np.uint8]:
    """Pack with NumPy, because Pillow's own packing takes longer than the compression."""
    group_size = 8 // bit_depth
    padded = np.pad(indexes, ((0, 0), (0, -indexes.shape[1] % group_size)))
    groups = padded.view(f"<u{group_size}")
    groups *= PACKING_MULTIPLIERS[bit_depth]
    groups >>= 8 * (group_size - 1)
    return groups.astype(np.uint8)


def _encode_data_chunks(rows: NDArray[np.uint8]) -> bytes:
    """Return the IDAT and IEND chunks, compressed by Pillow's zlib-ng.

    PNG filters and compresses bytes, so packed rows have the same chunks as an 8-bit image of them.
    """
    image = Image.fromarray(rows)
    image.putpalette(bytes(3 * 256))
    output = io.BytesIO()
    image.save(output, "PNG", compress_level=COMPRESSION_LEVEL)
    png = output.getvalue()
    length_field_size = 4
    return png[png.index(b"IDAT") - length_field_size :]
