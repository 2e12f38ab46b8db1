import json

import pytest
from django.conf import settings
from django.core.management import call_command
from rest_framework import serializers
from rest_framework.test import APIClient

from core.api.exceptions import build_validation_error
from core.api.serializers import CamelCaseSerializer

LOGIN_URL = "/api/v1/auth/login"
MAX_JSON_BYTE_COUNT = 1024 * 1024


class LegSerializer(CamelCaseSerializer):
    trip_number = serializers.CharField()

    def validate_trip_number(self, trip_number):
        return trip_number.upper()


class DutySerializer(CamelCaseSerializer):
    flown_legs = LegSerializer(many=True)
    leg_count = serializers.SerializerMethodField()

    def get_leg_count(self, duty):
        return len(duty["flown_legs"])


def post_body(body):
    return APIClient().post(LOGIN_URL, body, content_type="application/json")


def test_serializer_writes_camel_case():
    duty = {"flown_legs": [{"trip_number": "LK1"}]}

    assert DutySerializer(duty).data == {"flownLegs": [{"tripNumber": "LK1"}], "legCount": 1}


def test_serializer_validates_camel_case_with_snake_case_methods():
    serializer = DutySerializer(data={"flownLegs": [{"tripNumber": "lk1"}]})

    assert serializer.is_valid()
    assert serializer.validated_data == {"flown_legs": [{"trip_number": "LK1"}]}


def test_nested_validation_error_is_keyed_by_its_path():
    serializer = DutySerializer(data={"flownLegs": [{"tripNumber": "LK1"}, {}]})
    serializer.is_valid()

    assert build_validation_error(serializer.errors) == {
        "code": "invalid",
        "message": "Some fields are not valid.",
        "fields": {"flownLegs.1.tripNumber": ["This field is required."]},
    }


@pytest.mark.parametrize(
    ("body", "expected_code"),
    [
        pytest.param("{", "parse_error", id="malformed"),
        pytest.param(b"\xff\xfe", "parse_error", id="not-utf-8"),
        pytest.param("[" * 200_000, "parse_error", id="deeply-nested"),
        pytest.param("[]", "invalid", id="array"),
        pytest.param("null", "invalid", id="null"),
        pytest.param('{"username": "a\\u0000"}', "invalid", id="nul-character"),
    ],
)
def test_invalid_body_returns_400(body, expected_code):
    response = post_body(body)

    assert (response.status_code, response.json()["code"]) == (400, expected_code)


@pytest.mark.parametrize("byte_count", [MAX_JSON_BYTE_COUNT + 1, 10 * MAX_JSON_BYTE_COUNT])
def test_body_over_the_limit_returns_413(byte_count):
    response = post_body(" " * byte_count)

    assert response.status_code == 413
    assert response.json()["message"] == "A request may be at most 1 MB."


def test_body_at_the_limit_is_parsed():
    response = post_body(json.dumps({}).ljust(MAX_JSON_BYTE_COUNT))

    assert response.json()["code"] == "invalid"


def test_unknown_path_returns_the_error_shape():
    response = APIClient().post("/api/v1/unknown", HTTP_ACCEPT="image/png")

    assert response.status_code == 404
    assert response.json() == {"code": "not_found", "message": "Not found."}


def test_unhandled_exception_returns_the_error_shape(api_client, monkeypatch):
    monkeypatch.setattr("accounts.views.build_account", lambda user: 1 / 0)
    api_client.raise_request_exception = False

    response = api_client.get("/api/v1/assignments")

    assert (response.status_code, response.json()["code"]) == (500, "server_error")


def test_openapi_file_is_current_and_has_no_warning(tmp_path):
    schema_path = tmp_path / "openapi.yaml"

    call_command("spectacular", file=str(schema_path), validate=True, fail_on_warn=True)

    assert schema_path.read_text() == (settings.BASE_DIR / "openapi.yaml").read_text()
