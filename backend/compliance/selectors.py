"""Reads the compliance record, as it is now or as it was at a past instant."""

from datetime import datetime
from typing import Any
from uuid import UUID

from django.contrib.postgres.expressions import ArraySubquery
from django.db.models import Exists, F, Lookup, OuterRef, Q, QuerySet, Subquery
from django.utils import timezone

from accounts.models import User
from compliance.deadlines import build_due_date
from compliance.items import list_items
from compliance.models import ACKNOWLEDGEABLE_TYPES, Acknowledgement, AssignmentEvent, TargetType
from documents.selectors import list_superseded_revisions

SAME_USER_AND_TARGET = Q(
    user=OuterRef("user"), target_type=OuterRef("target_type"), target_id=OuterRef("target_id")
)


def list_acknowledgements(*, user: User) -> QuerySet[Acknowledgement]:
    entries = Acknowledgement.objects.filter(user=user, target_type__in=ACKNOWLEDGEABLE_TYPES)
    return entries.order_by("synced_at", "id")


def list_course_completions() -> QuerySet[Acknowledgement]:
    return Acknowledgement.objects.filter(target_type=TargetType.COURSE)


def was_ever_assigned(*, user: User, target_id: UUID) -> bool:
    return AssignmentEvent.objects.filter(user=user, target_id=target_id).exists()


def precedes_assignment(*, user: User, target_id: UUID, instant: datetime) -> bool:
    events = AssignmentEvent.objects.filter(user=user, target_id=target_id)
    return not events.filter(recorded_at__lte=instant).exists()


def list_current_assignments() -> QuerySet[AssignmentEvent]:
    later_events = AssignmentEvent.objects.filter(SAME_USER_AND_TARGET, id__gt=OuterRef("id"))
    return AssignmentEvent.objects.filter(~Exists(later_events), is_assigned=True)


def list_later_events(as_of: datetime) -> QuerySet[AssignmentEvent]:
    return AssignmentEvent.objects.filter(
        SAME_USER_AND_TARGET, id__gt=OuterRef("id"), recorded_at__lte=as_of
    )


def list_counted_acknowledgements(as_of: datetime) -> QuerySet[Acknowledgement]:
    """An acknowledgement counts from its device time, or its receipt if that clock was wrong."""
    return Acknowledgement.objects.filter(
        Q(acked_at__lte=as_of, is_backdated=False) | Q(synced_at__lte=as_of)
    )


class EqualsAny(Lookup[Any]):
    def as_sql(self, compiler: Any, connection: Any) -> tuple[str, list[Any]]:
        value_sql, value_parameters = compiler.compile(self.lhs)
        array_sql, array_parameters = compiler.compile(self.rhs)
        return f"{value_sql} = ANY({array_sql})", [*value_parameters, *array_parameters]


def annotate_compliance(
    events: QuerySet[AssignmentEvent], *, as_of: datetime | None = None, **lookups: Any
) -> QuerySet[Any]:
    """Reduce `events` to one row for each user and target that is assigned or acknowledged.

    A row's `recorded_at` is when it was assigned. Its `acked_at`, `synced_at` and `content_hash`
    are null unless it `is_acknowledged`. `as_of` defaults to now. `lookups` on `user_id` or
    `target_id` limit the rows that are read from both tables.

    Select the other rows with `is_incomplete=True`, and give `events` no join. PostgreSQL expects
    an anti-join with the acknowledgements to return one row, and plans any further join
    quadratically. An array subquery is planned on its own, which prevents that.
    """
    as_of = as_of or timezone.now()
    events = events.filter(**lookups)
    acknowledgements = (
        list_counted_acknowledgements(as_of)
        .filter(user=OuterRef("user"), target_id=OuterRef("target_id"))
        .filter(**lookups)
    )
    incomplete_ids = ArraySubquery(events.filter(~Exists(acknowledgements)).values("id"))
    later_events = list_later_events(as_of)
    is_in_effect = ~Exists(later_events.filter(is_assigned=False))
    is_latest_assignment = ~Exists(later_events.filter(is_assigned=True))
    superseded_ids = list_superseded_revisions(as_of=as_of).values("id")
    return (
        events.filter(
            is_in_effect | (is_latest_assignment & Exists(acknowledgements)),
            is_assigned=True,
            recorded_at__lte=as_of,
        )
        .alias(
            is_acknowledged=Exists(acknowledgements),
            is_incomplete=EqualsAny(F("id"), incomplete_ids),
        )
        .annotate(
            acked_at=Subquery(acknowledgements.values("acked_at")),
            synced_at=Subquery(acknowledgements.values("synced_at")),
            content_hash=Subquery(acknowledgements.values("content_hash")),
            due_date=build_due_date(as_of),
            is_superseded=Q(target_id__in=superseded_ids),
        )
        .annotate(is_late=Q(due_date__lt=as_of.date()))
    )


def list_organization_rows(
    *, organization_id: UUID, as_of: datetime | None = None, **lookups: Any
) -> QuerySet[Any]:
    """Return the organization's rows of `annotate_compliance` that match `lookups`."""
    item_ids = [item.id for item in list_items(organization_id=organization_id)]
    events = AssignmentEvent.objects.filter(target_id__in=item_ids)
    return annotate_compliance(events, as_of=as_of, **lookups)
