import pytest
from django.core.files.uploadedfile import SimpleUploadedFile

from accounts.tests.factories import OrganizationFactory
from compliance.models import AssignmentEvent
from core.tests.clients import build_formset_data, confirm_dialog, create_staff_client
from training.models import Course, MediaFile, Slide
from training.services.courses import withdraw_course
from training.tests.factories import (
    CourseFactory,
    add_image_slide,
    build_image_upload,
    encode_video,
)

ROOT_URL = "/console/training"
PLAYER_URL = "https://video.example.com/1"


@pytest.fixture
def lesson(draft):
    return draft.lessons.first()


def post_slide(client, lesson, kind, **data):
    return client.post(f"{ROOT_URL}/slide/add/?lesson={lesson.id}&kind={kind}", data)


def post_question(client, course, options, correct_index):
    data = {f"answers_{index}": option for index, option in enumerate(options)}
    data |= {"prompt": "Why?", "answers_correct": correct_index}
    return client.post(f"{ROOT_URL}/question/add/?course={course.id}", data)


def post_course(client, course, **changes):
    lessons = [
        {"id": lesson.id, "title": lesson.title, "position": lesson.position}
        for lesson in course.lessons.all()
    ]
    names = ["title", "due_date", "draw_count", "pass_mark", "crew_roles"]
    data = {name: getattr(course, name) for name in names} | build_formset_data("lessons", lessons)
    return client.post(f"{ROOT_URL}/course/{course.id}/change/", data | changes)


def build_video_upload(**options):
    return SimpleUploadedFile("lesson.mp4", encode_video(**options))


def test_new_course_is_saved_before_it_has_questions(console_client):
    data = {"title": "Icing", "due_date": "2027-03-31", "crew_roles": ["captain"]}
    data |= {"draw_count": 5, "pass_mark": 80, **build_formset_data("lessons", [{"title": "One"}])}

    console_client.post(f"{ROOT_URL}/course/add/", data)

    assert Course.objects.get().lessons.get().title == "One"


def test_right_answer_follows_its_row_past_empty_rows(console_client, draft):
    post_question(console_client, draft, ["", "No", "", "Yes"], 3)

    question = draft.questions.last()
    assert (question.options, question.correct_index) == (["No", "Yes"], 1)


@pytest.mark.parametrize(
    ("options", "correct_index", "expected_message"),
    [
        (["No", "Yes"], "", "Mark the right answer."),
        (["No", "Yes"], 2, "Mark the right answer."),
        (["Yes"], 0, "Enter at least two answers."),
        (["Yes", "Yes"], 0, "Two answers are the same."),
    ],
)
def test_invalid_question_is_refused(
    console_client, draft, options, correct_index, expected_message
):
    response = post_question(console_client, draft, options, correct_index)

    assert expected_message in response.text
    assert draft.questions.count() == 10


def test_add_another_opens_a_form_for_the_same_lesson(console_client, lesson):
    response = post_slide(console_client, lesson, "text", html="Text", _addanother="")

    assert console_client.get(response.url).context["course"] == lesson.course


def test_draw_count_larger_than_the_pool_is_refused(console_client, draft):
    assert "the pool has only 10" in post_course(console_client, draft, draw_count=11).text


def test_unplayable_video_is_refused_and_not_stored(console_client, lesson):
    response = post_slide(console_client, lesson, "video", file=build_video_upload(codec="mpeg4"))

    assert "Phones cannot play this video" in response.text
    assert not MediaFile.objects.exists()


def test_video_that_was_uploaded_to_disk_becomes_the_last_slide(console_client, lesson, settings):
    settings.FILE_UPLOAD_MAX_MEMORY_SIZE = 0

    post_slide(console_client, lesson, "video", file=build_video_upload())

    assert lesson.slides.last().media.duration_seconds == 0.5


@pytest.mark.parametrize("video_url", ["", "http://video.example.com/1", "javascript:alert(1)"])
def test_video_needs_a_file_or_an_https_link(console_client, lesson, video_url):
    response = post_slide(console_client, lesson, "video", video_url=video_url)

    assert response.context["errors"]


