from typing import Any
from uuid import UUID

from django.contrib import admin
from django.db.models import QuerySet
from django.http import HttpRequest, HttpResponse, HttpResponseBase
from django.shortcuts import redirect, render
from unfold.decorators import display

from accounts.models import User
from core.admin.dialogs import dialog_action
from core.admin.urls import get_change_url
from core.files import stream_stored_file
from documents import files
from documents.admin.forms import (
    PublishDialogForm,
    RevisionForm,
    RevisionUploadForm,
    WithdrawDialogForm,
)
from documents.admin.navigation import NavigationReviewAdmin
from documents.admin.presentation import STATUS_VARIANTS, build_overview_context
from documents.models import Revision
from documents.services import revisions
from documents.services.withdrawal import withdraw_revision

OVERVIEW_TEMPLATE = "admin/documents/revision/overview.html"


@admin.register(Revision)
class RevisionAdmin(NavigationReviewAdmin):
    navigation_section = "Publishing"
    navigation_icon = "history"
    navigation_order = 1

    list_display = ("get_title", "get_status", "effective_date", "page_count", "published_at")
    list_filter = ("status", "document")
    ordering = ("-uploaded_at",)
    search_fields = ("document__title", "document__code", "version")
    search_help_text = "Document or version"
    empty_list_text = "Each PDF that you upload for a document is one revision."
    change_form_outer_before_template = OVERVIEW_TEMPLATE
    change_form_outer_after_template = "admin/documents/revision/previews.html"

    class Media:
        css = {"all": ["documents/revision.css", "changes/change_list.css"]}

    def get_queryset(self, request: HttpRequest) -> QuerySet[Revision]:
        return super().get_queryset(request).select_related("document").defer("structure")

    @display(description="Revision", ordering="document__title")
    def get_title(self, revision: Revision) -> str:
        return str(revision)

    @display(description="Status", ordering="status", label=STATUS_VARIANTS)
    def get_status(self, revision: Revision) -> tuple[str, str]:
        return revision.status, revision.get_status_display()

    def has_change_permission(self, request: HttpRequest, obj: Revision | None = None) -> bool:
        return not (obj and obj.is_published) and super().has_change_permission(request, obj)

    def has_delete_permission(self, request: HttpRequest, obj: Revision | None = None) -> bool:
        return not (obj and obj.is_published) and super().has_delete_permission(request, obj)

    def has_publish_permission(self, request: HttpRequest) -> bool:
        return request.user.has_perm("documents.publish_revision")

    def get_fields(self, request: HttpRequest, obj: Revision | None = None) -> list[Any]:
        if obj and obj.is_published:
            return ["summary", "requires_ack"]  # The overview has the version and the date.
        upload_fields = [] if obj else ["document", "pdf"]
        return [*upload_fields, *revisions.EDITABLE_FIELDS]

    def get_form(
        self, request: HttpRequest, obj: Any = None, change: bool = False, **kwargs: Any
    ) -> Any:
        kwargs["form"] = RevisionForm if obj else RevisionUploadForm
        return super().get_form(request, obj, change, **kwargs)

    def render_change_form(
        self, request: HttpRequest, context: dict[str, Any], *args: Any, **kwargs: Any
    ) -> HttpResponse:
        context["show_save_and_add_another"] = False
        if revision := context["original"]:
            context |= build_overview_context(revision, request.GET.get("previews"))
        return super().render_change_form(request, context, *args, **kwargs)

    def save_model(self, request: HttpRequest, obj: Revision, form: Any, change: bool) -> None:
        if change:
            revisions.update_draft(revision=obj)
        else:
            pdf = form.cleaned_data["pdf"]
            revisions.create_revision(revision=obj, pdf=pdf, structure=form.structure)

    def delete_model(self, request: HttpRequest, obj: Revision) -> None:
        revisions.delete_draft(revision=obj)

    def response_post_save_add(self, request: HttpRequest, obj: Revision) -> HttpResponse:
        return redirect(get_change_url(obj))

    response_post_save_change = response_post_save_add

    def list_object_views(self) -> list[tuple[str, Any, str]]:
        return [
            *super().list_object_views(),
            ("overview/", self.show_overview, "overview"),
            ("pages/<sha256:sha256>/", self.show_page_image, "page"),
            ("publish/", self.publish, "publish"),
            ("withdraw/", self.withdraw, "withdraw"),
        ]

    def show_overview(self, request: HttpRequest, object_id: UUID) -> HttpResponse:
        """Return the status and the previews, which the revision's page polls and pages through."""
        revision = self.get_viewable_object(request, str(object_id))
        context = build_overview_context(revision, request.GET.get("previews"))
        return render(request, "admin/documents/revision/refresh.html", context)

    def show_page_image(
        self, request: HttpRequest, object_id: UUID, sha256: str
    ) -> HttpResponseBase:
        revision = self.get_viewable_object(request, str(object_id))
        key = files.get_page_image_key(revision.id, sha256)
        return stream_stored_file(key, content_type="image/png")

    @dialog_action(
        permission="publish",
        title="Publish this revision?",
        text="Devices download it at their next sync. You cannot change it later.",
        form_class=PublishDialogForm,
        submit_label="Publish now",
    )
    def publish(self, revision: Revision, actor: User) -> str:
        revisions.publish_revision(revision=revision, published_by=actor)
        return f"{revision} is published."

    @dialog_action(
        permission="publish",
        title="Withdraw this revision?",
        text="Devices remove it at their next sync. Crew keep their notes, highlights and tabs. "
        "You cannot undo this, or use its version again.",
        form_class=WithdrawDialogForm,
        submit_label="Withdraw now",
    )
    def withdraw(self, revision: Revision, actor: User, *, reason: str) -> str:
        withdraw_revision(revision=revision, withdrawn_by=actor, reason=reason)
        return f"{revision} is withdrawn."
