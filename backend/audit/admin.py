from django.contrib import admin

from audit.models import AuditEntry
from core.admin import ScopedModelAdmin
from core.admin.read_only import ReadOnlyAdminMixin


@admin.register(AuditEntry)
class AuditEntryAdmin(ReadOnlyAdminMixin, ScopedModelAdmin):
    navigation_section = "People"
    navigation_icon = "history"
    navigation_order = 8
    navigation_title = "Audit log"

    list_display = ["recorded_at", "actor_name", "action", "subject", "detail"]
    list_display_links = None
    list_filter = ["action", "recorded_at"]
    search_fields = ["actor_name", "subject", "detail"]
    search_help_text = "Person, subject or detail"
    empty_list_text = "Role changes, imports, publications and exports appear here."
    ordering = ["-recorded_at"]
    exclude = ["actor"]
