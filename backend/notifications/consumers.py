"""The WebSocket on which a device learns that a collection changed. It carries no content."""

import asyncio
import json
from enum import IntEnum
from typing import Any

from channels.db import database_sync_to_async
from channels.generic.websocket import AsyncJsonWebsocketConsumer
from rest_framework.exceptions import AuthenticationFailed

from accounts.authentication import DeviceTokenAuthentication
from accounts.errors import AccountDisabledError, DeviceRevokedError
from notifications.services import get_organization_group, get_user_group

AUTHENTICATION_TIMEOUT_SECONDS = 10.0
# Channels forgets a group membership after a day, and a token can be deleted meanwhile.
CONNECTION_LIFETIME_SECONDS = 60 * 60.0


class CloseCode(IntEnum):
    EXPIRED = 4000
    NOT_AUTHENTICATED = 4401
    DISABLED = 4403
    AUTHENTICATION_TIMEOUT = 4408


def parse_token(text: str | None) -> str:
    """Return the token of a `{"token": ...}` message, or "" for any other message."""
    try:
        return str(json.loads(text or "")["token"])
    except (KeyError, RecursionError, TypeError, ValueError):
        return ""


class EventsConsumer(AsyncJsonWebsocketConsumer):
    """Takes the token in the first message, because a URL ends up in access logs."""

    groups: list[str]
    close_task: asyncio.Task[None] | None = None

    async def connect(self) -> None:
        await self.accept()
        self.schedule_close(AUTHENTICATION_TIMEOUT_SECONDS, CloseCode.AUTHENTICATION_TIMEOUT)

    async def receive(self, text_data: str | None = None, bytes_data: bytes | None = None) -> None:
        if self.groups:
            return
        authenticate = database_sync_to_async(DeviceTokenAuthentication().authenticate_credentials)
        self.cancel_close()
        try:
            user, _ = await authenticate(parse_token(text_data))
        except AuthenticationFailed:
            await self.close(CloseCode.NOT_AUTHENTICATED)
            return
        except (AccountDisabledError, DeviceRevokedError):
            await self.close(CloseCode.DISABLED)
            return
        # The base class leaves each of `groups` on disconnect.
        self.groups = [get_organization_group(user.organization_id), get_user_group(user.id)]
        for group in self.groups:
            await self.channel_layer.group_add(group, self.channel_name)
        self.schedule_close(CONNECTION_LIFETIME_SECONDS, CloseCode.EXPIRED)
        await self.send_json({"type": "ready"})

    async def send_change(self, message: dict[str, Any]) -> None:
        await self.send_json({"type": "changed", "collections": message["collections"]})

    async def __call__(self, *args: Any) -> None:
        # `disconnect` is not called when a Redis failure ends the consumer.
        try:
            await super().__call__(*args)
        finally:
            self.cancel_close()

    def schedule_close(self, delay_seconds: float, code: CloseCode) -> None:
        async def close_after_delay() -> None:
            await asyncio.sleep(delay_seconds)
            await self.close(code)

        self.close_task = asyncio.create_task(close_after_delay())

    def cancel_close(self) -> None:
        if self.close_task:
            self.close_task.cancel()
