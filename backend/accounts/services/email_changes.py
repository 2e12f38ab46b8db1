"""Changes the e-mail address of an account that has a password.

The address receives password links, so whoever could change it could become the account's owner
and read their confidential reports. Staff therefore only propose an address. It takes effect
when the link sent to it is opened by someone who knows the account's password.
"""

from django.conf import settings
from django.core import signing
from django.db import transaction
from django.urls import reverse

from accounts.models import User
from audit.models import AuditAction
from audit.services import record_account_entry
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
    if user.pending_email:
        queue_emails([build_confirmation_email(user=user)])
    record_account_entry(
        actor=actor, action=AuditAction.EMAIL_CHANGE_REQUESTED, user=user, detail=email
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
    notice = build_email(
        recipient=old_email,
        subject="Your Crewbinder e-mail address was changed",
        template_name="accounts/email/address_changed.txt",
        context={"user": user},
    )
    queue_emails([notice])
    detail = f"From {old_email} to {email}"
    record_account_entry(actor=actor, action=AuditAction.EMAIL_CHANGED, user=user, detail=detail)
