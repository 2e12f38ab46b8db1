"""The console's read-only list of quiz attempts."""

from django.contrib import admin
from django.db.models import QuerySet
from django.http import HttpRequest
from unfold.decorators import display

from core.admin.records import RecordAdmin
from training.models import QuizAttempt


@admin.register(QuizAttempt)
class QuizAttemptAdmin(RecordAdmin):
    navigation_section = "Training"
    navigation_icon = "quiz"
    navigation_order = 2

    list_display = [
        "get_user_name",
        "get_course_title",
        "get_score",
        "get_result",
        "finished_at",
        "received_at",
    ]
    list_filter = ["passed", "user__crew_role"]
    allowed_lookups = ("course",)
    fields = [*list_display]
    search_fields = ["user__name", "user__username", "edition__title"]
    search_help_text = "Crew member or course"
    empty_list_text = "Each score appears here once the crew member's device has synced."
    ordering = ["-received_at"]

    def get_queryset(self, request: HttpRequest) -> QuerySet[QuizAttempt]:
        attempts = super().get_queryset(request).select_related("user", "edition")
        return attempts.defer("edition__content")

    @display(description="Crew member", ordering="user__name")
    def get_user_name(self, attempt: QuizAttempt) -> str:
        return attempt.user.name

    @display(description="Course", ordering="edition__title")
    def get_course_title(self, attempt: QuizAttempt) -> str:
        return str(attempt.edition)

    @display(description="Score", ordering="score")
    def get_score(self, attempt: QuizAttempt) -> str:
        return f"{attempt.score}%"

    @display(description="Result", label={"Passed": "success", "Failed": "warning"})
    def get_result(self, attempt: QuizAttempt) -> str:
        return "Passed" if attempt.passed else "Failed"
