"""A form field for the points of a series: one a line, as a spreadsheet's two columns paste."""

import re
from datetime import date
from decimal import Decimal
from typing import Any

from django import forms
from django.core.exceptions import ValidationError

MAX_POINT_COUNT = 400
POINT_PATTERN = re.compile(
    r"(?P<year>\d{4})-(?P<month>\d\d?)(?:-(?P<day>\d\d?))?[\s,;]+(?P<value>[-+]?\d{1,12}(?:\.\d+)?)"
)


def parse_points(text: str) -> list[dict[str, Any]]:
    """Return the points by ascending date. A month without a day means its first day."""
    values: dict[date, float] = {}
    for line_number, line in enumerate(text.splitlines(), start=1):
        if not line.strip():
            continue
        point_date, value = _parse_line(line.strip(), line_number)
        if point_date in values:
            raise ValidationError(f"Line {line_number}: {point_date} is there twice.")
        values[point_date] = value
        if len(values) > MAX_POINT_COUNT:
            raise ValidationError(f"A series may have at most {MAX_POINT_COUNT} points.")
    return [{"date": day.isoformat(), "value": value} for day, value in sorted(values.items())]


def _parse_line(line: str, line_number: int) -> tuple[date, float]:
    # A comma in a number is refused, because 1,250 has two readings.
    match = POINT_PATTERN.fullmatch(line.replace("\N{MINUS SIGN}", "-"))
    if match is None:
        message = f"Line {line_number}: write a date and a number, such as 2027-01-31 1250.5."
        raise ValidationError(message)
    try:
        point_date = date(int(match["year"]), int(match["month"]), int(match["day"] or 1))
    except ValueError as error:
        raise ValidationError(f"Line {line_number}: there is no such date.") from error
    return point_date, float(match["value"])


def format_number(value: float) -> str:
    """Return `value` with no exponent and no trailing zeros."""
    return f"{Decimal(repr(value)).normalize():f}"


class PointsField(forms.Field):
    def to_python(self, value: str | None) -> list[dict[str, Any]]:
        return parse_points(value or "")

    def prepare_value(self, value: Any) -> Any:
        if not isinstance(value, list):
            return value
        return "\n".join(f"{point['date']}\t{format_number(point['value'])}" for point in value)
