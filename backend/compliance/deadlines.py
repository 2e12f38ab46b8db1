"""When an assignment is due. It is overdue from 00:00 UTC on the next day."""

from datetime import datetime, timedelta

from django.db.models import Case, DateField, Expression, F, OuterRef, Subquery, When
from django.db.models.functions import Cast, Greatest

from bulletins.models import Bulletin, Level
from compliance.models import TargetType
from documents.models import Revision
from training.models import Edition

ACKNOWLEDGEMENT_PERIOD = timedelta(days=7)
CRITICAL_ACKNOWLEDGEMENT_PERIOD = timedelta(days=1)


def build_due_date(as_of: datetime) -> Expression:
    """Return an AssignmentEvent's due date, as it stood at `as_of`."""
    effective_dates = Revision.objects.filter(id=OuterRef("target_id")).values("effective_date")
    editions = Edition.objects.filter(course=OuterRef("target_id"), published_at__lte=as_of)
    critical_bulletins = Bulletin.objects.filter(level=Level.CRITICAL).values("id")
    period_end = Cast(F("recorded_at") + ACKNOWLEDGEMENT_PERIOD, DateField())
    return Case(
        When(
            target_type=TargetType.COURSE,
            then=Subquery(editions.order_by("-number").values("due_date")[:1]),
        ),
        When(
            target_type=TargetType.REVISION,
            then=Greatest(Subquery(effective_dates.order_by()), period_end),
        ),
        When(
            target_id__in=critical_bulletins,
            then=Cast(F("recorded_at") + CRITICAL_ACKNOWLEDGEMENT_PERIOD, DateField()),
        ),
        default=period_end,
        output_field=DateField(),
    )
