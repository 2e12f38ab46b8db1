from typing import Any

from django.contrib import admin
from django.db.models import QuerySet
from django.http import HttpRequest, HttpResponse
from django.shortcuts import redirect
from django.urls import reverse
from django.utils import timezone
from django.utils.formats import date_format
from unfold.decorators import action
from unfold.enums import ActionVariant

from core.admin import AudienceModelAdmin
from documents.admin.presentation import STATUS_VARIANTS
from documents.models import Document, Revision
from documents.selectors import find_revision_in_force, prefetch_published_revisions
from documents.services.documents import save_document


def describe_revision(revision: Revision) -> str:
    return f"Rev {revision.version} · {date_format(revision.effective_date)}"


@admin.register(Document)
class DocumentAdmin(AudienceModelAdmin):
    navigation_section = "Publishing"
    navigation_icon = "menu_book"

    list_display = (
        "title",
        "code",
        "type",
        "describe_revision_in_force",
        "describe_next_revision",
        "describe_audience",
    )
    list_filter = ("type",)
    ordering = ("title",)
    search_fields = ("title", "code")
    search_help_text = "Title or code"
    empty_list_text = "Add a manual, SOP or QRH, then upload its PDF as the first revision."
    fieldsets = (
        (None, {"fields": ("title", "code", "type")}),
        ("Audience", {"fields": [("crew_roles", "crew_groups")]}),
    )
    actions_detail = ("upload_revision",)
    change_form_outer_before_template = "admin/documents/revision_history.html"

    class Media:
        css = {"all": ["documents/revision.css"]}

    def get_queryset(self, request: HttpRequest) -> QuerySet[Document]:
        documents = super().get_queryset(request).prefetch_related("crew_groups")
        return prefetch_published_revisions(documents)

    @admin.display(description="In force")
    def describe_revision_in_force(self, document: Any) -> str | None:
        revision = find_revision_in_force(document.published_revisions)
        return describe_revision(revision) if revision else None

    @admin.display(description="Next")
    def describe_next_revision(self, document: Any) -> str | None:
        today = timezone.now().date()
        future = [entry for entry in document.published_revisions if entry.effective_date > today]
        return describe_revision(future[-1]) if future else None

    def render_change_form(
        self, request: HttpRequest, context: dict[str, Any], *args: Any, **kwargs: Any
    ) -> HttpResponse:
        document = context["original"]
        if document and request.user.has_perm("documents.view_revision"):
            context["revision_rows"] = [
                (revision, STATUS_VARIANTS[revision.status])
                for revision in document.revisions.defer("structure")
            ]
        return super().render_change_form(request, context, *args, **kwargs)

    def save_model(self, request: HttpRequest, obj: Document, form: Any, change: bool) -> None:
        save_document(document=obj, crew_groups=form.cleaned_data["crew_groups"])

    def response_post_save_add(self, request: HttpRequest, obj: Document) -> HttpResponse:
        if self.has_upload_permission(request):
            return self.upload_revision(request, object_id=str(obj.id))
        return super().response_post_save_add(request, obj)

    def has_delete_permission(self, request: HttpRequest, obj: Document | None = None) -> bool:
        has_revisions = obj is not None and obj.revisions.exists()
        return not has_revisions and super().has_delete_permission(request, obj)

    def has_upload_permission(self, request: HttpRequest, object_id: str | None = None) -> bool:
        return request.user.has_perm("documents.add_revision")

    @action(
        description="Upload revision",
        icon="upload",
        permissions=["upload"],
        variant=ActionVariant.PRIMARY,
    )
    def upload_revision(self, request: HttpRequest, object_id: str) -> HttpResponse:
        document = self.get_object_or_404(request, object_id)
        return redirect(reverse("admin:documents_revision_add", query={"document": document.id}))
