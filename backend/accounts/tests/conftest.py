import pytest

from accounts.roles import Role
from accounts.tests.factories import UserFactory


@pytest.fixture
def second_administrator(organization):
    return UserFactory(
        organization=organization, roles=[Role.ADMINISTRATOR], is_operator_verified=True
    )
