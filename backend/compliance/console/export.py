from typing import Any

from django.db.models import QuerySet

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


def iterate_rows(assignments: QuerySet[Any]) -> Rows:
    """`assignments` are rows of `annotate_compliance`."""
    role_labels, type_labels = dict(CrewRole.choices), dict(TargetType.choices)
    rows = assignments.values_list(
        *("user__name", "user__username", "user__crew_role", "target_type", "target_title"),
        *("recorded_at", "due_date", "acked_at", "synced_at", "content_hash"),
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
            row.recorded_at,
            row.due_date,
            describe_status(row),
            row.acked_at,
            row.synced_at,
            row.content_hash,
        )
