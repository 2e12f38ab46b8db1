"""The console's pages to compose, preview, publish and withdraw a bulletin."""

from typing import Any

from django.contrib import admin
from django.http import HttpRequest
from unfold.decorators import display

from accounts.models import User
from bulletins import services
from bulletins.models import Block, Bulletin, ChecklistItem, Level
from core.admin import ScopedStackedInline, ScopedTabularInline
from core.admin.dialogs import dialog_action
from core.admin.inlines import OrderedPartInlineMixin
from core.admin.publications import PublicationAdmin, StatusFilter

LEVEL_VARIANTS = {"Caution": "warning", "Warning": "danger", "Critical": "danger"}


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
class BulletinAdmin(PublicationAdmin):
    navigation_section = "Publishing"
    navigation_icon = "campaign"
    navigation_order = 2

    list_display = [
        "format_title_link",
        "get_level",
        "get_status",
        "published_at",
        "describe_audience",
    ]
    list_filter = [StatusFilter, "level"]
    empty_list_text = "A bulletin tells crew of a hazard, and can ask them to acknowledge it."
    fieldsets = [
        (None, {"fields": ["title", "level", "requires_ack"]}),
        ("Audience", {"fields": [("crew_roles", "crew_groups")]}),
    ]
    inlines = [BlockInline, ChecklistItemInline]
    preview_template = "bulletins/preview.html"

    @dialog_action(
        permission="publish",
        title="Publish this bulletin?",
        text="Its audience is notified at once. It cannot be changed afterwards.",
        submit_label="Publish now",
    )
    def publish(self, bulletin: Bulletin, actor: User) -> str:
        services.publish_bulletin(bulletin=bulletin, published_by=actor)
        return f"“{bulletin}” is published."

    @dialog_action(
        permission="publish",
        title="Withdraw this bulletin?",
        text="Devices remove it at their next sync. Its acknowledgements are kept.",
        submit_label="Withdraw now",
    )
    def withdraw(self, bulletin: Bulletin, actor: User) -> str:
        services.withdraw_bulletin(bulletin=bulletin, withdrawn_by=actor)
        return f"“{bulletin}” is withdrawn."

    @display(description="Level", ordering="level", label=LEVEL_VARIANTS)
    def get_level(self, bulletin: Bulletin) -> str:
        return bulletin.get_level_display()

    def has_change_permission(self, request: HttpRequest, obj: Bulletin | None = None) -> bool:
        return not (obj and obj.published_at) and super().has_change_permission(request, obj)
