"""Creates and edits accounts."""

from collections.abc import Iterable

from django.db import transaction

from accounts.models import CrewGroup, User
from accounts.services.email_changes import announce_email_changes
from accounts.services.passwords import build_password_email, lock_user
from compliance.services import record_user_assignments
from core.mail import queue_emails
from notifications.services import notify_user

ASSIGNED_COLLECTIONS = [
    "assignments",
    "change-lists",
    "documents",
    "bulletins",
    "newsletters",
    "courses",
    "progress",
]


@transaction.atomic
def create_account(*, user: User, crew_groups: Iterable[CrewGroup]) -> None:
    """Save a new `user` without a password, and invite them to set one."""
    user.set_unusable_password()
    user.save()
    user.crew_groups.set(crew_groups)
    record_user_assignments(users=[user])
    queue_emails([build_password_email(user=user)])


@transaction.atomic
def update_account(*, user: User, crew_groups: Iterable[CrewGroup], actor: User | str) -> None:
    """Save the profile fields of `user`.

    `email` is saved only until the account has a password. After that, only its owner can
    complete a change: see `accounts.services.email_changes`.
    """
    stored_user = lock_user(user)
    if stored_user.has_usable_password():
        user.email = stored_user.email
    user.save(update_fields=["name", "username", "email", "crew_role", "is_active"])
    user.crew_groups.set(crew_groups)
    record_user_assignments(users=[user])
    notify_user(user_id=user.id, collections=ASSIGNED_COLLECTIONS)
    if user.email == stored_user.email:
        return
    announce_email_changes(old_emails_by_user={user: stored_user.email}, actor=actor)
    if user.is_active:
        queue_emails([build_password_email(user=user)])
