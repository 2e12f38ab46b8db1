"""Scores a quiz attempt. tests/quiz_score_cases.json holds the cases that the app shares."""

from typing import Any, NamedTuple

from core.errors import ApplicationError


class QuizResult(NamedTuple):
    score: int
    passed: bool


def calculate_result(*, correct_count: int, draw_count: int, pass_mark: int) -> QuizResult:
    # Integer arithmetic rounds halves up. `round` rounds them to the even number.
    score = (200 * correct_count + draw_count) // (2 * draw_count)
    return QuizResult(score, passed=score >= pass_mark)


def score_answers(quiz: dict[str, Any], answers: dict[str, int | None]) -> QuizResult:
    """Score `answers`, which maps question ids to option indexes, against an edition's `quiz`."""
    questions = {question["id"]: question for question in quiz["questionPool"]}
    if len(answers) != quiz["drawCount"] or not answers.keys() <= questions.keys():
        message = f"An attempt must answer {quiz['drawCount']} different questions of the pool."
        raise ApplicationError("invalid_attempt", message)
    if any(
        index is not None and index >= len(questions[question_id]["options"])
        for question_id, index in answers.items()
    ):
        raise ApplicationError("invalid_attempt", "An answer is not an option of its question.")
    correct_count = sum(
        index == questions[question_id]["correctIndex"] for question_id, index in answers.items()
    )
    return calculate_result(
        correct_count=correct_count, draw_count=quiz["drawCount"], pass_mark=quiz["passMark"]
    )
