import pytest

from accounts.tests.factories import UserFactory
from accounts.tests.support import list_recipients
from audit.models import AuditEntry
from bulletins.tests.factories import create_published_bulletin
from compliance.tasks import schedule_reminders
from compliance.tests.timeline import acknowledge_bulletin
from core.models import OutgoingEmail
from core.tests.clients import confirm_dialog
from documents.services.revisions import publish_revision
from documents.tests.factories import DocumentFactory, RevisionFactory

REMIND_URL = "/console/compliance/assignmentevent/remind/"


@pytest.fixture
def post_reminder(console_client):
    return lambda query="": confirm_dialog(console_client, f"{REMIND_URL}?{query}")


def test_action_reminds_only_those_who_have_not_acknowledged(user, move_to_day, post_reminder):
    late_user = UserFactory(organization=user.organization)
    acknowledge_bulletin(
        user, create_published_bulletin(user.organization, crew_roles=["captain"]), 1
    )

    post_reminder()

    assert list_recipients() == [late_user.email]


def test_one_email_lists_all_items_as_plain_text(bulletin, post_reminder):
    create_published_bulletin(bulletin.organization, title="A & <B>", crew_roles=["captain"])

    post_reminder()

    body = OutgoingEmail.objects.get().body
    assert f'Acknowledge "{bulletin.title}" (due 9 Mar 2027)' in body
    assert '"A & <B>"' in body


def test_action_is_limited_to_the_listed_item(bulletin, post_reminder):
    create_published_bulletin(bulletin.organization)

    post_reminder(f"target_id={bulletin.id}")

    assert OutgoingEmail.objects.get().subject == f"Reminder: {bulletin.title}"


def test_repeating_the_action_on_the_same_day_sends_nothing(bulletin, user, post_reminder):
    post_reminder()
    post_reminder()

    assert list_recipients() == [user.email]
    assert AuditEntry.objects.filter(action="reminder_sent").count() == 1


def test_action_refuses_a_past_date(bulletin, post_reminder):
    assert post_reminder("as_of=2027-03-01").status_code == 400


def test_schedule_starts_two_days_before_the_due_date_and_repeats(bulletin, move_to_day):
    sent_days = []
    for day in [2, 6, 7, 7, 8, 9, 10, 11]:
        move_to_day(day)
        schedule_reminders()
        sent_days += [day] * OutgoingEmail.objects.all().delete()[0]

    assert sent_days == [7, 10]


def test_schedule_omits_a_superseded_revision(user, move_to_day):
    document = DocumentFactory(organization=user.organization)
    publish_revision(revision=RevisionFactory(document=document, is_draft=True), published_by=user)
    move_to_day(20)
    RevisionFactory(document=document, requires_ack=False)

    schedule_reminders()

    assert list_recipients() == []
