import json
from collections.abc import Iterable
from datetime import datetime
from uuid import UUID

from django.db.models import Exists, F, OuterRef, Prefetch, Q, QuerySet, Sum
from django.utils import timezone

from accounts.models import User
from core.audience import filter_by_audience
from documents import files
from documents.models import Document, PageRange, Revision, RevisionStatus
from documents.rendering import Manifest


def list_published_revisions() -> QuerySet[Revision]:
    """Return the revisions that devices receive, latest effective date first."""
    return Revision.objects.filter(status=RevisionStatus.PUBLISHED).defer("structure")


def list_superseded_revisions(*, as_of: datetime) -> QuerySet[Revision]:
    """Return the revisions that a later one had replaced in force at `as_of`."""
    replacements = Revision.objects.filter(
        Q(effective_date__gt=OuterRef("effective_date"))
        | Q(effective_date=OuterRef("effective_date"), published_at__gt=OuterRef("published_at")),
        Q(withdrawn_at=None) | Q(withdrawn_at__gt=as_of),
        document=OuterRef("document"),
        effective_date__lte=as_of.date(),
        published_at__lte=as_of,
    )
    return Revision.objects.filter(Exists(replacements))


def prefetch_published_revisions(documents: QuerySet[Document]) -> QuerySet[Document]:
    """Give each document the attribute `published_revisions`."""
    return documents.prefetch_related(
        Prefetch("revisions", list_published_revisions(), to_attr="published_revisions")
    )


def list_assigned_documents(*, user: User) -> QuerySet[Document]:
    """Return the documents of the user's audience that have a published revision."""
    documents = Document.objects.filter(id__in=list_published_revisions().values("document"))
    return filter_by_audience(documents, user)


def list_assigned_revisions(*, user: User) -> QuerySet[Revision]:
    documents = filter_by_audience(Document.objects.all(), user)
    return list_published_revisions().filter(document__in=documents)


def find_revision_in_force(published_revisions: Iterable[Revision]) -> Revision | None:
    """Pick from one document's revisions, in the order of list_published_revisions."""
    today = timezone.now().date()
    return next((entry for entry in published_revisions if entry.effective_date <= today), None)


def list_pending_page_ranges() -> QuerySet[PageRange]:
    return PageRange.objects.filter(
        revision__status=RevisionStatus.RENDERING, summary__isnull=True, failure_message=""
    )


def list_page_ranges_awaiting_ocr() -> QuerySet[PageRange]:
    return PageRange.objects.filter(
        revision__status=RevisionStatus.RENDERING, summary__needsOcr=True, failure_message=""
    )


def list_rendering_revision_ids() -> list[UUID]:
    revisions = Revision.objects.filter(status=RevisionStatus.RENDERING).order_by("uploaded_at")
    return list(revisions.values_list("id", flat=True))


def count_rendered_pages(*, revision: Revision) -> int:
    """Count the pages whose images and text are final."""
    totals = revision.page_ranges.filter(summary__needsOcr=False).aggregate(
        page_count=Sum(F("last_page") - F("first_page") + 1, default=0)
    )
    return totals["page_count"]


def read_manifest(*, revision: Revision) -> Manifest:
    return json.loads(files.read_file(files.get_manifest_key(revision.id)))
