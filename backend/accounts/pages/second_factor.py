"""The step after the console's password: set up an authenticator app, or enter its code."""

from base64 import b32encode
from typing import Any

import django_otp
import segno
from django.contrib.admin.views.decorators import staff_member_required
from django.contrib.auth.views import RedirectURLMixin
from django.http import HttpResponse
from django.utils.decorators import method_decorator
from django.utils.functional import cached_property
from django.views.decorators.cache import never_cache
from django.views.generic import FormView
from django_otp.plugins.otp_totp.models import TOTPDevice

from accounts.forms import CodeForm
from accounts.pages.base import ConsoleThemeMixin
from accounts.services.second_factor import get_or_create_authenticator, verify_code
from core.admin import get_staff_user
from core.errors import ApplicationError


@method_decorator([staff_member_required, never_cache], name="dispatch")
class SecondFactorView(ConsoleThemeMixin, RedirectURLMixin, FormView[CodeForm]):
    form_class = CodeForm
    template_name = "accounts/second_factor.html"
    next_page = "admin:index"

    @cached_property
    def authenticator(self) -> TOTPDevice:
        return get_or_create_authenticator(user=get_staff_user(self.request))

    def get_context_data(self, **kwargs: Any) -> dict[str, Any]:
        if self.authenticator.confirmed:
            return super().get_context_data(title="Enter your code", **kwargs)
        qr_code = segno.make(self.authenticator.config_url)
        return super().get_context_data(
            title="Set up your authenticator",
            qr_code_uri=qr_code.svg_data_uri(scale=4, light="white"),
            setup_key=b32encode(self.authenticator.bin_key).decode(),
            **kwargs,
        )

    def form_valid(self, form: CodeForm) -> HttpResponse:
        try:
            verify_code(authenticator=self.authenticator, code=form.cleaned_data["code"])
        except ApplicationError as error:
            form.add_error("code", error.message)
            return self.form_invalid(form)
        self.request.session.cycle_key()
        django_otp.login(self.request, self.authenticator)
        return super().form_valid(form)
