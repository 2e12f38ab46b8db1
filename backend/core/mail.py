"""Queues e-mail in PostgreSQL, so that an outage of Redis or the mail server loses none."""

from collections.abc import Iterable, Mapping
from typing import Any

from django.template.loader import render_to_string
from django.utils import timezone

from core.bulk import copy_rows
from core.models import OutgoingEmail
from core.queue import enqueue_on_commit
from core.tasks import send_pending_emails


def build_email(
    *, recipient: str, subject: str, template_name: str, context: Mapping[str, Any]
) -> OutgoingEmail:
    body = render_to_string(template_name, context)
    return OutgoingEmail(recipient=recipient, subject=" ".join(subject.split()), body=body)


def queue_emails(emails: Iterable[OutgoingEmail]) -> None:
    """Queue plain-text messages in the caller's transaction."""
    _queue_messages([(email.recipient, email.subject, email.body) for email in emails])


def queue_email(
    *, recipients: Iterable[str], subject: str, template_name: str, context: Mapping[str, Any]
) -> None:
    """Queue a copy of one message for each recipient."""
    email = build_email(recipient="", subject=subject, template_name=template_name, context=context)
    _queue_messages([(recipient, email.subject, email.body) for recipient in recipients])


def _queue_messages(messages: list[tuple[str, str, str]]) -> None:
    now = timezone.now()
    copy_rows(
        OutgoingEmail,
        ["recipient", "subject", "body", "attempt_count", "next_attempt_at"],
        ((*message, 0, now) for message in messages),
    )
    enqueue_on_commit(send_pending_emails)
