"""Reads the characters of a page, with their boxes and fonts, from PDFium."""

import ctypes
import math
import re
import statistics
from collections.abc import Sequence
from itertools import repeat
from typing import NamedTuple

import numpy as np
import pypdfium2 as pdfium
import pypdfium2.raw as pdfium_c
from numpy.typing import NDArray

MAX_CODE_POINT = 0x10FFFF
# "bx" marks the bold extended fonts of TeX, such as CMBX12.
BOLD_FONT_NAME_PATTERN = re.compile(rb"bold|black|heavy|demi|-medi$|bx\d", re.IGNORECASE)
MIN_BOLD_WEIGHT = 600
ROTATION_SAMPLE_SIZE = 15


class FontStyle(NamedTuple):
    size: float
    is_bold: bool


class TextLayer:
    """The text of an open page. `text` has one character for each PDFium character index.

    `rotation` is the page rotation, in degrees, at which most of the text is upright.
    """

    def __init__(self, page: pdfium.PdfPage) -> None:
        self._load_text_page(page)
        displayed_rotation = page.get_rotation()
        self.rotation = self._find_main_rotation(default=displayed_rotation)
        if self.rotation != displayed_rotation:
            # PDFium orders a line from left to right as displayed, which reverses inverted text.
            page.set_rotation(self.rotation)
            self._load_text_page(page)
            page.set_rotation(displayed_rotation)

        self._font_name = ctypes.create_string_buffer(256)
        # FPDFText_GetText is faster, but it omits some characters and so shifts the indexes.
        indexes = range(self._text_page.count_chars())
        codes = map(pdfium_c.FPDFText_GetUnicode, repeat(self._handle), indexes)
        self.text = "".join([chr(code) if code <= MAX_CODE_POINT else " " for code in codes])

    def read_boxes(self, indexes: Sequence[int]) -> NDArray[np.float32]:
        """Return (left, bottom, right, top) in user space, at the full height of the font."""
        rects = (pdfium_c.FS_RECTF * len(indexes))()
        for index, rect in zip(indexes, rects, strict=True):
            pdfium_c.FPDFText_GetLooseCharBox(self._handle, index, rect)
        return np.frombuffer(rects, dtype=np.float32).reshape(-1, 4)[:, [0, 3, 2, 1]]

    def read_rotation(self, index: int) -> int:
        """Return the page rotation (0, 90, 180 or 270) at which a character is most upright."""
        matrix = self._read_matrix(index)
        return round(math.degrees(math.atan2(matrix.b, matrix.a)) / 90) % 4 * 90

    def read_style(self, index: int) -> FontStyle:
        matrix = self._read_matrix(index)
        size = pdfium_c.FPDFText_GetFontSize(self._handle, index) * math.hypot(matrix.c, matrix.d)
        name = self._font_name
        name.value = b""
        pdfium_c.FPDFText_GetFontInfo(self._handle, index, name, len(name), None)
        is_bold = (
            BOLD_FONT_NAME_PATTERN.search(name.value) is not None
            or pdfium_c.FPDFText_GetFontWeight(self._handle, index) >= MIN_BOLD_WEIGHT
        )
        return FontStyle(round(abs(size), 1), is_bold)

    def _load_text_page(self, page: pdfium.PdfPage) -> None:
        self._text_page = page.get_textpage()
        self._handle = self._text_page.raw

    def _find_main_rotation(self, *, default: int) -> int:
        character_count = self._text_page.count_chars()
        sample = range(0, character_count, character_count // ROTATION_SAMPLE_SIZE + 1)
        rotations = [
            self.read_rotation(index)
            for index in sample
            # The spaces and line breaks that PDFium inserts have no rotation of their own.
            if not pdfium_c.FPDFText_IsGenerated(self._handle, index)
        ]
        return statistics.mode(rotations or [default])

    def _read_matrix(self, index: int) -> pdfium_c.FS_MATRIX:
        matrix = pdfium_c.FS_MATRIX()
        pdfium_c.FPDFText_GetMatrix(self._handle, index, matrix)
        return matrix
