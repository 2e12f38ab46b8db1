"""Checks and stores lesson media. A form prepares a file, and stores it only if all is valid."""

import hashlib
from dataclasses import dataclass
from uuid import UUID

from django.core.files import File
from django.core.files.base import ContentFile
from django.core.files.storage import default_storage

from core.images import encode_photo
from training.models import MediaFile
from training.video import inspect_video

PART_BYTE_COUNT = 4_000_000


@dataclass(frozen=True)
class PreparedMedia:
    file: "File[bytes]"
    content_type: str
    width: int
    height: int
    duration_seconds: float | None = None


def prepare_image(upload: "File[bytes]") -> PreparedMedia:
    image = encode_photo(upload, keep_png=True)
    return PreparedMedia(ContentFile(image.content), image.content_type, image.width, image.height)


def prepare_video(upload: "File[bytes]") -> PreparedMedia:
    return PreparedMedia(upload, "video/mp4", *inspect_video(upload, byte_count=upload.size))


def store_media(*, organization_id: UUID, media: PreparedMedia) -> MediaFile:
    """Return the organization's file with this content, and store it first if it is new."""
    digest = hashlib.sha256()
    for chunk in media.file.chunks():
        digest.update(chunk)
    sha256 = digest.hexdigest()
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
            "parts": lambda: _store_parts(media.file, f"training/{organization_id}/{sha256}"),
        },
    )
    return media_file


def _store_parts(file: "File[bytes]", key_prefix: str) -> list[dict[str, object]]:
    parts: list[dict[str, object]] = []
    file.seek(0)
    while content := file.read(PART_BYTE_COUNT):
        parts.append(
            {
                "sha256": hashlib.sha256(content).hexdigest(),
                "byte_count": len(content),
                "key": default_storage.save(f"{key_prefix}-{len(parts)}", ContentFile(content)),
            }
        )
    return parts
