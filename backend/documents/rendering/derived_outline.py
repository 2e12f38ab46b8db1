"""Derives a table of contents from the headings of all pages."""

import re
from collections import Counter

from .formats import HeadingLine, OutlineEntry, PageLandmarks
from .headings import is_more_prominent
from .landmarks import MARGIN_HEIGHT, NUMBERED_TITLE_PATTERN
from .outline_levels import Title, nest_titles
from .page_numbers import normalize_dashes
from .text_layer import FontStyle

MAX_TITLE_LENGTH = 200
# A title that occurs more often is the field of a template, such as "Objective".
MAX_REPEAT_COUNT = 3
# A page with more titles is a form, a chart or a table. Only its numbered ones count.
MAX_PAGE_TITLE_COUNT = 12
# Headers can alternate between left and right pages.
MAX_HEADER_PAGE_DISTANCE = 2
MAX_HEADER_SIZE_RATIO = 1.3
FOOTER_TOP = 0.91
MIN_PAGE_COUNT_WITH_COVER = 5
MAX_SENTENCE_WORD_COUNT = 8

# Symbol fonts draw their bullets and tick boxes from the private use area.
BULLET_PATTERN = re.compile(r"[•◦▪□☐\ue000-\uf8ff]")
CAPTION_PATTERN = re.compile(
    r"(fig|figure|table|tbl)\b\.? ?[A-Z]?-?\d|(note|caution|warning)(\W*$| ?:)|https?:",
    re.IGNORECASE,
)


def derive_outline(pages: list[PageLandmarks], labels: list[str]) -> list[OutlineEntry]:
    body_style = _find_body_style(pages)
    excluded_lines = _find_running_headers(pages, labels, body_style)
    titles: list[Title] = []
    for index, page in enumerate(pages):
        lines = [
            line
            if (index, line["text"]) not in excluded_lines and _is_heading(line, body_style)
            else None
            for line in page["headings"]
        ]
        page_titles = _join_lines(lines, page_number=index + 1)
        if page["isContents"]:
            # The printed contents repeat the titles of other pages, under one of their own.
            is_continued = index > 0 and pages[index - 1]["isContents"]
            own_titles = [] if is_continued else sorted(page_titles, key=lambda title: -title.size)
            page_titles = [title._replace(can_have_children=False) for title in own_titles[:1]]
        elif len(page_titles) > MAX_PAGE_TITLE_COUNT:
            page_titles = [title for title in page_titles if _is_numbered(title.text)]
        titles += [title for title in page_titles if _is_section_title(title.text)]

    titles = _drop_repeated_titles(titles)
    if len(pages) >= MIN_PAGE_COUNT_WITH_COVER:
        titles = _drop_cover_titles(titles)
    return nest_titles(titles)


def _find_body_style(pages: list[PageLandmarks]) -> FontStyle:
    word_counts: Counter[float] = Counter()
    for page in pages:
        word_counts[page["bodySize"]] += page["wordCount"]
    return FontStyle(word_counts.most_common(1)[0][0], is_bold=False)


def _find_running_headers(
    pages: list[PageLandmarks], labels: list[str], body_style: FontStyle
) -> set[tuple[int, str]]:
    """Return the (page index, text) of each repeat. A chapter's first header is kept as a title."""
    occurrences: dict[tuple[str, float], list[tuple[int, str]]] = {}
    for index, page in enumerate(pages):
        for line in page["headings"]:
            words = normalize_dashes(line["text"]).split()
            is_small = line["size"] < body_style.size * MAX_HEADER_SIZE_RATIO
            if is_small and line["top"] < MARGIN_HEIGHT:
                words = [word for word in words if word != labels[index]]
            key = (" ".join(words), round(line["top"], 2))
            occurrences.setdefault(key, []).append((index, line["text"]))

    return {
        entry
        for entries in occurrences.values()
        for position, entry in enumerate(entries)
        if len(entries) > max(1, len(pages) / 2)
        or (position > 0 and entry[0] - entries[position - 1][0] <= MAX_HEADER_PAGE_DISTANCE)
    }


def _is_heading(line: HeadingLine, body_style: FontStyle) -> bool:
    """On a page of small print, ordinary text stands out too."""
    style = FontStyle(line["size"], line["isBold"])
    return line["top"] < FOOTER_TOP and is_more_prominent(style, body_style)


def _join_lines(lines: list[HeadingLine | None], *, page_number: int) -> list[Title]:
    """None stands for an excluded line, which no other line continues."""
    titles: list[Title] = []
    for index, line in enumerate(lines):
        if line is None:
            continue
        if line["isContinuation"] and lines[index - 1] is not None:
            is_subtitle = line["text"].isupper() != titles[-1].text.isupper()
            separator = " \N{EN DASH} " if is_subtitle and " " in line["text"] else " "
            text = f"{titles[-1].text}{separator}{line['text']}"[:MAX_TITLE_LENGTH].rstrip()
            titles[-1] = titles[-1]._replace(text=text, size=line["size"])
        else:
            titles.append(Title(line["text"], page_number, line["top"], line["size"]))
    return titles


def _is_numbered(text: str) -> bool:
    return NUMBERED_TITLE_PATTERN.match(text) is not None


def _is_section_title(text: str) -> bool:
    """Captions, lead-ins and emphasized sentences are set like headings, but start no section."""
    words = text.split()
    is_sentence = text.endswith(".") and len(words) > MAX_SENTENCE_WORD_COUNT
    is_fragment = text.endswith((",", ";", ":")) or (words[0].islower() and len(words) > 1)
    is_prose = (is_sentence or is_fragment) and not text[0].isdigit()
    is_caption_or_item = CAPTION_PATTERN.match(text) or BULLET_PATTERN.match(text)
    return sum(map(str.isalpha, text)) > 1 and not is_prose and not is_caption_or_item


def _drop_repeated_titles(titles: list[Title]) -> list[Title]:
    """Drop the fields of a template, and a header that repeats the title of the page before."""
    counts = Counter(title.text.casefold() for title in titles)
    positions = {(title.text, title.page) for title in titles}
    return [
        title
        for title in titles
        if (counts[title.text.casefold()] <= MAX_REPEAT_COUNT or _is_numbered(title.text))
        and not (title.top < MARGIN_HEIGHT and (title.text, title.page - 1) in positions)
    ]


def _drop_cover_titles(titles: list[Title]) -> list[Title]:
    """Drop the titles of page 1 that are in a size which no other page uses."""
    later_sizes = {title.size for title in titles if title.page > 1}
    kept_titles = [
        title for title in titles if title.size in later_sizes or _is_numbered(title.text)
    ]
    return kept_titles or titles
