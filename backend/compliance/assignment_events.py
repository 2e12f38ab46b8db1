"""Appends the assignment events that bring the record up to date."""

from collections import defaultdict
from collections.abc import Mapping
from uuid import UUID

from django.contrib.postgres.aggregates import ArrayAgg
from django.db.models import QuerySet
from django.utils import timezone

from compliance.models import AssignmentEvent
from compliance.targets import Target
from core.bulk import copy_rows

TARGET_COLUMNS = ("target_type", "target_id", "target_title")


def append_difference(
    *, current: QuerySet[AssignmentEvent], expected: Mapping[Target, set[UUID]]
) -> None:
    """Append the events that turn `current` into `expected`, the user ids for each target."""
    groups = list(current.values_list(*TARGET_COLUMNS).annotate(user_ids=ArrayAgg("user")))
    current_by_target_id: dict[UUID, set[UUID]] = defaultdict(set)
    expected_by_target_id = {target.id: user_ids for target, user_ids in expected.items()}
    removals = []
    for target_type, target_id, title, user_ids in groups:
        current_by_target_id[target_id].update(user_ids)
        removed_ids = set(user_ids) - expected_by_target_id.get(target_id, set())
        removals.append(((target_type, target_id, title, False), removed_ids))
    additions = [
        ((target.type.value, target.id, target.title, True), ids - current_by_target_id[target.id])
        for target, ids in expected.items()
        if not target.is_superseded
    ]
    now = timezone.now()
    copy_rows(
        AssignmentEvent,
        [*TARGET_COLUMNS, "is_assigned", "recorded_at", "user_id"],
        ((*values, now, user_id) for values, ids in additions + removals for user_id in ids),
    )