def test_link_replaces_the_video_file(console_client, lesson):
    post_slide(console_client, lesson, "video", file=build_video_upload())
    slide = lesson.slides.last()

    console_client.post(f"{ROOT_URL}/slide/{slide.id}/change/", {"video_url": PLAYER_URL})

    slide.refresh_from_db()
    assert (slide.media, slide.video_url) == (None, PLAYER_URL)


def test_edit_without_a_file_keeps_the_image(console_client, draft):
    slide = add_image_slide(draft)

    console_client.post(f"{ROOT_URL}/slide/{slide.id}/change/", {"caption": "New"})

    assert Slide.objects.get(caption="New").media == slide.media


def test_gallery_keeps_the_order_of_its_images(console_client, lesson):
    colors = ["red", "green", "blue"]
    rows = [{"file": build_image_upload(color), "caption": color} for color in colors]

    post_slide(console_client, lesson, "gallery", **build_formset_data("images", rows))

    assert [image.caption for image in lesson.slides.last().images.all()] == colors


def test_gallery_without_an_image_is_refused(console_client, lesson):
    response = post_slide(console_client, lesson, "gallery", **build_formset_data("images", []))

    assert response.context["errors"]


def test_deleting_a_question_returns_to_the_outline(console_client, draft):
    url = f"{ROOT_URL}/question/{draft.questions.first().id}/delete/"

    response = console_client.post(url, {"post": "yes"})

    assert (response.url, draft.questions.count()) == (f"{ROOT_URL}/course/{draft.id}/preview/", 9)


def test_draft_is_deleted_with_its_parts(console_client, draft):
    add_image_slide(draft)

    console_client.post(f"{ROOT_URL}/course/{draft.id}/delete/", {"post": "yes"})

    assert not Slide.objects.exists()


def test_new_audience_applies_when_it_is_saved(console_client, api_client, course):
    post_course(console_client, course, crew_roles=["cabin"])

    assert api_client.get("/api/v1/courses").json()["items"] == []
    assert AssignmentEvent.objects.filter(user__crew_role="captain").last().is_assigned is False


def test_preview_shows_that_changes_are_unpublished(console_client, course):
    url = f"{ROOT_URL}/course/{course.id}/preview/"
    assert "Unpublished changes" not in console_client.get(url).text

    post_course(console_client, course, due_date="2027-12-31")

    assert "Unpublished changes" in console_client.get(url).text


def test_copy_dialog_creates_a_draft(console_client, course):
    url = f"{ROOT_URL}/course/{course.id}/copy/"

    confirm_dialog(console_client, url, title="Next cycle", due_date="2028-03-31")

    assert Course.objects.get(title="Next cycle").due_date.year == 2028


def test_publishing_needs_its_own_permission(organization, draft):
    client = create_staff_client(organization, "change_course")

    assert confirm_dialog(client, f"{ROOT_URL}/course/{draft.id}/publish/").status_code == 403


def test_adding_a_slide_needs_permission_to_change_the_course(organization, lesson):
    client = create_staff_client(organization, "view_course")

    assert post_slide(client, lesson, "text", html="Text").status_code == 403


def test_withdrawn_course_takes_no_question(console_client, course):
    withdraw_course(course=course, withdrawn_by=course.published_by)

    assert post_question(console_client, course, ["No", "Yes"], 1).status_code == 404


def test_lesson_of_another_organization_takes_no_slide(console_client):
    foreign_lesson = CourseFactory(organization=OrganizationFactory()).lessons.first()

    assert post_slide(console_client, foreign_lesson, "text", html="Text").status_code == 404


def test_media_of_another_organization_is_not_found(console_client, draft):
    media = add_image_slide(CourseFactory(organization=OrganizationFactory())).media

    response = console_client.get(f"{ROOT_URL}/course/{draft.id}/media/{media.sha256}")

    assert response.status_code == 404
