"""The authenticator app (TOTP) with which staff complete a console sign-in."""

from django.db import transaction
from django_otp.plugins.otp_totp.models import TOTPDevice

from accounts.models import User
from accounts.services.passwords import lock_user
from audit.models import AuditAction
from audit.services import record_account_entry
from core.errors import ApplicationError
from core.mail import queue_email


def has_authenticator(*, user: User) -> bool:
    return TOTPDevice.objects.filter(user=user, confirmed=True).exists()


@transaction.atomic
def get_or_create_authenticator(*, user: User) -> TOTPDevice:
    """Return the user's one authenticator. It is unconfirmed until it produces a valid code."""
    lock_user(user)
    return TOTPDevice.objects.get_or_create(user=user, defaults={"confirmed": False})[0]


def discard_unconfirmed_authenticator(*, user: User) -> None:
    TOTPDevice.objects.filter(user=user, confirmed=False).delete()


def verify_code(*, authenticator: TOTPDevice, code: str) -> None:
    """Accept each code once. Each failure doubles the delay before the next attempt."""
    with transaction.atomic():
        authenticator = TOTPDevice.objects.select_for_update().get(pk=authenticator.pk)
        is_allowed, _ = authenticator.verify_is_allowed()
        is_valid = authenticator.verify_token("".join(code.split()))
        if is_valid and not authenticator.confirmed:
            authenticator.confirmed = True
            authenticator.save()
            user = authenticator.user
            record_account_entry(actor=user, action=AuditAction.SECOND_FACTOR_SET, user=user)
    # These are raised after the commit, which stores the failure count.
    if not is_allowed:
        raise ApplicationError("throttled", "Too many attempts. Wait a moment, then try again.")
    if not is_valid:
        raise ApplicationError("invalid_code", "This code is not correct, or was already used.")


@transaction.atomic
def reset_authenticator(*, user: User, actor: User | str) -> None:
    """Make `user` set up an authenticator again, in open console sessions too."""
    deleted_count, _ = TOTPDevice.objects.filter(user=user).delete()
    if not deleted_count:
        return
    record_account_entry(actor=actor, action=AuditAction.SECOND_FACTOR_RESET, user=user)
    queue_email(
        recipients=[user.email],
        subject="Your Crewbinder authenticator was reset",
        template_name="accounts/email/authenticator_reset.txt",
        context={"user": user},
    )
