"""Rasterizes a page and encodes it as a palette PNG."""

import math
from dataclasses import dataclass

import numpy as np
import pypdfium2 as pdfium
import pypdfium2.raw as pdfium_c
from numpy.typing import NDArray

from .high_contrast import convert_to_high_contrast
from .png import encode_palette_chunk, encode_png
from .quantization import quantize_pixels

LONG_EDGE_PIXEL_COUNT = 2200
A4_LONG_EDGE_POINTS = 843
MAX_PIXEL_COUNT = 16_000_000
# The texture size limit of the GPUs in current phones.
MAX_EDGE_PIXEL_COUNT = 8192
WHITE_PIXEL = 0xFFFFFFFF


@dataclass(frozen=True)
class PageImage:
    width: int
    height: int
    png: bytes
    high_contrast_chunk: bytes
    is_blank: bool


def render_page_image(page: pdfium.PdfPage) -> PageImage:
    width, height = calculate_image_size(*page.get_size())
    indexes, palette = quantize_pixels(rasterize_page(page, width, height))
    return PageImage(
        width=width,
        height=height,
        png=encode_png(indexes, palette),
        high_contrast_chunk=encode_palette_chunk(convert_to_high_contrast(palette)),
        is_blank=bool(indexes.min() == indexes.max()),
    )


def calculate_image_size(
    width_points: float, height_points: float, long_edge_pixel_count: int = LONG_EDGE_PIXEL_COUNT
) -> tuple[int, int]:
    """Return the pixel size of a page. A sheet larger than A4 keeps A4's resolution."""
    long_edge = max(width_points, height_points)
    scale = min(
        long_edge_pixel_count / min(long_edge, A4_LONG_EDGE_POINTS),
        MAX_EDGE_PIXEL_COUNT / long_edge,
    )
    width, height = max(1, round(width_points * scale)), max(1, round(height_points * scale))
    reduction = min(1, math.sqrt(MAX_PIXEL_COUNT / (width * height)))
    return int(width * reduction), int(height * reduction)


def rasterize_page(page: pdfium.PdfPage, width: int, height: int) -> NDArray[np.uint32]:
    """Draw the page with its annotations and form fields, as rows of 0xFFRRGGBB pixels."""
    pixels = np.full((height, width), WHITE_PIXEL, dtype="<u4")
    # PdfPage.render() takes a scale and rounds up, so it cannot produce an exact pixel size.
    bitmap = pdfium_c.FPDFBitmap_CreateEx(
        width, height, pdfium_c.FPDFBitmap_BGRx, pixels.ctypes.data, pixels.strides[0]
    )
    if not bitmap:
        raise MemoryError(f"PDFium could not create a bitmap of {width} by {height} pixels")
    arguments = (bitmap, page, 0, 0, width, height, 0, pdfium_c.FPDF_ANNOT)
    pdfium_c.FPDF_RenderPageBitmap(*arguments)
    if page.formenv:
        pdfium_c.FPDF_FFLDraw(page.formenv, *arguments)
    pdfium_c.FPDFBitmap_Destroy(bitmap)
    return pixels
