"""Chooses the palette of a page from its histogram, spending colours where errors are visible.

Pixels near a strong edge are anti-aliasing and need few levels, so a page of black text gets four
greys and 2 bits a pixel. Fills, faint rules and photographs keep their colours closely. A general
quantizer spends its palette on the anti-aliasing instead, which costs bytes and time.
"""

import numpy as np
from numpy.typing import NDArray

Colors = NDArray[np.uint8]

# Anti-aliased black text needs no other colours. White is first, so that paper has index 0.
BASE_PALETTE = np.array([[level] * 3 for level in (255, 170, 85, 0)], dtype=np.uint8)

# The palette grows in three steps, up to these sizes.
MAX_SIZE_WITH_FILLS = 96
MAX_SIZE_WITH_EDGES = 160
MAX_SIZE = 256

# Luma and two colour differences. These weigh more, so that thin coloured text keeps its colour.
RGB_TO_LUMA_CHROMA = np.array([[0.299, 0.587, 0.114], [0.9, -0.9, 0], [0.45, 0.45, -0.9]]).T

# Tolerances are distances in that space, where black and white are 255 apart.
EDGE_TOLERANCE = 46
SMOOTH_TOLERANCE = 7
TOLERANCE_GROWTH_FACTOR = 1.25

# A smooth colour this frequent is a fill, which the edge pixels of text on it may use too.
FILL_MIN_PIXEL_COUNT = 500
# A smooth colour rarer than this is stray anti-aliasing, and does not get its own entry.
SMOOTH_MIN_PIXEL_COUNT = 24
# Colours are compared with the palette in batches, because all distances of a photograph are 64 MB.
BATCH_COLOR_COUNT = 4096


def build_palette(
    colors: Colors, pixel_counts: NDArray[np.intp], is_edge: NDArray[np.bool_]
) -> tuple[Colors, NDArray[np.intp]]:
    """Return a palette and the index in it of each of `colors`, which are sorted by frequency."""
    is_smooth = ~is_edge & (pixel_counts >= SMOOTH_MIN_PIXEL_COUNT)
    is_fill = ~is_edge & (pixel_counts >= FILL_MIN_PIXEL_COUNT)

    palette = _extend_palette(BASE_PALETTE, colors[is_fill], SMOOTH_TOLERANCE, MAX_SIZE_WITH_FILLS)
    palette = _extend_palette(palette, colors[~is_smooth], EDGE_TOLERANCE, MAX_SIZE_WITH_EDGES)
    edge_palette_size = len(palette)
    palette = _extend_palette(palette, colors[is_smooth], SMOOTH_TOLERANCE, MAX_SIZE)

    indexes = np.empty(len(colors), dtype=np.intp)
    indexes[is_edge], _ = _find_nearest_entries(colors[is_edge], palette[:edge_palette_size])
    indexes[~is_edge], _ = _find_nearest_entries(colors[~is_edge], palette)
    # The entries of photographs and gradients stand for many colours, and move to their mean.
    palette[edge_palette_size:] = _calculate_means(
        colors, pixel_counts, indexes, range(edge_palette_size, len(palette))
    )
    return palette, indexes


def _calculate_means(
    colors: Colors, pixel_counts: NDArray[np.intp], indexes: NDArray[np.intp], entries: range
) -> NDArray[np.float64]:
    """Return the mean colour of the pixels of each of `entries`, which all have some."""
    totals = np.bincount(indexes, pixel_counts, MAX_SIZE)
    sums = [np.bincount(indexes, pixel_counts * channel, MAX_SIZE) for channel in colors.T]
    return np.rint(np.column_stack(sums)[entries] / totals[entries, np.newaxis])


def _extend_palette(palette: Colors, colors: Colors, tolerance: float, max_size: int) -> Colors:
    """Add the most frequent of `colors` until each is within `tolerance` of an entry.

    The tolerance grows until `max_size` entries are enough.
    """
    _, squared_distances = _find_nearest_entries(colors, palette)
    uncovered_colors = colors[squared_distances > tolerance**2]
    points = _convert_to_luma_chroma(uncovered_colors)
    remaining = np.arange(len(points))
    chosen: list[int] = []
    while len(remaining):
        if len(palette) + len(chosen) == max_size:
            return _extend_palette(palette, colors, tolerance * TOLERANCE_GROWTH_FACTOR, max_size)
        chosen.append(remaining[0])
        differences = points[remaining] - points[remaining[0]]
        remaining = remaining[np.einsum("ij,ij->i", differences, differences) > tolerance**2]
    return np.vstack([palette, uncovered_colors[chosen]])


def _find_nearest_entries(
    colors: Colors, palette: Colors
) -> tuple[NDArray[np.intp], NDArray[np.float32]]:
    """Return the index of the nearest entry to each of `colors`, and its squared distance."""
    indexes = np.empty(len(colors), dtype=np.intp)
    squared_distances = np.empty(len(colors), dtype=np.float32)
    for start in range(0, len(colors), BATCH_COLOR_COUNT):
        batch = slice(start, start + BATCH_COLOR_COUNT)
        distances = _calculate_squared_distances(colors[batch], palette)
        indexes[batch], squared_distances[batch] = distances.argmin(axis=1), distances.min(axis=1)
    return indexes, squared_distances


def _calculate_squared_distances(colors: Colors, palette: Colors) -> NDArray[np.float32]:
    points, entries = _convert_to_luma_chroma(colors), _convert_to_luma_chroma(palette)
    # einsum, because the @ operator starts BLAS threads that then spin on every core.
    distances: NDArray[np.float32] = np.einsum("ik,kj->ij", points, -2 * entries.T.copy())
    distances += (points**2).sum(axis=1, keepdims=True)
    distances += (entries**2).sum(axis=1)
    return distances


def _convert_to_luma_chroma(colors: Colors) -> NDArray[np.float32]:
    """Round to integers, whose sums and products are exact and so equal on every processor."""
    points: NDArray[np.float64] = np.einsum("ik,kj->ij", colors, RGB_TO_LUMA_CHROMA)
    return np.rint(points).astype(np.float32)
