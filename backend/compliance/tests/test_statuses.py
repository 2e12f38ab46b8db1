"""When an assignment is due, overdue or superseded."""

from datetime import date

import pytest

from bulletins.tests.factories import create_published_bulletin
from compliance.models import AssignmentEvent
from compliance.selectors import annotate_compliance
from compliance.statuses import describe_status
from compliance.tests.timeline import get_instant
from documents.services.revisions import publish_revision
from documents.services.withdrawal import withdraw_revision
from documents.tests.factories import DocumentFactory, RevisionFactory
from training.tests.factories import CourseFactory, publish_edition


@pytest.fixture
def publish_with_effective_day(user, move_to_day):
    document = DocumentFactory(organization=user.organization)
    return lambda effective_day: publish_revision(
        revision=RevisionFactory(
            document=document, is_draft=True, effective_date=date(2027, 3, effective_day)
        ),
        published_by=user,
    )


def get_row(target, day=None):
    events = AssignmentEvent.objects.filter(target_id=target.id)
    return annotate_compliance(events, as_of=day and get_instant(day)).get()


def list_statuses(target, days):
    return [describe_status(get_row(target, day)) for day in days]


def test_bulletin_is_overdue_after_seven_days(bulletin):
    assert list_statuses(bulletin, [9, 10]) == ["Outstanding", "Overdue"]


def test_critical_bulletin_is_due_the_next_day(user, move_to_day):
    bulletin = create_published_bulletin(user.organization, level="critical")

    assert get_row(bulletin).due_date == date(2027, 3, 2)


@pytest.mark.parametrize(("effective_day", "due_day"), [(20, 20), (1, 8)])
def test_revision_is_due_on_its_effective_date_or_after_seven_days(
    publish_with_effective_day, effective_day, due_day
):
    assert get_row(publish_with_effective_day(effective_day)).due_date == date(2027, 3, due_day)


def test_extending_a_course_does_not_change_its_past(user, move_to_day):
    course = CourseFactory(organization=user.organization, due_date=date(2027, 3, 5))
    publish_edition(course)
    move_to_day(10)
    course.refresh_from_db()
    course.due_date = date(2027, 3, 31)
    course.save()

    publish_edition(course)

    assert list_statuses(course, [5, 6, 11]) == ["Outstanding", "Overdue", "Outstanding"]


def test_revision_is_superseded_only_while_a_later_one_is_in_force(
    user, publish_with_effective_day, move_to_day
):
    revision, replacement = publish_with_effective_day(1), publish_with_effective_day(12)
    move_to_day(15)

    withdraw_revision(revision=replacement, withdrawn_by=user, reason="Wrong file.")

    assert list_statuses(revision, [11, 12, 16]) == ["Overdue", "Superseded", "Overdue"]
