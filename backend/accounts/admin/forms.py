"""The forms of an account's dialogs and of the import page."""

from typing import Any

from django import forms
from django.shortcuts import get_object_or_404
from django.utils.html import format_html
from unfold.forms import BaseDialogForm
from unfold.widgets import (
    UnfoldAdminCheckboxSelectMultipleWidget,
    UnfoldAdminEmailInputWidget,
    UnfoldAdminFileFieldWidget,
)

from accounts.models import User
from accounts.roles import ROLE_SUMMARIES, Role
from core.scoping import scope_to_organization

ROLE_CHOICES = [
    (
        role.value,
        format_html(
            '<span class="role-choice"><b>{}</b>{}</span>', role.label, ROLE_SUMMARIES[role]
        ),
    )
    for role in Role
]


class RolesForm(BaseDialogForm):
    roles = forms.MultipleChoiceField(
        choices=ROLE_CHOICES, required=False, widget=UnfoldAdminCheckboxSelectMultipleWidget
    )

    def __init__(self, *args: Any, **kwargs: Any) -> None:
        super().__init__(*args, **kwargs)
        users = scope_to_organization(User.objects.all(), self.request.user.organization_id)
        user = get_object_or_404(users, pk=self.object_id)
        requested_roles = [Role.IDENTITY_CUSTODIAN] if user.has_custodian_request else []
        self.initial["roles"] = [*user.roles, *requested_roles]


class EmailChangeForm(BaseDialogForm):
    email = forms.EmailField(
        label="New e-mail address", max_length=254, widget=UnfoldAdminEmailInputWidget
    )


class ImportUploadForm(forms.Form):
    file = forms.FileField(
        label="Crew list",
        help_text="A CSV file with a header row and at most 20,000 people.",
        widget=UnfoldAdminFileFieldWidget({"accept": ".csv,.tsv,.txt"}),
    )


class ImportConfirmationForm(forms.Form):
    import_id = forms.UUIDField()
