"""Saves, submits and deletes drafts, for the app and the desktop page alike."""

from datetime import datetime
from typing import Any
from uuid import UUID

from django.db import transaction
from django.utils import timezone
from django.utils.crypto import get_random_string

from accounts.models import User
from reports.errors import ReportConflictError
from reports.models import Report, ReportStatus, UpdateSource
from reports.services.announcements import email_safety_officers, notify_reporter
from reports.services.attachments import delete_photo
from reports.services.locks import lock_own_report, require_draft
from reports.validation import validate_submission

# No 0, 1, I, L, O or U, which are misread over the phone.
REFERENCE_ALPHABET = "23456789ABCDEFGHJKMNPQRSTVWXYZ"


@transaction.atomic
def save_report(
    *,
    user: User,
    report_id: UUID,
    mutation_id: UUID,
    base_version: int,
    content: dict[str, Any],
    source: UpdateSource,
    submitted_at: datetime | None = None,
) -> tuple[Report, int]:
    """Replace the draft's content, and submit it if `submitted_at` is given.

    Return the current report and the version that `mutation_id` produced. The two differ when a
    replay arrives after another save.
    """
    report = lock_or_create_report(user=user, report_id=report_id)
    if applied_mutation := report.mutations.filter(mutation_id=mutation_id).first():
        return report, applied_mutation.saved_version

    advance_version(report, base_version=base_version, source=source)
    report.set_content(content)
    if submitted_at:
        validate_submission(content=content, submitted_at=submitted_at)
        mark_submitted(report, submitted_at=submitted_at)
    report.save()
    report.mutations.create(mutation_id=mutation_id, saved_version=report.version)
    notify_reporter(report)
    return report, report.version


@transaction.atomic
def delete_draft(*, user: User, report_id: UUID, base_version: int, source: UpdateSource) -> None:
    """Erase the content and photos, and keep the row as a tombstone for other devices."""
    report = lock_or_create_report(user=user, report_id=report_id)
    if report.is_deleted:
        return
    advance_version(report, base_version=base_version, source=source)
    report.set_content(Report().get_content())
    report.is_deleted = True
    report.save()
    for photo in report.photos:
        delete_photo(photo)
    notify_reporter(report)


def lock_or_create_report(*, user: User, report_id: UUID) -> Report:
    """A concurrent insert of the same id waits here. Another user's id raises Http404."""
    new_report = Report(
        id=report_id, organization_id=user.organization_id, reporter=user, updated_at=timezone.now()
    )
    Report.objects.bulk_create([new_report], ignore_conflicts=True)
    return lock_own_report(user=user, report_id=report_id)


def advance_version(report: Report, *, base_version: int, source: UpdateSource) -> None:
    """Accept a `base_version` above the stored one: the server was restored from a backup."""
    require_draft(report)
    if report.version > base_version:
        raise ReportConflictError("version_conflict", report)
    report.version = base_version + 1
    report.updated_at = timezone.now()
    report.updated_from = source


def mark_submitted(report: Report, *, submitted_at: datetime) -> None:
    report.status = ReportStatus.SUBMITTED
    report.submitted_at = submitted_at
    report.received_at = timezone.now()
    report.reference = generate_reference(organization_id=report.organization_id)
    headline = f"New {report.get_type_display().lower()} {report.reference}"
    email_safety_officers(report, headline=headline)


def generate_reference(*, organization_id: UUID) -> str:
    """Return a random reference. A sequence would show the order and number of reports."""
    while True:
        characters = get_random_string(6, REFERENCE_ALPHABET)
        reference = f"{characters[:4]}-{characters[4:]}"
        if not Report.objects.filter(organization=organization_id, reference=reference).exists():
            return reference
