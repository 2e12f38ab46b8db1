import pytest

from bulletins.tests.factories import create_published_bulletin
from compliance.tests.timeline import get_instant


@pytest.fixture
def move_to_day(time_machine):
    time_machine.move_to(get_instant(1), tick=False)
    return lambda day: time_machine.move_to(get_instant(day), tick=False)


@pytest.fixture
def bulletin(user, move_to_day):
    """Published on day 2, to captains."""
    move_to_day(2)
    return create_published_bulletin(user.organization, crew_roles=["captain"])
