from collections.abc import Iterable

from django.db import transaction

from accounts.models import CrewGroup
from changes.scheduling import request_comparisons
from compliance.services import record_document_assignments
from documents.models import Document
from notifications.services import notify_organization


@transaction.atomic
def save_document(*, document: Document, crew_groups: Iterable[CrewGroup]) -> None:
    """Create or update `document` together with the groups of its audience."""
    document.save()
    document.crew_groups.set(crew_groups)
    propagate_document_change(document=document)


def propagate_document_change(*, document: Document) -> None:
    """Update the compliance record and notify devices, after a change that crew can see."""
    record_document_assignments(document=document)
    request_comparisons(document_id=document.id)
    notify_organization(
        organization_id=document.organization_id, collections=["change-lists", "documents"]
    )
