"""Drops the hunks that typesetting or OCR caused. Differing numbers, signs and negations stay."""

import re
from collections import Counter

from rapidfuzz.distance import Levenshtein

from .alignment import Hunk
from .body_text import BodyText
from .page_references import PageReferences
from .pages import BOTTOM, TOP, Page

NUMBER = re.compile(r"(?:(?<!\d)(?:-|[+±<>≤≥] ?))?(?:(?<!\w)\.)?\d+(?:[.,]\d+)*")
SEPARATOR = re.compile(r"[\s.,;:()]")
CAPTION = re.compile(r"(?:fig|figure|table) \S*\d")
NEGATION = re.compile(r"\b(?:no|not|never|cannot|non\w*|un\w+|dis\w+)\b|n't")
NEGATING_PREFIXES = ("a", "ab", "de", "il", "im", "in", "ir")
SIGN = re.compile(r"[+±<>≤≥]")
DIGIT_LOOKALIKES = str.maketrans("oil|sb", "011158")
LETTER_LOOKALIKES = str.maketrans("01i|58", "olllsb")
CHARACTERS_PER_OCR_ERROR = 10
MIN_OCR_TOLERANCE_LENGTH = 5
MAX_OCR_NOISE_LENGTH = 200
FOOTNOTE_HEIGHT_RATIO = 0.92


def list_numbers(text: str) -> list[str]:
    """Return the numbers with their signs. "< 5" is "<5"."""
    return [number.replace(" ", "") for number in NUMBER.findall(text)]


def drop_noise(hunks: list[Hunk], old: BodyText, new: BodyText) -> list[Hunk]:
    old_references, new_references = PageReferences(old), PageReferences(new)

    def is_noise(hunk: Hunk) -> bool:
        old_text = " ".join(old.keys[hunk.old.start : hunk.old.stop])
        new_text = " ".join(new.keys[hunk.new.start : hunk.new.stop])
        if _is_respaced(old_text, new_text):
            return True
        if _is_on_ocr_page(old, hunk.old) or _is_on_ocr_page(new, hunk.new):
            return _is_misread(old_text, new_text)
        return (
            len(hunk.old) == len(hunk.new) == 1
            and old_references.is_reference(hunk.old.start)
            and new_references.is_reference(hunk.new.start)
            and not _is_page_unmoved(old_references.list_named_pages(old_text), old, new)
        )

    return _drop_moved_floats([hunk for hunk in hunks if not is_noise(hunk)], old, new)


def _is_page_unmoved(named_pages: list[Page], old: BodyText, new: BodyText) -> bool:
    """Whether every page of `old` that a number names has the same label and text in `new`.

    Such a number did not follow a page shift, so it is a value.
    """

    def get_content(text: BodyText, page: Page) -> tuple[str, list[str]]:
        tokens = text.get_page_tokens(page)
        return page.label, text.keys[tokens.start : tokens.stop]

    return all(
        page.number <= len(new.pages)
        and get_content(old, page) == get_content(new, new.pages[page.number - 1])
        for page in named_pages
    )


def _is_respaced(old_text: str, new_text: str) -> bool:
    """Whether only spaces differ, as when a line breaks in "and/or". "1 5" differs from "15"."""
    has_same_numbers = list_numbers(old_text) == list_numbers(new_text)
    return has_same_numbers and SEPARATOR.sub("", old_text) == SEPARATOR.sub("", new_text)


def _is_on_ocr_page(text: BodyText, tokens: range) -> bool:
    return all(text.get_page(index).is_ocr for index in {tokens.start, *tokens[-1:]})


def _list_ocr_numbers(text: str) -> list[str]:
    """Return the numbers of the words that are mostly digits, with "25O" read as 250."""
    return [
        number
        for word in text.split()
        if 2 * sum(map(str.isdigit, word)) >= sum(map(str.isalnum, word)) > 0
        for number in NUMBER.findall(word.translate(DIGIT_LOOKALIKES))
    ]


def _has_negating_prefix(old_text: str, new_text: str) -> bool:
    """Whether a word gained or lost a prefix, as in "sufficient" and "insufficient"."""
    old_words, new_words = set(old_text.split()), set(new_text.split())
    return any(
        prefix + word in other_words
        for words, other_words in ((old_words, new_words), (new_words, old_words))
        for word in words
        for prefix in NEGATING_PREFIXES
    )


def _is_misread(old_text: str, new_text: str) -> bool:
    if max(len(old_text), len(new_text)) > MAX_OCR_NOISE_LENGTH:
        return False
    if _list_ocr_numbers(old_text) != _list_ocr_numbers(new_text):
        return old_text.translate(DIGIT_LOOKALIKES) == new_text.translate(DIGIT_LOOKALIKES)
    if SIGN.findall(old_text) != SIGN.findall(new_text) or _has_negating_prefix(old_text, new_text):
        return False
    old_letters, new_letters = (
        re.sub(r"[\W_]", "", text.replace("rn", "m").translate(LETTER_LOOKALIKES))
        for text in (old_text, new_text)
    )
    if old_letters == new_letters:
        return True
    length = min(len(old_letters), len(new_letters))
    return (
        length >= MIN_OCR_TOLERANCE_LENGTH
        and len(NEGATION.findall(old_text)) == len(NEGATION.findall(new_text))
        and re.findall(r"\d", old_text) == re.findall(r"\d", new_text)
        and Levenshtein.distance(old_letters, new_letters) <= 1 + length // CHARACTERS_PER_OCR_ERROR
    )


def _drop_moved_floats(hunks: list[Hunk], old: BodyText, new: BodyText) -> list[Hunk]:
    """Drop a footnote or caption that a page break moved. Other moved text, like a step, stays."""
    removed = {hunk: _get_float_text(old, hunk.old) for hunk in hunks if not hunk.new}
    added = {hunk: _get_float_text(new, hunk.new) for hunk in hunks if not hunk.old}
    removed_counts, added_counts = Counter(removed.values()), Counter(added.values())
    moved = {
        hunk
        for hunk, text in (removed | added).items()
        if text and removed_counts[text] == added_counts[text]
    }
    return [hunk for hunk in hunks if hunk not in moved]


def _get_float_text(text: BodyText, tokens: range) -> str | None:
    """Return the text of `tokens` if they are a caption, or end a page in smaller type."""
    joined_keys = " ".join(text.keys[tokens.start : tokens.stop])
    if CAPTION.match(joined_keys) and tokens.start in text.line_starts:
        return joined_keys
    if tokens.start == 0 or not text.is_page_end(tokens.stop):
        return None
    body_box, note_box = text.get_box(tokens.start - 1), text.get_box(tokens[-1])
    if note_box[BOTTOM] - note_box[TOP] > FOOTNOTE_HEIGHT_RATIO * (
        body_box[BOTTOM] - body_box[TOP]
    ):
        return None
    return joined_keys
