"""The sample courses of dev/samples/courses, published by the same services as in the console."""

import tomllib
from datetime import timedelta
from pathlib import Path
from typing import Any

import time_machine
from django.core.files import File
from django.utils import timezone

from accounts.models import User
from training.models import Course, Lesson, MediaFile
from training.services.courses import publish_course
from training.services.media import prepare_image, prepare_video, store_media

SAMPLES_DIRECTORY = Path(__file__).resolve().parents[1] / "samples"


def seed_courses(users: dict[str, User]) -> None:
    for path in sorted(SAMPLES_DIRECTORY.glob("courses/*.toml")):
        seed_course(tomllib.loads(path.read_text("utf-8")), users["administrator"])


def seed_course(sample: dict[str, Any], publisher: User) -> None:
    now = timezone.now()
    course = Course.objects.create(
        organization=publisher.organization,
        title=sample["title"],
        description=sample["description"],
        due_date=now.date() + timedelta(days=sample["due_day_offset"]),
        crew_roles=sample["crew_roles"],
        draw_count=sample["draw_count"],
        pass_mark=sample["pass_mark"],
    )
    for position, lesson in enumerate(sample["lessons"]):
        seed_slides(
            course.lessons.create(position=position, title=lesson["title"]), lesson["slides"]
        )
    for position, question in enumerate(sample["questions"]):
        course.questions.create(position=position, **question)
    with time_machine.travel(now + timedelta(days=sample["published_day_offset"])):
        publish_course(course=course, published_by=publisher)


def seed_slides(lesson: Lesson, samples: list[dict[str, Any]]) -> None:
    for position, sample in enumerate(samples):
        fields = {name: value for name, value in sample.items() if name not in ("file", "images")}
        media = seed_media(lesson.course, sample["file"]) if "file" in sample else None
        slide = lesson.slides.create(position=position, media=media, **fields)
        for image_position, image in enumerate(sample.get("images", [])):
            slide.images.create(
                position=image_position,
                media=seed_media(lesson.course, image["file"]),
                caption=image["caption"],
            )


def seed_media(course: Course, file_name: str) -> MediaFile:
    prepare_media = prepare_video if file_name.endswith(".mp4") else prepare_image
    with (SAMPLES_DIRECTORY / "media" / file_name).open("rb") as file:
        return store_media(organization_id=course.organization_id, media=prepare_media(File(file)))
