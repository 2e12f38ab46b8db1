"""Writes to organizations, accounts and devices.

Staff never choose a password for someone else: its owner sets it through a single-use link.
"""

from collections.abc import Iterable

from axes.models import AccessAttempt
from django.conf import settings
from django.contrib.auth.tokens import default_token_generator
from django.db import transaction
from django.urls import reverse
from django.utils import timezone
from django.utils.encoding import force_bytes
from django.utils.http import urlsafe_base64_encode

from accounts.authentication import build_login_name
from accounts.models import CrewGroup, DeviceToken, Organization, User
from compliance.services import record_user_assignments
from core.mail import queue_email
from core.models import CrewRole
from notifications.services import notify_user


@transaction.atomic
def create_organization(
    *, name: str, code: str, duty_phone: str, username: str, full_name: str, email: str
) -> User:
    """Create an organization and return its first administrator, who has no password yet."""
    organization = Organization(name=name.strip(), code=code.strip(), duty_phone=duty_phone)
    organization.full_clean()
    organization.save()
    administrator = User(
        organization=organization,
        username=username.strip(),
        name=full_name,
        email=email,
        crew_role=CrewRole.OTHER,
        is_staff=True,
        is_superuser=True,
    )
    administrator.set_unusable_password()
    administrator.full_clean()
    administrator.save()
    return administrator


@transaction.atomic
def create_account(*, user: User, crew_groups: Iterable[CrewGroup]) -> None:
    """Save a new `user` without a password, and invite them to set one."""
    user.set_unusable_password()
    user.save()
    user.crew_groups.set(crew_groups)
    record_user_assignments(user=user)
    send_password_link(user=user)


@transaction.atomic
def update_account(*, user: User, crew_groups: Iterable[CrewGroup]) -> None:
    """Save the profile fields of `user`, and announce a new e-mail address to the old one."""
    old_email = User.objects.select_for_update(no_key=True).get(pk=user.pk).email
    user.save(update_fields=["name", "username", "email", "crew_role", "is_active"])
    user.crew_groups.set(crew_groups)
    record_user_assignments(user=user)
    notify_user(user_id=user.id, collections=["assignments", "documents", "bulletins"])
    if user.email != old_email:
        queue_email(
            recipients=[old_email],
            subject="Your Crewbinder e-mail address was changed",
            template_name="accounts/email/address_changed.txt",
            context={"user": user},
        )


def build_password_url(*, user: User) -> str:
    encoded_id = urlsafe_base64_encode(force_bytes(user.pk))
    token = default_token_generator.make_token(user)
    return settings.PUBLIC_URL + reverse("set-password", args=[encoded_id, token])


def send_password_link(*, user: User) -> None:
    """E-mail an invitation, or a reset link if `user` has a password. That one keeps working."""
    is_reset = user.has_usable_password()
    queue_email(
        recipients=[user.email],
        subject="Reset your Crewbinder password" if is_reset else "Your Crewbinder account",
        template_name="accounts/email/password_link.txt",
        context={"user": user, "is_reset": is_reset, "url": build_password_url(user=user)},
    )


@transaction.atomic
def set_password(*, user: User, password: str) -> None:
    """Replace the password, end any lockout, and make every device sign in again."""
    user.set_password(password)
    user.save(update_fields=["password"])
    user.devices.all().delete()
    login_name = build_login_name(organization_code=user.organization.code, username=user.username)
    AccessAttempt.objects.filter(username=login_name).delete()


@transaction.atomic
def register_device(*, user: User, device_name: str) -> DeviceToken:
    user.last_login = timezone.now()
    user.save(update_fields=["last_login"])
    return DeviceToken.objects.create(user=user, device_name=device_name)


def sign_out_device(*, device: DeviceToken) -> None:
    device.delete()
