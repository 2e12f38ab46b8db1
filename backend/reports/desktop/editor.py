"""The desktop page that edits and submits one draft, through the services that the API uses."""

from datetime import datetime
from typing import Any
from uuid import UUID, uuid4

from django.contrib import messages
from django.core.exceptions import ValidationError
from django.http import HttpRequest, HttpResponse, JsonResponse
from django.shortcuts import redirect, render
from django.utils import timezone
from django.views.generic import TemplateView

from accounts.pages.base import ConsoleThemeMixin
from core.errors import ApplicationError
from reports.desktop.forms import DraftForm
from reports.desktop.views import CrewView
from reports.errors import CONFLICT_MESSAGES, ReportConflictError
from reports.models import Report, ReportType, UpdateSource
from reports.selectors import list_own_reports
from reports.services.attachments import MAX_PHOTO_COUNT, add_attachment, remove_attachment
from reports.services.drafts import save_report


class DraftEditorView(CrewView, ConsoleThemeMixin, TemplateView):
    template_name = "reports/desktop/editor.html"

    def setup(self, request: HttpRequest, *args: Any, **kwargs: Any) -> None:
        super().setup(request, *args, **kwargs)
        self.report_id: UUID = kwargs["report_id"]

    def get(self, request: HttpRequest, *args: Any, **kwargs: Any) -> HttpResponse:
        report = self.find_report()
        if report is None:
            initial = {
                "type": request.GET.get("type", ReportType.SAFETY),
                "event_at": timezone.now(),
                "crew_role": self.user.crew_role,
            }
            return self.render_form(DraftForm(initial=initial), base_version=0)
        if report.is_editable:
            form = DraftForm(initial=report.get_content())
            return self.render_form(form, base_version=report.version)
        code = "report_deleted" if report.is_deleted else "report_submitted"
        messages.info(request, CONFLICT_MESSAGES[code])
        return redirect("drafts:list")

    def post(self, request: HttpRequest, report_id: UUID) -> HttpResponse:
        """Save the text first, so that a refused photo or submission loses none of it."""
        action = request.POST.get("action")
        if action == "discard":
            return redirect("drafts:edit", report_id)
        form = DraftForm(request.POST)
        if action == "autosave":
            return self.autosave_content(form)
        if not form.is_valid():
            base_version = form.cleaned_data.get("base_version", 0)
            return self.render_form(form, base_version=base_version, is_unsaved=True)
        if action == "copy":
            self.report_id = form.derive_id("copy")
        try:
            version = self.save_content(form)
            has_photo_error = not self.update_photos(form)
            if action == "submit" and not has_photo_error:
                return self.submit_draft(form, base_version=version)
        except ReportConflictError as conflict:
            return self.render_conflict(form, conflict)
        messages.success(request, "Your draft is saved. It is not submitted yet.")
        return redirect("drafts:edit", self.report_id)

    def autosave_content(self, form: DraftForm) -> HttpResponse:
        """Answer autosave.js. A refusal has no body: "Save draft" meets it again and shows it."""
        if not form.is_valid():
            return HttpResponse(status=400)
        try:
            return JsonResponse({"version": self.save_content(form)})
        except ReportConflictError:
            return HttpResponse(status=409)

    def handle_missing_session(self) -> HttpResponse:
        """Show the narrative of a refused save, which a redirect to sign-in would discard."""
        narrative = self.request.POST.get("narrative")
        if not narrative:
            return super().handle_missing_session()
        context = self.get_context_data(title="You were signed out", narrative=narrative)
        return render(self.request, "reports/desktop/signed_out.html", context, status=403)

    def find_report(self) -> Report | None:
        return list_own_reports(user=self.user).filter(pk=self.report_id).first()

    def save_content(self, form: DraftForm) -> int:
        """Return the version that holds the form's content."""
        report = self.find_report()
        # A new version with the same content would cause a needless conflict in the app.
        if report and report.is_editable and not form.compare_with(report):
            return report.version
        _, saved_version = self.send_mutation(form, base_version=form.cleaned_data["base_version"])
        return saved_version

    def send_mutation(
        self, form: DraftForm, *, base_version: int, submitted_at: datetime | None = None
    ) -> tuple[Report, int]:
        content = form.get_content()
        return save_report(
            user=self.user,
            report_id=self.report_id,
            mutation_id=form.derive_id(base_version, content, submitted_at is not None),
            base_version=base_version,
            content=content,
            source=UpdateSource.CONSOLE,
            submitted_at=submitted_at,
        )

    def update_photos(self, form: DraftForm) -> bool:
        """Return whether every change was applied. Each refusal becomes a flash message."""
        if removed_key := form.cleaned_data["removed_photo_key"]:
            remove_attachment(user=self.user, report_id=self.report_id, key=removed_key)
        is_complete = True
        for index, upload in enumerate(self.request.FILES.getlist("photos")):
            key = form.derive_id(index, upload.name, upload.size)
            try:
                add_attachment(user=self.user, report_id=self.report_id, key=key, upload=upload)
            except ApplicationError as error:
                messages.error(self.request, f"{upload.name} was not added. {error.message}")
                is_complete = False
        return is_complete

    def submit_draft(self, form: DraftForm, *, base_version: int) -> HttpResponse:
        try:
            report, _ = self.send_mutation(
                form, base_version=base_version, submitted_at=timezone.now()
            )
        except ValidationError as error:
            form.add_error(None, error)
            messages.error(self.request, f"Saved, but not submitted. {form.summarize_errors()}")
            return self.render_form(form, base_version=base_version)
        return self.confirm_submission(report)

    def confirm_submission(self, report: Report) -> HttpResponse:
        messages.success(
            self.request, f"Report {report.reference} is submitted. Follow it in the app."
        )
        return redirect("drafts:list")

    def render_conflict(self, form: DraftForm, conflict: ReportConflictError) -> HttpResponse:
        """Keep the typed text on the page. Saving it again is the choice "Keep mine"."""
        report = conflict.report
        if report.reference and not form.compare_with(report) and not self.request.FILES:
            return self.confirm_submission(report)
        if report.is_editable:
            # A browser cannot show chosen files again, and photos do not depend on the version.
            self.update_photos(form)
        return self.render_form(
            form,
            base_version=report.version,
            is_unsaved=True,
            conflict=conflict,
            differences=form.compare_with(report),
        )

    def render_form(self, form: DraftForm, *, base_version: int, **context: Any) -> HttpResponse:
        report = self.find_report()
        context |= {
            "title": "Edit draft" if report else "New report",
            "form": form,
            "form_id": uuid4(),
            "base_version": base_version,
            "draft": report if report and report.is_editable else None,
            "max_photo_count": MAX_PHOTO_COUNT,
        }
        return self.render_to_response(self.get_context_data(**context))
