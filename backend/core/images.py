"""Re-encodes an upload as an upright image that holds only its pixels.

Pillow identifies the upload and writes the result. libvips scales it down as it decodes, where
Pillow would hold up to four copies of the full-size pixels.
"""

import io
import threading
from dataclasses import dataclass

import pyvips
from django.core.files import File
from PIL import Image
from pillow_heif import open_heif, register_heif_opener

from core.errors import ApplicationError

register_heif_opener()
# The cache of operations would keep the latest uploads in memory.
pyvips.cache_set_max(0)

ACCEPTED_FORMATS = ("JPEG", "PNG", "HEIF", "WEBP")
MAX_UPLOAD_BYTE_COUNT = 25 * 1024 * 1024
MAX_PIXEL_COUNT = 100_000_000
# The longest side that JPEG allows. The memory that scaling takes grows with the width.
MAX_UPLOAD_LENGTH = 65_535
MAX_STORED_LENGTH = 2560
JPEG_QUALITY = 85

# A process holds the pixels of one upload at a time, however many arrive together.
DECODE_LOCK = threading.Lock()


@dataclass(frozen=True)
class EncodedPhoto:
    content: bytes
    content_type: str
    width: int
    height: int


class PhotoTooLargeError(ApplicationError):
    def __init__(self) -> None:
        message = "A photo may be at most 25 MB, 100 megapixels and 65,535 pixels a side."
        super().__init__("photo_too_large", message)


def encode_photo(upload: "File[bytes]", *, keep_png: bool = False) -> EncodedPhoto:
    """Return a JPEG. With `keep_png` a PNG stays one, so that a diagram's lines stay sharp."""
    if upload.size > MAX_UPLOAD_BYTE_COUNT:
        raise PhotoTooLargeError
    try:
        source = Image.open(upload, formats=ACCEPTED_FORMATS)
        if source.width * source.height > MAX_PIXEL_COUNT or max(source.size) > MAX_UPLOAD_LENGTH:
            raise PhotoTooLargeError
        with DECODE_LOCK:
            image = _decode_scaled_image(upload, is_heif=source.format == "HEIF")
    except Image.DecompressionBombError as error:
        raise PhotoTooLargeError from error
    # Pillow, libheif and libvips report a damaged file with any of these.
    except (OSError, ValueError, SyntaxError, EOFError, RuntimeError, pyvips.Error) as error:
        message = "This file is not a readable JPEG, PNG, HEIC or WebP photo."
        raise ApplicationError("unsupported_photo", message) from error

    output = io.BytesIO()
    image_format = "PNG" if keep_png and source.format == "PNG" else "JPEG"
    image.save(output, image_format, quality=JPEG_QUALITY)
    return EncodedPhoto(output.getvalue(), Image.MIME[image_format], image.width, image.height)


def _decode_scaled_image(upload: "File[bytes]", *, is_heif: bool) -> Image.Image:
    """Return upright RGB pixels on white, within MAX_STORED_LENGTH and with no metadata."""
    upload.seek(0)
    content = upload.read()
    if is_heif:
        image = _decode_heif(content).thumbnail_image(MAX_STORED_LENGTH, size="down")
    else:
        image = pyvips.Image.thumbnail_buffer(
            content, MAX_STORED_LENGTH, size="down", option_string="fail_on=truncated"
        )
    image = image.colourspace("srgb")
    if image.hasalpha():
        image = image.flatten(background=255)
    return Image.frombytes("RGB", (image.width, image.height), image.write_to_memory())


def _decode_heif(content: bytes) -> pyvips.Image:
    """The libvips wheel has no HEVC decoder. libheif applies the orientation itself."""
    heif = open_heif(content)
    data = heif.data
    if heif.mode == "I;16":
        return pyvips.Image.new_from_memory(data, *heif.size, 1, "ushort").copy(
            interpretation="grey16"
        )
    band_count = Image.getmodebands(heif.mode)
    image = pyvips.Image.new_from_memory(data, *heif.size, band_count, "uchar")
    return image.copy(interpretation="srgb" if band_count >= 3 else "b-w")
