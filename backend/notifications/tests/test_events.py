import json
from unittest import mock

import pytest
from asgiref.sync import sync_to_async
from asgiref.testing import ApplicationCommunicator
from channels.layers import InMemoryChannelLayer

from accounts.models import User
from accounts.tests.factories import DeviceTokenFactory, OrganizationFactory, UserFactory
from bulletins.tests.factories import create_published_bulletin
from config.asgi import application
from documents.services.revisions import publish_revision
from documents.tests.factories import RevisionFactory
from notifications import consumers
from notifications.consumers import CloseCode
from notifications.services import notify_user

# The consumer reads the database on its own connection.
pytestmark = pytest.mark.django_db(transaction=True)

RECEIVE_TIMEOUT_SECONDS = 10


class Socket(ApplicationCommunicator):
    """channels.testing has such a client, but importing it needs the Daphne server."""

    async def send_text(self, text):
        await self.send_input({"type": "websocket.receive", "text": text})

    async def receive_json(self):
        return json.loads((await self.receive_output(RECEIVE_TIMEOUT_SECONDS))["text"])

    async def receive_close_code(self):
        return (await self.receive_output(RECEIVE_TIMEOUT_SECONDS))["code"]


@pytest.fixture
def device(user):
    return DeviceTokenFactory(user=user)


async def connect():
    socket = Socket(application, {"type": "websocket", "path": "/api/v1/events"})
    await socket.send_input({"type": "websocket.connect"})
    assert (await socket.receive_output(RECEIVE_TIMEOUT_SECONDS))["type"] == "websocket.accept"
    return socket


async def connect_as(device):
    socket = await connect()
    await socket.send_text(json.dumps({"token": device.key}))
    assert await socket.receive_json() == {"type": "ready"}
    return socket


async def test_published_bulletin_is_announced(device, organization):
    socket = await connect_as(device)

    await sync_to_async(create_published_bulletin)(organization)

    assert await socket.receive_json() == {"type": "changed", "collections": ["bulletins"]}


async def test_published_revision_is_announced(device, user, organization):
    socket = await connect_as(device)
    draft = await sync_to_async(RevisionFactory)(document__organization=organization, is_draft=True)

    await sync_to_async(publish_revision)(revision=draft, published_by=user)

    assert await socket.receive_json() == {
        "type": "changed",
        "collections": ["change-lists", "documents"],
    }


async def test_changes_of_other_users_and_organizations_are_not_announced(device, user):
    def make_changes():
        create_published_bulletin(OrganizationFactory())
        other_user = UserFactory(organization=user.organization)
        notify_user(user_id=other_user.id, collections=["bulletin-progress"])
        notify_user(user_id=user.id, collections=["acks"])

    socket = await connect_as(device)

    await sync_to_async(make_changes)()

    assert await socket.receive_json() == {"type": "changed", "collections": ["acks"]}


@pytest.mark.parametrize("text", ['{"token": "unknown"}', '{"token": null}', "[]", "{"])
async def test_invalid_first_message_closes_the_socket(text):
    socket = await connect()

    await socket.send_text(text)

    assert await socket.receive_close_code() == CloseCode.NOT_AUTHENTICATED


async def test_binary_first_message_closes_the_socket():
    socket = await connect()

    await socket.send_input({"type": "websocket.receive", "bytes": b"token"})

    assert await socket.receive_close_code() == CloseCode.NOT_AUTHENTICATED


async def test_disabled_account_closes_the_socket(device):
    await User.objects.aupdate(is_active=False)
    socket = await connect()

    await socket.send_text(json.dumps({"token": device.key}))

    assert await socket.receive_close_code() == CloseCode.DISABLED


async def test_silent_socket_is_closed_after_the_timeout(monkeypatch):
    monkeypatch.setattr(consumers, "AUTHENTICATION_TIMEOUT_SECONDS", 0)

    socket = await connect()

    assert await socket.receive_close_code() == CloseCode.AUTHENTICATION_TIMEOUT


async def test_socket_is_closed_after_its_lifetime(device, monkeypatch):
    monkeypatch.setattr(consumers, "CONNECTION_LIFETIME_SECONDS", 0)

    socket = await connect_as(device)

    assert await socket.receive_close_code() == CloseCode.EXPIRED


def test_publishing_succeeds_when_the_channel_layer_fails(organization):
    with mock.patch.object(InMemoryChannelLayer, "group_send", side_effect=ConnectionError) as send:
        bulletin = create_published_bulletin(organization)

    bulletin.refresh_from_db()
    assert send.called
    assert bulletin.status == "published"
