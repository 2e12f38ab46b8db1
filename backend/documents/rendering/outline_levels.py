"""Nests the titles of a derived table of contents by their numbers and font sizes."""

import re
from collections import Counter
from typing import NamedTuple

from .formats import OutlineEntry
from .page_numbers import normalize_dashes

LEVEL_COUNT = 3
# A section number, after at most one word: "3.2", "Chapter 3", "AMC1 145.A.30".
SECTION_NUMBER_PATTERN = re.compile(
    r"(?P<word>[^\W\d]\w* )?(?P<number>(?:\d+|[A-Z](?=[.-]\d))(?:[.-](?:\d+| ?[A-Z](?=\.\d)))*)"
)
LETTERED_TITLE_PATTERN = re.compile(r"(\w+ )?([IVX]+|[A-Z])([.:]| -|$)")


class Title(NamedTuple):
    text: str
    page: int
    top: float
    size: float
    can_have_children: bool = True


class Section(NamedTuple):
    number: list[str]
    has_leading_word: bool
    is_numbered: bool
    size: float


def nest_titles(titles: list[Title]) -> list[OutlineEntry]:
    counts = Counter(round(title.size) for title in titles)
    common_sizes = [size for size, count in counts.items() if count > 1]
    sections = [_read_section(title, common_sizes) for title in titles]

    entries: list[OutlineEntry] = []
    ancestors: list[Section] = []
    for title, section, upcoming in zip(titles, sections, _list_upcoming(sections), strict=True):
        # A section stays open until its last numbered subsection, whatever lies between them.
        while ancestors and not (
            _is_subsection(section, ancestors[-1]) or _extends_number(upcoming, ancestors[-1])
        ):
            ancestors.pop()
        level = min(len(ancestors), LEVEL_COUNT - 1)
        entries.append({"title": title.text, "level": level, "page": title.page, "top": title.top})
        if title.can_have_children:
            ancestors.append(section)
    return entries


def _read_section(title: Title, common_sizes: list[int]) -> Section:
    text = normalize_dashes(title.text)
    match = SECTION_NUMBER_PATTERN.match(text)
    return Section(
        number=re.findall(r"\w+", match["number"]) if match else [],
        has_leading_word=bool(match and match["word"]),
        is_numbered=bool(match or LETTERED_TITLE_PATTERN.match(text)),
        # A size that is used once takes the next smaller one, or all later titles would nest in it.
        size=max((size for size in common_sizes if size <= round(title.size)), default=0),
    )


def _list_upcoming(sections: list[Section]) -> list[Section]:
    """Return, for each section, the first one from there on that has a number."""
    upcoming: list[Section] = []
    for section in reversed(sections):
        upcoming.append(section if section.number or not upcoming else upcoming[-1])
    return upcoming[::-1]


def _is_subsection(section: Section, parent: Section) -> bool:
    # A list restarts at "1." anywhere, but "3.2" and "Chapter 3" belong to no unnumbered title.
    if not parent.is_numbered and (len(section.number) > 1 or section.has_leading_word):
        return False
    return section.size < parent.size


def _extends_number(section: Section, parent: Section) -> bool:
    """True for "3.2" under "3", and for "AMC1 145.A.30" under the rule "145.A.30"."""
    if not parent.number or section.number[: len(parent.number)] != parent.number:
        return False
    is_reference = section.has_leading_word and not parent.has_leading_word
    return len(section.number) > len(parent.number) or (is_reference and len(parent.number) > 1)
