"""Changes the e-mail address of an account that has a password.

The address receives password links, so whoever could change it could become the account's owner
and read their confidential reports. Staff therefore only propose an address. It takes effect
when the link sent to it is opened by someone who knows the account's password.
"""

from collections.abc import Mapping, Sequence

from django.conf import settings
from django.core import signing
from django.db import transaction
from django.urls import reverse

from accounts.models import User
from audit.models import AuditAction
from audit.services import record_account_entries
from core.mail import build_email, queue_emails
from core.models import OutgoingEmail

TOKEN_SALT = "accounts.email_change"  # noqa: S105


def build_confirmation_email(*, user: User) -> OutgoingEmail:
    token = signing.dumps({"id": str(user.pk), "email": user.pending_email}, salt=TOKEN_SALT)
    return build_email(
        recipient=user.pending_email,
        subject="Confirm your new Crewbinder e-mail address",
        template_name="accounts/email/confirm_address.txt",
        context={"user": user, "url": settings.PUBLIC_URL + reverse("confirm-email", args=[token])},
    )


@transaction.atomic
def request_email_change(*, user: User, email: str, actor: User) -> None:
    """Replace any earlier proposal. Proposing the current address cancels it."""
    user.pending_email = "" if email == user.email else email
    user.save(update_fields=["pending_email"])
    announce_email_proposals(users=[user], actor=actor)


def announce_email_proposals(*, users: Sequence[User], actor: User) -> None:
    """Log the saved `pending_email` of each user, and send it a confirmation link."""
    queue_emails(build_confirmation_email(user=user) for user in users if user.pending_email)
    record_account_entries(
        actor=actor,
        action=AuditAction.EMAIL_CHANGE_REQUESTED,
        details_by_user={user: user.pending_email or user.email for user in users},
    )


def find_user_by_email_token(token: str) -> User | None:
    """Return None if `token` is invalid or expired, or its proposal is no longer the open one."""
    try:
        claims = signing.loads(token, salt=TOKEN_SALT, max_age=settings.PASSWORD_RESET_TIMEOUT)
    except signing.BadSignature:
        return None
    return User.objects.filter(pk=claims["id"], pending_email=claims["email"]).first()


@transaction.atomic
def change_email(*, user: User, email: str, actor: User | str) -> None:
    """Set the address and tell the old one. The caller is the owner or the server's operator."""
    old_email, user.email, user.pending_email = user.email, email, ""
    user.save(update_fields=["email", "pending_email"])
    announce_email_changes(old_emails_by_user={user: old_email}, actor=actor)


def announce_email_changes(*, old_emails_by_user: Mapping[User, str], actor: User | str) -> None:
    """Log the saved `email` of each user, and tell their old address."""
    queue_emails(
        build_email(
            recipient=old_email,
            subject="Your Crewbinder e-mail address was changed",
            template_name="accounts/email/address_changed.txt",
            context={"user": user},
        )
        for user, old_email in old_emails_by_user.items()
    )
    record_account_entries(
        actor=actor,
        action=AuditAction.EMAIL_CHANGED,
        details_by_user={
            user: f"From {old_email} to {user.email}"
            for user, old_email in old_emails_by_user.items()
        },
    )
