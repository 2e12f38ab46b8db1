"""Password resets and e-mail changes, neither of which lets staff take an account over."""

from datetime import timedelta

import pytest
from django.core.management import call_command
from django.test import Client
from django.urls import reverse
from django.utils import timezone

from accounts.services.accounts import update_account
from accounts.services.passwords import build_password_url
from accounts.tests.factories import PASSWORD, UserFactory
from accounts.tests.support import (
    get_emailed_url,
    list_audit_entries,
    list_recipients,
    run_user_action,
)
from audit.services import OPERATOR
from core.admin.urls import get_change_url

OLD_EMAIL = "old@example.com"
NEW_EMAIL = "new@example.com"


def request_reset(organization, username_or_email):
    data = {"organization_code": organization.code.lower(), "username_or_email": username_or_email}
    return Client().post(reverse("forgot-password"), data)


def confirm_email(user, url, password=PASSWORD):
    response = Client().post(url, {"password": password})
    user.refresh_from_db()
    return response


@pytest.fixture
def confirmation_url(console_client, user):
    run_user_action(console_client, "change_email", user, email=NEW_EMAIL)
    return get_emailed_url(NEW_EMAIL)


@pytest.mark.parametrize("attribute", ["username", "email"])
def test_forgot_password_emails_a_working_link(organization, user, attribute):
    request_reset(organization, f" {getattr(user, attribute).upper()} ")

    assert "Choose your password" in Client().get(get_emailed_url(user.email), follow=True).text


def test_forgot_password_answers_alike_for_an_unknown_account(organization, user):
    known, unknown = (request_reset(organization, name) for name in (user.username, "nobody"))

    assert known.url == unknown.url


def test_forgot_password_sends_one_link_in_five_minutes(organization, user, time_machine):
    request_reset(organization, user.username)
    request_reset(organization, user.username)
    time_machine.move_to(timezone.now() + timedelta(minutes=6))
    request_reset(organization, user.username)

    assert len(list_recipients()) == 2


def test_forgot_password_ignores_disabled_and_foreign_accounts(organization):
    request_reset(organization, UserFactory(organization=organization, is_active=False).username)
    request_reset(organization, UserFactory().email)

    assert list_recipients() == []


def test_password_link_is_logged(console_client, user):
    run_user_action(console_client, "send_password_link", user)

    assert list_audit_entries() == [("password_link_sent", user.email)]


def test_password_page_names_the_address_that_receives_resets(user):
    assert user.email in Client().get(build_password_url(user=user), follow=True).text


def test_update_account_keeps_the_address_of_an_account_in_use(user):
    expected, user.email = user.email, NEW_EMAIL

    update_account(user=user, crew_groups=[], actor=OPERATOR)

    user.refresh_from_db()
    assert user.email == expected


@pytest.fixture
def readdressed_user(console_client, organization):
    """An invited safety officer whose address an administrator replaced."""
    user = UserFactory(organization=organization, email=OLD_EMAIL, roles=["safety_officer"])
    user.set_unusable_password()
    user.save()
    data = {"name": user.name, "username": user.username, "crew_role": "other", "is_active": "on"}
    console_client.post(get_change_url(user), data | {"email": NEW_EMAIL})
    return user


def test_new_address_of_an_invited_account_is_told_to_both_addresses(readdressed_user):
    assert list_recipients() == [NEW_EMAIL, OLD_EMAIL]


def test_new_address_of_an_invited_account_is_logged(readdressed_user):
    assert list_audit_entries() == [("email_changed", f"From {OLD_EMAIL} to {NEW_EMAIL}")]


def test_password_link_goes_to_the_old_address_until_confirmed(
    console_client, user, confirmation_url
):
    run_user_action(console_client, "send_password_link", user)

    assert "/account/password/" in get_emailed_url(f"{user.username}@example.com")


def test_owner_confirms_the_address_with_their_password(user, confirmation_url):
    confirm_email(user, confirmation_url)

    assert (user.email, user.pending_email) == (NEW_EMAIL, "")


def test_confirmation_link_alone_changes_nothing(user, confirmation_url):
    confirm_email(user, confirmation_url, password="incorrect")

    assert user.email != NEW_EMAIL


def test_confirmation_shares_the_sign_in_lockout(user, confirmation_url):
    for _ in range(5):
        confirm_email(user, confirmation_url, password="incorrect")

    assert "Too many failed attempts" in confirm_email(user, confirmation_url).text


def test_changed_address_is_announced_to_the_old_one(user, confirmation_url):
    old_email = user.email

    confirm_email(user, confirmation_url)

    assert old_email in list_recipients()


def test_later_proposal_invalidates_the_earlier_link(console_client, user, confirmation_url):
    run_user_action(console_client, "change_email", user, email="other@example.com")

    assert "This link no longer works" in confirm_email(user, confirmation_url).text


def test_recover_account_sends_a_link_to_the_new_address(user):
    call_command(
        "recover_account", code=user.organization.code, username=user.username, email=NEW_EMAIL
    )

    assert "Choose your password" in Client().get(get_emailed_url(NEW_EMAIL), follow=True).text
