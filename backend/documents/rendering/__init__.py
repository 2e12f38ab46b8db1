"""Turns a PDF into the page images, text index and manifest that devices download.

The package imports nothing from Django. docs/api.md describes its output.
"""

from .errors import UnusablePdfError
from .formats import Manifest, PageRangeSummary, PdfStructure, RenderedPageRange, encode_json
from .pdf_file import MAX_PAGE_COUNT, MAX_PDF_BYTE_COUNT, validate_pdf_stream
from .revision import build_manifest, render_page_range, split_page_ranges, write_revision
from .structure import complete_structure, inspect_pdf

__all__ = [
    "MAX_PAGE_COUNT",
    "MAX_PDF_BYTE_COUNT",
    "Manifest",
    "PageRangeSummary",
    "PdfStructure",
    "RenderedPageRange",
    "UnusablePdfError",
    "build_manifest",
    "complete_structure",
    "encode_json",
    "inspect_pdf",
    "render_page_range",
    "split_page_ranges",
    "validate_pdf_stream",
    "write_revision",
]
