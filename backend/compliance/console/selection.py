"""What a compliance page is about: a date, and perhaps one item or one crew member."""

from dataclasses import dataclass
from datetime import UTC, date, datetime, time
from typing import Any

from django import forms
from django.db.models import QuerySet
from django.http import Http404, HttpRequest
from django.shortcuts import get_object_or_404
from django.urls import reverse
from django.utils import timezone
from django.utils.formats import date_format

from accounts.models import User
from compliance.items import Item, list_items
from compliance.selectors import list_organization_rows
from compliance.statuses import STATUS_FILTERS
from core.admin import get_staff_user
from core.scoping import scope_to_organization


class DateForm(forms.Form):
    as_of = forms.DateField(
        required=False, input_formats=["%Y-%m-%d"], error_messages={"invalid": "Choose a date."}
    )

    def clean_as_of(self) -> date | None:
        day = self.cleaned_data["as_of"]
        if day and day > timezone.now().date():
            raise forms.ValidationError("Choose today or an earlier date.")
        return day


def parse_day(request: HttpRequest) -> date | None:
    """Return the `as_of` parameter, or raise ValidationError."""
    form = DateForm(request.GET)
    if not form.is_valid():
        raise forms.ValidationError(form.errors["as_of"].as_data())
    return form.cleaned_data["as_of"]


def parse_instant(request: HttpRequest) -> datetime:
    """Return the end of the `as_of` day in UTC, or now if that is earlier."""
    day = parse_day(request) or date.max
    return min(datetime.combine(day, time.max, UTC), timezone.now())


def list_rows(request: HttpRequest, **lookups: Any) -> QuerySet[Any]:
    return list_organization_rows(
        organization_id=get_staff_user(request).organization_id,
        as_of=parse_instant(request),
        **lookups,
    )


def build_record_url(view: str = "changelist", **parameters: Any) -> str:
    query = {name: str(value) for name, value in parameters.items() if value}
    return reverse(f"admin:compliance_assignmentevent_{view}", query=query)


@dataclass(frozen=True)
class Selection:
    day: date | None
    status: str
    item: Item | None
    user: User | None

    @property
    def subject(self) -> str:
        names = [self.item.title if self.item else "", self.user.name if self.user else ""]
        return " · ".join(filter(None, names))

    @property
    def lookups(self) -> dict[str, Any]:
        """The item and the crew member, both as queryset filters and as URL parameters."""
        values = {"target_id": self.item, "user_id": self.user}
        return {name: value.id for name, value in values.items() if value}

    def describe(self) -> str:
        status = STATUS_FILTERS[self.status][0].lower() if self.status in STATUS_FILTERS else ""
        as_of = f"as of {date_format(self.day or timezone.now().date())}"
        return ", ".join(filter(None, [self.subject or "All assignments", status, as_of]))


def parse_selection(request: HttpRequest) -> Selection:
    """Raise Http404 for an item or crew member that the user's organization does not have."""
    organization_id = get_staff_user(request).organization_id
    item = user = None
    if target_id := parse_id(request, "target_id"):
        items = list_items(organization_id=organization_id)
        item = next((entry for entry in items if entry.id == target_id), None)
        if item is None:
            raise Http404
    if user_id := parse_id(request, "user_id"):
        users = scope_to_organization(User.objects.all(), organization_id)
        user = get_object_or_404(users, id=user_id)
    return Selection(parse_day(request), request.GET.get("status", ""), item, user)


def parse_id(request: HttpRequest, name: str) -> Any:
    try:
        return forms.UUIDField(required=False).clean(request.GET.get(name))
    except forms.ValidationError as error:
        raise Http404 from error
