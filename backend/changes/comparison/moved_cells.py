"""Finds a table's values that moved into an empty column, which leaves the word order as it is."""

import re

import numpy as np
from numpy.typing import NDArray

from .alignment import Hunk
from .body_text import BodyText
from .pages import BOTTOM, LEFT, RIGHT, TOP
from .running_lines import CELL_GAP_WIDTH

# Distances are fractions of the page.
MAX_UNMOVED_DISTANCE = 0.005
MAX_ROW_DISTANCE = 0.1
NEIGHBOR_CELL_COUNT = 30
# A number, or a mark such as "X" or "OFF". A longer word moves when a heading is centred.
VALUE = re.compile(r".*\d.*|.{1,3}")

Boxes = NDArray[np.float64]


def find_moved_cells(hunks: list[Hunk], old: BodyText, new: BodyText) -> list[Hunk]:
    """Return a hunk for each value that left one column for another.

    Both columns must hold a nearby cell that did not move, so a resized table is not a change.
    """
    old_indexes = _list_equal_tokens(old, [hunk.old for hunk in hunks])
    new_indexes = _list_equal_tokens(new, [hunk.new for hunk in hunks])
    old_boxes, new_boxes = _list_token_boxes(old), _list_token_boxes(new)
    is_cell = _mark_cell_starts(old_boxes)[old_indexes] & _mark_cell_starts(new_boxes)[new_indexes]
    old_indexes, new_indexes = old_indexes[is_cell], new_indexes[is_cell]
    old_cells, new_cells = old_boxes[old_indexes], new_boxes[new_indexes]
    is_unmoved = abs(new_cells[:, LEFT] - old_cells[:, LEFT]) <= MAX_UNMOVED_DISTANCE

    moved = []
    for index in np.flatnonzero(~_overlap_horizontally(old_cells, new_cells)).tolist():
        window = slice(max(index - NEIGHBOR_CELL_COUNT, 0), index + NEIGHBOR_CELL_COUNT)
        is_near = abs(new_cells[window, TOP] - new_cells[index, TOP]) <= MAX_ROW_DISTANCE
        columns = new_cells[window][is_unmoved[window] & is_near]
        old_index, new_index = int(old_indexes[index]), int(new_indexes[index])
        if VALUE.fullmatch(new.keys[new_index]) and all(
            _overlap_horizontally(columns, cells[index : index + 1]).any()
            for cells in (old_cells, new_cells)
        ):
            moved.append(Hunk(range(old_index, old_index + 1), range(new_index, new_index + 1)))
    return moved


def _list_equal_tokens(text: BodyText, changed_ranges: list[range]) -> NDArray[np.intp]:
    is_equal = np.ones(len(text.keys), dtype=bool)
    for tokens in changed_ranges:
        is_equal[tokens.start : tokens.stop] = False
    return np.flatnonzero(is_equal)


def _list_token_boxes(text: BodyText) -> Boxes:
    token_ranges = [text.get_page_tokens(page) for page in text.pages]
    return np.concatenate(
        [
            page.boxes[text.word_indexes[tokens.start : tokens.stop]]
            for page, tokens in zip(text.pages, token_ranges, strict=True)
        ]
    )


def _mark_cell_starts(boxes: Boxes) -> NDArray[np.bool_]:
    """Mark each token that a wide gap separates from the previous token of its row."""
    previous = np.roll(boxes, 1, axis=0)
    middles = (boxes[:, TOP] + boxes[:, BOTTOM]) / 2
    is_same_row = (previous[:, TOP] < middles) & (middles < previous[:, BOTTOM])
    return is_same_row & (boxes[:, LEFT] - previous[:, RIGHT] > CELL_GAP_WIDTH)


def _overlap_horizontally(first: Boxes, second: Boxes) -> NDArray[np.bool_]:
    return (first[:, LEFT] <= second[:, RIGHT]) & (second[:, LEFT] <= first[:, RIGHT])
