from uuid import UUID

from django.db.models import QuerySet

from accounts.models import User
from bulletins.models import Bulletin, BulletinProgress
from core.publishing import list_assigned, list_released


def list_released_bulletins(*, organization_id: UUID) -> QuerySet[Bulletin]:
    return list_released(Bulletin, organization_id)


def list_assigned_bulletins(*, user: User) -> QuerySet[Bulletin]:
    return list_assigned(Bulletin, user)


def list_bulletin_progress(*, user: User) -> QuerySet[BulletinProgress]:
    return BulletinProgress.objects.filter(user=user).order_by("id")
