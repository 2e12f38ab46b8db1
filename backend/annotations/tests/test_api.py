from uuid import uuid4

import pytest
from django.contrib import admin
from django.contrib.auth.models import Permission

from accounts.tests.factories import UserFactory
from annotations.models import Annotation, Tab
from annotations.services import BODY_SEPARATOR, merge_bodies
from core.tests.clients import create_api_client

ANCHOR = {
    "ranges": [{"page": 3, "firstWord": 4, "lastWord": 5}],
    "imageSha256": "a" * 64,
    "passage": {
        "text": "250 kt",
        "before": "Maximum ",
        "after": "\nAPU START",
        "heading": "engine fire",
        "isHeading": False,
        "isInMargin": False,
        "skippedPartCount": 0,
        "rivalScore": 0.5,
        "rivalDifferences": ["heading apu fire"],
    },
}
FIELDS_BY_COLLECTION = {
    "annotations": {"kind": "note", "body": "Check", "baseBody": ""},
    "tabs": {"label": "Engine Fire", "color": "violet", "order": 0},
}

each_collection = pytest.mark.parametrize("collection", FIELDS_BY_COLLECTION)


def build_item(collection, **overrides):
    return {
        "id": str(uuid4()),
        "mutationId": str(uuid4()),
        "documentId": str(uuid4()),
        "revisionId": str(uuid4()),
        "page": 3,
        "anchorText": "250 kt",
        "anchor": ANCHOR,
        **FIELDS_BY_COLLECTION[collection],
        **overrides,
    }


def post_item(client, collection, item, **changes):
    """Send `item` as it is, or as a new mutation with `changes`."""
    data = item | changes | ({"mutationId": str(uuid4())} if changes else {})
    return client.post(f"/api/v1/{collection}", data, format="json")


def list_items(client, collection):
    return client.get(f"/api/v1/{collection}").json()["items"]


@each_collection
def test_get_returns_the_anchor_unchanged(api_client, collection):
    post_item(api_client, collection, build_item(collection))

    assert [item["anchor"] for item in list_items(api_client, collection)] == [ANCHOR]


def test_get_returns_the_page_values_of_a_page_note(api_client):
    anchor = ANCHOR | {"ranges": [], "pageValues": {"before": [], "after": ["20", "kt"]}}
    post_item(api_client, "annotations", build_item("annotations", anchor=anchor))

    assert [item["anchor"] for item in list_items(api_client, "annotations")] == [anchor]


@each_collection
def test_replay_does_not_undo_a_later_write(api_client, collection):
    item = build_item(collection)
    post_item(api_client, collection, item)
    post_item(api_client, collection, item, page=9)

    assert post_item(api_client, collection, item).json()["page"] == 9


@each_collection
def test_delete_erases_the_content(api_client, collection):
    item = build_item(collection)
    post_item(api_client, collection, item)

    api_client.delete(f"/api/v1/{collection}/{item['id']}")

    [tombstone] = list_items(api_client, collection)
    assert tombstone["isDeleted"]
    assert not any(tombstone.get(name) for name in ("anchor", "anchorText", "body", "label"))


@each_collection
def test_post_after_delete_returns_the_tombstone(api_client, collection):
    item = build_item(collection)
    api_client.delete(f"/api/v1/{collection}/{item['id']}")

    assert post_item(api_client, collection, item).json()["isDeleted"]


@each_collection
def test_another_user_cannot_read_write_or_delete_an_item(api_client, organization, collection):
    item = build_item(collection)
    stored_item = post_item(api_client, collection, item).json()
    other_client = create_api_client(UserFactory(organization=organization))

    assert list_items(other_client, collection) == []
    assert post_item(other_client, collection, item, page=9).status_code == 404
    assert other_client.delete(f"/api/v1/{collection}/{item['id']}").status_code == 404
    assert list_items(api_client, collection) == [stored_item]


@pytest.mark.parametrize(
    ("collection", "field", "value"),
    [
        ("annotations", "body", "x" * 4001),
        ("annotations", "body", "\x00"),
        ("annotations", "anchorText", "x" * 201),
        ("annotations", "page", 2**31),
        ("tabs", "label", "x" * 25),
        ("tabs", "label", " "),
        ("tabs", "color", "red"),
    ],
)
def test_post_returns_400_and_stores_nothing(api_client, collection, field, value):
    response = post_item(api_client, collection, build_item(collection, **{field: value}))

    assert (response.status_code, list(response.json()["fields"])) == (400, [field])
    assert list_items(api_client, collection) == []


def test_post_counts_a_label_in_code_points(api_client):
    assert post_item(api_client, "tabs", build_item("tabs", label="🔥" * 24)).status_code == 200


def test_concurrent_edits_too_long_to_merge_become_two_notes(api_client):
    item = build_item("annotations")
    post_item(api_client, "annotations", item)
    post_item(api_client, "annotations", item, baseBody="Check", body="a" * 3000)

    post_item(api_client, "annotations", item, baseBody="Check", body="b" * 3000)

    bodies = {annotation["body"] for annotation in list_items(api_client, "annotations")}
    assert bodies == {"a" * 3000, "b" * 3000}


@pytest.mark.parametrize(
    ("stored_body", "base_body", "body", "expected_parts"),
    [
        pytest.param("old", "old", "new", ["new"], id="no concurrent edit"),
        pytest.param("theirs", "old", "old", ["theirs"], id="body not edited"),
        pytest.param("theirs", "old", "mine", ["theirs", "mine"], id="both edited"),
        pytest.param("max 150", "old", "max 15", ["max 150", "max 15"], id="substring"),
        pytest.param("same", "old", "same", ["same"], id="equal edits"),
        pytest.param("theirs", "old", "", ["theirs"], id="cleared here"),
        pytest.param("", "old", "mine", ["mine"], id="cleared there"),
        pytest.param(
            f"theirs{BODY_SEPARATOR}mine", "mine", "newer", ["theirs", "newer"], id="edited twice"
        ),
    ],
)
def test_merge_bodies(stored_body, base_body, body, expected_parts):
    assert merge_bodies(stored_body, base_body, body).split(BODY_SEPARATOR) == expected_parts


def test_console_has_no_page_or_permission_for_items(db):
    assert not any(admin.site.is_registered(model) for model in (Annotation, Tab))
    assert not Permission.objects.filter(content_type__app_label="annotations").exists()
