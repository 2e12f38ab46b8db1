"""Opens a PDF with PDFium, or refuses it with the cause."""

import io
import threading
from collections.abc import Iterator
from contextlib import ExitStack, closing, contextmanager
from pathlib import Path
from typing import IO

import pypdfium2 as pdfium
import pypdfium2.raw as pdfium_c

from .errors import UnusablePdfError

PdfFile = Path | IO[bytes]

MAX_PDF_BYTE_COUNT = 500 * 2**20
MAX_PAGE_COUNT = 5_000

# Unrelated data is accepted before the header and after the trailer, up to these sizes.
HEADER_SEARCH_BYTE_COUNT = 1024
TRAILER_SEARCH_BYTE_COUNT = 256 * 1024

# PDFium is not thread-safe, even across documents.
_pdfium_lock = threading.RLock()


@contextmanager
def open_pdf(file: PdfFile) -> Iterator[pdfium.PdfDocument]:
    """Open `file` for the duration of the block. A stream that was passed in stays open."""
    with ExitStack() as stack:
        stream = stack.enter_context(file.open("rb")) if isinstance(file, Path) else file
        validate_pdf_stream(stream)
        stack.enter_context(_pdfium_lock)
        document = stack.enter_context(closing(_load_document(stream)))
        if len(document) > MAX_PAGE_COUNT:
            raise UnusablePdfError(
                "too_many_pages",
                f"The PDF has {len(document):,} pages. The limit is {MAX_PAGE_COUNT:,} pages.",
            )
        yield document


@contextmanager
def open_page(document: pdfium.PdfDocument, page_number: int) -> Iterator[pdfium.PdfPage]:
    """Open a page by its 1-based number. A PDFium failure in the block names that page."""
    message = f"Page {page_number} of the PDF is damaged. Export the PDF again."
    try:
        with closing(document[page_number - 1]) as page:
            left, bottom, right, top = page.get_bbox()
            if left >= right or bottom >= top:
                raise UnusablePdfError("damaged", message)
            yield page
    except pdfium.PdfiumError as error:
        raise UnusablePdfError("damaged", message) from error


def validate_pdf_stream(stream: IO[bytes]) -> None:
    byte_count = stream.seek(0, io.SEEK_END)
    if byte_count > MAX_PDF_BYTE_COUNT:
        raise UnusablePdfError(
            "file_too_large", f"The file is over the limit of {MAX_PDF_BYTE_COUNT // 2**20} MB."
        )
    stream.seek(0)
    if b"%PDF-" not in stream.read(HEADER_SEARCH_BYTE_COUNT):
        raise UnusablePdfError("not_a_pdf", "The file is not a PDF.")
    # PDFium repairs a truncated file when it can, and then silently draws missing pages blank.
    stream.seek(max(0, byte_count - TRAILER_SEARCH_BYTE_COUNT))
    _, end_marker, trailing_bytes = stream.read().rpartition(b"%%EOF")
    if not end_marker or b" obj" in trailing_bytes:
        raise UnusablePdfError(
            "truncated", "The PDF is truncated: its end is missing. Upload the complete file."
        )
    stream.seek(0)


def _load_document(stream: IO[bytes]) -> pdfium.PdfDocument:
    # A PDF with no pages fails without setting PDFium's last error, which would then still be that
    # of an earlier file. Loading an empty buffer resets it to FPDF_ERR_FORMAT.
    pdfium_c.FPDF_LoadMemDocument(b"", 0, None)
    try:
        return pdfium.PdfDocument(stream)
    except pdfium.PdfiumError as error:
        raise _convert_load_error(error.err_code) from error


def _convert_load_error(error_code: int | None) -> UnusablePdfError:
    match error_code:
        case pdfium_c.FPDF_ERR_PASSWORD:
            return UnusablePdfError(
                "password_required", "The PDF needs a password to open. Upload a copy without one."
            )
        case pdfium_c.FPDF_ERR_SECURITY:
            return UnusablePdfError(
                "unsupported_encryption",
                "The PDF is protected by a certificate or DRM. Upload an unprotected copy.",
            )
        case _:
            return UnusablePdfError("damaged", "The PDF is damaged or empty. Export it again.")
