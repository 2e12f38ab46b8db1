"""Returns a running line to the body when the revision changed a limit or a negation in it.

A limit or a table row can repeat at the top of each page, where it has the position of a header.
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
        old_counts, new_counts = (
            Counter(_get_signature(phrase.text) for phrase in groups[wording])
            for groups in (old_groups, new_groups)
        )
        if old_counts != new_counts and len(old_counts | new_counts) > 1:
            for phrase in old_groups[wording] + new_groups[wording]:
                phrase.page.body_lines.append(phrase.line)
                phrase.page.body_lines.sort(key=lambda line: line.start)


def _get_signature(text: str) -> Signature:
    values = SIGNED_NUMBER.findall(text) if VALUE_EVIDENCE.search(text) else []
    return (*NEGATION.findall(text), *values)


def _group_phrases(pages: list[Page]) -> dict[str, list[Phrase]]:
    """Group the running phrases by their letters, without negations."""
    groups = defaultdict(list)
    for page, page_numbers in zip(pages, _find_page_numbers(pages), strict=True):
        for line in page.running_lines:
            for phrase in _split_phrases(page, line, page_numbers):
                groups[re.sub(r"[\W\d]", "", NEGATION.sub("", phrase.text))].append(phrase)
    return groups


def _find_page_numbers(pages: list[Page]) -> Iterator[set[int]]:
    """Yield the integers in each page's running lines that count up with the pages."""
    integers_by_page = {
        page.number: {
            int(digits)
            for line in page.running_lines
            for digits in INTEGER.findall(" ".join(page.words[line.start : line.end]))
        }
        for page in pages
    }
    for page_number, integers in integers_by_page.items():
        yield {
            integer
            for integer in integers
            for offset in NEIGHBOR_OFFSETS
            if integer + offset in integers_by_page.get(page_number + offset, ())
        }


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
