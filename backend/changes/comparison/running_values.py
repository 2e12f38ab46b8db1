"""Returns a running line to the body when the revision changed a value or a negation in it.

A limit, a setting or a table row can repeat at the top of each page, in the position of a header.
Chapter, document and page numbers are not values, so they stay out of the comparison.
"""

import re
from collections import Counter, defaultdict
from collections.abc import Iterator
from dataclasses import replace
from typing import NamedTuple

from .pages import Line, Page
from .running_lines import NEIGHBOR_OFFSETS, mask_editions, split_cells

INTEGER = re.compile(r"\d{1,9}")
SIGNED_NUMBER = re.compile(r"[-+\u2212±<>≤≥]? ?\d+(?:[.,]\d+)*")
NEGATION = re.compile(r"\b(?:not|never)\b")
VALUE_EVIDENCE = re.compile(
    r"\b(?:max|maximum|min|minimum|limit|exceed|maintain|above|below|within|mach|fl|flaps?"
    r"|v(?:mo|ne|no|fe|le|lo|ref|app|[12r])|mmo|n[12]|egt|caution|warning|note)\b.*\d"
    r"|\d ?(?:s|sec|seconds?|min|minutes?|h|hours?|m|km|mph|fpm|rpm|bar|g|t|gal|deg|degrees?)\b"
    r"|(?:^| )[-+\u2212]\d|[±<>≤≥] ?\d"
    # A table row.
    r"|(?: \d[\d.,]*){3}(?: |$)|(?: \| \d[\d.,]*){2}"
)
# A number that identifies a part or an edition of the manual, or counts its pages.
IDENTIFIER = re.compile(
    r"(?:\b(?:chapter|chap|ch|kapitel|chapitre|cap[ií]tulo|section|part|volume|vol|book|appendix"
    r"|annex|ata|figure|table|task|lesson|module|page|sheet|document|doc|form|revision|rev|issue"
    r"|edition|amendment|amdt|version|change|copyright)\b|©|@ (?:of|von|sur|de|di|/))"
    r"(?:[.:| ]|no\b)*\d[\d.]*"
)
# A number that is a word of its own, unlike those of "M200" and "107-2".
BARE_NUMBER = re.compile(r"(?<!\S)\d+(?:[.,]\d+)?(?=[.,;:]?(?: |$))")

# The negations and values of a phrase.
Signature = tuple[str, ...]


class Phrase(NamedTuple):
    """A cell of a running line, with the numeric cells that follow it, separated by "|"."""

    page: Page
    line: Line
    text: str


def restore_changed_values(old_pages: list[Page], new_pages: list[Page]) -> None:
    """Add to `body_lines` each running phrase whose values differ between the revisions."""
    old_groups, new_groups = _group_phrases(old_pages), _group_phrases(new_pages)
    for wording in old_groups.keys() & new_groups.keys():
        old, new = old_groups[wording], new_groups[wording]
        if _has_changed_signature(old, new) or _has_changed_bare_number(old, new):
            for phrase in old + new:
                phrase.page.body_lines.append(phrase.line)
                phrase.page.body_lines.sort(key=lambda line: line.start)


def _has_changed_signature(old: list[Phrase], new: list[Phrase]) -> bool:
    old_counts, new_counts = (
        Counter(_get_signature(phrase.text) for phrase in phrases) for phrases in (old, new)
    )
    return old_counts != new_counts and len(old_counts | new_counts) > 1


def _has_changed_bare_number(old: list[Phrase], new: list[Phrase]) -> bool:
    """Whether a number with no sign of being a limit changed, as in "Autobrake 2"."""
    old_numbers, new_numbers = (list(map(_list_bare_numbers, phrases)) for phrases in (old, new))
    # Where few phrases have a number, it is a page number that was not recognized.
    if 2 * sum(map(bool, old_numbers + new_numbers)) <= len(old + new):
        return False
    if len(old) == len(new):
        return old_numbers != new_numbers
    return set(old_numbers) != set(new_numbers)


def _list_bare_numbers(phrase: Phrase) -> tuple[str, ...]:
    start = 1 if _is_numbered_title(phrase) else 0
    text = IDENTIFIER.sub(" ", phrase.text)
    return tuple(BARE_NUMBER.findall(text, start)) if any(map(str.isalpha, text)) else ()


def _is_numbered_title(phrase: Phrase) -> bool:
    """True for "2 Limits" and "8.2 LIMITS", but not for "2 packs on" or "2 PACKS ON"."""
    first_word, *other_words = phrase.page.words[phrase.line.start : phrase.line.end]
    is_count_in_capitals = first_word.isdigit() and "".join(other_words).isupper()
    return not is_count_in_capitals and not "".join(other_words[:1]).islower()


def _get_signature(text: str) -> Signature:
    values = SIGNED_NUMBER.findall(text) if VALUE_EVIDENCE.search(text) else []
    return (*NEGATION.findall(text), *values)


def _group_phrases(pages: list[Page]) -> dict[str, list[Phrase]]:
    """Group the running phrases by their letters, without negations."""
    groups = defaultdict(list)
    page_numbers_by_line = _find_page_numbers(pages)
    for page in pages:
        for line in page.running_lines:
            page_numbers = page_numbers_by_line.get((page.number, line), set())
            for phrase in _split_phrases(page, line, page_numbers):
                groups[re.sub(r"[\W\d]", "", NEGATION.sub("", phrase.text))].append(phrase)
    return groups


def _find_page_numbers(pages: list[Page]) -> dict[tuple[int, Line], set[int]]:
    """Return the integers that count up with the pages, by page number and running line."""
    integers_by_line = {
        (page_number, line): set(map(int, INTEGER.findall(text)))
        for page_number, line, text in _iterate_varying_lines(pages)
    }
    integers_by_page = defaultdict(set)
    for (page_number, _), integers in integers_by_line.items():
        integers_by_page[page_number].update(integers)
    return {
        (page_number, line): {
            integer
            for integer in integers
            for offset in NEIGHBOR_OFFSETS
            if integer + offset in integers_by_page[page_number + offset]
        }
        for (page_number, line), integers in integers_by_line.items()
    }


def _iterate_varying_lines(pages: list[Page]) -> Iterator[tuple[int, Line, str]]:
    """Yield each running line that no nearby page repeats, with its page number and text."""
    texts_by_page = {
        page.number: {
            line: " ".join(page.words[line.start : line.end]) for line in page.running_lines
        }
        for page in pages
    }
    for page_number, texts in texts_by_page.items():
        neighbors = [texts_by_page.get(page_number + offset, {}) for offset in NEIGHBOR_OFFSETS]
        for line, text in texts.items():
            if not any(text in neighbor.values() for neighbor in neighbors):
                yield page_number, line, text


def _split_phrases(page: Page, line: Line, page_numbers: set[int]) -> list[Phrase]:
    phrases: list[Phrase] = []
    for cell in split_cells(page, line):
        text = INTEGER.sub(
            lambda match: "@" if int(match[0]) in page_numbers else match[0],
            mask_editions(page, cell),
        )
        if phrases and SIGNED_NUMBER.fullmatch(text):
            last = phrases[-1]
            phrases[-1] = Phrase(page, replace(last.line, end=cell.end), f"{last.text} | {text}")
        else:
            phrases.append(Phrase(page, cell, text))
    return phrases
