"""The requests that the app and the officer's page send."""

from uuid import uuid4

from core.admin.urls import get_change_url
from reports.tests.factories import NARRATIVE, build_upload

QUEUE_URL = "/console/reports/report/"
SUBMITTED_AT = "2025-01-06T07:14:00Z"
REVEAL_REASON = "Requested by the investigation board."


def put_report(client, report_id, **fields):
    body = {
        "mutationId": uuid4(),
        "baseVersion": 0,
        "type": "hazard",
        "eventAt": "2025-01-05T23:40:00Z",
        "location": "",
        "narrative": NARRATIVE,
        "dutyHoursText": "",
        "crewRole": "captain",
        "flightRole": "",
        "tripNumber": "",
        "weatherCategory": "",
        "emergency": False,
    }
    return client.put(f"/api/v1/reports/{report_id}", body | fields)


def delete_report(client, report_id, base_version):
    return client.delete(f"/api/v1/reports/{report_id}?baseVersion={base_version}")


def list_reports(client):
    return client.get("/api/v1/reports").json()["items"]


def post_photo(client, report_id, key=None, upload=None):
    body = {"key": key or uuid4(), "file": upload or build_upload()}
    return client.post(f"/api/v1/reports/{report_id}/attachments", body, format="multipart")


def post_message(client, report_id, **fields):
    body = {"id": uuid4(), "body": "About five hours.", "sentAt": SUBMITTED_AT}
    return client.post(f"/api/v1/reports/{report_id}/messages", body | fields)


def post_action(client, report, action, **fields):
    body = {"action": action, "seen_message_count": 0}
    return client.post(get_change_url(report), body | fields)
