from collections import defaultdict
from uuid import UUID

from django.db.models import QuerySet
from django.utils import timezone

from accounts.models import User
from changes.models import Comparison
from documents.models import Revision, RevisionStatus
from documents.selectors import list_assigned_revisions


def find_base_revisions(*, revisions: QuerySet[Revision]) -> dict[Revision, Revision]:
    """Map each ready or published revision to the published one that is in force before it.

    `revisions` holds all revisions of its documents. A draft counts as published last.
    """
    statuses = [RevisionStatus.READY, RevisionStatus.PUBLISHED]
    ordered = (
        revisions.filter(status__in=statuses)
        .only("document", "status", "content_hash", "version")
        # PostgreSQL sorts a draft's null published_at last.
        .order_by("effective_date", "published_at")
    )
    published_by_document: dict[UUID, list[Revision]] = defaultdict(list)
    base_by_revision = {}
    for revision in ordered:
        published = published_by_document[revision.document_id]
        if published:
            base_by_revision[revision] = published[-1]
        if revision.status == RevisionStatus.PUBLISHED:
            published.append(revision)
    return base_by_revision


def list_due_comparisons() -> QuerySet[Comparison]:
    return Comparison.objects.filter(sha256="", next_attempt_at__lte=timezone.now())


def list_assigned_comparisons(*, user: User) -> QuerySet[Comparison]:
    """Return the finished comparisons of the revisions that the user's devices receive."""
    revisions = list_assigned_revisions(user=user)
    comparisons = Comparison.objects.filter(revision__in=revisions, base_revision__in=revisions)
    return comparisons.exclude(sha256="").order_by("id")
