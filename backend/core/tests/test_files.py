import pytest
from django.core.files.base import ContentFile
from django.core.files.storage import default_storage
from django.http import Http404

from core.files import CHUNK_BYTE_COUNT, stream_stored_file
from core.tests.clients import read_streaming_content


def test_stream_stored_file_sends_the_whole_file_asynchronously(db):
    content = b"0123456789" * CHUNK_BYTE_COUNT
    name = default_storage.save("video.mp4", ContentFile(content))

    response = stream_stored_file(name, content_type="video/mp4")

    assert response.is_async
    assert response["Content-Length"] == str(len(content))
    assert read_streaming_content(response) == content


def test_stream_stored_file_raises_404_for_a_missing_file():
    with pytest.raises(Http404):
        stream_stored_file("missing.png", content_type="image/png")
