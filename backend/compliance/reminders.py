"""E-mails each crew member one list of their outstanding assignments."""

from collections import defaultdict
from datetime import date, timedelta
from typing import Any
from uuid import UUID

from django.db import transaction
from django.db.models import QuerySet
from django.utils import timezone

from accounts.models import User
from audit.models import AuditAction
from audit.services import record_audit_entry
from compliance.models import Reminder
from compliance.selectors import list_organization_rows
from compliance.services import lock_organization
from compliance.statuses import OUTSTANDING
from core.mail import build_email, queue_emails

NOTICE_PERIOD = timedelta(days=2)
REPEAT_INTERVAL = timedelta(days=3)


def filter_remindable(rows: QuerySet[Any]) -> QuerySet[Any]:
    """Keep the outstanding rows of `annotate_compliance` that have had no reminder today."""
    return rows.filter(OUTSTANDING, user__is_active=True).exclude(
        reminder__sent_on=timezone.now().date()
    )


@transaction.atomic
def send_requested_reminders(*, rows: QuerySet[Any], actor: User, selection: str) -> int:
    """Remind the users of `rows`, and return their count. `selection` goes to the audit log."""
    lock_organization(actor.organization_id)
    user_count = _queue_reminders(list(filter_remindable(rows).select_related("user")))
    if user_count:
        record_audit_entry(
            actor=actor,
            action=AuditAction.REMINDER_SENT,
            subject=f"{user_count} of the crew",
            detail=selection,
        )
    return user_count


@transaction.atomic
def send_scheduled_reminders(*, organization_id: UUID) -> None:
    """Remind of what is due within NOTICE_PERIOD or overdue, once each REPEAT_INTERVAL."""
    lock_organization(organization_id)
    today = timezone.now().date()
    due_rows = filter_remindable(list_organization_rows(organization_id=organization_id)).filter(
        due_date__lte=today + NOTICE_PERIOD, recorded_at__date__lt=today
    )
    rows = list(due_rows.select_related("user", "reminder"))
    user_ids = {row.user_id for row in rows if _is_reminder_due(row, today)}
    _queue_reminders([row for row in rows if row.user_id in user_ids])


def _is_reminder_due(row: Any, today: date) -> bool:
    return not hasattr(row, "reminder") or row.reminder.sent_on <= today - REPEAT_INTERVAL


def _queue_reminders(rows: list[Any]) -> int:
    rows_by_user = defaultdict(list)
    for row in sorted(rows, key=lambda row: row.due_date):
        rows_by_user[row.user].append(row)
    queue_emails(
        build_email(
            recipient=user.email,
            subject=_build_subject(user_rows),
            template_name="compliance/reminder_email.txt",
            context={"name": user.name, "rows": user_rows},
        )
        for user, user_rows in rows_by_user.items()
    )
    Reminder.objects.bulk_create(
        (Reminder(assignment_id=row.id, sent_on=timezone.now().date()) for row in rows),
        update_conflicts=True,
        unique_fields=["assignment"],
        update_fields=["sent_on"],
        batch_size=2000,
    )
    return len(rows_by_user)


def _build_subject(rows: list[Any]) -> str:
    if len(rows) == 1:
        return f"Reminder: {rows[0].target_title}"
    return f"Reminder: {len(rows)} items are waiting for you in Crewbinder"
