"""The cases that the app's copy of the rules passes too."""

import json
from datetime import datetime
from pathlib import Path

import pytest
from django.core.exceptions import ValidationError

from core.api.serializers import convert_to_camel_case
from reports.validation import parse_duty_hours, validate_submission

CASES = json.loads((Path(__file__).parent / "validation_cases.json").read_text(encoding="utf-8"))
VALID_DUTY_HOURS = [case for case in CASES["dutyHoursCases"] if not case["expectedError"]]
INVALID_DUTY_HOURS = [case for case in CASES["dutyHoursCases"] if case["expectedError"]]


def build_content(case):
    fields = {
        name: value["repeat"] * value["count"] if isinstance(value, dict) else value
        for name, value in (CASES["validContent"] | case["content"]).items()
    }
    return {
        "event_at": fields["eventAt"] and datetime.fromisoformat(fields["eventAt"]),
        "location": fields["location"],
        "narrative": fields["narrative"],
        "duty_hours_text": fields["dutyHoursText"],
        "trip_number": fields["tripNumber"],
    }


def collect_errors(content):
    try:
        validate_submission(
            content=content, submitted_at=datetime.fromisoformat(CASES["submittedAt"])
        )
    except ValidationError as exception:
        return {
            convert_to_camel_case(name): (error.code, error.message)
            for name, [error] in exception.error_dict.items()
        }
    return {}


@pytest.mark.parametrize("case", VALID_DUTY_HOURS, ids=lambda case: repr(case["text"]))
def test_parse_duty_hours_reads_valid_text(case):
    hours = parse_duty_hours(case["text"])

    assert (None if hours is None else float(hours)) == case["expectedHours"]


@pytest.mark.parametrize("case", INVALID_DUTY_HOURS, ids=lambda case: repr(case["text"]))
def test_parse_duty_hours_refuses_invalid_text(case):
    with pytest.raises(ValidationError) as raised:
        parse_duty_hours(case["text"])

    code = case["expectedError"]
    assert (raised.value.code, raised.value.message) == (code, CASES["messages"][code])


@pytest.mark.parametrize("case", CASES["submissionCases"], ids=lambda case: case["name"])
def test_validate_submission(case):
    assert collect_errors(build_content(case)) == {
        name: (code, CASES["messages"][code]) for name, code in case["expectedErrors"].items()
    }
