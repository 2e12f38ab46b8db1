from concurrent.futures import ThreadPoolExecutor
from datetime import UTC, datetime
from uuid import uuid4

import pytest
from django.db import DatabaseError, connection

from accounts.tests.factories import UserFactory
from compliance.models import AssignmentEvent
from compliance.selectors import annotate_compliance
from compliance.services import record_user_assignments
from core.tests.clients import create_api_client
from training.models import Edition, LessonCompletion, QuizAttempt
from training.services.courses import copy_course, withdraw_course
from training.tests.factories import (
    CORRECT_INDEX,
    WRONG_INDEX,
    CourseFactory,
    add_lesson,
    publish_edition,
)

MORNING = "2027-01-05T08:00:00Z"
EVENING = "2027-01-05T20:00:00Z"


def build_attempt(edition, correct_count, finished_at=MORNING):
    questions = edition.quiz["questionPool"][: edition.quiz["drawCount"]]
    return {
        "id": str(uuid4()),
        "editionId": str(edition.id),
        "finishedAt": finished_at,
        "answers": [
            {
                "questionId": question["id"],
                "optionIndex": CORRECT_INDEX if index < correct_count else WRONG_INDEX,
            }
            for index, question in enumerate(questions)
        ],
    }


def post_progress(client, edition, *, lesson_ids=(), completed_at=MORNING, attempts=()):
    body = {
        "courseId": edition.course_id,
        "editionId": edition.id,
        "lessons": [{"lessonId": id, "completedAt": completed_at} for id in lesson_ids],
        "attempts": attempts,
    }
    return client.post("/api/v1/progress", body)


def complete_course(client, edition):
    attempts = [build_attempt(edition, 5)]
    return post_progress(client, edition, lesson_ids=edition.lesson_ids, attempts=attempts)


def list_progress(client):
    return client.get("/api/v1/progress").json()["items"]


def test_server_scores_the_answers_and_ignores_a_claimed_score(api_client, edition):
    attempt = build_attempt(edition, 3) | {"score": 100, "passed": True}

    progress = post_progress(api_client, edition, attempts=[attempt]).json()

    assert (progress["lastScore"], progress["passed"]) == (60, False)


def test_unanswered_question_counts_as_wrong(api_client, edition):
    attempt = build_attempt(edition, 5)
    attempt["answers"][0]["optionIndex"] = None

    assert post_progress(api_client, edition, attempts=[attempt]).json()["lastScore"] == 80


def test_pass_after_the_lessons_completes_the_course(api_client, edition):
    post_progress(api_client, edition, lesson_ids=edition.lesson_ids)

    response = post_progress(api_client, edition, attempts=[build_attempt(edition, 4, EVENING)])

    assert response.json()["completedAt"] == EVENING


def test_last_lesson_after_the_pass_completes_the_course(api_client, edition):
    post_progress(api_client, edition, attempts=[build_attempt(edition, 4)])

    response = post_progress(
        api_client, edition, lesson_ids=edition.lesson_ids, completed_at=EVENING
    )

    assert response.json()["completedAt"] == EVENING


def test_pass_with_a_lesson_missing_is_no_completion(api_client, edition):
    attempts = [build_attempt(edition, 5)]

    response = post_progress(
        api_client, edition, lesson_ids=edition.lesson_ids[:1], attempts=attempts
    )

    assert response.json()["completedAt"] is None


def test_lessons_of_two_devices_merge(user, edition):
    for lesson_id in edition.lesson_ids:
        response = post_progress(create_api_client(user), edition, lesson_ids=[lesson_id])

    assert response.json()["completedLessonIds"] == [str(id) for id in edition.lesson_ids]


def test_unknown_lesson_is_dropped(api_client, edition):
    assert (
        post_progress(api_client, edition, lesson_ids=[uuid4()]).json()["completedLessonIds"] == []
    )


def test_later_failure_keeps_the_pass_and_the_completion(api_client, edition):
    complete_course(api_client, edition)

    post_progress(api_client, edition, attempts=[build_attempt(edition, 1, EVENING)])

    [progress] = list_progress(api_client)
    assert (progress["lastScore"], progress["bestScore"]) == (20, 100)
    assert (progress["passed"], progress["completedAt"]) == (True, MORNING)


def test_replay_stores_nothing_twice(api_client, edition):
    body = {"lesson_ids": edition.lesson_ids, "attempts": [build_attempt(edition, 4)]}
    first_response = post_progress(api_client, edition, **body)

    assert post_progress(api_client, edition, **body).json() == first_response.json()


def test_offline_attempt_is_scored_against_its_own_edition(api_client, course, edition):
    attempt = build_attempt(edition, 4)
    course.questions.first().delete()
    course.questions.update(correct_index=2)
    course.draw_count, course.pass_mark = 3, 100
    course.save()

    response = post_progress(api_client, publish_edition(course), attempts=[attempt])

    assert (response.json()["lastScore"], response.json()["passed"]) == (80, True)


def test_offline_completion_counts_although_a_lesson_was_added(api_client, course, edition):
    add_lesson(course)
    publish_edition(course)

    assert complete_course(api_client, edition).json()["completedAt"] == MORNING


