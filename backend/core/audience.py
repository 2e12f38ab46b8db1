"""The audience rule, in both directions.

A user is in an audience when their crew role is one of its roles, and it either names no group
or names one of theirs.
"""

from typing import TypeVar

from django.db.models import Q, QuerySet

from accounts.models import User
from core.models import AudienceModel
from core.scoping import scope_to_organization

ContentT = TypeVar("ContentT", bound=AudienceModel)


def filter_by_audience(queryset: QuerySet[ContentT], user: User) -> QuerySet[ContentT]:
    """Return the rows of `queryset` whose audience includes `user`."""
    matches = scope_to_organization(queryset.model._default_manager.all(), user.organization_id)
    matches = matches.filter(
        Q(crew_groups=None) | Q(crew_groups__members=user), crew_roles__contains=[user.crew_role]
    )
    return queryset.filter(pk__in=matches.values("pk"))


def list_audience_users(content: AudienceModel) -> QuerySet[User]:
    """Return the active users in the audience of `content`."""
    users = scope_to_organization(User.objects.all(), content.organization_id).filter(
        is_active=True, crew_role__in=content.crew_roles
    )
    if content.crew_groups.exists():
        return users.filter(pk__in=content.crew_groups.values("members"))
    return users
