from uuid import UUID

from django.db.models import QuerySet

from accounts.models import User
from bulletins.models import Bulletin, BulletinProgress
from core.audience import filter_by_audience
from core.scoping import scope_to_organization


def list_released_bulletins(*, organization_id: UUID) -> QuerySet[Bulletin]:
    """Return the bulletins that a device may hold: published ones, and withdrawn ones."""
    bulletins = Bulletin.objects.filter(published_at__isnull=False)
    return scope_to_organization(bulletins, organization_id)


def list_assigned_bulletins(*, user: User) -> QuerySet[Bulletin]:
    bulletins = list_released_bulletins(organization_id=user.organization_id)
    return filter_by_audience(bulletins.filter(withdrawn_at=None), user)


def list_bulletin_progress(*, user: User) -> QuerySet[BulletinProgress]:
    return BulletinProgress.objects.filter(user=user).order_by("id")
