import re
from datetime import UTC, date, datetime, timedelta

import pytest
from django.urls import reverse
from django.utils import timezone

from accounts.holdings import list_holdings
from accounts.roles import Role
from accounts.selectors import list_stale_devices
from accounts.services.devices import register_device
from accounts.services.passwords import set_password
from accounts.tests.factories import DeviceTokenFactory, UserFactory
from accounts.tests.support import list_audit_entries
from core.admin.urls import get_change_url
from core.tests.clients import confirm_dialog, create_api_client, create_console_client
from documents.tests.factories import DocumentFactory, RevisionFactory

STATUS_URL = "/api/v1/device-status"
LIST_URL = "/console/accounts/devicetoken/"


@pytest.fixture
def device(api_client, user):
    return user.devices.get()


def post_revocation(client, device):
    return confirm_dialog(client, reverse("admin:accounts_devicetoken_revoke", args=[device.pk]))


def get_error_code(api_client):
    return api_client.get("/api/v1/assignments").json().get("code")


def test_status_stores_the_date_and_the_revisions(api_client, device, organization, time_machine):
    revision = RevisionFactory(document=DocumentFactory(organization=organization))
    time_machine.move_to(datetime(2030, 3, 3, 14, 37, tzinfo=UTC))

    api_client.put(STATUS_URL, {"revisionIds": [revision.id, revision.id]})

    device.refresh_from_db()
    assert (device.last_synced_on, device.revision_ids) == (date(2030, 3, 3), [revision.id])


def test_status_refuses_a_malformed_id(api_client):
    assert api_client.put(STATUS_URL, {"revisionIds": ["14"]}).status_code == 400


def test_no_page_shows_the_time_of_a_sync_or_sign_in(console_client, user):
    device = register_device(user=user, device_name="Tablet")

    pages = [LIST_URL, get_change_url(device), get_change_url(user)]

    html = "".join(console_client.get(url).text for url in pages)
    assert re.search(r"\d\d:\d\d", html) is None


def test_list_refuses_a_filter_on_the_sign_in_time(console_client):
    assert console_client.get(LIST_URL, {"created__gte": "2027-01-01 12:00"}).status_code == 400


def test_device_page_omits_the_token(console_client, device):
    assert device.key not in console_client.get(get_change_url(device)).text


def test_holdings_mark_a_superseded_revision(organization, device):
    document = DocumentFactory(organization=organization)
    old = RevisionFactory(document=document, effective_date=date(2020, 1, 1))
    new = RevisionFactory(document=document, effective_date=date(2021, 1, 1))
    device.revision_ids = [old.id]

    [holding] = list_holdings(device=device)

    assert (holding.held_revisions, holding.revision_in_force) == ([old], new)
    assert not holding.is_current


def test_holdings_omit_a_revision_of_another_organization(device):
    device.revision_ids = [RevisionFactory().id]

    assert list_holdings(device=device) == []


def test_stale_devices_are_those_in_use_without_a_sync_for_a_week(organization, user):
    week_ago = timezone.localdate() - timedelta(days=7)
    stale_device = DeviceTokenFactory(user=user, last_synced_on=week_ago)
    DeviceTokenFactory(user=user, last_synced_on=week_ago + timedelta(days=1))
    DeviceTokenFactory(user=user, last_synced_on=week_ago, revoked_at=timezone.now())

    assert list(list_stale_devices(organization_id=organization.id)) == [stale_device]


def test_revoked_device_is_refused(console_client, api_client, device):
    post_revocation(console_client, device)

    assert get_error_code(api_client) == "device_revoked"


def test_revocation_leaves_the_other_devices(console_client, user, device):
    other_client = create_api_client(user)

    post_revocation(console_client, device)

    assert get_error_code(other_client) is None


def test_revocation_outlasts_a_password_reset(console_client, api_client, user, device):
    post_revocation(console_client, device)

    set_password(user=user, password="another passphrase")

    assert get_error_code(api_client) == "device_revoked"


def test_password_reset_keeps_the_device_revocable(console_client, api_client, user, device):
    set_password(user=user, password="another passphrase")

    post_revocation(console_client, device)

    assert get_error_code(api_client) == "device_revoked"


def test_device_signed_out_by_a_password_reset_is_not_stale(organization, user):
    DeviceTokenFactory(user=user, last_synced_on=date(2020, 1, 1))

    set_password(user=user, password="another passphrase")

    assert not list_stale_devices(organization_id=organization.id).exists()


def test_revocation_takes_precedence_over_a_disabled_account(
    console_client, api_client, user, device
):
    post_revocation(console_client, device)
    user.is_active = False
    user.save()

    assert get_error_code(api_client) == "device_revoked"


def test_revocation_is_logged(console_client, device):
    post_revocation(console_client, device)

    assert list_audit_entries() == [("device_revoked", "Tablet")]


def test_line_manager_cannot_revoke(organization, device):
    manager = UserFactory(organization=organization, roles=[Role.LINE_MANAGER])

    assert post_revocation(create_console_client(manager), device).status_code == 403
