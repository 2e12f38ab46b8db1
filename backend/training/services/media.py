"""Checks and stores lesson media. A form prepares a file, and stores it only if all is valid."""

import hashlib
import mimetypes
from dataclasses import dataclass
from uuid import UUID

from django.core.files import File
from django.core.files.base import ContentFile
from django.core.files.storage import default_storage

from core.images import encode_image
from training.models import MediaFile
from training.video import inspect_video


@dataclass(frozen=True)
class PreparedMedia:
    file: "File[bytes]"
    content_type: str
    width: int
    height: int
    duration_seconds: float | None = None


def prepare_image(upload: "File[bytes]") -> PreparedMedia:
    image = encode_image(upload, keep_png=True)
    return PreparedMedia(ContentFile(image.content), image.content_type, image.width, image.height)


def prepare_video(upload: "File[bytes]") -> PreparedMedia:
    return PreparedMedia(upload, "video/mp4", *inspect_video(upload, byte_count=upload.size))


def store_media(*, organization_id: UUID, media: PreparedMedia) -> MediaFile:
    """Return the organization's file with this content, and store it first if it is new."""
    digest = hashlib.sha256()
    for chunk in media.file.chunks():
        digest.update(chunk)
    sha256 = digest.hexdigest()
    key = f"training/{organization_id}/{sha256}{mimetypes.guess_extension(media.content_type)}"
    media.file.seek(0)
    media_file, _ = MediaFile.objects.get_or_create(
        organization_id=organization_id,
        sha256=sha256,
        defaults={
            "content_type": media.content_type,
            "byte_count": media.file.size,
            "width": media.width,
            "height": media.height,
            "duration_seconds": media.duration_seconds,
            # Django calls this only when it creates the row.
            "storage_key": lambda: default_storage.save(key, media.file),
        },
    )
    return media_file
