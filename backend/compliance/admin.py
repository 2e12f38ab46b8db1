"""The console's compliance record: two overviews, and the read-only list of assignments."""

from collections.abc import Callable
from datetime import date, datetime
from typing import Any

from django.contrib import admin, messages
from django.core.exceptions import BadRequest, ValidationError
from django.core.paginator import Paginator
from django.db.models import QuerySet
from django.http import HttpRequest, HttpResponse
from django.shortcuts import redirect
from django.template.defaultfilters import pluralize
from django.template.response import TemplateResponse
from django.urls import URLPattern, path
from django.utils.html import format_html
from unfold.decorators import action, display

from compliance.console import export, overviews
from compliance.console.filters import DateFilter, GroupFilter, StatusFilter, TypeFilter
from compliance.console.selection import build_record_url, list_rows, parse_day, parse_selection
from compliance.models import AssignmentEvent
from compliance.reminders import send_requested_reminders
from compliance.statuses import describe_status
from core.admin import get_staff_user
from core.admin.dialogs import redirect_from_dialog
from core.admin.exports import ExportAdmin
from core.admin.records import RecordAdmin
from core.exports import Rows

STATUS_VARIANTS = {
    "Acknowledged": "success",
    "Completed": "success",
    "Outstanding": "warning",
    "Overdue": "danger",
}


def is_single_subject(request: HttpRequest) -> bool:
    """Tell whether the list is of one item or one person, and so is quick to count and sort."""
    return "target_id" in request.GET or "user_id" in request.GET


def drop_invalid_date(request: HttpRequest, error: ValidationError) -> HttpResponse:
    messages.error(request, f"{error.messages[0]} This is the record as it is now.")
    query = request.GET.copy()
    del query["as_of"]
    return redirect(f"{request.path}?{query.urlencode()}")


@admin.register(AssignmentEvent)
class AssignmentAdmin(ExportAdmin, RecordAdmin):
    navigation_section = "Compliance"
    navigation_title = "Compliance record"
    navigation_icon = "fact_check"
    navigation_view = "items"

    list_filter = [StatusFilter, TypeFilter, "user__crew_role", GroupFilter, DateFilter]
    list_select_related = ["user"]
    list_before_template = "compliance/list_header.html"
    allowed_lookups = ("target_id", "user_id")
    search_fields = ["user__name", "user__username"]
    search_help_text = "Name or username"
    empty_list_text = "Publishing a revision, bulletin or course assigns it to its audience."
    show_facets = admin.ShowFacets.NEVER

    export_title = "Compliance record"
    export_header = export.HEADER

    class Media:
        css = {"all": ["compliance/record.css"]}

    def get_queryset(self, request: HttpRequest) -> QuerySet[Any]:
        return list_rows(request, **parse_selection(request).lookups)

    def get_ordering(self, request: HttpRequest) -> list[str]:
        return ["user__name"] if "target_id" in request.GET else ["-id"]

    def get_list_display(self, request: HttpRequest) -> list[Any]:
        return [
            *([] if "user_id" in request.GET else ["format_user"]),
            *([] if "target_id" in request.GET else ["format_target"]),
            *("describe_status", "get_assigned_at", "get_due_date"),
            *("get_acked_at", "get_synced_at"),
        ]

    def get_sortable_by(self, request: HttpRequest) -> list[Any]:
        return self.get_list_display(request) if is_single_subject(request) else []

    def get_paginator(self, request: HttpRequest, *args: Any, **kwargs: Any) -> Any:
        paginator_class = Paginator if is_single_subject(request) else self.paginator
        return paginator_class(*args, **kwargs)

    @display(description="Crew member", ordering="user__name")
    def format_user(self, row: Any) -> str:
        return format_html(
            '<span class="record-name">{}</span><span class="record-detail">{} · {}</span>',
            row.user.name,
            row.user.get_crew_role_display(),
            row.user.username,
        )

    @display(description="Item", ordering="target_title")
    def format_target(self, row: Any) -> str:
        return format_html(
            '<span class="record-name">{}</span><span class="record-detail">{}</span>',
            row.target_title,
            row.get_target_type_display(),
        )

    @display(description="Status", label=STATUS_VARIANTS)
    def describe_status(self, row: Any) -> str:
        return describe_status(row)

    @display(description="Assigned", ordering="recorded_at")
    def get_assigned_at(self, row: Any) -> datetime:
        return row.recorded_at

    @display(description="Due", ordering="due_date")
    def get_due_date(self, row: Any) -> date:
        return row.due_date

    @display(description="Done on device", ordering="acked_at")
    def get_acked_at(self, row: Any) -> datetime | None:
        return row.acked_at

    @display(description="Received", ordering="synced_at")
    def get_synced_at(self, row: Any) -> datetime | None:
        return row.synced_at

    def iterate_export_rows(self, queryset: QuerySet[Any]) -> Rows:
        return export.iterate_rows(queryset)

    def describe_export(self, request: HttpRequest) -> str:
        return parse_selection(request).describe()

    def get_urls(self) -> list[URLPattern]:
        views = {"items": self.show_items, "people": self.show_people, "remind": self.remind}
        patterns = [
            path(
                f"{name}/",
                self.admin_site.admin_view(view),
                name=f"compliance_assignmentevent_{name}",
            )
            for name, view in views.items()
        ]
        return [*patterns, *super().get_urls()]

    def changelist_view(self, request: HttpRequest, extra_context: Any = None) -> HttpResponse:
        self.require_view_permission(request)
        try:
            selection = parse_selection(request)
        except ValidationError as error:
            return drop_invalid_date(request, error)
        context = {
            "title": selection.subject or "Compliance record",
            "day": selection.day,
            "selection": selection,
            "figures": overviews.list_selection_figures(request, selection),
        }
        return super().changelist_view(request, context)

    def show_items(self, request: HttpRequest) -> HttpResponse:
        return self.render_overview(request, "items.html", overviews.build_item_context)

    def show_people(self, request: HttpRequest) -> HttpResponse:
        return self.render_overview(request, "people.html", overviews.build_person_context)

    def render_overview(
        self,
        request: HttpRequest,
        template_name: str,
        build_context: Callable[[HttpRequest], dict[str, Any]],
    ) -> HttpResponse:
        self.require_view_permission(request)
        try:
            day = parse_day(request)
        except ValidationError as error:
            return drop_invalid_date(request, error)
        context = self.admin_site.each_context(request) | build_context(request)
        context |= {"title": "Compliance record", "day": day, "media": self.media}
        return TemplateResponse(request, f"compliance/{template_name}", context)

    @action(
        permissions=["view"],
        dialog={
            "title": "Send reminders?",
            "description": "Everyone in this list who has something outstanding gets one e-mail "
            "that names it. Nobody is reminded of the same item twice in a day.",
            "form_submit_text": "Send now",
        },
    )
    def remind(self, request: HttpRequest, form: Any) -> HttpResponse:
        if request.GET.get("as_of"):
            raise BadRequest("as_of must be empty: a reminder is about the present.")
        user_count = send_requested_reminders(
            rows=self.get_listed_queryset(request),
            actor=get_staff_user(request),
            selection=parse_selection(request).describe(),
        )
        if user_count:
            noun = pluralize(user_count, "person,people")
            messages.success(request, f"A reminder is on its way to {user_count:,} {noun}.")
        else:
            messages.info(request, "Nobody in this list needs a reminder today.")
        return redirect_from_dialog(f"{build_record_url()}?{request.GET.urlencode()}")
