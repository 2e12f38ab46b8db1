"""Applies a publisher's corrections to a list of page labels or to an outline."""

import re
from collections.abc import Iterable
from itertools import pairwise
from typing import NamedTuple

from documents.rendering.formats import OutlineEntry
from documents.rendering.page_numbers import parse_page_number

# The last number of a label counts up: "GEN 1-9", "A9", "App ix".
LABEL_PATTERN = re.compile(r"(.*?)(\d{1,5}|(?<![^ .-])(?:[ivxlc]+|[IVXLC]+))", re.ASCII)


class LabelRange(NamedTuple):
    """Labels count up from `first_label` until the first page of the next range."""

    first_page: int
    first_label: str


def advance_label(label: str, page_count: int) -> str:
    """Return the label `page_count` pages after `label`. One that ends in no number repeats."""
    match = LABEL_PATTERN.fullmatch(label)
    number = match and parse_page_number(match[2])
    return f"{match[1]}{number.add_pages(page_count)}" if match and number else label


def group_label_ranges(labels: list[str]) -> list[LabelRange]:
    ranges: list[LabelRange] = []
    for page, label in enumerate(labels, 1):
        last = ranges[-1] if ranges else None
        if last is None or label != advance_label(last.first_label, page - last.first_page):
            ranges.append(LabelRange(page, label))
    return ranges


def expand_label_ranges(ranges: Iterable[LabelRange], *, page_count: int) -> list[str]:
    """Pages before the first range get their page number."""
    first_labels = {1: "1"} | dict(ranges)
    return [
        advance_label(first_labels[first_page], offset)
        for first_page, next_page in pairwise([*sorted(first_labels), page_count + 1])
        for offset in range(next_page - first_page)
    ]


def insert_outline_entries(
    outline: list[OutlineEntry], new_entries: Iterable[OutlineEntry]
) -> list[OutlineEntry]:
    """Insert each entry at its position in the document. `outline` keeps its own order."""
    entries = list(outline)
    for new_entry in new_entries:
        position = (new_entry["page"], new_entry["top"])
        later_indexes = (
            index for index, entry in enumerate(entries) if (entry["page"], entry["top"]) > position
        )
        entries.insert(next(later_indexes, len(entries)), new_entry)
    return entries


def close_level_gaps(outline: list[OutlineEntry]) -> list[OutlineEntry]:
    """Raise the entries whose parent was removed, so that none skips a level."""
    entries: list[OutlineEntry] = []
    ancestor_levels: list[int] = []
    for entry in outline:
        ancestor_levels = [level for level in ancestor_levels if level < entry["level"]]
        entries.append({**entry, "level": len(ancestor_levels)})
        ancestor_levels.append(entry["level"])
    return entries
