"""The console's pages to compose, preview, publish and withdraw a bulletin."""

from typing import Any

from django import forms
from django.contrib import admin
from django.core.exceptions import PermissionDenied
from django.db.models import QuerySet
from django.http import HttpRequest, HttpResponse
from django.shortcuts import redirect
from django.template.response import TemplateResponse
from django.urls import reverse
from unfold.decorators import action, display

from bulletins import services
from bulletins.models import Block, Bulletin, ChecklistItem, Level
from core.admin import AudienceModelAdmin, ScopedStackedInline, ScopedTabularInline, get_staff_user
from core.admin.dialogs import run_dialog_action
from core.admin.inlines import OrderedPartInlineMixin
from core.audience import list_audience_users

LEVEL_VARIANTS = {"Caution": "warning", "Warning": "danger", "Critical": "danger"}
STATUS_VARIANTS = {"Draft": "info", "Published": "success"}


class BlockInline(OrderedPartInlineMixin, ScopedStackedInline):
    model = Block
    fields = ["level", "html", "position"]
    min_num = 1
    verbose_name_plural = "Body"

    def formfield_for_choice_field(self, db_field: Any, request: HttpRequest, **kwargs: Any) -> Any:
        callouts = [(level.value, f"{level.label} callout") for level in Level]
        kwargs["choices"] = [("", "Plain text"), *callouts]
        return super().formfield_for_choice_field(db_field, request, **kwargs)


class ChecklistItemInline(OrderedPartInlineMixin, ScopedTabularInline):
    model = ChecklistItem
    fields = ["text", "required", "position"]
    hide_title = True
    verbose_name_plural = "Checklist"


@admin.register(Bulletin)
class BulletinAdmin(AudienceModelAdmin):
    navigation_section = "Publishing"
    navigation_icon = "campaign"
    navigation_order = 2

    list_display = ["title", "get_level", "get_status", "published_at", "describe_audience"]
    list_filter = ["level"]
    search_fields = ["title"]
    fieldsets = [
        (None, {"fields": ["title", "level", "requires_ack"]}),
        ("Audience", {"fields": [("crew_roles", "crew_groups")]}),
    ]
    inlines = [BlockInline, ChecklistItemInline]

    def get_queryset(self, request: HttpRequest) -> QuerySet[Bulletin]:
        return super().get_queryset(request).prefetch_related("crew_groups")

    @display(description="Level", ordering="level", label=LEVEL_VARIANTS)
    def get_level(self, bulletin: Bulletin) -> str:
        return bulletin.get_level_display()

    @display(description="Status", label=STATUS_VARIANTS)
    def get_status(self, bulletin: Bulletin) -> str:
        return bulletin.status.label

    def has_change_permission(self, request: HttpRequest, obj: Bulletin | None = None) -> bool:
        return not (obj and obj.published_at) and super().has_change_permission(request, obj)

    def has_delete_permission(self, request: HttpRequest, obj: Bulletin | None = None) -> bool:
        return not (obj and obj.published_at) and super().has_delete_permission(request, obj)

    def has_publish_permission(self, request: HttpRequest, object_id: Any = None) -> bool:
        return request.user.has_perm("bulletins.publish_bulletin")

    def list_object_views(self) -> list[tuple[str, Any, str]]:
        return [
            ("preview/", self.show_preview, "preview"),
            ("publish/", self.publish, "publish"),
            ("withdraw/", self.withdraw, "withdraw"),
        ]

    def render_change_form(
        self, request: HttpRequest, context: dict[str, Any], *args: Any, **kwargs: Any
    ) -> HttpResponse:
        """Show the form of a draft. A bulletin that the user cannot edit opens as its preview."""
        bulletin = context["original"]
        if bulletin and not self.has_change_permission(request, bulletin):
            return redirect_to_preview(bulletin)
        context["show_save_and_add_another"] = False
        return super().render_change_form(request, context, *args, **kwargs)

    def response_post_save_add(self, request: HttpRequest, obj: Bulletin) -> HttpResponse:
        return redirect_to_preview(obj)

    response_post_save_change = response_post_save_add

    def show_preview(self, request: HttpRequest, object_id: str) -> HttpResponse:
        if not self.has_view_permission(request):
            raise PermissionDenied
        bulletin = self.get_object_or_404(request, object_id)
        context = self.admin_site.each_context(request) | {
            "title": bulletin.title,
            "opts": self.opts,
            "original": bulletin,
            "bulletin": bulletin,
            "status_variant": STATUS_VARIANTS.get(bulletin.status.label),
            "audience": self.describe_audience(bulletin),
            "audience_count": list_audience_users(bulletin).count(),
            "can_edit": self.has_change_permission(request, bulletin),
            "can_publish": self.has_publish_permission(request),
        }
        return TemplateResponse(request, "bulletins/preview.html", context)

    @action(
        permissions=["publish"],
        dialog={
            "title": "Publish this bulletin?",
            "description": "Its audience is notified at once. It cannot be changed afterwards.",
            "form_submit_text": "Publish now",
        },
    )
    def publish(self, request: HttpRequest, form: forms.Form, object_id: str) -> HttpResponse:
        bulletin = self.get_object_or_404(request, object_id)
        publisher = get_staff_user(request)
        return run_dialog_action(
            request,
            bulletin,
            lambda: services.publish_bulletin(bulletin=bulletin, published_by=publisher),
            success_message=f"“{bulletin}” is published.",
        )

    @action(
        permissions=["publish"],
        dialog={
            "title": "Withdraw this bulletin?",
            "description": "Devices remove it at their next sync. Its acknowledgements are kept.",
            "form_submit_text": "Withdraw now",
        },
    )
    def withdraw(self, request: HttpRequest, form: forms.Form, object_id: str) -> HttpResponse:
        bulletin = self.get_object_or_404(request, object_id)
        return run_dialog_action(
            request,
            bulletin,
            lambda: services.withdraw_bulletin(bulletin=bulletin),
            success_message=f"“{bulletin}” is withdrawn.",
        )


def redirect_to_preview(bulletin: Bulletin) -> HttpResponse:
    return redirect(reverse("admin:bulletins_bulletin_preview", args=[bulletin.id]))
