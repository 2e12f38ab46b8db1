"""The report queue's filters. None is finer than a day: see docs/security.md."""

from datetime import date
from typing import Any

from django.contrib import admin
from django.contrib.admin.options import IncorrectLookupParameters
from django.db.models import QuerySet
from django.http import HttpRequest
from django.utils.formats import date_format

from reports.models import Report, ReportStatus
from reports.statistics import AGE_BANDS, IS_OPEN, build_month_condition, list_trend_months


class StatusFilter(admin.SimpleListFilter):
    title = "status"
    parameter_name = "status"

    def lookups(self, request: HttpRequest, model_admin: Any) -> list[tuple[str, str]]:
        statuses = [status for status in ReportStatus if status != ReportStatus.DRAFT]
        return [("open", "Open"), *((status.value, status.label) for status in statuses)]

    def queryset(self, request: HttpRequest, queryset: QuerySet[Report]) -> QuerySet[Report]:
        if self.value() == "open":
            return queryset.filter(IS_OPEN)
        return queryset.filter(status=self.value()) if self.value() else queryset


class AgeFilter(admin.SimpleListFilter):
    title = "time open"
    parameter_name = "age"

    def lookups(self, request: HttpRequest, model_admin: Any) -> list[tuple[str, str]]:
        return [(key, band.label) for key, band in AGE_BANDS.items()]

    def queryset(self, request: HttpRequest, queryset: QuerySet[Report]) -> QuerySet[Report]:
        band = AGE_BANDS.get(self.value() or "")
        return queryset.filter(band.build_condition()) if band else queryset


class MonthFilter(admin.SimpleListFilter):
    title = "month received"
    parameter_name = "month"

    def lookups(self, request: HttpRequest, model_admin: Any) -> list[tuple[str, str]]:
        return [(f"{month:%Y-%m}", date_format(month, "F Y")) for month in list_trend_months()]

    def queryset(self, request: HttpRequest, queryset: QuerySet[Report]) -> QuerySet[Report]:
        if self.value() is None:
            return queryset
        try:
            month = date.fromisoformat(f"{self.value()}-01")
        except ValueError as error:
            raise IncorrectLookupParameters(error) from error
        return queryset.filter(build_month_condition(month))
