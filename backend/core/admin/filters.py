"""Changelist filters that expose nothing of another organization."""

from typing import Any

from django.contrib import admin
from django.contrib.admin.utils import get_fields_from_path
from django.db.models import BooleanField, DateField, Model

# The lookups that Django's filters put in a URL. Text lookups such as `startswith` are absent.
FILTER_LOOKUPS = ("exact", "id__exact", "isnull", "gte", "lt")


def scope_list_filter(model: type[Model], list_filter: Any) -> Any:
    """Give a relation a filter whose choices come from the admin's own, scoped, queryset."""
    if not isinstance(list_filter, str):
        return list_filter
    fields: list[Any] = get_fields_from_path(model, list_filter)
    field = fields[-1]
    if field.is_relation:
        return (list_filter, admin.RelatedOnlyFieldListFilter)
    if len(fields) > 1 and not field.choices and not isinstance(field, BooleanField | DateField):
        raise ValueError(f"list_filter {list_filter!r} would list every organization's values.")
    return list_filter


def list_filter_parameters(list_filter: Any) -> list[str]:
    """Return the query parameters that one entry of `list_filter` produces."""
    if isinstance(list_filter, type):
        return [list_filter.parameter_name]  # type: ignore[attr-defined]
    path = list_filter if isinstance(list_filter, str) else list_filter[0]
    return [path, *(f"{path}__{lookup}" for lookup in FILTER_LOOKUPS)]
