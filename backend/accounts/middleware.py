"""Requires the second factor on every console page."""

from typing import Any

from django.conf import settings
from django.contrib.auth.views import redirect_to_login
from django.http import HttpRequest, HttpResponse
from django.utils.deprecation import MiddlewareMixin

EXEMPT_VIEW_NAMES = ("admin:login", "admin:logout")


class SecondFactorMiddleware(MiddlewareMixin):
    def process_view(self, request: HttpRequest, *args: Any) -> HttpResponse | None:
        match = request.resolver_match
        if not settings.CONSOLE_REQUIRES_SECOND_FACTOR or not match or match.app_name != "admin":
            return None
        user: Any = request.user  # OTPMiddleware adds `is_verified`.
        if match.view_name in EXEMPT_VIEW_NAMES or not user.is_staff or user.is_verified():
            return None
        return redirect_to_login(request.get_full_path(), "second-factor")
