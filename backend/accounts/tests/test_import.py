import pytest
from django.core.files.uploadedfile import SimpleUploadedFile
from django.db import connection
from django.test.utils import CaptureQueriesContext

from accounts.models import CrewGroup, User
from accounts.roles import Role
from accounts.tasks import invite_pending_accounts
from accounts.tests.factories import CrewGroupFactory, OrganizationFactory, UserFactory
from accounts.tests.support import list_audit_entries, list_recipients
from bulletins.tests.factories import create_published_bulletin
from compliance.selectors import list_current_assignments
from core.tests.clients import create_console_client

IMPORT_URL = "/console/accounts/user/import/"
HEADER = "Name,Username,E-mail,Crew role,Fleet,Status"
ANA = "Ana Ruiz,a.ruiz,ana@example.com,First Officer,M200,"


def preview_rows(client, *rows):
    file = SimpleUploadedFile("crew.csv", "\r\n".join([HEADER, *rows]).encode("utf-8-sig"))
    return client.post(IMPORT_URL, {"file": file})


def confirm_without_worker(client, response):
    return client.post(IMPORT_URL, {"import_id": response.context["crew_import"].pk}, follow=True)


def confirm_import(client, response):
    confirmation = confirm_without_worker(client, response)
    invite_pending_accounts()
    return confirmation


def import_rows(client, *rows):
    return confirm_import(client, preview_rows(client, *rows))


def build_row(user, *, email=None, fleet="", status=""):
    return f"{user.name},{user.username.upper()},{email or user.email},Captain,{fleet},{status}"


def test_preview_creates_nothing(console_client):
    preview_rows(console_client, ANA)

    assert (User.objects.count(), CrewGroup.objects.count(), list_recipients()) == (1, 0, [])


def test_import_creates_the_account_and_its_group(console_client, organization):
    import_rows(console_client, ANA)

    user = User.objects.get(organization=organization, username="a.ruiz")
    assert (user.name, user.crew_role, user.is_staff) == ("Ana Ruiz", "first_officer", False)
    assert list(user.crew_groups.values_list("name", "kind")) == [("M200", "fleet")]


def test_import_invites_only_active_accounts(console_client):
    import_rows(console_client, ANA, "Ben,ben,ben@example.com,Cabin,,Disabled")

    assert list_recipients() == ["ana@example.com"]


def test_import_assigns_published_content(console_client, organization):
    bulletin = create_published_bulletin(organization)

    import_rows(console_client, ANA)

    assert list_current_assignments().get(user__username="a.ruiz").target_id == bulletin.id


def test_import_enqueues_the_invitations(
    console_client, django_capture_on_commit_callbacks, mailoutbox
):
    with django_capture_on_commit_callbacks(execute=True):
        confirm_without_worker(console_client, preview_rows(console_client, ANA))

    assert [message.to for message in mailoutbox] == [["ana@example.com"]]


def test_import_request_leaves_new_assignments_to_the_worker(console_client, organization):
    create_published_bulletin(organization)

    confirm_without_worker(console_client, preview_rows(console_client, ANA))

    assert not list_current_assignments().filter(user__username="a.ruiz").exists()


def test_worker_assigns_each_organization_in_batches(organization, monkeypatch):
    monkeypatch.setattr("accounts.services.invitations.INVITATION_BATCH_SIZE", 2)
    bulletins = [
        create_published_bulletin(owner) for owner in (organization, OrganizationFactory())
    ]
    expected = {
        (
            UserFactory(organization=bulletin.organization, is_invitation_pending=True).id,
            bulletin.id,
        )
        for bulletin in bulletins * 3
    }

    invite_pending_accounts()

    assert set(list_current_assignments().values_list("user", "target_id")) == expected


def test_account_disabled_before_its_invitation_is_not_invited(console_client):
    confirm_without_worker(console_client, preview_rows(console_client, ANA))
    User.objects.filter(username="a.ruiz").update(is_active=False)

    invite_pending_accounts()

    assert list_recipients() == []


