"""Adds the error shape to every operation of the OpenAPI schema."""

from typing import Any

from drf_spectacular.openapi import AutoSchema

from core.api.serializers import ErrorSerializer


class ErrorAwareSchema(AutoSchema):
    def get_operation(self, *args: Any, **kwargs: Any) -> dict[str, Any] | None:
        operation = super().get_operation(*args, **kwargs)
        if operation is not None:
            error = self.resolve_serializer(ErrorSerializer(), "response")
            operation["responses"]["default"] = {
                "description": "An error. `code` is stable; `message` is for the user.",
                "content": {"application/json": {"schema": error.ref}},
            }
        return operation
