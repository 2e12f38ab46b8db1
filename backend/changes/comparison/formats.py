"""The input and output of a comparison. Output keys are camelCase because devices read them."""

import json
from collections.abc import Callable
from dataclasses import dataclass
from pathlib import Path
from typing import Literal, TypedDict

from documents.rendering import Manifest

FORMAT_VERSION = 1


@dataclass(frozen=True)
class RenderedRevision:
    """`read_text_range` takes a range's firstPage, and `read_image` a page's SHA-256."""

    manifest: Manifest
    read_text_range: Callable[[int], bytes]
    read_image: Callable[[str], bytes]


class Segment(TypedDict):
    kind: Literal["same", "removed", "added"]
    text: str


class Span(TypedDict):
    """An inclusive word range of one page. `lastWord` is `firstWord - 1` if it holds no word."""

    page: int
    firstWord: int
    lastWord: int
    top: float
    bottom: float


class Change(TypedDict):
    kind: Literal["text", "figure", "removedFigure"]
    label: str
    hasNumberChange: bool
    segments: list[Segment]
    spans: list[Span]
    oldSpans: list[Span]


class Section(TypedDict):
    title: str | None
    changes: list[Change]


class ChangeList(TypedDict):
    formatVersion: int
    changedPageCount: int
    isRewritten: bool
    sections: list[Section]


def read_rendered_directory(directory: Path) -> RenderedRevision:
    """Open the output of documents.rendering.write_revision."""
    return RenderedRevision(
        manifest=json.loads((directory / "manifest.json").read_bytes()),
        read_text_range=lambda first_page: (directory / "text" / f"{first_page}.json").read_bytes(),
        read_image=lambda sha256: (directory / "pages" / f"{sha256}.png").read_bytes(),
    )
