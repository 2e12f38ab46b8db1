"""Assigns content to imported accounts and invites them, a batch at a time.

That work grows with accounts times published items, so it cannot be part of the import's request.
An account has no password before its invitation, so nobody signs in to an unassigned one.
"""

from django.db import transaction

from accounts.models import User
from accounts.services.passwords import build_password_email
from compliance.services import record_user_assignments
from core.mail import queue_emails

# A publication waits for one batch at most, because both lock the organization.
INVITATION_BATCH_SIZE = 500


@transaction.atomic
def invite_next_batch() -> bool:
    """Return False if no account was waiting."""
    pending = User.objects.filter(is_invitation_pending=True).order_by("organization")
    unlocked = pending.select_for_update(no_key=True, skip_locked=True, of=["self"])
    batch = list(unlocked.select_related("organization")[:INVITATION_BATCH_SIZE])
    if not batch:
        return False
    users = [user for user in batch if user.organization_id == batch[0].organization_id]
    record_user_assignments(users=users)
    queue_emails(
        build_password_email(user=user)
        for user in users
        if user.is_active and not user.has_usable_password()
    )
    pending.filter(id__in=[user.id for user in users]).update(is_invitation_pending=False)
    return True
