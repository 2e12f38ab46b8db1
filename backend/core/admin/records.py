"""The base of the console's lists of append-only records."""

from unfold.paginator import InfinitePaginator

from core.admin.base import ScopedModelAdmin
from core.admin.read_only import ReadOnlyAdminMixin


class RecordAdmin(ReadOnlyAdminMixin, ScopedModelAdmin):
    list_display_links = None
    # Counting a whole record takes seconds at 500,000 rows.
    paginator = InfinitePaginator
    show_full_result_count = False
