"""The rules for submitting a report. The app tests its copy from tests/validation_cases.json."""

import re
from datetime import datetime
from decimal import Decimal
from typing import Any

from django.core.exceptions import ValidationError

MIN_NARRATIVE_LENGTH = 20
MAX_LENGTHS = {"narrative": 10_000, "location": 200, "trip_number": 20}
MAX_MESSAGE_LENGTH = 4_000
MAX_DUTY_HOURS = 24
DUTY_HOURS_STEP = Decimal("0.1")

# What JavaScript's String.prototype.trim removes. Python's str.strip uses another set.
WHITESPACE = (
    "\t\n\v\f\r \xa0\u1680\u2000\u2001\u2002\u2003\u2004\u2005\u2006\u2007\u2008\u2009\u200a"
    "\u2028\u2029\u202f\u205f\u3000\ufeff"
)
DECIMAL_PATTERN = re.compile(r"-?([0-9]+([.,][0-9]*)?|[.,][0-9]+)")
HOURS_AND_MINUTES_PATTERN = re.compile(r"([0-9]{1,2}):([0-5][0-9])")


def parse_duty_hours(text: str) -> Decimal | None:
    """Read "7.5", "7,5" or "7:30". Empty `text` gives None; any other raises ValidationError."""
    text = text.strip(WHITESPACE)
    if not text:
        return None
    if match := HOURS_AND_MINUTES_PATTERN.fullmatch(text):
        hours = int(match[1]) + Decimal(match[2]) / 60
    elif DECIMAL_PATTERN.fullmatch(text):
        hours = Decimal(text.replace(",", "."))
    else:
        raise ValidationError("Enter hours as a number, like 7.5", "duty_hours_format")
    if not 0 <= hours <= MAX_DUTY_HOURS:
        raise ValidationError(f"Enter 0 to {MAX_DUTY_HOURS} hours", "duty_hours_range")
    rounded_hours = hours.quantize(DUTY_HOURS_STEP)
    if rounded_hours != hours:
        raise ValidationError("Use steps of 0.1 hours, like 7.5", "duty_hours_step")
    return rounded_hours


def validate_submission(*, content: dict[str, Any], submitted_at: datetime) -> None:
    """Raise one ValidationError that names every invalid field of `content`.

    `submitted_at` comes from the same clock as `event_at`, so a wrong clock refuses nothing.
    """
    errors = {}
    if content["event_at"] is None:
        errors["event_at"] = ValidationError("Enter when it happened", "event_time_required")
    elif content["event_at"] > submitted_at:
        errors["event_at"] = ValidationError("This time is in the future", "event_time_in_future")
    if len(content["narrative"].strip(WHITESPACE)) < MIN_NARRATIVE_LENGTH:
        message = f"Write at least {MIN_NARRATIVE_LENGTH} characters"
        errors["narrative"] = ValidationError(message, "narrative_too_short")
    for name, max_length in MAX_LENGTHS.items():
        if len(content[name]) > max_length:
            message = f"Use at most {max_length:,} characters"
            errors[name] = ValidationError(message, f"{name}_too_long")
    try:
        parse_duty_hours(content["duty_hours_text"])
    except ValidationError as error:
        errors["duty_hours_text"] = error
    if errors:
        raise ValidationError(errors)
