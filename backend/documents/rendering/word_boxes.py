"""Measures words, and splits those that PDFium joined across a gap.

PDFium inserts no space where character spacing makes the gap, as it does between some table cells,
so the cells "0" and "3" arrive as "03". Boxes here are (left, bottom, right, top) in user space,
and each test covers both axes because text runs along either.
"""

from itertools import pairwise

import numpy as np
from numpy.typing import NDArray

from .text_layer import TextLayer

Span = tuple[int, int]
UserBoxes = NDArray[np.float32]

# Fractions of the line height.
TYPICAL_CHARACTER_WIDTH = 0.5
MAX_EXCESS_WIDTH = 0.25
MAX_GAP_WITHIN_WORD = 0.5


def measure_words(layer: TextLayer, spans: list[Span]) -> tuple[list[Span], UserBoxes]:
    """Return the character spans of the words, after splitting, and the box of each."""
    # Reading every character's box is slow, so only words that look too wide are examined.
    first, last = _read_end_boxes(layer, spans)
    boxes = _join_boxes(first, last)
    character_sizes = np.maximum(_calculate_sizes(first), _calculate_sizes(last))
    line_heights = character_sizes[:, ::-1]
    character_widths = np.maximum(character_sizes, line_heights * TYPICAL_CHARACTER_WIDTH)
    max_widths = np.diff(np.reshape(spans, (-1, 2))) * character_widths
    is_too_wide = _calculate_sizes(boxes) > max_widths + line_heights * MAX_EXCESS_WIDTH

    split_spans = list(spans)
    for index in np.flatnonzero(is_too_wide.any(axis=1))[::-1]:
        split_spans[index : index + 1] = _split_at_gaps(layer, *spans[index])
    if len(split_spans) > len(spans):
        boxes = _join_boxes(*_read_end_boxes(layer, split_spans))
    return split_spans, boxes


def _split_at_gaps(layer: TextLayer, start: int, end: int) -> list[Span]:
    boxes = layer.read_boxes(range(start, end))
    line_heights = _calculate_sizes(boxes).max(axis=0)[::-1]
    gaps = np.maximum(boxes[:-1], boxes[1:])[:, :2] - np.minimum(boxes[:-1], boxes[1:])[:, 2:]
    is_gap = (gaps > line_heights * MAX_GAP_WITHIN_WORD).any(axis=1)
    return list(pairwise([start, *(np.flatnonzero(is_gap) + start + 1).tolist(), end]))


def _read_end_boxes(layer: TextLayer, spans: list[Span]) -> tuple[UserBoxes, UserBoxes]:
    first = layer.read_boxes([start for start, _ in spans])
    return first, layer.read_boxes([end - 1 for _, end in spans])


def _join_boxes(first: UserBoxes, last: UserBoxes) -> UserBoxes:
    return np.hstack([np.minimum(first, last)[:, :2], np.maximum(first, last)[:, 2:]])


def _calculate_sizes(boxes: UserBoxes) -> NDArray[np.float32]:
    return boxes[:, 2:] - boxes[:, :2]
