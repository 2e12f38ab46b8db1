"""Resolves the targets of bookmarks and internal links."""

import ctypes
from typing import NamedTuple

import pypdfium2 as pdfium
import pypdfium2.raw as pdfium_c

from .formats import Link
from .geometry import PageGeometry
from .pdf_file import open_page


class Destination(NamedTuple):
    page: int
    top: float


class DestinationResolver:
    """Caches the geometry of target pages, because loading a page parses its whole content."""

    def __init__(self, document: pdfium.PdfDocument) -> None:
        self._document = document
        self._geometries: dict[int, PageGeometry] = {}

    def cache_geometry(self, page_number: int, geometry: PageGeometry) -> None:
        self._geometries[page_number] = geometry

    def resolve_bookmark(self, bookmark: pdfium.PdfBookmark) -> Destination | None:
        return self._resolve_destination(
            pdfium_c.FPDFBookmark_GetDest(self._document, bookmark),
            pdfium_c.FPDFBookmark_GetAction(bookmark),
        )

    def resolve_link(self, link: pdfium_c.FPDF_LINK) -> Destination | None:
        return self._resolve_destination(
            pdfium_c.FPDFLink_GetDest(self._document, link), pdfium_c.FPDFLink_GetAction(link)
        )

    def _resolve_destination(
        self, handle: pdfium_c.FPDF_DEST, action: pdfium_c.FPDF_ACTION
    ) -> Destination | None:
        # PDFium also returns the destination of an action that opens another file.
        is_external = action and pdfium_c.FPDFAction_GetType(action) != pdfium_c.PDFACTION_GOTO
        if not handle or is_external:
            return None
        page_number = pdfium_c.FPDFDest_GetDestPageIndex(self._document, handle) + 1
        if not 1 <= page_number <= len(self._document):
            return None
        x, y = _read_target_point(handle)
        if x is None and y is None:
            return Destination(page_number, 0.0)
        return Destination(page_number, self._get_geometry(page_number).convert_top(x, y))

    def _get_geometry(self, page_number: int) -> PageGeometry:
        if page_number not in self._geometries:
            with open_page(self._document, page_number) as page:
                self._geometries[page_number] = PageGeometry.from_page(page)
        return self._geometries[page_number]


def extract_links(
    page: pdfium.PdfPage, geometry: PageGeometry, resolver: DestinationResolver
) -> list[Link]:
    """Return the visible links of `page` that lead to a page of the same document."""
    links: list[Link] = []
    position, link, rect = ctypes.c_int(0), pdfium_c.FPDF_LINK(), pdfium_c.FS_RECTF()
    while pdfium_c.FPDFLink_Enumerate(page, position, link):
        destination = resolver.resolve_link(link)
        if destination is None or not pdfium_c.FPDFLink_GetAnnotRect(link, rect):
            continue
        box = geometry.convert_boxes([rect.left, rect.bottom, rect.right, rect.top])[0].tolist()
        if box[0] < box[2] and box[1] < box[3]:
            links.append({"box": box, "page": destination.page, "top": destination.top})
    return links


def _read_target_point(handle: pdfium_c.FPDF_DEST) -> tuple[float | None, float | None]:
    has_x, has_y, has_zoom = ctypes.c_int(), ctypes.c_int(), ctypes.c_int()
    x, y, zoom = ctypes.c_float(), ctypes.c_float(), ctypes.c_float()
    if pdfium_c.FPDFDest_GetLocationInPage(handle, has_x, has_y, has_zoom, x, y, zoom):
        return (x.value if has_x.value else None, y.value if has_y.value else None)

    # PDFium reports a null parameter as 0, which therefore counts as missing.
    match pdfium.PdfDest(handle, pdf=None).get_view():
        case (pdfium_c.PDFDEST_VIEW_FITH | pdfium_c.PDFDEST_VIEW_FITBH, [top]):
            return None, top or None
        case (pdfium_c.PDFDEST_VIEW_FITV | pdfium_c.PDFDEST_VIEW_FITBV, [left]):
            return left or None, None
        case (pdfium_c.PDFDEST_VIEW_FITR, [left, _, _, top]):
            return left, top
        case (pdfium_c.PDFDEST_VIEW_XYZ, [left, top, *_]):
            return left or None, top or None
        case _:
            return None, None
