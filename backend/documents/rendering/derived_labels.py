"""Derives page labels from the numbers in headers and footers, where they form a sequence."""

from bisect import bisect_left, bisect_right
from collections import Counter, defaultdict
from collections.abc import Iterable
from typing import NamedTuple

from .formats import PageLandmarks
from .page_numbers import INSERTED_PAGE_PATTERN, PageNumber, parse_page_number

# A sequence continues over this many pages without a number, such as figures and blank pages.
MAX_UNNUMBERED_PAGE_COUNT = 3
ROW_TOLERANCE = 0.012
# A row holds page numbers if its numbers are in sequence on this many and this share of its pages.
MIN_ROW_PAGE_COUNT = 3
MIN_ROW_PAGE_SHARE = 0.5
# Where "3-12" and "57 of 300" are about equally frequent, cross-references use the first.
PREFIX_WEIGHT = 1.2


class Candidate(NamedTuple):
    page_index: int
    number: PageNumber
    y: float


Run = list[Candidate]


def derive_labels(pages: list[PageLandmarks]) -> list[str]:
    """Return a label for each page. One outside every sequence gets its page number."""
    candidates = [
        Candidate(page_index, number, printed["y"])
        for page_index, page in enumerate(pages)
        for printed in page["numbers"]
        if (number := parse_page_number(printed["text"])) and number.value > 0
    ]
    runs = _group_runs(candidates)
    rows = _find_page_number_rows(candidates, runs, page_count=len(pages))
    runs = [run for run in runs if run[0].y in rows]

    numbers: dict[int, PageNumber] = {}
    sequences = _rank_sequences([run for run in runs if len(run) > 1])
    accepted = [run for run in sequences if _assign_sequence(run, numbers)]
    for candidate in _find_single_page_sections(runs):
        numbers.setdefault(candidate.page_index, candidate.number)
    for run in accepted:
        _assign_opening_pages(run[0], numbers)

    labels = {index: str(number) for index, number in numbers.items()}
    labels |= _find_inserted_pages(pages, labels)
    printed_labels = set(labels.values())
    return [
        labels.get(index) or _label_unnumbered(index + 1, printed_labels)
        for index in range(len(pages))
    ]


def _find_inserted_pages(pages: list[PageLandmarks], labels: dict[int, str]) -> dict[int, str]:
    """Label the pages outside a sequence that print the last label with a letter, as "3-2A"."""
    inserted_labels = {}
    last_label = None
    for index, page in enumerate(pages):
        if index in labels:
            last_label = labels[index]
            continue
        for printed in page["numbers"]:
            match = INSERTED_PAGE_PATTERN.fullmatch(printed["text"])
            if match and match[1] == last_label:
                inserted_labels[index] = match[0]
    return inserted_labels


def _group_runs(candidates: list[Candidate]) -> list[Run]:
    """Group the candidates of one row that go up by one with each page."""
    runs: dict[tuple[str, bool, int], list[Run]] = defaultdict(list)
    for candidate in candidates:
        prefix, style, value = candidate.number
        similar_runs = runs[prefix, style.isdigit(), value - candidate.page_index]
        for run in reversed(similar_runs):
            skipped_page_count = candidate.page_index - run[-1].page_index - 1
            is_same_row = abs(candidate.y - run[-1].y) <= ROW_TOLERANCE
            if is_same_row and 0 <= skipped_page_count <= MAX_UNNUMBERED_PAGE_COUNT:
                run.append(candidate)
                break
        else:
            similar_runs.append([candidate])
    return [run for similar_runs in runs.values() for run in similar_runs]


def _find_page_number_rows(
    candidates: list[Candidate], runs: list[Run], *, page_count: int
) -> set[float]:
    """Return each `y` at which a sequence is the rule, and not a coincidence in body text."""
    sequence_counts = _count_pages_by_row(
        candidate for run in runs if len(run) > 1 for candidate in run
    )
    total_counts = _count_pages_by_row(candidates)
    min_count = min(MIN_ROW_PAGE_COUNT, page_count)
    return {
        y
        for y, count in sequence_counts.items()
        if count >= max(min_count, total_counts[y] * MIN_ROW_PAGE_SHARE)
    }


def _count_pages_by_row(candidates: Iterable[Candidate]) -> dict[float, int]:
    page_indexes: dict[float, set[int]] = defaultdict(set)
    for candidate in candidates:
        page_indexes[candidate.y].add(candidate.page_index)
    rows = sorted(page_indexes)
    counts = {}
    for y in rows:
        start, end = bisect_left(rows, y - ROW_TOLERANCE), bisect_right(rows, y + ROW_TOLERANCE)
        counts[y] = len(set().union(*(page_indexes[row] for row in rows[start:end])))
    return counts


def _rank_sequences(runs: list[Run]) -> list[Run]:
    """Put the document's most frequent form of number first, and then the longest runs."""

    def get_form(run: Run) -> tuple[bool, bool]:
        return bool(run[0].number.prefix), run[0].y < 0.5

    page_counts = Counter(get_form(run) for run in runs for _ in run)

    def calculate_rank(run: Run) -> tuple[float, int]:
        weight = PREFIX_WEIGHT if run[0].number.prefix else 1
        return page_counts[get_form(run)] * weight, len(run)

    # A zero-padded number with no prefix is a printer's frame counter or part of a date.
    runs = [run for run in runs if run[0].number.prefix or len(run[0].number.style) <= 2]
    return sorted(runs, key=calculate_rank, reverse=True)


def _assign_sequence(run: Run, numbers: dict[int, PageNumber]) -> bool:
    """Number the pages that `run` spans, unless a higher-ranked run has one of them."""
    first = run[0]
    page_indexes = range(first.page_index, run[-1].page_index + 1)
    if any(index in numbers for index in page_indexes):
        return False
    numbers |= {index: first.number.add_pages(index - first.page_index) for index in page_indexes}
    return True


def _find_single_page_sections(runs: list[Run]) -> list[Candidate]:
    """Return first pages such as "4-1". A number that repeats is a code or a version."""
    counts = Counter(candidate.number for run in runs for candidate in run)
    return [
        first
        for first, *rest in runs
        if not rest and first.number.prefix and first.number.value == counts[first.number] == 1
    ]


def _assign_opening_pages(first: Candidate, numbers: dict[int, PageNumber]) -> None:
    """Count back to 1, since the opening page of a chapter often prints no number."""
    page_indexes = range(first.page_index - first.number.value + 1, first.page_index)
    is_free = page_indexes.start >= 0 and not any(index in numbers for index in page_indexes)
    # After inserted pages the sequence resumes, and the pages before them hold the lower numbers.
    is_resumed = numbers.get(page_indexes.start - 1) == first.number.add_pages(-1)
    if is_free and not is_resumed and len(page_indexes) <= MAX_UNNUMBERED_PAGE_COUNT:
        for index in page_indexes:
            numbers[index] = first.number.add_pages(index - first.page_index)


def _label_unnumbered(page_number: int, printed_labels: set[str]) -> str:
    """Brackets keep a cover from taking the label of the page that prints "1"."""
    return f"[{page_number}]" if str(page_number) in printed_labels else str(page_number)
