from collections.abc import Iterable
from datetime import date, timedelta
from uuid import UUID

from django.apps import apps
from django.db.models import QuerySet
from django.utils import timezone

from accounts.models import CrewGroup, DeviceToken, User
from accounts.roles import Role
from core.models import AudienceModel
from core.scoping import scope_to_organization

STALE_DEVICE_DAY_COUNT = 7


def is_group_in_audience(*, group: CrewGroup) -> bool:
    return any(
        model._default_manager.filter(crew_groups=group).exists()
        for model in apps.get_models()
        if issubclass(model, AudienceModel)
    )


def list_role_holders(*, organization_id: UUID, roles: Iterable[Role]) -> QuerySet[User]:
    """Return the active users who have at least one of `roles`."""
    users = User.objects.filter(is_active=True, roles__overlap=list(roles))
    return scope_to_organization(users, organization_id)


def list_verified_administrators(*, organization_id: UUID) -> QuerySet[User]:
    """Return those who may request and approve an identity custodian."""
    administrators = list_role_holders(organization_id=organization_id, roles=[Role.ADMINISTRATOR])
    return administrators.filter(is_operator_verified=True)


def get_stale_device_cutoff() -> date:
    return timezone.localdate() - timedelta(days=STALE_DEVICE_DAY_COUNT)


def filter_stale_devices(devices: QuerySet[DeviceToken]) -> QuerySet[DeviceToken]:
    """Keep the devices in use that have not synced for STALE_DEVICE_DAY_COUNT days."""
    return devices.filter(
        last_synced_on__lte=get_stale_device_cutoff(),
        is_expired=False,
        revoked_at=None,
        user__is_active=True,
    )


def list_stale_devices(*, organization_id: UUID) -> QuerySet[DeviceToken]:
    return filter_stale_devices(scope_to_organization(DeviceToken.objects.all(), organization_id))
