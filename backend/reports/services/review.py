"""What staff do with a submitted report."""

from django.core.exceptions import PermissionDenied
from django.db import transaction
from django.utils import timezone

from accounts.models import User
from core.errors import ApplicationError
from reports.errors import ReportConflictError
from reports.models import Report, ReportStatus
from reports.selectors import is_identity_custodian
from reports.services.announcements import notify_reporter
from reports.services.locks import lock_report, require_open


@transaction.atomic
def start_review(*, report: Report) -> None:
    report = lock_report(report)
    require_open(report)
    if report.status == ReportStatus.UNDER_REVIEW:
        return
    report.status = ReportStatus.UNDER_REVIEW
    report.review_started_at = timezone.now()
    report.save()
    notify_reporter(report)


@transaction.atomic
def assess_report(*, report: Report, category: str, risk_rating: str) -> None:
    """Record the internal assessment. The reporter does not see it."""
    report = lock_report(report)
    require_open(report)
    report.category = category
    report.risk_rating = risk_rating
    report.save()


@transaction.atomic
def close_report(*, report: Report, officer: User, outcome: str, seen_message_count: int) -> None:
    """Refuse if the thread grew past `seen_message_count`, so that no reply goes unread."""
    report = lock_report(report)
    require_open(report)
    if report.messages.count() > seen_message_count:
        raise ReportConflictError("unread_reply", report)
    report.status = ReportStatus.CLOSED
    report.outcome = outcome
    report.closed_at = timezone.now()
    report.closed_by = officer
    report.has_unanswered_reply = False
    report.save()
    notify_reporter(report)


@transaction.atomic
def reveal_reporter(*, report: Report, custodian: User, reason: str) -> User:
    """Return the reporter of a confidential report, and log that for the reporter to see."""
    if not is_identity_custodian(user=custodian):
        raise PermissionDenied
    if not report.is_confidential:
        raise ApplicationError("not_confidential", "This report is not confidential.")
    report.identity_reveals.create(custodian=custodian, revealed_by=custodian.name, reason=reason)
    notify_reporter(report)
    return report.reporter
