from typing import Any

from django.http import HttpRequest


class ReadOnlyAdminMixin:
    """Removes the add, change and delete forms, for rows that only services write."""

    def has_add_permission(self, request: HttpRequest) -> bool:
        return False

    def has_change_permission(self, request: HttpRequest, obj: Any = None) -> bool:
        return False

    def has_delete_permission(self, request: HttpRequest, obj: Any = None) -> bool:
        return False
