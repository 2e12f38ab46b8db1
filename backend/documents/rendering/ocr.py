"""Reads the words of a scanned page with the Tesseract program, which is optional."""

import io
import logging
import os
import shutil
import subprocess

import pypdfium2 as pdfium
from PIL import Image

from .hocr import RecognizedPage, parse_hocr
from .page_image import calculate_image_size, rasterize_page
from .words import Line

logger = logging.getLogger(__name__)

DEFAULT_LANGUAGES = "eng"
# 300 dpi on A4, the resolution that Tesseract recommends.
OCR_LONG_EDGE_PIXEL_COUNT = 3500
POINTS_PER_INCH = 72
# Counterclockwise. Tesseract's own orientation detection needs a page full of text.
ROTATIONS = (0, 270, 90, 180)
# A rotation at which this share of the characters is read with confidence is upright.
MIN_UPRIGHT_SHARE = 0.7
# Fewer confident characters than this are the texture of a picture.
MIN_CHARACTER_COUNT = 4
TESSERACT_TIMEOUT_SECONDS = 90
MAX_PAGE_SECONDS = TESSERACT_TIMEOUT_SECONDS * len(ROTATIONS)


def is_ocr_available() -> bool:
    return shutil.which("tesseract") is not None


def recognize_lines(page: pdfium.PdfPage) -> list[Line]:
    """Return the lines of `page` in reading order, or none if Tesseract fails on it."""
    width_points, height_points = page.get_size()
    width, height = calculate_image_size(width_points, height_points, OCR_LONG_EDGE_PIXEL_COUNT)
    pixels = rasterize_page(page, width, height)
    image = Image.frombytes("RGB", (width, height), pixels.data, "raw", "BGRX").convert("L")
    del pixels
    try:
        best = _recognize_best_rotation(image, pixels_per_point=width / width_points)
    except (subprocess.SubprocessError, FileNotFoundError) as error:
        logger.warning("Tesseract failed: %s %s", error, getattr(error, "stderr", ""))
        return []
    return best.lines if best.confident_character_count >= MIN_CHARACTER_COUNT else []


def _recognize_best_rotation(image: Image.Image, *, pixels_per_point: float) -> RecognizedPage:
    results = []
    for rotation in ROTATIONS:
        rotated_image = image.rotate(rotation, expand=True)
        hocr = _run_tesseract(rotated_image, dpi=round(pixels_per_point * POINTS_PER_INCH))
        result = parse_hocr(hocr, rotation=rotation, pixels_per_point=pixels_per_point)
        results.append(result)
        required_count = max(MIN_CHARACTER_COUNT, result.character_count * MIN_UPRIGHT_SHARE)
        if result.confident_character_count >= required_count:
            break
    return max(results, key=lambda result: result.confident_character_count)


def _run_tesseract(image: Image.Image, *, dpi: int) -> bytes:
    content = io.BytesIO()
    image.save(content, "PPM")
    languages = os.environ.get("OCR_LANGUAGES", DEFAULT_LANGUAGES)
    command = ["tesseract", "stdin", "stdout", "-l", languages, "--dpi", str(dpi), "hocr"]
    return subprocess.run(  # noqa: S603 - no argument comes from the PDF.
        command,
        input=content.getvalue(),
        capture_output=True,
        # Workers already run in parallel, and Tesseract's threads would compete with them.
        env={**os.environ, "OMP_THREAD_LIMIT": "1"},
        timeout=TESSERACT_TIMEOUT_SECONDS,
        check=True,
    ).stdout
