"""Counts submitted reports for the dashboard. The queue's filters use the same conditions."""

from dataclasses import dataclass
from datetime import date, timedelta

from django.db.models import Count, Q, QuerySet
from django.db.models.functions import TruncMonth
from django.utils import timezone

from reports.models import Report, ReportStatus

TREND_MONTH_COUNT = 12
IS_OPEN = ~Q(status=ReportStatus.CLOSED)


@dataclass(frozen=True)
class AgeBand:
    label: str
    min_day_count: int
    max_day_count: int | None

    def build_condition(self) -> Q:
        """Match the open reports whose age in calendar days is in the band."""
        today = timezone.now().date()
        condition = IS_OPEN & Q(received_at__date__lte=today - timedelta(self.min_day_count))
        if self.max_day_count is None:
            return condition
        return condition & Q(received_at__date__gte=today - timedelta(self.max_day_count))


AGE_BANDS = {
    "week": AgeBand("Up to 7 days", 0, 7),
    "month": AgeBand("8 to 30 days", 8, 30),
    "quarter": AgeBand("31 to 90 days", 31, 90),
    "older": AgeBand("Over 90 days", 91, None),
}


def count_reports_by_age(reports: QuerySet[Report]) -> dict[str, int]:
    return reports.aggregate(
        **{key: Count("id", filter=band.build_condition()) for key, band in AGE_BANDS.items()}
    )


def list_trend_months() -> list[date]:
    """Return the first days of the last TREND_MONTH_COUNT months, the current month first."""
    months = [timezone.now().date().replace(day=1)]
    while len(months) < TREND_MONTH_COUNT:
        months.append((months[-1] - timedelta(days=1)).replace(day=1))
    return months


def build_month_condition(month: date) -> Q:
    return Q(received_at__year=month.year, received_at__month=month.month)


def count_reports_by_month(reports: QuerySet[Report]) -> dict[tuple[date, str], int]:
    """Map (first day of the month, report type) to a count, for `list_trend_months`."""
    groups = (
        reports.filter(received_at__date__gte=list_trend_months()[-1])
        .values_list(TruncMonth("received_at"), "type")
        .annotate(Count("id"))
    )
    return {(month.date(), report_type): count for month, report_type, count in groups}
