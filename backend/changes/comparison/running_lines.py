"""Separates running headers, footers and page numbers from the body of each page.

A row is running if it lies at a height where most pages repeat a row of a nearby page, outside
their body. A line that is wrongly taken as running hides its changes, so doubt means body.
"""

import re
from collections import Counter
from dataclasses import dataclass, replace
from itertools import pairwise
from statistics import median

from .pages import LEFT, RIGHT, Line, Page

# Distances are fractions of the page.
MARGIN_HEIGHT = 0.2
OUTER_MARGIN_HEIGHT = 0.08
HEIGHT_STEP = 0.004
CELL_GAP_WIDTH = 0.03
MAX_ROW_COUNT = 5
NEIGHBOR_OFFSETS = (-2, -1, 1, 2)

# Whole names only: "maintain 250" and "decision 200" are not dates.
MONTH = (
    r"(?:jan(?:uar[iy]?|vier)?|feb(?:ruar[iy]?|rero)?|m[aä]r(?:ch|zo?|s)?|apr(?:ile?)?|ma(?:i|yo?)"
    r"|jun(?:e|io?)?|jul(?:y|io?)?|aug(?:ust)?|sep(?:t(?:i?emb(?:er|re))?)?"
    r"|o[ck]t(?:[ou]b(?:er|re))?|(?:nov|de[cz])(?:i?emb(?:er|re))?)\.?"
)
EDITION = re.compile(
    rf"\b(?:\d{{1,2}}\w{{0,2}}\.?[ -]?)?{MONTH}[ -]?(?:\d{{1,2}}[,/] ?)?\d{{2,4}}\b"
    r"|\b\d{1,4}([./-])\d{1,2}\1\d{2,4}\b"
    r"|\b(?:rev(?:ision)?|issue|edition|amdt|amendment|version)\b[.: ]*(?:no\.? ?)?\d[\w.]*"
    r"|\b(?:page|seite|p[aá]gina) \S*\d\S*(?: (?:of|von|sur|de|di|/) \d+)?"
)
PAGE_LABEL = re.compile(r"[ivxlc]{1,7}|(?:\w{1,4}[-\u2010-\u2013\u2212]){1,3}\d{1,4}")
QUANTITY = re.compile(r"\d ?(?:(?:kts?|kias|knots|ft|feet|kg|lbs?|nm|psi|hpa)\b|[°%])")
NUMBER = re.compile(r"\d{1,9}")


@dataclass
class Row:
    """The lines at one height. `cells` are its texts between wide gaps.

    In a cell, "@" replaces a date, a revision number or a page label.
    """

    lines: list[Line]
    top: float
    bottom: float
    cells: list[str]

    @property
    def height_index(self) -> int:
        return round((self.top + self.bottom) / 2 / HEIGHT_STEP)


def separate_running_lines(pages: list[Page]) -> None:
    """Move the running lines of each page from `body_lines` to `running_lines`."""
    for is_landscape in (False, True):
        group = [page for page in pages if page.is_landscape == is_landscape]
        rows_by_page = {page.number: _build_rows(page) for page in group}
        running_heights = _find_running_heights(rows_by_page)
        running_rows_by_page = {
            number: [row for row in rows if row.cells and row.height_index in running_heights]
            for number, rows in rows_by_page.items()
        }
        running_texts = Counter(
            tuple(row.cells) for rows in running_rows_by_page.values() for row in rows
        )
        for page in group:
            displaced_rows = _find_displaced_rows(rows_by_page[page.number], running_texts)
            running_rows = running_rows_by_page[page.number] + displaced_rows
            running_lines = {line for row in running_rows for line in row.lines}
            page.running_lines = [line for line in page.body_lines if line in running_lines]
            page.body_lines = [line for line in page.body_lines if line not in running_lines]


def _build_rows(page: Page) -> list[Row]:
    """Return the rows from top to bottom. Only those that can be running have cells."""
    rows: list[Row] = []
    for line in sorted(page.body_lines, key=lambda line: line.top + line.bottom):
        if rows and rows[-1].top <= line.bottom and (line.top + line.bottom) / 2 < rows[-1].bottom:
            rows[-1].lines.append(line)
        else:
            rows.append(Row([line], line.top, line.bottom, []))
    for row in rows[:MAX_ROW_COUNT] + rows[MAX_ROW_COUNT:][-MAX_ROW_COUNT:]:
        if row.bottom < MARGIN_HEIGHT or row.top > 1 - MARGIN_HEIGHT:
            cells = [
                mask_editions(page, cell) for line in row.lines for cell in split_cells(page, line)
            ]
            row.cells = [] if any(map(QUANTITY.search, cells)) else cells
    return rows


