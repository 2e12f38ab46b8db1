"""Finds the lines of a page that are set as headings."""

from statistics import median

from .words import Word

MIN_HEADING_SIZE_RATIO = 1.15


def find_heading_lines(lines: list[list[Word]]) -> list[int]:
    if not lines:
        return []
    body_size = median(word.font_size for line in lines for word in line)
    return [
        index
        for index, line in enumerate(lines)
        if line[0].font_size >= body_size * MIN_HEADING_SIZE_RATIO
    ]
