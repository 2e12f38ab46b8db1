"""Completes an action that django-unfold confirmed in a dialog."""

from collections.abc import Callable

from django.contrib import messages
from django.db.models import Model
from django.http import HttpRequest, HttpResponse
from django.urls import reverse

from core.errors import ApplicationError


def get_change_url(instance: Model) -> str:
    options = instance._meta
    return reverse(f"admin:{options.app_label}_{options.model_name}_change", args=[instance.pk])


def run_dialog_action(
    request: HttpRequest,
    instance: Model,
    action: Callable[[], object],
    *,
    success_message: str,
    next_url: str | None = None,
) -> HttpResponse:
    """Call `action`, then show its outcome at `next_url`, or on the page of `instance`."""
    try:
        action()
    except ApplicationError as error:
        messages.error(request, error.message)
    else:
        messages.success(request, success_message)
    return HttpResponse(headers={"HX-Redirect": next_url or get_change_url(instance)})
