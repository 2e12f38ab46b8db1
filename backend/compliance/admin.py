"""The console's read-only list of who has and has not acknowledged their assigned content."""

from datetime import datetime
from typing import Any

from django.contrib import admin
from django.db.models import QuerySet
from django.http import HttpRequest
from unfold.decorators import display

from compliance.models import AssignmentEvent, TargetType
from compliance.selectors import annotate_compliance
from core.admin.records import RecordAdmin

STATUS_VARIANTS = {"Acknowledged": "success", "Completed": "success", "Outstanding": "warning"}


class StatusFilter(admin.SimpleListFilter):
    title = "status"
    parameter_name = "status"

    def lookups(self, request: HttpRequest, model_admin: Any) -> list[tuple[str, str]]:
        return [("outstanding", "Outstanding"), ("acknowledged", "Acknowledged or completed")]

    def queryset(self, request: HttpRequest, queryset: QuerySet[Any]) -> QuerySet[Any]:
        if self.value() is None:
            return queryset
        return queryset.filter(is_acknowledged=self.value() == "acknowledged")


@admin.register(AssignmentEvent)
class AssignmentAdmin(RecordAdmin):
    navigation_section = "Compliance"
    navigation_icon = "fact_check"

    list_display = [
        "get_user_name",
        "target_title",
        "describe_status",
        "get_assigned_at",
        "get_acked_at",
        "get_synced_at",
    ]
    list_filter = [StatusFilter, "target_type", "user__crew_role"]
    list_select_related = ["user"]
    allowed_lookups = ("target_id",)
    search_fields = ["user__name", "user__username", "target_title"]
    ordering = ["-id"]

    def get_queryset(self, request: HttpRequest) -> QuerySet[Any]:
        return annotate_compliance(super().get_queryset(request))

    @display(description="Crew member", ordering="user__name")
    def get_user_name(self, row: Any) -> str:
        return f"{row.user.name} ({row.user.get_crew_role_display()})"

    @display(description="Status", label=STATUS_VARIANTS)
    def describe_status(self, row: Any) -> str:
        if not row.acked_at:
            return "Outstanding"
        return "Completed" if row.target_type == TargetType.COURSE else "Acknowledged"

    @display(description="Assigned", ordering="recorded_at")
    def get_assigned_at(self, row: Any) -> datetime:
        return row.recorded_at

    @display(description="Time on device", ordering="acked_at")
    def get_acked_at(self, row: Any) -> datetime | None:
        return row.acked_at

    @display(description="Received", ordering="synced_at")
    def get_synced_at(self, row: Any) -> datetime | None:
        return row.synced_at
