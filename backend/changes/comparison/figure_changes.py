"""Finds the figures that have no equal on the corresponding pages of the other revision."""

from collections.abc import Iterator
from functools import lru_cache

import numpy as np

from .alignment import Hunk
from .body_text import BodyText, build_area_span
from .figures import Figure, extract_figures, is_same_figure
from .formats import Change, RenderedRevision
from .pages import Page

# A figure floats to the next page or two when the text around it reflows.
PAGE_OFFSETS = (0, 1, -1, 2, -2, 3, -3)


Bounds = tuple[float, float]


class BaseFigures:
    """The figures of the old revision. Only the pixels of recently used pages stay in memory."""

    def __init__(self, revision: RenderedRevision, pages: list[Page]) -> None:
        self.revision = revision
        self.page_by_number = {page.number: page for page in pages}
        self.unmatched_by_page: dict[int, set[Bounds]] = {}
        self.list_figures = lru_cache(maxsize=2 * len(PAGE_OFFSETS))(self._extract_figures)

    def _extract_figures(self, page_number: int) -> list[Figure]:
        page = self.page_by_number[page_number]
        figures = extract_figures(page, self.revision.read_image(page.sha256))
        bounds = {
            figure.bounds for figure in figures if not (figure.is_text_frame or figure.is_small)
        }
        self.unmatched_by_page.setdefault(page_number, bounds)
        return figures

    def match_figure(self, figure: Figure, page_numbers: list[int]) -> bool:
        """Mark an equal of `figure` as matched, preferring one that is not matched yet."""
        candidates = [
            (candidate, self.unmatched_by_page[number])
            for number in page_numbers
            if number in self.page_by_number
            for candidate in self.list_figures(number)
        ]
        candidates.sort(key=lambda entry: entry[0].bounds not in entry[1])
        for candidate, unmatched_bounds in candidates:
            if is_same_figure(candidate, figure):
                unmatched_bounds.discard(candidate.bounds)
                return True
        return False

    def list_unmatched_bounds(self, page_number: int) -> list[Bounds]:
        if page_number in self.page_by_number and page_number not in self.unmatched_by_page:
            self.list_figures(page_number)
        return sorted(self.unmatched_by_page.get(page_number, ()))


def find_figure_changes(
    old_revision: RenderedRevision,
    new_revision: RenderedRevision,
    old: BodyText,
    new: BodyText,
    hunks: list[Hunk],
) -> Iterator[Change]:
    """Yield the changes of each page. Pages with the same image in both are never decoded."""
    shared_hashes = {page.sha256 for page in old.pages} & {page.sha256 for page in new.pages}
    base_figures = BaseFigures(
        old_revision, [page for page in old.pages if page.sha256 not in shared_hashes]
    )
    old_numbers = _map_page_numbers(new, old, [(hunk.new, hunk.old) for hunk in hunks])
    replaced_numbers = set()
    for page, old_number in zip(new.pages, old_numbers, strict=True):
        if page.sha256 in shared_hashes:
            continue
        numbers = [old_number + offset for offset in PAGE_OFFSETS]
        old_pages = [old.pages[number - 1] for number in numbers if 1 <= number <= len(old.pages)]
        # The rules of a table follow its text, so they count only where the text is the same.
        has_same_text = any(_get_keys(old, entry) == _get_keys(new, page) for entry in old_pages)
        changed = [
            figure.bounds
            for figure in extract_figures(page, new_revision.read_image(page.sha256))
            if not base_figures.match_figure(figure, numbers)
            and not figure.is_small
            and (has_same_text or not figure.is_text_frame)
        ]
        if changed:
            replaced_numbers.update(numbers[:3])
            yield _build_change(page, changed, is_removed=False)

    new_numbers = _map_page_numbers(old, new, [(hunk.old, hunk.new) for hunk in hunks])
    for old_page, new_number in zip(old.pages, new_numbers, strict=True):
        removed = base_figures.list_unmatched_bounds(old_page.number)
        if removed and old_page.number not in replaced_numbers:
            yield _build_change(new.pages[new_number - 1], removed, is_removed=True)


def _map_page_numbers(
    source: BodyText, target: BodyText, range_pairs: list[tuple[range, range]]
) -> list[int]:
    """Return the number of the `target` page that corresponds to each page of `source`."""
    bounds = [(0, 0)]
    for source_tokens, target_tokens in range_pairs:
        bounds.append((source_tokens.start, target_tokens.start))
        bounds.append((source_tokens.stop, target_tokens.stop))
    bounds.append((len(source.keys), len(target.keys)))
    page_tokens = [source.get_page_tokens(page) for page in source.pages]
    middles = [(tokens.start + tokens.stop) // 2 for tokens in page_tokens]
    target_indexes = np.interp(middles, *np.transpose(bounds)).astype(int).tolist()
    number_by_hash = {page.sha256: page.number for page in target.pages}

    numbers: list[int] = []
    for page, tokens, target_index in zip(source.pages, page_tokens, target_indexes, strict=True):
        next_number = min(numbers[-1] + 1 if numbers else 1, len(target.pages))
        if tokens and target.keys:
            numbers.append(target.get_page(target_index).number)
        else:
            numbers.append(number_by_hash.get(page.sha256, next_number))
    return numbers


def _get_keys(text: BodyText, page: Page) -> list[str]:
    tokens = text.get_page_tokens(page)
    return text.keys[tokens.start : tokens.stop]


def _build_change(page: Page, bounds: list[Bounds], *, is_removed: bool) -> Change:
    return {
        "kind": "removedFigure" if is_removed else "figure",
        "label": page.label,
        "hasNumberChange": False,
        "segments": [],
        "spans": [build_area_span(page.number, top, bottom) for top, bottom in bounds],
        "oldSpans": [],
    }
