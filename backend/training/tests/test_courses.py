import hashlib
import random

import pytest
from django.core.files.base import ContentFile

from accounts.tests.factories import UserFactory
from compliance.models import AssignmentEvent
from compliance.services import record_user_assignments
from core.errors import ApplicationError
from core.tests.clients import create_api_client, read_streaming_content
from training.models import MediaFile, SlideKind
from training.services.courses import copy_course, withdraw_course
from training.services.media import PART_BYTE_COUNT, PreparedMedia, store_media
from training.tests.factories import CourseFactory, add_image_slide, publish_edition

LARGE_CONTENT = random.Random(0).randbytes(PART_BYTE_COUNT + 10)


@pytest.fixture
def large_media(course):
    prepared_media = PreparedMedia(ContentFile(LARGE_CONTENT), "video/mp4", 64, 48, 1.0)
    media = store_media(organization_id=course.organization_id, media=prepared_media)
    course.lessons.first().slides.create(kind=SlideKind.VIDEO, media=media)
    publish_edition(course)
    return media


def list_courses(client):
    return client.get("/api/v1/courses").json()["items"]


def get_part(client, course, media, part_index=0):
    return client.get(f"/api/v1/courses/{course.id}/media/{media.sha256}?part={part_index}")


def list_assignment_states(user):
    events = AssignmentEvent.objects.filter(user=user, target_type="course").order_by("id")
    return [event.is_assigned for event in events]


def test_collection_holds_only_published_courses_of_the_audience(api_client, course, draft):
    publish_edition(CourseFactory(organization=course.organization, crew_roles=["cabin"]))
    publish_edition(CourseFactory(organization=UserFactory().organization))
    withdrawn = publish_edition(CourseFactory(organization=course.organization)).course
    withdraw_course(course=withdrawn, withdrawn_by=withdrawn.published_by)

    assert [item["id"] for item in list_courses(api_client)] == [str(course.id)]


def test_image_slide_names_a_file_of_the_course(api_client, course):
    add_image_slide(course)
    publish_edition(course)

    [item] = list_courses(api_client)

    [media] = item["media"]
    assert item["lessons"][0]["slides"][1]["content"] == {"media": media, "caption": "A wing"}
    assert (media["contentType"], media["width"], media["height"]) == ("image/png", 40, 30)


def test_edit_reaches_devices_only_when_it_is_published(api_client, course):
    course.lessons.update(title="Renamed")
    assert list_courses(api_client)[0]["lessons"][0]["title"] == "Lesson 0"

    publish_edition(course)

    assert list_courses(api_client)[0]["lessons"][0]["title"] == "Renamed"


def test_publishing_without_a_change_keeps_the_edition(draft):
    add_image_slide(draft)
    edition = publish_edition(draft)

    assert publish_edition(draft) == edition


@pytest.mark.parametrize(
    ("fields", "expected_message"),
    [
        ({"pool_size": 4}, "draws 5 questions, but the pool has only 4"),
        ({"lesson_count": 0}, "Add at least one lesson"),
    ],
)
def test_incomplete_course_is_refused(organization, fields, expected_message):
    with pytest.raises(ApplicationError, match=expected_message):
        publish_edition(CourseFactory(organization=organization, **fields))


def test_lesson_without_a_slide_is_refused(draft):
    draft.lessons.create(title="Empty")

    with pytest.raises(ApplicationError, match="Add a slide to “Empty”"):
        publish_edition(draft)


def test_record_keeps_the_assignment_and_its_end(user, course):
    withdraw_course(course=course, withdrawn_by=course.published_by)

    assert list_assignment_states(user) == [True, False]


def test_new_user_is_assigned_a_published_course(course):
    new_user = UserFactory(organization=course.organization)

    record_user_assignments(users=[new_user])

    assert list_assignment_states(new_user) == [True]


def test_copy_has_the_same_content_under_new_ids(course):
    media = add_image_slide(course).media
    gallery = course.lessons.last().slides.create(position=1, kind=SlideKind.GALLERY)
    gallery.images.create(media=media, caption="A tail")

    copy = copy_course(course=course, title="Next", due_date=course.due_date)

    gallery_copy = copy.lessons.last().slides.last()
    assert gallery_copy.id != gallery.id
    assert gallery_copy.images.get().media == media
    assert (copy.status, copy.questions.count()) == ("draft", 10)


def test_same_file_is_stored_once(draft):
    add_image_slide(draft)
    add_image_slide(draft)

    assert MediaFile.objects.count() == 1


def test_parts_match_their_hashes_and_join_to_the_file(api_client, course, large_media):
    [media] = list_courses(api_client)[0]["media"]

    parts = [
        read_streaming_content(get_part(api_client, course, large_media, index)) for index in (0, 1)
    ]

    assert b"".join(parts) == LARGE_CONTENT
    assert media["sha256"] == hashlib.sha256(LARGE_CONTENT).hexdigest()
    assert media["parts"] == [
        {"sha256": hashlib.sha256(part).hexdigest(), "byteCount": len(part)} for part in parts
    ]


def test_part_past_the_end_is_not_found(api_client, course, large_media):
    assert get_part(api_client, course, large_media, 2).status_code == 404


def test_media_of_an_unpublished_slide_is_not_found(api_client, course):
    assert get_part(api_client, course, add_image_slide(course).media).status_code == 404


def test_media_outside_the_audience_is_not_found(api_client, course):
    cabin_course = CourseFactory(organization=course.organization, crew_roles=["cabin"])
    media = add_image_slide(cabin_course).media
    publish_edition(cabin_course)

    assert get_part(api_client, cabin_course, media).status_code == 404
    assert get_part(api_client, course, media).status_code == 404


def test_media_of_another_organization_is_not_found(course, large_media):
    assert get_part(create_api_client(UserFactory()), course, large_media).status_code == 404


@pytest.mark.parametrize(
    ("byte_range", "expected_slice"),
    [
        ("0-1", slice(0, 2)),
        ("5-", slice(5, PART_BYTE_COUNT)),
        (f"{PART_BYTE_COUNT + 4}-", slice(PART_BYTE_COUNT + 4, None)),
    ],
)
def test_console_serves_a_byte_range(
    console_client, course, large_media, byte_range, expected_slice
):
    url = f"/console/training/course/{course.id}/media/{large_media.sha256}"

    response = console_client.get(url, headers={"Range": f"bytes={byte_range}"})

    assert (response.status_code, response.content) == (206, LARGE_CONTENT[expected_slice])
