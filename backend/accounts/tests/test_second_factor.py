from datetime import timedelta

import pytest
from django.test import Client
from django.urls import reverse
from django.utils import timezone
from django_otp.oath import totp
from django_otp.plugins.otp_totp.models import TOTPDevice

from accounts.tests.factories import PASSWORD
from accounts.tests.support import run_user_action
from config import settings as production_settings
from core.tests.clients import create_console_client

PAGE_URL = "/account/second-factor/"
CONSOLE_URL = "/console/accounts/user/"


@pytest.fixture(autouse=True)
def require_second_factor(settings, time_machine):
    settings.CONSOLE_REQUIRES_SECOND_FACTOR = production_settings.CONSOLE_REQUIRES_SECOND_FACTOR
    time_machine.move_to(timezone.now(), tick=False)


def submit_code(client, user, *, offset=0, url=PAGE_URL):
    client.get(PAGE_URL)
    code = totp(TOTPDevice.objects.get(user=user).bin_key) + offset
    return client.post(url, {"code": f"{code:06}"})


def test_password_alone_opens_no_console_page(console_client):
    assert console_client.get(CONSOLE_URL).url == f"{PAGE_URL}?next={CONSOLE_URL}"


def test_valid_code_opens_the_console(console_client, administrator):
    submit_code(console_client, administrator)

    assert console_client.get(CONSOLE_URL).status_code == 200


def test_incorrect_code_keeps_the_console_closed(console_client, administrator):
    submit_code(console_client, administrator, offset=1)

    assert console_client.get(CONSOLE_URL).status_code == 302


def test_code_works_once(console_client, administrator):
    submit_code(console_client, administrator)

    response = submit_code(create_console_client(administrator), administrator)

    assert "already used" in response.text


def test_failure_delays_the_next_attempt(console_client, administrator, time_machine):
    submit_code(console_client, administrator, offset=1)
    assert "Too many attempts" in submit_code(console_client, administrator).text

    time_machine.shift(timedelta(seconds=2))
    assert submit_code(console_client, administrator).status_code == 302


def test_key_is_not_shown_after_setup(console_client, administrator):
    submit_code(console_client, administrator)

    assert "setup_key" not in create_console_client(administrator).get(PAGE_URL).context


def test_new_sign_in_replaces_an_unconfirmed_key(console_client, administrator):
    first_key = console_client.get(PAGE_URL).context["setup_key"]
    client = Client()
    credentials = {"username": administrator.username, "password": PASSWORD}

    client.post(
        reverse("admin:login"),
        {"organization_code": administrator.organization.code, **credentials},
    )

    assert client.get(PAGE_URL).context["setup_key"] != first_key


def test_next_url_of_another_site_is_ignored(console_client, administrator):
    response = submit_code(console_client, administrator, url=f"{PAGE_URL}?next=//example.com/")

    assert response.url == reverse("admin:index")


def test_reset_ends_a_verified_session(console_client, administrator, second_administrator):
    client = create_console_client(second_administrator)
    submit_code(client, second_administrator)
    submit_code(console_client, administrator)

    run_user_action(console_client, "reset_authenticator", second_administrator)

    assert client.get(CONSOLE_URL).status_code == 302


def test_page_needs_the_password_first(db):
    assert Client().get(PAGE_URL).url.startswith(reverse("admin:login"))
