"""Where a revision's files are in Django's default storage."""

from uuid import UUID

from django.core.files.base import ContentFile
from django.core.files.storage import default_storage


def get_revision_directory(revision_id: UUID) -> str:
    return f"revisions/{revision_id}"


def get_source_key(revision_id: UUID) -> str:
    return f"{get_revision_directory(revision_id)}/source.pdf"


def get_manifest_key(revision_id: UUID) -> str:
    return f"{get_revision_directory(revision_id)}/manifest.json"


def get_text_index_key(revision_id: UUID, first_page: int) -> str:
    return f"{get_revision_directory(revision_id)}/text-{first_page}.json"


def get_page_image_key(revision_id: UUID, sha256: str) -> str:
    return f"{get_revision_directory(revision_id)}/{sha256}.png"


def read_file(key: str) -> bytes:
    with default_storage.open(key) as file:
        content: bytes = file.read()
    return content


def overwrite_file(key: str, content: bytes) -> None:
    """Store `content` at exactly `key`, where a killed worker can have left a partial file."""
    default_storage.delete(key)
    default_storage.save(key, ContentFile(content))


def delete_revision_files(revision_id: UUID) -> None:
    directory = get_revision_directory(revision_id)
    _, file_names = default_storage.listdir(directory)
    for file_name in file_names:
        default_storage.delete(f"{directory}/{file_name}")
    default_storage.delete(directory)
