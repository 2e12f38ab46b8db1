import json
from datetime import UTC, date, datetime
from hashlib import sha256

import pytest

from accounts.tests.factories import CrewGroupFactory, UserFactory
from core.models import CrewRole
from core.tests.clients import create_api_client, read_streaming_content
from documents.selectors import read_manifest
from documents.tests.factories import DocumentFactory, RevisionFactory


def list_documents(client):
    return client.get("/api/v1/documents").json()["items"]


def list_file_urls(revision):
    image_hash = read_manifest(revision=revision)["pages"][0]["sha256"]
    return [
        f"/api/v1/revisions/{revision.id}/{path}"
        for path in ("file", "text-index?firstPage=1", f"pages/{image_hash}")
    ]


def list_file_status_codes(client, revision):
    return [client.get(url).status_code for url in list_file_urls(revision)]


def test_list_documents_returns_published_revisions_by_latest_effective_date(api_client, document):
    RevisionFactory(document=document, version="22", effective_date=date(2026, 6, 1))
    RevisionFactory(document=document, version="21", effective_date=date(2026, 1, 1))
    RevisionFactory(document=document, version="23", is_draft=True)

    (item,) = list_documents(api_client)

    assert [revision["version"] for revision in item["revisions"]] == ["22", "21"]


def test_list_documents_omits_document_without_published_revision(api_client, document):
    RevisionFactory(document=document, is_draft=True)

    assert list_documents(api_client) == []


def test_list_documents_and_assignments_contain_only_the_audience(api_client, organization):
    assigned = DocumentFactory(organization=organization, crew_roles=[CrewRole.CAPTAIN])
    other_group = CrewGroupFactory(organization=organization)
    for document in (
        assigned,
        DocumentFactory(organization=organization, crew_roles=[CrewRole.CABIN]),
        DocumentFactory(organization=organization, crew_groups=[other_group]),
        DocumentFactory(),
    ):
        RevisionFactory(document=document)

    assignments = api_client.get("/api/v1/assignments").json()["assignments"]

    assert [item["id"] for item in list_documents(api_client)] == [str(assigned.id)]
    assert assignments["documentIds"] == [str(assigned.id)]


@pytest.mark.parametrize(
    ("now", "expected_version"),
    [
        (datetime(2025, 12, 31, 23, 59, tzinfo=UTC), None),
        (datetime(2026, 5, 31, 23, 59, tzinfo=UTC), "21"),
        (datetime(2026, 6, 1, 0, 0, tzinfo=UTC), "22"),
    ],
)
def test_current_revision_changes_at_midnight_utc(
    api_client, document, time_machine, now, expected_version
):
    RevisionFactory(document=document, version="21", effective_date=date(2026, 1, 1))
    RevisionFactory(document=document, version="22", effective_date=date(2026, 6, 1))
    time_machine.move_to(now, tick=False)

    (item,) = list_documents(api_client)

    versions_by_id = {revision["id"]: revision["version"] for revision in item["revisions"]}
    assert versions_by_id.get(item["currentRevisionId"]) == expected_version


def test_later_publication_wins_on_the_same_effective_date(api_client, document):
    RevisionFactory(document=document)
    correction = RevisionFactory(document=document)

    assert list_documents(api_client)[0]["currentRevisionId"] == str(correction.id)


def test_list_documents_makes_a_constant_number_of_queries(
    api_client, organization, django_assert_max_num_queries
):
    RevisionFactory.create_batch(5, document__organization=organization)

    with django_assert_max_num_queries(5):
        assert len(list_documents(api_client)) == 5


def test_served_files_match_their_hashes_and_byte_count(api_client, published_revision):
    manifest_bytes, text_index, image = (
        read_streaming_content(api_client.get(url)) for url in list_file_urls(published_revision)
    )

    manifest = json.loads(manifest_bytes)
    (revision,) = list_documents(api_client)[0]["revisions"]
    assert sha256(manifest_bytes).hexdigest() == revision["contentHash"]
    assert sha256(text_index).hexdigest() == manifest["textRanges"][0]["sha256"]
    assert sha256(image).hexdigest() == manifest["pages"][0]["sha256"]
    assert len(text_index) + len(image) == revision["byteCount"]


def test_page_request_makes_two_queries(api_client, published_revision, django_assert_num_queries):
    page_url = list_file_urls(published_revision)[-1]

    with django_assert_num_queries(2):
        assert api_client.get(page_url).status_code == 200


def test_files_of_a_draft_return_404(api_client, rendered_revision):
    assert list_file_status_codes(api_client, rendered_revision) == [404] * 3


def test_files_return_404_outside_the_audience(api_client, document, published_revision):
    document.crew_roles = [CrewRole.CABIN]
    document.save()

    assert list_file_status_codes(api_client, published_revision) == [404] * 3


def test_files_return_404_for_another_organization(published_revision):
    client = create_api_client(UserFactory())

    assert list_file_status_codes(client, published_revision) == [404] * 3


def test_files_return_401_without_a_token(client, published_revision):
    assert list_file_status_codes(client, published_revision) == [401] * 3


@pytest.mark.parametrize(
    ("path", "expected_code"),
    [
        ("text-index?firstPage=2", "not_found"),
        ("text-index?firstPage=x", "invalid"),
        ("text-index", "invalid"),
        (f"pages/{'0' * 64}", "not_found"),
        ("pages/source.pdf", "not_found"),
    ],
)
def test_request_for_an_unknown_file_is_refused(
    api_client, published_revision, path, expected_code
):
    response = api_client.get(f"/api/v1/revisions/{published_revision.id}/{path}")

    assert response.json()["code"] == expected_code
