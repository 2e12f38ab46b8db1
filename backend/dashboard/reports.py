"""The dashboard's two charts of reports."""

from typing import Any
from uuid import UUID

from django.db.models import QuerySet
from django.urls import reverse

from reports.models import Report, ReportType
from reports.selectors import list_submitted_reports
from reports.statistics import (
    AGE_BANDS,
    IS_OPEN,
    count_reports_by_age,
    count_reports_by_month,
    list_trend_months,
)


def build_queue_url(**query: str) -> str:
    return reverse("admin:reports_report_changelist", query=query)


def build_report_context(*, organization_id: UUID) -> dict[str, Any]:
    reports = list_submitted_reports(organization_id=organization_id)
    age_counts = count_reports_by_age(reports)
    months = list_trend_columns(reports)
    return {
        "open_count": sum(age_counts.values()),
        "open_url": build_queue_url(status="open"),
        "emergency_count": reports.filter(IS_OPEN, emergency=True).count(),
        "emergency_url": build_queue_url(status="open", emergency__exact="1"),
        "unanswered_count": reports.filter(IS_OPEN, has_unanswered_reply=True).count(),
        "unanswered_url": build_queue_url(status="open", has_unanswered_reply__exact="1"),
        "bands": [
            {"label": band.label, "count": age_counts[key], "url": build_queue_url(age=key)}
            for key, band in AGE_BANDS.items()
        ],
        "max_band_count": max(1, *age_counts.values()),
        "months": months,
        "max_month_count": max(month["count"] for month in months),
        "types": ReportType.choices,
    }


def list_trend_columns(reports: QuerySet[Report]) -> list[dict[str, Any]]:
    counts = count_reports_by_month(reports)
    columns = []
    for month in reversed(list_trend_months()):
        segments = [(type_, counts.get((month, type_), 0)) for type_ in ReportType]
        columns.append(
            {
                "month": month,
                "count": sum(count for _, count in segments),
                "segments": segments,
                "url": build_queue_url(month=f"{month:%Y-%m}"),
            }
        )
    return columns
