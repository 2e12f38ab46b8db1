"""Serializers are written in snake_case, and their JSON is camelCase."""

import re
from typing import Any

from rest_framework import serializers


def convert_to_camel_case(name: str) -> str:
    return re.sub(r"_([a-z0-9])", lambda match: match[1].upper(), name)


def create_text_field(**options: Any) -> serializers.CharField:
    """Return a field for a user's text, which is stored exactly as typed."""
    return serializers.CharField(allow_blank=True, trim_whitespace=False, **options)


class CamelCaseSerializer(serializers.Serializer[Any]):
    """Renames the fields themselves, so data, errors and the OpenAPI schema always agree.

    `validated_data` and the `get_<field>` and `validate_<field>` methods stay in snake_case.
    """

    def get_fields(self) -> dict[str, serializers.Field[Any, Any, Any, Any]]:
        fields = {}
        for name, field in super().get_fields().items():
            json_name = convert_to_camel_case(name)
            if json_name != name:
                field.source = field.source or name
                if isinstance(field, serializers.SerializerMethodField):
                    field.method_name = field.method_name or f"get_{name}"
                if validate_field := getattr(self, f"validate_{name}", None):
                    setattr(self, f"validate_{json_name}", validate_field)
            fields[json_name] = field
        return fields


class CamelCaseModelSerializer(CamelCaseSerializer, serializers.ModelSerializer[Any]):
    pass


class FailFastListField(serializers.ListField):
    """A list in a request. DRF's own lists report every invalid item, and 1 MB holds 300,000."""

    def run_child_validation(self, data: list[Any]) -> list[Any]:
        items = []
        for index, item in enumerate(data):
            try:
                items.append(self.child.run_validation(item))
            except serializers.ValidationError as error:
                raise serializers.ValidationError({str(index): error.detail}) from error
        return items


class ErrorSerializer(serializers.Serializer[Any]):
    code = serializers.CharField()
    message = serializers.CharField()

    def get_fields(self) -> dict[str, serializers.Field[Any, Any, Any, Any]]:
        # A class attribute named `fields` would hide the serializer's own property.
        messages = serializers.ListField(child=serializers.CharField())
        return super().get_fields() | {
            "fields": serializers.DictField(child=messages, required=False)
        }
