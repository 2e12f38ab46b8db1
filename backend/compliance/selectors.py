"""Reads the compliance record, as it is now or as it was at a past instant."""

from datetime import datetime
from typing import Any
from uuid import UUID

from django.db.models import Exists, OuterRef, Q, QuerySet, Subquery
from django.utils import timezone

from accounts.models import User
from compliance.deadlines import build_due_date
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


def list_current_assignments() -> QuerySet[AssignmentEvent]:
    later_events = AssignmentEvent.objects.filter(SAME_USER_AND_TARGET, id__gt=OuterRef("id"))
    return AssignmentEvent.objects.filter(~Exists(later_events), is_assigned=True)


def list_later_events(as_of: datetime) -> QuerySet[AssignmentEvent]:
    return AssignmentEvent.objects.filter(
        SAME_USER_AND_TARGET, id__gt=OuterRef("id"), recorded_at__lte=as_of
    )


def list_counted_acknowledgements(as_of: datetime) -> QuerySet[Acknowledgement]:
    """An acknowledgement counts from its device time, or its receipt if that clock was ahead."""
    return Acknowledgement.objects.filter(Q(acked_at__lte=as_of) | Q(synced_at__lte=as_of))


def annotate_compliance(
    events: QuerySet[AssignmentEvent], *, as_of: datetime | None = None
) -> QuerySet[Any]:
    """Reduce `events` to one row for each user and target that is assigned or acknowledged.

    A row's `recorded_at` is when it was assigned. Its `acked_at`, `synced_at` and `content_hash`
    are null unless it `is_acknowledged`. `as_of` defaults to now.
    """
    as_of = as_of or timezone.now()
    acknowledgements = list_counted_acknowledgements(as_of).filter(SAME_USER_AND_TARGET)
    later_events = list_later_events(as_of)
    superseded_ids = list_superseded_revisions(as_of=as_of).values("id")
    return (
        events.filter(
            ~Exists(later_events.filter(is_assigned=True)),
            # Every later event is a removal here. Saying so lets PostgreSQL read only those.
            ~Exists(later_events.filter(is_assigned=False)) | Exists(acknowledgements),
            is_assigned=True,
            recorded_at__lte=as_of,
        )
        .alias(is_acknowledged=Exists(acknowledgements))
        .annotate(
            acked_at=Subquery(acknowledgements.values("acked_at")),
            synced_at=Subquery(acknowledgements.values("synced_at")),
            content_hash=Subquery(acknowledgements.values("content_hash")),
            due_date=build_due_date(as_of),
            is_superseded=Q(target_id__in=superseded_ids),
        )
        .annotate(is_late=Q(due_date__lt=as_of.date()))
    )
