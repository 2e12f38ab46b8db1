"""Re-encodes an upload as an upright image that holds only its pixels."""

import io
from dataclasses import dataclass

from django.core.files import File
from PIL import Image, ImageOps
from pillow_heif import register_heif_opener

from core.errors import ApplicationError

register_heif_opener()

ACCEPTED_FORMATS = ("JPEG", "PNG", "HEIF", "WEBP")
MAX_UPLOAD_BYTE_COUNT = 25 * 1024 * 1024
MAX_UPLOAD_PIXEL_COUNT = 100_000_000
MAX_STORED_SIZE = (2560, 2560)
JPEG_QUALITY = 85


@dataclass(frozen=True)
class EncodedPhoto:
    content: bytes
    content_type: str
    width: int
    height: int


class PhotoTooLargeError(ApplicationError):
    def __init__(self) -> None:
        super().__init__("photo_too_large", "A photo may be at most 25 MB and 100 megapixels.")


def encode_photo(upload: "File[bytes]", *, keep_png: bool = False) -> EncodedPhoto:
    """Return a JPEG. With `keep_png` a PNG stays one, so that a diagram's lines stay sharp."""
    if upload.size > MAX_UPLOAD_BYTE_COUNT:
        raise PhotoTooLargeError
    try:
        source = Image.open(upload, formats=ACCEPTED_FORMATS)
        image = decode_upright_image(source)
    except Image.DecompressionBombError as error:
        raise PhotoTooLargeError from error
    # Pillow and libheif report a damaged file with any of these.
    except (OSError, ValueError, SyntaxError, EOFError, RuntimeError) as error:
        message = "This file is not a readable JPEG, PNG, HEIC or WebP photo."
        raise ApplicationError("unsupported_photo", message) from error

    # A new image has an empty `info`, from which Pillow would copy comments and profiles.
    canvas = Image.new("RGB", image.size, "white")
    canvas.paste(image, mask=image)
    output = io.BytesIO()
    image_format = "PNG" if keep_png and source.format == "PNG" else "JPEG"
    canvas.save(output, image_format, quality=JPEG_QUALITY)
    return EncodedPhoto(output.getvalue(), Image.MIME[image_format], canvas.width, canvas.height)


def decode_upright_image(image: Image.Image) -> Image.Image:
    """Return RGBA pixels within MAX_STORED_SIZE, with the EXIF orientation applied."""
    if image.width * image.height > MAX_UPLOAD_PIXEL_COUNT:
        raise PhotoTooLargeError
    # A large JPEG decodes at a fraction of its size. Other formats ignore this.
    image.draft(None, MAX_STORED_SIZE)
    if image.mode == "I;16":
        # `convert` clips 16-bit values at 255 instead of scaling them.
        image = image.point(lambda value: value / 257).convert("L")
    elif image.mode in ("1", "P"):
        # `thumbnail` does not interpolate these modes.
        image = image.convert("RGBA")
    image.thumbnail(MAX_STORED_SIZE)
    return ImageOps.exif_transpose(image).convert("RGBA")
