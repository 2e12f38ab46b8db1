"""The page that previews and imports a crew list."""

from typing import Any

from django.contrib import messages
from django.http import HttpRequest, HttpResponse
from django.shortcuts import redirect
from django.template.response import TemplateResponse
from unfold.decorators import action

from accounts.admin.forms import ImportConfirmationForm, ImportUploadForm
from accounts.importing.plan import plan_import
from accounts.importing.table import MAX_BYTE_COUNT
from accounts.models import CrewImport
from accounts.services.imports import apply_import, stage_import
from core.admin import ScopedModelAdmin, get_staff_user
from core.errors import ApplicationError

MAX_PREVIEW_ROW_COUNT = 200


class UserImportAdmin(ScopedModelAdmin):
    actions_list = ["import_crew"]

    def has_import_permission(self, request: HttpRequest) -> bool:
        return self.has_add_permission(request) and self.has_change_permission(request)

    @action(description="Import from CSV", icon="upload", url_path="import", permissions=["import"])
    def import_crew(self, request: HttpRequest) -> HttpResponse:
        if "import_id" in request.POST:
            return self.confirm_import(request)
        form = ImportUploadForm(request.POST or None, request.FILES or None)
        context = self.admin_site.each_context(request) | {
            "title": "Import crew",
            "form": form,
            **(self.preview_import(request, form.cleaned_data["file"]) if form.is_valid() else {}),
        }
        return TemplateResponse(request, "accounts/console/import.html", context)

    def preview_import(self, request: HttpRequest, file: Any) -> dict[str, Any]:
        actor, content = get_staff_user(request), file.read(MAX_BYTE_COUNT + 1)
        plan = plan_import(content=content, actor=actor)
        context = {"plan": plan, "file_name": file.name, "row_limit": MAX_PREVIEW_ROW_COUNT}
        if plan.changes and not plan.problems:
            context["crew_import"] = stage_import(content=content, file_name=file.name, actor=actor)
        return context

    def confirm_import(self, request: HttpRequest) -> HttpResponse:
        form = ImportConfirmationForm(request.POST)
        imports = CrewImport.objects.filter(uploaded_by=get_staff_user(request))
        crew_import = (
            imports.filter(pk=form.cleaned_data["import_id"]).first() if form.is_valid() else None
        )
        if crew_import is None:
            messages.warning(request, "That file was already imported, or replaced by a later one.")
            return redirect("admin:accounts_user_changelist")
        try:
            plan = apply_import(crew_import=crew_import)
        except ApplicationError as error:
            messages.error(request, error.message)
            return redirect(request.path)
        messages.success(request, f"Imported {crew_import.file_name}: {plan.summarize()}.")
        return redirect("admin:accounts_user_changelist")
