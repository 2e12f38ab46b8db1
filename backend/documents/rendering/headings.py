"""Finds the lines of a page that are set as headings: larger or bolder than its body text."""

from collections import Counter
from itertools import groupby

from .text_layer import FontStyle
from .words import Line

MIN_LARGER_SIZE_RATIO = 1.15
MIN_BOLD_SIZE_RATIO = 0.95
MAX_CHARACTER_COUNT = 100
# More consecutive lines than this in one style are a paragraph or a list.
MAX_LINE_COUNT = 3


def find_heading_lines(lines: list[Line]) -> list[int]:
    """Return the indexes of the headings among `lines`."""
    if not lines:
        return []
    body_style = find_body_style(lines)
    indexes = []
    for style, group in groupby(range(len(lines)), key=lambda index: lines[index].style):
        run = list(group)
        if len(run) <= MAX_LINE_COUNT and is_more_prominent(style, body_style):
            indexes += [index for index in run if _is_title_text(lines[index])]
    return indexes


def find_body_style(lines: list[Line]) -> FontStyle:
    character_counts: Counter[FontStyle] = Counter()
    for line in lines:
        character_counts[line.style] += sum(map(len, line.words))
    return character_counts.most_common(1)[0][0]


def is_more_prominent(style: FontStyle, body_style: FontStyle) -> bool:
    is_bolder = style.is_bold and not body_style.is_bold
    min_ratio = MIN_BOLD_SIZE_RATIO if is_bolder else MIN_LARGER_SIZE_RATIO
    return style.size >= body_style.size * min_ratio


def _is_title_text(line: Line) -> bool:
    """A line with a dot leader is a contents entry or a checklist item, however it is set."""
    text = "".join(line.words)
    return not line.has_leader and len(text) <= MAX_CHARACTER_COUNT and any(map(str.isalpha, text))
