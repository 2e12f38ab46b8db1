from datetime import UTC, date, datetime, timedelta

import pytest

from accounts.roles import Role
from accounts.tests.factories import DeviceTokenFactory, UserFactory
from bulletins.tests.factories import create_published_bulletin
from core.tests.clients import create_console_client
from reports.tests.factories import ReportFactory
from training.tests.factories import CourseFactory, publish_edition

NOW = datetime(2027, 3, 20, 12, tzinfo=UTC)


@pytest.fixture(autouse=True)
def freeze_time(time_machine):
    time_machine.move_to(NOW, tick=False)


def get_dashboard(client):
    return client.get("/console/").context


def count_rows(client, url):
    return len(client.get(url).context["cl"].result_list)


def test_compliance_figures_match_their_lists(user, console_client, time_machine):
    audience = {"organization": user.organization, "crew_roles": ["captain"]}
    time_machine.move_to(NOW - timedelta(days=8), tick=False)
    create_published_bulletin(**audience)
    publish_edition(CourseFactory(due_date=date(2027, 3, 19), **audience))
    time_machine.move_to(NOW, tick=False)
    create_published_bulletin(**audience)

    compliance = get_dashboard(console_client)["compliance"]

    assert [
        (summary[status], count_rows(console_client, summary[f"{status}_url"]))
        for summary in (compliance["acknowledgements"], compliance["training"])
        for status in ("outstanding", "overdue")
    ] == [(2, 2), (1, 1), (1, 1), (1, 1)]


def test_home_links_to_the_revision_upload_form(console_client):
    assert 'href="/console/documents/revision/add/"' in console_client.get("/console/").text


def test_age_bands_match_their_lists(user, console_client):
    for day_count in [0, 7, 8, 30, 31, 90, 91]:
        ReportFactory(reporter=user, received_at=NOW - timedelta(days=day_count))
    ReportFactory(reporter=user, status="closed", closed_at=NOW)

    bands = get_dashboard(console_client)["reports"]["bands"]

    lengths = [count_rows(console_client, band["url"]) for band in bands]
    assert [band["count"] for band in bands] == lengths == [2, 2, 2, 1]


def test_trend_covers_twelve_months_and_matches_its_lists(user, console_client):
    for year, month, day in [(2026, 3, 31), (2026, 4, 1), (2027, 3, 1), (2027, 3, 20)]:
        ReportFactory(reporter=user, received_at=datetime(year, month, day, tzinfo=UTC))

    months = get_dashboard(console_client)["reports"]["months"]

    assert [month["count"] for month in months] == [1, *[0] * 10, 2]
    assert count_rows(console_client, months[-1]["url"]) == 2


def test_device_figure_matches_its_list(user, console_client):
    DeviceTokenFactory(user=user, last_synced_on=date(2027, 3, 1))
    DeviceTokenFactory(user=user)

    devices = get_dashboard(console_client)["devices"]

    assert devices["count"] == count_rows(console_client, devices["url"]) == 1


def test_figures_omit_another_organization(console_client):
    report = ReportFactory()
    create_published_bulletin(report.organization)

    dashboard = get_dashboard(console_client)

    assert dashboard["reports"]["open_count"] == 0
    assert dashboard["compliance"]["acknowledgements"]["outstanding"] == 0


@pytest.mark.parametrize(
    ("role", "expected_blocks"),
    [
        (Role.ADMINISTRATOR, ["devices"]),
        (Role.PUBLISHER, ["compliance"]),
        (Role.LINE_MANAGER, ["compliance", "devices"]),
        (Role.IDENTITY_CUSTODIAN, ["reports"]),
    ],
)
def test_role_sees_only_its_blocks(organization, role, expected_blocks):
    client = create_console_client(UserFactory(organization=organization, roles=[role]))

    dashboard = get_dashboard(client)

    names = ["compliance", "reports", "devices"]
    assert [name for name in names if name in dashboard] == expected_blocks
