"""Turns a minimal word diff into the hunks that a reader would mark."""

from .alignment import Hunk
from .body_text import BodyText

MAX_SLIDE_DISTANCE = 50
MAX_COINCIDENT_LENGTH = 3


def join_fragments(hunks: list[Hunk], old: BodyText, new: BodyText) -> list[Hunk]:
    """Join the parts of one insertion or deletion that a coincident equal word separates."""
    joined: list[Hunk] = []
    for hunk in hunks:
        while joined and (candidate := _join_by_sliding(joined[-1], hunk, old, new)):
            joined.pop()
            hunk = candidate
        joined.append(hunk)
    return joined


def _join_by_sliding(first: Hunk, second: Hunk, old: BodyText, new: BodyText) -> Hunk | None:
    gap = second.old.start - first.old.stop
    if gap > MAX_SLIDE_DISTANCE:
        return None
    if gap in _list_slide_offsets(first, old, new, range(gap + 1)):
        return _join_hunks(_slide_hunk(first, gap), second)
    if -gap in _list_slide_offsets(second, old, new, range(-gap, 1)):
        return _join_hunks(first, _slide_hunk(second, -gap))
    return None


def align_to_lines(hunks: list[Hunk], old: BodyText, new: BodyText) -> list[Hunk]:
    """Slide each insertion or deletion that has several valid positions to whole sentences."""
    aligned: list[Hunk] = []
    for index, hunk in enumerate(hunks):
        start = aligned[-1].old.stop if aligned else 0
        end = hunks[index + 1].old.start if index + 1 < len(hunks) else len(old.keys)
        limits = range(
            -min(hunk.old.start - start, MAX_SLIDE_DISTANCE),
            min(end - hunk.old.stop, MAX_SLIDE_DISTANCE) + 1,
        )
        candidates = [
            _slide_hunk(hunk, offset) for offset in _list_slide_offsets(hunk, old, new, limits)
        ]
        aligned.append(max(candidates, key=lambda entry: _score_bounds(entry, old, new)))
    return aligned


def absorb_coincidences(hunks: list[Hunk]) -> list[Hunk]:
    """Join hunks across a few equal words, such as "of the" in two unrelated paragraphs."""
    joined: list[Hunk] = []
    for hunk in hunks:
        while joined:
            gap = hunk.old.start - joined[-1].old.stop
            smaller_length = min(max(map(len, entry)) for entry in (joined[-1], hunk))
            if gap > MAX_COINCIDENT_LENGTH or smaller_length <= gap:
                break
            hunk = _join_hunks(joined.pop(), hunk)
        joined.append(hunk)
    return joined


def _list_slide_offsets(hunk: Hunk, old: BodyText, new: BodyText, limits: range) -> range:
    """Return the offsets within `limits` by which `hunk` can move and leave the same result."""
    if hunk.old and hunk.new:
        return range(1)
    keys, tokens = (old.keys, hunk.old) if hunk.old else (new.keys, hunk.new)
    first = last = 0
    while first - 1 in limits and keys[tokens.start + first - 1] == keys[tokens.stop + first - 1]:
        first -= 1
    while last + 1 in limits and keys[tokens.start + last] == keys[tokens.stop + last]:
        last += 1
    return range(first, last + 1)


def _score_bounds(hunk: Hunk, old: BodyText, new: BodyText) -> int:
    text, tokens = (old, hunk.old) if hunk.old else (new, hunk.new)
    return sum(
        (index in text.line_starts) + (index == 0 or text.texts[index - 1].endswith((".", ":")))
        for index in (tokens.start, tokens.stop)
    )


def _slide_hunk(hunk: Hunk, offset: int) -> Hunk:
    return Hunk(*(range(tokens.start + offset, tokens.stop + offset) for tokens in hunk))


def _join_hunks(first: Hunk, second: Hunk) -> Hunk:
    return Hunk(range(first.old.start, second.old.stop), range(first.new.start, second.new.stop))
