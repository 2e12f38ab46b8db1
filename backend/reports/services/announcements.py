"""Tells devices and staff that a report changed. No message holds report text or a name."""

from django.conf import settings
from django.urls import reverse

from core.mail import queue_email
from notifications.services import notify_user
from reports.models import Report
from reports.selectors import list_safety_officers


def notify_reporter(report: Report) -> None:
    notify_user(user_id=report.reporter_id, collections=["reports"])


def email_safety_officers(report: Report, *, headline: str) -> None:
    officers = list_safety_officers(organization_id=report.organization_id)
    queue_email(
        recipients=officers.values_list("email", flat=True),
        subject=f"EMERGENCY: {headline}" if report.emergency else headline,
        template_name="reports/staff_email.txt",
        context={
            "headline": headline,
            "is_emergency": report.emergency,
            "url": settings.PUBLIC_URL + reverse("admin:reports_report_change", args=[report.id]),
        },
    )
