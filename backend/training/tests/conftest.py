import pytest

from training.tests.factories import CourseFactory, publish_edition


@pytest.fixture
def draft(organization):
    return CourseFactory(organization=organization)


@pytest.fixture
def edition(organization, user):
    """The first edition of `course`, which is assigned to `user`."""
    return publish_edition(CourseFactory(organization=organization))


@pytest.fixture
def course(edition):
    return edition.course
