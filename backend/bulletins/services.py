"""Publishes and withdraws bulletins, and saves a user's progress in one."""

import hashlib
import json
from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from django.db import transaction

from accounts.models import User
from bulletins.models import Bulletin, BulletinProgress, Level
from compliance.services import record_bulletin_assignments
from core.audience import list_audience_users
from core.errors import ApplicationError
from core.mail import queue_email
from core.mutations import append_mutation_id
from core.publishing import lock_publishable, mark_published, mark_withdrawn
from notifications.services import notify_organization, notify_user


@transaction.atomic
def publish_bulletin(*, bulletin: Bulletin, published_by: User) -> Bulletin:
    """Release a draft to its audience. Publishing it again changes nothing."""
    bulletin = lock_publishable(bulletin)
    if bulletin.published_at:
        return bulletin
    if not bulletin.blocks.exists():
        raise ApplicationError("empty_bulletin", "Add at least one block before you publish.")
    bulletin.content_hash = calculate_content_hash(bulletin)
    mark_published(bulletin, published_by=published_by)
    _propagate_change(bulletin)
    if bulletin.level == Level.CRITICAL:
        queue_email(
            recipients=list_audience_users(bulletin).values_list("email", flat=True),
            subject=f"CRITICAL bulletin: {bulletin.title}",
            template_name="bulletins/critical_email.txt",
            context={"bulletin": bulletin},
        )
    return bulletin


@transaction.atomic
def withdraw_bulletin(*, bulletin: Bulletin, withdrawn_by: User) -> None:
    """Remove a bulletin from devices. Its acknowledgements stay in the compliance record."""
    _propagate_change(mark_withdrawn(bulletin, withdrawn_by=withdrawn_by))


def _propagate_change(bulletin: Bulletin) -> None:
    record_bulletin_assignments(bulletin=bulletin)
    notify_organization(organization_id=bulletin.organization_id, collections=["bulletins"])


def calculate_content_hash(bulletin: Bulletin) -> str:
    content = {
        "title": bulletin.title,
        "level": bulletin.level,
        "blocks": list(bulletin.blocks.values_list("level", "html")),
        "checklist": list(bulletin.checklist.values_list("text", "required")),
    }
    return hashlib.sha256(json.dumps(content).encode()).hexdigest()


@transaction.atomic
def save_progress(
    *,
    user: User,
    bulletin: Bulletin,
    mutation_id: UUID,
    checked_item_ids: Sequence[UUID] = (),
    unchecked_item_ids: Sequence[UUID] = (),
    read_at: datetime | None = None,
) -> BulletinProgress:
    """Change only the listed ticks, and keep the earliest `read_at`. A replay changes nothing."""
    progress, _ = BulletinProgress.objects.select_for_update().get_or_create(
        user=user, bulletin=bulletin
    )
    if mutation_id in progress.recent_mutation_ids:
        return progress
    progress.recent_mutation_ids = append_mutation_id(progress.recent_mutation_ids, mutation_id)
    item_ids = {*progress.checked_item_ids, *checked_item_ids} - {*unchecked_item_ids}
    checked_items = bulletin.checklist.filter(id__in=item_ids)
    progress.checked_item_ids = list(checked_items.values_list("id", flat=True))
    progress.read_at = min(filter(None, [progress.read_at, read_at]), default=None)
    progress.save()
    notify_user(user_id=user.id, collections=["bulletin-progress"])
    return progress
