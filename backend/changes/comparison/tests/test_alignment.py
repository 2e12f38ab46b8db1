from random import Random

import pytest

from changes.comparison.alignment import find_hunks


def create_words(random, count, vocabulary_size):
    return [str(random.randrange(vocabulary_size)) for _ in range(count)]


def apply_hunks(old, new, hunks):
    result = list(old)
    for hunk in reversed(hunks):
        result[hunk.old.start : hunk.old.stop] = new[hunk.new.start : hunk.new.stop]
    return result


@pytest.mark.parametrize("vocabulary_size", [1, 2, 50, 5_000, 10**9])
@pytest.mark.parametrize(("old_count", "new_count"), [(0, 9), (40, 30), (20_000, 17_000)])
def test_hunks_turn_the_old_tokens_into_the_new(vocabulary_size, old_count, new_count):
    random = Random(1)
    old, new = (create_words(random, count, vocabulary_size) for count in (old_count, new_count))

    assert apply_hunks(old, new, find_hunks(old, new)) == new


def test_one_edit_among_repeated_chapters_is_one_hunk():
    old = create_words(Random(1), 3_000, 500) * 10
    new = [*old[:20_000], "edited", *old[20_001:]]

    assert find_hunks(old, new) == [(range(20_000, 20_001), range(20_000, 20_001))]
