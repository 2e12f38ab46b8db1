from uuid import uuid4

from accounts.device_lookup import find_device
from accounts.models import DeviceToken
from accounts.tests.factories import DeviceTokenFactory


def list_field_values(device):
    return [
        getattr(instance, field.attname)
        for instance in (device, device.user, device.user.organization)
        for field in instance._meta.concrete_fields
    ]


def test_find_device_returns_the_same_values_as_the_orm(administrator):
    key = DeviceTokenFactory(user=administrator, revision_ids=[uuid4()]).key

    assert list_field_values(find_device(key)) == list_field_values(DeviceToken.objects.get())


def test_find_device_returns_none_for_an_unknown_key(user):
    DeviceTokenFactory(user=user)

    assert find_device("key") is None
