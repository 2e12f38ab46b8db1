"""The periodic tasks that Celery beat reads from the settings."""

from datetime import timedelta

import pytest
from celery.schedules import crontab, maybe_schedule

from changes.tasks import resume_comparisons
from compliance.tasks import schedule_reminders
from config import celery_app
from core.tasks import send_pending_emails
from documents.tasks import resume_rendering


def get_schedule(task):
    entries = celery_app.conf.beat_schedule.values()
    [schedule] = [entry["schedule"] for entry in entries if entry["task"] == task.name]
    return maybe_schedule(schedule, app=celery_app)


@pytest.mark.parametrize("task", [resume_rendering, resume_comparisons, send_pending_emails])
def test_pending_work_is_enqueued_every_minute(task):
    assert get_schedule(task).run_every == timedelta(minutes=1)


def test_reminders_are_scheduled_once_in_every_hour():
    assert get_schedule(schedule_reminders) == crontab.from_string("0 * * * *")
