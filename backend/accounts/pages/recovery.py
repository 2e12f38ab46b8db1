"""The pages that request and open an e-mailed link."""

from typing import Any

from django.contrib.admin.views.decorators import staff_member_required
from django.contrib.auth.views import PasswordResetConfirmView
from django.http import HttpRequest, HttpResponse, HttpResponseBase
from django.urls import reverse, reverse_lazy
from django.utils.decorators import method_decorator
from django.views.generic import FormView, RedirectView, TemplateView

from accounts.authentication import authenticate_user
from accounts.forms import ChoosePasswordForm, CurrentPasswordForm, ForgotPasswordForm
from accounts.pages.base import ConsoleThemeMixin
from accounts.services.email_changes import change_email, find_user_by_email_token
from accounts.services.passwords import request_password_reset
from core.admin import get_staff_user
from core.errors import ApplicationError


class ForgotPasswordView(ConsoleThemeMixin, FormView[ForgotPasswordForm]):
    """Gives the same answer whether or not the account exists."""

    form_class = ForgotPasswordForm
    template_name = "accounts/forgot_password.html"
    success_url = reverse_lazy("password-link-sent")
    extra_context = {"title": "Reset your password"}

    def get_initial(self) -> dict[str, Any]:
        return {"organization_code": self.request.GET.get("organization", "")}

    def form_valid(self, form: ForgotPasswordForm) -> HttpResponse:
        request_password_reset(**form.cleaned_data)
        return super().form_valid(form)


@method_decorator(staff_member_required, name="dispatch")
class ChangePasswordView(RedirectView):
    """Replaces the admin's form, which skips the lockout, the audit log and the devices."""

    def get_redirect_url(self, *args: Any, **kwargs: Any) -> str:
        organization_code = get_staff_user(self.request).organization.code
        return reverse("forgot-password", query={"organization": organization_code})


class PasswordLinkSentView(ConsoleThemeMixin, TemplateView):
    template_name = "accounts/password_link_sent.html"
    extra_context = {"title": "Check your e-mail"}


class SetPasswordView(ConsoleThemeMixin, PasswordResetConfirmView):
    form_class = ChoosePasswordForm
    template_name = "accounts/set_password.html"
    success_url = reverse_lazy("password-set")
    title = "Choose your password"


class PasswordSetView(ConsoleThemeMixin, TemplateView):
    template_name = "accounts/password_set.html"
    extra_context = {"title": "Your password is set"}


class ConfirmEmailView(ConsoleThemeMixin, FormView[CurrentPasswordForm]):
    form_class = CurrentPasswordForm
    template_name = "accounts/confirm_email.html"
    success_url = reverse_lazy("email-changed")
    extra_context = {"title": "Confirm your new address"}

    def dispatch(self, request: HttpRequest, *args: Any, **kwargs: Any) -> HttpResponseBase:
        user = find_user_by_email_token(kwargs["token"])
        if user is None:
            return self.render_to_response(self.get_context_data())
        self.account = user
        return super().dispatch(request, *args, **kwargs)

    def form_valid(self, form: CurrentPasswordForm) -> HttpResponse:
        user = self.account
        try:
            authenticate_user(
                self.request,
                organization_code=user.organization.code,
                username=user.username,
                password=form.cleaned_data["password"],
            )
        except ApplicationError as error:
            is_incorrect = error.code == "invalid_credentials"
            form.add_error(
                "password", "This password is not correct." if is_incorrect else error.message
            )
            return self.form_invalid(form)
        change_email(user=user, email=user.pending_email, actor=user)
        return super().form_valid(form)


class EmailChangedView(ConsoleThemeMixin, TemplateView):
    template_name = "accounts/email_changed.html"
    extra_context = {"title": "Your address is changed"}
