"""The record's pages and its export."""

import pytest

from accounts.tests.factories import CrewGroupFactory, UserFactory
from audit.models import AuditEntry
from bulletins.tests.factories import create_published_bulletin
from compliance.statuses import StatusCounts
from compliance.tests.timeline import acknowledge_bulletin
from core.tests.clients import create_staff_client
from core.tests.exports import download_csv

LIST_URL = "/console/compliance/assignmentevent/"
EXPORT_URL = f"{LIST_URL}export/"


@pytest.fixture
def late_user(organization):
    return UserFactory(organization=organization, name="=Åse Late")


@pytest.fixture
def manager_client(organization, user, late_user, bulletin, move_to_day):
    """On day 12. `user` acknowledged late on day 3, and the device synced on day 5."""
    move_to_day(5)
    acknowledge_bulletin(user, bulletin, device_day=3, device_hour=23)
    move_to_day(12)
    return create_staff_client(organization, "view_assignmentevent")


def list_users(client, **parameters):
    return {row.user for row in client.get(LIST_URL, parameters).context["cl"].result_list}


def get_counts(client, view, **parameters):
    entries = client.get(f"{LIST_URL}{view}/", parameters).context["entries"]
    return {entry["subject"].id: entry["counts"] for entry in entries}


def test_past_date_includes_the_whole_of_that_day(manager_client, user, late_user):
    assert list_users(manager_client, as_of="2027-03-02", status="incomplete") == {user, late_user}
    assert list_users(manager_client, as_of="2027-03-03", status="incomplete") == {late_user}


def test_each_figure_is_the_length_of_its_list(manager_client, bulletin):
    figures = manager_client.get(LIST_URL, {"target_id": bulletin.id}).context["figures"]

    lengths = [manager_client.get(entry["url"]).context["cl"].result_count for entry in figures]

    assert [entry["count"] for entry in figures] == lengths == [2, 1, 1, 1]


def test_item_overview_counts_as_of_the_date(manager_client, bulletin):
    assert get_counts(manager_client, "items", as_of="2027-03-04") == {
        bulletin.id: StatusCounts(completed=1, incomplete=1, outstanding=1, overdue=0)
    }


def test_item_overview_omits_what_was_published_later(manager_client):
    assert get_counts(manager_client, "items", as_of="2027-03-01") == {}


def test_person_overview_finds_a_person_by_name(manager_client, late_user):
    assert get_counts(manager_client, "people", q="åse") == {
        late_user.id: StatusCounts(incomplete=1, outstanding=1, overdue=1)
    }


def test_list_is_filtered_by_group(manager_client, organization, user):
    group = CrewGroupFactory(organization=organization)
    user.crew_groups.add(group)

    assert list_users(manager_client, group=group.id) == {user}


@pytest.mark.parametrize("day", ["2027-03-13", "3 March"])
def test_future_or_invalid_date_is_refused_with_a_message(manager_client, day):
    response = manager_client.get(LIST_URL, {"as_of": day}, follow=True)

    assert "This is the record as it is now." in response.text


@pytest.mark.parametrize("parameters", [{"as_of": "2027-03-13"}, {"status": "late"}], ids=str)
def test_export_refuses_an_invalid_filter(manager_client, parameters):
    assert manager_client.get(EXPORT_URL, parameters).status_code == 400


def test_item_or_person_of_another_organization_is_not_found(manager_client):
    foreign_user = UserFactory()
    bulletin = create_published_bulletin(foreign_user.organization)

    assert manager_client.get(LIST_URL, {"target_id": bulletin.id}).status_code == 404
    assert manager_client.get(EXPORT_URL, {"user_id": foreign_user.id}).status_code == 404


def test_export_gives_device_time_receipt_time_and_hash(manager_client, user, bulletin):
    assert download_csv(manager_client, EXPORT_URL, user_id=user.id) == [
        {
            "Name": user.name,
            "Username": user.username,
            "Crew role": "Captain",
            "Type": "Bulletin",
            "Item": bulletin.title,
            "Assigned (UTC)": "2027-03-02 00:00:00",
            "Due": "2027-03-09",
            "Status": "Acknowledged",
            "Completed on device (UTC)": "2027-03-03 23:00:00",
            "Received by server (UTC)": "2027-03-05 00:00:00",
            "Content hash": bulletin.content_hash,
        }
    ]


def test_export_follows_the_date_and_status(manager_client):
    rows = download_csv(manager_client, EXPORT_URL, as_of="2027-03-03", status="incomplete")

    assert [(row["Name"], row["Status"]) for row in rows] == [("'=Åse Late", "Outstanding")]


def test_export_is_audited_with_its_selection(manager_client, bulletin):
    download_csv(manager_client, EXPORT_URL, target_id=bulletin.id, as_of="2027-03-03")

    entry = AuditEntry.objects.get(action="exported")
    assert entry.detail == f"{bulletin.title}, as of 3 Mar 2027"


@pytest.mark.parametrize("view", ["", "items/", "people/", "export/", "remind/"])
def test_every_page_needs_the_permission(organization, view):
    client = create_staff_client(organization, "view_report")

    assert client.get(LIST_URL + view).status_code == 403