def test_import_is_logged(console_client):
    import_rows(console_client, ANA)

    assert list_audit_entries() == [("accounts_imported", "1 added, 0 updated, 0 unchanged")]


def test_same_file_again_has_nothing_to_import(console_client, user):
    rows = [ANA, build_row(user, email="new@example.com", status="no")]
    import_rows(console_client, *rows)

    assert "nothing to import" in preview_rows(console_client, *rows).text


def test_confirming_twice_invites_once(console_client):
    response = preview_rows(console_client, ANA)

    confirm_import(console_client, response)
    confirm_import(console_client, response)

    assert list_recipients() == ["ana@example.com"]


def test_one_bad_row_blocks_the_whole_file(console_client):
    response = preview_rows(console_client, ANA, "Ben,ben,ben@example.com,Pilot,,")

    assert "Line 3" in response.text
    assert "crew_import" not in response.context


def test_conflict_after_the_preview_imports_nothing(console_client, organization):
    response = preview_rows(console_client, "Ben,ben,ben@example.com,Cabin,,", ANA)
    UserFactory(organization=organization, email="ana@example.com")

    assert "Nothing was imported. Line 3" in confirm_import(console_client, response).text
    assert not User.objects.filter(username="ben").exists()


def test_import_only_proposes_the_address_of_an_account_in_use(console_client, user):
    old_email = user.email

    import_rows(console_client, build_row(user, email="new@example.com"))

    user.refresh_from_db()
    assert (user.email, user.pending_email) == (old_email, "new@example.com")


def test_import_announces_the_new_address_of_an_invited_account(console_client, user):
    user.set_unusable_password()
    user.save()

    import_rows(console_client, build_row(user, email="new@example.com"))

    assert list_recipients() == [user.email, "new@example.com"]
    assert ("email_changed", f"From {user.email} to new@example.com") in list_audit_entries()


def test_update_keeps_the_password_and_roles(console_client, second_administrator):
    import_rows(console_client, build_row(second_administrator, fleet="M200"))

    stored_user = User.objects.get(pk=second_administrator.pk)
    assert stored_user.password == second_administrator.password
    assert stored_user.roles == [Role.ADMINISTRATOR]


def test_fleet_column_replaces_fleets_and_keeps_bases(console_client, organization, user):
    base = CrewGroupFactory(organization=organization, name="Dublin", kind="base")
    user.crew_groups.set([base, CrewGroupFactory(organization=organization)])

    import_rows(console_client, build_row(user, fleet="M200; m300"))

    assert {group.name for group in user.crew_groups.all()} == {"Dublin", "M200", "m300"}


@pytest.mark.parametrize("fleet", ["m200", "M200.", "\uff2d200"])
def test_another_spelling_finds_the_existing_group(console_client, organization, user, fleet):
    group = CrewGroupFactory(organization=organization, name="M200")

    import_rows(console_client, build_row(user, fleet=fleet))

    assert list(user.crew_groups.all()) == [group]


def test_import_cannot_disable_the_actor(console_client, administrator):
    response = preview_rows(console_client, build_row(administrator, status="Disabled"))

    assert "You cannot disable your own account" in response.text


def test_import_leaves_the_same_username_in_another_organization(console_client):
    foreign_user = UserFactory(username="a.ruiz", name="Foreign pilot")

    import_rows(console_client, ANA)

    foreign_user.refresh_from_db()
    assert foreign_user.name == "Foreign pilot"


def test_another_administrator_cannot_confirm_the_preview(console_client, second_administrator):
    confirm_import(create_console_client(second_administrator), preview_rows(console_client, ANA))

    assert not User.objects.filter(username="a.ruiz").exists()


def test_query_count_does_not_grow_with_the_rows(console_client):
    def count_queries(prefix, row_count):
        names = [f"{prefix}{index}" for index in range(row_count)]
        with CaptureQueriesContext(connection) as queries:
            import_rows(
                console_client, *(f"A,{name},{name}@example.com,FO,{prefix}," for name in names)
            )
        return len(queries)

    assert count_queries("a", 2) == count_queries("b", 40)
