"""Turns every refusal into the API's one error shape: code, message and optional fields."""

from collections.abc import Iterator
from typing import Any

from django.core.exceptions import RequestDataTooBig
from django.core.exceptions import ValidationError as DjangoValidationError
from rest_framework import exceptions, views
from rest_framework.response import Response
from rest_framework.serializers import as_serializer_error
from rest_framework.settings import api_settings

from core.errors import ApplicationError


def handle_exception(exception: Exception, context: dict[str, Any]) -> Response | None:
    if isinstance(exception, RequestDataTooBig):
        message = "A request may be at most 1 MB."
        return Response({"code": "request_too_large", "message": message}, status=413)
    if isinstance(exception, ApplicationError):
        return Response(
            {"code": exception.code, "message": exception.message},
            status=exception.status_code,
            headers=exception.headers,
        )
    if isinstance(exception, DjangoValidationError | exceptions.ValidationError):
        return Response(build_validation_error(as_serializer_error(exception)), status=400)

    response = views.exception_handler(exception, context)
    if response is None:
        return None
    detail = response.data["detail"]
    code = "not_authenticated" if response.status_code == 401 else detail.code
    message = "Not found." if response.status_code == 404 else detail
    response.data = {"code": code, "message": message}
    return response


def build_validation_error(errors: dict[str, Any]) -> dict[str, Any]:
    fields: dict[str, list[str]] = {}
    for path, message in flatten_errors(errors):
        fields.setdefault(".".join(path), []).append(message)
    general_messages = fields.pop("", ["Some fields are not valid."])
    return {"code": "invalid", "message": " ".join(general_messages), "fields": fields}


def flatten_errors(
    errors: Any, path: tuple[str, ...] = ()
) -> Iterator[tuple[tuple[str, ...], str]]:
    """Yield each message of DRF's nested errors with its path, such as ("items", "0", "id")."""
    if isinstance(errors, str):
        yield path, errors
        return
    for key, child in errors.items() if isinstance(errors, dict) else enumerate(errors):
        is_list_message = isinstance(errors, list) and isinstance(child, str)
        belongs_to_parent = is_list_message or key == api_settings.NON_FIELD_ERRORS_KEY
        yield from flatten_errors(child, path if belongs_to_parent else (*path, str(key)))
