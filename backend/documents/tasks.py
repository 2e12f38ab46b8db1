"""Rendering tasks. A lost task costs only time, because beat runs resume_rendering."""

from uuid import UUID

from celery import shared_task

from documents.selectors import (
    list_page_ranges_awaiting_ocr,
    list_pending_page_ranges,
    list_rendering_revision_ids,
)
from documents.services import page_ranges


@shared_task
def process_page_range(page_range_id: int) -> None:
    page_ranges.process_page_range(page_range_id=page_range_id)
    if list_page_ranges_awaiting_ocr().filter(id=page_range_id).exists():
        recognize_page_range.delay(page_range_id)


@shared_task
def recognize_page_range(page_range_id: int) -> None:
    page_ranges.recognize_page_range(page_range_id=page_range_id)


@shared_task
def continue_rendering(revision_id: UUID) -> None:
    """Enqueue the revision's pending ranges, or finish it if a worker died after the last one."""
    page_ranges.finish_rendering(revision_id=revision_id)
    for page_range in list_page_ranges_awaiting_ocr().filter(revision_id=revision_id):
        recognize_page_range.delay(page_range.id)
    for page_range in list_pending_page_ranges().filter(revision_id=revision_id):
        process_page_range.delay(page_range.id)


@shared_task
def resume_rendering() -> None:
    for revision_id in list_rendering_revision_ids():
        continue_rendering.delay(revision_id)
