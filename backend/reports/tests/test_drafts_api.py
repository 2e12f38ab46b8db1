import re
from datetime import timedelta
from uuid import uuid4

import pytest
from django.core.files.storage import default_storage
from django.utils import timezone

from accounts.tests.factories import UserFactory
from core.models import OutgoingEmail
from core.tests.clients import create_api_client, get_error
from reports.models import Report
from reports.tests.factories import NARRATIVE, ReportFactory, add_photo
from reports.tests.requests import (
    SUBMITTED_AT,
    delete_report,
    list_reports,
    post_message,
    post_photo,
    put_report,
)


def test_put_creates_a_draft_under_the_device_id(api_client):
    report_id = str(uuid4())

    body = put_report(api_client, report_id, dutyHoursText="7,5").json()

    assert (body["id"], body["status"], body["dutyHours"]) == (report_id, "draft", 7.5)
    assert body.pop("savedVersion") == body["version"] == 1
    assert list_reports(api_client) == [body]


def test_invalid_draft_is_stored_as_typed(api_client):
    fields = {"eventAt": None, "narrative": " =😀<script>\n" * 1000, "dutyHoursText": "25 "}

    put_report(api_client, uuid4(), **fields)

    [item] = list_reports(api_client)
    assert {name: item[name] for name in fields} == fields
    assert item["dutyHours"] is None


def test_stale_base_version_returns_409_with_the_stored_draft(api_client, draft):
    put_report(api_client, draft.id, baseVersion=1, narrative="Second")

    response = put_report(api_client, draft.id, baseVersion=1, narrative="Stale")

    assert get_error(response) == (409, "version_conflict")
    assert [response.json()["report"]] == list_reports(api_client)
    assert response.json()["report"]["narrative"] == "Second"


def test_replayed_save_changes_nothing(api_client):
    report_id, mutation_id = uuid4(), uuid4()
    first_response = put_report(api_client, report_id, mutationId=mutation_id)

    response = put_report(api_client, report_id, mutationId=mutation_id)

    assert (response.status_code, response.json()) == (200, first_response.json())


def test_replay_after_a_later_save_returns_its_own_saved_version(api_client):
    report_id, mutation_id = uuid4(), uuid4()
    put_report(api_client, report_id, mutationId=mutation_id)
    put_report(api_client, report_id, baseVersion=1, narrative="Later")

    body = put_report(api_client, report_id, mutationId=mutation_id).json()

    assert (body["savedVersion"], body["version"], body["narrative"]) == (1, 2, "Later")


def test_save_after_a_restore_continues_from_the_device_version(api_client, draft):
    assert put_report(api_client, draft.id, baseVersion=7).json()["version"] == 8


def test_save_followed_by_submit_ends_submitted(api_client):
    report_id = uuid4()
    put_report(api_client, report_id, narrative="Short")

    body = put_report(api_client, report_id, baseVersion=1, submittedAt=SUBMITTED_AT).json()

    assert (body["status"], body["narrative"]) == ("submitted", NARRATIVE)
    assert re.fullmatch(r"\w{4}-\w{2}", body["reference"])


def test_replayed_submit_sends_one_email(api_client, officer):
    report_id = uuid4()
    fields = {"mutationId": uuid4(), "submittedAt": SUBMITTED_AT}
    put_report(api_client, report_id, **fields)

    response = put_report(api_client, report_id, **fields)

    assert response.status_code == 200
    assert OutgoingEmail.objects.count() == 1


def test_submit_from_a_fast_clock_is_accepted(api_client):
    device_time = timezone.now() + timedelta(hours=1)

    response = put_report(api_client, uuid4(), eventAt=device_time, submittedAt=device_time)

    assert response.json()["status"] == "submitted"
    assert Report.objects.get().received_at < device_time


def test_invalid_submit_names_the_field_and_stores_nothing(api_client):
    response = put_report(api_client, uuid4(), dutyHoursText="25", submittedAt=SUBMITTED_AT)

    assert get_error(response) == (400, "invalid")
    assert response.json()["fields"] == {"dutyHoursText": ["Enter 0 to 24 hours"]}
    assert not Report.objects.exists()


def test_submitted_report_cannot_be_saved(api_client, report):
    assert get_error(put_report(api_client, report.id, baseVersion=1)) == (409, "report_submitted")


def test_submitted_report_cannot_be_deleted(api_client, report):
    assert get_error(delete_report(api_client, report.id, 1)) == (409, "report_submitted")


def test_delete_leaves_a_tombstone_without_content(
    api_client, draft, django_capture_on_commit_callbacks
):
    add_photo(draft)

    with django_capture_on_commit_callbacks(execute=True):
        delete_report(api_client, draft.id, 1)

    [item] = list_reports(api_client)
    assert (item["isDeleted"], item["narrative"], item["attachments"]) == (True, "", [])
    assert default_storage.listdir("reports") == ([], [])


def test_replayed_delete_succeeds(api_client, draft):
    delete_report(api_client, draft.id, 1)

    assert delete_report(api_client, draft.id, 1).status_code == 204


def test_stale_delete_returns_409(api_client, draft):
    assert get_error(delete_report(api_client, draft.id, 0)) == (409, "version_conflict")


def test_create_that_arrives_after_its_delete_is_refused(api_client):
    report_id = uuid4()
    delete_report(api_client, report_id, 0)

    assert get_error(put_report(api_client, report_id)) == (409, "report_deleted")


@pytest.mark.parametrize(
    "send_request",
    [put_report, post_photo, post_message, lambda client, id_: delete_report(client, id_, 1)],
    ids=["save", "photo", "message", "delete"],
)
def test_write_to_the_report_of_another_user_returns_404(organization, draft, send_request):
    client = create_api_client(UserFactory(organization=organization))

    assert get_error(send_request(client, draft.id)) == (404, "not_found")


def test_collection_omits_the_reports_of_another_user(organization, report):
    assert list_reports(create_api_client(UserFactory(organization=organization))) == []


def test_collection_makes_a_constant_number_of_queries(api_client, user, django_assert_num_queries):
    for report in ReportFactory.create_batch(3, reporter=user):
        post_message(api_client, report.id)

    with django_assert_num_queries(7):
        list_reports(api_client)
