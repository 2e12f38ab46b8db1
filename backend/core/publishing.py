"""The life cycle that bulletins, newsletters and courses share. Writers run in a transaction."""

from typing import TypeVar
from uuid import UUID

from django.db.models import QuerySet
from django.utils import timezone

from accounts.models import User
from audit.models import AuditAction
from audit.services import record_audit_entry
from core.audience import filter_by_audience
from core.errors import ApplicationError
from core.models import PublicationModel, PublicationStatus
from core.scoping import scope_to_organization

PublicationT = TypeVar("PublicationT", bound=PublicationModel)


def list_released(model: type[PublicationT], organization_id: UUID) -> QuerySet[PublicationT]:
    """Return the rows that a device may hold: published ones, and withdrawn ones."""
    rows = model._default_manager.filter(published_at__isnull=False)
    return scope_to_organization(rows, organization_id)


def list_assigned(model: type[PublicationT], user: User) -> QuerySet[PublicationT]:
    rows = list_released(model, user.organization_id).filter(withdrawn_at=None)
    return filter_by_audience(rows, user)


def lock_publication(content: PublicationT) -> PublicationT:
    """Return the current row of `content`, locked until the transaction ends."""
    return type(content)._default_manager.select_for_update(no_key=True).get(id=content.id)


def lock_publishable(content: PublicationT) -> PublicationT:
    content = lock_publication(content)
    if content.status == PublicationStatus.WITHDRAWN:
        message = f"A withdrawn {content._meta.verbose_name} cannot be published again."
        raise ApplicationError("withdrawn", message)
    return content


def mark_published(content: PublicationModel, *, published_by: User) -> None:
    content.published_at = timezone.now()
    content.published_by = published_by
    content.save()
    _record_entry(content, action=AuditAction.PUBLISHED, actor=published_by)


def mark_withdrawn(content: PublicationT, *, withdrawn_by: User) -> PublicationT:
    content = lock_publication(content)
    if content.status != PublicationStatus.PUBLISHED:
        message = f"Only a published {content._meta.verbose_name} can be withdrawn."
        raise ApplicationError("not_published", message)
    content.withdrawn_at = timezone.now()
    content.save(update_fields=["withdrawn_at"])
    _record_entry(content, action=AuditAction.WITHDRAWN, actor=withdrawn_by)
    return content


def _record_entry(content: PublicationModel, *, action: AuditAction, actor: User) -> None:
    detail = str(content._meta.verbose_name).capitalize()
    record_audit_entry(actor=actor, action=action, subject=str(content), detail=detail)
