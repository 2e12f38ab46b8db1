"""Appends to the compliance record.

Whoever changes an audience, an account or published content calls a `record_*_assignments`
function afterwards, in the same transaction. Each appends only the difference, so calling one
again adds nothing.
"""

from collections import defaultdict
from collections.abc import Iterable, Sequence
from datetime import datetime
from uuid import UUID

from django.contrib.postgres.aggregates import ArrayAgg
from django.db import IntegrityError, transaction

from accounts.models import Organization, User
from bulletins.models import Bulletin
from compliance.assignment_events import append_difference
from compliance.models import Acknowledgement, TargetType
from compliance.selectors import list_current_assignments, precedes_assignment, was_ever_assigned
from compliance.targets import (
    Target,
    build_bulletin_targets,
    build_course_targets,
    build_revision_targets,
    build_targets,
    find_target,
    list_required_target_ids,
)
from core.audience import list_audience_users
from core.errors import ApplicationError
from documents.models import Document
from notifications.services import notify_user
from training.models import Course, Edition


@transaction.atomic
def record_user_assignments(*, users: Sequence[User]) -> None:
    """Update the assignments of `users`, who belong to one organization."""
    if not users:
        return
    lock_organization(users[0].organization_id)
    accounts = User.objects.filter(id__in=[user.id for user in users])
    # Users with the same crew role and groups receive the same content.
    users_by_profile = defaultdict(list)
    group_ids = ArrayAgg("crew_groups", order_by="crew_groups__id")
    for user in accounts.filter(is_active=True).annotate(group_ids=group_ids):
        users_by_profile[user.crew_role, *user.group_ids].append(user)
    user_ids_by_target_id: dict[UUID, set[UUID]] = defaultdict(set)
    for similar_users in users_by_profile.values():
        user_ids = {user.id for user in similar_users}
        for target_id in list_required_target_ids(user=similar_users[0]):
            user_ids_by_target_id[target_id] |= user_ids
    targets = build_targets(user_ids_by_target_id.keys())
    expected = {target: user_ids_by_target_id[target.id] for target in targets}
    append_difference(
        current=list_current_assignments().filter(user__in=accounts), expected=expected
    )


@transaction.atomic
def record_document_assignments(*, document: Document) -> None:
    lock_organization(document.organization_id)
    revisions = document.revisions.exclude(published_at=None).defer("structure")
    _record_audiences(build_revision_targets(revisions))


@transaction.atomic
def record_bulletin_assignments(*, bulletin: Bulletin) -> None:
    lock_organization(bulletin.organization_id)
    _record_audiences(build_bulletin_targets(Bulletin.objects.filter(id=bulletin.id)))


@transaction.atomic
def record_course_assignments(*, course: Course) -> None:
    lock_organization(course.organization_id)
    _record_audiences(build_course_targets(Course.objects.filter(id=course.id)))


def record_course_completion(*, user: User, edition: Edition, completed_at: datetime) -> None:
    """Append the user's completion of the edition's course, unless the record has one."""
    Acknowledgement.objects.get_or_create(
        user=user,
        target_type=TargetType.COURSE,
        target_id=edition.course_id,
        defaults={
            "acked_at": completed_at,
            "is_backdated": precedes_assignment(
                user=user, target_id=edition.course_id, instant=completed_at
            ),
            "content_hash": edition.content_hash,
            "checked_item_ids": edition.lesson_ids,
        },
    )


def lock_organization(organization_id: UUID) -> None:
    """Serialize the writers, so that a publication sees a concurrent account change."""
    Organization.objects.select_for_update(no_key=True).get(id=organization_id)


def _record_audiences(targets: Iterable[Target]) -> None:
    for target in targets:
        if not target.requires_ack:
            continue
        user_ids = list_audience_users(target.audience).values_list("id", flat=True)
        append_difference(
            current=list_current_assignments().filter(target_id=target.id),
            expected={} if target.is_withdrawn else {target: set(user_ids)},
        )


def acknowledge_target(
    *,
    user: User,
    id: UUID,
    target_type: str,
    target_id: UUID,
    acked_at: datetime,
    checked_item_ids: list[UUID],
) -> tuple[Acknowledgement, bool]:
    """Return the user's first acknowledgement of the target, and whether this call created it."""
    key = {"user": user, "target_type": target_type, "target_id": target_id}
    if existing := Acknowledgement.objects.filter(**key).first():
        return existing, False

    target = _get_acknowledgeable_target(user, target_type, target_id)
    checked_ids = set(checked_item_ids)
    if not target.required_item_ids <= checked_ids:
        raise ApplicationError("checklist_incomplete", "Tick every required checklist item first.")
    values = {
        "id": id,
        "acked_at": acked_at,
        "is_backdated": precedes_assignment(user=user, target_id=target_id, instant=acked_at),
        "content_hash": target.content_hash,
        "checked_item_ids": [item_id for item_id in target.item_ids if item_id in checked_ids],
    }
    try:
        acknowledgement, is_new = Acknowledgement.objects.get_or_create(defaults=values, **key)
    except IntegrityError as error:
        raise ApplicationError("duplicate_id", "Another acknowledgement has this id.") from error
    notify_user(user_id=user.id, collections=["acks"])
    return acknowledgement, is_new


def _get_acknowledgeable_target(user: User, target_type: str, target_id: UUID) -> Target:
    """Accept a former assignment too, since a device can send hours after the user acted."""
    target = find_target(
        organization_id=user.organization_id, target_type=target_type, target_id=target_id
    )
    if target is None or not (
        was_ever_assigned(user=user, target_id=target_id)
        or list_audience_users(target.audience).contains(user)
    ):
        raise ApplicationError("not_found", "This item is not assigned to you.", status_code=404)
    if not target.requires_ack:
        raise ApplicationError(
            "acknowledgement_not_required", "This item needs no acknowledgement."
        )
    return target
