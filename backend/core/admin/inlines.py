"""Inlines for the ordered parts of a piece of content, such as the blocks of a bulletin."""

from typing import Any

from django.contrib.admin.options import InlineModelAdmin
from django.http import HttpRequest
from unfold.forms import PaginationInlineFormSet


class OrderedFormSet(PaginationInlineFormSet):
    """Numbers the rows as the page showed them: saved rows as dragged, then new rows."""

    def __init__(self, *args: Any, **kwargs: Any) -> None:
        noun = self.model._meta.verbose_name
        error_messages = {
            "too_few_forms": f"Add at least one {noun}.",
            "too_many_forms": "Use at most %(num)d.",
        }
        super().__init__(*args, error_messages=error_messages, **kwargs)

    def save(self, commit: bool = True) -> Any:
        saved_forms = sorted(self.initial_forms, key=lambda form: form.instance.position or 0)
        new_forms = [form for form in self.extra_forms if form.has_changed()]
        parts = [
            form.instance for form in [*saved_forms, *new_forms] if form not in self.deleted_forms
        ]
        for position, part in enumerate(parts):
            part.position = position
        changed_parts = super().save(commit)
        self.model.objects.bulk_update(parts, ["position"])
        return changed_parts


class OrderedPartInlineMixin(InlineModelAdmin[Any, Any]):
    """Edits rows with a `position` field. Whoever may edit the parent may edit its parts."""

    formset: Any = OrderedFormSet
    ordering_field = "position"
    hide_ordering_field = True
    extra = 0

    def get_formset(self, request: HttpRequest, obj: Any = None, **kwargs: Any) -> Any:
        # The admin's own `min_num` and `max_num` only decide how many rows the page offers.
        kwargs |= {"validate_min": True, "validate_max": bool(self.max_num)}
        return super().get_formset(request, obj, **kwargs)

    def formfield_for_dbfield(self, db_field: Any, request: HttpRequest, **kwargs: Any) -> Any:
        if db_field.name == "position":
            kwargs |= {"required": False, "initial": None}
        return super().formfield_for_dbfield(db_field, request, **kwargs)

    def has_change_permission(self, request: HttpRequest, obj: Any = None) -> bool:
        parent_admin = self.admin_site.get_model_admin(self.parent_model)
        if obj is None or obj._state.adding:
            return parent_admin.has_add_permission(request)
        return parent_admin.has_change_permission(request, obj)

    has_add_permission = has_change_permission
    has_delete_permission = has_change_permission
