"""Who may read which reports, and which staff may work them."""

from uuid import UUID

from django.db.models import QuerySet
from django.shortcuts import get_object_or_404

from accounts.models import User
from accounts.roles import Role
from accounts.selectors import list_role_holders
from core.scoping import scope_to_organization
from reports.models import Attachment, Report, ReportStatus


def list_own_reports(*, user: User) -> QuerySet[Report]:
    """Return the reports of `user` in any state, tombstones included."""
    return Report.objects.filter(reporter=user).order_by("-updated_at", "id")


def list_own_drafts(*, user: User) -> QuerySet[Report]:
    return list_own_reports(user=user).filter(status=ReportStatus.DRAFT, is_deleted=False)


def list_submitted_reports(*, organization_id: UUID) -> QuerySet[Report]:
    """Return what staff may see. A draft belongs to its author alone."""
    reports = Report.objects.exclude(status=ReportStatus.DRAFT)
    return scope_to_organization(reports, organization_id)


def get_photo_or_404(*, reports: QuerySet[Report], report_id: UUID, key: UUID) -> Attachment:
    photos = Attachment.objects.filter(report__in=reports).exclude(file_name="")
    return get_object_or_404(photos, report_id=report_id, key=key)


def list_safety_officers(*, organization_id: UUID) -> QuerySet[User]:
    return list_role_holders(organization_id=organization_id, roles=[Role.SAFETY_OFFICER])


def is_identity_custodian(*, user: User) -> bool:
    return user.has_perm("reports.reveal_reporter")
