"""Keeps one comparison for each revision, and computes it. Every function is safe to repeat."""

from datetime import timedelta
from hashlib import sha256
from uuid import UUID

from django.db import transaction
from django.utils import timezone

from changes.comparison import RenderedRevision, compare_revisions
from changes.models import Comparison
from changes.selectors import find_base_revisions, list_due_comparisons
from documents import files
from documents.models import Revision
from documents.rendering import encode_json
from documents.selectors import read_manifest
from notifications.services import notify_organization

COLLECTION_NAME = "change-lists"
FIRST_RETRY_DELAY = timedelta(minutes=5)
MAX_RETRY_DOUBLING_COUNT = 8


@transaction.atomic
def reconcile_comparisons(*, document_id: UUID | None = None) -> None:
    """Replace the comparisons whose inputs changed with pending ones. None means all documents."""
    revisions = Revision.objects.all()
    if document_id:
        revisions = revisions.filter(document_id=document_id)
    expected_keys = {
        (revision.id, base.id, revision.content_hash)
        for revision, base in find_base_revisions(revisions=revisions).items()
    }
    rows = Comparison.objects.filter(revision__in=revisions).values_list(
        "id", "revision_id", "base_revision_id", "revision_hash"
    )
    id_by_key = {row[1:]: row[0] for row in rows}
    stale_ids = [id_by_key[key] for key in id_by_key.keys() - expected_keys]
    Comparison.objects.filter(id__in=stale_ids).delete()
    Comparison.objects.bulk_create(
        [
            Comparison(revision_id=revision_id, base_revision_id=base_id, revision_hash=hash_value)
            for revision_id, base_id, hash_value in expected_keys - id_by_key.keys()
        ],
        ignore_conflicts=True,
    )


def process_comparison(*, comparison_id: int) -> None:
    """Compute a due comparison. If the process dies, the comparison becomes due again."""
    comparison = _claim_comparison(comparison_id)
    if comparison is None:
        return
    change_list = compare_revisions(
        _open_revision(comparison.base_revision), _open_revision(comparison.revision)
    )
    content = encode_json(change_list)
    with transaction.atomic():
        # No row matches if the comparison was replaced meanwhile.
        Comparison.objects.filter(id=comparison_id).update(
            content=content,
            sha256=sha256(content).hexdigest(),
            byte_count=len(content),
            changed_page_count=change_list["changedPageCount"],
        )
        organization_id = comparison.revision.document.organization_id
        notify_organization(organization_id=organization_id, collections=[COLLECTION_NAME])


@transaction.atomic
def _claim_comparison(comparison_id: int) -> Comparison | None:
    """Postpone the next attempt before this one starts, so that no other worker starts it too."""
    comparison = list_due_comparisons().select_for_update().filter(id=comparison_id).first()
    if comparison:
        delay = FIRST_RETRY_DELAY * 2 ** min(comparison.attempt_count, MAX_RETRY_DOUBLING_COUNT)
        comparison.next_attempt_at = timezone.now() + delay
        comparison.attempt_count += 1
        comparison.save()
    return comparison


def _open_revision(revision: Revision) -> RenderedRevision:
    return RenderedRevision(
        manifest=read_manifest(revision=revision),
        read_text_range=lambda page: files.read_file(files.get_text_index_key(revision.id, page)),
        read_image=lambda image: files.read_file(files.get_page_image_key(revision.id, image)),
    )
