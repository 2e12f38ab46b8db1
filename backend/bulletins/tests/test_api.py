import gzip
import json
from uuid import uuid4

import pytest

from accounts.tests.factories import OrganizationFactory, UserFactory
from bulletins.services import withdraw_bulletin
from bulletins.tests.factories import BulletinFactory, create_published_bulletin
from core.tests.clients import create_api_client

BULLETINS_URL = "/api/v1/bulletins"
EARLY = "2027-01-10T08:00:00Z"
LATE = "2027-01-10T09:00:00Z"


@pytest.fixture
def bulletin(organization):
    return create_published_bulletin(
        organization,
        blocks=[("", "<p>Read this.</p>"), ("warning", "<p>No ice.</p>")],
        checklist=[("Find the bag", True), ("Brief the crew", False)],
    )


@pytest.fixture
def item_ids(bulletin):
    return [str(item.id) for item in bulletin.checklist.all()]


def put_progress(client, bulletin, **body):
    return client.put(f"{BULLETINS_URL}/{bulletin.id}/progress", {"mutationId": uuid4()} | body)


def test_get_bulletins_returns_blocks_and_checklist_in_order(api_client, bulletin, item_ids):
    (item,) = api_client.get(BULLETINS_URL).json()["items"]

    assert [(block["kind"], block["level"], block["html"]) for block in item["blocks"]] == [
        ("text", None, "<p>Read this.</p>"),
        ("callout", "warning", "<p>No ice.</p>"),
    ]
    assert item["checklist"] == [
        {"id": item_ids[0], "text": "Find the bag", "required": True},
        {"id": item_ids[1], "text": "Brief the crew", "required": False},
    ]


def test_get_bulletins_omits_drafts_withdrawn_and_unassigned_ones(api_client, organization):
    BulletinFactory(organization=organization)
    withdrawn = create_published_bulletin(organization)
    withdraw_bulletin(bulletin=withdrawn, withdrawn_by=withdrawn.published_by)
    create_published_bulletin(organization, crew_roles=["cabin"])
    create_published_bulletin(OrganizationFactory())

    assert api_client.get(BULLETINS_URL).json() == {"items": []}


def test_get_bulletins_makes_a_constant_number_of_queries(
    api_client, organization, django_assert_num_queries
):
    for _ in range(5):
        create_published_bulletin(organization, checklist=[("Item", True)])

    with django_assert_num_queries(6):
        api_client.get(BULLETINS_URL)


def test_get_assignments_lists_bulletin_ids(api_client, bulletin):
    assignments = api_client.get("/api/v1/assignments").json()["assignments"]

    assert assignments["bulletinIds"] == [str(bulletin.id)]


@pytest.mark.parametrize("encoding", ["identity", "gzip"])
def test_unchanged_collection_returns_304(api_client, bulletin, encoding):
    etag = api_client.get(BULLETINS_URL, HTTP_ACCEPT_ENCODING=encoding)["ETag"]

    response = api_client.get(BULLETINS_URL, HTTP_ACCEPT_ENCODING=encoding, HTTP_IF_NONE_MATCH=etag)

    assert (response.status_code, response.content) == (304, b"")


def test_changed_collection_returns_the_new_snapshot(api_client, bulletin):
    etag = api_client.get(BULLETINS_URL)["ETag"]
    withdraw_bulletin(bulletin=bulletin, withdrawn_by=bulletin.published_by)

    assert api_client.get(BULLETINS_URL, HTTP_IF_NONE_MATCH=etag).json() == {"items": []}


def test_collection_is_compressed_on_request(api_client, bulletin):
    response = api_client.get(BULLETINS_URL, HTTP_ACCEPT_ENCODING="gzip")

    assert json.loads(gzip.decompress(response.content))["items"][0]["title"] == bulletin.title


def test_progress_reaches_another_device_of_the_user(user, api_client, bulletin, item_ids):
    put_progress(api_client, bulletin, checkedItemIds=item_ids[:1], readAt=EARLY)

    assert create_api_client(user).get("/api/v1/bulletin-progress").json()["items"] == [
        {"bulletinId": str(bulletin.id), "checkedItemIds": item_ids[:1], "readAt": EARLY}
    ]


def test_progress_is_hidden_from_other_users(api_client, organization, bulletin):
    put_progress(api_client, bulletin, readAt=EARLY)
    other_client = create_api_client(UserFactory(organization=organization))

    assert other_client.get("/api/v1/bulletin-progress").json() == {"items": []}


def test_put_progress_adds_to_the_stored_ticks(api_client, bulletin, item_ids):
    put_progress(api_client, bulletin, checkedItemIds=item_ids[:1])

    response = put_progress(api_client, bulletin, checkedItemIds=item_ids[1:])

    assert response.json()["checkedItemIds"] == item_ids


def test_put_progress_removes_the_unchecked_items(api_client, bulletin, item_ids):
    put_progress(api_client, bulletin, checkedItemIds=item_ids)

    response = put_progress(api_client, bulletin, uncheckedItemIds=item_ids[:1])

    assert response.json()["checkedItemIds"] == item_ids[1:]


def test_late_replay_does_not_undo_a_later_change(api_client, bulletin, item_ids):
    body = {"mutationId": uuid4(), "checkedItemIds": item_ids}
    put_progress(api_client, bulletin, **body)
    put_progress(api_client, bulletin, uncheckedItemIds=item_ids)

    assert put_progress(api_client, bulletin, **body).json()["checkedItemIds"] == []


def test_put_progress_without_ticks_keeps_them(api_client, bulletin, item_ids):
    put_progress(api_client, bulletin, checkedItemIds=item_ids)

    assert put_progress(api_client, bulletin, readAt=LATE).json()["checkedItemIds"] == item_ids


def test_put_progress_drops_unknown_and_repeated_item_ids(api_client, bulletin, item_ids):
    response = put_progress(api_client, bulletin, checkedItemIds=[uuid4(), *item_ids, *item_ids])

    assert response.json()["checkedItemIds"] == item_ids


@pytest.mark.parametrize(("first", "second"), [(EARLY, LATE), (LATE, EARLY), (EARLY, None)])
def test_put_progress_keeps_the_earliest_read_time(api_client, bulletin, first, second):
    put_progress(api_client, bulletin, readAt=first)

    assert put_progress(api_client, bulletin, readAt=second).json()["readAt"] == EARLY


def test_put_progress_is_accepted_after_a_withdrawal(api_client, bulletin):
    withdraw_bulletin(bulletin=bulletin, withdrawn_by=bulletin.published_by)

    assert put_progress(api_client, bulletin, readAt=EARLY).status_code == 200


def test_put_progress_returns_404_for_a_draft(api_client, organization):
    assert put_progress(api_client, BulletinFactory(organization=organization)).status_code == 404


def test_put_progress_returns_404_for_another_organization(api_client):
    bulletin = create_published_bulletin(OrganizationFactory())

    assert put_progress(api_client, bulletin).status_code == 404
