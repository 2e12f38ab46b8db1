"""The console's pages to edit, preview, publish and withdraw a PublicationModel."""

from typing import Any

from django.contrib import admin
from django.db import connection
from django.db.models import Q, QuerySet
from django.http import HttpRequest, HttpResponse
from django.shortcuts import redirect
from django.template.response import TemplateResponse
from django.utils.html import format_html
from unfold.decorators import display

from core.admin.base import AudienceModelAdmin
from core.admin.urls import get_preview_url
from core.audience import list_audience_users
from core.models import PublicationModel, PublicationStatus
from core.publishing import lock_publication

STATUS_VARIANTS = {"Draft": "info", "Published": "success"}


class StatusFilter(admin.SimpleListFilter):
    title = "status"
    parameter_name = "status"

    def lookups(self, request: HttpRequest, model_admin: Any) -> list[Any]:
        return PublicationStatus.choices

    def queryset(self, request: HttpRequest, queryset: QuerySet[Any]) -> QuerySet[Any]:
        conditions: dict[str | None, Q] = {
            PublicationStatus.DRAFT: Q(published_at=None),
            PublicationStatus.PUBLISHED: Q(published_at__isnull=False, withdrawn_at=None),
            PublicationStatus.WITHDRAWN: Q(withdrawn_at__isnull=False),
        }
        return queryset.filter(conditions.get(self.value(), Q()))


class PublicationAdmin(AudienceModelAdmin):
    """A subclass sets `preview_template`, and defines two dialog actions: publish and withdraw."""

    preview_template: str  # It extends core/preview.html.
    publish: Any
    withdraw: Any

    list_display_links = None
    list_filter: Any = [StatusFilter]
    search_fields = ["title"]
    search_help_text = "Title"

    def get_detail_url(self, row: Any) -> str:
        return get_preview_url(row)

    def get_preview_context(self, content: Any) -> dict[str, Any]:
        return {"is_publishable": content.status == PublicationStatus.DRAFT}

    def get_queryset(self, request: HttpRequest) -> QuerySet[Any]:
        return super().get_queryset(request).prefetch_related("crew_groups")

    def get_object(self, request: HttpRequest, object_id: str, from_field: Any = None) -> Any:
        content = super().get_object(request, object_id, from_field)
        # Saving writes every column, which would undo a concurrent publication or withdrawal.
        return lock_publication(content) if content and connection.in_atomic_block else content

    @display(description="Title", ordering="title")
    def format_title_link(self, content: PublicationModel) -> str:
        link = '<a class="font-medium text-important" href="{}">{}</a>'
        return format_html(link, get_preview_url(content), content.title)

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
