"""Who was assigned what, now and at past instants."""

from datetime import date

import pytest

from accounts.services.accounts import create_account, update_account
from accounts.tests.factories import CrewGroupFactory, UserFactory
from audit.services import OPERATOR
from bulletins.services import withdraw_bulletin
from bulletins.tests.factories import create_published_bulletin
from compliance.models import AssignmentEvent
from compliance.selectors import annotate_compliance
from compliance.tests.timeline import acknowledge_bulletin, get_instant
from documents.services.documents import save_document
from documents.services.revisions import publish_revision
from documents.tests.factories import DocumentFactory, RevisionFactory

CONSOLE_URL = "/console/compliance/assignmentevent/"


def list_rows(day=None):
    return annotate_compliance(AssignmentEvent.objects.all(), as_of=day and get_instant(day))


def list_outstanding(day=None):
    return [(row.user, row.target_id) for row in list_rows(day) if row.acked_at is None]


def change_account(user, crew_groups=(), **fields):
    for name, value in fields.items():
        setattr(user, name, value)
    update_account(user=user, crew_groups=crew_groups, actor=OPERATOR)


def publish_next_revision(document, user, **fields):
    draft = RevisionFactory(document=document, is_draft=True, **fields)
    return publish_revision(revision=draft, published_by=user)


def test_publishing_a_bulletin_assigns_it_from_that_instant(user, bulletin):
    assert list_outstanding(day=1) == []
    assert list_outstanding(day=2) == [(user, bulletin.id)]


def test_publishing_a_revision_assigns_it(user, organization):
    revision = publish_next_revision(DocumentFactory(organization=organization), user)

    assert list_outstanding() == [(user, revision.id)]


def test_content_without_requires_ack_is_not_recorded(user, organization):
    create_published_bulletin(organization, requires_ack=False)
    publish_next_revision(DocumentFactory(organization=organization), user, requires_ack=False)
    change_account(user)

    assert not AssignmentEvent.objects.exists()


@pytest.mark.parametrize("change", [{"crew_role": "cabin"}, {"is_active": False}], ids=str)
def test_account_change_ends_an_assignment_and_keeps_its_past(user, bulletin, move_to_day, change):
    move_to_day(4)

    change_account(user, **change)

    assert list_outstanding(day=3) == [(user, bulletin.id)]
    assert list_outstanding() == []


def test_withdrawal_ends_an_assignment_and_keeps_its_past(user, bulletin, move_to_day):
    move_to_day(4)

    withdraw_bulletin(bulletin=bulletin, withdrawn_by=bulletin.published_by)

    assert list_outstanding(day=3) == [(user, bulletin.id)]
    assert list_outstanding() == []


def test_reenabled_account_is_assigned_again(user, bulletin, move_to_day):
    move_to_day(4)
    change_account(user, is_active=False)
    move_to_day(6)

    change_account(user, is_active=True)

    assert [len(list_outstanding(day)) for day in [3, 5, 7]] == [1, 0, 1]


def test_joining_a_group_assigns_its_content(user, organization):
    group = CrewGroupFactory(organization=organization)
    bulletin = create_published_bulletin(organization, crew_groups=[group])

    change_account(user, crew_groups=[group])

    assert list_outstanding() == [(user, bulletin.id)]


def test_audience_change_moves_the_assignment(user, organization):
    cabin_user = UserFactory(organization=organization, crew_role="cabin")
    document = DocumentFactory(organization=organization, crew_roles=["captain"])
    revision = publish_next_revision(document, user)

    document.crew_roles = ["cabin"]
    save_document(document=document, crew_groups=[])

    assert list_outstanding() == [(cabin_user, revision.id)]


def test_new_account_is_assigned_no_superseded_revision(organization, move_to_day):
    document = DocumentFactory(organization=organization)
    _, in_force, future = (
        RevisionFactory(document=document, effective_date=date(year, 1, 1))
        for year in [2026, 2027, 2028]
    )

    create_account(user=UserFactory.build(organization=organization), crew_groups=[])

    assert {target_id for _, target_id in list_outstanding()} == {in_force.id, future.id}


def test_superseded_revision_stays_assigned(user, organization, move_to_day):
    document = DocumentFactory(organization=organization)
    old_revision = publish_next_revision(document, user)
    publish_next_revision(document, user, effective_date=date(2027, 1, 1))

    change_account(user)

    assert (user, old_revision.id) in list_outstanding()


def test_saving_an_unchanged_account_appends_nothing(user, bulletin):
    change_account(user)

    assert AssignmentEvent.objects.count() == 1


def test_acknowledgement_counts_from_its_device_time(user, bulletin, move_to_day):
    move_to_day(6)

    acknowledge_bulletin(user, bulletin, device_day=4)

    assert [len(list_outstanding(day)) for day in [3, 5]] == [1, 0]


def test_acknowledgement_counts_from_receipt_if_the_clock_is_ahead(user, bulletin, move_to_day):
    move_to_day(4)

    acknowledge_bulletin(user, bulletin, device_day=20)

    assert [len(list_outstanding(day)) for day in [3, 5]] == [1, 0]


def test_acknowledgement_dated_before_publication_counts_from_receipt(user, bulletin, move_to_day):
    move_to_day(10)

    acknowledge_bulletin(user, bulletin, device_day=1)

    assert [len(list_outstanding(day)) for day in [3, 11]] == [1, 0]


def test_acknowledged_row_outlives_a_withdrawal(user, bulletin):
    acknowledge_bulletin(user, bulletin, device_day=2)

    withdraw_bulletin(bulletin=bulletin, withdrawn_by=bulletin.published_by)

    assert [row.acked_at for row in list_rows()] == [get_instant(2)]


def test_console_lists_who_has_not_acknowledged(organization, user, console_client):
    other_user = UserFactory(organization=organization)
    bulletin = create_published_bulletin(organization, crew_roles=["captain"])
    create_published_bulletin(organization)
    acknowledge_bulletin(user, bulletin, device_day=1)

    response = console_client.get(CONSOLE_URL, {"target_id": bulletin.id, "status": "outstanding"})

    assert [row.user for row in response.context["cl"].result_list] == [other_user]


def test_console_omits_the_record_of_another_organization(console_client):
    create_published_bulletin(UserFactory().organization)

    assert not console_client.get(CONSOLE_URL).context["cl"].result_list


def test_record_page_is_read_only(console_client, organization, user):
    create_published_bulletin(organization)
    event_url = f"{CONSOLE_URL}{AssignmentEvent.objects.first().id}"

    assert console_client.post(f"{event_url}/change/").status_code == 403
    assert console_client.post(f"{event_url}/delete/").status_code == 403
