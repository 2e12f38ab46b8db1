"""The shapes of the rendered output. Keys are camelCase because devices read them as they are."""

import json
from dataclasses import dataclass
from typing import Literal, NotRequired, TypedDict

FORMAT_VERSION = 1


class OutlineEntry(TypedDict):
    title: str
    level: int
    page: int
    top: float


class Link(TypedDict):
    box: list[float]
    page: int
    top: float


class PageText(TypedDict):
    page: int
    text: str
    boxes: list[float]
    headingLines: list[int]
    links: list[Link]


class PageSummary(TypedDict):
    page: int
    width: int
    height: int
    sha256: str
    byteCount: int
    highContrastPalette: str
    hasText: bool
    isBlank: bool
    isOcr: NotRequired[bool]


class ManifestPage(PageSummary):
    label: str


class TextRange(TypedDict):
    firstPage: int
    lastPage: int
    sha256: str
    byteCount: int


class PrintedNumber(TypedDict):
    text: str
    y: float


class HeadingLine(TypedDict):
    """`isContinuation` marks a further line of the title that the previous entry belongs to."""

    text: str
    top: float
    size: float
    isBold: bool
    isContinuation: bool


class PageLandmarks(TypedDict):
    bodySize: float
    wordCount: int
    isContents: bool
    numbers: list[PrintedNumber]
    headings: list[HeadingLine]


class PageRangeSummary(TextRange):
    """`needsOcr` is true while the range has a scan that Tesseract is yet to read."""

    pages: list[PageSummary]
    landmarks: list[PageLandmarks]
    needsOcr: bool


class Manifest(TypedDict):
    formatVersion: int
    pageCount: int
    outline: list[OutlineEntry]
    textRanges: list[TextRange]
    pages: list[ManifestPage]


# Where labels or an outline come from. A correction by the publisher is never derived again.
StructureSource = Literal["pdf", "derived", "publisher"]


@dataclass(frozen=True)
class PdfStructure:
    page_count: int
    labels: list[str]
    outline: list[OutlineEntry]
    label_source: StructureSource = "pdf"
    outline_source: StructureSource = "pdf"


@dataclass(frozen=True)
class RenderedPageRange:
    """`images` maps a SHA-256 to PNG bytes, and `text_index` is the range's encoded JSON."""

    images: dict[str, bytes]
    text_index: bytes
    summary: PageRangeSummary


def encode_json(value: object) -> bytes:
    """Encode with sorted keys, so that a round trip through jsonb does not change the hash."""
    return json.dumps(
        value, ensure_ascii=False, separators=(",", ":"), sort_keys=True, allow_nan=False
    ).encode()
