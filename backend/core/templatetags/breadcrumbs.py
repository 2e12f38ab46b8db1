"""`{% list_breadcrumbs parts %}`, for the header of every console page."""

from typing import Any

from django import template
from django.utils.text import capfirst

register = template.Library()

# By the last part of a page's URL name.
PAGE_TITLES = {"add": "New", "history": "History", "delete": "Delete"}


@register.simple_tag(takes_context=True)
def list_breadcrumbs(context: template.RequestContext, parts: list[Any]) -> list[Any]:
    """Adapt django-unfold's `parts`: the Django app, then its list, then perhaps one row."""
    if len(parts) == 1:
        return parts
    _, list_part, *row_parts = parts
    match: Any = context.request.resolver_match
    # Django sets this attribute on the standard views of an admin.
    model_admin = getattr(match.func, "model_admin", None)
    list_title = model_admin.get_navigation_title() if model_admin else capfirst(list_part["title"])
    list_part = list_part | {"title": list_title}
    page_title = PAGE_TITLES.get(match.url_name.rpartition("_")[2])
    return [list_part, *row_parts, *([{"title": page_title}] if page_title else [])]
