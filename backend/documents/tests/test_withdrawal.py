from datetime import date
from uuid import uuid4

import pytest
from django.db import DatabaseError
from django.utils import timezone

from accounts.tests.factories import UserFactory
from audit.models import AuditEntry
from compliance.selectors import list_current_assignments
from core.errors import ApplicationError
from core.tests.clients import confirm_dialog, create_staff_client
from documents.models import Revision
from documents.services.revisions import publish_revision
from documents.services.withdrawal import withdraw_revision
from documents.tests.factories import RevisionFactory


@pytest.fixture
def previous_revision(document):
    return RevisionFactory(document=document, version="21", effective_date=date(2025, 1, 1))


@pytest.fixture
def revision(document, user, administrator):
    draft = RevisionFactory(document=document, version="22", is_draft=True)
    return publish_revision(revision=draft, published_by=administrator)


@pytest.fixture
def withdraw_as_administrator(administrator):
    return lambda revision, reason="Wrong file.": withdraw_revision(
        revision=revision, withdrawn_by=administrator, reason=reason
    )


def get_withdraw_url(revision):
    return f"/console/documents/revision/{revision.id}/withdraw/"


def test_devices_receive_the_previous_revision(
    api_client, previous_revision, revision, withdraw_as_administrator
):
    withdraw_as_administrator(revision)

    [document] = api_client.get("/api/v1/documents").json()["items"]
    assert document["currentRevisionId"] == str(previous_revision.id)
    assert [entry["version"] for entry in document["revisions"]] == ["21"]


def test_withdrawn_revision_cannot_be_downloaded(api_client, revision, withdraw_as_administrator):
    withdraw_as_administrator(revision)

    assert api_client.get(f"/api/v1/revisions/{revision.id}/file").status_code == 404


def test_withdrawal_ends_the_assignments(revision, withdraw_as_administrator):
    withdraw_as_administrator(revision)

    assert not list_current_assignments().filter(target_id=revision.id).exists()


def test_crew_who_joined_meanwhile_are_assigned_the_previous_revision(
    previous_revision, revision, withdraw_as_administrator
):
    new_user = UserFactory(organization=revision.document.organization)

    withdraw_as_administrator(revision)

    assert list_current_assignments().get(user=new_user).target_id == previous_revision.id


def test_queued_acknowledgement_is_still_accepted(api_client, revision, withdraw_as_administrator):
    withdraw_as_administrator(revision)

    body = {"id": uuid4(), "targetType": "revision", "targetId": revision.id}
    response = api_client.post("/api/v1/acks", body | {"ackedAt": timezone.now()})

    assert response.status_code == 201


def test_second_withdrawal_changes_nothing(revision, withdraw_as_administrator):
    withdraw_as_administrator(revision)

    withdraw_as_administrator(revision, "Another reason.")

    assert AuditEntry.objects.get(action="withdrawn").detail == "Wrong file."


def test_draft_cannot_be_withdrawn(document, withdraw_as_administrator):
    with pytest.raises(ApplicationError, match="Only a published"):
        withdraw_as_administrator(RevisionFactory(document=document, is_draft=True))


def test_withdrawn_revision_cannot_be_published_again(
    revision, withdraw_as_administrator, administrator
):
    withdraw_as_administrator(revision)

    with pytest.raises(ApplicationError, match="was withdrawn"):
        publish_revision(revision=revision, published_by=administrator)


def test_database_refuses_to_undo_a_withdrawal(revision, withdraw_as_administrator):
    withdraw_as_administrator(revision)

    with pytest.raises(DatabaseError, match="Cannot update"):
        Revision.objects.update(status="published")


def test_database_refuses_an_edit_together_with_a_withdrawal(revision):
    with pytest.raises(DatabaseError, match="Cannot update"):
        Revision.objects.update(status="withdrawn", summary="Changed.")


def test_dialog_names_the_revision_in_force_afterwards(console_client, previous_revision, revision):
    assert "Rev 21, effective 1 Jan 2025" in console_client.get(get_withdraw_url(revision)).text


@pytest.mark.parametrize(("reason", "status"), [("Wrong file.", "withdrawn"), (" ", "published")])
def test_console_withdraws_only_with_a_reason(console_client, revision, reason, status):
    confirm_dialog(console_client, get_withdraw_url(revision), reason=reason)

    assert Revision.objects.get().status == status


def test_withdrawal_needs_the_permission_to_publish(organization, revision):
    client = create_staff_client(organization, "view_revision", "change_revision")

    assert confirm_dialog(client, get_withdraw_url(revision), reason="No.").status_code == 403
