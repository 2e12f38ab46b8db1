"""Queues e-mail in PostgreSQL, so that an outage of Redis or the mail server loses none."""

from collections.abc import Iterable, Mapping
from typing import Any

from django.template.loader import render_to_string

from core.models import OutgoingEmail
from core.queue import enqueue_on_commit
from core.tasks import send_pending_emails


def queue_email(
    *, recipients: Iterable[str], subject: str, template_name: str, context: Mapping[str, Any]
) -> None:
    """Queue one plain-text message for each recipient, in the caller's transaction."""
    body = render_to_string(template_name, context)
    single_line_subject = " ".join(subject.split())
    OutgoingEmail.objects.bulk_create(
        (
            OutgoingEmail(recipient=recipient, subject=single_line_subject, body=body)
            for recipient in recipients
        ),
        batch_size=1000,
    )
    enqueue_on_commit(send_pending_emails)
