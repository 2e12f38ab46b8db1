"""What staff see of a report. Everything that a confidential report withholds is decided here."""

from typing import Any

from django.utils import timezone

from reports.models import Report
from reports.risk import LIKELIHOODS, SEVERITIES, get_tolerability

TOLERABILITY_VARIANTS = {"intolerable": "danger", "tolerable": "warning", "acceptable": "success"}
WITHHELD = "Withheld"


def describe_reporter(report: Report) -> str:
    return WITHHELD if report.is_confidential else report.reporter.name


def describe_crew_role(report: Report) -> str:
    """The app fills the role in from the account, and a role may have only one holder."""
    return WITHHELD if report.is_confidential else report.get_crew_role_display()


def get_reporter_time_format(report: Report) -> str:
    """Name the format of the times at which the reporter's device reached the server.

    A time of day could be matched with sign-ins and acknowledgements, which do carry a name.
    """
    return "DATE_FORMAT" if report.is_confidential else "DATETIME_FORMAT"


def describe_age(report: Report) -> str:
    """Count calendar days from receipt to closure or today, which discloses no time of day."""
    end = report.closed_at or timezone.now()
    day_count = (end.date() - (report.received_at or end).date()).days
    if day_count == 0:
        return "Same day" if report.closed_at else "Today"
    return "1 day" if day_count == 1 else f"{day_count} days"


def list_facts(report: Report) -> dict[str, Any]:
    return {
        "Reporter": describe_reporter(report),
        "Crew role": describe_crew_role(report),
        "Event time": report.event_at,
        "Location": report.location,
        "Trip number": report.trip_number,
        "Flight role": report.get_flight_role_display(),
        "Duty hours": "" if report.duty_hours is None else str(report.duty_hours),
        "Weather": report.get_weather_category_display(),
    }


def build_risk_matrix() -> dict[str, Any]:
    rows = [
        {
            "label": likelihood_label,
            "cells": [
                {
                    "rating": likelihood + severity,
                    "severity": severity_label,
                    "tolerability": get_tolerability(likelihood + severity),
                }
                for severity, severity_label in SEVERITIES.items()
            ],
        }
        for likelihood, likelihood_label in LIKELIHOODS.items()
    ]
    return {"severities": SEVERITIES.values(), "rows": rows}