def split_cells(page: Page, line: Line) -> list[Line]:
    boxes = page.boxes[line.start : line.end]
    gap_indexes = (boxes[1:, LEFT] - boxes[:-1, RIGHT] > CELL_GAP_WIDTH).nonzero()[0]
    bounds = [line.start, *(gap_indexes + line.start + 1), line.end]
    return [replace(line, start=int(start), end=int(end)) for start, end in pairwise(bounds)]


def mask_editions(page: Page, cell: Line) -> str:
    """Return the cell's text in lower case, with "@" for a date, revision number or page label."""
    text = " ".join(page.words[cell.start : cell.end]).lower()
    return "@" if PAGE_LABEL.fullmatch(text) else EDITION.sub("@", text)


def _find_running_heights(rows_by_page: dict[int, list[Row]]) -> set[int]:
    """Return the height indexes at which at least half of all rows are headers or footers."""
    row_counts: Counter[int] = Counter()
    running_counts: Counter[int] = Counter()
    for page_number, rows in rows_by_page.items():
        neighbors = {
            offset: rows_by_page.get(page_number + offset, []) for offset in NEIGHBOR_OFFSETS
        }
        running_rows = [
            row
            for edge_rows in (rows, rows[::-1])
            for row in _find_repeated_edge_rows(edge_rows, neighbors)
        ]
        for counts, counted_rows in ((row_counts, rows), (running_counts, running_rows)):
            counts.update({row.height_index + step for row in counted_rows for step in (-1, 0, 1)})
    return {
        height_index
        for height_index, count in running_counts.items()
        if count >= 2 and count * 2 >= row_counts[height_index]
    }


def _find_repeated_edge_rows(rows: list[Row], neighbors: dict[int, list[Row]]) -> list[Row]:
    """Return the leading `rows` that repeat, up to the last one that a gap sets off."""
    row_count = 0
    for index, row in enumerate(rows[:-1]):
        if not _is_repeated(row, neighbors):
            break
        if _is_set_off(rows, index):
            row_count = index + 1
    return rows[:row_count]


def _measure_gap(first: Row, second: Row) -> float:
    return max(first.top, second.top) - min(first.bottom, second.bottom)


def _is_set_off(rows: list[Row], index: int) -> bool:
    """Whether the gap after `rows[index]` is clearly wider than the page's usual row gap."""
    row = rows[index]
    body_gaps = [_measure_gap(*pair) for pair in pairwise(rows[index + 1 : -1])]
    usual_gap = median(body_gaps) if body_gaps else 0
    row_height = row.bottom - row.top
    return _measure_gap(row, rows[index + 1]) > min(usual_gap + row_height / 3, row_height * 2)


def _is_repeated(row: Row, neighbors: dict[int, list[Row]]) -> bool:
    return any(
        _is_same_cell(cell, other_cell, offset)
        for offset, other_rows in neighbors.items()
        for other_row in other_rows
        if other_row.cells and abs(other_row.height_index - row.height_index) <= 1
        for cell in row.cells
        for other_cell in other_row.cells
    )


def _is_same_cell(cell: str, other_cell: str, page_offset: int) -> bool:
    """Whether the texts are the same words, or differ in one number by `page_offset`."""
    if cell == other_cell:
        return any(character.isalpha() or character == "@" for character in cell)
    if NUMBER.sub("0", cell) != NUMBER.sub("0", other_cell):
        return False
    pairs = zip(NUMBER.findall(cell), NUMBER.findall(other_cell), strict=True)
    return [int(other) - int(own) for own, other in pairs if own != other] == [page_offset]


def _find_displaced_rows(rows: list[Row], running_texts: Counter[tuple[str, ...]]) -> list[Row]:
    """Return the outermost rows that are running by their text alone, as on a first page."""
    if len(rows) < 2:
        return []
    return [
        edge_rows[0]
        for edge_rows in (rows, rows[::-1])
        if (running_texts[tuple(edge_rows[0].cells)] > 1 or _is_edition_row(edge_rows[0]))
        and _is_set_off(edge_rows, 0)
    ]


def _is_edition_row(row: Row) -> bool:
    edge_distance = min(row.bottom, 1 - row.top)
    if row.cells == ["@"]:
        return edge_distance < OUTER_MARGIN_HEIGHT * 1.5
    has_edition = any("@" in cell and len(cell.split()) <= 8 for cell in row.cells)
    return has_edition and edge_distance < OUTER_MARGIN_HEIGHT
