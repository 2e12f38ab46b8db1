"""The browser's sign-in, password and second factor forms."""

from typing import Any, cast

from django import forms
from django.contrib.auth.forms import AuthenticationForm, SetPasswordForm
from django.http import HttpRequest
from unfold.widgets import UnfoldAdminPasswordWidget, UnfoldAdminTextInputWidget

from accounts.authentication import authenticate_user
from accounts.models import User
from accounts.services.passwords import set_password
from accounts.services.second_factor import discard_unconfirmed_authenticator
from core.errors import ApplicationError


class SignInForm(AuthenticationForm):
    organization_code = forms.CharField(
        max_length=50,
        widget=UnfoldAdminTextInputWidget({"autofocus": True, "autocapitalize": "characters"}),
    )
    username = forms.CharField(
        widget=UnfoldAdminTextInputWidget({"autocomplete": "username", "autocapitalize": "none"}),
    )
    password = forms.CharField(
        strip=False, widget=UnfoldAdminPasswordWidget({"autocomplete": "current-password"})
    )

    field_order = ["organization_code", "username", "password"]

    def clean(self) -> dict[str, Any]:
        if not self.errors:
            try:
                user = authenticate_user(cast(HttpRequest, self.request), **self.cleaned_data)
            except ApplicationError as error:
                raise forms.ValidationError(error.message, code=error.code) from error
            self.confirm_login_allowed(user)
            self.user_cache = user
        return self.cleaned_data


class ConsoleSignInForm(SignInForm):
    def confirm_login_allowed(self, user: Any) -> None:
        if not user.is_staff:
            raise forms.ValidationError(
                "This account has no console access. Sign in with the Crewbinder app.",
                code="no_console_access",
            )
        # An earlier session may have seen the key of an unfinished setup.
        discard_unconfirmed_authenticator(user=user)


class ChoosePasswordForm(SetPasswordForm):
    def __init__(self, *args: Any, **kwargs: Any) -> None:
        super().__init__(*args, **kwargs)
        for field in self.fields.values():
            field.widget = UnfoldAdminPasswordWidget({"autocomplete": "new-password"})
        self.fields["new_password1"].help_text = "At least 10 characters, and not a common one."
        self.fields["new_password2"].label = "New password again"
        self.fields["new_password2"].help_text = ""

    def save(self, commit: bool = True) -> User:
        set_password(user=self.user, password=self.cleaned_data["new_password1"])
        return self.user


class ForgotPasswordForm(forms.Form):
    organization_code = forms.CharField(
        max_length=50, widget=UnfoldAdminTextInputWidget({"autocapitalize": "characters"})
    )
    username_or_email = forms.CharField(
        label="Username or e-mail address",
        max_length=254,
        widget=UnfoldAdminTextInputWidget({"autocomplete": "username", "autocapitalize": "none"}),
    )


class CurrentPasswordForm(forms.Form):
    password = forms.CharField(
        strip=False, widget=UnfoldAdminPasswordWidget({"autocomplete": "current-password"})
    )


class CodeForm(forms.Form):
    code = forms.CharField(
        max_length=20,
        widget=UnfoldAdminTextInputWidget(
            {"autofocus": True, "autocomplete": "one-time-code", "inputmode": "numeric"}
        ),
    )
