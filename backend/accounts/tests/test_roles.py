import pytest
from django.contrib import admin
from django.contrib.auth.models import Permission
from django.core.exceptions import PermissionDenied
from django.core.management import CommandError, call_command
from django.test import Client
from django.urls import reverse

from accounts.models import CustodianRequest
from accounts.roles import ROLE_PERMISSIONS, Role
from accounts.services.passwords import build_password_url
from accounts.services.roles import change_roles
from accounts.tests.factories import UserFactory
from accounts.tests.support import list_audit_entries, list_recipients, run_user_action
from core.errors import ApplicationError
from core.tests.clients import confirm_dialog, create_console_client


@pytest.fixture
def unverified_administrator(console_client, organization):
    """Appointed in the console, so it could be a second account of the one who appointed it."""
    user = UserFactory(organization=organization)
    run_user_action(console_client, "change_roles", user, roles=[Role.ADMINISTRATOR])
    return user


def run_verification(user):
    call_command("verify_administrator", code=user.organization.code, username=user.username)


def list_navigation(organization, role):
    client = create_console_client(UserFactory(organization=organization, roles=[role]))
    sections = client.get(reverse("admin:index")).context["sidebar_navigation"]
    return {item["title"] for section in sections for item in section["items"]}


def request_custodian(client, user):
    roles = [*user.roles, Role.IDENTITY_CUSTODIAN]
    run_user_action(client, "change_roles", user, roles=roles)


def decide_request(actor, user, decision):
    request = CustodianRequest.objects.get(user=user)
    url = reverse(f"admin:accounts_custodianrequest_{decision}", args=[request.pk])
    confirm_dialog(create_console_client(actor), url)
    user.refresh_from_db()


def test_each_permission_of_a_role_exists(db):
    pairs = Permission.objects.values_list("content_type__app_label", "codename")

    assert set().union(*ROLE_PERMISSIONS.values()) - {".".join(pair) for pair in pairs} == set()


def test_each_console_page_belongs_to_a_role(rf, organization):
    request = rf.get("/")
    request.user = UserFactory(organization=organization, roles=Role.values)

    pages = admin.site._registry.values()

    assert [page for page in pages if not page.has_view_permission(request)] == []


@pytest.mark.parametrize(
    ("role", "expected"),
    [
        (Role.ADMINISTRATOR, {"Accounts", "Devices", "Audit log"}),
        (Role.PUBLISHER, {"Bulletins", "Compliance record"}),
        (Role.SAFETY_OFFICER, {"Reports"}),
        (Role.IDENTITY_CUSTODIAN, {"Reports"}),
        (Role.LINE_MANAGER, {"Compliance record", "Devices"}),
    ],
)
def test_role_sees_only_its_own_navigation(organization, role, expected):
    titles = {"Accounts", "Devices", "Audit log", "Bulletins", "Compliance record", "Reports"}

    assert list_navigation(organization, role) & titles == expected


@pytest.mark.parametrize("role", [Role.ADMINISTRATOR, Role.PUBLISHER, Role.LINE_MANAGER])
def test_role_outside_safety_cannot_open_reports(organization, role):
    client = create_console_client(UserFactory(organization=organization, roles=[role]))

    assert client.get(reverse("admin:reports_report_changelist")).status_code == 403


def test_granting_a_role_gives_console_access(console_client, user):
    run_user_action(console_client, "change_roles", user, roles=[Role.PUBLISHER])

    assert (user.roles, user.is_staff) == ([Role.PUBLISHER], True)


def test_removing_the_last_role_ends_an_open_session(console_client, second_administrator):
    client = create_console_client(second_administrator)

    run_user_action(console_client, "change_roles", second_administrator, roles=[])

    assert client.get(reverse("admin:index")).status_code == 302


def test_role_changes_are_logged(console_client, second_administrator):
    run_user_action(console_client, "change_roles", second_administrator, roles=[Role.PUBLISHER])

    assert list_audit_entries() == [
        ("role_removed", "Account administrator"),
        ("role_granted", "Publisher"),
    ]


def test_console_refuses_a_change_of_the_own_roles(second_administrator):
    client = create_console_client(second_administrator)

    response = run_user_action(client, "change_roles", second_administrator, roles=Role.values)

    assert (response.status_code, second_administrator.roles) == (403, [Role.ADMINISTRATOR])


def test_change_roles_refuses_the_actor_as_user(administrator):
    with pytest.raises(ApplicationError, match="Only another administrator"):
        change_roles(user=administrator, roles=[], actor=administrator)


