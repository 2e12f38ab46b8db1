"""Converts Tesseract's hOCR output to the lines of words that a text layer gives."""

import statistics
from collections.abc import Iterator
from dataclasses import dataclass
from typing import NamedTuple
from xml.etree import ElementTree

from .geometry import PageGeometry
from .text_layer import FontStyle
from .words import LEADER_PATTERN, WORD_PATTERN, Line, normalize_words

# Tesseract's confidence runs from 0 to 100. Words under the first value are dropped.
MIN_WORD_CONFIDENCE = 30
HIGH_WORD_CONFIDENCE = 75
# Measured line heights vary, so they are rounded to steps of this ratio to the median.
SIZE_STEP_RATIO = 0.5

Properties = dict[str, list[float]]


class Word(NamedTuple):
    """`box` is (left, top, right, bottom) in pixels."""

    text: str
    box: tuple[float, float, float, float]
    confidence: float


@dataclass(frozen=True)
class RecognizedPage:
    """`confident_character_count` covers only upright lines, and so measures the rotation."""

    lines: list[Line]
    character_count: int
    confident_character_count: int


def parse_hocr(hocr: bytes, *, rotation: int, pixels_per_point: float) -> RecognizedPage:
    """Parse the result for a page image that was turned counterclockwise by `rotation` degrees."""
    root = ElementTree.fromstring(hocr)  # noqa: S314 - Tesseract's own output.
    [page] = root.iterfind(".//*[@class='ocr_page']")
    elements = page.findall(".//*[@class='ocrx_word']/..")
    if not elements:
        return RecognizedPage([], 0, 0)
    _, _, width, height = _read_properties(page)["bbox"]
    # Rows count downwards, so the top bound is 0.
    geometry = PageGeometry(bounds=(0, height, width, 0), rotation=rotation)
    body_height = statistics.median(_read_properties(line)["x_size"][0] for line in elements)

    lines, character_count, confident_character_count = [], 0, 0
    for element in elements:
        properties = _read_properties(element)
        words = [word for child in element for word in _read_words(child, properties)]
        character_count += _count_characters(words, min_confidence=0)
        if _is_horizontal(properties):
            confident_character_count += _count_characters(words, HIGH_WORD_CONFIDENCE)
        words = [word for word in words if word.confidence >= MIN_WORD_CONFIDENCE]
        if not words:
            continue
        step_count = round(properties["x_size"][0] / body_height / SIZE_STEP_RATIO)
        size = step_count * SIZE_STEP_RATIO * body_height / pixels_per_point
        lines.append(
            Line(
                words=normalize_words([word.text for word in words]),
                boxes=geometry.convert_boxes([word.box for word in words]).ravel().tolist(),
                style=FontStyle(round(size, 1), is_bold=False),
                has_leader=LEADER_PATTERN.search("".join(element.itertext())) is not None,
            )
        )
    return RecognizedPage(lines, character_count, confident_character_count)


def _read_words(element: ElementTree.Element, line: Properties) -> Iterator[Word]:
    """Split one of Tesseract's words by the rules of a text layer, dividing its box evenly."""
    properties = _read_properties(element)
    left, top, right, bottom = properties["bbox"]
    if _is_horizontal(line):
        # Tesseract's box fits the ink. Highlights need the full height of the line.
        slope, offset = line["baseline"]
        line_left, _, _, line_bottom = line["bbox"]
        bottom = line_bottom + offset + slope * (left - line_left) + line["x_descenders"][0]
        top = bottom - line["x_size"][0]
    text = LEADER_PATTERN.sub(lambda match: " " * len(match[0]), "".join(element.itertext()))
    for match in WORD_PATTERN.finditer(text):
        start, end = (left + (right - left) * index / len(text) for index in match.span())
        yield Word(match[0], (start, top, end, bottom), properties["x_wconf"][0])


def _is_horizontal(line: Properties) -> bool:
    left, top, right, bottom = line["bbox"]
    return "baseline" in line and right - left > bottom - top


def _count_characters(words: list[Word], min_confidence: float) -> int:
    return sum(
        sum(map(str.isalnum, word.text)) for word in words if word.confidence >= min_confidence
    )


def _read_properties(element: ElementTree.Element) -> Properties:
    """Parse a title such as "bbox 1 2 3 4; x_wconf 96". Only `image` has a value of text."""
    entries = (entry.split() for entry in element.attrib["title"].split(";"))
    return {name: list(map(float, values)) for name, *values in entries if name != "image"}
