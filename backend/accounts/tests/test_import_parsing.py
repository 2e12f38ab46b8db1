import csv
import io

import pytest
from hypothesis import given
from hypothesis import strategies as st

from accounts.importing.records import parse_records
from accounts.importing.table import MAX_ROW_COUNT, UnreadableFileError, read_table
from core.models import CrewRole

HEADER = "Name,Username,E-mail,Crew role"
NAMES = st.from_regex(r"""[A-ZÅØ李][a-zéü'",;|=]{1,8}( [A-Z][a-z]{1,6})?""", fullmatch=True)
CREW_LISTS = st.lists(st.tuples(NAMES, st.sampled_from(list(CrewRole))), min_size=1, max_size=6)
CASES = st.sampled_from([str, str.upper, str.lower, str.title])


def parse_text(text):
    return parse_records(read_table(text.encode()).rows)


def list_problems(*lines):
    return [(problem.line, problem.message) for problem in parse_text("\n".join(lines))[1]]


@st.composite
def draw_spreadsheets(draw):
    """Return a crew list as some spreadsheet saves it, and the values and line of each person."""
    order, change_case = draw(st.permutations(range(5))), draw(CASES)
    padding = draw(st.sampled_from(["", " ", "\N{NO-BREAK SPACE}"]))
    rows = draw(st.lists(st.sampled_from([["Crew, winter; by name"], [], ["", ""]]), max_size=3))

    def append_row(cells):
        rows.append([f"{padding}{cells[index]}{padding}" for index in order])

    append_row([change_case(heading) for heading in [*HEADER.split(","), "Notes"]])
    expected = []
    for index, (name, role) in enumerate(draw(CREW_LISTS)):
        rows.extend(draw(st.lists(st.sampled_from([[], [""] * 5]), max_size=2)))
        role_text = change_case(draw(st.sampled_from([role.value, role.label])))
        append_row([name, f"00{index}", f"crew{index}@example.com", role_text, 'a "note"; b'])
        expected.append((len(rows), name, f"00{index}", role))
    output = io.StringIO()
    csv.writer(
        output,
        delimiter=draw(st.sampled_from(",;\t")),
        lineterminator=draw(st.sampled_from(["\n", "\r\n", "\r"])),
        quoting=draw(st.sampled_from([csv.QUOTE_MINIMAL, csv.QUOTE_ALL])),
    ).writerows(rows)
    return draw(st.sampled_from(["", "\ufeff"])) + output.getvalue(), expected


@given(draw_spreadsheets())
def test_any_spreadsheet_form_reads_like_the_clean_list(spreadsheet):
    text, expected = spreadsheet

    records, problems = parse_text(text)

    assert problems == []
    assert [(row.line, row.name, row.username, row.crew_role) for row in records] == expected


@given(st.text(alphabet='a@.,;"\n\r\t\0 ', max_size=60))
def test_each_row_of_arbitrary_text_becomes_a_record_or_a_problem(body):
    try:
        rows = read_table(f"{HEADER}\n{body}".encode()).rows
    except UnreadableFileError:
        rows = []

    records, problems = parse_records(rows)

    assert {entry.line for entry in [*records, *problems]} == {row.line for row in rows}


@pytest.mark.parametrize(
    ("headings", "cells"),
    [
        ("First name,Surname", "Ana,Ruiz"),
        ("Name,First name", "Ruiz,Ana"),
        ("Name,Surname", "Ana,Ruiz"),
    ],
)
def test_name_parts_are_joined(headings, cells):
    [record], _ = parse_text(f"{headings},Login,Email,Rank\n{cells},ana,ana@example.com,F/O")

    assert record.name == "Ana Ruiz"


@pytest.mark.parametrize(
    ("row", "expected"),
    [
        ("Ana,ana,ana@example.com,Pilot", "“Pilot” is not a crew role"),
        ("Ana,ana,ana.example.com,Captain", "is not an e-mail address"),
        (",ana,ana@example.com,Captain", "The name is missing"),
        ("Ruiz, Ana,ana,ana@example.com,Captain", "more cells than the header"),
        ("Ana,1.23457E+11,ana@example.com,Captain", "The spreadsheet changed the username"),
        ("Ana,BEN,ana@example.com,Captain", "is also on line 2"),
        ("An\0a,ana,ana@example.com,Captain", "unreadable character"),
        (f"{'A' * 151},ana,ana@example.com,Captain", "longer than 150"),
    ],
)
def test_bad_row_is_named_by_its_line(row, expected):
    [(line, message)] = list_problems(HEADER, "Ben,ben,ben@example.com,Cabin", "", row)

    assert line == 4
    assert expected in message


def test_line_numbers_count_the_lines_of_a_quoted_cell():
    problems = list_problems(f"{HEADER},Notes", 'Ben,b,b@example.com,Cabin,"a\nb"', "Ana,a,a,Cabin")

    assert [line for line, _ in problems] == [4]


@pytest.mark.parametrize(
    ("content", "expected"),
    [
        (b"Ana,ana,ana@example.com,Captain", "No header row"),
        (b"Name,Username\nAna,ana", "lacks: E-mail, Crew role"),
        (f"{HEADER},Rank\n".encode(), "“Crew role” and “Rank” mean the same"),
        (HEADER.encode(), "No crew follow"),
        (
            f'{HEADER},Notes\nA,a,a@example.com,Cabin,"x\nB,b,b@example.com,Cabin'.encode(),
            "quotation",
        ),
        (f"{HEADER}\nRené".encode("cp1252"), "CSV UTF-8"),
        (b"PK\x03\x04", "workbook"),
        ((HEADER + "\nx" * (MAX_ROW_COUNT + 1)).encode(), "at most 20,000 rows"),
    ],
    ids=lambda value: value if isinstance(value, str) else "",
)
def test_unreadable_file_is_refused_with_its_cause(content, expected):
    with pytest.raises(UnreadableFileError, match=expected):
        read_table(content)
