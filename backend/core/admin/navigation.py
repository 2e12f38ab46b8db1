"""Builds the console's sidebar from the registered admins and the user's permissions."""

from typing import Any

from django.contrib import admin
from django.http import HttpRequest
from django.urls import reverse

from core.admin.base import ScopedModelAdmin, get_staff_user

SECTIONS = ("Publishing", "Safety", "Training", "Compliance", "People")


def get_organization_name(request: HttpRequest) -> str | None:
    return get_staff_user(request).organization.name if request.user.is_authenticated else None


def build_navigation(request: HttpRequest) -> list[dict[str, Any]]:
    model_admins = [
        admin.site.get_model_admin(entry["model"])
        for app in admin.site.get_app_list(request)
        for entry in app["models"]
        if entry["perms"]["view"]
    ]
    listed_admins = sorted(
        (entry for entry in model_admins if isinstance(entry, ScopedModelAdmin)),
        key=lambda entry: entry.navigation_order,
    )
    home_link = {"title": "Home", "icon": "home", "link": reverse("admin:index")}
    sections: list[dict[str, Any]] = [{"items": [home_link]}]
    for title in SECTIONS:
        links = [
            build_link(request, entry)
            for entry in listed_admins
            if entry.navigation_section == title
        ]
        if links:
            sections.append({"title": title, "items": links})
    return sections


def build_link(request: HttpRequest, model_admin: ScopedModelAdmin) -> dict[str, Any]:
    options = model_admin.opts
    prefix = f"admin:{options.app_label}_{options.model_name}"
    return {
        "title": model_admin.get_navigation_title(),
        "icon": model_admin.navigation_icon,
        "link": reverse(f"{prefix}_{model_admin.navigation_view}"),
        "active": request.path.startswith(reverse(f"{prefix}_changelist")),
    }
