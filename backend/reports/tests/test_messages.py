"""The thread, and what staff and devices are told."""

from uuid import uuid4

import pytest
from asgiref.sync import async_to_sync
from channels.layers import get_channel_layer

from accounts.roles import Role
from accounts.tests.factories import OrganizationFactory
from core.admin.urls import get_change_url
from core.models import OutgoingEmail
from core.tests.clients import get_error
from notifications.services import get_user_group
from reports.models import Message, Report, ReportStatus
from reports.tests.factories import ReportFactory, create_staff_user, set_status
from reports.tests.requests import (
    SUBMITTED_AT,
    list_reports,
    post_action,
    post_message,
    put_report,
)


def test_thread_is_ordered_by_receipt_whatever_the_device_time(api_client, officer_client, report):
    post_action(officer_client, report, "reply", body="How much rest?")

    post_message(api_client, report.id, body="=5 😀 <b>", sentAt="2001-01-01T00:00:00Z")

    thread = list_reports(api_client)[0]["messages"]
    assert [(message["author"], message["body"]) for message in thread] == [
        ("safety", "How much rest?"),
        ("reporter", "=5 😀 <b>"),
    ]


@pytest.mark.parametrize("status", [ReportStatus.SUBMITTED, ReportStatus.CLOSED])
def test_replayed_message_is_stored_once(api_client, report, status):
    message_id = uuid4()
    post_message(api_client, report.id, id=message_id)
    set_status(report, status)

    assert post_message(api_client, report.id, id=message_id).status_code == 200
    assert Message.objects.count() == 1


def test_closed_report_refuses_a_reply_and_returns_the_outcome(api_client, officer_client, report):
    post_action(officer_client, report, "close", outcome="Repaired.")

    response = post_message(api_client, report.id)

    assert get_error(response) == (409, "report_closed")
    assert response.json()["report"]["outcome"] == "Repaired."


def test_draft_refuses_a_reply(api_client, draft):
    assert get_error(post_message(api_client, draft.id)) == (409, "report_not_submitted")


def test_message_id_of_another_report_is_refused(api_client, user, report):
    message_id = uuid4()
    post_message(api_client, ReportFactory(reporter=user).id, id=message_id)

    assert get_error(post_message(api_client, report.id, id=message_id)) == (400, "duplicate_id")


@pytest.mark.parametrize(
    ("body", "expected_status"),
    [(" \n", 400), ("😀" * 4000, 201), ("a" * 4001, 400)],
    ids=["blank", "4000 emoji", "4001 letters"],
)
def test_message_length_counts_code_points(api_client, report, body, expected_status):
    assert post_message(api_client, report.id, body=body).status_code == expected_status


def test_submission_emails_only_the_officers_of_its_organization(api_client, organization, officer):
    create_staff_user(organization, Role.IDENTITY_CUSTODIAN)
    create_staff_user(OrganizationFactory(), Role.SAFETY_OFFICER)

    put_report(api_client, uuid4(), submittedAt=SUBMITTED_AT)

    assert [email.recipient for email in OutgoingEmail.objects.all()] == [officer.email]


def test_submission_email_holds_only_the_reference_and_a_link(api_client, officer, settings):
    put_report(api_client, uuid4(), submittedAt=SUBMITTED_AT, location="=<script>😀")

    email, report = OutgoingEmail.objects.get(), Report.objects.get()
    assert email.subject == f"New hazard report {report.reference}"
    assert email.body.strip() == (
        f"{email.subject}.\n\nRead it in the Crewbinder console:\n"
        f"{settings.PUBLIC_URL}{get_change_url(report)}"
    )


def test_emergency_is_marked_in_the_subject(api_client, officer):
    put_report(api_client, uuid4(), submittedAt=SUBMITTED_AT, emergency=True)

    assert OutgoingEmail.objects.get().subject.startswith("EMERGENCY: ")


def test_reply_email_omits_the_reply(api_client, officer, report):
    post_message(api_client, report.id, body="About five hours.")

    email = OutgoingEmail.objects.get()
    assert email.subject == f"New reply on report {report.reference}"
    assert "five hours" not in email.body


@pytest.mark.parametrize("action", ["reply", "start_review", "close"])
def test_officer_action_tells_the_devices_only_the_collection(
    officer_client, user, report, action, django_capture_on_commit_callbacks
):
    layer = get_channel_layer()
    async_to_sync(layer.group_add)(get_user_group(user.id), f"device.{user.id}")

    with django_capture_on_commit_callbacks(execute=True) as callbacks:
        post_action(officer_client, report, action, body="Thanks.", outcome="Repaired.")

    assert len(callbacks) == 1
    message = async_to_sync(layer.receive)(f"device.{user.id}")
    assert message == {"type": "send.change", "collections": ["reports"]}
