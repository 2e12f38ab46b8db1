"""The one place where a query is limited to an organization."""

from typing import TypeVar
from uuid import UUID

from django.core.exceptions import ImproperlyConfigured
from django.db.models import Model, QuerySet

ModelT = TypeVar("ModelT", bound=Model)


def scope_to_organization(queryset: QuerySet[ModelT], organization_id: UUID) -> QuerySet[ModelT]:
    """Filter `queryset` by its model's `organization_lookup`. A model without one is an error."""
    label = queryset.model._meta.label
    lookup = getattr(queryset.model, "organization_lookup", None)
    if lookup is None:
        raise ImproperlyConfigured(f"{label} must define organization_lookup.")
    return queryset.filter(**{lookup: organization_id})
