"""Reads the words and lines of a rendered revision."""

import json
import sys
from dataclasses import dataclass, field

import numpy as np
from numpy.typing import NDArray

from documents.rendering.formats import Link, ManifestPage, PageText

from .formats import RenderedRevision

LEFT, TOP, RIGHT, BOTTOM = range(4)


@dataclass(frozen=True, slots=True)
class Line:
    """The words `start` to `end` (exclusive) of a page."""

    start: int
    end: int
    top: float
    bottom: float


@dataclass
class Page:
    number: int
    label: str
    sha256: str
    is_landscape: bool
    is_ocr: bool
    words: list[str]
    boxes: NDArray[np.float64]
    links: list[Link]
    body_lines: list[Line]
    running_lines: list[Line] = field(default_factory=list)


def read_pages(revision: RenderedRevision) -> list[Page]:
    """Return the pages with every line in `body_lines`."""
    manifest = revision.manifest
    return [
        _build_page(manifest["pages"][text["page"] - 1], text)
        for text_range in manifest["textRanges"]
        for text in json.loads(revision.read_text_range(text_range["firstPage"]))["pages"]
    ]


def _build_page(entry: ManifestPage, text: PageText) -> Page:
    coordinates = text["boxes"]
    words: list[str] = []
    lines = []
    for line_text in filter(None, text["text"].split("\n")):
        start = len(words)
        words += map(sys.intern, line_text.split(" "))
        line_coordinates = coordinates[start * 4 : len(words) * 4]
        top, bottom = min(line_coordinates[TOP::4]), max(line_coordinates[BOTTOM::4])
        lines.append(Line(start, len(words), top, bottom))
    return Page(
        number=entry["page"],
        label=entry["label"],
        sha256=entry["sha256"],
        is_landscape=entry["width"] > entry["height"],
        is_ocr=entry.get("isOcr", False),
        words=words,
        boxes=np.array(coordinates, dtype=np.float64).reshape(-1, 4),
        links=text["links"],
        body_lines=lines,
    )
