from typing import Any

from django.contrib import admin
from django.views.generic.base import ContextMixin, View


class ConsoleThemeMixin(ContextMixin, View):
    """Gives a page outside the admin site the console's colours and mark."""

    def get_context_data(self, **kwargs: Any) -> dict[str, Any]:
        return admin.site.each_context(self.request) | super().get_context_data(**kwargs)