def test_publisher_cannot_grant_a_role(organization, user):
    client = create_console_client(UserFactory(organization=organization, roles=[Role.PUBLISHER]))

    assert run_user_action(client, "change_roles", user, roles=Role.values).status_code == 403


def test_two_administrators_cannot_remove_each_other(administrator, second_administrator):
    change_roles(user=second_administrator, roles=[], actor=administrator)

    with pytest.raises(PermissionDenied):
        change_roles(user=administrator, roles=[], actor=second_administrator)


def test_first_role_invalidates_the_displayed_invitation_link(console_client, user):
    user.set_unusable_password()
    user.save()
    url = build_password_url(user=user)

    run_user_action(console_client, "change_roles", user, roles=[Role.SAFETY_OFFICER])

    assert "This link no longer works" in Client().get(url).text


def test_custodian_request_grants_nothing(console_client, user):
    request_custodian(console_client, user)

    assert (user.roles, user.has_custodian_request) == ([], True)


def test_custodian_request_emails_the_approvers(console_client, second_administrator, user):
    request_custodian(console_client, user)

    assert list_recipients() == [second_administrator.email]


def test_second_administrator_approves_a_custodian(console_client, second_administrator, user):
    request_custodian(console_client, user)

    decide_request(second_administrator, user, "approve")

    assert user.has_perm("reports.reveal_reporter")


def test_requester_cannot_approve_a_custodian(console_client, administrator, user):
    request_custodian(console_client, user)

    decide_request(administrator, user, "approve")

    assert user.roles == []


def test_candidate_cannot_approve_their_own_request(console_client, second_administrator):
    request_custodian(console_client, second_administrator)

    decide_request(second_administrator, second_administrator, "approve")

    assert second_administrator.roles == [Role.ADMINISTRATOR]


def test_unverified_administrator_cannot_approve_a_custodian(
    console_client, unverified_administrator, user
):
    request_custodian(console_client, user)

    decide_request(unverified_administrator, user, "approve")

    assert user.roles == []


def test_unverified_administrator_cannot_request_a_custodian(unverified_administrator, user):
    request_custodian(create_console_client(unverified_administrator), user)

    assert not CustodianRequest.objects.exists()


def test_stored_request_of_an_unverified_administrator_cannot_be_approved(
    administrator, unverified_administrator, user
):
    CustodianRequest.objects.create(user=user, requested_by=unverified_administrator)

    decide_request(administrator, user, "approve")

    assert user.roles == []


def test_verify_administrator_command_allows_an_approval(
    console_client, unverified_administrator, user
):
    request_custodian(console_client, user)

    run_verification(unverified_administrator)
    decide_request(unverified_administrator, user, "approve")

    assert user.roles == [Role.IDENTITY_CUSTODIAN]


def test_verify_administrator_command_refuses_an_invited_account(unverified_administrator):
    unverified_administrator.set_unusable_password()
    unverified_administrator.save()

    with pytest.raises(CommandError, match="must choose a password"):
        run_verification(unverified_administrator)


def test_verify_administrator_command_refuses_an_account_without_the_role(user):
    with pytest.raises(CommandError, match="not an account administrator"):
        run_verification(user)


def test_declining_ends_the_request(console_client, second_administrator, user):
    request_custodian(console_client, user)

    decide_request(second_administrator, user, "decline")

    assert (user.roles, user.has_custodian_request) == ([], False)


def test_invited_account_cannot_be_proposed_as_custodian(console_client, user):
    user.set_unusable_password()
    user.save()

    request_custodian(console_client, user)

    assert not CustodianRequest.objects.exists()


def test_grant_role_command_appoints_an_administrator(user):
    call_command(
        "grant_role", code=user.organization.code, username=user.username, role="administrator"
    )

    user.refresh_from_db()
    assert user.has_perm("accounts.manage_roles")


def test_grant_role_command_invalidates_the_link_that_the_console_showed(user):
    user.set_unusable_password()
    user.save()
    url = build_password_url(user=user)

    call_command(
        "grant_role", code=user.organization.code, username=user.username, role="safety_officer"
    )

    assert "This link no longer works" in Client().get(url, follow=True).text


def test_grant_role_command_refuses_identity_custodian(user):
    with pytest.raises(CommandError, match="invalid choice"):
        call_command("grant_role", code="X", username=user.username, role="identity_custodian")
