"""The states of an assignment. Every function takes rows of `annotate_compliance`."""

from collections import defaultdict
from dataclasses import dataclass
from typing import Any

from django.db.models import Count, Q, QuerySet

from compliance.models import TargetType

# The app does not ask for a superseded revision, so nobody can still act on one.
OUTSTANDING = Q(is_incomplete=True, is_superseded=False)

# Each value of the console's `status` parameter, with its label and condition.
STATUS_FILTERS = {
    "completed": ("Completed", Q(is_acknowledged=True)),
    "incomplete": ("Not completed", Q(is_incomplete=True)),
    "outstanding": ("Outstanding", OUTSTANDING),
    "overdue": ("Overdue", OUTSTANDING & Q(is_late=True)),
}


def describe_status(row: Any) -> str:
    if row.acked_at:
        return "Completed" if row.target_type == TargetType.COURSE else "Acknowledged"
    if row.is_superseded:
        return "Superseded"
    return "Overdue" if row.is_late else "Outstanding"


@dataclass
class StatusCounts:
    completed: int = 0
    incomplete: int = 0
    outstanding: int = 0
    overdue: int = 0

    @property
    def assigned(self) -> int:
        return self.completed + self.incomplete


def count_incomplete(rows: QuerySet[Any], *, group_by: str) -> dict[Any, StatusCounts]:
    """Count by the values of the field `group_by`, leaving `completed` at 0."""
    groups = (
        rows.filter(is_incomplete=True)
        .order_by()
        .values(group_by)
        .annotate(
            incomplete=Count("id"),
            outstanding=Count("id", filter=Q(is_superseded=False)),
            overdue=Count("id", filter=Q(is_superseded=False, is_late=True)),
        )
    )
    return defaultdict(StatusCounts, {row.pop(group_by): StatusCounts(**row) for row in groups})


def count_statuses(rows: QuerySet[Any], *, group_by: str) -> dict[Any, StatusCounts]:
    """Count in two queries, because PostgreSQL joins for a WHERE clause and loops for a FILTER."""
    counts = count_incomplete(rows, group_by=group_by)
    completions = rows.filter(is_acknowledged=True).order_by().values_list(group_by)
    for key, count in completions.annotate(Count("id")):
        counts[key].completed = count
    return counts
