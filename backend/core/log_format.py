"""Formats log records without personal data.

An exception's text can quote a row, an address or a request's body, and a URL can hold a password
link or a report's id. A failure is therefore logged as its route or task, type and stack.
"""

import logging
import socket
import traceback

import psycopg
import redis
from django.core.exceptions import ImproperlyConfigured

# The text of these describes the infrastructure or the configuration, and never a user.
INFRASTRUCTURE_ERRORS = (
    ConnectionError,
    ImproperlyConfigured,
    TimeoutError,
    psycopg.OperationalError,
    redis.ConnectionError,
    socket.gaierror,
)


class RedactingFormatter(logging.Formatter):
    def format(self, record: logging.LogRecord) -> str:
        header = f"{self.formatTime(record)} {record.levelname} {record.name}"
        error = record.exc_info[1] if record.exc_info else None
        return "\n".join([f"{header} {describe_record(record)}", *list_exception_lines(error)])


def describe_record(record: logging.LogRecord) -> str:
    if request := getattr(record, "request", None):
        route = request.resolver_match.route if request.resolver_match else "<no route>"
        return f"{getattr(record, 'status_code', '')} {request.method} {route}"
    if not record.exc_info:
        return record.getMessage()
    if record.name == "celery.app.trace" and hasattr(record, "data"):
        return f"Task {record.data['name']} failed"
    # The message's arguments usually repeat the exception's text.
    return str(record.msg).partition("\n")[0]


def list_exception_lines(error: BaseException | None) -> list[str]:
    """Describe `error` after its causes, in the order of a Python traceback."""
    chain: list[BaseException] = []
    while error is not None and error not in chain:
        chain.insert(0, error)
        error = error.__cause__ or error.__context__
    lines = []
    for entry in chain:
        lines += [frame.rstrip() for frame in traceback.format_tb(entry.__traceback__)]
        name = f"{type(entry).__module__}.{type(entry).__qualname__}"
        lines.append(f"{name}: {entry}" if isinstance(entry, INFRASTRUCTURE_ERRORS) else name)
    return lines
