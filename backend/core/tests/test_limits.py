"""Input past each limit is refused within a cap on Python's memory and on CPU time.

The caps are far above the real figures, and far below what processing the input would take.
"""

import json
import resource
import tracemalloc
from contextlib import contextmanager
from io import BytesIO
from uuid import uuid4

import pytest
from django.core.files import File
from django.core.files.uploadedfile import SimpleUploadedFile
from rest_framework.test import APIClient

from accounts.importing.table import MAX_BYTE_COUNT, UnreadableFileError, read_table
from accounts.tests.factories import PASSWORD
from bulletins.tests.factories import create_published_bulletin
from core.errors import ApplicationError
from core.images import encode_photo
from documents.isolation import RendererCrashError, run_isolated
from documents.rendering import UnusablePdfError
from documents.services.revisions import inspect_upload
from documents.tests.pdfs import create_pdf, reserve_memory
from reports.tests.factories import ReportFactory, build_upload
from reports.tests.requests import SUBMITTED_AT, post_message, put_report
from training.services.media import prepare_video

MAX_CPU_SECONDS = 5
MAX_MEMORY_BYTE_COUNT = 100 * 10**6
CSV_HEADER = b"Name,Username,E-mail,Crew role"


def read_cpu_seconds():
    usages = map(resource.getrusage, (resource.RUSAGE_SELF, resource.RUSAGE_CHILDREN))
    return sum(usage.ru_utime + usage.ru_stime for usage in usages)


@contextmanager
def assert_within_caps():
    start_seconds = read_cpu_seconds()
    tracemalloc.start()
    try:
        yield
        _, peak_byte_count = tracemalloc.get_traced_memory()
    finally:
        tracemalloc.stop()
    assert read_cpu_seconds() - start_seconds < MAX_CPU_SECONDS
    assert peak_byte_count < MAX_MEMORY_BYTE_COUNT


@pytest.fixture
def large_file(tmp_path):
    """A sparse file of 1 GB, the most that the reverse proxy passes on."""
    with (tmp_path / "large").open("w+b") as file:
        file.truncate(10**9)
        yield File(file)


def test_large_pdf_is_refused_before_it_is_copied(large_file, monkeypatch):
    monkeypatch.delattr("documents.services.revisions.run_isolated")

    with assert_within_caps(), pytest.raises(UnusablePdfError, match="500 MB"):
        inspect_upload(pdf=large_file)


def test_pdf_over_the_page_limit_is_refused():
    pdf = BytesIO(create_pdf([""] * 5001))

    with assert_within_caps(), pytest.raises(UnusablePdfError, match="5,000 pages"):
        inspect_upload(pdf=pdf)


def test_renderer_cannot_exceed_its_memory_limit():
    with pytest.raises(RendererCrashError):
        run_isolated(reserve_memory, BytesIO(), timeout_seconds=60)


def test_large_video_is_refused(large_file):
    with assert_within_caps(), pytest.raises(ApplicationError, match="500 MB"):
        prepare_video(large_file)


def test_large_photo_is_refused(large_file):
    with assert_within_caps(), pytest.raises(ApplicationError, match="25 MB"):
        encode_photo(large_file)


def test_photo_of_3600_megapixels_is_refused():
    stored_size = (20).to_bytes(2) + (40).to_bytes(2)
    content = build_upload().read().replace(stored_size, (60_000).to_bytes(2) * 2, 1)

    with assert_within_caps(), pytest.raises(ApplicationError, match="100 megapixels"):
        encode_photo(SimpleUploadedFile("photo.jpg", content))


@pytest.mark.parametrize(
    ("content", "expected"),
    [
        pytest.param(CSV_HEADER + b"\nx" * 5_000_000, "20,000 rows", id="rows"),
        pytest.param(CSV_HEADER + b"," * 16_000 + b"\nx" * 20_001, "20,000 rows", id="wide-header"),
        pytest.param(bytes(MAX_BYTE_COUNT + 1), "10 MB", id="bytes"),
    ],
)
def test_large_crew_list_is_refused(content, expected):
    with assert_within_caps(), pytest.raises(UnreadableFileError, match=expected):
        read_table(content)


def test_large_json_request_is_refused(api_client):
    body = json.dumps({"revisionIds": [0] * 3_000_000})

    with assert_within_caps():
        response = api_client.put("/api/v1/device-status", body, content_type="application/json")

    assert response.status_code == 413


def test_locked_out_sign_in_is_refused_before_the_password_is_hashed(user, monkeypatch):
    credentials = {"organizationCode": user.organization.code, "username": user.username}
    for _ in range(5):
        APIClient().post("/api/v1/auth/login", credentials | {"password": "incorrect"})
    monkeypatch.delattr("django.contrib.auth.base_user.check_password")

    with assert_within_caps():
        response = APIClient().post("/api/v1/auth/login", credentials | {"password": PASSWORD})

    assert response.status_code == 429
    assert "15 min" in response.json()["message"]


# Nearly the whole of a request.
LONG_TEXT = "x" * 1_000_000


@pytest.mark.parametrize(
    ("path", "field", "limit"),
    [
        ("annotations", "body", "4000"),
        ("annotations", "anchorText", "200"),
        ("tabs", "label", "24"),
        ("auth/login", "username", "150"),
        ("auth/login", "password", "1000"),
    ],
)
def test_long_text_is_refused(api_client, path, field, limit):
    with assert_within_caps():
        response = api_client.post(f"/api/v1/{path}", {field: LONG_TEXT})

    assert f" {limit} characters" in response.json()["fields"][field][0]


@pytest.mark.parametrize(
    ("field", "limit"), [("narrative", "10,000"), ("location", "200"), ("tripNumber", "20")]
)
def test_report_with_long_text_is_refused(api_client, field, limit):
    with assert_within_caps():
        response = put_report(api_client, uuid4(), submittedAt=SUBMITTED_AT, **{field: LONG_TEXT})

    assert response.json()["fields"] == {field: [f"Use at most {limit} characters"]}


def test_long_reply_is_refused(api_client, user):
    report = ReportFactory(reporter=user)

    with assert_within_caps():
        response = post_message(api_client, report.id, body=LONG_TEXT)

    assert "4000 characters" in response.json()["fields"]["body"][0]


INVALID_ITEMS = [{}] * 200_000


@pytest.mark.parametrize(
    ("method", "path", "body"),
    [
        ("put", "device-status", {"revisionIds": INVALID_ITEMS}),
        ("post", "acks", {"checkedItemIds": INVALID_ITEMS}),
        ("post", "annotations", {"anchor": {"ranges": INVALID_ITEMS}}),
        ("post", "tabs", {"anchor": {"passage": {"rivalDifferences": INVALID_ITEMS}}}),
        ("post", "progress", {"lessons": INVALID_ITEMS}),
        ("post", "progress", {"attempts": [{"answers": INVALID_ITEMS}]}),
        ("put", "bulletins/{bulletin_id}/progress", {"checkedItemIds": INVALID_ITEMS}),
    ],
    ids=["revisions", "acks", "ranges", "differences", "lessons", "answers", "checklist"],
)
def test_list_is_refused_at_its_first_invalid_item(api_client, organization, method, path, body):
    url = "/api/v1/" + path.format(bulletin_id=create_published_bulletin(organization).id)
    content = json.dumps(body)

    with assert_within_caps():
        response = api_client.generic(method, url, content, "application/json")

    assert response.status_code == 400
    assert len(response.json()["fields"]) < 30
