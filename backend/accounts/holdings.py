"""Compares the revisions that a device reported with those in force for its user."""

from dataclasses import dataclass

from django.db.models import Q

from accounts.models import DeviceToken
from core.scoping import scope_to_organization
from documents.models import Document, Revision
from documents.selectors import (
    find_revision_in_force,
    list_assigned_documents,
    prefetch_published_revisions,
)


@dataclass(frozen=True)
class Holding:
    document: Document
    held_revisions: list[Revision]
    revision_in_force: Revision | None

    @property
    def is_current(self) -> bool:
        return self.revision_in_force is None or self.revision_in_force in self.held_revisions


def list_holdings(*, device: DeviceToken) -> list[Holding]:
    """Return one Holding for each document that is assigned to the user or on the device."""
    revisions = Revision.objects.filter(id__in=device.revision_ids, published_at__isnull=False)
    revisions = scope_to_organization(revisions, device.user.organization_id).defer("structure")
    documents = Document.objects.filter(
        Q(id__in=list_assigned_documents(user=device.user).values("id"))
        | Q(id__in=revisions.values("document"))
    )
    held_revisions = list(revisions.order_by("effective_date"))
    return [
        Holding(
            document=document,
            held_revisions=[entry for entry in held_revisions if entry.document_id == document.id],
            revision_in_force=find_revision_in_force(document.published_revisions),  # type: ignore[attr-defined]
        )
        for document in prefetch_published_revisions(documents.order_by("title"))
    ]
