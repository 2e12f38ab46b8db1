import io
from pathlib import Path

import pytest
from django.conf import settings

from core.errors import ApplicationError
from training.tests.factories import encode_video
from training.video import MAX_VIDEO_BYTE_COUNT, inspect_video

SAMPLE_VIDEO = Path(settings.BASE_DIR, "dev/samples/media/cooling.mp4")


def inspect_content(content):
    return inspect_video(io.BytesIO(content), byte_count=len(content))


def test_inspect_video_returns_the_size_and_duration():
    assert inspect_content(SAMPLE_VIDEO.read_bytes()) == (960, 540, 8.0)


@pytest.mark.parametrize(
    "options",
    [{"audio_codec": "aac"}, {"container_format": "mov"}, {"size": (48, 1920)}, {"frame_rate": 60}],
    ids=str,
)
def test_inspect_video_accepts_what_phones_play(options):
    assert inspect_content(encode_video(**options)).duration_seconds > 0


@pytest.mark.parametrize(
    ("options", "expected_cause"),
    [
        ({"codec": "mpeg4"}, "picture is not H.264"),
        ({"container_format": "matroska"}, "not a readable MP4"),
        ({"pixel_format": "yuv444p"}, "not 8-bit 4:2:0"),
        ({"pixel_format": "yuv420p10le"}, "not 8-bit 4:2:0"),
        ({"size": (2560, 48)}, "2560 by 48 pixels"),
        ({"frame_rate": 120}, "120 frames a second"),
        ({"audio_codec": "ac3"}, "sound is not AAC"),
    ],
)
def test_inspect_video_names_why_phones_cannot_play_it(options, expected_cause):
    with pytest.raises(ApplicationError, match=expected_cause):
        inspect_content(encode_video(**options))


@pytest.mark.parametrize("missing_byte_count", [1, 50_000])
def test_inspect_video_refuses_a_truncated_file(missing_byte_count):
    with pytest.raises(ApplicationError, match="incomplete"):
        inspect_content(SAMPLE_VIDEO.read_bytes()[:-missing_byte_count])


def test_inspect_video_refuses_text():
    with pytest.raises(ApplicationError, match="not a readable MP4"):
        inspect_content(b"Not a video")


def test_inspect_video_refuses_a_file_past_the_limit_before_reading_it():
    with pytest.raises(ApplicationError, match="at most 500 MB"):
        inspect_video(io.BytesIO(), byte_count=MAX_VIDEO_BYTE_COUNT + 1)
