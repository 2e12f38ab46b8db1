"""Identifies a user by password or by device token."""

import math
from typing import Any

from axes.models import AccessAttempt
from django.conf import settings
from django.contrib import auth
from django.contrib.auth.backends import ModelBackend
from django.http import HttpRequest
from django.utils import timezone
from rest_framework.authentication import TokenAuthentication
from rest_framework.exceptions import AuthenticationFailed

from accounts.device_lookup import find_device
from accounts.errors import (
    AccountDisabledError,
    DeviceRevokedError,
    InvalidCredentialsError,
    LockedOutError,
)
from accounts.models import DeviceToken, User
from accounts.roles import ROLE_PERMISSIONS

MAX_LOGIN_NAME_LENGTH = 255  # The width of AccessAttempt.username.


def build_login_name(*, organization_code: str, username: str) -> str:
    """Join both values into the one name by which django-axes counts failures."""
    login_name = f"{organization_code.strip()}/{User.normalize_username(username).strip()}"
    return login_name.upper()[:MAX_LOGIN_NAME_LENGTH]


class OrganizationBackend(ModelBackend):
    """Checks a password. It returns a disabled user too, whom `authenticate_user` refuses."""

    def authenticate(
        self,
        request: HttpRequest | None,
        username: str | None = None,
        password: str | None = None,
        **kwargs: Any,
    ) -> User | None:
        user = User.objects.filter(
            organization__code__iexact=kwargs["organization_code"].strip(),
            username__iexact=User.normalize_username(kwargs["account_name"]).strip(),
        ).first()
        if user is None:
            # Hash anyway, so that the response time does not reveal which accounts exist.
            User().set_password(password)
            return None
        return user if password and user.check_password(password) else None

    def get_group_permissions(self, user_obj: Any, obj: Any = None) -> set[str]:
        """Take the permissions from the user's roles, where Django takes them from groups."""
        if not user_obj.is_active or obj is not None:
            return set()
        return {permission for role in user_obj.roles for permission in ROLE_PERMISSIONS[role]}


def authenticate_user(
    request: HttpRequest, *, organization_code: str, username: str, password: str
) -> User:
    """Return the active user with these credentials. The app and the console share a lockout."""
    login_name = build_login_name(organization_code=organization_code, username=username)
    user = auth.authenticate(
        request,
        username=login_name,
        password=password,
        organization_code=organization_code,
        account_name=username,
    )
    failures = AccessAttempt.objects.filter(username=login_name)
    if getattr(request, "axes_locked_out", False):
        locked_until = failures.latest("attempt_time").attempt_time + settings.AXES_COOLOFF_TIME
        remaining_seconds = math.ceil((locked_until - timezone.now()).total_seconds())
        raise LockedOutError(remaining_seconds=max(remaining_seconds, 1))
    if not isinstance(user, User):
        raise InvalidCredentialsError
    failures.delete()
    if not user.is_active:
        raise AccountDisabledError
    return user


class DeviceTokenAuthentication(TokenAuthentication):
    keyword = "Bearer"
    model = DeviceToken

    def authenticate_credentials(self, key: str) -> tuple[User, DeviceToken]:
        """Answer 403 for a revoked device or a disabled account, where DRF would answer 401."""
        device = find_device(key) if key.isascii() and key.isalnum() else None
        if device is None:
            raise AuthenticationFailed("Sign in again.")
        if device.revoked_at:
            raise DeviceRevokedError
        if device.is_expired:
            raise AuthenticationFailed("Sign in again.")
        if not device.user.is_active:
            raise AccountDisabledError
        return device.user, device
