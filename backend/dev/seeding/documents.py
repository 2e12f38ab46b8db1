"""The sample manuals, rendered and published by the same services as an upload."""

from datetime import timedelta
from io import BytesIO

import time_machine
from django.utils import timezone

from accounts.models import User
from changes.selectors import list_due_comparisons
from changes.services import process_comparison, reconcile_comparisons
from dev.samples.builder import build_manual_pdf
from dev.samples.catalog import SAMPLE_DOCUMENTS, SampleRevision
from documents.models import Document, Revision
from documents.rendering import inspect_pdf
from documents.services.page_ranges import process_page_range
from documents.services.revisions import create_revision, publish_revision


def seed_documents(users: dict[str, User]) -> None:
    publisher = users["administrator"]
    for sample in SAMPLE_DOCUMENTS:
        document = Document.objects.create(
            organization=publisher.organization,
            title=sample.title,
            code=sample.code,
            type=sample.type,
            crew_roles=list(sample.crew_roles),
        )
        for sample_revision in sample.revisions:
            pdf = BytesIO(build_manual_pdf(sample, sample_revision.version))
            seed_revision(document, sample_revision, pdf, publisher)
    reconcile_comparisons()
    for comparison in list_due_comparisons():
        process_comparison(comparison_id=comparison.id)


def seed_revision(
    document: Document, sample: SampleRevision, pdf: BytesIO, publisher: User
) -> None:
    now = timezone.now()
    revision = Revision(
        document=document,
        version=sample.version,
        effective_date=now.date() + timedelta(days=sample.effective_day_offset),
        summary=sample.summary,
        requires_ack=sample.requires_ack,
    )
    with time_machine.travel(now + timedelta(days=sample.published_day_offset)):
        create_revision(revision=revision, pdf=pdf, structure=inspect_pdf(pdf))
        for page_range in revision.page_ranges.all():
            process_page_range(page_range_id=page_range.id)
        publish_revision(revision=revision, published_by=publisher)
