"""Console pages for accounts, groups and the organization's own details."""

from typing import Any

from django.contrib import admin
from django.contrib.auth.models import Group
from django.db.models import Count, Q, QuerySet
from django.http import HttpRequest, HttpResponse
from django.shortcuts import redirect
from django.urls import reverse
from django.utils.html import format_html
from unfold.decorators import action, display

from accounts import services
from accounts.models import CrewGroup, Organization, User
from accounts.selectors import is_group_in_audience
from core.admin import ScopedModelAdmin, get_staff_user
from core.admin.dialogs import get_change_url, run_dialog_action

# Django's groups are console roles. They are shared by all organizations, so none may edit them.
admin.site.unregister(Group)


@admin.register(User)
class UserAdmin(ScopedModelAdmin):
    navigation_section = "People"
    navigation_icon = "person"

    list_display = ["name", "username", "crew_role", "describe_groups", "describe_status"]
    list_filter = ["crew_role", "crew_groups", "is_active"]
    search_fields = ["name", "username", "email"]
    ordering = ["name"]
    actions_detail = ["send_password_link"]

    def get_queryset(self, request: HttpRequest) -> QuerySet[User]:
        return super().get_queryset(request).prefetch_related("crew_groups")

    def get_fieldsets(self, request: HttpRequest, obj: User | None = None) -> Any:
        fieldsets = [
            (None, {"fields": ["name", "username", "email"]}),
            ("Assignment", {"fields": ["crew_role", "crew_groups"]}),
        ]
        if obj is None:
            return fieldsets
        access_fields = ["is_active", "last_login"]
        # The link would let its reader act as the user, so only an unused crew account shows it.
        is_invited_crew = not obj.has_usable_password() and not obj.is_staff
        if is_invited_crew and self.has_change_permission(request, obj):
            access_fields.append("format_invitation_link")
        return [*fieldsets, ("Access", {"fields": access_fields})]

    def get_readonly_fields(self, request: HttpRequest, obj: User | None = None) -> list[str]:
        fields = ["last_login", "format_invitation_link"]
        return [*fields, "is_active"] if obj == request.user else fields

    def has_change_permission(self, request: HttpRequest, obj: User | None = None) -> bool:
        """Reserve staff accounts for administrators: a new address would grant their rights."""
        if obj is not None and obj.is_staff and not get_staff_user(request).is_superuser:
            return False
        return super().has_change_permission(request, obj)

    def has_delete_permission(self, request: HttpRequest, obj: User | None = None) -> bool:
        """The compliance record refers to accounts, so they are disabled instead."""
        return False

    def has_password_link_permission(self, request: HttpRequest, object_id: Any = None) -> bool:
        return self.has_change_permission(request)

    def save_model(self, request: HttpRequest, obj: User, form: Any, change: bool) -> None:
        crew_groups = form.cleaned_data["crew_groups"]
        if change:
            services.update_account(user=obj, crew_groups=crew_groups)
        else:
            services.create_account(user=obj, crew_groups=crew_groups)
            self.message_user(request, f"An invitation is on its way to {obj.email}.")

    @action(
        description="Send password link",
        icon="mail",
        permissions=["password_link"],
        dialog={
            "title": "Send a password link?",
            "description": "It goes to the account's e-mail address and works once, for 7 days.",
            "form_submit_text": "Send link",
        },
    )
    def send_password_link(self, request: HttpRequest, form: Any, object_id: str) -> HttpResponse:
        user = self.get_object_or_404(request, object_id)
        return run_dialog_action(
            request,
            user,
            lambda: services.send_password_link(user=user),
            success_message=f"A password link is on its way to {user.email}.",
        )

    @display(description="Groups")
    def describe_groups(self, user: User) -> str:
        return ", ".join(group.name for group in user.crew_groups.all())

    @display(description="Status", label={"Active": "success", "Invited": "info"})
    def describe_status(self, user: User) -> str:
        if not user.is_active:
            return "Disabled"
        return "Active" if user.has_usable_password() else "Invited"

    @display(description="Invitation link")
    def format_invitation_link(self, user: User) -> str:
        url = services.build_password_url(user=user)
        return format_html('<span class="copyable">{}</span>', url)


@admin.register(CrewGroup)
class CrewGroupAdmin(ScopedModelAdmin):
    navigation_section = "People"
    navigation_icon = "groups"
    navigation_order = 1

    list_display = ["name", "kind", "format_member_link"]
    list_filter = ["kind"]
    search_fields = ["name"]
    ordering = ["name"]
    fields = ["name", "kind"]

    def get_queryset(self, request: HttpRequest) -> QuerySet[CrewGroup]:
        member_count = Count("members", filter=Q(members__is_active=True))
        return super().get_queryset(request).annotate(member_count=member_count)

    def get_deleted_objects(self, objs: Any, request: HttpRequest) -> tuple[Any, Any, Any, Any]:
        """Protect a group that narrows an audience: without it, the content reaches everyone."""
        names, _, missing_permissions, protected = super().get_deleted_objects(objs, request)
        if any(is_group_in_audience(group=group) for group in objs):
            protected = ["Content is assigned to this group. Change its audience first."]
        memberships = User.crew_groups.through.objects.filter(crewgroup__in=objs)
        return names, {"memberships": memberships.count()}, missing_permissions, protected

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
