from datetime import timedelta

import pytest
from django.urls import reverse
from django.utils import timezone

from accounts.tests.factories import OrganizationFactory
from core.admin.urls import get_change_url
from core.tests.clients import create_staff_client, read_streaming_content
from reports.models import Message, Report, ReportStatus
from reports.tests.factories import ReportFactory, add_photo, set_status
from reports.tests.requests import QUEUE_URL, list_reports, post_action, post_message


def list_queue(client, **query):
    return list(client.get(QUEUE_URL, query).context["cl"].result_list)


def get_photo_url(report, key):
    return reverse("admin:reports_report_photo", args=[report.id, key])


def test_queue_lists_open_emergencies_then_the_oldest(officer_client, user):
    now = timezone.now()
    closed = ReportFactory(reporter=user, emergency=True, status="closed", closed_at=now)
    recent = ReportFactory(reporter=user)
    old = ReportFactory(reporter=user, received_at=now - timedelta(days=3))
    emergency = ReportFactory(reporter=user, emergency=True)

    assert list_queue(officer_client) == [emergency, old, recent, closed]


def test_open_filter_omits_closed_reports(officer_client, user, report):
    ReportFactory(reporter=user, status=ReportStatus.CLOSED)

    assert list_queue(officer_client, status="open") == [report]


def test_reply_is_unanswered_until_an_officer_writes(api_client, officer_client, report):
    post_message(api_client, report.id)
    assert list_queue(officer_client, has_unanswered_reply__exact=1) == [report]

    post_action(officer_client, report, "reply", body="Thanks.")

    assert list_queue(officer_client, has_unanswered_reply__exact=1) == []


def test_draft_is_hidden_even_from_an_administrator(console_client, draft):
    photo_url = get_photo_url(draft, add_photo(draft))

    assert list_queue(console_client) == []
    assert console_client.get(get_change_url(draft)).status_code == 404
    assert console_client.get(photo_url).status_code == 404


def test_report_is_hidden_from_another_organization(draft):
    photo_url = get_photo_url(draft, add_photo(draft))
    set_status(draft, ReportStatus.SUBMITTED)
    client = create_staff_client(OrganizationFactory(), "view_report", "review_report")

    assert list_queue(client) == []
    assert post_action(client, draft, "start_review").status_code == 404
    assert client.get(photo_url).status_code == 404


def test_staff_without_view_permission_see_no_report(organization, draft):
    photo_url = get_photo_url(draft, add_photo(draft))
    set_status(draft, ReportStatus.SUBMITTED)
    client = create_staff_client(organization, "view_user")

    urls = [QUEUE_URL, get_change_url(draft), photo_url]
    assert [client.get(url).status_code for url in urls] == [403, 403, 403]


def test_officer_opens_a_photo(officer_client, draft):
    photo_url = get_photo_url(draft, add_photo(draft))
    set_status(draft, ReportStatus.SUBMITTED)

    assert read_streaming_content(officer_client.get(photo_url)).startswith(b"\xff\xd8")


@pytest.mark.parametrize("action", ["reply", "start_review", "assess", "close"])
def test_action_needs_the_review_permission(organization, report, action):
    client = create_staff_client(organization, "view_report", "reveal_reporter")

    assert post_action(client, report, action).status_code == 403


def test_administrator_cannot_delete_a_report(console_client, report):
    url = reverse("admin:reports_report_delete", args=[report.id])

    assert console_client.post(url, {"post": "yes"}).status_code == 403


def test_page_names_the_reporter_of_an_ordinary_report(officer_client, user, report):
    assert user.name in officer_client.get(get_change_url(report)).text


def test_report_text_is_escaped(api_client, officer_client, user):
    text = "=😀<script>alert(1)</script>"
    report = ReportFactory(reporter=user, narrative=text, location=text, trip_number=text)
    post_message(api_client, report.id, body=text)

    for url in (QUEUE_URL, get_change_url(report)):
        html = officer_client.get(url).text
        assert "=😀&lt;script&gt;" in html
        assert "<script>alert" not in html


def test_review_and_closure_reach_the_timeline(api_client, officer_client, report):
    post_action(officer_client, report, "start_review")
    post_action(officer_client, report, "close", outcome="Repaired.\r\nThanks.")

    [item] = list_reports(api_client)
    assert (item["status"], item["outcome"]) == ("closed", "Repaired.\nThanks.")
    assert item["receivedAt"] < item["reviewStartedAt"] < item["closedAt"]


def test_assessment_appears_in_the_queue(officer_client, report):
    post_action(officer_client, report, "assess", category="wildlife", risk_rating="4B")

    assert list_queue(officer_client, category__exact="wildlife") == [report]
    assert "4B intolerable" in officer_client.get(QUEUE_URL).text


def test_closure_needs_an_outcome(officer_client, report):
    post_action(officer_client, report, "close", outcome=" ")

    assert Report.objects.get().status == ReportStatus.SUBMITTED


def test_closed_report_cannot_return_to_review(officer_client, report):
    set_status(report, ReportStatus.CLOSED)

    post_action(officer_client, report, "start_review")

    assert Report.objects.get().status == ReportStatus.CLOSED


def test_reply_that_is_sent_twice_is_stored_once(officer_client, report):
    for _ in range(2):
        post_action(officer_client, report, "reply", body="Thanks.")

    assert Message.objects.count() == 1


def test_refused_reply_stays_on_the_page(officer_client, report):
    set_status(report, ReportStatus.CLOSED)

    html = post_action(officer_client, report, "reply", body="One more question").text

    assert "This report is closed." in html
    assert "One more question" in html
