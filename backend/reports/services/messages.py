"""The thread between a reporter and the Safety Department."""

from datetime import datetime
from uuid import UUID

from django.db import transaction
from django.utils import timezone

from accounts.models import User
from core.errors import ApplicationError
from reports.models import Message, Report
from reports.services.announcements import email_safety_officers, notify_reporter
from reports.services.locks import lock_own_report, lock_report, require_open


@transaction.atomic
def send_reporter_message(
    *, user: User, report_id: UUID, message_id: UUID, body: str, sent_at: datetime
) -> tuple[Message, bool]:
    """Return the message, and whether it is new."""
    report = lock_own_report(user=user, report_id=report_id)
    message, is_new = append_message(report, message_id, officer=None, body=body, sent_at=sent_at)
    if is_new:
        email_safety_officers(report, headline=f"New reply on report {report.reference}")
    return message, is_new


@transaction.atomic
def send_officer_message(*, report: Report, officer: User, message_id: UUID, body: str) -> None:
    report = lock_report(report)
    append_message(report, message_id, officer=officer, body=body, sent_at=timezone.now())


def append_message(
    report: Report, message_id: UUID, *, officer: User | None, body: str, sent_at: datetime
) -> tuple[Message, bool]:
    """Return a stored message unchanged, also after closure, so that a replay succeeds."""
    if stored_message := report.messages.filter(pk=message_id).first():
        return stored_message, False
    require_open(report)
    message, is_new = Message.objects.get_or_create(
        id=message_id,
        defaults={"report": report, "officer": officer, "body": body, "sent_at": sent_at},
    )
    if not is_new:
        raise ApplicationError("duplicate_id", "Another message has this id.")
    report.has_unanswered_reply = officer is None
    report.save(update_fields=["has_unanswered_reply"])
    notify_reporter(report)
    return message, True
