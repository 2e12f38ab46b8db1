"""Converts the pixels of a page to palette indexes.

Each pixel falls into one histogram bin: its colour at 5 bits a channel, and whether it is near a
strong edge. palette.py then assigns a palette entry to each bin. Most of a page is background, so
only the other pixels, the ink, are examined.
"""

import math
from typing import NamedTuple

import numpy as np
from numpy.typing import NDArray

from .palette import build_palette

# The bits of a bin are ERRRRRGGGGGBBBBB, where E is set near an edge.
EDGE_BIT = 1 << 15
BIN_COUNT = 1 << 16
CHANNEL_SHIFTS = np.array([10, 5, 0])
# The 8-bit value of each 5-bit level: its centre, except that pure colours stay pure.
CHANNEL_VALUES = np.array([0, *range(12, 252, 8), 255], dtype=np.uint8)

# A pixel is near an edge when the green channel varies by this many levels close to it.
EDGE_MIN_CONTRAST = 14
BAND_HEIGHT = 4
BACKGROUND_SAMPLE_STEP = 31
# Temporary arrays of this size stay in the processor's cache, and bound the memory in use.
# An offset within a chunk fits in 16 bits.
CHUNK_PIXEL_COUNT = 1 << 16


class InkChunk(NamedTuple):
    """The ink within `span` of the flattened page. `offsets` count from the start of `span`."""

    span: slice
    offsets: NDArray[np.uint16]
    bins: NDArray[np.uint16]


def quantize_pixels(pixels: NDArray[np.uint32]) -> tuple[NDArray[np.uint8], NDArray[np.uint8]]:
    """Return the palette index of each 0xFFRRGGBB pixel, and the palette as rows of RGB."""
    background = _find_background(pixels)
    background_bin = _calculate_color_bins(background)
    chunks = _extract_ink(pixels.ravel(), background)
    shape, pixel_count = pixels.shape, pixels.size
    # This frees up to 64 MB, provided that the caller keeps no reference.
    del pixels
    is_edge = _find_edges(chunks, background_bin, shape).ravel()

    pixel_counts = np.zeros(BIN_COUNT, dtype=np.intp)
    for span, offsets, bins in chunks:
        bins |= is_edge[span].take(offsets) * np.uint16(EDGE_BIT)
        np.add.at(pixel_counts, bins, 1)
    pixel_counts[background_bin] += pixel_count - pixel_counts.sum()

    palette, bin_indexes = _assign_palette(pixel_counts)
    indexes = np.full(pixel_count, bin_indexes[background_bin].item(), dtype=np.uint8)
    for span, offsets, bins in chunks:
        indexes[span][offsets] = bin_indexes.take(bins)
    return indexes.reshape(shape), palette


def _find_background(pixels: NDArray[np.uint32]) -> NDArray[np.uint32]:
    """Return the most frequent colour of a sparse sample, as an array of one pixel."""
    sample = pixels[::BACKGROUND_SAMPLE_STEP, ::BACKGROUND_SAMPLE_STEP]
    colors, counts = np.unique(sample, return_counts=True)
    return colors[[counts.argmax()]]


def _extract_ink(pixels: NDArray[np.uint32], background: NDArray[np.uint32]) -> list[InkChunk]:
    chunks = []
    for start in range(0, len(pixels), CHUNK_PIXEL_COUNT):
        span = slice(start, start + CHUNK_PIXEL_COUNT)
        offsets = np.flatnonzero(pixels[span] != background)
        bins = _calculate_color_bins(pixels[span].take(offsets))
        chunks.append(InkChunk(span, offsets.astype(np.uint16), bins))
    return chunks


def _find_edges(
    chunks: list[InkChunk], background_bin: NDArray[np.uint16], shape: tuple[int, ...]
) -> NDArray[np.bool_]:
    """Return whether each pixel is near a strong edge. Rows are padded to whole bands."""
    height, width = shape
    padded_size = math.ceil(height / BAND_HEIGHT) * BAND_HEIGHT * width
    green = np.full(padded_size, _extract_green(background_bin).item(), dtype=np.uint8)
    for span, offsets, bins in chunks:
        green[span][offsets] = _extract_green(bins)
    bands = green.reshape(-1, BAND_HEIGHT, width)
    contrast = _filter_bands(bands, np.maximum) - _filter_bands(bands, np.minimum)
    return (contrast >= EDGE_MIN_CONTRAST).repeat(BAND_HEIGHT, axis=0)


def _filter_bands(bands: NDArray[np.uint8], operation: np.ufunc) -> NDArray[np.uint8]:
    """Reduce each band of rows with the bands above and below it, and 3 columns on each side."""
    values: NDArray[np.uint8] = np.pad(operation.reduce(bands, axis=1), ((1, 1), (3, 3)), "edge")
    values = operation(operation(values[:-2], values[1:-1]), values[2:])
    # Each step widens the window by its distance: to 2, 4 and 7 columns.
    for distance in (1, 2, 3):
        values = operation(values[:, :-distance], values[:, distance:])
    return values


def _assign_palette(pixel_counts: NDArray[np.intp]) -> tuple[NDArray[np.uint8], NDArray[np.uint8]]:
    """Return the palette, and the palette index of each bin."""
    used_bins = np.flatnonzero(pixel_counts > 0)
    used_bins = used_bins[np.argsort(-pixel_counts[used_bins], kind="stable")]
    colors = CHANNEL_VALUES[used_bins[:, np.newaxis] >> CHANNEL_SHIFTS & 0x1F]
    palette, indexes = build_palette(colors, pixel_counts[used_bins], used_bins >= EDGE_BIT)
    bin_indexes = np.zeros(BIN_COUNT, dtype=np.uint8)
    bin_indexes[used_bins] = indexes
    return palette, bin_indexes


def _calculate_color_bins(pixels: NDArray[np.uint32]) -> NDArray[np.uint16]:
    bins = (pixels >> 9 & 0x7C00) | (pixels >> 6 & 0x03E0) | (pixels >> 3 & 0x001F)
    return bins.astype(np.uint16)


def _extract_green(bins: NDArray[np.uint16]) -> NDArray[np.uint8]:
    return (bins >> 5 & 0x1F).astype(np.uint8)
