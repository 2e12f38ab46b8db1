"""The console's account pages."""

from typing import Any

from django.contrib import admin
from django.db.models import QuerySet
from django.http import HttpRequest
from django.template.loader import render_to_string
from django.utils import timezone
from django.utils.formats import date_format
from django.utils.html import format_html
from unfold.decorators import display

from accounts.admin.presentation import describe_roles
from accounts.admin.user_actions import UserActionsAdmin
from accounts.admin.user_import import UserImportAdmin
from accounts.models import User
from accounts.roles import Role
from accounts.services.accounts import create_account, update_account
from accounts.services.passwords import build_password_url
from core.admin import get_staff_user


class RoleFilter(admin.SimpleListFilter):
    title = "console role"
    parameter_name = "role"

    def lookups(self, request: HttpRequest, model_admin: Any) -> list[Any]:
        return Role.choices

    def queryset(self, request: HttpRequest, queryset: QuerySet[Any]) -> QuerySet[Any]:
        return queryset.filter(roles__contains=[self.value()]) if self.value() else queryset


@admin.register(User)
class UserAdmin(UserActionsAdmin, UserImportAdmin):
    navigation_section = "People"
    navigation_icon = "person"

    list_display = [
        "name",
        "username",
        "crew_role",
        "describe_groups",
        "describe_roles",
        "describe_status",
    ]
    list_filter = ["crew_role", "crew_groups", RoleFilter, "is_active"]
    search_fields = ["name", "username", "email"]
    search_help_text = "Name, username or e-mail address"
    ordering = ["name"]

    def get_queryset(self, request: HttpRequest) -> QuerySet[User]:
        users = super().get_queryset(request).select_related("custodian_request")
        return users.prefetch_related("crew_groups")

    def get_fieldsets(self, request: HttpRequest, obj: User | None = None) -> Any:
        is_invited = obj is None or not obj.has_usable_password()
        fieldsets = [
            (None, {"fields": ["name", "username", "email" if is_invited else "describe_email"]}),
            ("Assignment", {"fields": ["crew_role", "crew_groups"]}),
        ]
        if obj is None:
            return fieldsets
        access_fields = ["is_active", "describe_roles", "describe_last_sign_in", "format_devices"]
        # The link would let its reader act as the user, so only an unused crew account shows it.
        if is_invited and not obj.is_staff and self.has_change_permission(request, obj):
            access_fields.append("format_invitation_link")
        return [*fieldsets, ("Access", {"fields": access_fields})]

    def get_readonly_fields(self, request: HttpRequest, obj: User | None = None) -> list[str]:
        fields = [
            "describe_email",
            "describe_roles",
            "describe_last_sign_in",
            "format_devices",
            "format_invitation_link",
        ]
        return [*fields, "is_active"] if obj == request.user else fields

    def has_delete_permission(self, request: HttpRequest, obj: User | None = None) -> bool:
        """The compliance record refers to accounts, so they are disabled instead."""
        return False

    def save_model(self, request: HttpRequest, obj: User, form: Any, change: bool) -> None:
        crew_groups = form.cleaned_data["crew_groups"]
        if change:
            update_account(user=obj, crew_groups=crew_groups, actor=get_staff_user(request))
        else:
            create_account(user=obj, crew_groups=crew_groups)
        if "email" in form.changed_data and obj.is_active:
            self.message_user(request, f"An invitation is on its way to {obj.email}.")

    @display(description="Groups")
    def describe_groups(self, user: User) -> str:
        return ", ".join(group.name for group in user.crew_groups.all())

    @display(description="Console roles")
    def describe_roles(self, user: User) -> str:
        return describe_roles(user) or self.get_empty_value_display()

    @display(description="Status", label={"Active": "success", "Invited": "info"})
    def describe_status(self, user: User) -> str:
        if not user.is_active:
            return "Disabled"
        return "Active" if user.has_usable_password() else "Invited"

    @display(description="E-mail address")
    def describe_email(self, user: User) -> str:
        if user.pending_email:
            return f"{user.email} (changes to {user.pending_email} when its owner confirms)"
        return user.email

    @display(description="Last sign-in")
    def describe_last_sign_in(self, user: User) -> str:
        """Omit the time of day, which could be matched with a confidential report's arrival."""
        return date_format(timezone.localdate(user.last_login)) if user.last_login else "Never"

    @display(description="Devices")
    def format_devices(self, user: User) -> str:
        devices = user.devices.order_by("-last_synced_on", "id")
        return render_to_string("accounts/console/user_devices.html", {"devices": devices})

    @display(description="Invitation link")
    def format_invitation_link(self, user: User) -> str:
        return format_html('<span class="copyable">{}</span>', build_password_url(user=user))
