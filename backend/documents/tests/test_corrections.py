import pytest
from hypothesis import given
from hypothesis import strategies as st

from documents.corrections import (
    LabelRange,
    advance_label,
    close_level_gaps,
    expand_label_ranges,
    group_label_ranges,
)


@pytest.mark.parametrize(
    ("label", "expected_label"),
    [
        ("3-9", "3-10"),
        ("iii", "iv"),
        ("GEN 1-09", "GEN 1-10"),
        ("A9", "A10"),
        ("App IX", "App X"),
        ("Appendix", "Appendix"),
    ],
)
def test_advance_label(label, expected_label):
    assert advance_label(label, 1) == expected_label


@given(st.lists(st.text("0129ivxIC-. a[]", min_size=1, max_size=7), min_size=1))
def test_label_ranges_reproduce_any_labels(labels):
    assert expand_label_ranges(group_label_ranges(labels), page_count=len(labels)) == labels


def test_pages_before_the_first_range_get_their_page_number():
    assert expand_label_ranges([LabelRange(3, "G-1")], page_count=4) == ["1", "2", "G-1", "G-2"]


def test_children_of_a_removed_entry_stay_siblings():
    outline = [{"level": level} for level in (1, 2, 1, 0, 2, 2)]

    assert [entry["level"] for entry in close_level_gaps(outline)] == [0, 1, 0, 0, 1, 1]
