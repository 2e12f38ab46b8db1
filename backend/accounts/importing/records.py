"""Turns the rows of a crew list into validated values. It needs no database."""

import re
import unicodedata
from dataclasses import dataclass

from django.core.exceptions import ValidationError
from django.core.validators import validate_email

from accounts.importing.table import Problem, TableRow, normalize_label
from accounts.models import CrewGroup, User
from core.models import CrewRole

CREW_ROLE_LABELS = {
    CrewRole.CAPTAIN: ("captain", "capt", "cpt", "commander"),
    CrewRole.FIRST_OFFICER: ("firstofficer", "fo", "seniorfirstofficer", "sfo", "copilot"),
    CrewRole.CABIN: ("cabin", "cabincrew", "flightattendant", "fa", "purser"),
    CrewRole.DISPATCH: ("dispatch", "dispatcher", "flightdispatcher"),
    CrewRole.OTHER: ("other",),
}
CREW_ROLES_BY_LABEL = {label: role for role, labels in CREW_ROLE_LABELS.items() for label in labels}
IS_ACTIVE_BY_LABEL = {
    **dict.fromkeys(("active", "enabled", "invited", "yes", "y", "true", "1"), True),
    **dict.fromkeys(("disabled", "inactive", "no", "n", "false", "0"), False),
}
GROUP_COLUMNS = {
    "fleet": CrewGroup.Kind.FLEET,
    "base": CrewGroup.Kind.BASE,
    "groups": CrewGroup.Kind.OTHER,
}
MAX_LENGTHS = {"name": 150, "username": 150, "e-mail address": 254, "group name": 60}
MAX_GROUP_COUNT = 50
EMPTY_MARKERS = ("", "-", "\N{EN DASH}", "\N{EM DASH}", "n/a")
# Excel rewrites a long staff number as 1.23457E+11, and a failed formula as #N/A or #REF!.
DAMAGED_VALUE_PATTERN = re.compile(r"\d[.,]\d+E\+\d+|#N/A|#[A-Z/0]+[!?]")


@dataclass(frozen=True)
class CrewRecord:
    line: int
    name: str
    username: str
    email: str
    crew_role: str
    is_active: bool | None  # None keeps the account's status.
    group_cells: dict[str, str]  # By the kind of group. Only the file's columns are present.


def parse_records(rows: list[TableRow]) -> tuple[list[CrewRecord], list[Problem]]:
    records, problems = [], []
    first_lines: dict[tuple[str, str], int] = {}
    for row in rows:
        record = build_record(row)
        messages = list_row_errors(row, record)
        for label, value in (("username", record.username), ("e-mail address", record.email)):
            first_line = first_lines.setdefault((label, value.upper()), row.line)
            if value and first_line != row.line:
                messages.append(f"The {label} “{value}” is also on line {first_line}.")
        problems += [Problem(row.line, message) for message in messages]
        if not messages:
            records.append(record)
    return records, problems


def build_record(row: TableRow) -> CrewRecord:
    values = row.values
    return CrewRecord(
        line=row.line,
        name=join_name(values),
        username=User.normalize_username(values["username"]),
        email=values["email"],
        crew_role=CREW_ROLES_BY_LABEL.get(normalize_label(values["crew_role"]), ""),
        is_active=IS_ACTIVE_BY_LABEL.get(normalize_label(values.get("status", ""))),
        group_cells={
            kind: values[column] for column, kind in GROUP_COLUMNS.items() if column in values
        },
    )


def join_name(values: dict[str, str]) -> str:
    """Beside a first or a last name, a Name column holds either the other part or both."""
    first_name, name, last_name = (
        values.get(key, "") for key in ("first_name", "name", "last_name")
    )
    if first_name and last_name:
        return f"{first_name} {last_name}"
    parts = [first_name, name, last_name]
    is_full_name = all(
        f" {part} " in f" {name.replace(',', '')} " for part in (first_name, last_name) if part
    )
    return name if is_full_name else " ".join(filter(None, parts))


def split_group_names(cell: str) -> list[str]:
    names = (name.strip() for name in re.split("[;,|]", cell))
    return [name for name in names if name.casefold() not in EMPTY_MARKERS]


def list_row_errors(row: TableRow, record: CrewRecord) -> list[str]:
    if row.has_extra_cells:
        return ["This row has more cells than the header. Quote a value that has a separator."]
    group_names = [name for cell in record.group_cells.values() for name in split_group_names(cell)]
    errors = [
        find_text_error("name", record.name),
        find_text_error("username", record.username),
        find_text_error("e-mail address", record.email) or find_email_error(record.email),
        *(find_text_error("group name", name) for name in group_names[:MAX_GROUP_COUNT]),
    ]
    if len(group_names) > MAX_GROUP_COUNT:
        errors.append(f"A row may name at most {MAX_GROUP_COUNT} groups.")
    if not record.crew_role:
        role_text = row.values["crew_role"][:50]
        cause = f"“{role_text}” is not a crew role" if role_text else "The crew role is missing"
        errors.append(f"{cause}. Use one of: {', '.join(map(str, CrewRole.labels))}.")
    if record.is_active is None and row.values.get("status"):
        errors.append(f"“{row.values['status'][:50]}” is not a status. Use Active or Disabled.")
    return [error for error in errors if error]


def find_text_error(label: str, text: str) -> str | None:
    if text.casefold() in EMPTY_MARKERS:
        return f"The {label} is missing."
    if len(text) > MAX_LENGTHS[label]:
        return f"The {label} is longer than {MAX_LENGTHS[label]} characters."
    if any(unicodedata.category(character) == "Cc" or character == "\ufffd" for character in text):
        return f"The {label} has an unreadable character."
    if DAMAGED_VALUE_PATTERN.fullmatch(text):
        return f"The spreadsheet changed the {label} to “{text}”. Enter it as text."
    return None


def find_email_error(email: str) -> str | None:
    try:
        validate_email(email)
    except ValidationError:
        return f"“{email}” is not an e-mail address."
    return None
