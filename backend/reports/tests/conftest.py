import pytest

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
    return create_staff_user(organization, "view_report", "review_report")


@pytest.fixture
def officer_client(officer):
    return create_console_client(officer)
