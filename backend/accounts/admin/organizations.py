"""Console pages for groups and the organization's own details."""

from typing import Any

from django.contrib import admin
from django.db.models import Count, Q, QuerySet
from django.http import HttpRequest, HttpResponse
from django.shortcuts import redirect
from django.urls import reverse
from django.utils.html import format_html
from unfold.decorators import display

from accounts.models import CrewGroup, Organization
from accounts.selectors import is_group_in_audience
from core.admin import ScopedModelAdmin, get_staff_user
from core.admin.urls import get_change_url


@admin.register(CrewGroup)
class CrewGroupAdmin(ScopedModelAdmin):
    navigation_section = "People"
    navigation_icon = "groups"
    navigation_order = 1

    list_display = ["name", "kind", "format_member_link"]
    list_filter = ["kind"]
    search_fields = ["name"]
    search_help_text = "Name"
    empty_list_text = "A group is a fleet or a base. It limits who receives a manual or a bulletin."
    ordering = ["name"]
    fields = ["name", "kind"]

    def get_queryset(self, request: HttpRequest) -> QuerySet[CrewGroup]:
        member_count = Count("members", filter=Q(members__is_active=True))
        return super().get_queryset(request).annotate(member_count=member_count)

    def get_deleted_objects(self, objs: Any, request: HttpRequest) -> tuple[Any, Any, Any, Any]:
        """Protect a group that narrows an audience: without it, the content reaches everyone."""
        names, counts, missing_permissions, protected = super().get_deleted_objects(objs, request)
        if any(is_group_in_audience(group=group) for group in objs):
            protected = ["Content is assigned to this group. Change its audience first."]
        return names, counts, missing_permissions, protected

    @display(description="Active members", ordering="member_count")
    def format_member_link(self, group: Any) -> str:
        return format_html(
            '<a class="text-link" href="{}?crew_groups__id__exact={}&is_active__exact=1">{}</a>',
            reverse("admin:accounts_user_changelist"),
            group.pk,
            group.member_count,
        )


@admin.register(Organization)
class OrganizationAdmin(ScopedModelAdmin):
    navigation_section = "People"
    navigation_icon = "apartment"
    navigation_order = 9
    navigation_title = "Organization"

    fields = ["name", "code", "duty_phone"]
    readonly_fields = ["code"]

    def changelist_view(self, request: HttpRequest, extra_context: Any = None) -> HttpResponse:
        return redirect(get_change_url(get_staff_user(request).organization))

    def has_add_permission(self, request: HttpRequest) -> bool:
        return False

    def has_delete_permission(self, request: HttpRequest, obj: Any = None) -> bool:
        return False
