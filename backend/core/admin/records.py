"""The base of the console's lists of append-only records."""

from typing import Any

from django.http import HttpRequest
from unfold.paginator import InfinitePaginator

from core.admin.base import ScopedModelAdmin


class RecordAdmin(ScopedModelAdmin):
    list_display_links = None
    # Counting a whole record takes seconds at 500,000 rows.
    paginator = InfinitePaginator
    show_full_result_count = False

    def has_add_permission(self, request: HttpRequest) -> bool:
        return False

    def has_change_permission(self, request: HttpRequest, obj: Any = None) -> bool:
        return False

    def has_delete_permission(self, request: HttpRequest, obj: Any = None) -> bool:
        return False
