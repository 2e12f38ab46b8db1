import pytest

from accounts.roles import Role
from core.tests.clients import create_console_client
from reports.tests.factories import DraftFactory, ReportFactory, create_staff_user


@pytest.fixture
def draft(user):
    return DraftFactory(reporter=user)


@pytest.fixture
def report(user):
    return ReportFactory(reporter=user)


@pytest.fixture
def officer(organization):
    return create_staff_user(organization, Role.SAFETY_OFFICER)


@pytest.fixture
def officer_client(officer):
    return create_console_client(officer)
