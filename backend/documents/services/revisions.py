"""The life of a revision: upload, edit or deletion of the draft, and publication."""

from dataclasses import asdict
from typing import IO
from uuid import UUID

from django.core.files import File
from django.core.files.storage import default_storage
from django.db import transaction
from django.utils import timezone
from django.utils.formats import date_format

from accounts.models import User
from audit.models import AuditAction
from audit.services import record_audit_entry
from changes.scheduling import request_comparisons
from core.errors import ApplicationError
from core.queue import enqueue_on_commit
from documents import files
from documents.isolation import run_isolated
from documents.models import Document, PageRange, Revision, RevisionStatus
from documents.rendering import PdfStructure, inspect_pdf, split_page_ranges, validate_pdf_stream
from documents.selectors import find_revision_in_force, list_published_revisions
from documents.services.documents import propagate_document_change
from documents.tasks import continue_rendering

INSPECTION_TIMEOUT_SECONDS = 45
EDITABLE_FIELDS = ("version", "effective_date", "summary", "requires_ack")


def inspect_upload(*, pdf: IO[bytes]) -> PdfStructure:
    """Read the structure of an uploaded PDF, or raise UnusablePdfError with the cause."""
    validate_pdf_stream(pdf)  # Before `run_isolated` copies the whole file.
    return run_isolated(inspect_pdf, pdf, timeout_seconds=INSPECTION_TIMEOUT_SECONDS)


def reserve_version(*, document: Document, version: str, revision_id: UUID) -> None:
    """Refuse a `version` that another revision has, and keep it free until the caller commits.

    The lock makes the second request of a double click wait for the first, and then be refused.
    """
    document = Document.objects.select_for_update(no_key=True).get(id=document.id)
    others = document.revisions.exclude(id=revision_id).exclude(status=RevisionStatus.FAILED)
    if others.filter(version__iexact=version).exists():
        raise ApplicationError("duplicate_version", f"This document already has a Rev {version}.")


@transaction.atomic
def create_revision(*, revision: Revision, pdf: IO[bytes], structure: PdfStructure) -> None:
    """Save the new `revision` with its PDF and start rendering. `structure` is inspect_upload's."""
    revision.page_count = structure.page_count
    revision.structure = asdict(structure)
    revision.save(force_insert=True)
    default_storage.save(files.get_source_key(revision.id), File(pdf))
    PageRange.objects.bulk_create(
        PageRange(revision=revision, first_page=first_page, last_page=last_page)
        for first_page, last_page in split_page_ranges(structure.page_count)
    )
    enqueue_on_commit(continue_rendering, revision.id)


def update_draft(*, revision: Revision) -> None:
    """Save only EDITABLE_FIELDS, because a worker can be writing the other columns."""
    revision.save(update_fields=EDITABLE_FIELDS)
    request_comparisons(document_id=revision.document_id)


@transaction.atomic
def delete_draft(*, revision: Revision) -> None:
    revision_id = revision.id
    # This waits for the row locks of running workers, so none stores a file afterwards.
    revision.page_ranges.all().delete()
    revision.delete()
    transaction.on_commit(lambda: files.delete_revision_files(revision_id), robust=True)


@transaction.atomic
def publish_revision(*, revision: Revision, published_by: User) -> Revision:
    """Release a rendered revision to its audience. Publishing it again changes nothing."""
    revision = Revision.objects.select_for_update().get(id=revision.id)
    if revision.withdrawn_at:
        raise ApplicationError("withdrawn", "This revision was withdrawn. Upload a new one.")
    if revision.is_published:
        return revision
    _validate_publication(revision)
    revision.status = RevisionStatus.PUBLISHED
    revision.published_at = timezone.now()
    revision.published_by = published_by
    revision.save()
    record_audit_entry(
        actor=published_by, action=AuditAction.PUBLISHED, subject=str(revision), detail="Revision"
    )
    propagate_document_change(document=revision.document)
    return revision


def _validate_publication(revision: Revision) -> None:
    if revision.status != RevisionStatus.READY:
        raise ApplicationError(
            "not_rendered", "A revision can be published only when all its pages are rendered."
        )
    in_force = find_revision_in_force(list_published_revisions().filter(document=revision.document))
    if in_force is not None and revision.effective_date < in_force.effective_date:
        raise ApplicationError(
            "effective_date_too_early",
            f"Rev {in_force.version} has been in force since {date_format(in_force.effective_date)}"
            ", so this revision would never take effect. Change its effective date.",
        )
