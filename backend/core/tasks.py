"""Delivers the messages that `core.mail` queued."""

import logging
import smtplib
from datetime import timedelta

from celery import shared_task
from django.core import mail
from django.core.mail.backends.base import BaseEmailBackend
from django.db import transaction
from django.db.models import QuerySet
from django.utils import timezone

from core.models import OutgoingEmail

logger = logging.getLogger(__name__)

EMAIL_BATCH_SIZE = 100
MAX_EMAIL_ATTEMPT_COUNT = 12


@shared_task
def send_pending_emails() -> None:
    """Send one batch over one connection, and enqueue the next.

    An unreachable mail server fails the task and counts no attempt. Beat runs it again.
    """
    if not list_due_emails().exists():
        return
    with mail.get_connection() as connection:
        for _ in range(EMAIL_BATCH_SIZE):
            with transaction.atomic():
                email = list_due_emails().select_for_update(skip_locked=True).first()
                if email is None:
                    return
                send_email(email, connection)
    send_pending_emails.delay()


def list_due_emails() -> QuerySet[OutgoingEmail]:
    return OutgoingEmail.objects.filter(next_attempt_at__lte=timezone.now()).order_by("pk")


def send_email(email: OutgoingEmail, connection: BaseEmailBackend) -> None:
    try:
        mail.send_mail(email.subject, email.body, None, [email.recipient], connection=connection)
    except (smtplib.SMTPRecipientsRefused, smtplib.SMTPResponseException, ValueError) as error:
        # The exception's text holds the address, which stays out of the log.
        logger.error("%s was refused: %s", email, type(error).__name__)
        postpone_email(email)
    else:
        email.delete()


def postpone_email(email: OutgoingEmail) -> None:
    email.attempt_count += 1
    if email.attempt_count == MAX_EMAIL_ATTEMPT_COUNT:
        logger.error("%s was discarded after %d attempts", email, email.attempt_count)
        email.delete()
        return
    email.next_attempt_at = timezone.now() + timedelta(minutes=2**email.attempt_count)
    email.save()
