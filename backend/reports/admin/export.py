"""The reports export. A file leaves the console's control, so it withholds more than a page does.

Of a confidential report it keeps only categories and coarse dates: free text can name people, and
a trip or an event's time gives a name to anyone who has the roster.
"""

from collections.abc import Callable
from datetime import date, datetime

from django.db.models import QuerySet

from core.exports import Rows
from reports.admin.presentation import WITHHELD, describe_crew_role, describe_reporter
from reports.models import Report

Columns = dict[str, Callable[[Report], object]]


def get_date(instant: datetime | None) -> date | None:
    return instant.date() if instant else None


DEIDENTIFIED_COLUMNS: Columns = {
    "Reference": lambda report: report.reference,
    "Type": lambda report: report.get_type_display(),
    "Status": lambda report: report.get_status_display(),
    "Emergency": lambda report: "Yes" if report.emergency else "No",
    "Category": lambda report: report.get_category_display(),
    "Risk rating": lambda report: report.risk_rating,
    "Received": lambda report: get_date(report.received_at),
    "Closed": lambda report: get_date(report.closed_at),
    "Event month": lambda report: report.event_at and f"{report.event_at:%Y-%m}",
    "Weather": lambda report: report.get_weather_category_display(),
    "Duty hours": lambda report: report.duty_hours,
}

IDENTIFYING_COLUMNS: Columns = {
    "Reporter": describe_reporter,
    "Crew role": describe_crew_role,
    "Flight role": lambda report: report.get_flight_role_display(),
    "Event time (UTC)": lambda report: report.event_at,
    "Location": lambda report: report.location,
    "Trip number": lambda report: report.trip_number,
    "Narrative": lambda report: report.narrative,
    "Outcome": lambda report: report.outcome,
}

HEADER = (*DEIDENTIFIED_COLUMNS, *IDENTIFYING_COLUMNS)


def iterate_rows(reports: QuerySet[Report]) -> Rows:
    # Within a day, the order of arrival would place a confidential report between named ones.
    for report in reports.order_by("received_at__date", "reference").iterator():
        yield [
            *(get_value(report) for get_value in DEIDENTIFIED_COLUMNS.values()),
            *(
                WITHHELD if report.is_confidential else get_value(report)
                for get_value in IDENTIFYING_COLUMNS.values()
            ),
        ]
