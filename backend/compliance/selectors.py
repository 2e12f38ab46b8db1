"""Reads the compliance record, as it is now or as it was at a past instant."""

from datetime import datetime
from typing import Any
from uuid import UUID

from django.db.models import Exists, OuterRef, Q, QuerySet, Subquery

from accounts.models import User
from compliance.models import ACKNOWLEDGEABLE_TYPES, Acknowledgement, AssignmentEvent, TargetType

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


def list_current_assignments() -> QuerySet[AssignmentEvent]:
    later_events = AssignmentEvent.objects.filter(SAME_USER_AND_TARGET, id__gt=OuterRef("id"))
    return AssignmentEvent.objects.filter(~Exists(later_events), is_assigned=True)


def annotate_compliance(
    events: QuerySet[AssignmentEvent], *, as_of: datetime | None = None
) -> QuerySet[Any]:
    """Reduce `events` to one row for each user and target that is assigned or acknowledged.

    A row's `recorded_at` is when it was assigned. Its `acked_at` and `synced_at` are null unless
    it `is_acknowledged`. With `as_of`, an acknowledgement counts from its device time, or from its
    receipt if the device's clock was ahead.
    """
    later_events = AssignmentEvent.objects.filter(SAME_USER_AND_TARGET, id__gt=OuterRef("id"))
    acknowledgements = Acknowledgement.objects.filter(SAME_USER_AND_TARGET)
    if as_of is not None:
        events = events.filter(recorded_at__lte=as_of)
        later_events = later_events.filter(recorded_at__lte=as_of)
        acknowledgements = acknowledgements.filter(Q(acked_at__lte=as_of) | Q(synced_at__lte=as_of))
    return events.filter(
        ~Exists(later_events.filter(is_assigned=True)),
        ~Exists(later_events) | Exists(acknowledgements),
        is_assigned=True,
    ).annotate(
        is_acknowledged=Exists(acknowledgements),
        acked_at=Subquery(acknowledgements.values("acked_at")),
        synced_at=Subquery(acknowledgements.values("synced_at")),
    )
