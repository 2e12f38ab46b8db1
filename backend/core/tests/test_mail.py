import smtplib
from datetime import timedelta
from unittest import mock

import pytest
from django.core.mail.backends import locmem
from django.utils import timezone
from kombu.exceptions import OperationalError

from core.mail import queue_email
from core.models import OutgoingEmail
from core.tasks import EMAIL_BATCH_SIZE, MAX_EMAIL_ATTEMPT_COUNT, send_pending_emails

pytestmark = pytest.mark.django_db

REFUSED_ADDRESS = "refused@example.com"


class RefusingBackend(locmem.EmailBackend):
    def send_messages(self, messages):
        if messages[0].to == [REFUSED_ADDRESS]:
            raise smtplib.SMTPRecipientsRefused({})
        return super().send_messages(messages)


@pytest.fixture(autouse=True)
def email_backend(settings):
    settings.EMAIL_BACKEND = f"{__name__}.RefusingBackend"


def queue_message(*recipients, subject="Subject"):
    template_name = "accounts/email/address_changed.txt"
    queue_email(recipients=recipients, subject=subject, template_name=template_name, context={})


def test_email_is_sent_once_after_the_commit(mailoutbox, django_capture_on_commit_callbacks):
    with django_capture_on_commit_callbacks(execute=True):
        queue_message("a@example.com")
        assert mailoutbox == []
    send_pending_emails()

    assert [message.to for message in mailoutbox] == [["a@example.com"]]


def test_email_survives_a_broker_outage(mailoutbox, django_capture_on_commit_callbacks):
    with (
        mock.patch.object(send_pending_emails, "delay", side_effect=OperationalError),
        django_capture_on_commit_callbacks(execute=True),
    ):
        queue_message("a@example.com")

    send_pending_emails()

    assert len(mailoutbox) == 1


def test_mail_server_outage_counts_no_attempt():
    queue_message("a@example.com")

    with (
        mock.patch.object(RefusingBackend, "open", side_effect=ConnectionRefusedError),
        pytest.raises(ConnectionRefusedError),
    ):
        send_pending_emails()

    assert OutgoingEmail.objects.get().attempt_count == 0


def test_refused_recipient_does_not_block_the_others(mailoutbox):
    queue_message(REFUSED_ADDRESS, "a@example.com")

    send_pending_emails()

    assert [message.to for message in mailoutbox] == [["a@example.com"]]
    assert OutgoingEmail.objects.get().next_attempt_at > timezone.now() + timedelta(minutes=1)


def test_email_is_discarded_after_the_last_attempt():
    OutgoingEmail.objects.create(
        recipient=REFUSED_ADDRESS, attempt_count=MAX_EMAIL_ATTEMPT_COUNT - 1
    )

    send_pending_emails()

    assert not OutgoingEmail.objects.exists()


def test_more_emails_than_one_batch_are_all_sent(mailoutbox):
    queue_message(*(f"crew{index}@example.com" for index in range(EMAIL_BATCH_SIZE + 1)))

    send_pending_emails()

    assert len(mailoutbox) == EMAIL_BATCH_SIZE + 1


def test_line_break_in_a_subject_adds_no_header(mailoutbox):
    queue_message("a@example.com", subject="Icing\r\nBcc: b@example.com")

    send_pending_emails()

    assert mailoutbox[0].subject == "Icing Bcc: b@example.com"
