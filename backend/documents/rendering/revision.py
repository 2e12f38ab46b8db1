"""Renders a PDF in independent page ranges, and joins their summaries into a manifest."""

import base64
from collections.abc import Iterable
from hashlib import sha256
from pathlib import Path
from typing import NamedTuple

import pypdfium2 as pdfium

from .destinations import DestinationResolver, extract_links
from .form_fields import flatten_text_annotations
from .formats import (
    FORMAT_VERSION,
    Manifest,
    PageLandmarks,
    PageRangeSummary,
    PageSummary,
    PageText,
    PdfStructure,
    RenderedPageRange,
    encode_json,
)
from .geometry import PageGeometry
from .headings import find_heading_lines
from .landmarks import collect_landmarks
from .ocr import is_ocr_available, recognize_lines
from .page_image import PageImage, render_page_image
from .pdf_file import PdfFile, open_page, open_pdf
from .structure import complete_structure, inspect_pdf
from .words import extract_lines

RANGE_PAGE_COUNT = 25


class RenderedPage(NamedTuple):
    png: bytes
    text: PageText
    summary: PageSummary
    landmarks: PageLandmarks


def split_page_ranges(page_count: int) -> list[tuple[int, int]]:
    """Return the inclusive (first_page, last_page) of each unit of work and of text download."""
    return [
        (first_page, min(first_page + RANGE_PAGE_COUNT - 1, page_count))
        for first_page in range(1, page_count + 1, RANGE_PAGE_COUNT)
    ]


def render_page_range(
    file: PdfFile, first_page: int, last_page: int, use_ocr: bool = False
) -> RenderedPageRange:
    """Render an inclusive range. The same input gives the same bytes. Raises UnusablePdfError."""
    with open_pdf(file) as document:
        if not 1 <= first_page <= last_page <= len(document):
            raise ValueError(
                f"first_page and last_page must be in order between 1 and {len(document)}, "
                f"got {first_page} and {last_page}"
            )
        document.init_forms()
        resolver = DestinationResolver(document)
        pages = [
            _render_page(document, page_number, resolver, use_ocr)
            for page_number in range(first_page, last_page + 1)
        ]

    text_index = encode_json({"pages": [page.text for page in pages]})
    has_scan = any(not page.summary["hasText"] and not page.summary["isBlank"] for page in pages)
    return RenderedPageRange(
        images={page.summary["sha256"]: page.png for page in pages},
        text_index=text_index,
        summary={
            "firstPage": first_page,
            "lastPage": last_page,
            "sha256": sha256(text_index).hexdigest(),
            "byteCount": len(text_index),
            "pages": [page.summary for page in pages],
            "landmarks": [page.landmarks for page in pages],
            "needsOcr": has_scan and not use_ocr and is_ocr_available(),
        },
    )


def build_manifest(structure: PdfStructure, summaries: Iterable[PageRangeSummary]) -> Manifest:
    """Join the summaries of all page ranges, given in any order."""
    ranges = sorted(summaries, key=lambda summary: summary["firstPage"])
    pages = [page for summary in ranges for page in summary["pages"]]
    if [page["page"] for page in pages] != list(range(1, structure.page_count + 1)):
        bounds = [(summary["firstPage"], summary["lastPage"]) for summary in ranges]
        raise ValueError(
            f"summaries must cover pages 1 to {structure.page_count} once, got ranges {bounds}"
        )
    return {
        "formatVersion": FORMAT_VERSION,
        "pageCount": structure.page_count,
        "outline": structure.outline,
        "textRanges": [
            {
                "firstPage": summary["firstPage"],
                "lastPage": summary["lastPage"],
                "sha256": summary["sha256"],
                "byteCount": summary["byteCount"],
            }
            for summary in ranges
        ],
        "pages": [
            {**page, "label": label} for page, label in zip(pages, structure.labels, strict=True)
        ],
    }


def write_revision(file: PdfFile, output_directory: Path, *, use_ocr: bool = True) -> Manifest:
    """Render all of `file` into `output_directory`. manifest.json exists only after success."""
    structure = inspect_pdf(file)
    manifest_path = output_directory / "manifest.json"
    (output_directory / "pages").mkdir(parents=True, exist_ok=True)
    (output_directory / "text").mkdir(exist_ok=True)
    manifest_path.unlink(missing_ok=True)

    summaries = []
    for first_page, last_page in split_page_ranges(structure.page_count):
        rendered = render_page_range(file, first_page, last_page, use_ocr and is_ocr_available())
        for image_hash, png in rendered.images.items():
            (output_directory / "pages" / f"{image_hash}.png").write_bytes(png)
        (output_directory / "text" / f"{first_page}.json").write_bytes(rendered.text_index)
        summaries.append(rendered.summary)

    manifest = build_manifest(complete_structure(structure, summaries), summaries)
    manifest_path.write_bytes(encode_json(manifest))
    return manifest


def _render_page(
    document: pdfium.PdfDocument, page_number: int, resolver: DestinationResolver, use_ocr: bool
) -> RenderedPage:
    with open_page(document, page_number) as page:
        geometry = PageGeometry.from_page(page)
        resolver.cache_geometry(page_number, geometry)
        image = render_page_image(page)
        links = extract_links(page, geometry, resolver)
        if flatten_text_annotations(page):
            with open_page(document, page_number) as flattened_page:
                lines = extract_lines(flattened_page, geometry)
        else:
            lines = extract_lines(page, geometry)
        is_ocr = use_ocr and not lines and not image.is_blank
        if is_ocr:
            lines = recognize_lines(page)

    text: PageText = {
        "page": page_number,
        "text": "\n".join(" ".join(line.words) for line in lines),
        "boxes": [coordinate for line in lines for coordinate in line.boxes],
        "headingLines": find_heading_lines(lines),
        "links": links,
    }
    summary = _summarize_page(image, text)
    if is_ocr and lines:
        summary["isOcr"] = True
    return RenderedPage(image.png, text, summary, collect_landmarks(lines, text["headingLines"]))


def _summarize_page(image: PageImage, text: PageText) -> PageSummary:
    return {
        "page": text["page"],
        "width": image.width,
        "height": image.height,
        "sha256": sha256(image.png).hexdigest(),
        "byteCount": len(image.png),
        "highContrastPalette": base64.b64encode(image.high_contrast_chunk).decode(),
        "hasText": bool(text["text"]),
        "isBlank": image.is_blank,
    }
