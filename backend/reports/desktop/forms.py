"""The desktop form. It accepts whatever a draft may hold; the service checks a submission."""

from typing import Any
from uuid import UUID, uuid5

from django import forms
from django.utils.formats import localize
from unfold.widgets import UnfoldAdminTextInputWidget

from core.models import CrewRole
from reports.fields import MultilineField
from reports.models import CONTENT_FIELDS, FlightRole, Report, ReportType, WeatherCategory
from reports.serializers import MAX_BASE_VERSION


def create_text_field(label: str, **attributes: str) -> forms.CharField:
    widget = UnfoldAdminTextInputWidget(attributes)
    return forms.CharField(label=label, required=False, strip=False, widget=widget)


def create_chip_field(label: str, choices: list[tuple[str, str]]) -> forms.ChoiceField:
    return forms.ChoiceField(
        label=label, choices=[*choices, ("", "Not given")], required=False, widget=forms.RadioSelect
    )


class BaseVersionForm(forms.Form):
    base_version = forms.IntegerField(min_value=0, max_value=MAX_BASE_VERSION)


class DraftForm(BaseVersionForm):
    # Identifies one rendering of the form.
    form_id = forms.UUIDField()
    removed_photo_key = forms.UUIDField(required=False)

    type = forms.ChoiceField(label="Type", choices=ReportType.choices, widget=forms.RadioSelect)
    event_at = forms.DateTimeField(
        label="When (UTC)",
        required=False,
        widget=forms.DateTimeInput(
            UnfoldAdminTextInputWidget().attrs | {"type": "datetime-local"}, "%Y-%m-%dT%H:%M"
        ),
    )
    location = create_text_field("Where", placeholder="Airport, stand or position")
    narrative = MultilineField(label="What happened", row_count=10, required=False, strip=False)
    duty_hours_text = create_text_field("Duty hours", inputmode="decimal")
    trip_number = create_text_field("Trip number")
    crew_role = create_chip_field("Crew role", CrewRole.choices)
    flight_role = create_chip_field("Flight role", FlightRole.choices)
    weather_category = create_chip_field("Weather", WeatherCategory.choices)
    emergency = forms.BooleanField(label="Emergency", required=False)

    def get_content(self) -> dict[str, Any]:
        return {name: self.cleaned_data[name] for name in CONTENT_FIELDS}

    def summarize_errors(self) -> str:
        return " ".join(f"{field.label}: {error}." for field in self for error in field.errors)

    def derive_id(self, *values: object) -> UUID:
        """Return the same id for a repeated request, and a new one once `values` differ."""
        return uuid5(self.cleaned_data["form_id"], repr(values))

    def compare_with(self, report: Report) -> list[dict[str, Any]]:
        """List each field whose value differs from that of `report`, with both values."""
        stored_content = report.get_content()
        if report.event_at:
            # The app may send seconds, which this form's field does not hold.
            stored_content["event_at"] = report.event_at.replace(second=0, microsecond=0)
        return [
            {
                "label": self[name].label,
                "typed_value": self.format_value(name, value),
                "stored_value": self.format_value(name, stored_content[name]),
            }
            for name, value in self.get_content().items()
            if value != stored_content[name]
        ]

    def format_value(self, name: str, value: Any) -> str:
        if isinstance(value, bool):
            return "Yes" if value else "No"
        labels = dict(getattr(self.fields[name], "choices", []))
        return labels.get(value) or localize(value or "")
