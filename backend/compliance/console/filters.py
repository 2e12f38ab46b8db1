from typing import Any

from django.contrib import admin
from django.contrib.admin.options import IncorrectLookupParameters
from django.db.models import QuerySet
from django.http import HttpRequest

from accounts.models import CrewGroup
from compliance.models import ACKNOWLEDGEABLE_TYPES, TargetType
from compliance.statuses import STATUS_FILTERS
from core.admin import get_staff_user
from core.scoping import scope_to_organization


class ChoiceFilter(admin.SimpleListFilter):
    """Refuses a value that is not a choice, which would otherwise select the wrong rows."""

    def has_output(self) -> bool:
        return bool(self.lookup_choices) or self.value() is not None

    def queryset(self, request: HttpRequest, queryset: QuerySet[Any]) -> QuerySet[Any]:
        value = self.value()
        if value is None:
            return queryset
        if value not in dict(self.lookup_choices):
            raise IncorrectLookupParameters(f"{self.parameter_name} has no choice {value!r}.")
        return self.filter_rows(queryset, value)

    def filter_rows(self, rows: QuerySet[Any], value: str) -> QuerySet[Any]:
        raise NotImplementedError


class StatusFilter(ChoiceFilter):
    title = "status"
    parameter_name = "status"

    def lookups(self, request: HttpRequest, model_admin: Any) -> list[tuple[str, str]]:
        return [(value, label) for value, (label, _) in STATUS_FILTERS.items()]

    def filter_rows(self, rows: QuerySet[Any], value: str) -> QuerySet[Any]:
        return rows.filter(STATUS_FILTERS[value][1])


class TypeFilter(ChoiceFilter):
    title = "type"
    parameter_name = "type"

    def lookups(self, request: HttpRequest, model_admin: Any) -> list[tuple[str, str]]:
        choices = [(value, f"{label}s") for value, label in TargetType.choices]
        return [("acknowledgement", "Revisions and bulletins"), *choices]

    def filter_rows(self, rows: QuerySet[Any], value: str) -> QuerySet[Any]:
        types = ACKNOWLEDGEABLE_TYPES if value == "acknowledgement" else [value]
        return rows.filter(target_type__in=types)


class GroupFilter(ChoiceFilter):
    """Django's filter for a relation would read the whole record to find its choices."""

    title = "group"
    parameter_name = "group"

    def lookups(self, request: HttpRequest, model_admin: Any) -> list[tuple[str, str]]:
        organization_id = get_staff_user(request).organization_id
        groups = scope_to_organization(CrewGroup.objects.all(), organization_id)
        return [(str(group.id), group.name) for group in groups]

    def filter_rows(self, rows: QuerySet[Any], value: str) -> QuerySet[Any]:
        return rows.filter(user__crew_groups=value)


class DateFilter(admin.SimpleListFilter):
    """Declares `as_of` to the list. It has no choices, and `list_rows` applies it."""

    title = "date"
    parameter_name = "as_of"

    def lookups(self, request: HttpRequest, model_admin: Any) -> list[tuple[str, str]]:
        return []
