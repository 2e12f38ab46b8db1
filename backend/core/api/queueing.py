"""Queues API reads on the event loop.

A publication makes every connected device pull at once. Django would start a thread for each
request, and those that waited longer than the database pool's timeout would fail.
"""

import asyncio
from collections.abc import Awaitable, Callable
from contextlib import AsyncExitStack
from typing import Any

from core.api.middleware import API_PATH_PREFIX

Send = Callable[[dict[str, Any]], Awaitable[None]]


class ReadQueueMiddleware:
    """ASGI middleware. A slot is freed when the response starts, so a slow client holds none."""

    def __init__(self, application: Callable[..., Awaitable[None]], slot_count: int) -> None:
        self.application = application
        self.slots = asyncio.Semaphore(slot_count)

    async def __call__(self, scope: dict[str, Any], receive: Any, send: Send) -> None:
        async with AsyncExitStack() as held_slot:
            if is_api_read(scope):
                await held_slot.enter_async_context(self.slots)

            async def release_and_send(message: dict[str, Any]) -> None:
                await held_slot.aclose()
                await send(message)

            await self.application(scope, receive, release_and_send)


def is_api_read(scope: dict[str, Any]) -> bool:
    """A GET that announces a body is excluded, because Django waits for that body."""
    headers = dict(scope["headers"])
    has_body = headers.get(b"content-length", b"0") != b"0" or b"transfer-encoding" in headers
    return scope["method"] == "GET" and scope["path"].startswith(API_PATH_PREFIX) and not has_body
