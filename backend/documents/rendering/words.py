"""Splits the characters of a page into lines of words, each with its box.

PDFium gives lines in the order of the page's content stream, which reading_order.py corrects. It
sorts the characters within a line, and puts right-to-left text in logical order.
"""

import re
import unicodedata
from dataclasses import dataclass, replace
from itertools import compress, pairwise, takewhile

import numpy as np
import pypdfium2 as pdfium
from numpy.typing import NDArray

from .geometry import PageGeometry
from .ligatures import restore_ligature_order
from .reading_order import sort_lines
from .text_layer import FontStyle, TextLayer
from .word_boxes import measure_words

Boxes = NDArray[np.float64]

# PDFium replaces a hyphen at the end of a line, and the line break after it, with this character.
LINE_END_HYPHEN = "\x02"
LEADER_MARK = "\x01"

CHINESE_JAPANESE = (
    r"\u2e80-\u2fdf\u3001-\u312f\u31f0-\u31ff\u3400-\u4dbf\u4e00-\u9fff\uf900-\ufaff"
    r"\uff01\uff08\uff09\uff1a\uff1b\uff1f\uff61-\uff9f\U00020000-\U0003ffff"
)
HIGH_SURROGATE_OF_IDEOGRAPH = r"\ud840-\ud8bf"
SEPARATORS = r"\s\x00-\x1f\x7f-\x9f\u200b\u200e\u200f\u202a-\u202e\ufeff\ufffe\uffff"
WORD_PATTERN = re.compile(
    rf"[^{SEPARATORS}{CHINESE_JAPANESE}{HIGH_SURROGATE_OF_IDEOGRAPH}]+{LINE_END_HYPHEN}?"
    rf"|[{CHINESE_JAPANESE}][\u3099\u309a\uff9e\uff9f]?"
    rf"|[{HIGH_SURROGATE_OF_IDEOGRAPH}][\udc00-\udfff]"
    rf"|{LINE_END_HYPHEN}"
)
LINE_BREAK_PATTERN = re.compile(rf"[\n{LINE_END_HYPHEN}]")
# The first alternative leaves the decimal point of "MACH ..... .78" on its number.
LEADER_PATTERN = re.compile(
    r"\.{3,}(?= +\.\d)|[.·\u2024](?: *[.·\u2024]){2,}|[…‥][…‥.]*|・{3,}|_{3,}"
)
SECTION_NUMBER_PATTERN = re.compile(r"([A-Z]|\d{1,3})(\.\d{1,3})+\.?")
# NFKC applies to these only: elsewhere it would turn "10²" into "102".
PRESENTATION_FORM_PATTERN = re.compile(
    r"[\u0132\u0133\u2e80-\u2fdf\ufb00-\ufdff\ufe10-\ufe19\ufe30-\ufe48\ufe70-\ufefc]"
)


@dataclass(frozen=True)
class Line:
    """`boxes` has four coordinates for each of `words`.

    `style` is the less prominent of the styles of the first and the last word.
    `run_in_word_count` counts the words of a section number and bold title that start the line.
    """

    words: list[str]
    boxes: list[float]
    style: FontStyle
    has_leader: bool
    run_in_word_count: int = 0


def extract_lines(page: pdfium.PdfPage, geometry: PageGeometry) -> list[Line]:
    """Return the lines of `page` in reading order, without words outside the visible area."""
    layer = TextLayer(page)
    # Replacements keep their length, so that an offset in `text` stays a character index.
    text = restore_ligature_order(layer).replace(LEADER_MARK, " ")
    text = LEADER_PATTERN.sub(lambda match: LEADER_MARK * len(match[0]), text)
    word_spans = [match.span() for match in WORD_PATTERN.finditer(text)]
    word_spans, user_boxes = measure_words(layer, word_spans)
    boxes = geometry.convert_boxes(user_boxes)
    is_visible = (boxes[:, 0] < boxes[:, 2]) & (boxes[:, 1] < boxes[:, 3])
    word_spans, boxes = list(compress(word_spans, is_visible)), boxes[is_visible]
    if not word_spans:
        return []

    words = normalize_words([text[start:end] for start, end in word_spans])
    offsets = [start for start, _ in word_spans]
    upright_boxes = replace(geometry, rotation=layer.rotation).convert_boxes(user_boxes[is_visible])
    line_starts = _find_line_starts(layer, offsets, upright_boxes)
    line_spans = list(pairwise([*line_starts, len(words)]))
    line_order = sort_lines(
        tops=np.minimum.reduceat(upright_boxes[:, 1], line_starts),
        bottoms=np.maximum.reduceat(upright_boxes[:, 3], line_starts),
    )
    return [
        Line(
            words=words[start:end],
            boxes=boxes[start:end].ravel().tolist(),
            style=_read_line_style(layer, offsets[start], offsets[end - 1]),
            has_leader=LEADER_MARK in text[offsets[start] : offsets[end - 1]],
            run_in_word_count=_count_run_in_words(layer, words[start], offsets[start + 1 : end]),
        )
        for start, end in (line_spans[index] for index in line_order)
    ]


def _find_line_starts(layer: TextLayer, offsets: list[int], boxes: Boxes) -> list[int]:
    """Return the index of each word that starts a line.

    PDFium's line breaks are corrected by position, because superscripts mislead it both ways.
    """
    break_offsets = [match.start() for match in LINE_BREAK_PATTERN.finditer(layer.text)]
    is_break = np.diff(np.searchsorted(break_offsets, offsets)) > 0

    previous, following = boxes[:-1], boxes[1:]
    overlaps = np.minimum(previous, following)[:, 2:] - np.maximum(previous, following)[:, :2]
    is_break |= (overlaps < 0).all(axis=1)

    heights = np.minimum(previous[:, 3] - previous[:, 1], following[:, 3] - following[:, 1])
    gaps = following[:, 0] - previous[:, 2]
    is_adjacent = (overlaps[:, 1] > heights / 2) & (np.abs(gaps) < heights / 2)
    for index in np.flatnonzero(is_break & is_adjacent):
        # In text that runs up or down the page, the word beside another is on the next line.
        is_break[index] = layer.read_rotation(offsets[index]) != layer.rotation
    return [0, *(np.flatnonzero(is_break) + 1).tolist()]


def _read_line_style(layer: TextLayer, first_offset: int, last_offset: int) -> FontStyle:
    first, last = layer.read_style(first_offset), layer.read_style(last_offset)
    return FontStyle(min(first.size, last.size), first.is_bold and last.is_bold)


def _count_run_in_words(layer: TextLayer, first_word: str, later_offsets: list[int]) -> int:
    if not SECTION_NUMBER_PATTERN.fullmatch(first_word):
        return 0
    bold_offsets = list(takewhile(lambda offset: layer.read_style(offset).is_bold, later_offsets))
    return 1 + len(bold_offsets) if bold_offsets else 0


def normalize_words(words: list[str]) -> list[str]:
    text = " ".join(words).replace(LINE_END_HYPHEN, "-").replace("\N{SOFT HYPHEN}", "-")
    if not text.isascii():
        # PDFium reports a character beyond U+FFFF as two surrogates.
        text = text.encode("utf-16", "surrogatepass").decode("utf-16", "replace")
        text = unicodedata.normalize("NFC", PRESENTATION_FORM_PATTERN.sub(_expand_form, text))
    return text.split(" ")


def _expand_form(match: re.Match[str]) -> str:
    return unicodedata.normalize("NFKC", match[0]).replace(" ", "")
