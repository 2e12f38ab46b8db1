"""Restores the order of the letters within a right-to-left ligature.

PDFium reverses right-to-left text character by character. That also reverses the letters of a
glyph that the font maps to several of them, which were already in logical order.
"""

import re
import unicodedata
from itertools import groupby

from .text_layer import TextLayer

RIGHT_TO_LEFT_RUN_PATTERN = re.compile(r"[\u0590-\u08ff]{2,}")
# PDFium expands a presentation form after it reverses the text, so these arrive in order.
EXPANDED_PRESENTATION_FORMS = frozenset(
    part
    for code in (*range(0xFB1D, 0xFE00), *range(0xFE70, 0xFEFD))
    for part in unicodedata.normalize("NFKC", chr(code)).split()
)


def restore_ligature_order(layer: TextLayer) -> str:
    """Return `layer.text` in logical order. The letters of one glyph share a box."""

    def reorder_run(match: re.Match[str]) -> str:
        boxes = layer.read_boxes(range(*match.span())).tolist()
        glyphs = groupby(zip(match[0], boxes, strict=True), key=lambda entry: entry[1])
        texts = ("".join(character for character, _ in entries) for _, entries in glyphs)
        return "".join(text if _is_presentation_form(text) else text[::-1] for text in texts)

    return RIGHT_TO_LEFT_RUN_PATTERN.sub(reorder_run, layer.text)


def _is_presentation_form(text: str) -> bool:
    return unicodedata.normalize("NFC", text) in EXPANDED_PRESENTATION_FORMS
