"""`{% acknowledgement_summary target_id %}`, for the console page of assigned content."""

from typing import Any
from uuid import UUID

from django import template

from compliance.models import AssignmentEvent
from compliance.selectors import annotate_compliance

register = template.Library()

LISTED_USER_COUNT = 10


@register.inclusion_tag("compliance/summary.html", takes_context=True)
def acknowledgement_summary(
    context: dict[str, Any],
    target_id: UUID,
    title: str = "Acknowledgements",
    verb: str = "acknowledged",
) -> dict[str, Any]:
    if not context["request"].user.has_perm("compliance.view_assignmentevent"):
        return {}
    rows = annotate_compliance(AssignmentEvent.objects.all(), target_id=target_id)
    outstanding = rows.filter(is_incomplete=True).select_related("user").order_by("user__name")
    assigned_count, outstanding_count = rows.count(), outstanding.count()
    return {
        "title": title,
        "verb": verb,
        "target_id": target_id,
        "assigned_count": assigned_count,
        "acknowledged_count": assigned_count - outstanding_count,
        "outstanding_count": outstanding_count,
        "outstanding_users": [row.user for row in outstanding[:LISTED_USER_COUNT]],
    }


@register.filter
def describe_active_filters(changelist: Any) -> str:
    """Name the chosen filters, which the list itself shows only in a closed panel."""
    return " · ".join(
        str(choice["display"])
        for list_filter in changelist.filter_specs
        if list_filter.used_parameters
        for choice in list_filter.choices(changelist)
        if choice["selected"]
    )
