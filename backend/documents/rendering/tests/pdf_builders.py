"""Builds small PDFs for the rendering tests, and reads the rendered output back."""

import base64
import io
import json
import re

import numpy as np
import pypdfium2 as pdfium
from PIL import Image
from reportlab.pdfgen.canvas import Canvas

from documents.rendering import render_page_range

PAGE_WIDTH, PAGE_HEIGHT = 600, 800
PALETTE_OFFSET = 33


def build_pdf(*draw_pages, page_size=(PAGE_WIDTH, PAGE_HEIGHT), **canvas_options):
    """Return a PDF stream with one page for each function, which draws on a reportlab canvas."""
    stream = io.BytesIO()
    canvas = Canvas(stream, pagesize=page_size, invariant=True, **canvas_options)
    for draw_page in draw_pages:
        draw_page(canvas)
        canvas.showPage()
    canvas.save()
    return stream


def draw_lines(*lines, x=100, y=700):
    def draw_page(canvas):
        for index, line in enumerate(lines):
            canvas.drawString(x, y - 15 * index, line)

    return draw_page


def scan_pdf(pdf, *, rotation=0):
    """Return the first page as a picture with no text layer, turned counterclockwise."""
    stream = io.BytesIO()
    with pdfium.PdfDocument(pdf.getvalue()) as document:
        image = document[0].render(scale=3, grayscale=True).to_pil()
    image.rotate(rotation, expand=True).save(stream, "PDF", resolution=3 * 72)
    return stream


def edit_page(pdf, *, page_index=0, rotation=0, media_box=None, crop_box=None):
    """Set page attributes directly; reportlab's own rotation also swaps the page size."""
    stream = io.BytesIO()
    with pdfium.PdfDocument(pdf.getvalue()) as document:
        page = document[page_index]
        page.set_rotation(rotation)
        if media_box:
            page.set_mediabox(*media_box)
        if crop_box:
            page.set_cropbox(*crop_box)
        document.save(stream)
    return stream


def build_unicode_pdf(glyph_texts):
    """Draw one glyph for each of `glyph_texts`, mapped to it by a ToUnicode table.

    This covers any script without depending on an installed font.
    """
    codes = bytes(range(ord("A"), ord("A") + len(glyph_texts)))
    mappings = "\n".join(
        f"<{code:02x}> <{text.encode('utf-16-be', 'surrogatepass').hex()}>"
        for code, text in zip(codes, glyph_texts, strict=True)
    )
    cmap = f"begincmap {len(codes)} beginbfchar\n{mappings}\nendbfchar endcmap"
    content = f"BT /F1 12 Tf 100 700 Td <{codes.hex()}> Tj ET"
    return build_raw_pdf(
        "<< /Type /Catalog /Pages 2 0 R >>",
        "<< /Type /Pages /Kids [3 0 R] /Count 1 >>",
        "<< /Type /Page /Parent 2 0 R /MediaBox [0 0 600 800] /Contents 4 0 R"
        " /Resources << /Font << /F1 5 0 R >> >> >>",
        f"<< /Length {len(content)} >> stream\n{content}\nendstream",
        "<< /Type /Font /Subtype /Type1 /BaseFont /Helvetica /ToUnicode 6 0 R >>",
        f"<< /Length {len(cmap)} >> stream\n{cmap}\nendstream",
    )


def build_raw_pdf(*objects):
    """Number `objects` from 1; the first is the catalog. PDFium rebuilds the cross-references."""
    body = "".join(f"{number} 0 obj\n{text}\nendobj\n" for number, text in enumerate(objects, 1))
    return io.BytesIO(f"%PDF-1.7\n{body}trailer << /Root 1 0 R >>\n%%EOF\n".encode())


def render_text(pdf, page_number=1):
    return json.loads(render_page_range(pdf, page_number, page_number).text_index)["pages"][0]


def get_word_boxes(page_text):
    """Return (word, box) pairs in reading order."""
    words = re.split("[ \n]", page_text["text"])
    return list(zip(words, np.reshape(page_text["boxes"], (-1, 4)).tolist(), strict=True))


def render_image(pdf, *, is_high_contrast=False):
    """Decode the first page, swapping the palette chunk as a device does."""
    rendered = render_page_range(pdf, 1, 1)
    page = rendered.summary["pages"][0]
    png = rendered.images[page["sha256"]]
    if is_high_contrast:
        chunk = base64.b64decode(page["highContrastPalette"])
        png = png[:PALETTE_OFFSET] + chunk + png[PALETTE_OFFSET + len(chunk) :]
    return Image.open(io.BytesIO(png))


def get_color(image, x, y):
    """Return the RGB value at a point in PDF coordinates."""
    position = (int(x / PAGE_WIDTH * image.width), int((1 - y / PAGE_HEIGHT) * image.height))
    return image.convert("RGB").getpixel(position)
