"""Changes that resemble a running line, a page reference, OCR noise or unchanged text."""

import pytest

from changes.comparison import compare_revisions, read_rendered_directory
from changes.comparison.tests.revisions import create_page, list_changes, list_edits
from documents.rendering import write_revision
from documents.rendering.tests.pdf_builders import build_pdf

TOPICS = ["Fuel", "Engines", "Doors", "Icing"]


def create_manual(headers):
    return [
        create_page(f"{topic} first\n{topic} second", header=header)
        for topic, header in zip(TOPICS, headers, strict=True)
    ]


@pytest.mark.parametrize(
    ("old", "new", "expected_edits"),
    [
        ("Mach 0.82", "Mach 0.80", ["-0.82", "+0.80"]),
        ("VMO 340", "VMO 320", ["-340", "+320"]),
        ("Maintain 250", "Maintain 230", ["-250", "+230"]),
        ("Land within 60 min", "Land within 30 min", ["-60", "+30"]),
        ("Valid to ISA +15", "Valid to ISA -15", ["-+15", "+-15"]),
        ("Autobrake 2", "Autobrake 3", ["-2", "+3"]),
        ("Set trim 4.5 first", "Set trim 5.5 first", ["-4.5", "+5.5"]),
        ("2 packs on", "1 packs on", ["-2", "+1"]),
        ("2 PACKS ON", "1 PACKS ON", ["-2", "+1"]),
        ("Do not reset", "Do reset", ["-not"]),
    ],
)
@pytest.mark.parametrize("changed_count", [1, len(TOPICS)])
def test_instruction_in_a_header_position_is_compared(old, new, expected_edits, changed_count):
    new_headers = [new] * changed_count + [old] * (len(TOPICS) - changed_count)

    edits = list_edits(create_manual([old] * len(TOPICS)), create_manual(new_headers))

    assert edits == expected_edits * changed_count


def test_instruction_at_the_height_of_the_other_pages_headers_is_compared():
    old, new = (
        create_manual(["QRH", "QRH", "QRH", f"Limit the bank to {angle}"]) for angle in (25, 15)
    )

    assert list_edits(old, new) == ["-25", "+15"]


def test_bare_number_on_one_page_at_the_height_of_the_headers_is_compared():
    old, new = (create_manual(["QRH", "QRH", "QRH", f"Autobrake {level}"]) for level in (2, 3))

    assert list_edits(old, new) == ["-2", "+3"]


@pytest.mark.parametrize(
    "header",
    [
        "Chapter {} Limits",
        "{} Limits",
        "8.{} Limits",
        "8.{} LIMITS",
        "Manual OM-{}",
        "Doc No. {}",
        "© 202{} Air",
    ],
)
def test_renumbered_header_is_not_a_change(header):
    old, new = (create_manual([header.format(number)] * len(TOPICS)) for number in (2, 3))

    assert list_changes(old, new) == []


def test_page_total_in_the_header_is_not_a_change():
    old, new = (
        create_manual([f"Manual {number} of {total}" for number in range(1, len(TOPICS) + 1)])
        for total in (40, 41)
    )

    assert list_changes(old, new) == []


def test_numbered_headers_are_not_a_change_when_a_page_is_added():
    pages = create_manual(["Leg 7", "Leg 7", "Leg 20", "Leg 20"])

    assert list_changes(pages, [*pages, create_page("", header="Leg 20")]) == []


def test_bare_number_that_becomes_the_number_of_its_page_is_compared():
    def create_numbered_manual(levels):
        return [
            create_page(
                f"{topic} first\n{topic} second", header=f"Autobrake {level}", footer=str(number)
            )
            for number, (topic, level) in enumerate(zip(TOPICS, levels, strict=True), 1)
        ]

    assert list_edits(create_numbered_manual("1111"), create_numbered_manual("1211")) == [
        "-1",
        "+2",
    ]


def test_table_row_in_a_header_position_is_compared():
    old, new = (create_manual([f"Weight 60 65 {mass}"] * len(TOPICS)) for mass in (70, 72))

    assert list_edits(old, new) == ["-70", "+72"] * len(TOPICS)


def test_unchanged_notice_in_the_header_is_not_a_change_when_pages_shift():
    pages = create_manual(["Do not copy"] * len(TOPICS))

    assert list_changes(pages, [*pages, create_page("", header="Do not copy")]) == []


def test_page_number_beside_a_notice_is_not_a_change():
    old, new = (
        create_manual([f"Do not copy {number}" for number in range(first, first + len(TOPICS))])
        for first in (1, 7)
    )

    assert list_changes(old, new) == []


@pytest.mark.parametrize("word", ["Maintain", "Decision", "Margin", "Separation"])
def test_value_after_a_word_that_starts_like_a_month_is_a_number_change(word):
    [change] = list_changes([f"{word} 250 applies"], [f"{word} 200 applies"])

    assert change["hasNumberChange"]


def test_sign_that_stands_apart_is_a_number_change():
    [change] = list_changes(["Use if < 5 remain"], ["Use if > 5 remain"])

    assert change["hasNumberChange"]


def test_checklist_value_that_names_a_page_with_the_same_item_is_reported():
    def create_checklists(flaps):
        others = [f"{topic}\nFlaps up\nTrim set\nAutobrake off" for topic in TOPICS]
        return [f"Flaps {flaps}\nTrim 2\nAutobrake 3", *others]

    assert list_edits(create_checklists(2), create_checklists(3)) == ["-2", "+3"]


@pytest.mark.parametrize(
    ("old", "new"),
    [
        ("<", ">"),
        ("+", "-"),
        ("sufficient", "insufficient"),
        ("pressurized", "depressurized"),
        ("symmetric", "asymmetric"),
    ],
)
def test_opposite_meaning_on_a_scan_is_reported(old, new):
    old_page, new_page = (create_page(f"Use {word} 10 now", is_ocr=True) for word in (old, new))

    assert list_edits([old_page], [new_page]) == [f"-{old}", f"+{new}"]


def list_table_edits(directory, *tables):
    """Each table is a list of rows, and each row maps the x of a cell to its text."""
    revisions = []
    for index, rows in enumerate(tables):

        def draw_table(canvas, rows=rows):
            for row_index, row in enumerate(rows):
                for x, text in row.items():
                    canvas.drawString(x, 600 - 20 * row_index, text)

        pdf_path = directory / f"{index}.pdf"
        pdf_path.write_bytes(build_pdf(draw_table).getvalue())
        write_revision(pdf_path, directory / str(index))
        revisions.append(read_rendered_directory(directory / str(index)))
    return [
        segment["text"]
        for section in compare_revisions(*revisions)["sections"]
        for change in section["changes"]
        for segment in change["segments"]
        if segment["kind"] != "same"
    ]


def create_table(*, wet_column, columns=(250, 400)):
    takeoff, landing = columns
    return [
        {60: "Runway", takeoff: "Takeoff", landing: "Landing"},
        {60: "Dry", takeoff: "35", landing: "38"},
        {60: "Wet", columns[wet_column]: "25"},
        {60: "Ice", takeoff: "10", landing: "12"},
    ]


def test_value_that_moves_to_an_empty_column_is_reported(tmp_path):
    edits = list_table_edits(tmp_path, create_table(wet_column=0), create_table(wet_column=1))

    assert edits == ["25", "25"]


@pytest.mark.parametrize("columns", [(200, 400), (400, 500)])
def test_resized_columns_are_not_a_change(tmp_path, columns):
    old, new = create_table(wet_column=0), create_table(wet_column=0, columns=columns)

    assert list_table_edits(tmp_path, old, new) == []
