"""The safety officer's queue, and one page a report.

No column, filter, search field or ordering may involve the reporter or their crew role: see
docs/security.md. The admin's own change form is never used, so it writes no LogEntry.
"""

from typing import Any
from uuid import UUID

from django import forms
from django.contrib import admin, messages
from django.core.exceptions import BadRequest, PermissionDenied
from django.db.models import F, QuerySet
from django.http import HttpRequest, HttpResponse, StreamingHttpResponse
from django.shortcuts import redirect
from django.template.loader import render_to_string
from django.template.response import TemplateResponse
from unfold.decorators import display

from accounts.models import User
from core.admin import get_staff_user
from core.admin.exports import ExportAdmin
from core.admin.urls import get_change_url
from core.errors import ApplicationError
from core.exports import Rows
from core.files import stream_stored_file
from reports.admin import export, presentation
from reports.admin.filters import AgeFilter, MonthFilter, StatusFilter
from reports.admin.forms import REVIEW_FORMS, RevealForm, build_unbound_forms
from reports.models import Report, ReportStatus
from reports.risk import get_tolerability
from reports.selectors import get_photo_or_404, is_identity_custodian, list_submitted_reports
from reports.services.review import reveal_reporter


@admin.register(Report)
class ReportAdmin(ExportAdmin):
    navigation_section = "Safety"
    navigation_icon = "flag"

    list_display = [
        "format_summary",
        "format_status",
        "describe_reporter",
        "describe_age",
        "describe_category",
        "describe_risk",
    ]
    list_filter = [
        StatusFilter,
        "type",
        "emergency",
        "has_unanswered_reply",
        "category",
        AgeFilter,
        MonthFilter,
    ]
    search_fields = ["reference", "location", "narrative", "trip_number"]
    search_help_text = "Reference, place, trip or text"
    empty_list_text = "A report appears here when crew submit it. Drafts stay with their authors."
    list_before_template = "reports/console/export_bar.html"

    export_title = "Safety reports"
    export_header = export.HEADER

    class Media:
        css = {"all": ["reports/reports.css"]}

    def get_queryset(self, request: HttpRequest) -> QuerySet[Report]:
        reports = list_submitted_reports(organization_id=get_staff_user(request).organization_id)
        return reports.select_related("reporter").order_by("reference")

    def get_ordering(self, request: HttpRequest) -> list[Any]:
        """List open emergencies, then open reports from the oldest, then the latest closed.

        The order within a day is that of `get_queryset`. The order of arrival would place a
        confidential report between named ones, whose times are shown.
        """
        return [F("closed_at").desc(nulls_first=True), "-emergency", "received_at__date"]

    def iterate_export_rows(self, queryset: QuerySet[Report]) -> Rows:
        return export.iterate_rows(queryset)

    def has_add_permission(self, request: HttpRequest) -> bool:
        return False

    def has_change_permission(self, request: HttpRequest, obj: Report | None = None) -> bool:
        return False

    def has_delete_permission(self, request: HttpRequest, obj: Report | None = None) -> bool:
        return False

    def has_review_permission(self, request: HttpRequest) -> bool:
        return request.user.has_perm("reports.review_report")

    @display(description="Report")
    def format_summary(self, report: Report) -> str:
        return render_to_string("reports/console/queue_summary.html", {"report": report})

    @display(description="Status")
    def format_status(self, report: Report) -> str:
        return render_to_string("reports/console/status_labels.html", {"report": report})

    @display(description="Reporter")
    def describe_reporter(self, report: Report) -> str:
        return presentation.describe_reporter(report)

    @display(description="Age", ordering="-received_at__date")
    def describe_age(self, report: Report) -> str:
        return presentation.describe_age(report)

    @display(description="Category", ordering="category")
    def describe_category(self, report: Report) -> str:
        return report.get_category_display() or self.get_empty_value_display()

    @display(description="Risk", label=presentation.TOLERABILITY_VARIANTS)
    def describe_risk(self, report: Report) -> tuple[str, str] | None:
        if not report.risk_rating:
            return None
        return get_tolerability(report.risk_rating), report.get_risk_rating_display()

    def list_object_views(self) -> list[tuple[str, Any, str]]:
        return [("photos/<uuid:key>/", self.stream_photo, "photo")]

    def stream_photo(
        self, request: HttpRequest, object_id: UUID, key: UUID
    ) -> StreamingHttpResponse:
        self.require_view_permission(request)
        photo = get_photo_or_404(reports=self.get_queryset(request), report_id=object_id, key=key)
        return stream_stored_file(photo.file_name, content_type="image/jpeg")

    def change_view(
        self, request: HttpRequest, object_id: str, form_url: str = "", extra_context: Any = None
    ) -> HttpResponse:
        report = self.get_viewable_object(request, object_id)
        if request.method != "POST":
            return self.render_report(request, report)
        action = request.POST.get("action", "")
        if action == "reveal":
            return self.handle_reveal(request, report)
        if action in REVIEW_FORMS:
            return self.handle_review_action(request, report, action)
        raise BadRequest(f"action must be reveal or one of {list(REVIEW_FORMS)}.")

    def handle_review_action(
        self, request: HttpRequest, report: Report, action: str
    ) -> HttpResponse:
        if not self.has_review_permission(request):
            raise PermissionDenied
        form = REVIEW_FORMS[action](request.POST)
        if form.is_valid():
            try:
                form.apply(report=report, officer=get_staff_user(request))
            except ApplicationError as error:
                messages.error(request, error.message)
                report.refresh_from_db()
            else:
                messages.success(request, form.success_message)
                return redirect(get_change_url(report))
        return self.render_report(request, report, bound_forms={action: form})

    def handle_reveal(self, request: HttpRequest, report: Report) -> HttpResponse:
        """Show the name in this response only. A flash message would store it in a cookie."""
        form = RevealForm(request.POST)
        if not form.is_valid():
            return self.render_report(request, report, bound_forms={"reveal": form})
        try:
            reporter = reveal_reporter(
                report=report, custodian=get_staff_user(request), **form.cleaned_data
            )
        except ApplicationError as error:
            messages.error(request, error.message)
            return redirect(get_change_url(report))
        return self.render_report(request, report, revealed_reporter=reporter)

    def render_report(
        self,
        request: HttpRequest,
        report: Report,
        *,
        bound_forms: dict[str, forms.Form] | None = None,
        revealed_reporter: User | None = None,
    ) -> HttpResponse:
        is_open = report.status != ReportStatus.CLOSED
        context = self.admin_site.each_context(request) | {
            "title": f"Report {report.reference}",
            "opts": self.opts,
            "original": report,
            "report": report,
            "facts": presentation.list_facts(report),
            "reporter_label": "Reporter" if report.is_confidential else report.reporter.name,
            "reporter_time_format": presentation.get_reporter_time_format(report),
            "thread": list(report.messages.select_related("officer")),
            "risk_matrix": presentation.build_risk_matrix(),
            "forms": build_unbound_forms(report) | (bound_forms or {}),
            "can_review": is_open and self.has_review_permission(request),
            "can_reveal": is_identity_custodian(user=get_staff_user(request)),
            "revealed_reporter": revealed_reporter,
        }
        return TemplateResponse(request, "reports/console/report.html", context)
