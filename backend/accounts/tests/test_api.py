from datetime import timedelta

import pytest
from django.utils import timezone
from rest_framework.test import APIClient

from accounts.tests.factories import PASSWORD, UserFactory
from core.tests.clients import create_api_client, get_error

FAILURE_LIMIT = 5


def log_in(user, **overrides):
    credentials = {
        "organizationCode": user.organization.code,
        "username": user.username,
        "password": PASSWORD,
        "deviceName": "Flight deck iPad",
    }
    return APIClient().post("/api/v1/auth/login", credentials | overrides)


def fail_logins(user, count=FAILURE_LIMIT, **overrides):
    for _ in range(count):
        log_in(user, password="incorrect", **overrides)


def disable_account(user):
    user.is_active = False
    user.save()


def test_login_returns_the_user_and_organization(user, organization):
    body = log_in(user).json()

    assert body["user"] == {
        "id": str(user.id),
        "orgId": str(organization.id),
        "name": user.name,
        "username": user.username,
        "crewRole": "captain",
        "status": "active",
    }
    assert body["organization"] == {
        "id": str(organization.id),
        "name": organization.name,
        "code": organization.code,
        "dutyPhone": "",
    }


def test_login_returns_a_token_that_authenticates(user):
    token = log_in(user).json()["token"]

    response = APIClient().get("/api/v1/assignments", HTTP_AUTHORIZATION=f"Bearer {token}")

    assert response.json()["user"]["id"] == str(user.id)


def test_login_ignores_case_and_outer_spaces(organization):
    user = UserFactory(organization=organization, username="ö.Berg", email="berg@example.com")

    response = log_in(user, organizationCode=f" {organization.code.lower()} ", username=" Ö.BERG ")

    assert response.status_code == 200


def test_login_selects_the_account_of_the_named_organization(user):
    foreign_user = UserFactory(username=user.username)

    assert log_in(foreign_user).json()["user"]["id"] == str(foreign_user.id)


def test_login_truncates_a_long_device_name(user):
    log_in(user, deviceName="x" * 300)

    assert user.devices.get().device_name == "x" * 100


@pytest.mark.parametrize("field", ["organizationCode", "username", "password"])
def test_login_returns_401_for_an_incorrect_credential(user, field):
    assert get_error(log_in(user, **{field: "incorrect"})) == (401, "invalid_credentials")


def test_login_returns_401_for_a_username_that_grows_when_normalized(user):
    username = "\N{LATIN SMALL LIGATURE FFI}" * 150

    assert get_error(log_in(user, username=username)) == (401, "invalid_credentials")


def test_login_returns_403_for_a_disabled_account(user):
    disable_account(user)

    assert get_error(log_in(user)) == (403, "disabled")


def test_login_hides_that_an_account_is_disabled_without_its_password(user):
    disable_account(user)

    assert get_error(log_in(user, password="incorrect")) == (401, "invalid_credentials")


def test_lockout_refuses_the_correct_password(user):
    fail_logins(user)

    assert get_error(log_in(user)) == (429, "locked_out")


def test_lockout_counts_every_spelling_of_a_username_together(user):
    fail_logins(user, 3, username=user.username.upper())
    fail_logins(user, 2, username=f" {user.username}")

    assert log_in(user).status_code == 429


def test_lockout_applies_to_an_unknown_username(user):
    fail_logins(user, username="nobody")

    assert log_in(user, username="nobody").status_code == 429


def test_lockout_reports_the_remaining_seconds(user, time_machine):
    time_machine.move_to(timezone.now(), tick=False)
    fail_logins(user)
    time_machine.shift(timedelta(minutes=10))

    assert log_in(user)["Retry-After"] == "300"


def test_lockout_ends_after_15_minutes_despite_further_attempts(user, time_machine):
    time_machine.move_to(timezone.now())
    fail_logins(user)
    time_machine.shift(timedelta(minutes=14))
    fail_logins(user, 1)
    time_machine.shift(timedelta(minutes=2))

    assert log_in(user).status_code == 200


def test_lockout_spares_other_users_at_the_same_address(user, organization):
    fail_logins(user)

    assert log_in(UserFactory(organization=organization)).status_code == 200


def test_lockout_spares_signed_in_devices(user, api_client):
    fail_logins(user)

    assert api_client.get("/api/v1/assignments").status_code == 200


def test_successful_login_resets_the_failure_count(user):
    fail_logins(user, FAILURE_LIMIT - 1)
    log_in(user)
    fail_logins(user, FAILURE_LIMIT - 1)

    assert log_in(user).status_code == 200


def test_logout_invalidates_the_token(api_client):
    assert api_client.post("/api/v1/auth/logout").status_code == 204

    assert get_error(api_client.get("/api/v1/assignments")) == (401, "not_authenticated")


def test_logout_keeps_other_devices_signed_in(user):
    phone, tablet = create_api_client(user), create_api_client(user)

    phone.post("/api/v1/auth/logout")

    assert tablet.get("/api/v1/assignments").status_code == 200


@pytest.mark.parametrize("header", ["", "Bearer", "Bearer unknown", "Bearer a\0b", "Bearer a b"])
def test_invalid_authorization_header_returns_401(db, header):
    response = APIClient().get("/api/v1/assignments", HTTP_AUTHORIZATION=header)

    assert get_error(response) == (401, "not_authenticated")


def test_token_of_a_disabled_account_returns_403(user, api_client):
    disable_account(user)

    assert get_error(api_client.get("/api/v1/assignments")) == (403, "disabled")


def test_console_session_does_not_authenticate_the_api(console_client):
    assert console_client.get("/api/v1/assignments").status_code == 401
