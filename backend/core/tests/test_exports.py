import codecs
from datetime import UTC, datetime
from decimal import Decimal

import pytest
from asgiref.sync import async_to_sync

from core.exports import CHUNK_ROW_COUNT, format_cell, stream_csv
from core.tests.clients import read_streaming_content


def export_rows(request, rows):
    return stream_csv(request, file_name="a.csv", header=["A", "B"], rows=(row for row in rows))


@pytest.mark.parametrize("text", ["=1+1", "+1", "-1", "@SUM(A1)", "\t1", "\r1", " =1", "\uff1d1"])
def test_formula_is_escaped(text):
    assert format_cell(text, ",") == f"'{text}"


def test_formula_after_a_semicolon_is_escaped():
    assert format_cell("Oslo;=1+1", ",") == "Oslo;'=1+1"


@pytest.mark.parametrize("text", ["", "Åse 🛫", "a = b; -5 °C", "Notes:\n- one\n- two"])
def test_other_text_is_unchanged(text):
    assert format_cell(text, ",") == text


def test_file_is_utf8_with_a_byte_order_mark_and_quoted_cells(rf):
    response = export_rows(rf.get("/"), [['Åse "Ås"', datetime(2027, 3, 3, 18, 5, tzinfo=UTC)]])

    expected = '"A","B"\r\n"Åse ""Ås""","2027-03-03 18:05:00"\r\n'
    assert read_streaming_content(response) == codecs.BOM_UTF8 + expected.encode()


def test_semicolon_file_has_decimal_commas(rf):
    response = export_rows(rf.get("/", {"delimiter": "semicolon"}), [[None, Decimal("7.5")]])

    assert read_streaming_content(response).endswith(b'"";"7,5"\r\n')


def test_rows_are_read_only_as_the_client_receives_them(rf):
    indexes = iter(range(10 * CHUNK_ROW_COUNT))
    response = export_rows(rf.get("/"), ([index] for index in indexes))

    @async_to_sync
    async def read_header_and_first_chunk():
        chunks = aiter(response.streaming_content)
        return [await anext(chunks), await anext(chunks)]

    read_header_and_first_chunk()

    assert next(indexes) == CHUNK_ROW_COUNT
