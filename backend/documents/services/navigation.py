"""Saves the publisher's corrections to the page labels and the outline of a draft."""

from dataclasses import asdict

from core.errors import ApplicationError
from documents.models import Revision, RevisionStatus
from documents.rendering import PdfStructure
from documents.services.page_ranges import finish_rendering

STALE_EDIT_MESSAGE = (
    "This revision changed after you opened the page, so nothing was saved. "
    "Note your edits below, then open the page again."
)


def correct_structure(*, revision: Revision, structure: PdfStructure, content_hash: str) -> None:
    """Store `structure` if the manifest that the publisher edited still has `content_hash`.

    The manifest is a file, which no transaction covers. The draft therefore returns to RENDERING
    first: it cannot be published until the file is rewritten, and beat retries a failed write.
    """
    updated_count = Revision.objects.filter(
        id=revision.id, status=RevisionStatus.READY, content_hash=content_hash
    ).update(structure=asdict(structure), status=RevisionStatus.RENDERING, content_hash="")
    if not updated_count:
        raise ApplicationError("revision_changed", STALE_EDIT_MESSAGE)
    finish_rendering(revision_id=revision.id)
