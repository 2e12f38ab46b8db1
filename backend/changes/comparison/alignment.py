"""Finds the differing ranges of two token sequences in about linear time.

RapidFuzz computes an exact longest common subsequence, in time and memory proportional to the
product of the lengths. Longer inputs are first cut at phrases that both sides have equally often.
"""

from bisect import bisect_left
from collections.abc import Iterator
from typing import NamedTuple

import numpy as np
from numpy.typing import NDArray
from rapidfuzz.distance import LCSseq

MAX_EXACT_CELL_COUNT = 2_000**2
WINDOW_LENGTH = 8_000
PHRASE_LENGTHS = (12, 5, 3)
HASH_MULTIPLIER = np.uint64(0x9E3779B97F4A7C15)

Ids = NDArray[np.uint64]


class Hunk(NamedTuple):
    """The tokens `old` were replaced by the tokens `new`. One of them can be empty."""

    old: range
    new: range


class Match(NamedTuple):
    old_start: int
    new_start: int
    length: int


def find_hunks(old_keys: list[str], new_keys: list[str]) -> list[Hunk]:
    """Return the hunks in order. The tokens between them are equal on both sides."""
    id_by_key: dict[str, int] = {}
    old, new = (
        np.array([id_by_key.setdefault(key, len(id_by_key)) for key in keys], dtype=np.uint64)
        for keys in (old_keys, new_keys)
    )
    whole = Hunk(range(len(old)), range(len(new)))
    return list(_subtract_matches(whole, _find_matches(old, new, whole, PHRASE_LENGTHS)))


def _subtract_matches(region: Hunk, matches: list[Match]) -> Iterator[Hunk]:
    old_index, new_index = region.old.start, region.new.start
    for match in [*matches, Match(region.old.stop, region.new.stop, 0)]:
        if (match.old_start, match.new_start) != (old_index, new_index):
            yield Hunk(range(old_index, match.old_start), range(new_index, match.new_start))
        old_index, new_index = match.old_start + match.length, match.new_start + match.length


def _find_matches(old: Ids, new: Ids, region: Hunk, phrase_lengths: tuple[int, ...]) -> list[Match]:
    if len(region.old) * len(region.new) <= MAX_EXACT_CELL_COUNT:
        return _match_exactly(old, new, region)
    if not phrase_lengths:
        return _match_in_windows(old, new, region)
    anchors = _match_phrases(old, new, region, phrase_lengths[0])
    gap_matches = [
        match
        for gap in _subtract_matches(region, anchors)
        for match in _find_matches(old, new, gap, phrase_lengths[1:])
    ]
    return sorted(anchors + gap_matches)


def _match_exactly(old: Ids, new: Ids, region: Hunk) -> list[Match]:
    opcodes = LCSseq.opcodes(
        old[region.old.start : region.old.stop].tolist(),
        new[region.new.start : region.new.stop].tolist(),
    )
    return [
        Match(region.old.start + block.a, region.new.start + block.b, block.size)
        for block in opcodes.as_matching_blocks()
        if block.size
    ]


def _match_in_windows(old: Ids, new: Ids, region: Hunk) -> list[Match]:
    """Match a region with no anchor, keeping the first half of each window's matches."""
    matches: list[Match] = []
    while len(region.old) * len(region.new) > WINDOW_LENGTH**2:
        window = Hunk(region.old[:WINDOW_LENGTH], region.new[:WINDOW_LENGTH])
        found = _match_exactly(old, new, window)
        matches += found[: (len(found) + 1) // 2]
        old_step, new_step = len(window.old), len(window.new)
        if found:
            last = matches[-1]
            old_step = last.old_start + last.length - region.old.start
            new_step = last.new_start + last.length - region.new.start
        if max(old_step, new_step) < WINDOW_LENGTH // 8:
            old_step, new_step = (max(step, WINDOW_LENGTH // 8) for step in (old_step, new_step))
        region = Hunk(region.old[old_step:], region.new[new_step:])
    return matches + _match_exactly(old, new, region)


def _hash_phrases(ids: Ids, phrase_length: int) -> Ids:
    phrase_count = max(len(ids) - phrase_length + 1, 0)
    hashes = np.zeros(phrase_count, dtype=np.uint64)
    for offset in range(phrase_length):
        hashes = hashes * HASH_MULTIPLIER + ids[offset : offset + phrase_count]
    return hashes


def _match_phrases(old: Ids, new: Ids, region: Hunk, phrase_length: int) -> list[Match]:
    """Pair the n-th occurrences of each equally frequent phrase, and keep the pairs in order."""
    old_hashes = _hash_phrases(old[region.old.start : region.old.stop], phrase_length)
    new_hashes = _hash_phrases(new[region.new.start : region.new.stop], phrase_length)
    distinct, phrase_ids = np.unique(np.concatenate([old_hashes, new_hashes]), return_inverse=True)
    old_ids, new_ids = np.split(phrase_ids, [len(old_hashes)])
    old_counts, new_counts = (
        np.bincount(ids, minlength=len(distinct)) for ids in (old_ids, new_ids)
    )
    is_paired = old_counts == new_counts

    old_order, new_order = (np.argsort(ids, kind="stable") for ids in (old_ids, new_ids))
    pairs = np.column_stack(
        [
            old_order[is_paired[old_ids[old_order]]] + region.old.start,
            new_order[is_paired[new_ids[new_order]]] + region.new.start,
        ]
    )
    # Only a phrase's first token is matched, so a hash collision cannot hide a difference.
    pairs = pairs[old[pairs[:, 0]] == new[pairs[:, 1]]]
    pairs = pairs[np.argsort(pairs[:, 0])]
    pairs = pairs[_find_increasing_indexes(pairs[:, 1].tolist())]
    runs = np.split(pairs, (np.diff(pairs, axis=0) != 1).any(axis=1).nonzero()[0] + 1)
    return [Match(int(run[0, 0]), int(run[0, 1]), len(run)) for run in runs if len(run)]


def _find_increasing_indexes(values: list[int]) -> list[int]:
    """Return the indexes of a longest increasing subsequence of `values`."""
    tails: list[int] = []
    ranks = []
    for value in values:
        rank = bisect_left(tails, value)
        tails[rank : rank + 1] = [value]
        ranks.append(rank)
    indexes: list[int] = []
    for index in reversed(range(len(values))):
        if ranks[index] == len(tails) - len(indexes) - 1:
            indexes.append(index)
    return indexes[::-1]
