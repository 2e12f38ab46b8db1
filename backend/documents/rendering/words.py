"""Splits the characters of a page into lines of words, each with its box."""

import math
import re
import unicodedata
from contextlib import closing
from typing import NamedTuple

import pypdfium2 as pdfium
import pypdfium2.raw as pdfium_c

from .geometry import PageGeometry

IDEOGRAPHS = "\u3001-\u30ff\u3400-\u4dbf\u4e00-\u9fff\uf900-\ufaff\U00020000-\U0003ffff"
DOT_LEADER_PATTERN = re.compile(r"[.·…](?: ?[.·…]){2,}")
TOKEN_PATTERN = re.compile(rf"\n|[{IDEOGRAPHS}]|[^\s\x00-\x1f{IDEOGRAPHS}]+\x02?")


class Word(NamedTuple):
    text: str
    box: list[float]
    font_size: float
    is_bold: bool


def extract_lines(page: pdfium.PdfPage, geometry: PageGeometry) -> list[list[Word]]:
    lines: list[list[Word]] = [[]]
    rect, matrix = pdfium_c.FS_RECTF(), pdfium_c.FS_MATRIX()
    with closing(page.get_textpage()) as text_page:
        codes = (pdfium_c.FPDFText_GetUnicode(text_page, i) for i in range(text_page.count_chars()))
        text = "".join(
            chr(code) if code < 0xD800 or 0xDFFF < code < 0x110000 else " " for code in codes
        )
        text = DOT_LEADER_PATTERN.sub(lambda match: " " * len(match[0]), text)
        for match in TOKEN_PATTERN.finditer(text):
            if match[0] == "\n":
                lines.append([])
                continue
            xs, ys = [], []
            for index in (match.start(), match.end() - 1):
                pdfium_c.FPDFText_GetLooseCharBox(text_page, index, rect)
                xs += [rect.left, rect.right]
                ys += [rect.top, rect.bottom]
            box = geometry.convert_boxes([min(xs), min(ys), max(xs), max(ys)])[0].tolist()
            pdfium_c.FPDFText_GetMatrix(text_page, match.start(), matrix)
            size = pdfium_c.FPDFText_GetFontSize(text_page, match.start()) * math.hypot(
                matrix.c, matrix.d
            )
            word = unicodedata.normalize("NFKC", match[0]).replace("\x02", "-").replace(" ", "")
            lines[-1].append(Word(word, box, size, False))
            if match[0].endswith("\x02"):
                lines.append([])
    return [line for line in lines if line]
