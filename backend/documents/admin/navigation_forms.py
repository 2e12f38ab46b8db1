"""The formsets that edit one batch of a revision's outline entries or label ranges."""

from collections.abc import Iterator
from dataclasses import replace
from typing import Any

from django import forms
from django.core.paginator import Paginator
from django.core.validators import MaxValueValidator
from django.http import QueryDict
from unfold.widgets import (
    UnfoldAdminIntegerFieldWidget,
    UnfoldAdminSelectWidget,
    UnfoldAdminTextInputWidget,
    UnfoldBooleanWidget,
)

from documents import corrections
from documents.corrections import LabelRange
from documents.rendering import PdfStructure
from documents.rendering.formats import OutlineEntry

BATCH_ROW_COUNT = 50
EMPTY_ROW_COUNT = 3
MIN_LEVEL_CHOICE_COUNT = 4


class RowForm(forms.Form):
    page = forms.IntegerField(
        min_value=1,
        widget=UnfoldAdminIntegerFieldWidget(attrs={"placeholder": "Page"}),
        error_messages={"required": "Enter a page."},
    )

    def __init__(self, *args: Any, structure: PdfStructure, **kwargs: Any) -> None:
        super().__init__(*args, **kwargs)
        message = f"The last page is {structure.page_count}."
        self.fields["page"].validators.append(MaxValueValidator(structure.page_count, message))


class OutlineEntryForm(RowForm):
    title = forms.CharField(
        widget=UnfoldAdminTextInputWidget(attrs={"placeholder": "Title"}),
        error_messages={"required": "Enter a title."},
    )
    level = forms.TypedChoiceField(coerce=int, initial=0, widget=UnfoldAdminSelectWidget)

    def __init__(self, *args: Any, **kwargs: Any) -> None:
        super().__init__(*args, **kwargs)
        level_count = max(MIN_LEVEL_CHOICE_COUNT, self.initial.get("level", 0) + 2)
        field: Any = self.fields["level"]
        field.choices = [(level, str(level + 1)) for level in range(level_count)]


class LabelRangeForm(RowForm):
    label = forms.CharField(
        widget=UnfoldAdminTextInputWidget(attrs={"placeholder": "Label"}),
        error_messages={"required": "Enter a label."},
    )


class BatchFormSet(forms.BaseFormSet):
    """Edits one batch of rows, because a request can hold only 1,000 fields."""

    deletion_widget = UnfoldBooleanWidget

    def __init__(
        self, data: QueryDict | None, *, structure: PdfStructure, batch_number: str | None
    ) -> None:
        self.structure = structure
        self.rows = self.list_rows()
        self.batch = Paginator(self.rows, BATCH_ROW_COUNT).get_page(batch_number)
        super().__init__(data, initial=list(self.batch), form_kwargs={"structure": structure})

    def list_rows(self) -> list[Any]:
        raise NotImplementedError

    def build_structure(self) -> PdfStructure:
        """Return the structure with the edits of this valid formset."""
        raise NotImplementedError

    def iterate_kept_forms(self) -> Iterator[forms.Form]:
        return (form for form in self if form.cleaned_data and not form.cleaned_data.get("DELETE"))

    def split_other_rows(self) -> tuple[list[Any], list[Any]]:
        """Return the rows before this batch and those after it."""
        start = (self.batch.number - 1) * BATCH_ROW_COUNT
        return self.rows[:start], self.rows[start + BATCH_ROW_COUNT :]


class BaseOutlineFormSet(BatchFormSet):
    def list_rows(self) -> list[OutlineEntry]:
        return self.structure.outline

    def build_structure(self) -> PdfStructure:
        kept_entries: list[OutlineEntry] = []
        moved_entries: list[OutlineEntry] = []
        for form in self.iterate_kept_forms():
            values = form.cleaned_data
            is_moved = "page" in form.changed_data
            (moved_entries if is_moved else kept_entries).append(
                {
                    "title": values["title"],
                    "level": values["level"],
                    "page": values["page"],
                    "top": 0.0 if is_moved else form.initial["top"],
                }
            )
        before, after = self.split_other_rows()
        outline = corrections.insert_outline_entries(before + kept_entries + after, moved_entries)
        outline = corrections.close_level_gaps(outline)
        return replace(self.structure, outline=outline, outline_source="publisher")


class BaseLabelFormSet(BatchFormSet):
    def list_rows(self) -> list[dict[str, Any]]:
        labels = self.structure.labels
        ranges = corrections.group_label_ranges(labels)
        last_pages = [entry.first_page - 1 for entry in ranges[1:]] + [len(labels)]
        return [
            {"page": page, "label": label, "last_page": last, "last_label": labels[last - 1]}
            for (page, label), last in zip(ranges, last_pages, strict=True)
        ]

    def clean(self) -> None:
        before, after = self.split_other_rows()
        used_pages = {row["page"] for row in before + after}
        for form in self.iterate_kept_forms():
            if page := form.cleaned_data.get("page"):
                if page in used_pages:
                    form.add_error("page", f"Another row starts on page {page}.")
                used_pages.add(page)

    def build_structure(self) -> PdfStructure:
        before, after = self.split_other_rows()
        rows = before + [form.cleaned_data for form in self.iterate_kept_forms()] + after
        ranges = [LabelRange(row["page"], row["label"]) for row in rows]
        labels = corrections.expand_label_ranges(ranges, page_count=self.structure.page_count)
        return replace(self.structure, labels=labels, label_source="publisher")


FORMSET_OPTIONS: dict[str, Any] = {
    "extra": EMPTY_ROW_COUNT,
    "can_delete": True,
    "can_delete_extra": False,
}
OutlineFormSet = forms.formset_factory(OutlineEntryForm, BaseOutlineFormSet, **FORMSET_OPTIONS)
LabelFormSet = forms.formset_factory(LabelRangeForm, BaseLabelFormSet, **FORMSET_OPTIONS)
