"""Parses page numbers as they are printed: "12", "iv", "3-12", "G-2"."""

import re
from typing import NamedTuple

ARABIC_PATTERN = re.compile(r"((?:[A-Z\d]{1,5}[-.]){0,4})(\d{1,5})", re.ASCII)
ROMAN_PATTERN = re.compile(r"((?:[A-Z\d]{1,5}[-.]){0,4})([ivxlc]+|[IVXLC]+)", re.ASCII)
# A page that a revision inserted after "3-2" prints "3-2A".
INSERTED_PAGE_PATTERN = re.compile(r"((?:[A-Z\d]{1,5}[-.]){0,4}\d{1,5})[A-Za-z]", re.ASCII)
ROMAN_UNITS = ("", "i", "ii", "iii", "iv", "v", "vi", "vii", "viii", "ix")
ROMAN_TENS = ("", "x", "xx", "xxx", "xl", "l", "lx", "lxx", "lxxx", "xc")
# The index of a numeral is its value.
ROMAN_NUMERALS = [
    hundreds + tens + units
    for hundreds in ("", "c")
    for tens in ROMAN_TENS
    for units in ROMAN_UNITS
]
DASH_TRANSLATION = str.maketrans(dict.fromkeys("\u2010\u2011\u2012\u2013\u2014\u2212", "-"))


class PageNumber(NamedTuple):
    """`style` is how the value 1 is written: "1", "01", "i" or "I"."""

    prefix: str
    style: str
    value: int

    def add_pages(self, page_count: int) -> "PageNumber":
        return self._replace(value=self.value + page_count)

    def __str__(self) -> str:
        if self.style.isdigit() or self.value >= len(ROMAN_NUMERALS):
            return self.prefix + str(self.value).zfill(len(self.style))
        numeral = ROMAN_NUMERALS[self.value]
        return self.prefix + (numeral.upper() if self.style == "I" else numeral)


def normalize_dashes(text: str) -> str:
    """Replace typographic dashes and the minus sign with the hyphen that a keyboard has."""
    return text.translate(DASH_TRANSLATION)


def parse_page_number(text: str) -> PageNumber | None:
    if match := ARABIC_PATTERN.fullmatch(text):
        prefix, digits = match.groups()
        style = "1".zfill(len(digits)) if digits.startswith("0") else "1"
        return PageNumber(prefix, style, int(digits))
    match = ROMAN_PATTERN.fullmatch(text)
    if match and match[2].lower() in ROMAN_NUMERALS:
        prefix, numeral = match.groups()
        style = "I" if numeral.isupper() else "i"
        return PageNumber(prefix, style, ROMAN_NUMERALS.index(numeral.lower()))
    return None
