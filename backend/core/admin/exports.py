"""Adds `export/` to a console list: the rows that its filters and search select, as CSV."""

from copy import copy
from typing import Any

from django.contrib.admin.options import IncorrectLookupParameters
from django.core.exceptions import BadRequest, ValidationError
from django.db.models import QuerySet
from django.http import HttpRequest, HttpResponseBase
from django.urls import URLPattern, path
from django.utils import timezone
from django.utils.text import slugify

from audit.models import AuditAction
from audit.services import record_audit_entry
from core.admin.base import ScopedModelAdmin, get_staff_user
from core.exports import DELIMITER_PARAMETER, Rows, stream_csv


class ExportAdmin(ScopedModelAdmin):
    """A subclass sets the two attributes below, and implements `iterate_export_rows`."""

    export_title: str
    export_header: tuple[str, ...]

    def iterate_export_rows(self, queryset: QuerySet[Any]) -> Rows:
        raise NotImplementedError

    def describe_export(self, request: HttpRequest) -> str:
        """Return the selection in words, for the audit log and the file's name."""
        return ""

    def get_urls(self) -> list[URLPattern]:
        name = f"{self.opts.app_label}_{self.opts.model_name}_export"
        export_pattern = path("export/", self.admin_site.admin_view(self.export), name=name)
        return [export_pattern, *super().get_urls()]

    def get_listed_queryset(self, request: HttpRequest) -> QuerySet[Any]:
        """Return the rows of every page of the list that has the request's query string."""
        self.require_view_permission(request)
        list_request = copy(request)
        list_request.GET = request.GET.copy()  # type: ignore[assignment]
        for name in (DELIMITER_PARAMETER, "p"):
            list_request.GET.pop(name, None)  # type: ignore[misc]
        try:
            return self.get_changelist_instance(list_request).queryset
        except (IncorrectLookupParameters, ValidationError) as error:
            raise BadRequest("The query string has an invalid filter.") from error

    def export(self, request: HttpRequest) -> HttpResponseBase:
        queryset = self.get_listed_queryset(request)
        selection = self.describe_export(request)
        record_audit_entry(
            actor=get_staff_user(request),
            action=AuditAction.EXPORTED,
            subject=self.export_title,
            detail=selection,
        )
        file_stem = slugify(f"{self.export_title} {selection or timezone.now().date()}")
        return stream_csv(
            request,
            file_name=f"{file_stem[:200]}.csv",
            header=self.export_header,
            rows=self.iterate_export_rows(queryset),
        )
