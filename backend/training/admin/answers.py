"""One form field for a question's options and its right answer."""

from collections.abc import Mapping
from typing import Any, NamedTuple

from django import forms
from django.core.exceptions import ValidationError
from unfold.widgets import INPUT_CLASSES

MAX_OPTION_COUNT = 6
OPTION_FIELD = forms.CharField(max_length=300, required=False)


class Answers(NamedTuple):
    options: list[str]
    correct_index: int | None


class AnswersWidget(forms.Widget):
    template_name = "training/answers_widget.html"

    def get_context(self, name: str, value: Any, attrs: Any) -> dict[str, Any]:
        options, correct_index = value or Answers([], None)
        return super().get_context(name, None, attrs) | {
            "options": options + [""] * (MAX_OPTION_COUNT - len(options)),
            "correct_index": correct_index,
            "input_classes": " ".join(INPUT_CLASSES),
        }

    def value_from_datadict(self, data: Mapping[str, Any], files: Any, name: str) -> Answers:
        indexes = {str(index): index for index in range(MAX_OPTION_COUNT)}
        options = [data.get(f"{name}_{index}", "") for index in indexes]
        return Answers(options, indexes.get(data.get(f"{name}_correct", "")))


class AnswersField(forms.Field):
    widget = AnswersWidget

    def clean(self, value: Answers) -> Answers:
        """Drop the empty rows, and return the index of the right answer among the others."""
        rows = [OPTION_FIELD.clean(option) for option in value.options]
        options = [row for row in rows if row]
        if len(options) < 2:
            raise ValidationError("Enter at least two answers.")
        if len(set(options)) < len(options):
            raise ValidationError("Two answers are the same.")
        if value.correct_index is None or not rows[value.correct_index]:
            raise ValidationError("Mark the right answer.")
        return Answers(options, options.index(rows[value.correct_index]))
