"""The first officer's reports, one in each state."""

from datetime import timedelta
from typing import Any

from django.utils import timezone

from accounts.models import User
from reports.models import Category, FlightRole, Report, ReportStatus, ReportType, UpdateSource


def seed_reports(users: dict[str, User]) -> None:
    reporter, officer = users["firstOfficer"], users["safetyOfficer"]
    now = timezone.now()

    create_report(
        reporter,
        age_days=0,
        status=ReportStatus.DRAFT,
        type=ReportType.HAZARD,
        location="LPPT stand 124",
        narrative="A baggage cart was parked inside the stand's safety line as we turned in.",
    )
    create_report(
        reporter,
        age_days=1,
        status=ReportStatus.SUBMITTED,
        reference="7K2M-Q9",
        type=ReportType.SAFETY,
        location="EIDW runway 28L",
        narrative="We struck a gull at about 300 ft on final. Engine indications stayed normal "
        "and we landed. Engineering found remains on the radome and no damage.",
        duty_hours_text="6.5",
        trip_number="4127",
        flight_role=FlightRole.PILOT_MONITORING,
        weather_category="vmc",
    )
    confidential_report = create_report(
        reporter,
        age_days=4,
        status=ReportStatus.UNDER_REVIEW,
        reference="D4XT-3H",
        type=ReportType.CONFIDENTIAL,
        location="EKCH",
        narrative="After a fourth late duty in a row I missed a level-off call and we went 200 ft "
        "through the cleared altitude. I did not feel that I could call in fatigued.",
        duty_hours_text="12.5",
        weather_category="imc",
        review_started_at=now - timedelta(days=3),
        category=Category.FATIGUE,
        risk_rating="4C",
        has_unanswered_reply=True,
    )
    question = "Thank you for reporting this. How much rest did you have before the duty?"
    create_message(confidential_report, age_days=3, officer=officer, body=question)
    answer = "About five hours. The hotel transfer took over an hour."
    create_message(confidential_report, age_days=2, officer=None, body=answer)
    create_report(
        reporter,
        age_days=21,
        status=ReportStatus.CLOSED,
        reference="W8RC-5N",
        type=ReportType.HAZARD,
        location="ENGM taxiway N",
        narrative="The holding point sign at N4 was unlit and half covered by snow. We stopped "
        "short and asked ground to confirm.",
        trip_number="4310",
        flight_role=FlightRole.PILOT_FLYING,
        weather_category="icing",
        review_started_at=now - timedelta(days=20),
        category=Category.AERODROME,
        risk_rating="3C",
        closed_at=now - timedelta(days=12),
        closed_by=officer,
        outcome="The airport repaired the sign and added it to its snow clearing route.",
    )


def create_report(reporter: User, *, age_days: int, **fields: Any) -> Report:
    """Write the row directly, since the services would stamp the current time and send mail."""
    saved_at = timezone.now() - timedelta(days=age_days)
    report = Report(
        organization=reporter.organization,
        reporter=reporter,
        crew_role=reporter.crew_role,
        event_at=(saved_at - timedelta(hours=3)).replace(second=0, microsecond=0),
        version=1,
        updated_at=saved_at,
        updated_from=UpdateSource.MOBILE,
        **fields,
    )
    if report.status != ReportStatus.DRAFT:
        report.submitted_at = report.received_at = saved_at
    report.save()
    return report


def create_message(report: Report, *, age_days: int, officer: User | None, body: str) -> None:
    sent_at = timezone.now() - timedelta(days=age_days)
    report.messages.create(officer=officer, body=body, sent_at=sent_at, received_at=sent_at)
