"""Hands work to Celery."""

from typing import Any

from celery import Task
from django.db import transaction


def enqueue_on_commit(task: "Task[..., Any]", *args: Any) -> None:
    """Enqueue `task` after the current transaction commits.

    A broker failure is logged and does not fail the request. The caller therefore records the
    pending work in a row, and a periodic task enqueues it again.
    """
    transaction.on_commit(lambda: task.delay(*args), robust=True)
