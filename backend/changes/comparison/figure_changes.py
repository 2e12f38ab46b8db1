"""Finds the figures that have no equal on the corresponding pages of the other revision."""

from collections.abc import Iterator

import numpy as np

from .alignment import Hunk
from .body_text import BodyText, build_area_span
from .figures import Figure, extract_figures, is_same_figure
from .formats import Change, RenderedRevision
from .pages import Page

# A figure floats to the next page or two when the text around it reflows.
PAGE_OFFSETS = (0, 1, -1, 2, -2, 3, -3)


def find_figure_changes(
    old_revision: RenderedRevision,
    new_revision: RenderedRevision,
    old: BodyText,
    new: BodyText,
    hunks: list[Hunk],
) -> Iterator[Change]:
    """Yield at most one change a page. Pages with the same image in both are never decoded."""
    shared_hashes = {page.sha256 for page in old.pages} & {page.sha256 for page in new.pages}
    old_numbers = _map_page_numbers(new, old, [(hunk.new, hunk.old) for hunk in hunks])
    unmatched_by_page: dict[int, list[Figure]] = {}

    def get_unmatched_figures(page: Page) -> list[Figure]:
        if page.sha256 not in shared_hashes and page.number not in unmatched_by_page:
            png = old_revision.read_image(page.sha256)
            unmatched_by_page[page.number] = extract_figures(page, png)
        return unmatched_by_page.get(page.number, [])

    replaced_numbers = set()
    for page, old_number in zip(new.pages, old_numbers, strict=True):
        if page.sha256 in shared_hashes:
            continue
        numbers = [old_number + offset for offset in PAGE_OFFSETS]
        old_pages = [old.pages[number - 1] for number in numbers if 1 <= number <= len(old.pages)]
        candidates = [get_unmatched_figures(old_page) for old_page in old_pages]
        # The rules of a table follow its text, so they count only where the text is the same.
        has_same_text = any(_get_keys(old, entry) == _get_keys(new, page) for entry in old_pages)
        changed = [
            figure
            for figure in extract_figures(page, new_revision.read_image(page.sha256))
            if not _remove_equal_figure(candidates, figure)
            and (has_same_text or not figure.is_text_frame)
        ]
        if changed:
            replaced_numbers.update(numbers[:3])
            yield _build_change(page, changed, is_removed=False)

    new_numbers = _map_page_numbers(old, new, [(hunk.old, hunk.new) for hunk in hunks])
    for old_page, new_number in zip(old.pages, new_numbers, strict=True):
        removed = [figure for figure in get_unmatched_figures(old_page) if not figure.is_text_frame]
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


def _remove_equal_figure(candidates: list[list[Figure]], figure: Figure) -> bool:
    """Remove the first equal of `figure` from `candidates`, and return whether there was one."""
    for figures in candidates:
        for candidate in figures:
            if is_same_figure(candidate, figure):
                figures.remove(candidate)
                return True
    return False


def _build_change(page: Page, figures: list[Figure], *, is_removed: bool) -> Change:
    return {
        "kind": "removedFigure" if is_removed else "figure",
        "label": page.label,
        "hasNumberChange": False,
        "segments": [],
        "spans": [build_area_span(page.number, figure.top, figure.bottom) for figure in figures],
        "oldSpans": [],
    }
