"""Reads what belongs to the whole document: page count, page labels and outline."""

import re
from collections.abc import Callable, Iterable
from ctypes import create_string_buffer
from dataclasses import replace

import pypdfium2 as pdfium
import pypdfium2.raw as pdfium_c

from .derived_labels import derive_labels
from .derived_outline import derive_outline
from .destinations import Destination, DestinationResolver
from .formats import OutlineEntry, PageRangeSummary, PdfStructure
from .pdf_file import PdfFile, open_pdf

CONTROL_CHARACTER_PATTERN = re.compile(r"[\x00-\x1f\x7f-\x9f\ufeff]")


def inspect_pdf(file: PdfFile) -> PdfStructure:
    """Read the structure of `file` without rendering it. Raises UnusablePdfError."""
    with open_pdf(file) as document:
        labels = [
            _read_string(pdfium_c.FPDF_GetPageLabel, document, index) or str(index + 1)
            for index in range(len(document))
        ]
        return PdfStructure(len(document), labels, _read_outline(document))


def complete_structure(
    structure: PdfStructure, summaries: Iterable[PageRangeSummary]
) -> PdfStructure:
    """Derive the labels and the outline that the PDF lacks, from the summaries of all ranges."""
    ranges = sorted(summaries, key=lambda summary: summary["firstPage"])
    pages = [page for summary in ranges for page in summary["landmarks"]]
    page_numbers = [str(index + 1) for index in range(structure.page_count)]
    if structure.label_source == "pdf" and structure.labels == page_numbers:
        structure = replace(structure, labels=derive_labels(pages), label_source="derived")
    if structure.outline_source == "pdf" and not structure.outline:
        outline = derive_outline(pages, structure.labels)
        structure = replace(structure, outline=outline, outline_source="derived")
    return structure


def _read_outline(document: pdfium.PdfDocument) -> list[OutlineEntry]:
    resolver = DestinationResolver(document)
    entries: list[OutlineEntry] = []
    next_level = 0
    next_destination: Destination | None = None
    # In reverse, so that a bookmark that only groups others can take its first child's target.
    for bookmark in reversed(list(document.get_toc())):
        destination = resolver.resolve_bookmark(bookmark)
        if destination is None and next_level > bookmark.level:
            destination = next_destination
        title = _read_string(pdfium_c.FPDFBookmark_GetTitle, bookmark)
        if destination is None or not title:
            continue
        page, top = destination
        entries.append({"title": title, "level": bookmark.level, "page": page, "top": top})
        next_level, next_destination = bookmark.level, destination
    return entries[::-1]


def _read_string(getter: Callable[..., int], *arguments: object) -> str:
    """Call a PDFium UTF-16 getter. pypdfium2's own wrappers raise on an unpaired surrogate."""
    buffer = create_string_buffer(getter(*arguments, None, 0))
    getter(*arguments, buffer, len(buffer))
    text = buffer.raw.decode("utf-16-le", errors="replace")
    return " ".join(CONTROL_CHARACTER_PATTERN.sub(" ", text).split())
