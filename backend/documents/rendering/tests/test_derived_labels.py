import pytest

from documents.rendering.derived_labels import derive_labels
from documents.rendering.landmarks import collect_landmarks
from documents.rendering.text_layer import FontStyle
from documents.rendering.words import Line


def build_line(text, top):
    words = text.split()
    boxes = [0.1, top, 0.2, top + 0.015] * len(words)
    return Line(words, boxes, FontStyle(10, is_bold=False), has_leader=False)


def derive_from_footers(footers, *, top=0.95):
    pages = [[build_line(footer, top)] if footer else [] for footer in footers]
    return derive_labels([collect_landmarks(lines, []) for lines in pages])


@pytest.mark.parametrize(
    "labels",
    [
        ["G-1", "G-2", "G-3"],
        ["ii", "iii", "iv", "1", "2"],
        ["3-11", "3-12", "4-1", "4-2"],
        ["1-1", "1-2", "1-3", "2-1", "3-1", "3-2"],
        ["3-1", "3-2", "3-2A", "3-2B", "3-3", "3-4"],
        ["02.10.09", "02.10.10", "02.10.11"],
    ],
    ids=" ".join,
)
def test_printed_sequence_becomes_the_labels(labels):
    assert derive_from_footers([f"Rev 21 Page {label}" for label in labels]) == labels


@pytest.mark.parametrize("template", ["- {} -", "Page {} of 40", "{}/40", "31 July 2024 {}"])
def test_number_is_found_among_other_footer_text(template):
    assert derive_from_footers(map(template.format, [7, 8, 9])) == ["7", "8", "9"]


@pytest.mark.parametrize("separator", ["\N{MINUS SIGN}", " \N{EN DASH} "])
def test_typographic_dash_becomes_a_hyphen(separator):
    assert derive_from_footers([f"3{separator}{value}" for value in (4, 5, 6)])[0] == "3-4"


@pytest.mark.parametrize(
    "footers",
    [["7", "12", "9"], ["OM-1", "OM-1", "OM-1"], ["Figure 2-1", "Figure 2-2", "Figure 2-3"]],
    ids=["unordered", "constant", "captions"],
)
def test_numbers_that_are_no_page_sequence_are_ignored(footers):
    assert derive_from_footers(footers) == ["1", "2", "3"]


def test_two_consecutive_numbers_among_unordered_ones_are_a_coincidence():
    assert derive_from_footers(["40", "17", "18", "90", "6"]) == ["1", "2", "3", "4", "5"]


def test_sequence_in_the_body_of_the_page_is_ignored():
    assert derive_from_footers(["7", "8", "9"], top=0.5) == ["1", "2", "3"]


def test_unnumbered_page_within_a_sequence_is_counted():
    assert derive_from_footers(["3-4", "", "3-6", "3-7"])[1] == "3-5"


def test_unnumbered_opening_page_is_counted():
    assert derive_from_footers(["", "3-2", "3-3", "3-4"])[0] == "3-1"


def test_cover_does_not_take_the_label_of_a_numbered_page():
    assert derive_from_footers(["", "1", "2", "3"]) == ["[1]", "1", "2", "3"]


def test_chapter_number_is_preferred_to_a_running_count():
    assert derive_from_footers(["3-1 (57)", "3-2 (58)", "4-1 (59)", "4-2 (60)"])[2] == "4-1"
