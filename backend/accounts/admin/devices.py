"""The console's device pages. They give dates only: see `DeviceToken.last_synced_on`."""

from typing import Any

from django.contrib import admin
from django.db.models import QuerySet
from django.http import HttpRequest
from django.template.loader import render_to_string
from unfold.decorators import display

from accounts.holdings import list_holdings
from accounts.models import DeviceToken, User
from accounts.selectors import filter_stale_devices, get_stale_device_cutoff
from accounts.services.devices import revoke_device
from core.admin import ScopedModelAdmin
from core.admin.dialogs import dialog_action
from core.admin.read_only import ReadOnlyAdminMixin

STATUS_VARIANTS = {"Synced lately": "success", "Not synced lately": "warning", "Revoked": "danger"}


class StatusFilter(admin.SimpleListFilter):
    title = "status"
    parameter_name = "status"

    def lookups(self, request: HttpRequest, model_admin: Any) -> list[tuple[str, str]]:
        return [("stale", "Not synced lately"), ("revoked", "Revoked")]

    def queryset(self, request: HttpRequest, queryset: QuerySet[Any]) -> QuerySet[Any]:
        if self.value() == "stale":
            return filter_stale_devices(queryset)
        return queryset.exclude(revoked_at=None) if self.value() == "revoked" else queryset


@admin.register(DeviceToken)
class DeviceAdmin(ReadOnlyAdminMixin, ScopedModelAdmin):
    navigation_section = "People"
    navigation_icon = "tablet"
    navigation_order = 2

    list_display = [
        "get_name",
        "get_user_name",
        "last_synced_on",
        "count_revisions",
        "describe_status",
    ]
    list_filter = [StatusFilter, "user__crew_role"]
    list_select_related = ["user"]
    allowed_lookups = ("user__id__exact",)
    search_fields = ["user__name", "user__username", "device_name"]
    search_help_text = "Crew member or device"
    empty_list_text = "A phone or tablet appears here once someone signs in to the app on it."
    ordering = ["user__name"]
    actions_detail = ["revoke"]
    fieldsets = [
        (None, {"fields": ["get_user_name", "get_name", "last_synced_on", "describe_status"]}),
        ("Manuals", {"fields": ["format_holdings"]}),
    ]

    def has_revoke_permission(self, request: HttpRequest, object_id: str) -> bool:
        device = self.get_object(request, object_id)
        is_revocable = device is not None and device.revoked_at is None
        return request.user.has_perm("accounts.revoke_device") and is_revocable

    @dialog_action(
        permission="revoke",
        label="Revoke device",
        icon="block",
        title="Revoke this device?",
        text="Its access ends now. When it next connects, the app signs out and erases its data, "
        "including any report that it has not sent.",
        submit_label="Revoke now",
    )
    def revoke(self, device: DeviceToken, actor: User) -> str:
        revoke_device(device=device, actor=actor)
        return f"“{device}” is revoked."

    @display(description="Device", ordering="device_name")
    def get_name(self, device: DeviceToken) -> str:
        return str(device)

    @display(description="Crew member", ordering="user__name")
    def get_user_name(self, device: DeviceToken) -> str:
        return device.user.qualified_name

    @display(description="Revisions held")
    def count_revisions(self, device: DeviceToken) -> int:
        return len(device.revision_ids)

    @display(description="Status", label=STATUS_VARIANTS)
    def describe_status(self, device: DeviceToken) -> str:
        if device.revoked_at:
            return "Revoked"
        if device.is_expired:
            return "Signed out by a new password"
        if not device.user.is_active:
            return "Account disabled"
        is_stale = device.last_synced_on <= get_stale_device_cutoff()
        return "Not synced lately" if is_stale else "Synced lately"

    @display(description="At the last sync")
    def format_holdings(self, device: DeviceToken) -> str:
        context = {"holdings": list_holdings(device=device)}
        return render_to_string("accounts/console/holdings.html", context)
