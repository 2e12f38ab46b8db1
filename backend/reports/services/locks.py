"""Every write locks the report's row first, so concurrent requests apply one after another."""

from uuid import UUID

from django.shortcuts import get_object_or_404

from accounts.models import User
from reports.errors import ReportConflictError
from reports.models import Report, ReportStatus
from reports.selectors import list_own_reports


def lock_own_report(*, user: User, report_id: UUID) -> Report:
    return get_object_or_404(list_own_reports(user=user).select_for_update(), pk=report_id)


def lock_report(report: Report) -> Report:
    """Return the current state of `report`, which the caller may have loaded earlier."""
    return Report.objects.select_for_update().get(pk=report.pk)


def require_draft(report: Report) -> None:
    if report.is_deleted:
        raise ReportConflictError("report_deleted", report)
    if report.status != ReportStatus.DRAFT:
        raise ReportConflictError("report_submitted", report)


def require_open(report: Report) -> None:
    if report.status == ReportStatus.DRAFT:
        raise ReportConflictError("report_not_submitted", report)
    if report.status == ReportStatus.CLOSED:
        raise ReportConflictError("report_closed", report)
