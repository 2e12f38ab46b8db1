"""The console's front page. Each block needs the permission of the list that it links to."""

from typing import Any
from uuid import UUID

from django.http import HttpRequest
from django.urls import reverse

from accounts.selectors import STALE_DEVICE_DAY_COUNT, list_stale_devices
from compliance.console.selection import build_record_url, list_rows
from compliance.items import list_items
from compliance.models import TargetType
from compliance.statuses import count_incomplete
from core.admin import get_staff_user
from dashboard.reports import build_report_context

LISTED_ITEM_COUNT = 5


def add_dashboard_context(request: HttpRequest, context: dict[str, Any]) -> dict[str, Any]:
    """django-unfold's DASHBOARD_CALLBACK."""
    user = get_staff_user(request)
    if user.has_perm("compliance.view_assignmentevent"):
        context["compliance"] = build_compliance_context(request)
    if user.has_perm("reports.view_report"):
        context["reports"] = build_report_context(organization_id=user.organization_id)
    if user.has_perm("accounts.view_devicetoken"):
        context["devices"] = build_device_context(organization_id=user.organization_id)
    return context


def build_compliance_context(request: HttpRequest) -> dict[str, Any]:
    counts = count_incomplete(list_rows(request), group_by="target_id")
    items = list_items(organization_id=get_staff_user(request).organization_id)
    entries: list[dict[str, Any]] = [
        {
            "item": item,
            "outstanding": counts[item.id].outstanding,
            "overdue": counts[item.id].overdue,
            "outstanding_url": build_record_url(target_id=item.id, status="outstanding"),
            "overdue_url": build_record_url(target_id=item.id, status="overdue"),
        }
        for item in items
        if counts[item.id].outstanding
    ]
    entries.sort(key=lambda entry: (entry["overdue"], entry["outstanding"]), reverse=True)
    courses = [entry for entry in entries if entry["item"].type == TargetType.COURSE]
    others = [entry for entry in entries if entry["item"].type != TargetType.COURSE]
    return {
        "acknowledgements": summarize_entries(others, "acknowledgement"),
        "training": summarize_entries(courses, TargetType.COURSE),
    }


def summarize_entries(entries: list[dict[str, Any]], type_filter: str) -> dict[str, Any]:
    return {
        "entries": entries[:LISTED_ITEM_COUNT],
        "outstanding": sum(entry["outstanding"] for entry in entries),
        "overdue": sum(entry["overdue"] for entry in entries),
        "outstanding_url": build_record_url(type=type_filter, status="outstanding"),
        "overdue_url": build_record_url(type=type_filter, status="overdue"),
    }


def build_device_context(*, organization_id: UUID) -> dict[str, Any]:
    return {
        "count": list_stale_devices(organization_id=organization_id).count(),
        "label": f"Devices not synced for {STALE_DEVICE_DAY_COUNT} days",
        "url": reverse("admin:accounts_devicetoken_changelist", query={"status": "stale"}),
    }
