import asyncio

import pytest

from core.api.queueing import ReadQueueMiddleware

READ = {"method": "GET", "path": "/api/v1/bulletins", "headers": []}


async def discard_message(message):
    pass


async def count_started_requests(scope, *, is_responding=False):
    """Start three requests that never end, with two slots."""
    started = []

    async def application(scope, receive, send):
        started.append(scope)
        if is_responding:
            await send({"type": "http.response.start"})
        await asyncio.Event().wait()

    queue = ReadQueueMiddleware(application, slot_count=2)
    tasks = [asyncio.create_task(queue(scope, None, discard_message)) for _ in range(3)]
    await asyncio.sleep(0)
    for task in tasks:
        task.cancel()
    return len(started)


async def test_read_waits_for_a_slot():
    assert await count_started_requests(READ) == 2


async def test_slow_download_holds_no_slot():
    assert await count_started_requests(READ, is_responding=True) == 3


@pytest.mark.parametrize(
    "difference",
    [{"method": "POST"}, {"path": "/console/"}, {"headers": [(b"content-length", b"9")]}],
)
async def test_other_request_takes_no_slot(difference):
    assert await count_started_requests(READ | difference) == 3


async def test_failed_read_releases_its_slot():
    async def application(scope, receive, send):
        raise ConnectionError

    queue = ReadQueueMiddleware(application, slot_count=1)

    with pytest.raises(ConnectionError):
        await queue(READ, None, discard_message)

    assert not queue.slots.locked()
