from dataclasses import dataclass, field
from datetime import datetime
from uuid import UUID

from django.db.models import QuerySet, prefetch_related_objects

from accounts.models import User
from compliance.selectors import list_course_completions
from core.publishing import list_assigned
from training.models import Course, Edition, LessonCompletion, MediaFile, QuizAttempt


@dataclass
class CourseProgress:
    course_id: UUID
    completed_lesson_ids: list[UUID] = field(default_factory=list)
    attempts: list[QuizAttempt] = field(default_factory=list)  # Oldest first.
    completed_at: datetime | None = None

    @property
    def last_score(self) -> int | None:
        return self.attempts[-1].score if self.attempts else None

    @property
    def best_score(self) -> int | None:
        return max((attempt.score for attempt in self.attempts), default=None)

    @property
    def passed(self) -> bool:
        return any(attempt.passed for attempt in self.attempts)


def list_assigned_courses(*, user: User) -> QuerySet[Course]:
    return list_assigned(Course, user)


def list_assigned_editions(*, user: User) -> QuerySet[Edition]:
    edition_ids = list_assigned_courses(user=user).values("current_edition")
    return Edition.objects.filter(id__in=edition_ids).order_by("due_date", "title", "course_id")


def find_assigned_media(*, user: User, course_id: UUID, sha256: str) -> MediaFile | None:
    """Search every edition, because a device can still be downloading an earlier one."""
    courses = list_assigned_courses(user=user).filter(id=course_id)
    return MediaFile.objects.filter(sha256=sha256, editions__course__in=courses).first()


def load_working_copy(course: Course) -> Course:
    """Prefetch every part of `course`, in a constant number of queries."""
    prefetch_related_objects(
        [course], "questions", "lessons__slides__media", "lessons__slides__images__media"
    )
    return course


def get_progress_by_course(*, user: User) -> dict[UUID, CourseProgress]:
    """Return the progress in each course in which `user` has done anything."""
    lessons = LessonCompletion.objects.filter(user=user).order_by("id")
    attempts = QuizAttempt.objects.filter(user=user).order_by("finished_at", "received_at", "id")
    # Read first: the lessons and attempts of a completion are then certain to be visible.
    completions = list(list_course_completions().filter(user=user))
    course_ids = sorted({entry.course_id for entry in (*lessons, *attempts)})
    progress = {course_id: CourseProgress(course_id) for course_id in course_ids}
    for lesson in lessons:
        progress[lesson.course_id].completed_lesson_ids.append(lesson.lesson_id)
    for attempt in attempts:
        progress[attempt.course_id].attempts.append(attempt)
    for completion in completions:
        progress[completion.target_id].completed_at = completion.acked_at
    return progress
