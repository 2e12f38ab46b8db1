"""Lists the content that the record tracks, across revisions, bulletins and courses."""

from dataclasses import dataclass
from datetime import datetime
from typing import Any
from uuid import UUID

from django.db.models import QuerySet

from bulletins.selectors import list_released_bulletins
from compliance.models import TargetType
from core.scoping import scope_to_organization
from documents.models import Revision
from training.models import Course


@dataclass(frozen=True)
class Item:
    type: TargetType
    id: UUID
    title: str
    published_at: datetime
    withdrawn_at: datetime | None


def list_items(*, organization_id: UUID) -> list[Item]:
    """Return everything that was ever published to be acknowledged or completed, newest first."""
    revisions = Revision.objects.filter(requires_ack=True).select_related("document")
    courses = Course.objects.select_related("current_edition").defer("current_edition__content")
    sources: dict[TargetType, QuerySet[Any]] = {
        TargetType.REVISION: revisions.defer("structure"),
        TargetType.BULLETIN: list_released_bulletins(organization_id=organization_id).filter(
            requires_ack=True
        ),
        TargetType.COURSE: courses,
    }
    items = [
        Item(
            type=target_type,
            id=content.id,
            title=content.current_edition.title
            if target_type == TargetType.COURSE
            else str(content),
            published_at=content.published_at,
            withdrawn_at=content.withdrawn_at,
        )
        for target_type, source in sources.items()
        for content in scope_to_organization(source, organization_id).exclude(published_at=None)
    ]
    return sorted(items, key=lambda item: item.published_at, reverse=True)
