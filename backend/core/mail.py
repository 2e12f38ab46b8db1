"""Queues e-mail in PostgreSQL, so that an outage of Redis or the mail server loses none."""

from collections.abc import Iterable, Mapping
from typing import Any

from django.template.loader import render_to_string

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
    OutgoingEmail.objects.bulk_create(emails, batch_size=1000)
    enqueue_on_commit(send_pending_emails)


def queue_email(
    *, recipients: Iterable[str], subject: str, template_name: str, context: Mapping[str, Any]
) -> None:
    """Queue a copy of one message for each recipient."""
    email = build_email(recipient="", subject=subject, template_name=template_name, context=context)
    queue_emails(
        OutgoingEmail(recipient=recipient, subject=email.subject, body=email.body)
        for recipient in recipients
    )
