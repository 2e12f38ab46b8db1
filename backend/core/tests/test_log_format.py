import logging
from uuid import uuid4

import pytest
from celery import shared_task
from django.db import IntegrityError

from accounts.tests.factories import UserFactory
from core.log_format import RedactingFormatter

PRIVATE_TEXT = "ingrid.solberg"

logger = logging.getLogger(__name__)


@pytest.fixture(autouse=True)
def use_redacting_formatter(caplog):
    caplog.handler.setFormatter(RedactingFormatter())


def raise_private_error(*args, **kwargs):
    raise RuntimeError(PRIVATE_TEXT)


def test_database_error_is_logged_without_the_row(organization, caplog):
    UserFactory(organization=organization, username=PRIVATE_TEXT)
    try:
        UserFactory(organization=organization, username=PRIVATE_TEXT)
    except IntegrityError as error:
        logger.exception("Saving failed: %s", error)

    assert "psycopg.errors.UniqueViolation" in caplog.text
    assert PRIVATE_TEXT not in caplog.text.lower()


def test_failed_request_is_logged_by_route_and_stack(console_client, caplog, monkeypatch):
    monkeypatch.setattr("reports.admin.reports.list_submitted_reports", raise_private_error)
    console_client.raise_request_exception = False
    report_id = uuid4()

    console_client.get(f"/console/reports/report/{report_id}/change/")

    assert "500 GET console/reports/report/<path:object_id>/change/" in caplog.text
    assert "in raise_private_error" in caplog.text
    assert str(report_id) not in caplog.text
    assert PRIVATE_TEXT not in caplog.text


def test_failed_task_is_logged_by_name(caplog):
    task = shared_task(raise_private_error)

    task.apply(args=[PRIVATE_TEXT], throw=False)

    assert f"Task {task.name} failed" in caplog.text
    assert PRIVATE_TEXT not in caplog.text


def test_connection_error_keeps_its_text(caplog):
    logger.error("Sending failed", exc_info=ConnectionRefusedError("Connection refused"))

    assert "ConnectionRefusedError: Connection refused" in caplog.text
