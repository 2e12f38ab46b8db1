"""Registers, updates and revokes the devices that crew sign in on."""

from uuid import UUID

from django.db import transaction
from django.utils import timezone

from accounts.models import DeviceToken, User
from audit.models import AuditAction
from audit.services import record_account_entry
from notifications.services import notify_user


@transaction.atomic
def register_device(*, user: User, device_name: str) -> DeviceToken:
    user.last_login = timezone.now()
    user.save(update_fields=["last_login"])
    return DeviceToken.objects.create(user=user, device_name=device_name)


def sign_out_device(*, device: DeviceToken) -> None:
    DeviceToken.objects.filter(pk=device.pk, revoked_at=None).delete()


def record_device_status(*, device: DeviceToken, revision_ids: list[UUID]) -> None:
    DeviceToken.objects.filter(pk=device.pk).update(
        last_synced_on=timezone.localdate(), revision_ids=sorted(set(revision_ids))
    )


@transaction.atomic
def revoke_device(*, device: DeviceToken, actor: User) -> None:
    """Refuse the device's token from now on. The app erases its data when it gets that answer."""
    unrevoked = DeviceToken.objects.filter(pk=device.pk, revoked_at=None)
    if not unrevoked.update(revoked_at=timezone.now()):
        return
    record_account_entry(
        actor=actor, action=AuditAction.DEVICE_REVOKED, user=device.user, detail=str(device)
    )
    notify_user(user_id=device.user_id, collections=["assignments"])
