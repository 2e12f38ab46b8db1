from concurrent.futures import ThreadPoolExecutor
from datetime import UTC, datetime
from threading import Barrier
from uuid import uuid4

import pytest
from django.db import DatabaseError, connection

from accounts.services.accounts import update_account
from accounts.tests.factories import OrganizationFactory, UserFactory
from audit.services import OPERATOR
from bulletins.services import withdraw_bulletin
from bulletins.tests.factories import create_published_bulletin
from compliance.models import Acknowledgement, AssignmentEvent
from core.tests.clients import create_api_client, get_error
from documents.tests.factories import RevisionFactory

ACKS_URL = "/api/v1/acks"
DEVICE_TIME = "2027-01-10T02:15:00Z"


@pytest.fixture
def bulletin(user):
    return create_published_bulletin(user.organization, crew_roles=["captain"])


@pytest.fixture
def revision(organization):
    return RevisionFactory(document__organization=organization)


def post_ack(client, target, **overrides):
    body = {
        "id": uuid4(),
        "targetType": target._meta.model_name,
        "targetId": target.id,
        "ackedAt": DEVICE_TIME,
    }
    return client.post(ACKS_URL, body | overrides)


def test_post_ack_stores_device_time_receipt_time_and_hash(api_client, revision, time_machine):
    time_machine.move_to(datetime(2027, 1, 10, 9, 40, tzinfo=UTC), tick=False)
    ack_id = str(uuid4())

    response = post_ack(api_client, revision, id=ack_id, contentHash="chosen by the client")

    assert response.status_code == 201
    assert response.json() == {
        "id": ack_id,
        "targetType": "revision",
        "targetId": str(revision.id),
        "ackedAt": DEVICE_TIME,
        "syncedAt": "2027-01-10T09:40:00Z",
        "contentHash": revision.content_hash,
        "checkedItemIds": [],
    }


def test_duplicate_ack_returns_the_first_record(user, api_client, revision):
    first = post_ack(api_client, revision).json()

    response = post_ack(create_api_client(user), revision, ackedAt="2027-01-11T00:00:00Z")

    assert (response.status_code, response.json()) == (200, first)


@pytest.mark.django_db(transaction=True)
def test_concurrent_acks_store_one_record(user, revision):
    clients = [create_api_client(user) for _ in range(4)]
    barrier = Barrier(len(clients))

    def post_at_barrier(client):
        barrier.wait()
        status_code = post_ack(client, revision).status_code
        connection.close()
        return status_code

    with ThreadPoolExecutor(len(clients)) as executor:
        assert sorted(executor.map(post_at_barrier, clients)) == [200, 200, 200, 201]


def test_post_ack_accepts_a_device_clock_that_is_ahead(api_client, revision):
    assert post_ack(api_client, revision, ackedAt="2099-01-01T00:00:00Z").status_code == 201


def test_post_ack_accepts_a_future_revision(api_client, organization):
    revision = RevisionFactory(document__organization=organization, effective_date="2099-01-01")

    assert post_ack(api_client, revision).status_code == 201


def test_post_ack_refuses_a_missing_required_item(api_client, organization):
    bulletin = create_published_bulletin(organization, checklist=[("A", True), ("B", True)])

    response = post_ack(api_client, bulletin, checkedItemIds=[bulletin.checklist.first().id])

    assert get_error(response) == (400, "checklist_incomplete")


def test_post_ack_stores_the_checked_items_of_the_bulletin_only(api_client, organization):
    bulletin = create_published_bulletin(organization, checklist=[("A", True), ("B", False)])
    required_id = str(bulletin.checklist.first().id)

    response = post_ack(api_client, bulletin, checkedItemIds=[uuid4(), required_id])

    assert response.json()["checkedItemIds"] == [required_id]


def test_post_ack_is_accepted_after_a_withdrawal(api_client, bulletin):
    withdraw_bulletin(bulletin=bulletin, withdrawn_by=bulletin.published_by)

    assert post_ack(api_client, bulletin).status_code == 201


def test_post_ack_is_accepted_after_an_unassignment(user, api_client, bulletin):
    user.crew_role = "dispatch"
    update_account(user=user, crew_groups=[], actor=OPERATOR)

    assert post_ack(api_client, bulletin).status_code == 201


def test_post_ack_returns_404_for_content_that_was_never_assigned(organization, bulletin):
    client = create_api_client(UserFactory(organization=organization, crew_role="cabin"))

    assert get_error(post_ack(client, bulletin)) == (404, "not_found")


def test_post_ack_returns_404_for_a_draft(api_client, organization):
    draft = RevisionFactory(document__organization=organization, is_draft=True)

    assert get_error(post_ack(api_client, draft)) == (404, "not_found")


def test_post_ack_returns_404_for_another_organization(api_client):
    bulletin = create_published_bulletin(OrganizationFactory())

    assert get_error(post_ack(api_client, bulletin)) == (404, "not_found")


def test_post_ack_refuses_content_that_needs_none(api_client, organization):
    bulletin = create_published_bulletin(organization, requires_ack=False)

    assert get_error(post_ack(api_client, bulletin)) == (400, "acknowledgement_not_required")


def test_post_ack_refuses_the_id_of_another_record(api_client, revision, bulletin):
    ack_id = post_ack(api_client, revision).json()["id"]

    assert get_error(post_ack(api_client, bulletin, id=ack_id)) == (400, "duplicate_id")


def test_get_acks_returns_only_the_own_records(api_client, organization, revision):
    own_ack = post_ack(api_client, revision).json()
    post_ack(create_api_client(UserFactory(organization=organization)), revision)

    assert api_client.get(ACKS_URL).json() == {"items": [own_ack]}


@pytest.mark.parametrize("model", [Acknowledgement, AssignmentEvent])
@pytest.mark.parametrize("statement", ["UPDATE {} SET target_type = 'revision'", "DELETE FROM {}"])
def test_database_refuses_to_change_the_record(api_client, bulletin, model, statement):
    post_ack(api_client, bulletin)

    with pytest.raises(DatabaseError, match="pgtrigger: Cannot"):
        connection.cursor().execute(statement.format(model._meta.db_table))
