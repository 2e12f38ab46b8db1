import pytest
from django.test import Client
from django.urls import reverse

from accounts.models import User
from accounts.services.passwords import build_password_url
from accounts.tests.factories import PASSWORD, CrewGroupFactory, UserFactory
from accounts.tests.support import get_emailed_url
from core.admin.urls import get_change_url
from core.models import OutgoingEmail
from core.tests.clients import confirm_dialog, create_staff_client

NEW_PASSWORD = "a much better passphrase"


def sign_in(user, password=PASSWORD):
    credentials = {
        "organization_code": user.organization.code.lower(),
        "username": user.username,
        "password": password,
    }
    return Client().post(reverse("admin:login"), credentials)


def build_account_data(**overrides):
    return {
        "name": "Ana Ruiz",
        "username": "a.ruiz",
        "email": "ana@example.com",
        "crew_role": "cabin",
        "is_active": "on",
    } | overrides


def add_account(client, **overrides):
    return client.post(reverse("admin:accounts_user_add"), build_account_data(**overrides))


def choose_password(url):
    client = Client()
    form_url = client.get(url).url
    client.post(form_url, {"new_password1": NEW_PASSWORD, "new_password2": NEW_PASSWORD})


def test_staff_sign_in_with_the_organization_code(administrator):
    assert sign_in(administrator).url == reverse("admin:index")


def test_crew_cannot_sign_in_to_the_console(user):
    assert "no console access" in sign_in(user).text


def test_console_sign_in_shows_the_lockout(administrator):
    for _ in range(5):
        sign_in(administrator, "incorrect")

    assert "Try again in 15 min." in sign_in(administrator).text


def test_disabling_an_account_ends_its_console_session(console_client, administrator):
    administrator.is_active = False
    administrator.save()

    assert console_client.get(reverse("admin:index")).status_code == 302


def test_new_account_belongs_to_the_staff_organization(console_client, organization):
    add_account(console_client)

    assert User.objects.get(username="a.ruiz").organization == organization


def test_invitation_link_sets_the_password(console_client):
    add_account(console_client)

    choose_password(get_emailed_url("ana@example.com"))

    assert User.objects.get(username="a.ruiz").check_password(NEW_PASSWORD)


def test_password_link_works_once(user):
    url = build_password_url(user=user)
    choose_password(url)

    assert "This link no longer works" in Client().get(url).text


def test_setting_a_password_signs_out_every_device(user, api_client):
    choose_password(build_password_url(user=user))

    assert api_client.get("/api/v1/assignments").status_code == 401


def test_console_changes_a_password_only_through_an_emailed_link(console_client, administrator):
    data = {"old_password": PASSWORD, "new_password1": NEW_PASSWORD, "new_password2": NEW_PASSWORD}

    response = console_client.post(reverse("admin:password_change"), data)

    administrator.refresh_from_db()
    assert administrator.check_password(PASSWORD)
    assert response.url.startswith(reverse("forgot-password"))


def test_duplicate_username_is_a_form_error(console_client, user):
    response = add_account(console_client, username=user.username.upper())

    assert "An account with this username already exists." in response.text


def test_username_of_another_organization_is_available(console_client):
    assert add_account(console_client, username=UserFactory().username).status_code == 302


def test_account_page_shows_the_link_of_an_invited_account(console_client):
    add_account(console_client)

    response = console_client.get(get_change_url(User.objects.get(username="a.ruiz")))

    assert "/account/password/" in response.text


def test_account_page_hides_the_invitation_link_from_read_only_staff(console_client, organization):
    add_account(console_client)
    client = create_staff_client(organization, "view_user")

    response = client.get(get_change_url(User.objects.get(username="a.ruiz")))

    assert "/account/password/" not in response.text


def test_account_page_shows_no_password_or_link_of_an_account_in_use(console_client, user):
    html = console_client.get(get_change_url(user)).text

    assert "/account/password/" not in html
    assert 'name="password' not in html


@pytest.mark.parametrize("field", ["password", "is_staff", "roles", "email"])
def test_account_form_ignores_a_privileged_field(console_client, user, field):
    expected = getattr(user, field)

    console_client.post(get_change_url(user), build_account_data(**{field: "on"}))

    user.refresh_from_db()
    assert (user.name, getattr(user, field)) == ("Ana Ruiz", expected)


def test_send_password_link_emails_the_account_owner(console_client, user):
    confirm_dialog(
        console_client, reverse("admin:accounts_user_send_password_link", args=[user.pk])
    )

    assert OutgoingEmail.objects.get().recipient == user.email


def test_staff_cannot_disable_their_own_account(console_client, administrator):
    console_client.post(get_change_url(administrator), build_account_data(is_active=""))

    administrator.refresh_from_db()
    assert administrator.is_active


def test_account_cannot_be_deleted(console_client, user):
    url = reverse("admin:accounts_user_delete", args=[user.pk])

    assert console_client.post(url, {"post": "yes"}).status_code == 403


def test_group_list_counts_active_members(console_client, organization):
    group = CrewGroupFactory(organization=organization)
    UserFactory(organization=organization, crew_groups=[group])
    UserFactory(organization=organization, crew_groups=[group], is_active=False)

    response = console_client.get(reverse("admin:accounts_crewgroup_changelist"))

    assert response.context["cl"].result_list[0].member_count == 1


def test_organization_page_saves_the_duty_phone(console_client, organization):
    data = {"name": organization.name, "duty_phone": "+44 20 7946 0000"}

    console_client.post(get_change_url(organization), data)

    organization.refresh_from_db()
    assert organization.duty_phone == "+44 20 7946 0000"