def test_removing_the_only_missing_lesson_completes_the_course(api_client, course, edition):
    attempts = [build_attempt(edition, 5)]
    post_progress(api_client, edition, lesson_ids=edition.lesson_ids[:1], attempts=attempts)
    course.lessons.last().delete()

    new_edition = publish_edition(course)

    [progress] = list_progress(api_client)
    assert datetime.fromisoformat(progress["completedAt"]) == new_edition.published_at


def test_progress_is_accepted_after_a_withdrawal(api_client, course, edition):
    withdraw_course(course=course, withdrawn_by=course.published_by)

    assert complete_course(api_client, edition).json()["completedAt"] == MORNING


def test_copy_starts_without_progress(api_client, course, edition):
    complete_course(api_client, edition)
    next_edition = publish_edition(
        copy_course(course=course, title="Next", due_date=course.due_date)
    )

    response = post_progress(api_client, next_edition, attempts=[build_attempt(next_edition, 5)])

    assert (response.json()["completedLessonIds"], response.json()["completedAt"]) == ([], None)


def test_course_that_was_never_assigned_is_not_found(api_client, organization):
    edition = publish_edition(CourseFactory(organization=organization, crew_roles=["cabin"]))

    assert complete_course(api_client, edition).status_code == 404


def test_attempt_from_another_course_is_not_found(api_client, edition, draft):
    attempts = [build_attempt(publish_edition(draft), 5)]

    assert post_progress(api_client, edition, attempts=attempts).status_code == 404


@pytest.mark.parametrize(
    "change_answers",
    [
        pytest.param(lambda answers: answers[:4], id="too few"),
        pytest.param(lambda answers: [*answers, answers[0]], id="repeated question"),
        pytest.param(
            lambda answers: [*answers[1:], answers[0] | {"questionId": uuid4()}],
            id="unknown question",
        ),
        pytest.param(
            lambda answers: [*answers[1:], answers[0] | {"optionIndex": 3}], id="unknown option"
        ),
    ],
)
def test_invalid_attempt_is_refused_and_nothing_is_saved(api_client, edition, change_answers):
    attempt = build_attempt(edition, 5)
    attempt["answers"] = change_answers(attempt["answers"])

    response = post_progress(api_client, edition, lesson_ids=edition.lesson_ids, attempts=[attempt])

    assert (response.status_code, response.json()["code"]) == (400, "invalid_attempt")
    assert list_progress(api_client) == []


def test_attempt_id_of_another_user_is_refused(api_client, edition, organization):
    other_user = UserFactory(organization=organization)
    record_user_assignments(users=[other_user])
    attempts = [build_attempt(edition, 5)]
    post_progress(create_api_client(other_user), edition, attempts=attempts)

    assert post_progress(api_client, edition, attempts=attempts).json()["code"] == "duplicate_id"


def is_complete_on(day):
    as_of = datetime(2027, 1, day, tzinfo=UTC)
    rows = annotate_compliance(AssignmentEvent.objects.all(), as_of=as_of)
    return rows.get().acked_at is not None


def test_completion_counts_in_the_record_from_its_device_time(time_machine, api_client, draft):
    time_machine.move_to(datetime(2027, 1, 1, tzinfo=UTC))
    edition = publish_edition(draft)
    time_machine.move_to(datetime(2027, 1, 9, tzinfo=UTC))
    complete_course(api_client, edition)

    assert (is_complete_on(5), is_complete_on(6)) == (False, True)


def test_completion_dated_before_the_assignment_counts_from_receipt(
    time_machine, api_client, draft
):
    time_machine.move_to(datetime(2027, 1, 7, tzinfo=UTC))
    edition = publish_edition(draft)
    time_machine.move_to(datetime(2027, 1, 9, tzinfo=UTC))
    complete_course(api_client, edition)

    assert (is_complete_on(8), is_complete_on(10)) == (False, True)


def test_console_lists_the_attempts_of_a_course(api_client, console_client, edition):
    post_progress(api_client, edition, attempts=[build_attempt(edition, 3)])

    response = console_client.get(f"/console/training/quizattempt/?course={edition.course_id}")

    assert [attempt.score for attempt in response.context["cl"].result_list] == [60]


def test_completion_is_absent_from_the_acknowledgements(api_client, edition):
    complete_course(api_client, edition)

    assert api_client.get("/api/v1/acks").json()["items"] == []


def test_course_cannot_be_completed_by_an_acknowledgement(api_client, course):
    body = {"id": uuid4(), "targetType": "course", "targetId": course.id, "ackedAt": MORNING}

    assert api_client.post("/api/v1/acks", body).status_code == 400


@pytest.mark.parametrize("model", [Edition, LessonCompletion, QuizAttempt])
def test_database_refuses_an_update_of_the_record(api_client, edition, model):
    complete_course(api_client, edition)

    with pytest.raises(DatabaseError, match="Cannot update"):
        model.objects.update(course=edition.course)


@pytest.mark.django_db(transaction=True)
def test_concurrent_pass_and_lessons_complete_the_course(api_client, user, edition):
    def post_from_thread(body):
        post_progress(create_api_client(user), edition, **body)
        connection.close()

    bodies = [{"lesson_ids": edition.lesson_ids}, {"attempts": [build_attempt(edition, 5)]}]
    with ThreadPoolExecutor() as executor:
        list(executor.map(post_from_thread, bodies))

    assert list_progress(api_client)[0]["completedAt"] == MORNING
