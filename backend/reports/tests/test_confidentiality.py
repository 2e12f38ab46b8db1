"""Each way in which staff could find a confidential reporter in the console."""

from datetime import UTC, datetime

import pytest
from django.contrib import admin
from django.contrib.admin.models import LogEntry
from django.db import DatabaseError, transaction
from django.urls import reverse

from accounts.models import User
from accounts.roles import Role
from accounts.tests.factories import UserFactory
from core.admin.urls import get_change_url
from core.models import CrewRole
from core.tests.clients import create_api_client, create_console_client
from reports.models import IdentityReveal, Report, ReportType
from reports.tests.factories import ReportFactory, create_staff_user
from reports.tests.requests import QUEUE_URL, REVEAL_REASON, list_reports, post_action, post_message

RECEIVED_AT = datetime(2025, 1, 6, 7, 14, tzinfo=UTC)


@pytest.fixture
def reporter(organization):
    return UserFactory(
        organization=organization, name="Ren Tanaka", username="r.tanaka", crew_role="dispatch"
    )


@pytest.fixture
def report(reporter):
    report = ReportFactory(
        reporter=reporter,
        type=ReportType.CONFIDENTIAL,
        crew_role=reporter.crew_role,
        submitted_at=RECEIVED_AT,
        received_at=RECEIVED_AT,
    )
    report.messages.create(body="Five hours.", sent_at=RECEIVED_AT, received_at=RECEIVED_AT)
    return report


@pytest.fixture
def custodian(organization):
    return create_staff_user(organization, Role.IDENTITY_CUSTODIAN)


@pytest.fixture
def custodian_client(custodian):
    return create_console_client(custodian)


def list_report_pages(client, report):
    history_url = reverse("admin:reports_report_history", args=[report.id])
    urls = [f"{QUEUE_URL}?_facets=True", get_change_url(report), history_url]
    responses = [client.get(url) for url in urls]
    assert [response.status_code for response in responses] == [200, 200, 200]
    return [response.text for response in responses]


def find_identifiers(html, reporter):
    identifiers = ["tanaka", str(reporter.id), reporter.id.hex, CrewRole.DISPATCH.value]
    return [identifier for identifier in identifiers if identifier in html.lower()]


@pytest.mark.parametrize("client_name", ["console_client", "officer_client", "custodian_client"])
def test_no_page_shows_the_name_id_or_crew_role(request, client_name, reporter, report):
    html = "".join(list_report_pages(request.getfixturevalue(client_name), report))

    assert find_identifiers(html, reporter) == []


def test_no_page_shows_the_time_of_day_of_a_sync(console_client, report):
    html = "".join(list_report_pages(console_client, report))

    assert "6 Jan 2025" in html
    assert "07:14" not in html


@pytest.mark.parametrize(
    "lookup",
    [
        "reporter",
        "reporter_id",
        "reporter__id__exact",
        "reporter__name__startswith",
        "reporter__crew_groups__name",
        "crew_role",
        "received_at__gte",
        "submitted_at__lt",
        "messages__sent_at__gte",
        "category__reporter",
    ],
)
def test_url_filter_is_refused(console_client, reporter, report, lookup):
    assert console_client.get(QUEUE_URL, {lookup: reporter.id}).status_code == 400


@pytest.mark.parametrize("attribute", ["name", "username", "email", "id", "crew_role"])
def test_search_by_reporter_finds_nothing(console_client, reporter, report, attribute):
    response = console_client.get(QUEUE_URL, {"q": getattr(reporter, attribute)})

    assert response.context["cl"].result_count == 0


@pytest.mark.parametrize("query", [{}, {"o": 4}, {"o": -4}])
def test_queue_order_ignores_the_time_of_day(console_client, reporter, query):
    for hour, reference in enumerate(["BBBB-BB", "AAAA-AA", "CCCC-CC"]):
        received_at = RECEIVED_AT.replace(hour=hour)
        ReportFactory(reporter=reporter, reference=reference, received_at=received_at)

    reports = console_client.get(QUEUE_URL, query).context["cl"].result_list

    assert [report.reference for report in reports] == ["AAAA-AA", "BBBB-BB", "CCCC-CC"]


def test_no_column_sorts_by_the_reporter(console_client, report):
    for column_index in range(len(admin.site.get_model_admin(Report).list_display) + 1):
        queryset = console_client.get(QUEUE_URL, {"o": column_index}).context["cl"].queryset

        ordering = str(queryset.query).partition("ORDER BY")[2]
        assert not any(name in ordering for name in ("accounts_user", "reporter", "crew_role"))


def test_account_has_no_relation_to_reports():
    related_models = {field.related_model for field in User._meta.get_fields() if field.is_relation}

    assert [model for model in related_models if model._meta.app_label == "reports"] == []


def test_account_has_no_delete_confirmation_that_could_list_reports(console_client, reporter):
    url = reverse("admin:accounts_user_delete", args=[reporter.id])

    assert console_client.get(url).status_code == 403


def test_working_a_report_writes_no_admin_log(officer_client, custodian_client, reporter, report):
    post_message(create_api_client(reporter), report.id)
    post_action(custodian_client, report, "reveal", reason=REVEAL_REASON)
    post_action(officer_client, report, "close", outcome="Done.", seen_message_count=2)

    assert Report.objects.get().outcome == "Done."
    assert not LogEntry.objects.exists()


@pytest.mark.parametrize("client_name", ["console_client", "officer_client"])
def test_reveal_is_refused_for_an_administrator_and_an_officer(request, client_name, report):
    client = request.getfixturevalue(client_name)

    assert post_action(client, report, "reveal", reason=REVEAL_REASON).status_code == 403
    assert not IdentityReveal.objects.exists()


def test_officer_with_the_custodian_role_may_reveal(officer, officer_client, reporter, report):
    officer.roles.append(Role.IDENTITY_CUSTODIAN)
    officer.save()

    response = post_action(officer_client, report, "reveal", reason=REVEAL_REASON)

    assert reporter.name in response.text


def test_reveal_needs_a_reason(custodian_client, reporter, report):
    response = post_action(custodian_client, report, "reveal", reason=" " * 30)

    assert find_identifiers(response.text, reporter) == []
    assert not IdentityReveal.objects.exists()


def test_reveal_shows_the_name_in_one_uncached_response(custodian_client, reporter, report):
    response = post_action(custodian_client, report, "reveal", reason=REVEAL_REASON)

    assert reporter.name in response.text
    assert "no-store" in response["Cache-Control"]
    assert find_identifiers("".join(list_report_pages(custodian_client, report)), reporter) == []


def test_reporter_sees_who_revealed_and_why(custodian, custodian_client, reporter, report):
    post_action(custodian_client, report, "reveal", reason=REVEAL_REASON)

    [reveal] = list_reports(create_api_client(reporter))[0]["identityReveals"]

    assert (reveal["revealedBy"], reveal["reason"]) == (custodian.name, REVEAL_REASON)


def test_officer_does_not_see_the_reason(officer_client, custodian_client, reporter, report):
    post_action(custodian_client, report, "reveal", reason="To telephone Ren Tanaka again.")

    html = officer_client.get(get_change_url(report)).text

    assert "Revealed by" in html
    assert find_identifiers(html, reporter) == []


def test_reveal_log_is_append_only(custodian_client, report):
    post_action(custodian_client, report, "reveal", reason=REVEAL_REASON)

    with pytest.raises(DatabaseError, match="Cannot update or delete"), transaction.atomic():
        IdentityReveal.objects.all().delete()
