"""Console actions on one row, which the user confirms in a django-unfold dialog."""

from collections.abc import Callable
from functools import wraps
from typing import Any

from django.contrib import messages
from django.http import HttpRequest, HttpResponse
from unfold.decorators import action
from unfold.forms import BaseDialogForm

from core.admin.base import ScopedModelAdmin, get_staff_user
from core.errors import ApplicationError


def dialog_action(
    *,
    permission: str,
    title: str,
    text: str,
    submit_label: str,
    form_class: type[BaseDialogForm] = BaseDialogForm,
    label: str | None = None,
    icon: str | None = None,
) -> Callable[[Callable[..., str]], Any]:
    """Turn an admin's method into the view of a dialog. `label` and `icon` are its button's.

    The method takes the row, the signed-in user, and each field of `form_class` by keyword. It
    returns the message of its success, which the row's history keeps, or raises ApplicationError.
    """
    dialog = {
        "title": title,
        "description": text,
        "form_class": form_class,
        "form_submit_text": submit_label,
    }

    def decorate(method: Callable[..., str]) -> Any:
        @action(description=label, icon=icon, permissions=[permission], dialog=dialog)
        @wraps(method)
        def submit_dialog(
            model_admin: ScopedModelAdmin, request: HttpRequest, form: Any, object_id: str
        ) -> HttpResponse:
            row = model_admin.get_object_or_404(request, object_id)
            values = {field.name: form.cleaned_data[field.name] for field in form.visible_fields()}
            try:
                message = method(model_admin, row, get_staff_user(request), **values)
            except ApplicationError as error:
                messages.error(request, error.message)
            else:
                model_admin.log_change(request, row, message)
                messages.success(request, message)
            return redirect_from_dialog(model_admin.get_detail_url(row))

        return submit_dialog

    return decorate


def redirect_from_dialog(url: str) -> HttpResponse:
    return HttpResponse(headers={"HX-Redirect": url})
