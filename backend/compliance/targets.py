"""Describes each kind of content in the terms that the compliance record needs."""

from collections.abc import Collection
from dataclasses import dataclass
from typing import Any
from uuid import UUID

from django.db.models import Q, QuerySet
from django.utils import timezone

from accounts.models import User
from bulletins.models import Bulletin
from bulletins.selectors import list_assigned_bulletins, list_released_bulletins
from compliance.models import TargetType
from core.models import AudienceModel
from core.scoping import scope_to_organization
from documents.models import Revision
from documents.selectors import list_assigned_revisions, list_superseded_revisions
from training.models import Course
from training.selectors import list_assigned_courses


@dataclass(frozen=True)
class Target:
    type: TargetType
    id: UUID
    title: str
    audience: AudienceModel
    content_hash: str
    requires_ack: bool
    is_withdrawn: bool = False
    # A superseded target stays assigned to those who had it, and is assigned to nobody else.
    is_superseded: bool = False
    item_ids: tuple[UUID, ...] = ()
    required_item_ids: frozenset[UUID] = frozenset()


def build_revision_targets(revisions: QuerySet[Revision]) -> list[Target]:
    superseded_ids = list_superseded_revisions(as_of=timezone.now()).values("id")
    annotated = revisions.select_related("document").annotate(is_replaced=Q(id__in=superseded_ids))
    return [
        Target(
            type=TargetType.REVISION,
            id=revision.id,
            title=str(revision),
            audience=revision.document,
            content_hash=revision.content_hash,
            requires_ack=revision.requires_ack,
            is_withdrawn=revision.withdrawn_at is not None,
            is_superseded=revision.is_replaced,
        )
        for revision in annotated
    ]


def build_bulletin_targets(bulletins: QuerySet[Bulletin]) -> list[Target]:
    return [
        Target(
            type=TargetType.BULLETIN,
            id=bulletin.id,
            title=bulletin.title,
            audience=bulletin,
            content_hash=bulletin.content_hash,
            requires_ack=bulletin.requires_ack,
            is_withdrawn=bulletin.withdrawn_at is not None,
            item_ids=tuple(item.id for item in bulletin.checklist.all()),
            required_item_ids=frozenset(
                item.id for item in bulletin.checklist.all() if item.required
            ),
        )
        for bulletin in bulletins.prefetch_related("checklist")
    ]


def build_course_targets(courses: QuerySet[Course]) -> list[Target]:
    return [
        Target(
            type=TargetType.COURSE,
            id=course.id,
            title=course.current_edition.title,
            audience=course,
            content_hash=course.current_edition.content_hash,
            requires_ack=True,
            is_withdrawn=course.withdrawn_at is not None,
        )
        for course in courses.select_related("current_edition")
        if course.current_edition
    ]


def list_required_target_ids(*, user: User) -> list[UUID]:
    """Return the ids of the content that `user` receives now, and must acknowledge or complete."""
    sources: list[QuerySet[Any]] = [
        list_assigned_revisions(user=user).filter(requires_ack=True),
        list_assigned_bulletins(user=user).filter(requires_ack=True),
        list_assigned_courses(user=user),
    ]
    return [target_id for source in sources for target_id in source.values_list("id", flat=True)]


def build_targets(target_ids: Collection[UUID]) -> list[Target]:
    return [
        *build_revision_targets(Revision.objects.filter(id__in=target_ids).defer("structure")),
        *build_bulletin_targets(Bulletin.objects.filter(id__in=target_ids)),
        *build_course_targets(Course.objects.filter(id__in=target_ids)),
    ]


def find_target(*, organization_id: UUID, target_type: str, target_id: UUID) -> Target | None:
    """Find content that was published at any time, even if it is withdrawn now."""
    if target_type == TargetType.REVISION:
        revisions = Revision.objects.filter(id=target_id, published_at__isnull=False)
        targets = build_revision_targets(scope_to_organization(revisions, organization_id))
    else:
        bulletins = list_released_bulletins(organization_id=organization_id).filter(id=target_id)
        targets = build_bulletin_targets(bulletins)
    return targets[0] if targets else None
