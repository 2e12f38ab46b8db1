"""Form fields that the officer's page and the desktop drafts page share."""

from typing import Any

from django import forms
from django.utils.text import normalize_newlines
from unfold.widgets import UnfoldAdminTextareaWidget


class MultilineField(forms.CharField):
    """A browser sends CRLF. The app sends LF, which counts as one character toward a limit."""

    def __init__(self, *, row_count: int, **kwargs: Any) -> None:
        super().__init__(widget=UnfoldAdminTextareaWidget({"rows": row_count}), **kwargs)

    def to_python(self, value: Any) -> str:
        return normalize_newlines(super().to_python(value) or "")

    def widget_attrs(self, widget: forms.Widget) -> dict[str, Any]:
        # The `maxlength` attribute would cut pasted text silently, and count UTF-16 units.
        return {}
