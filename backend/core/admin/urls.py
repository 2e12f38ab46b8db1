"""The console's URLs of one row."""

from django.db.models import Model
from django.urls import reverse


def get_change_url(row: Model) -> str:
    return _build_row_url(row, "change")


def get_preview_url(row: Model) -> str:
    return _build_row_url(row, "preview")


def _build_row_url(row: Model, view_name: str) -> str:
    options = row._meta
    return reverse(f"admin:{options.app_label}_{options.model_name}_{view_name}", args=[row.pk])
