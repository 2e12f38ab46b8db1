"""Cuts the figures out of a page image, and tells whether two figures look the same."""

from dataclasses import dataclass
from io import BytesIO

import numpy as np
from numpy.typing import NDArray
from PIL import Image, ImageFilter

from .pages import Page

REDUCTION_FACTOR = 4
# Lengths are in pixels of the reduced image, whose long edge is about 550.
WORD_PADDING = 2
RUNNING_LINE_PADDING = 5
MIN_FIGURE_LENGTH = 10
# Larger than the above, so that a figure near the limit always finds its equal.
MIN_REPORTED_LENGTH = 14
MAX_INNER_GAP = 4
MAX_SIZE_DIFFERENCE = 2
MAX_ASPECT_DIFFERENCE = 0.04
MAX_PAPER_DARKNESS = 24
MIN_COLOR_DIFFERENCE = 28
MIN_DIFFERING_PIXEL_COUNT = 6
# A figure that was scaled or scanned again never has the same pixels.
MAX_RESAMPLED_DIFFERENCE = 0.02
# Words cover at least this fraction of a table or of a boxed warning.
MIN_FRAME_TEXT_COVERAGE = 0.2

Pixels = NDArray[np.uint8]


@dataclass(frozen=True, eq=False)
class Figure:
    """A band of the page with ink that is not text. `bounds` are its top and bottom."""

    bounds: tuple[float, float]
    pixels: Pixels
    text_mask: NDArray[np.bool_]
    is_scan: bool

    @property
    def is_small(self) -> bool:
        return min(self.text_mask.shape) < MIN_REPORTED_LENGTH

    @property
    def is_text_frame(self) -> bool:
        return bool(self.text_mask.mean() >= MIN_FRAME_TEXT_COVERAGE)


def extract_figures(page: Page, png: bytes) -> list[Figure]:
    pixels = _decode_reduced(png)
    height, width = pixels.shape[:2]
    text_mask = np.zeros((height, width), dtype=np.bool_)
    padding = np.array([-1, -1, 1, 1]) * WORD_PADDING
    word_boxes = (page.boxes * [width, height, width, height] + padding).round().clip(0)
    for left, top, right, bottom in word_boxes.astype(int).tolist():
        text_mask[top:bottom, left:right] = True

    darkest = np.minimum.reduce([pixels[..., channel] for channel in range(pixels.shape[2])])
    ink = (darkest < 255 - MAX_PAPER_DARKNESS) & ~text_mask
    for line in page.running_lines:
        if line.top < 0.5:
            ink[: round(line.bottom * height) + RUNNING_LINE_PADDING] = False
        else:
            ink[round(line.top * height) - RUNNING_LINE_PADDING :] = False

    rows = ink.any(axis=1).nonzero()[0]
    figures = []
    for band in np.split(rows, (np.diff(rows) > MAX_INNER_GAP).nonzero()[0] + 1):
        if len(band) < MIN_FIGURE_LENGTH:
            continue
        top, bottom = int(band[0]), int(band[-1]) + 1
        columns = ink[top:bottom].any(axis=0).nonzero()[0]
        if len(columns) >= MIN_FIGURE_LENGTH:
            area = np.s_[top:bottom, columns[0] : columns[-1] + 1]
            bounds = round(top / height, 4), round(bottom / height, 4)
            figures.append(Figure(bounds, pixels[area], text_mask[area], page.is_ocr))
    return figures


def is_same_figure(old: Figure, new: Figure) -> bool:
    """Compare the pixels that are text in neither, allowing a shift of one pixel."""
    if np.array_equal(old.pixels, new.pixels):
        return True
    old_size, new_size = np.array(old.text_mask.shape), np.array(new.text_mask.shape)
    is_scaled = np.abs(old_size - new_size).max() > MAX_SIZE_DIFFERENCE
    height_scale, width_scale = old_size / new_size
    if is_scaled and abs(height_scale / width_scale - 1) > MAX_ASPECT_DIFFERENCE:
        return False
    size = np.minimum(old_size, new_size)
    old_pixels, new_pixels = (
        _resize_pixels(_blur_pixels(figure.pixels), size) for figure in (old, new)
    )
    differs = _find_unmatched_pixels(old_pixels, new_pixels)
    differs |= _find_unmatched_pixels(new_pixels, old_pixels)
    for figure in (old, new):
        differs &= (
            _resize_pixels(figure.text_mask[..., None].astype(np.uint8) * 255, size)[..., 0] == 0
        )
    if is_scaled or old.is_scan or new.is_scan:
        return bool(differs.mean() <= MAX_RESAMPLED_DIFFERENCE)
    return bool(differs.sum() < MIN_DIFFERING_PIXEL_COUNT)


def _decode_reduced(png: bytes) -> Pixels:
    """Return rows, columns and channels. A page with only greys gets one channel, for speed."""
    with Image.open(BytesIO(png)) as image:
        palette = np.array(image.getpalette()).reshape(-1, 3)
        is_grey = np.ptp(palette, axis=1).max() == 0
        reduced = image.convert("L" if is_grey else "RGB").reduce(REDUCTION_FACTOR)
    return np.atleast_3d(np.asarray(reduced))


def _blur_pixels(pixels: Pixels) -> Pixels:
    """Make a thin line equally dark whether it lies on one row of pixels or between two."""
    padded = np.pad(pixels, ((1, 1), (1, 1), (0, 0)), constant_values=255)
    blurred = _create_image(padded).filter(ImageFilter.BoxBlur(1))
    return np.atleast_3d(np.asarray(blurred))[1:-1, 1:-1]


def _create_image(pixels: Pixels) -> Image.Image:
    return Image.fromarray(pixels[..., 0] if pixels.shape[2] == 1 else pixels)


def _resize_pixels(pixels: Pixels, size: NDArray[np.int_]) -> NDArray[np.int16]:
    resized = _create_image(pixels).resize((int(size[1]), int(size[0])), Image.Resampling.BILINEAR)
    return np.atleast_3d(np.asarray(resized)).astype(np.int16)


def _find_unmatched_pixels(
    pixels: NDArray[np.int16], other: NDArray[np.int16]
) -> NDArray[np.bool_]:
    """Mark the `pixels` whose colour is outside the range of the 3 by 3 pixels of `other` there."""
    height, width = other.shape[:2]
    padded = np.pad(other, ((1, 1), (1, 1), (0, 0)), constant_values=255)
    shifted = [padded[y : y + height, x : x + width] for y in range(3) for x in range(3)]
    distance = np.maximum(np.minimum.reduce(shifted) - pixels, pixels - np.maximum.reduce(shifted))
    return np.asarray((distance > MIN_COLOR_DIFFERENCE).any(axis=2))
