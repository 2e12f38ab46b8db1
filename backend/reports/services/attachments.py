"""Adds and removes a draft's photos. Neither changes the draft's version."""

import hashlib
import secrets
from functools import partial
from uuid import UUID

from django.core.files import File
from django.core.files.base import ContentFile
from django.core.files.storage import default_storage
from django.db import transaction

from accounts.models import User
from core.errors import ApplicationError
from core.images import encode_photo
from reports.models import Attachment
from reports.services.announcements import notify_reporter
from reports.services.locks import lock_own_report, require_draft

MAX_PHOTO_COUNT = 5


@transaction.atomic
def add_attachment(*, user: User, report_id: UUID, key: UUID, upload: "File[bytes]") -> bool:
    """Store `upload` under `key`. Return False, and change nothing, if `key` is known."""
    report = lock_own_report(user=user, report_id=report_id)
    if report.attachments.filter(key=key).exists():
        return False
    require_draft(report)
    if len(report.photos) >= MAX_PHOTO_COUNT:
        message = f"A report may have at most {MAX_PHOTO_COUNT} photos."
        raise ApplicationError("too_many_photos", message)

    photo = encode_photo(upload)
    # The name says nothing of the uploader, the report or the original file.
    file_name = f"reports/{secrets.token_hex(16)}.jpg"
    report.attachments.create(
        key=key,
        file_name=default_storage.save(file_name, ContentFile(photo.content)),
        width=photo.width,
        height=photo.height,
        byte_count=len(photo.content),
        sha256=hashlib.sha256(photo.content).hexdigest(),
    )
    notify_reporter(report)
    return True


@transaction.atomic
def remove_attachment(*, user: User, report_id: UUID, key: UUID) -> None:
    """Record an unknown `key` as removed too, since its upload may still be on its way."""
    report = lock_own_report(user=user, report_id=report_id)
    attachment, _ = report.attachments.get_or_create(key=key)
    if attachment.file_name:
        require_draft(report)
        delete_photo(attachment)
        notify_reporter(report)


def delete_photo(attachment: Attachment) -> None:
    transaction.on_commit(partial(default_storage.delete, attachment.file_name))
    attachment.file_name = ""
    attachment.sha256 = ""
    attachment.save()
