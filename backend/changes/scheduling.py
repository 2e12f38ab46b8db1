from uuid import UUID

from changes.tasks import resume_comparisons
from core.queue import enqueue_on_commit


def request_comparisons(*, document_id: UUID) -> None:
    """Call this after a revision's content, effective date or status changed."""
    enqueue_on_commit(resume_comparisons, document_id)
