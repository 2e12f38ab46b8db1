"""The pages that an invitation or reset link opens. They need no sign-in."""

from typing import Any

from django.contrib import admin
from django.contrib.auth.views import PasswordResetConfirmView
from django.urls import path, reverse_lazy
from django.views.generic import TemplateView
from django.views.generic.base import ContextMixin, View

from accounts.forms import ChoosePasswordForm


class ConsoleThemeMixin(ContextMixin, View):
    """Gives a page outside the admin site the console's colours and mark."""

    def get_context_data(self, **kwargs: Any) -> dict[str, Any]:
        return admin.site.each_context(self.request) | super().get_context_data(**kwargs)


class SetPasswordView(ConsoleThemeMixin, PasswordResetConfirmView):
    form_class = ChoosePasswordForm
    template_name = "accounts/set_password.html"
    success_url = reverse_lazy("password-set")
    title = "Choose your password"


class PasswordSetView(ConsoleThemeMixin, TemplateView):
    template_name = "accounts/password_set.html"
    extra_context = {"title": "Your password is set"}


urlpatterns = [
    path("password/done/", PasswordSetView.as_view(), name="password-set"),
    path("password/<uidb64>/<token>/", SetPasswordView.as_view(), name="set-password"),
]
