"""The shapes of the rendered output. Keys are camelCase because devices read them as they are."""

import json
from dataclasses import dataclass
from typing import TypedDict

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


class ManifestPage(PageSummary):
    label: str


class TextRange(TypedDict):
    firstPage: int
    lastPage: int
    sha256: str
    byteCount: int


class PageRangeSummary(TextRange):
    pages: list[PageSummary]


class Manifest(TypedDict):
    formatVersion: int
    pageCount: int
    outline: list[OutlineEntry]
    textRanges: list[TextRange]
    pages: list[ManifestPage]


@dataclass(frozen=True)
class PdfStructure:
    page_count: int
    labels: list[str]
    outline: list[OutlineEntry]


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
