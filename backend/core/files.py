"""Streams stored files. Under ASGI, Django's FileResponse reads a whole file into memory."""

from collections.abc import AsyncIterator

from asgiref.sync import sync_to_async
from django.core.files import File
from django.core.files.storage import default_storage
from django.db import connection
from django.http import Http404, StreamingHttpResponse

CHUNK_BYTE_COUNT = 256 * 1024


def stream_stored_file(name: str, *, content_type: str) -> StreamingHttpResponse:
    """Return the file `name` of the default storage. The caller checks who may read it."""
    try:
        file = default_storage.open(name)
    except FileNotFoundError as error:
        raise Http404 from error
    # A slow download must not hold a pooled database connection until it ends.
    if not connection.in_atomic_block:
        connection.close()
    return StreamingHttpResponse(
        read_chunks(file, file.size),
        content_type=content_type,
        headers={"Content-Length": str(file.size), "Cache-Control": "private, no-store"},
    )


async def read_chunks(file: "File[bytes]", byte_count: int) -> AsyncIterator[bytes]:
    # Counting saves the thread switch of a last, empty read. A page image is then one read.
    remaining_byte_count = byte_count
    with file:
        while remaining_byte_count and (chunk := await sync_to_async(file.read)(CHUNK_BYTE_COUNT)):
            remaining_byte_count -= len(chunk)
            yield chunk
