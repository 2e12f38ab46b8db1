import pytest

from changes.comparison import compare_revisions
from changes.comparison.tests.revisions import (
    create_page,
    create_revision,
    list_changes,
    list_edits,
)

TOPICS = ["Fuel", "Engines", "Doors", "Icing"]


@pytest.mark.parametrize(
    ("old", "new"),
    [
        ("250", "230"),
        ("1.5", "15"),
        (".5", "5"),
        ("-10", "10"),
        ("<5", ">5"),
        ("1 5", "15"),
        ("10'", '10"'),
        ("mW", "MW"),
    ],
)
def test_changed_value_is_reported(old, new):
    edits = list_edits([f"Keep to {old} today"], [f"Keep to {new} today"])

    assert edits == [f"-{old}", f"+{new}"]


def test_added_negation_is_reported():
    assert list_edits(["Do restart the engine."], ["Do not restart the engine."]) == ["+not"]


@pytest.mark.parametrize(
    "new_pages",
    [
        ["Set take-off\nthrust and/or check the indicator at -10."],
        ["Set take-off thrust", "", "and/or check the indicator at -10."],
        ["Set take-\noff thrust and/or check the indi-", "cator at -10."],
        ["Set takeoff thrust and/\nor check the indicator at \u221210."],
        ["\u2022 Set Take-off thrust, and/or check the indicator at -10"],
    ],
)
def test_typesetting_is_not_a_change(new_pages):
    assert list_changes(["Set take-off thrust and/or check the indicator at -10."], new_pages) == []


def test_reordered_steps_are_reported():
    edits = list_edits(["Fuel off\nPull the fire handle"], ["Pull the fire handle\nFuel off"])

    assert sorted(edits) == ["+Fuel off", "-Fuel off"]


def create_manual(header, first_number=1, topics=TOPICS):
    return [
        create_page(f"{topic} first\n{topic} second", header=header, footer=f"Sheet {number}")
        for number, topic in enumerate(topics, first_number)
    ]


def test_running_header_and_page_numbers_are_not_changes():
    assert list_changes(create_manual("Manual A"), create_manual("Handbook B", 7)) == []


def test_new_date_in_the_header_of_a_single_page_is_not_a_change():
    old, new = (
        [create_page("Fuel first\nFuel second", header=f"QRH {date}")]
        for date in ("2 Dec 2026", "15 January 2027")
    )

    assert list_changes(old, new) == []


def test_header_that_is_lower_on_the_first_page_is_not_a_change():
    old, new = create_manual("Manual A"), create_manual("Handbook B")
    for pages in (old, new):
        pages[0]["lines"][0] = (0.09, pages[0]["lines"][0][1])

    assert list_changes(old, new) == []


def test_limit_that_repeats_at_the_top_of_each_page_is_compared():
    edits = list_edits(create_manual("Maximum 250 kt"), create_manual("Maximum 230 kt"))

    assert edits == ["-250", "+230"] * len(TOPICS)


def test_first_table_row_of_each_page_is_compared():
    def create_tables(value):
        return [f"Flaps {value}\n{topic} 1\n{topic} 2\n{topic} 3" for topic in TOPICS]

    assert list_edits(create_tables(15), create_tables(20)) == ["-15", "+20"] * len(TOPICS)


def test_shifted_page_numbers_in_the_contents_are_not_changes():
    def create_contents(first_number):
        return "\n".join(f"{topic} {number}" for number, topic in enumerate(TOPICS, first_number))

    assert list_changes([create_contents(2), *TOPICS], [create_contents(3), "", *TOPICS]) == []


def test_checklist_value_that_is_also_a_page_number_is_reported():
    def create_checklist(flaps):
        return [f"Flaps {flaps}\nTrim 2\nAutobrake 3", *TOPICS]

    assert list_edits(create_checklist(2), create_checklist(3)) == ["-2", "+3"]


@pytest.mark.parametrize(
    ("new_text", "expected_edits"),
    [
        ("Do not exceed rnaximum speed 25O . when cIimbing", []),
        ("Do not exceed maximum speed 250 when climbinq", []),
        ("Do not exceed maximum speed 230 when climbing", ["-250", "+230"]),
        ("Do exceed maximum speed 250 when climbing", ["-not"]),
        ("Do not exceed minimum speed 250 when climbing", ["-maximum", "+minimum"]),
    ],
)
def test_ocr_noise_is_not_a_change(new_text, expected_edits):
    old_page = create_page("Do not exceed maximum speed 250 when climbing", is_ocr=True)

    assert list_edits([old_page], [create_page(new_text, is_ocr=True)]) == expected_edits


def test_passage_is_the_changed_sentence():
    [change] = list_changes(
        ["Land. Be stable over the field. Then taxi."],
        ["Land. Be stable over the field in all conditions. Then taxi."],
    )

    assert change["segments"] == [
        {"kind": "same", "text": "Be stable over the field "},
        {"kind": "added", "text": "in all conditions"},
        {"kind": "same", "text": "."},
    ]


def test_spans_locate_the_change_in_both_revisions():
    [change] = list_changes(["Snow\nLimit 20 kt"], ["Snow", "Limit 15 kt"])

    assert change["spans"] == [
        {"page": 2, "firstWord": 1, "lastWord": 1, "top": 0.15, "bottom": pytest.approx(0.168)}
    ]
    assert [(span["page"], span["firstWord"]) for span in change["oldSpans"]] == [(1, 2)]


def test_sections_with_changed_numbers_come_first():
    outline = [("Doors", 1), ("Steps", 2), ("Wind", 3)]
    old = ["Arm the doors early.", "1 Check the oil level.", "The crosswind limit is 20 kt."]
    new = ["Arm the slides early.", "2 Check the oil level.", "The crosswind limit is 15 kt."]

    change_list = compare_revisions(create_revision(old, outline), create_revision(new, outline))

    assert [section["title"] for section in change_list["sections"]] == ["Wind", "Doors", "Steps"]


@pytest.mark.parametrize(
    ("old", "new"),
    [
        ("Manual Revision 21", "Manual Revision 22"),
        ("Issued 2 March 2026", "Issued 15 January 2027"),
        ("Fuel 3-1\nWind 3-2", "Fuel 3-1\nBatteries 3-1\nWind 3-2"),
    ],
)
def test_edition_or_added_line_is_not_a_number_change(old, new):
    assert [change["hasNumberChange"] for change in list_changes([old], [new])] == [False]


def test_cover_comes_last():
    old, new = (
        create_revision([f"Revision {version}", f"Arm the {item} early."], [("Doors", 2)])
        for version, item in ((21, "doors"), (22, "slides"))
    )

    sections = compare_revisions(old, new)["sections"]

    assert [section["title"] for section in sections] == ["Doors", None]


@pytest.mark.parametrize(("changed_count", "is_expected"), [(20, False), (200, True)])
def test_is_rewritten_follows_the_changed_fraction(changed_count, is_expected):
    old = [f"old{index}" for index in range(300)]
    new = [f"new{index}" for index in range(changed_count)] + old[changed_count:]

    change_list = compare_revisions(*(create_revision([" ".join(words)]) for words in (old, new)))

    assert change_list["isRewritten"] is is_expected


def test_text_that_replaces_a_blank_revision_is_reported():
    assert list_edits([""], ["Fuel"]) + list_edits(["Fuel"], [""]) == ["+Fuel", "-Fuel"]
