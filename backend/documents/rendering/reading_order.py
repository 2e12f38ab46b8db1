"""Moves headers, footers and other full-width parts of a page to their position in reading order.

Authoring tools write the body of a page in reading order, one column or table row after another,
but often write a footer first or a title last. Sorting by position alone would interleave columns
or split table rows, so only parts that are independent of the rest are moved.
"""

import numpy as np
from numpy.typing import NDArray


def sort_lines(tops: NDArray[np.float64], bottoms: NDArray[np.float64]) -> list[int]:
    """Return the indexes of lines, given in content order, in reading order."""
    indexes = np.arange(len(tops))
    # A band is a set of lines that no horizontal gap across the page separates.
    bands = _group_overlapping_intervals(tops, bottoms)
    first_indexes = _reduce_groups(np.minimum, bands, indexes)
    last_indexes = _reduce_groups(np.maximum, bands, indexes)
    # Bands whose lines alternate in the content, as those of columns do, form one section.
    sections = _group_overlapping_intervals(first_indexes, last_indexes)
    section_tops = _reduce_groups(np.minimum, sections, tops)
    section_bottoms = _reduce_groups(np.maximum, sections, bottoms)
    # A section that lies within another has no clear position, and keeps its content order.
    ranks = _group_overlapping_intervals(section_tops, section_bottoms)
    order: list[int] = np.argsort(ranks, kind="stable").tolist()
    return order


def _group_overlapping_intervals(
    starts: NDArray[np.number], ends: NDArray[np.number]
) -> NDArray[np.intp]:
    """Number the intervals in ascending order, with one number for those that overlap."""
    order = np.argsort(starts, kind="stable")
    is_after_gap = starts[order][1:] > np.maximum.accumulate(ends[order])[:-1]
    groups = np.zeros(len(starts), dtype=np.intp)
    groups[order[1:]] = is_after_gap.cumsum()
    return groups


def _reduce_groups(
    operation: np.ufunc, groups: NDArray[np.intp], values: NDArray[np.number]
) -> NDArray[np.number]:
    """Return, for each of `values`, the minimum or maximum within its group."""
    results = np.empty_like(values)
    results[groups] = values
    operation.at(results, groups, values)
    return results[groups]
