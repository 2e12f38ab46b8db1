"""Appends what a device reports to the compliance record, and decides who has completed a course.

Nothing here updates or deletes a row, so a replay or a later failure cannot undo a pass.
"""

from datetime import datetime
from typing import Any
from uuid import UUID

from django.db import transaction
from django.db.models import Count

from accounts.models import User
from compliance.selectors import list_course_completions, was_ever_assigned
from compliance.services import record_course_completion
from core.errors import ApplicationError
from core.publishing import list_released, lock_publication
from notifications.services import notify_user
from training.models import Course, Edition, LessonCompletion, QuizAttempt
from training.scoring import score_answers


@transaction.atomic
def record_progress(
    *,
    user: User,
    course_id: UUID,
    edition_id: UUID,
    lessons: list[dict[str, Any]],
    attempts: list[dict[str, Any]],
) -> None:
    """Merge `lessons` and `attempts` into the record. A former assignment is accepted too."""
    course = list_released(Course, user.organization_id).filter(id=course_id).first()
    if course is None or not was_ever_assigned(user=user, target_id=course_id):
        raise ApplicationError("not_found", "This course is not assigned to you.", status_code=404)
    # Without the lock, a pass and a last lesson that arrive together would each miss the other.
    course = lock_publication(course)
    editions = course.editions.in_bulk(
        [edition_id, course.current_edition_id, *(attempt["edition_id"] for attempt in attempts)]
    )
    device_edition = _get_edition(editions, edition_id)

    _record_lessons(user, course, lessons)
    for attempt in attempts:
        _record_attempt(user, _get_edition(editions, attempt["edition_id"]), attempt)
    for edition in (device_edition, course.current_edition):
        if edition and (completed_at := _find_completion_time(user, edition)):
            record_course_completion(user=user, edition=edition, completed_at=completed_at)
    notify_user(user_id=user.id, collections=["progress"])


def complete_waiting_users(*, edition: Edition) -> None:
    """Record the completion of those who lacked only lessons that the new `edition` removed."""
    course_id = edition.course_id
    lesson_counts = (
        LessonCompletion.objects.filter(course=course_id, lesson_id__in=edition.lesson_ids)
        .values("user")
        .annotate(lesson_count=Count("id"))
    )
    users = (
        User.objects.filter(
            id__in=lesson_counts.filter(lesson_count=len(edition.lesson_ids)).values("user")
        )
        .filter(id__in=QuizAttempt.objects.filter(course=course_id, passed=True).values("user"))
        .exclude(id__in=list_course_completions().filter(target_id=course_id).values("user"))
    )
    for user in users:
        record_course_completion(user=user, edition=edition, completed_at=edition.published_at)


def _get_edition(editions: dict[UUID, Edition], edition_id: UUID) -> Edition:
    if edition_id not in editions:
        raise ApplicationError("not_found", "This course has no such edition.", status_code=404)
    return editions[edition_id]


def _record_lessons(user: User, course: Course, lessons: list[dict[str, Any]]) -> None:
    if not lessons:
        return
    known_ids = {lesson_id for edition in course.editions.all() for lesson_id in edition.lesson_ids}
    completions = [
        LessonCompletion(user=user, course=course, **lesson)
        for lesson in lessons
        if lesson["lesson_id"] in known_ids
    ]
    LessonCompletion.objects.bulk_create(completions, ignore_conflicts=True)


def _record_attempt(user: User, edition: Edition, attempt: dict[str, Any]) -> None:
    answers = {str(answer["question_id"]): answer["option_index"] for answer in attempt["answers"]}
    if len(answers) != len(attempt["answers"]):
        raise ApplicationError("invalid_attempt", "An attempt must answer each question once.")
    result = score_answers(edition.quiz, answers)
    stored_attempt, _ = QuizAttempt.objects.get_or_create(
        id=attempt["id"],
        defaults={
            "user": user,
            "course_id": edition.course_id,
            "edition": edition,
            "answers": answers,
            "score": result.score,
            "passed": result.passed,
            "finished_at": attempt["finished_at"],
        },
    )
    if (stored_attempt.user_id, stored_attempt.course_id) != (user.id, edition.course_id):
        raise ApplicationError("duplicate_id", "Another attempt has this id.")


def _find_completion_time(user: User, edition: Edition) -> datetime | None:
    """Return the device time by which `user` had passed and done every lesson of `edition`."""
    passes = QuizAttempt.objects.filter(user=user, course=edition.course_id, passed=True)
    first_pass = passes.order_by("finished_at").first()
    lessons = LessonCompletion.objects.filter(user=user, lesson_id__in=edition.lesson_ids)
    if first_pass is None or len(lessons) < len(edition.lesson_ids):
        return None
    return max(first_pass.finished_at, *(lesson.completed_at for lesson in lessons))
