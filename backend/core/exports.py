"""Streams rows as a CSV file that Excel opens correctly, with users' text kept as text."""

import codecs
import csv
import io
import re
from collections.abc import AsyncIterator, Generator, Iterable, Sequence
from datetime import datetime
from decimal import Decimal
from itertools import islice

from asgiref.sync import sync_to_async
from django.http import HttpRequest, StreamingHttpResponse
from django.utils.http import content_disposition_header

# Excel splits a CSV file at semicolons wherever the decimal mark is a comma.
DELIMITER_PARAMETER = "delimiter"
CHUNK_ROW_COUNT = 2000

FORMULA_START = re.compile(r"[\t\r\n]|\s*[=+\-@\uff1d\uff0b\uff0d\uff20]")
# Excel with the other regional setting starts a new cell after a semicolon, even inside quotes.
FORMULA_AFTER_SEMICOLON = re.compile(r";(?=[=+\-@])")

Rows = Generator[Sequence[object], None, None]


def stream_csv(
    request: HttpRequest, *, file_name: str, header: Sequence[str], rows: Rows
) -> StreamingHttpResponse:
    """Return a download that reads `rows` one chunk at a time, as the client receives them."""
    delimiter = ";" if request.GET.get(DELIMITER_PARAMETER) == "semicolon" else ","

    def encode_next_chunk() -> bytes:
        return encode_rows(islice(rows, CHUNK_ROW_COUNT), delimiter)

    async def read_chunks() -> AsyncIterator[bytes]:
        try:
            # Without a byte-order mark, Excel decodes the file in the system's code page.
            yield codecs.BOM_UTF8 + encode_rows([header], delimiter)
            while chunk := await sync_to_async(encode_next_chunk)():
                yield chunk
        finally:
            await sync_to_async(rows.close)()

    return StreamingHttpResponse(
        read_chunks(),
        content_type="text/csv; charset=utf-8",
        headers={"Content-Disposition": content_disposition_header(True, file_name)},
    )


def encode_rows(rows: Iterable[Sequence[object]], delimiter: str) -> bytes:
    output = io.StringIO()
    writer = csv.writer(output, delimiter=delimiter, quoting=csv.QUOTE_ALL)
    writer.writerows([format_cell(value, delimiter) for value in row] for row in rows)
    return output.getvalue().encode()


def format_cell(value: object, delimiter: str) -> object:
    if isinstance(value, str):
        text = FORMULA_AFTER_SEMICOLON.sub(";'", value) if ";" in value else value
        return f"'{text}" if FORMULA_START.match(text) else text
    if isinstance(value, datetime):
        return value.replace(tzinfo=None).isoformat(" ", "seconds")
    if isinstance(value, Decimal) and delimiter == ";":
        return str(value).replace(".", ",")
    return value
