"""Collects what each page contributes to derived page labels and a derived outline.

Pages are rendered in separate tasks, so these few facts travel in the summary of their range.
"""

import re
from itertools import pairwise

import numpy as np

from .formats import HeadingLine, PageLandmarks, PrintedNumber
from .headings import find_body_style
from .page_numbers import INSERTED_PAGE_PATTERN, PageNumber, normalize_dashes, parse_page_number
from .words import Line

# Fractions of the page height. The first and the last row count as a margin from further in.
MARGIN_HEIGHT = 0.12
OUTERMOST_ROW_MARGIN_HEIGHT = 0.22
ROW_TOLERANCE = 0.008
MAX_NUMBER_COUNT = 40

# A number after one of these words counts something other than pages.
COUNTER_WORD_PATTERN = re.compile(
    r"(fig|figure|table|tbl|chapter|section|part|step|task|appendix|rev|revision|issue)[.:]?",
    re.IGNORECASE,
)
SPACED_NUMBER_PATTERN = re.compile(r"(?<!\S)([A-Z]|\d{1,3}) ?- ?(?=\d)")
PAGE_TOTAL_PATTERN = re.compile(r"^([^/]+)/\d+$")
NUMBERED_TITLE_PATTERN = re.compile(r"(\w+ ){0,2}[A-Z]{0,4}[.-]?\d+\b")
# "Chapter 3", "Part IV" or "3", whose title follows on the next line.
BARE_NUMBER_TITLE_PATTERN = re.compile(r"(\w+ )?(\d+|[IVX]+|[A-Z])[.:]?")

MIN_CONTENTS_ENTRY_COUNT = 6
MIN_CONTENTS_ENTRY_SHARE = 0.4
MIN_ASCENDING_SHARE = 0.8
# Multiples of the line height.
MAX_TITLE_LINE_GAP = 1.5
MAX_WORD_GAP = 2


def collect_landmarks(lines: list[Line], heading_indexes: list[int]) -> PageLandmarks:
    return {
        "bodySize": find_body_style(lines).size if lines else 0,
        "wordCount": sum(len(line.words) for line in lines),
        "isContents": _is_contents_page(lines),
        "numbers": _collect_numbers(lines),
        "headings": _collect_headings(lines, heading_indexes),
    }


def _collect_numbers(lines: list[Line]) -> list[PrintedNumber]:
    """Return the words of the header and footer that could be a page number, outermost first."""
    centers = [(line.boxes[1] + line.boxes[3]) / 2 for line in lines]
    first, last = min(centers, default=0), max(centers, default=1)
    numbers: list[PrintedNumber] = []
    for line, center in zip(lines, centers, strict=True):
        is_outermost = min(center - first, last - center) < ROW_TOLERANCE
        margin_height = OUTERMOST_ROW_MARGIN_HEIGHT if is_outermost else MARGIN_HEIGHT
        if min(center, 1 - center) < margin_height and not line.has_leader:
            numbers += [{"text": text, "y": round(center, 3)} for text in _find_numbers(line)]
    return sorted(numbers, key=lambda number: -abs(number["y"] - 0.5))[:MAX_NUMBER_COUNT]


def _find_numbers(line: Line) -> list[str]:
    words = SPACED_NUMBER_PATTERN.sub(r"\1-", normalize_dashes(" ".join(line.words))).split()
    texts = [
        PAGE_TOTAL_PATTERN.sub(r"\1", word.strip("-()[]|"))
        for previous_word, word in pairwise(["", *words])
        if not COUNTER_WORD_PATTERN.fullmatch(previous_word)
    ]
    return [
        text for text in texts if parse_page_number(text) or INSERTED_PAGE_PATTERN.fullmatch(text)
    ]


def _is_contents_page(lines: list[Line]) -> bool:
    """Many lines end in a page number. Those ascend, unlike the values of a table."""
    numbers = [number for line in lines if (number := _read_page_reference(line))]
    if len(numbers) < max(MIN_CONTENTS_ENTRY_COUNT, len(lines) * MIN_CONTENTS_ENTRY_SHARE):
        return False
    ascending_count = sum(
        previous.value <= number.value or previous.prefix != number.prefix
        for previous, number in pairwise(numbers)
    )
    return ascending_count >= (len(numbers) - 1) * MIN_ASCENDING_SHARE


def _read_page_reference(line: Line) -> PageNumber | None:
    if len(line.words) == 1:
        return None
    _, _, previous_right, _, left, top, _, bottom = line.boxes[-8:]
    is_set_apart = line.has_leader or left - previous_right > (bottom - top) * MAX_WORD_GAP
    return parse_page_number(normalize_dashes(line.words[-1])) if is_set_apart else None


def _collect_headings(lines: list[Line], heading_indexes: list[int]) -> list[HeadingLine]:
    """Return the heading lines, and titles such as "5.1 Scope." that share a line with the body."""
    indexes = {index for index in heading_indexes if not _is_table_row(lines, index)}
    headings: list[HeadingLine] = []
    for index, line in enumerate(lines):
        is_run_in = line.run_in_word_count > 0 and not line.style.is_bold and not line.has_leader
        if index not in indexes and not is_run_in:
            continue
        words = line.words if index in indexes else line.words[: line.run_in_word_count]
        headings.append(
            {
                "text": " ".join(words),
                "top": line.boxes[1],
                "size": line.style.size,
                "isBold": line.style.is_bold or is_run_in,
                "isContinuation": {index - 1, index} <= indexes
                and _continues_title(lines[index - 1], line),
            }
        )
    return headings


def _continues_title(previous: Line, line: Line) -> bool:
    if NUMBERED_TITLE_PATTERN.match(" ".join(line.words)) or line.boxes[1] < previous.boxes[1]:
        return False
    if BARE_NUMBER_TITLE_PATTERN.fullmatch(" ".join(previous.words)):
        return line.style.size >= previous.style.size
    gap, height = line.boxes[1] - previous.boxes[3], line.boxes[3] - line.boxes[1]
    return line.style == previous.style and gap < height * MAX_TITLE_LINE_GAP


def _is_table_row(lines: list[Line], index: int) -> bool:
    """A row has wide gaps between its cells, or a neighbouring cell in the same style."""
    line = lines[index]
    boxes = np.reshape(line.boxes, (-1, 4))
    _, top, _, bottom = boxes[0]
    # The gap after the first word can be a tab between a number and its title.
    gaps = (boxes[1:, 0] - boxes[:-1, 2])[1 if any(map(str.isdigit, line.words[0])) else 0 :]
    if (gaps > (bottom - top) * MAX_WORD_GAP).any():
        return True
    neighbors = lines[max(0, index - 2) : index] + lines[index + 1 : index + 3]
    return any(
        other.style == line.style
        and other.boxes[1] < bottom - (bottom - top) / 2 < other.boxes[3]
        and any(map(str.isalpha, other.words[0]))
        for other in neighbors
    )
