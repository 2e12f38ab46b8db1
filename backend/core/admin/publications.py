"""The console's pages to edit, preview, publish and withdraw a PublicationModel."""

from typing import Any

from django import forms
from django.core.exceptions import PermissionDenied
from django.db import connection, transaction
from django.db.models import QuerySet
from django.http import HttpRequest, HttpResponse
from django.shortcuts import redirect
from django.template.response import TemplateResponse
from django.urls import reverse
from unfold.decorators import action, display

from accounts.models import User
from audit.models import AuditAction
from core.admin.base import AudienceModelAdmin, get_staff_user
from core.admin.dialogs import run_dialog_action
from core.audience import list_audience_users
from core.models import PublicationModel, PublicationStatus
from core.publishing import lock_publication, record_publication_entry

STATUS_VARIANTS = {"Draft": "info", "Published": "success"}


def get_preview_url(content: PublicationModel) -> str:
    options = content._meta
    return reverse(f"admin:{options.app_label}_{options.model_name}_preview", args=[content.id])


class PublicationAdmin(AudienceModelAdmin):
    """A subclass sets the three attributes below, and implements the two `*_content` methods."""

    preview_template: str  # It extends core/preview.html.
    publish: Any  # From create_publish_action.
    withdraw: Any  # From create_withdraw_action.

    search_fields = ["title"]

    def publish_content(self, content: Any, publisher: User) -> None:
        raise NotImplementedError

    def withdraw_content(self, content: Any) -> None:
        raise NotImplementedError

    @transaction.atomic
    def withdraw_and_record(self, content: Any, actor: User) -> None:
        self.withdraw_content(content)
        record_publication_entry(content, action=AuditAction.WITHDRAWN, actor=actor)

    def get_preview_context(self, content: Any) -> dict[str, Any]:
        return {"is_publishable": content.status == PublicationStatus.DRAFT}

    def get_queryset(self, request: HttpRequest) -> QuerySet[Any]:
        return super().get_queryset(request).prefetch_related("crew_groups")

    def get_object(self, request: HttpRequest, object_id: str, from_field: Any = None) -> Any:
        content = super().get_object(request, object_id, from_field)
        # Saving writes every column, which would undo a concurrent publication or withdrawal.
        return lock_publication(content) if content and connection.in_atomic_block else content

    @display(description="Status", label=STATUS_VARIANTS)
    def get_status(self, content: PublicationModel) -> str:
        return content.status.label

    def has_change_permission(self, request: HttpRequest, obj: Any = None) -> bool:
        return not (obj and obj.withdrawn_at) and super().has_change_permission(request, obj)

    def has_delete_permission(self, request: HttpRequest, obj: Any = None) -> bool:
        return not (obj and obj.published_at) and super().has_delete_permission(request, obj)

    def has_publish_permission(self, request: HttpRequest, object_id: Any = None) -> bool:
        return request.user.has_perm(f"{self.opts.app_label}.publish_{self.opts.model_name}")

    def list_object_views(self) -> list[tuple[str, Any, str]]:
        return [
            ("preview/", self.show_preview, "preview"),
            ("publish/", self.publish, "publish"),
            ("withdraw/", self.withdraw, "withdraw"),
        ]

    def render_change_form(
        self, request: HttpRequest, context: dict[str, Any], *args: Any, **kwargs: Any
    ) -> HttpResponse:
        """Show the form. Content that the user cannot edit opens as its preview."""
        content = context["original"]
        if content and not self.has_change_permission(request, content):
            return redirect(get_preview_url(content))
        context["show_save_and_add_another"] = False
        return super().render_change_form(request, context, *args, **kwargs)

    def response_post_save_add(self, request: HttpRequest, obj: Any) -> HttpResponse:
        return redirect(get_preview_url(obj))

    response_post_save_change = response_post_save_add

    def get_viewable_object(self, request: HttpRequest, object_id: str) -> Any:
        if not self.has_view_permission(request):
            raise PermissionDenied
        return self.get_object_or_404(request, object_id)

    def show_preview(self, request: HttpRequest, object_id: str) -> HttpResponse:
        content = self.get_viewable_object(request, object_id)
        context = self.admin_site.each_context(request) | {
            "title": content.title,
            "opts": self.opts,
            "original": content,
            str(self.opts.model_name): content,
            "status_variant": STATUS_VARIANTS.get(content.status.label),
            "audience": self.describe_audience(content),
            "audience_count": list_audience_users(content).count(),
            "can_add": self.has_add_permission(request),
            "can_edit": self.has_change_permission(request, content),
            "can_publish": self.has_publish_permission(request),
            **self.get_preview_context(content),
        }
        return TemplateResponse(request, self.preview_template, context)


def create_publish_action(noun: str, description: str) -> Any:
    dialog = {
        "title": f"Publish this {noun}?",
        "description": description,
        "form_submit_text": "Publish now",
    }

    @action(permissions=["publish"], dialog=dialog)
    def publish(
        self: PublicationAdmin, request: HttpRequest, form: forms.Form, object_id: str
    ) -> HttpResponse:
        content = self.get_object_or_404(request, object_id)
        return run_dialog_action(
            request,
            content,
            lambda: self.publish_content(content, get_staff_user(request)),
            success_message=f"“{content}” is published.",
            next_url=get_preview_url(content),
        )

    return publish


def create_withdraw_action(noun: str, description: str) -> Any:
    dialog = {
        "title": f"Withdraw this {noun}?",
        "description": description,
        "form_submit_text": "Withdraw now",
    }

    @action(permissions=["publish"], dialog=dialog)
    def withdraw(
        self: PublicationAdmin, request: HttpRequest, form: forms.Form, object_id: str
    ) -> HttpResponse:
        content = self.get_object_or_404(request, object_id)
        return run_dialog_action(
            request,
            content,
            lambda: self.withdraw_and_record(content, get_staff_user(request)),
            success_message=f"“{content}” is withdrawn.",
            next_url=get_preview_url(content),
        )

    return withdraw
