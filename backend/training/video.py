"""Accepts only a video that both iOS and Android decode: H.264 with AAC sound, in an MP4 file."""

from typing import IO, NamedTuple

import av
from av.container import InputContainer
from av.video.stream import VideoStream

from core.errors import ApplicationError

PROFILES = {"Baseline", "Constrained Baseline", "Main", "High"}
PIXEL_FORMATS = {"yuv420p", "yuvj420p"}
MAX_LONG_EDGE = 1920
MAX_SHORT_EDGE = 1080
MAX_FRAME_RATE = 60
MAX_VIDEO_BYTE_COUNT = 500 * 1024 * 1024


class VideoProperties(NamedTuple):
    width: int
    height: int
    duration_seconds: float


class UnplayableVideoError(ApplicationError):
    def __init__(self, cause: str) -> None:
        super().__init__(
            "unplayable_video",
            f"Phones cannot play this video: {cause}. Export it as MP4 with H.264 video and AAC "
            f"sound, at up to {MAX_SHORT_EDGE}p and {MAX_FRAME_RATE} frames a second.",
        )


def inspect_video(file: IO[bytes], *, byte_count: int) -> VideoProperties:
    """Return the displayed size and the duration of `file`, or raise an ApplicationError."""
    if byte_count > MAX_VIDEO_BYTE_COUNT:
        raise ApplicationError("video_too_large", "A video may be at most 500 MB.")
    file.seek(0)
    try:
        # With a detected format, FFmpeg would open the files and URLs that a playlist names.
        with av.open(file, "r", format="mp4") as container:
            return _inspect_container(container)
    # A damaged file can also make FFmpeg seek to an offset that `file` refuses.
    except (av.FFmpegError, OSError, ValueError) as error:
        raise UnplayableVideoError("it is not a readable MP4 file") from error


def _inspect_container(container: InputContainer) -> VideoProperties:
    if not container.streams.video:
        raise UnplayableVideoError("it has no picture")
    stream = container.streams.video[0]
    _check_video_stream(stream)
    for audio in container.streams.audio:
        if not audio.cctx or audio.cctx.name != "aac":
            raise UnplayableVideoError("its sound is not AAC")

    packet_count = sum(
        packet.size > 0 and not packet.is_corrupt for packet in container.demux(stream)
    )
    container.seek(0)
    frame = next(container.decode(stream), None)
    # An edit list can leave out frames that the file declares, but not frames of its index.
    if frame is None or packet_count < len(stream.index_entries):
        raise UnplayableVideoError("the file is incomplete")
    is_rotated = frame.rotation % 180 != 0
    width, height = (frame.height, frame.width) if is_rotated else (frame.width, frame.height)
    return VideoProperties(width, height, round((container.duration or 0) / av.time_base, 2))


def _check_video_stream(stream: VideoStream) -> None:
    codec = stream.cctx
    if not codec or codec.name != "h264":
        raise UnplayableVideoError("its picture is not H.264")
    if codec.profile not in PROFILES or codec.pix_fmt not in PIXEL_FORMATS:
        raise UnplayableVideoError("its colour is not 8-bit 4:2:0")
    short_edge, long_edge = sorted([codec.width, codec.height])
    if short_edge > MAX_SHORT_EDGE or long_edge > MAX_LONG_EDGE:
        raise UnplayableVideoError(f"it is {codec.width} by {codec.height} pixels")
    frame_rate = round(float(stream.average_rate or 0))
    if frame_rate > MAX_FRAME_RATE:
        raise UnplayableVideoError(f"it has {frame_rate} frames a second")
