from django.db import transaction
from django.utils import timezone

from accounts.models import DeviceToken, User


@transaction.atomic
def register_device(*, user: User, device_name: str) -> DeviceToken:
    user.last_login = timezone.now()
    user.save(update_fields=["last_login"])
    return DeviceToken.objects.create(user=user, device_name=device_name)


def sign_out_device(*, device: DeviceToken) -> None:
    device.delete()
