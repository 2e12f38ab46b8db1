"""Two requests that overlap, on separate PostgreSQL connections."""

import time
from concurrent.futures import ThreadPoolExecutor
from uuid import uuid4

import pytest
from django.core.files.storage import default_storage
from django.db import connection, transaction

from core.tests.clients import get_error
from reports.models import Message, Report, ReportStatus
from reports.tests.factories import add_photo
from reports.tests.requests import post_action, post_message, post_photo, put_report

pytestmark = pytest.mark.django_db(transaction=True)

LOCK_TIMEOUT_SECONDS = 30


def is_blocking_another_connection():
    with connection.cursor() as cursor:
        cursor.execute(
            "SELECT 1 FROM pg_locks WHERE NOT granted "
            "AND pg_backend_pid() = ANY(pg_blocking_pids(pid))"
        )
        return cursor.fetchone() is not None


def send_overlapping(start_first, send_second, send_before_commit=None):
    """Hold the first request's commit until the second waits on a lock or has ended.

    `send_before_commit` then runs in the first transaction. Return the second response.
    """

    def send_second_and_disconnect():
        try:
            return send_second()
        finally:
            connection.close()

    with ThreadPoolExecutor(1) as executor:
        with transaction.atomic():
            start_first()
            future = executor.submit(send_second_and_disconnect)
            deadline = time.monotonic() + LOCK_TIMEOUT_SECONDS
            while not (future.done() or is_blocking_another_connection()):
                assert time.monotonic() < deadline
                time.sleep(0.01)
            if send_before_commit:
                send_before_commit()
        return future.result()


def test_second_save_of_one_version_conflicts(api_client, draft):
    # The lock keeps the row at version 1 until both saves have started.
    response = send_overlapping(
        lambda: Report.objects.select_for_update().get(),
        lambda: put_report(api_client, draft.id, baseVersion=1, narrative="Second"),
        lambda: put_report(api_client, draft.id, baseVersion=1, narrative="First"),
    )

    assert get_error(response) == (409, "version_conflict")
    assert Report.objects.get().narrative == "First"


def test_create_that_overlaps_its_replay_is_applied_once(api_client):
    report_id, mutation_id = uuid4(), uuid4()

    def create_draft():
        return put_report(api_client, report_id, mutationId=mutation_id)

    response = send_overlapping(create_draft, create_draft)

    assert (response.status_code, Report.objects.get().version) == (200, 1)


def test_sixth_photo_that_overlaps_the_fifth_is_refused(api_client, draft):
    for _ in range(4):
        add_photo(draft)

    response = send_overlapping(
        lambda: post_photo(api_client, draft.id), lambda: post_photo(api_client, draft.id)
    )

    assert get_error(response) == (400, "too_many_photos")
    assert len(default_storage.listdir("reports")[1]) == 5


def test_reply_during_closure_is_refused(api_client, officer_client, report):
    response = send_overlapping(
        lambda: post_action(officer_client, report, "close", outcome="Repaired."),
        lambda: post_message(api_client, report.id),
    )

    assert get_error(response) == (409, "report_closed")
    assert not Message.objects.exists()


def test_closure_during_a_reply_is_refused(api_client, officer_client, report):
    response = send_overlapping(
        lambda: post_message(api_client, report.id),
        lambda: post_action(officer_client, report, "close", outcome="Repaired."),
    )

    assert "A new message arrived" in response.text
    assert Report.objects.get().status == ReportStatus.SUBMITTED
