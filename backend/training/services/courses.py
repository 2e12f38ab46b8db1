"""Publishes, withdraws and copies courses."""

import hashlib
import json
from datetime import date
from typing import Any, TypeVar

from django.db import transaction
from django.db.models import Model, Q

from accounts.models import User
from compliance.services import record_course_assignments
from core.errors import ApplicationError
from core.publishing import lock_publishable, mark_published, mark_withdrawn
from notifications.services import notify_organization
from training.models import (
    Course,
    Edition,
    GalleryImage,
    MediaFile,
    MultipleChoice,
    Slide,
    SlideKind,
)
from training.selectors import load_working_copy
from training.serializers import CourseContentSerializer
from training.services.progress import complete_waiting_users

PartT = TypeVar("PartT", bound=Model)


def describe_small_pool(*, draw_count: int, pool_size: int) -> str:
    return f"The quiz draws {draw_count} questions, but the pool has only {pool_size}."


def list_publication_problems(course: Course) -> list[str]:
    """Return what staff must correct before `course` can be published."""
    lessons, questions = course.lessons.all(), course.questions.all()
    slides = [slide for lesson in lessons for slide in lesson.slides.all()]
    checks: list[MultipleChoice] = [slide for slide in slides if slide.kind == SlideKind.CHECK]
    problems = [] if lessons else ["Add at least one lesson."]
    problems += [f"Add a slide to “{lesson}”." for lesson in lessons if not lesson.slides.all()]
    problems += [
        f"Add an image to “{slide}”."
        for slide in slides
        if slide.kind == SlideKind.GALLERY and not slide.images.all()
    ]
    problems += [
        f"Mark the right answer of “{question}”."
        for question in checks + list(questions)
        if question.correct_index >= len(question.options)
    ]
    if course.draw_count > len(questions):
        problems.append(describe_small_pool(draw_count=course.draw_count, pool_size=len(questions)))
    return problems


def has_unpublished_changes(course: Course) -> bool:
    edition = course.current_edition
    return edition is None or edition.content != CourseContentSerializer(course).data


@transaction.atomic
def publish_course(*, course: Course, published_by: User) -> Course:
    """Release the working copy as a new edition, unless it equals the current one."""
    course = load_working_copy(lock_publishable(course))
    if problems := list_publication_problems(course):
        raise ApplicationError("incomplete_course", " ".join(problems))
    if not has_unpublished_changes(course):
        return course
    content = CourseContentSerializer(course).data
    edition = Edition.objects.create(
        course=course,
        number=course.editions.count() + 1,
        title=course.title,
        due_date=course.due_date,
        content=content,
        content_hash=hashlib.sha256(json.dumps(content, sort_keys=True).encode()).hexdigest(),
        published_by=published_by,
    )
    edition.media_files.set(
        MediaFile.objects.filter(
            Q(id__in=Slide.objects.filter(lesson__course=course).values("media"))
            | Q(id__in=GalleryImage.objects.filter(slide__lesson__course=course).values("media"))
        )
    )
    course.current_edition = edition
    mark_published(course, published_by=published_by)
    propagate_course_change(course=course)
    complete_waiting_users(edition=edition)
    return course


@transaction.atomic
def withdraw_course(*, course: Course, withdrawn_by: User) -> None:
    """Remove a course from devices. Its attempts and completions stay in the record."""
    propagate_course_change(course=mark_withdrawn(course, withdrawn_by=withdrawn_by))


def propagate_course_change(*, course: Course) -> None:
    """Update the compliance record and notify devices, after a change that crew can see."""
    record_course_assignments(course=course)
    notify_organization(organization_id=course.organization_id, collections=["courses", "progress"])


@transaction.atomic
def copy_course(*, course: Course, title: str, due_date: date) -> Course:
    """Return a draft with the working copy and audience of `course`, and nobody's progress."""
    copy = Course.objects.create(
        organization_id=course.organization_id,
        title=title,
        due_date=due_date,
        description=course.description,
        draw_count=course.draw_count,
        pass_mark=course.pass_mark,
        crew_roles=course.crew_roles,
    )
    copy.crew_groups.set(course.crew_groups.all())
    for question in course.questions.all():
        _copy_part(question, course_id=copy.id)
    for lesson in course.lessons.prefetch_related("slides__images"):
        lesson_copy = _copy_part(lesson, course_id=copy.id)
        for slide in lesson.slides.all():
            slide_copy = _copy_part(slide, lesson_id=lesson_copy.id)
            for image in slide.images.all():
                _copy_part(image, slide_id=slide_copy.id)
    return copy


def _copy_part(part: PartT, **changes: Any) -> PartT:
    names = [field.attname for field in part._meta.fields if not field.primary_key]
    values = {name: getattr(part, name) for name in names}
    return type(part)._default_manager.create(**values | changes)
