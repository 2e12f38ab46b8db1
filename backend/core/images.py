"""Re-encodes an upload as an upright image that holds only its pixels."""

import io
import threading
from contextlib import closing
from dataclasses import dataclass

from django.core.files import File
from PIL import ExifTags, Image, ImageOps
from pillow_heif import register_heif_opener

from core.errors import ApplicationError

register_heif_opener()

ACCEPTED_FORMATS = ("JPEG", "PNG", "HEIF", "WEBP")
MAX_UPLOAD_BYTE_COUNT = 25 * 1024 * 1024
MAX_MEGAPIXELS = 100
# Pillow's WebP decoder holds four copies of the pixels.
MAX_WEBP_MEGAPIXELS = 25
STRIP_PIXEL_COUNT = 1_000_000
MAX_STORED_SIZE = (2560, 2560)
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
        message = "A photo may be at most 25 MB and 100 megapixels (25 megapixels as WebP)."
        super().__init__("photo_too_large", message)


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
    max_megapixels = MAX_WEBP_MEGAPIXELS if image.format == "WEBP" else MAX_MEGAPIXELS
    if image.width * image.height > max_megapixels * 1_000_000:
        raise PhotoTooLargeError
    # A large JPEG decodes at a fraction of its size. Other formats ignore this.
    image.draft(None, MAX_STORED_SIZE)
    with DECODE_LOCK, closing(image):
        scaled_image = scale_image(image)
        orientation = image.getexif().get(ExifTags.Base.Orientation, 1)
    scaled_image.getexif()[ExifTags.Base.Orientation] = orientation
    return ImageOps.exif_transpose(scaled_image)


def scale_image(image: Image.Image) -> Image.Image:
    """Narrow `image` a strip at a time, since converting or resizing it whole would copy it."""
    scale = min(1, MAX_STORED_SIZE[0] / image.width, MAX_STORED_SIZE[1] / image.height)
    width, height = (max(1, round(length * scale)) for length in image.size)
    narrow_image = Image.new("RGBa", (width, image.height))
    row_count = max(1, STRIP_PIXEL_COUNT // image.width)
    for top in range(0, image.height, row_count):
        strip = image.crop((0, top, image.width, min(top + row_count, image.height)))
        if strip.mode == "I;16":
            # `convert` clips 16-bit values at 255 instead of scaling them.
            strip = strip.point(lambda value: value / 257).convert("L")
        # With premultiplied alpha, the colour of a transparent pixel does not bleed.
        strip = strip.convert("RGBA").convert("RGBa")
        narrow_image.paste(strip.resize((width, strip.height)), (0, top))
    return narrow_image.resize((width, height)).convert("RGBA")
