"""Each revision is compared with the one before it, whenever that one changes."""

from datetime import date, timedelta
from hashlib import sha256
from io import BytesIO

import pytest
import time_machine
from django.urls import reverse
from django.utils import timezone

from accounts.tests.factories import UserFactory
from changes import services, tasks
from changes.models import Comparison
from core.tests.clients import create_api_client
from documents.models import Revision
from documents.rendering import inspect_pdf
from documents.services.revisions import create_revision, publish_revision, update_draft
from documents.services.withdrawal import withdraw_revision
from documents.tests.factories import DocumentFactory
from documents.tests.pdfs import create_pdf


@pytest.fixture
def run_service(django_capture_on_commit_callbacks):
    """Call a service, and run the tasks that it enqueues."""

    def run(service, **arguments):
        with django_capture_on_commit_callbacks(execute=True):
            return service(**arguments)

    return run


@pytest.fixture
def upload_limit(organization, run_service):
    document = DocumentFactory(organization=organization)

    def upload(limit, *, month=1):
        pdf = BytesIO(create_pdf([f"Crosswind limit {limit} kt"]))
        revision = Revision(
            document=document, version=str(limit), effective_date=date(2099, month, 1), summary="-"
        )
        run_service(create_revision, revision=revision, pdf=pdf, structure=inspect_pdf(pdf))
        return Revision.objects.get(id=revision.id)

    return upload


@pytest.fixture
def publish_draft(administrator, run_service):
    return lambda revision: run_service(
        publish_revision, revision=revision, published_by=administrator
    )


@pytest.fixture
def first_revision(upload_limit, publish_draft):
    return publish_draft(upload_limit(20))


def get_file(client, revision):
    return client.get(f"/api/v1/revisions/{revision.id}/changes")


def list_marked_texts(client, revision):
    segments = get_file(client, revision).json()["sections"][0]["changes"][0]["segments"]
    return [segment["text"] for segment in segments if segment["kind"] != "same"]


def get_console_page(client, revision):
    return client.get(reverse("admin:documents_revision_change", args=[revision.id])).text


def test_collection_describes_the_file(first_revision, upload_limit, publish_draft, api_client):
    second_revision = publish_draft(upload_limit(15))

    content = get_file(api_client, second_revision).content

    assert api_client.get("/api/v1/change-lists").json()["items"] == [
        {
            "revisionId": str(second_revision.id),
            "baseRevisionId": str(first_revision.id),
            "changedPageCount": 1,
            "sha256": sha256(content).hexdigest(),
            "byteCount": len(content),
        }
    ]


def test_draft_list_is_in_the_console_only(
    first_revision, upload_limit, console_client, api_client
):
    draft = upload_limit("<i>15")

    assert "<del>20</del> <ins>&lt;i&gt;15</ins>" in get_console_page(console_client, draft)
    assert get_file(api_client, draft).status_code == 404


def test_other_organization_receives_no_list(first_revision, upload_limit, publish_draft):
    second_revision = publish_draft(upload_limit(15))
    client = create_api_client(UserFactory())

    assert get_file(client, second_revision).status_code == 404
    assert client.get("/api/v1/change-lists").json()["items"] == []


def test_revision_published_after_the_upload_becomes_the_base(
    first_revision, upload_limit, publish_draft, api_client
):
    draft = upload_limit(10)
    publish_draft(upload_limit(15))

    assert list_marked_texts(api_client, publish_draft(draft)) == ["15", "10"]


def test_earlier_effective_date_changes_the_base_of_a_draft(
    first_revision, upload_limit, publish_draft, run_service
):
    publish_draft(upload_limit(15, month=3))
    draft = upload_limit(10, month=4)

    draft.effective_date = date(2099, 2, 1)
    run_service(update_draft, revision=draft)

    assert Comparison.objects.get(revision=draft).base_revision == first_revision


def test_withdrawal_compares_the_next_revision_with_the_one_before(
    first_revision, upload_limit, publish_draft, run_service, administrator, api_client
):
    second_revision, third_revision = (
        publish_draft(upload_limit(15)),
        publish_draft(upload_limit(10)),
    )

    run_service(
        withdraw_revision, revision=second_revision, withdrawn_by=administrator, reason="Wrong."
    )

    assert list_marked_texts(api_client, third_revision) == ["20", "10"]


def test_beat_finishes_a_comparison_whose_worker_died(
    first_revision, upload_limit, publish_draft, monkeypatch, api_client
):
    def raise_system_exit(*arguments):
        raise SystemExit

    second_revision = publish_draft(upload_limit(15))
    Comparison.objects.all().delete()
    services.reconcile_comparisons()
    with monkeypatch.context() as patch:
        patch.setattr(services, "compare_revisions", raise_system_exit)
        with pytest.raises(SystemExit):
            services.process_comparison(comparison_id=Comparison.objects.get().id)

    with time_machine.travel(timezone.now() + timedelta(minutes=6)):
        tasks.resume_comparisons()

    assert list_marked_texts(api_client, second_revision) == ["20", "15"]
