"""Finds the header and the rows of a crew list that a spreadsheet saved as CSV."""

import csv
import io
import itertools
import unicodedata
from collections.abc import Iterator
from dataclasses import dataclass

MAX_BYTE_COUNT = 10 * 1024 * 1024
MAX_ROW_COUNT = 20_000
MAX_HEADER_LINE = 50
DELIMITERS = ",;\t|"
ZIP_SIGNATURE = b"PK\x03\x04"

# The accepted headings of each column, as `normalize_label` returns them.
COLUMN_HEADINGS = {
    "name": ("name", "fullname"),
    "first_name": ("firstname", "givenname", "forename"),
    "last_name": ("lastname", "familyname", "surname"),
    "username": ("username", "login"),
    "email": ("email", "emailaddress", "workemail"),
    "crew_role": ("crewrole", "role", "rank", "position"),
    "fleet": ("fleet", "fleets"),
    "base": ("base", "bases", "homebase"),
    "groups": ("groups", "group"),
    "status": ("status", "active"),
}
COLUMNS_BY_HEADING = {
    heading: column for column, headings in COLUMN_HEADINGS.items() for heading in headings
}
REQUIRED_COLUMNS = {
    "name": "Name",
    "username": "Username",
    "email": "E-mail",
    "crew_role": "Crew role",
}


@dataclass(frozen=True)
class Problem:
    line: int | None
    message: str


class UnreadableFileError(Exception):
    def __init__(self, message: str, *, line: int | None = None) -> None:
        super().__init__(message)
        self.problem = Problem(line, message)


@dataclass(frozen=True)
class TableRow:
    line: int
    values: dict[str, str]
    has_extra_cells: bool


@dataclass(frozen=True)
class Table:
    rows: list[TableRow]
    ignored_headings: list[str]


def normalize_label(text: str) -> str:
    """Reduce "First Officer", "first_officer" and "FIRST-OFFICER" to the same string."""
    return "".join(filter(str.isalnum, text.casefold()))


def read_table(content: bytes) -> Table:
    text = decode_content(content)
    delimiter, header_line, headings = find_header(text)
    columns = [COLUMNS_BY_HEADING.get(normalize_label(heading)) for heading in headings]
    validate_columns(columns, headings, header_line)
    indexes_by_column = {column: index for index, column in enumerate(columns) if column}
    rows = [
        TableRow(
            line=line,
            values={
                column: cells[index] if index < len(cells) else ""
                for column, index in indexes_by_column.items()
            },
            has_extra_cells=any(cells[len(headings) :]),
        )
        for line, cells in itertools.islice(
            read_records(text, delimiter, first_line=header_line + 1), MAX_ROW_COUNT + 1
        )
    ]
    if len(rows) > MAX_ROW_COUNT:
        raise UnreadableFileError(f"A file may have at most {MAX_ROW_COUNT:,} rows. Split it.")
    if not rows:
        raise UnreadableFileError("No crew follow the header row.", line=header_line)
    pairs = zip(headings, columns, strict=True)
    return Table(rows, [heading for heading, column in pairs if heading and not column])


def decode_content(content: bytes) -> str:
    advice = "In Excel, choose Save As and the type “CSV UTF-8”."
    if len(content) > MAX_BYTE_COUNT:
        raise UnreadableFileError("A file may be at most 10 MB.")
    if content.startswith(ZIP_SIGNATURE):
        raise UnreadableFileError(f"This is a workbook, not a CSV file. {advice}")
    try:
        return content.decode("utf-8-sig")
    except UnicodeDecodeError as error:
        line = content.count(b"\n", 0, error.start) + 1
        raise UnreadableFileError(f"This file is not UTF-8 text. {advice}", line=line) from error


def clean_cell(cell: str) -> str:
    """Drop zero-width spaces and byte-order marks, and collapse white space."""
    visible_text = cell.replace("\u200b", "").replace("\ufeff", "")
    return " ".join(unicodedata.normalize("NFC", visible_text).split())


def read_records(text: str, delimiter: str, *, first_line: int) -> Iterator[tuple[int, list[str]]]:
    """Yield the line number and the cells of each record that is not blank."""
    lines = itertools.islice(io.StringIO(text, newline=""), first_line - 1, None)
    # Without `strict`, an unclosed quotation mark would swallow the rows that follow it.
    reader = csv.reader(lines, delimiter=delimiter, skipinitialspace=True, strict=True)
    line = first_line
    try:
        for record in reader:
            cells = [clean_cell(cell) for cell in record]
            if any(cells):
                yield line, cells
            line = first_line + reader.line_num
    except csv.Error as error:
        message = "A quotation mark is not closed, or text follows the closing one."
        raise UnreadableFileError(message, line=line) from error


def find_header(text: str) -> tuple[str, int, list[str]]:
    """Return the delimiter, line number and cells of the line with the most known headings."""
    lines = itertools.islice(io.StringIO(text, newline=""), MAX_HEADER_LINE)
    candidates = [
        (delimiter, line_number, [clean_cell(cell) for cell in split_line(line, delimiter)])
        for line_number, line in enumerate(lines, start=1)
        for delimiter in DELIMITERS
    ]
    header = max(candidates, key=lambda candidate: count_headings(candidate[2]), default=None)
    if header is None or count_headings(header[2]) == 0:
        expected = ", ".join(REQUIRED_COLUMNS.values())
        raise UnreadableFileError(f"No header row was found. It needs the columns {expected}.")
    return header


def split_line(line: str, delimiter: str) -> list[str]:
    truncated_line = line[: csv.field_size_limit()]
    return next(csv.reader([truncated_line], delimiter=delimiter, skipinitialspace=True))


def count_headings(cells: list[str]) -> int:
    return len({normalize_label(cell) for cell in cells} & COLUMNS_BY_HEADING.keys())


def validate_columns(columns: list[str | None], headings: list[str], line: int) -> None:
    for index, column in enumerate(columns):
        if column and columns.index(column) != index:
            pair = f"“{headings[columns.index(column)]}” and “{headings[index]}”"
            raise UnreadableFileError(f"The columns {pair} mean the same. Remove one.", line=line)
    present = {*columns, "name"} if {"first_name", "last_name"} <= set(columns) else set(columns)
    if missing := [label for column, label in REQUIRED_COLUMNS.items() if column not in present]:
        raise UnreadableFileError(f"The header row lacks: {', '.join(missing)}.", line=line)
