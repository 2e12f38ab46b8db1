"""Fixtures shared by every app's tests. They all belong to the one `organization`."""

from datetime import UTC, datetime

import pytest
from hypothesis import HealthCheck
from hypothesis import settings as hypothesis_settings

from accounts.roles import Role
from accounts.tests.factories import OrganizationFactory, UserFactory
from core.models import CrewRole
from core.tests.clients import create_api_client, create_console_client

START_TIME = datetime(2027, 1, 10, 12, tzinfo=UTC)

# Every run generates the same examples, and no result depends on the machine's speed.
hypothesis_settings.register_profile(
    "deterministic",
    derandomize=True,
    database=None,
    deadline=None,
    suppress_health_check=[HealthCheck.too_slow],
)
hypothesis_settings.load_profile("deterministic")


@pytest.fixture(autouse=True)
def fixed_start_time(time_machine):
    """The clock runs from START_TIME, so that no test depends on the real date or hour."""
    time_machine.move_to(START_TIME)


@pytest.fixture(autouse=True)
def media_root(settings, tmp_path):
    settings.MEDIA_ROOT = tmp_path / "media"


@pytest.fixture
def organization(db):
    return OrganizationFactory()


@pytest.fixture
def user(organization):
    return UserFactory(organization=organization, crew_role=CrewRole.CAPTAIN)


@pytest.fixture
def api_client(user):
    return create_api_client(user)


@pytest.fixture
def administrator(organization):
    """An account with every role but identity custodian."""
    roles = [role for role in Role.values if role != Role.IDENTITY_CUSTODIAN]
    return UserFactory(
        organization=organization, crew_role=CrewRole.OTHER, roles=roles, is_operator_verified=True
    )


@pytest.fixture
def console_client(administrator):
    return create_console_client(administrator)
