"""Invitations and password resets.

Staff never choose a password for someone else: its owner sets it through a single-use link.
"""

from datetime import timedelta

from axes.models import AccessAttempt
from django.conf import settings
from django.contrib.auth.tokens import default_token_generator
from django.db import transaction
from django.db.models import Q
from django.urls import reverse
from django.utils import timezone
from django.utils.encoding import force_bytes
from django.utils.http import urlsafe_base64_encode

from accounts.authentication import build_login_name
from accounts.models import User
from audit.models import AuditAction
from audit.services import VISITOR, record_account_entry
from core.errors import ApplicationError
from core.mail import build_email, queue_emails
from core.models import OutgoingEmail

MIN_RESET_INTERVAL = timedelta(minutes=5)


def lock_user(user: User) -> User:
    """Return the stored row of `user`, locked until the transaction ends."""
    return User.objects.select_for_update(no_key=True).get(pk=user.pk)


def build_password_url(*, user: User) -> str:
    encoded_id = urlsafe_base64_encode(force_bytes(user.pk))
    token = default_token_generator.make_token(user)
    return settings.PUBLIC_URL + reverse("set-password", args=[encoded_id, token])


def build_password_email(*, user: User) -> OutgoingEmail:
    """Build an invitation, or a reset link if `user` has a password. That one keeps working."""
    is_reset = user.has_usable_password()
    return build_email(
        recipient=user.email,
        subject="Reset your Crewbinder password" if is_reset else "Your Crewbinder account",
        template_name="accounts/email/password_link.txt",
        context={"user": user, "is_reset": is_reset, "url": build_password_url(user=user)},
    )


@transaction.atomic
def send_password_link(*, user: User, actor: User | str) -> None:
    if not user.is_active:
        raise ApplicationError("disabled", "This account is disabled. Enable it first.")
    queue_emails([build_password_email(user=user)])
    record_account_entry(
        actor=actor, action=AuditAction.PASSWORD_LINK_SENT, user=user, detail=user.email
    )


@transaction.atomic
def request_password_reset(*, organization_code: str, username_or_email: str) -> None:
    """Send a link to each matching account, at most once in MIN_RESET_INTERVAL."""
    now = timezone.now()
    username = User.normalize_username(username_or_email)
    users = User.objects.filter(
        Q(username__iexact=username) | Q(email__iexact=username_or_email),
        organization__code__iexact=organization_code,
        is_active=True,
    ).exclude(reset_requested_at__gt=now - MIN_RESET_INTERVAL)
    for user in users.select_for_update(no_key=True, of=["self"]):
        user.reset_requested_at = now
        user.save(update_fields=["reset_requested_at"])
        send_password_link(user=user, actor=VISITOR)


@transaction.atomic
def set_password(*, user: User, password: str) -> None:
    """Replace the password, end any lockout, and make every device sign in again."""
    user.set_password(password)
    user.save(update_fields=["password"])
    user.devices.update(is_expired=True)
    login_name = build_login_name(organization_code=user.organization.code, username=user.username)
    AccessAttempt.objects.filter(username=login_name).delete()
    record_account_entry(actor=user, action=AuditAction.PASSWORD_SET, user=user)
