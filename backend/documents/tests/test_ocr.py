"""OCR is a second task for a page range, and recovers as rendering does."""

import json
from hashlib import sha256
from io import BytesIO

import pytest

from documents import files, tasks
from documents.models import RevisionStatus
from documents.rendering.tests.pdf_builders import scan_pdf
from documents.selectors import read_manifest
from documents.services import page_ranges
from documents.tests.pdfs import create_pdf

SCAN = scan_pdf(BytesIO(create_pdf(["Maximum crosswind"]))).getvalue()


def read_text_index(revision):
    return files.read_file(files.get_text_index_key(revision.id, 1))


@pytest.fixture
def revision_awaiting_ocr(create_pending_revision):
    revision = create_pending_revision(SCAN)
    page_ranges.process_page_range(page_range_id=revision.page_ranges.get().id)
    revision.refresh_from_db()
    return revision


def test_rendering_a_scan_enqueues_ocr(create_pending_revision):
    revision = create_pending_revision(SCAN)

    tasks.process_page_range(revision.page_ranges.get().id)

    assert json.loads(read_text_index(revision))["pages"][0]["text"] == "Maximum crosswind"
    assert read_manifest(revision=revision)["pages"][0]["isOcr"]


def test_revision_is_not_ready_before_ocr(revision_awaiting_ocr):
    assert revision_awaiting_ocr.status == RevisionStatus.RENDERING


def test_ocr_resumes_over_the_partial_file_of_a_killed_worker(revision_awaiting_ocr):
    files.overwrite_file(files.get_text_index_key(revision_awaiting_ocr.id, 1), b'{"pag')

    tasks.resume_rendering()

    [text_range] = read_manifest(revision=revision_awaiting_ocr)["textRanges"]
    assert sha256(read_text_index(revision_awaiting_ocr)).hexdigest() == text_range["sha256"]


def test_scan_needs_no_ocr_task_without_tesseract(create_pending_revision, monkeypatch, tmp_path):
    monkeypatch.setenv("PATH", str(tmp_path))
    revision = create_pending_revision(SCAN)

    page_ranges.process_page_range(page_range_id=revision.page_ranges.get().id)

    assert not read_manifest(revision=revision)["pages"][0]["hasText"]
