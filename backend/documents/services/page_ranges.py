"""Renders the page ranges of a revision. Every function is safe to repeat or run concurrently.

A worker holds a row lock on its range while it renders. PostgreSQL releases the lock when the
worker dies, so a pending range that is not locked is always free to render again.
"""

import logging
from dataclasses import asdict
from hashlib import sha256
from uuid import UUID

from django.core.files.storage import default_storage
from django.db import transaction
from django.db.models import QuerySet

from changes.scheduling import request_comparisons
from documents import files
from documents.isolation import RendererCrashError, run_isolated
from documents.models import PageRange, Revision, RevisionStatus
from documents.rendering import (
    Manifest,
    PageRangeSummary,
    PdfStructure,
    UnusablePdfError,
    build_manifest,
    complete_structure,
    encode_json,
    render_page_range,
)
from documents.rendering.ocr import MAX_PAGE_SECONDS
from documents.rendering.revision import RANGE_PAGE_COUNT
from documents.selectors import (
    count_rendered_pages,
    list_page_ranges_awaiting_ocr,
    list_pending_page_ranges,
)

logger = logging.getLogger(__name__)

RANGE_TIMEOUT_SECONDS = 300
OCR_RANGE_TIMEOUT_SECONDS = RANGE_TIMEOUT_SECONDS + RANGE_PAGE_COUNT * MAX_PAGE_SECONDS
# A shutdown or the kernel's out-of-memory killer can also end the renderer, so a crash is retried.
MAX_CRASH_COUNT = 3


def process_page_range(*, page_range_id: int) -> None:
    _render_if_unlocked(list_pending_page_ranges().filter(id=page_range_id), use_ocr=False)


def recognize_page_range(*, page_range_id: int) -> None:
    """Render the range again with OCR, so that a killed worker's partial file is not read."""
    _render_if_unlocked(list_page_ranges_awaiting_ocr().filter(id=page_range_id), use_ocr=True)


@transaction.atomic
def finish_rendering(*, revision_id: UUID) -> None:
    """Mark the revision failed if any range failed, or ready if the text of all is final."""
    revision = (
        Revision.objects.select_for_update()
        .filter(id=revision_id, status=RevisionStatus.RENDERING)
        .first()
    )
    if revision is None:
        return
    failed_range = revision.page_ranges.exclude(failure_message="").first()
    if failed_range is not None:
        revision.status = RevisionStatus.FAILED
        revision.failure_message = f"{failed_range}: {failed_range.failure_message}"
        revision.save()
    elif count_rendered_pages(revision=revision) == revision.page_count:
        _store_manifest(revision)
        revision.status = RevisionStatus.READY
        revision.save()
        request_comparisons(document_id=revision.document_id)


def _render_if_unlocked(page_ranges: QuerySet[PageRange], *, use_ocr: bool) -> None:
    with transaction.atomic():
        page_range = page_ranges.select_for_update(skip_locked=True, of=("self",)).first()
        if page_range is None:
            return
        try:
            page_range.summary = _render_and_store(page_range, use_ocr=use_ocr)
        except UnusablePdfError as error:
            _record_failure(page_range, error)
        page_range.save()
    finish_rendering(revision_id=page_range.revision_id)


def _render_and_store(page_range: PageRange, *, use_ocr: bool) -> PageRangeSummary:
    revision_id = page_range.revision_id
    with default_storage.open(files.get_source_key(revision_id)) as pdf:
        rendered = run_isolated(
            render_page_range,
            pdf,
            page_range.first_page,
            page_range.last_page,
            use_ocr,
            timeout_seconds=OCR_RANGE_TIMEOUT_SECONDS if use_ocr else RANGE_TIMEOUT_SECONDS,
        )
    for image_hash, png in rendered.images.items():
        files.overwrite_file(files.get_page_image_key(revision_id, image_hash), png)
    files.overwrite_file(
        files.get_text_index_key(revision_id, page_range.first_page), rendered.text_index
    )
    return rendered.summary


def _record_failure(page_range: PageRange, error: UnusablePdfError) -> None:
    logger.warning("Page range %s failed with code %s", page_range.id, error.code)
    if isinstance(error, RendererCrashError):
        page_range.crash_count += 1
        if page_range.crash_count < MAX_CRASH_COUNT:
            return
    page_range.failure_message = error.message


def _store_manifest(revision: Revision) -> None:
    summaries = [entry.summary for entry in revision.page_ranges.all() if entry.summary]
    structure = complete_structure(PdfStructure(**revision.structure), summaries)
    revision.structure = asdict(structure)
    manifest = build_manifest(structure, summaries)
    content = encode_json(manifest)
    files.overwrite_file(files.get_manifest_key(revision.id), content)
    revision.content_hash = sha256(content).hexdigest()
    revision.byte_count = _count_download_bytes(manifest)


def _count_download_bytes(manifest: Manifest) -> int:
    image_byte_counts = {page["sha256"]: page["byteCount"] for page in manifest["pages"]}
    text_byte_count = sum(text_range["byteCount"] for text_range in manifest["textRanges"])
    return sum(image_byte_counts.values()) + text_byte_count
