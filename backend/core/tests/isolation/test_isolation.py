"""Nothing of another organization appears, can be chosen or can be changed.

Every console URL and API operation is requested twice, naming the other organization's rows
wherever it can: once while that organization exists, and once after a rollback has removed it.
The responses must be the same, so that even a count or an error message cannot differ. A new
page or route is found by itself. A new admin needs a row in the seed.
"""

import re
from copy import deepcopy
from typing import NamedTuple

from django.contrib import admin
from django.core.cache import cache
from django.db import connection, transaction
from django.test.utils import CaptureQueriesContext
from django.utils import timezone

from accounts.models import User
from accounts.roles import Role
from accounts.tests.factories import UserFactory
from core.tests.clients import create_api_client, create_console_client, read_streaming_content
from core.tests.isolation import organizations
from core.tests.isolation.probes import ForeignValues, list_api_probes, list_console_probes

CSRF_TOKEN_PATTERN = re.compile(rb"\b[A-Za-z0-9]{64}\b")
WRITE_STATEMENTS = ("INSERT", "UPDATE", "DELETE")


class Outcome(NamedTuple):
    status_code: int
    location: str | None
    content: bytes
    foreign_rows: tuple | None  # After the request, if it wrote anything.


def send_probe(probe, clients, foreign_organization):
    """Send the request, and undo its effects on the database, the cookies and the cache."""
    client = clients["api" if probe.is_api else "console"]
    cookies = deepcopy(client.cookies)
    cache.clear()
    connection.queries_log.clear()
    with transaction.atomic():
        with CaptureQueriesContext(connection) as queries:
            response = probe.send(client)
            content = read_streaming_content(response) if response.streaming else response.content
        has_written = any(query["sql"].startswith(WRITE_STATEMENTS) for query in queries)
        is_dump_needed = foreign_organization and has_written
        foreign_rows = organizations.dump_rows(foreign_organization) if is_dump_needed else None
        transaction.set_rollback(True)
    client.cookies = cookies
    location = response.get("Location") or response.get("HX-Redirect")
    return Outcome(
        response.status_code, location, CSRF_TOKEN_PATTERN.sub(b"", content), foreign_rows
    )


def create_device_records(foreign):
    """Send each API write once as a foreign user, which creates their notes, reads and so on."""
    probes = list_api_probes(foreign)
    for probe in {(probe.method, probe.url): probe for probe in probes}.values():
        if probe.method in ("POST", "PUT"):
            probe.send(create_api_client(foreign.samples[User]))


def is_isolated(probe, outcome, expected):
    is_api_write = probe.is_api and probe.method != "GET"
    # A device chooses the id of a new record, so an id that is in use may be refused.
    if is_api_write and expected.status_code < 300 and outcome.status_code in (400, 404, 409):
        return True
    return outcome[:3] == expected[:3]


def test_no_page_or_route_depends_on_another_organization(organization, time_machine):
    time_machine.move_to(timezone.now(), tick=False)
    user = UserFactory(organization=organization, roles=Role.values)
    organizations.create_own_content(organization)
    clients = {"api": create_api_client(user), "console": create_console_client(user)}

    with transaction.atomic():
        foreign_organization = organizations.create_foreign_organization(organization)
        create_device_records(ForeignValues(foreign_organization))
        foreign = ForeignValues(foreign_organization)
        assert admin.site._registry.keys() - foreign.samples.keys() == set(), "Add it to the seed."
        own_samples = organizations.find_samples(organization)
        probes = sorted({*list_console_probes(foreign, own_samples), *list_api_probes(foreign)})
        foreign_rows = organizations.dump_rows(foreign_organization)
        outcomes = {probe: send_probe(probe, clients, foreign_organization) for probe in probes}
        transaction.set_rollback(True)
    expected = {probe: send_probe(probe, clients, None) for probe in probes}

    assert [p for p in probes if outcomes[p].foreign_rows not in (None, foreign_rows)] == []
    assert [p for p in probes if not is_isolated(p, outcomes[p], expected[p])] == []
