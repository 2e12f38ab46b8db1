"""The context of the record's two overviews, and the figures above a list of assignments."""

from typing import Any

from django.core.paginator import Page, Paginator
from django.db.models import Q
from django.http import HttpRequest

from accounts.models import User
from compliance.console.selection import (
    Selection,
    build_record_url,
    list_rows,
    parse_day,
    parse_instant,
)
from compliance.items import list_items
from compliance.models import TargetType
from compliance.statuses import StatusCounts, count_statuses
from core.admin import get_staff_user
from core.scoping import scope_to_organization

# An item's figures read one row for each crew member, so this bounds the page's time.
ITEMS_PER_PAGE = 10
PEOPLE_PER_PAGE = 50

# (attribute of StatusCounts, label, value of the `status` parameter)
FIGURES = [
    ("assigned", "Assigned", ""),
    ("completed", "Completed", "completed"),
    ("incomplete", "Not completed", "incomplete"),
    ("overdue", "Overdue", "overdue"),
]


def list_figures(counts: StatusCounts, **parameters: Any) -> list[dict[str, Any]]:
    return [
        {
            "label": label,
            "status": status,
            "count": getattr(counts, name),
            "url": build_record_url(status=status, **parameters),
        }
        for name, label, status in FIGURES
    ]


def list_selection_figures(request: HttpRequest, selection: Selection) -> list[dict[str, Any]]:
    if not selection.lookups:
        return []
    group_by, key = next(iter(selection.lookups.items()))
    counts = count_statuses(list_rows(request, **selection.lookups), group_by=group_by)
    return list_figures(counts[key], as_of=selection.day, **selection.lookups)


def build_item_context(request: HttpRequest) -> dict[str, Any]:
    instant, search_text = parse_instant(request), get_search_text(request).casefold()
    items = [
        item
        for item in list_items(organization_id=get_staff_user(request).organization_id)
        if item.published_at <= instant
        and search_text in item.title.casefold()
        and request.GET.get("type", "") in ("", item.type)
    ]
    page = Paginator(items, ITEMS_PER_PAGE).get_page(request.GET.get("page"))
    return build_page_context(request, page, "target_id") | {"types": TargetType.choices}


def build_person_context(request: HttpRequest) -> dict[str, Any]:
    search_text = get_search_text(request)
    users = scope_to_organization(User.objects.all(), get_staff_user(request).organization_id)
    users = users.filter(Q(name__icontains=search_text) | Q(username__icontains=search_text))
    page = Paginator(users, PEOPLE_PER_PAGE).get_page(request.GET.get("page"))
    return build_page_context(request, page, "user_id")


def get_search_text(request: HttpRequest) -> str:
    return request.GET.get("q", "").replace("\0", "").strip()


def build_page_context(request: HttpRequest, page: Page[Any], lookup: str) -> dict[str, Any]:
    rows = list_rows(request, **{f"{lookup}__in": [subject.id for subject in page]})
    counts, day = count_statuses(rows, group_by=lookup), parse_day(request)
    entries = [
        {
            "subject": subject,
            "counts": counts[subject.id],
            "url": build_record_url(as_of=day, **{lookup: subject.id}),
            "figures": list_figures(counts[subject.id], as_of=day, **{lookup: subject.id}),
        }
        for subject in page
    ]
    return {"page": page, "entries": entries, "figure_labels": [label for _, label, _ in FIGURES]}
