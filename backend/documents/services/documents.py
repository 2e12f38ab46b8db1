from collections.abc import Iterable

from django.db import transaction

from accounts.models import CrewGroup
from documents.models import Document


@transaction.atomic
def save_document(*, document: Document, crew_groups: Iterable[CrewGroup]) -> None:
    """Create or update `document` together with the groups of its audience."""
    document.save()
    document.crew_groups.set(crew_groups)
