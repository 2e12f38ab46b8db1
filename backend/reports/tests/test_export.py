from datetime import UTC, datetime

from audit.models import AuditEntry
from core.tests.clients import create_staff_client
from core.tests.exports import download_csv
from reports.tests.factories import DraftFactory, ReportFactory

EXPORT_URL = "/console/reports/report/export/"

IDENTIFYING_FIELDS = {
    "crew_role": "captain",
    "flight_role": "pilot_flying",
    "location": "Tromsø",
    "trip_number": "LK412",
    "narrative": "I, the base captain, was too tired to fly.",
    "outcome": "We changed your roster, Ingrid.",
    "event_at": datetime(2027, 1, 5, 23, 40, tzinfo=UTC),
    "received_at": datetime(2027, 1, 7, 8, 15, tzinfo=UTC),
}


def test_safety_report_is_exported_in_full(user, officer_client):
    ReportFactory(reporter=user, duty_hours_text="7,5", **IDENTIFYING_FIELDS)

    [row] = download_csv(officer_client, EXPORT_URL)

    assert (row["Reporter"], row["Trip number"], row["Duty hours"]) == (user.name, "LK412", "7.5")


def test_confidential_report_keeps_only_categories_and_coarse_dates(user, officer_client):
    report = ReportFactory(
        reporter=user, type="confidential", category="fatigue", **IDENTIFYING_FIELDS
    )

    [row] = download_csv(officer_client, EXPORT_URL)

    assert {name: value for name, value in row.items() if value not in ("", "Withheld")} == {
        "Reference": report.reference,
        "Type": "Confidential report",
        "Status": "Submitted",
        "Emergency": "No",
        "Category": "Fatigue and human factors",
        "Received": "2027-01-07",
        "Event month": "2027-01",
    }


def test_row_order_does_not_give_the_order_of_arrival_in_a_day(user, officer_client):
    for hour, reference in enumerate(["CCCC-CC", "AAAA-AA", "BBBB-BB"]):
        received_at = datetime(2027, 1, 7, hour, tzinfo=UTC)
        ReportFactory(reporter=user, reference=reference, received_at=received_at)

    rows = download_csv(officer_client, EXPORT_URL, o="4")

    assert [row["Reference"] for row in rows] == ["AAAA-AA", "BBBB-BB", "CCCC-CC"]


def test_export_cannot_be_filtered_by_reporter(report, officer_client):
    assert officer_client.get(EXPORT_URL, {"reporter": report.reporter_id}).status_code == 400


def test_search_for_the_reporter_exports_nothing(user, officer_client):
    ReportFactory(reporter=user, type="confidential")

    assert download_csv(officer_client, EXPORT_URL, q=user.username) == []


def test_narrative_stays_text(user, officer_client):
    narrative = '=HYPERLINK("x"), <script>alert(1)</script>\n🛫'
    ReportFactory(reporter=user, narrative=narrative)

    assert download_csv(officer_client, EXPORT_URL)[0]["Narrative"] == f"'{narrative}"


def test_drafts_and_other_organizations_are_absent(user, officer_client):
    DraftFactory(reporter=user)
    ReportFactory()

    assert download_csv(officer_client, EXPORT_URL) == []


def test_export_is_audited_without_its_search_text(officer, officer_client):
    download_csv(officer_client, EXPORT_URL, q="LK412")

    entry = AuditEntry.objects.get(action="exported")
    assert (entry.actor, entry.subject, entry.detail) == (officer, "Safety reports", "")


def test_export_needs_the_permission_to_view_reports(organization):
    client = create_staff_client(organization, "view_assignmentevent")

    assert client.get(EXPORT_URL).status_code == 403
