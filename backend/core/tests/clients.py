"""Test clients that are signed in, and helpers for their responses."""

from asgiref.sync import async_to_sync
from django.contrib.auth.models import Permission
from django.test import Client
from rest_framework.test import APIClient

from accounts.tests.factories import DeviceTokenFactory, UserFactory


def create_api_client(user):
    """Return a client that is signed in as a new device of `user`."""
    client = APIClient()
    client.credentials(HTTP_AUTHORIZATION=f"Bearer {DeviceTokenFactory(user=user).key}")
    return client


def create_console_client(user):
    client = Client()
    client.force_login(user, backend="accounts.authentication.OrganizationBackend")
    return client


def create_staff_client(organization, *permission_codenames):
    """Return a console client for a new staff user who has only the given permissions."""
    user = UserFactory(organization=organization, is_staff=True)
    user.user_permissions.set(Permission.objects.filter(codename__in=permission_codenames))
    return create_console_client(user)


def confirm_dialog(client, url, **data):
    """Submit the confirmation dialog of a console action."""
    return client.post(url, {"_form_submitted": True, **data})


def build_formset_data(prefix, rows):
    """Return the POST data of an ordered inline. A row with an "id" is a saved one."""
    data = {
        f"{prefix}-TOTAL_FORMS": len(rows),
        f"{prefix}-INITIAL_FORMS": sum("id" in row for row in rows),
    }
    for index, row in enumerate(rows):
        data |= {
            f"{prefix}-{index}-{name}": value for name, value in ({"position": ""} | row).items()
        }
    return data


@async_to_sync
async def read_streaming_content(response):
    return b"".join([chunk async for chunk in response.streaming_content])


def get_error(response):
    return response.status_code, response.json()["code"]
