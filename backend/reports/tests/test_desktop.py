from uuid import uuid4

import pytest
from django.core.files.uploadedfile import SimpleUploadedFile
from django.test import Client
from django.utils import timezone

from accounts.models import User
from accounts.services.passwords import set_password
from accounts.tests.factories import PASSWORD, UserFactory
from core.tests.clients import get_error
from reports.models import Report, ReportStatus
from reports.tests.factories import NARRATIVE, DraftFactory, add_photo, build_upload
from reports.tests.requests import delete_report, list_reports, put_report


def sign_in(user, password=PASSWORD):
    client = Client()
    credentials = {"organization_code": user.organization.code, "username": user.username}
    client.post("/drafts/sign-in/", credentials | {"password": password})
    return client


def is_signed_in(client):
    return client.get("/drafts/").status_code == 200


def post_draft(client, report_id, **fields):
    """With no `fields`, the form holds the content of DraftFactory."""
    body = {
        "form_id": uuid4(),
        "base_version": 1,
        "type": "safety",
        "event_at": "2025-01-05T23:40",
        "narrative": NARRATIVE,
    }
    return client.post(f"/drafts/{report_id}/", body | fields, follow=True)


@pytest.fixture
def desktop_client(user):
    return sign_in(user)


def test_wrong_password_does_not_sign_in(user):
    assert not is_signed_in(sign_in(user, "wrong"))


def test_sign_in_does_not_write_last_login(user):
    assert is_signed_in(sign_in(user))
    assert User.objects.get().last_login is None


def test_sign_in_does_not_open_the_console(administrator):
    assert sign_in(administrator).get("/console/").status_code == 302


def test_new_draft_starts_at_the_current_minute(desktop_client, time_machine):
    now = timezone.now()
    time_machine.move_to(now, tick=False)

    response = desktop_client.get("/drafts/new/", follow=True)

    assert f'value="{now:%Y-%m-%dT%H:%M}"' in response.text


def test_sign_out_ends_the_session(desktop_client):
    desktop_client.post("/drafts/sign-out/")

    assert not is_signed_in(desktop_client)


def test_new_password_ends_the_session(desktop_client, user):
    set_password(user=user, password="another password")

    assert not is_signed_in(desktop_client)


def test_disabling_the_account_ends_the_session(desktop_client):
    User.objects.update(is_active=False)

    assert not is_signed_in(desktop_client)


def test_save_after_the_session_ended_shows_the_typed_text(draft):
    response = post_draft(Client(), draft.id, narrative="Typed overnight")

    assert (response.status_code, Report.objects.get().narrative) == (403, NARRATIVE)
    assert "Typed overnight" in response.text


def test_list_holds_only_the_own_drafts(desktop_client, organization, user, draft, report):
    DraftFactory(reporter=UserFactory(organization=organization))
    DraftFactory(reporter=user, is_deleted=True)

    assert list(desktop_client.get("/drafts/").context["drafts"]) == [draft]


def test_colleague_cannot_read_or_write_a_draft(organization, draft):
    client = sign_in(UserFactory(organization=organization))

    assert NARRATIVE not in client.get(f"/drafts/{draft.id}/").text
    assert client.get(f"/drafts/{draft.id}/delete/").status_code == 404
    assert client.get(f"/drafts/{draft.id}/photos/{add_photo(draft)}/").status_code == 404
    assert post_draft(client, draft.id).status_code == 404


def test_desktop_draft_reaches_the_app(desktop_client, api_client):
    post_draft(
        desktop_client, uuid4(), base_version=0, narrative=" One\r\nTwo", photos=[build_upload()]
    )

    [item] = list_reports(api_client)
    assert (item["version"], item["updatedFrom"], item["narrative"]) == (1, "console", " One\nTwo")
    assert (item["eventAt"], len(item["attachments"])) == ("2025-01-05T23:40:00Z", 1)


def test_desktop_save_conflicts_with_a_stale_app_save(desktop_client, api_client, draft):
    post_draft(desktop_client, draft.id, narrative="Desktop")

    assert get_error(put_report(api_client, draft.id, baseVersion=1)) == (409, "version_conflict")


def test_unchanged_content_keeps_the_version(desktop_client, draft):
    Report.objects.update(event_at=draft.event_at.replace(second=30))

    post_draft(desktop_client, draft.id)

    assert Report.objects.get().version == 1


def test_stale_save_shows_both_versions_and_stores_nothing(desktop_client, api_client, draft):
    put_report(api_client, draft.id, baseVersion=1, narrative="From the phone")

    html = post_draft(desktop_client, draft.id, narrative="From the desktop").text

    assert all(text in html for text in ("From the phone", "From the desktop", "Keep mine"))
    assert Report.objects.get().narrative == "From the phone"


