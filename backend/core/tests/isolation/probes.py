"""Derives requests from the URL configuration, the admin registry and the OpenAPI schema."""

import json
import re
from dataclasses import dataclass
from urllib.parse import urlencode

from django.contrib import admin
from django.contrib.contenttypes.models import ContentType
from django.test.client import BOUNDARY, MULTIPART_CONTENT, encode_multipart
from django.urls import get_resolver
from drf_spectacular.generators import SchemaGenerator

from accounts.models import User
from core.tests.isolation.organizations import find_samples, list_file_parameters
from reports.tests.factories import build_upload

ROUTE_PARAMETER_PATTERN = re.compile(r"<(?:\w+:)?(\w+)>")
SCHEMA_PARAMETER_PATTERN = re.compile(r"\{(\w+)\}")
FORM_BODY = "_form_submitted=on&post=yes"
STRINGS_BY_FORMAT = {"date-time": "2026-01-05T10:00:00Z", "date": "2026-01-05"}


@dataclass(frozen=True, order=True)
class Probe:
    method: str
    url: str
    body: str | bytes = ""
    content_type: str = "application/x-www-form-urlencoded"

    @property
    def is_api(self):
        return self.url.startswith("/api/")

    def send(self, client):
        return client.generic(self.method, self.url, self.body, self.content_type)


class ForeignValues:
    """Supplies a parameter or field with the value that refers to the other organization."""

    def __init__(self, organization):
        self.samples = samples = find_samples(organization)
        self.values_by_name = {
            **{f"{model._meta.model_name}id": [row.pk] for model, row in samples.items()},
            **list_file_parameters(samples),
            "contenttypeid": [ContentType.objects.get_for_model(User).pk],
        }
        self.ids = [row.pk for row in samples.values() if not isinstance(row.pk, int)]

    def list_values(self, name):
        """Return every id if `name` does not say which model it refers to."""
        return self.values_by_name.get(name.replace("_", "").lower(), self.ids)

    def get_value(self, name, index):
        values = self.list_values(name)
        return str(values[index % len(values)])

    def expand(self, template, pattern):
        """Return `template` once for each set of values of its parameters."""
        return [self.fill(template, pattern, index) for index in range(len(self.ids))]

    def fill(self, template, pattern, index):
        return pattern.sub(lambda match: self.get_value(match[1], index), template)


def list_routes(patterns, prefix="/"):
    for pattern in patterns:
        route = prefix + str(pattern.pattern)
        if hasattr(pattern, "url_patterns"):
            yield from list_routes(pattern.url_patterns, route)
        else:
            yield route


def list_console_probes(foreign, own_samples):
    for route in list_routes(get_resolver().url_patterns):
        # The two regular expressions are Django's list of an app's pages and its catch-all.
        if not route.startswith("/console/") or "(?P<" in route:
            continue
        model = find_route_model(route)
        foreign_id = str(foreign.samples[model].pk)
        for url in foreign.expand(fill_object_id(route, foreign_id), ROUTE_PARAMETER_PATTERN):
            yield Probe("GET", url)
            if "object_id>" in route:
                yield Probe("POST", url, FORM_BODY)
        if "object_id>" in route and model in own_samples:
            own_route = fill_object_id(route, str(own_samples[model].pk))
            yield from (
                Probe("GET", url) for url in foreign.expand(own_route, ROUTE_PARAMETER_PATTERN)
            )
    yield Probe("GET", "/console/search/?s=a&extended=1")
    for model_admin in admin.site._registry.values():
        yield from list_relation_probes(model_admin, foreign)


def find_route_model(route):
    models = (model for model in admin.site._registry if route.startswith(get_list_url(model)))
    return next(models, User)


def get_list_url(model):
    return f"/console/{model._meta.app_label}/{model._meta.model_name}/"


def fill_object_id(route, object_id):
    return re.sub(r"<\w+:object_id>", object_id, route)


def list_relation_probes(model_admin, foreign):
    """Name a foreign row in each filter, autocomplete and field of the add form."""
    options, url = model_admin.opts, get_list_url(model_admin.model)
    yield Probe("GET", f"{url}?q=a")
    for lookup in model_admin.allowed_lookups:
        for foreign_id in foreign.list_values(lookup.split("__")[0].removesuffix("_id") + "id"):
            yield Probe("GET", f"{url}?{lookup}={foreign_id}")
    for field in [*options.fields, *options.many_to_many]:
        if field.related_model not in foreign.samples or not field.editable:
            continue
        foreign_id = foreign.samples[field.related_model].pk
        source = {"app_label": options.app_label, "model_name": options.model_name}
        yield Probe(
            "GET", f"/console/autocomplete/?{urlencode(source | {'field_name': field.name})}"
        )
        yield Probe("GET", f"{url}?{field.name}__id__exact={foreign_id}")
        yield Probe("GET", f"{url}add/?{field.name}={foreign_id}")
        yield Probe("POST", f"{url}add/", f"{field.name}={foreign_id}")


def list_api_probes(foreign):
    schema = SchemaGenerator().get_schema(public=True)
    routes = [
        route for route in list_routes(get_resolver().url_patterns) if route.startswith("/api/")
    ]
    assert len(schema["paths"]) == len(routes), "An API route is missing from the schema."
    for path, operations in schema["paths"].items():
        for method, operation in operations.items():
            for index in range(len(foreign.ids)):
                builder = ExampleBuilder(schema["components"]["schemas"], foreign, index)
                url = foreign.fill(f"/api/v1{path}", SCHEMA_PARAMETER_PATTERN, index)
                yield Probe(
                    method.upper(),
                    url + builder.build_query(operation),
                    *builder.build_body(operation),
                )


@dataclass
class ExampleBuilder:
    """Builds a valid request in which every UUID is that of a foreign row."""

    schemas: dict
    foreign: ForeignValues
    index: int

    def build_query(self, operation):
        parameters = [entry for entry in operation.get("parameters", []) if entry["in"] == "query"]
        values = {
            entry["name"]: self.build_value(entry["name"], entry["schema"]) for entry in parameters
        }
        return f"?{urlencode(values)}"

    def build_body(self, operation):
        """Return the body and its content type."""
        content = operation.get("requestBody", {}).get("content", {})
        if form := content.get("multipart/form-data"):
            return encode_multipart(
                BOUNDARY, self.build_value("", form["schema"])
            ), MULTIPART_CONTENT
        document = content.get("application/json")
        return json.dumps(document and self.build_value("", document["schema"])), "application/json"

    def build_value(self, name, schema):
        if "$ref" in schema:
            return self.build_value(name, self.schemas[schema["$ref"].rpartition("/")[2]])
        if schema.get("nullable"):
            return None
        if alternatives := schema.get("allOf") or schema.get("oneOf"):
            return self.build_value(name, alternatives[0])
        if "enum" in schema:
            return schema["enum"][0]
        if schema.get("format") == "uuid":
            return self.foreign.get_value(name, self.index)
        if schema.get("format") == "binary":
            return build_upload()
        if schema["type"] == "object":
            return {
                key: self.build_value(key, value) for key, value in schema["properties"].items()
            }
        if schema["type"] == "string":
            text = "a" * (64 if "pattern" in schema else 10)
            return STRINGS_BY_FORMAT.get(schema.get("format"), text)
        return {"array": [], "boolean": False}.get(schema["type"], schema.get("minimum", 1))
