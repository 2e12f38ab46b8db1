"""Tells connected devices which collections changed. A lost message delays only the next sync."""

from uuid import UUID

from asgiref.sync import async_to_sync
from channels.layers import get_channel_layer
from django.db import transaction

from accounts.models import DeviceToken


def get_organization_group(organization_id: UUID) -> str:
    return f"organization.{organization_id}"


def get_user_group(user_id: UUID) -> str:
    return f"user.{user_id}"


def notify_organization(*, organization_id: UUID, collections: list[str]) -> None:
    """Announce a change of published content, after the current transaction commits."""
    _send_on_commit(get_organization_group(organization_id), collections)


def notify_user(*, user_id: UUID, collections: list[str]) -> None:
    """Announce a change of one user's records to their devices only."""
    _send_on_commit(get_user_group(user_id), collections)


def _send_on_commit(group: str, collections: list[str]) -> None:
    message = {"type": "send.change", "collections": collections}
    send_to_group = async_to_sync(get_channel_layer().group_send)
    transaction.on_commit(lambda: send_to_group(group, message), robust=True)


def save_push_token(*, device: DeviceToken, push_token: str) -> None:
    DeviceToken.objects.filter(pk=device.pk).update(push_token=push_token)
