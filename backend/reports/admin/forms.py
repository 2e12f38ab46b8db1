"""The forms on a report's page. Each one calls its service in `apply`."""

from typing import Any, ClassVar
from uuid import uuid5

from django import forms
from unfold.widgets import UnfoldAdminSelectWidget

from accounts.models import User
from reports.fields import MultilineField
from reports.models import Category, Report
from reports.risk import RISK_RATING_CHOICES
from reports.services import review
from reports.services.messages import send_officer_message
from reports.validation import MAX_MESSAGE_LENGTH


class ReviewForm(forms.Form):
    success_message: ClassVar[str]

    def apply(self, *, report: Report, officer: User) -> None:
        raise NotImplementedError


class StartReviewForm(ReviewForm):
    success_message = "The report is under review."

    def apply(self, *, report: Report, officer: User) -> None:
        review.start_review(report=report)


class ReplyForm(ReviewForm):
    success_message = "Your reply is sent."

    body = MultilineField(label="Reply", row_count=4, max_length=MAX_MESSAGE_LENGTH)
    seen_message_count = forms.IntegerField(min_value=0)

    def apply(self, *, report: Report, officer: User) -> None:
        body = self.cleaned_data["body"]
        # A double click sends the same values twice, and so the same id.
        values = (officer.id, self.cleaned_data["seen_message_count"], body)
        message_id = uuid5(report.id, repr(values))
        send_officer_message(report=report, officer=officer, message_id=message_id, body=body)


class AssessmentForm(ReviewForm):
    success_message = "The assessment is saved."

    category = forms.ChoiceField(
        choices=[("", "Not set"), *Category.choices], required=False, widget=UnfoldAdminSelectWidget
    )
    risk_rating = forms.ChoiceField(choices=RISK_RATING_CHOICES, required=False)

    def apply(self, *, report: Report, officer: User) -> None:
        review.assess_report(report=report, **self.cleaned_data)


class ClosureForm(ReviewForm):
    success_message = "The report is closed."

    outcome = MultilineField(
        row_count=4,
        max_length=MAX_MESSAGE_LENGTH,
        help_text="The reporter reads this. Closing ends the thread, locks the assessment "
        "and cannot be undone.",
    )
    seen_message_count = forms.IntegerField(min_value=0)

    def apply(self, *, report: Report, officer: User) -> None:
        review.close_report(report=report, officer=officer, **self.cleaned_data)


class RevealForm(forms.Form):
    reason = MultilineField(
        row_count=3,
        min_length=20,
        max_length=1_000,
        help_text="The reporter sees your name, the time and this reason.",
    )


REVIEW_FORMS: dict[str, type[ReviewForm]] = {
    "start_review": StartReviewForm,
    "reply": ReplyForm,
    "assess": AssessmentForm,
    "close": ClosureForm,
}


def build_unbound_forms(report: Report) -> dict[str, Any]:
    initial = {"category": report.category, "risk_rating": report.risk_rating}
    form_classes: dict[str, type[forms.Form]] = {**REVIEW_FORMS, "reveal": RevealForm}
    return {action: form_class(initial=initial) for action, form_class in form_classes.items()}
