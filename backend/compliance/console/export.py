from typing import Any

from django.db.models import Func, QuerySet, TextField

from compliance.models import TargetType
from compliance.statuses import describe_status
from core.exports import Rows
from core.models import CrewRole

HEADER = (
    "Name",
    "Username",
    "Crew role",
    "Type",
    "Item",
    "Assigned (UTC)",
    "Due",
    "Status",
    "Completed on device (UTC)",
    "Received by server (UTC)",
    "Content hash",
)


class TimeText(Func):
    """Parsing a time in Python only to format it again takes half of the export's time there."""

    template = "to_char(%(expressions)s AT TIME ZONE 'UTC', 'YYYY-MM-DD HH24:MI:SS')"
    output_field = TextField()


def iterate_rows(assignments: QuerySet[Any]) -> Rows:
    """`assignments` are rows of `annotate_compliance`."""
    role_labels, type_labels = dict(CrewRole.choices), dict(TargetType.choices)
    formatted = assignments.annotate(
        assigned_at=TimeText("recorded_at"),
        acked_at=TimeText("acked_at"),
        synced_at=TimeText("synced_at"),
    )
    rows = formatted.values_list(
        *("user__name", "user__username", "user__crew_role", "target_type", "target_title"),
        *("assigned_at", "due_date", "acked_at", "synced_at", "content_hash"),
        *("is_superseded", "is_late"),
        named=True,
    )
    for row in rows.iterator():
        yield (
            row.user__name,
            row.user__username,
            role_labels[row.user__crew_role],
            type_labels[row.target_type],
            row.target_title,
            row.assigned_at,
            row.due_date,
            describe_status(row),
            row.acked_at,
            row.synced_at,
            row.content_hash,
        )
