"""Rendering completes after a broker outage or a killed worker, and a bad PDF fails alone."""

from concurrent.futures import ThreadPoolExecutor
from hashlib import sha256

import pytest
from django.db import connection, transaction
from kombu.exceptions import OperationalError

from core.errors import ApplicationError
from documents import files, tasks
from documents.models import PageRange, Revision, RevisionStatus
from documents.selectors import count_rendered_pages, read_manifest
from documents.services import page_ranges
from documents.services.revisions import publish_revision
from documents.tests.pdfs import block_process, crash_process, create_numbered_pdf, create_pdf

TWO_RANGE_PDF = create_numbered_pdf(26)


def get_status(revision):
    revision.refresh_from_db()
    return revision.status


def raise_broker_error(*arguments):
    raise OperationalError("Connection refused")


def raise_system_exit(*arguments, **keyword_arguments):
    raise SystemExit


def test_upload_during_broker_outage_renders_after_recovery(upload_pdf, monkeypatch):
    with monkeypatch.context() as patch:
        patch.setattr(tasks.continue_rendering, "delay", raise_broker_error)
        upload_pdf(TWO_RANGE_PDF)
    revision = Revision.objects.get()
    assert revision.status == RevisionStatus.RENDERING

    tasks.resume_rendering()

    assert get_status(revision) == RevisionStatus.READY


def test_partial_file_of_a_killed_worker_is_overwritten(create_pending_revision, monkeypatch):
    revision = create_pending_revision(create_pdf())
    overwrite_file = files.overwrite_file

    def write_partially(key, content):
        overwrite_file(key, content[:10])
        raise SystemExit

    with monkeypatch.context() as patch:
        patch.setattr(files, "overwrite_file", write_partially)
        with pytest.raises(SystemExit):
            page_ranges.process_page_range(page_range_id=revision.page_ranges.get().id)

    tasks.resume_rendering()

    image_hash = read_manifest(revision=revision)["pages"][0]["sha256"]
    image = files.read_file(files.get_page_image_key(revision.id, image_hash))
    assert sha256(image).hexdigest() == image_hash


def test_revision_completes_when_worker_dies_after_the_last_range(
    create_pending_revision, monkeypatch
):
    revision = create_pending_revision(create_pdf())
    with monkeypatch.context() as patch:
        patch.setattr(page_ranges, "finish_rendering", raise_system_exit)
        with pytest.raises(SystemExit):
            page_ranges.process_page_range(page_range_id=revision.page_ranges.get().id)

    tasks.resume_rendering()

    assert get_status(revision) == RevisionStatus.READY


def test_partly_rendered_revision_cannot_be_published(create_pending_revision, administrator):
    revision = create_pending_revision(TWO_RANGE_PDF)
    page_ranges.process_page_range(page_range_id=revision.page_ranges.last().id)

    with pytest.raises(ApplicationError, match="all its pages are rendered"):
        publish_revision(revision=revision, published_by=administrator)
    assert count_rendered_pages(revision=revision) == 1


def test_duplicate_task_does_not_render_again(create_pending_revision, monkeypatch):
    revision = create_pending_revision(TWO_RANGE_PDF)
    page_range_id = revision.page_ranges.last().id
    page_ranges.process_page_range(page_range_id=page_range_id)
    monkeypatch.setattr(page_ranges, "render_page_range", crash_process)

    page_ranges.process_page_range(page_range_id=page_range_id)

    assert PageRange.objects.get(id=page_range_id).crash_count == 0


@pytest.mark.django_db(transaction=True)
def test_range_locked_by_another_worker_is_skipped(create_pending_revision, monkeypatch):
    monkeypatch.setattr(tasks.continue_rendering, "delay", raise_broker_error)
    revision = create_pending_revision(create_pdf())

    def process_on_own_connection(page_range_id):
        page_ranges.process_page_range(page_range_id=page_range_id)
        connection.close()

    with ThreadPoolExecutor() as executor, transaction.atomic():
        page_range = revision.page_ranges.select_for_update().get()
        executor.submit(process_on_own_connection, page_range.id).result(timeout=30)

    assert count_rendered_pages(revision=revision) == 0


def test_single_renderer_crash_is_retried(create_pending_revision, monkeypatch):
    revision = create_pending_revision(create_pdf())
    with monkeypatch.context() as patch:
        patch.setattr(page_ranges, "render_page_range", crash_process)
        tasks.resume_rendering()

    tasks.resume_rendering()

    assert get_status(revision) == RevisionStatus.READY


def test_repeated_renderer_crash_fails_only_its_revision(create_pending_revision, monkeypatch):
    crashing = create_pending_revision(create_pdf(), version="1")
    other = create_pending_revision(create_pdf(), version="2")
    with monkeypatch.context() as patch:
        patch.setattr(page_ranges, "render_page_range", crash_process)
        for _ in range(page_ranges.MAX_CRASH_COUNT):
            tasks.continue_rendering(crashing.id)

    tasks.resume_rendering()

    assert (get_status(crashing), get_status(other)) == ("failed", "ready")
    assert "crashed the renderer" in crashing.failure_message


def test_renderer_timeout_fails_the_revision_and_skips_its_other_ranges(
    create_pending_revision, monkeypatch
):
    revision = create_pending_revision(TWO_RANGE_PDF)
    monkeypatch.setattr(page_ranges, "render_page_range", block_process)
    monkeypatch.setattr(page_ranges, "RANGE_TIMEOUT_SECONDS", 1)

    tasks.resume_rendering()

    assert get_status(revision) == RevisionStatus.FAILED
    assert revision.failure_message.startswith("Pages 1 to 25: The PDF took longer than the limit")
    assert revision.page_ranges.last().failure_message == ""


def test_page_ranges_are_routed_to_the_rendering_queue():
    route = tasks.process_page_range.app.amqp.router.route({}, tasks.process_page_range.name)

    assert route["queue"].name == "rendering"