def test_keep_mine_saves_over_the_shown_version(desktop_client, api_client, draft):
    put_report(api_client, draft.id, baseVersion=1)
    base_version = post_draft(desktop_client, draft.id, narrative="Mine").context["base_version"]

    post_draft(desktop_client, draft.id, narrative="Mine", base_version=base_version)

    assert Report.objects.get().narrative == "Mine"


def test_discard_loads_the_stored_version(desktop_client, draft):
    response = post_draft(desktop_client, draft.id, narrative="Mine", action="discard")

    assert response.context["form"]["narrative"].value() == NARRATIVE


def test_photo_that_was_chosen_with_a_conflict_is_kept(desktop_client, draft):
    post_draft(desktop_client, draft.id, base_version=0, narrative="Mine", photos=[build_upload()])

    assert len(draft.photos) == 1


def test_text_for_a_deleted_draft_can_become_a_new_draft(desktop_client, api_client, draft):
    delete_report(api_client, draft.id, 1)
    assert "Keep as a new draft" in post_draft(desktop_client, draft.id, narrative="Mine").text

    post_draft(desktop_client, draft.id, narrative="Mine", action="copy")

    assert Report.objects.get(is_deleted=False).narrative == "Mine"


def test_repeated_submit_is_applied_once(desktop_client, draft):
    fields = {"form_id": uuid4(), "action": "submit", "location": "EKCH"}
    post_draft(desktop_client, draft.id, photos=[build_upload()], **fields)

    response = post_draft(desktop_client, draft.id, photos=[build_upload()], **fields)

    assert f"Report {Report.objects.get().reference} is submitted" in response.text
    assert len(draft.photos) == 1


def test_same_form_with_new_text_is_not_taken_for_a_replay(desktop_client, draft):
    form_id = uuid4()
    post_draft(desktop_client, draft.id, form_id=form_id, narrative="First")

    response = post_draft(desktop_client, draft.id, form_id=form_id, narrative="Second")

    assert response.context["conflict"].code == "version_conflict"


def test_invalid_submit_saves_the_draft_and_marks_the_field(desktop_client, draft):
    response = post_draft(desktop_client, draft.id, action="submit", duty_hours_text="25")

    assert response.context["form"].errors == {"duty_hours_text": ["Enter 0 to 24 hours"]}
    assert "Duty hours: Enter 0 to 24 hours." in response.text
    stored = Report.objects.get()
    assert (stored.status, stored.duty_hours_text) == (ReportStatus.DRAFT, "25")


def test_refused_photo_stops_the_submission(desktop_client, draft):
    upload = SimpleUploadedFile("notes.txt", b"text")

    response = post_draft(desktop_client, draft.id, action="submit", photos=[upload])

    assert "notes.txt was not added" in response.text
    assert Report.objects.get().status == ReportStatus.DRAFT


def test_removing_a_photo_saves_the_text_too(desktop_client, draft):
    post_draft(desktop_client, draft.id, removed_photo_key=add_photo(draft), narrative="Edited")

    assert (draft.photos, Report.objects.get().narrative) == ([], "Edited")


@pytest.mark.parametrize(("base_version", "expected_is_deleted"), [(1, True), (0, False)])
def test_delete_checks_the_version(desktop_client, draft, base_version, expected_is_deleted):
    desktop_client.post(f"/drafts/{draft.id}/delete/", {"base_version": base_version})

    assert Report.objects.get().is_deleted is expected_is_deleted


def test_draft_text_is_escaped(desktop_client, user):
    draft = DraftFactory(reporter=user, narrative="</textarea><script>alert(1)</script>")
    pages = [desktop_client.get(url) for url in ("/drafts/", f"/drafts/{draft.id}/")]

    for page in [*pages, post_draft(desktop_client, draft.id, base_version=0)]:
        assert "&lt;script&gt;alert" in page.text
        assert "<script>alert" not in page.text


def test_autosave_stores_the_text_and_returns_its_version(desktop_client, draft):
    response = post_draft(desktop_client, draft.id, action="autosave", narrative="Half a sen")

    assert response.json() == {"version": 2}
    assert Report.objects.get().narrative == "Half a sen"


def test_autosave_does_not_replace_a_newer_version(desktop_client, api_client, draft):
    put_report(api_client, draft.id, baseVersion=1, narrative="From the app")

    response = post_draft(desktop_client, draft.id, action="autosave", narrative="Typed here")

    assert (response.status_code, Report.objects.get().narrative) == (409, "From the app")


def test_autosave_of_an_invalid_form_is_refused(desktop_client, draft):
    response = post_draft(desktop_client, draft.id, action="autosave", event_at="yesterday")

    assert response.status_code == 400
