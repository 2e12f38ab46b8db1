"""Serves lesson media to the console's preview. Safari plays a video only by byte range."""

import re
from collections.abc import AsyncIterator

from asgiref.sync import sync_to_async
from django.http import HttpResponse, HttpResponseBase, StreamingHttpResponse

from documents.files import read_file
from training.models import MediaFile
from training.services.media import PART_BYTE_COUNT

BYTE_RANGE = re.compile(r"bytes=(\d{1,12})-(\d{0,12})")


def build_media_response(media: MediaFile, range_header: str) -> HttpResponseBase:
    """Answer a range with its bytes up to the end of one part. The browser asks for the rest."""
    headers = {"Content-Type": media.content_type, "Accept-Ranges": "bytes"}
    byte_range = BYTE_RANGE.fullmatch(range_header)
    if byte_range is None:
        return StreamingHttpResponse(read_parts(media), headers=headers)
    first_byte, last_byte = int(byte_range[1]), int(byte_range[2] or media.byte_count)
    if first_byte >= media.byte_count or first_byte > last_byte:
        return HttpResponse(status=416, headers={"Content-Range": f"bytes */{media.byte_count}"})
    part_index, offset = divmod(first_byte, PART_BYTE_COUNT)
    content = read_file(media.parts[part_index]["key"])[offset:][: last_byte - first_byte + 1]
    content_range = f"bytes {first_byte}-{first_byte + len(content) - 1}/{media.byte_count}"
    return HttpResponse(content, status=206, headers=headers | {"Content-Range": content_range})


async def read_parts(media: MediaFile) -> AsyncIterator[bytes]:
    for part in media.parts:
        yield await sync_to_async(read_file)(part["key"])
