"""Applies the writes of a user's devices: the last to arrive wins, and a deletion is final."""

from typing import Any, TypeVar
from uuid import UUID

from django.db import transaction
from django.http import Http404

from accounts.models import User
from annotations.models import MAX_BODY_LENGTH, AnchoredItem, Annotation, AnnotationKind, Tab
from core.mutations import append_mutation_id
from notifications.services import notify_user

BODY_SEPARATOR = "\n\n---\n\n"
COLLECTION_BY_MODEL: dict[type[AnchoredItem], str] = {Annotation: "annotations", Tab: "tabs"}

Item = TypeVar("Item", Annotation, Tab)


@transaction.atomic
def save_annotation(
    *, user: User, item_id: UUID, mutation_id: UUID, body: str, base_body: str, **fields: Any
) -> Annotation:
    """Store an annotation. If its body changed since `base_body`, keep both texts."""
    annotation, is_new = _lock_item(Annotation, user, item_id)
    if _is_deleted_or_replayed(annotation, mutation_id):
        return annotation
    merged_body = body if is_new else merge_bodies(annotation.body, base_body, body)
    if len(merged_body) > MAX_BODY_LENGTH:
        Annotation.objects.create(user=user, body=body, **fields | {"kind": AnnotationKind.NOTE})
        merged_body = annotation.body
    _apply_mutation(annotation, mutation_id, fields | {"body": merged_body})
    return annotation


@transaction.atomic
def save_tab(*, user: User, item_id: UUID, mutation_id: UUID, **fields: Any) -> Tab:
    tab, _ = _lock_item(Tab, user, item_id)
    if not _is_deleted_or_replayed(tab, mutation_id):
        _apply_mutation(tab, mutation_id, fields)
    return tab


@transaction.atomic
def delete_item(*, model: type[Item], user: User, item_id: UUID) -> None:
    """Leave a tombstone, for an unknown id too: its creation may still be in transit."""
    _lock_item(model, user, item_id)
    _save_item(model(id=item_id, user=user, is_deleted=True))


def merge_bodies(stored_body: str, base_body: str, body: str) -> str:
    """Return the result of editing `base_body` to `body` when `stored_body` is the latest text."""
    if stored_body == base_body:
        return body
    if body in ("", base_body, stored_body, *stored_body.split(BODY_SEPARATOR)):
        return stored_body
    # A device that edits again before it has seen a merge replaces its own part of it.
    other_body = stored_body.removesuffix(BODY_SEPARATOR + base_body)
    return other_body + BODY_SEPARATOR + body if other_body else body


def _lock_item(model: type[Item], user: User, item_id: UUID) -> tuple[Item, bool]:
    item, is_new = model.objects.select_for_update().get_or_create(
        id=item_id, defaults={"user": user}
    )
    if item.user_id != user.id:
        raise Http404
    return item, is_new


def _is_deleted_or_replayed(item: AnchoredItem, mutation_id: UUID) -> bool:
    return item.is_deleted or mutation_id in item.recent_mutation_ids


def _apply_mutation(item: AnchoredItem, mutation_id: UUID, fields: dict[str, Any]) -> None:
    for name, value in fields.items():
        setattr(item, name, value)
    item.recent_mutation_ids = append_mutation_id(item.recent_mutation_ids, mutation_id)
    _save_item(item)


def _save_item(item: AnchoredItem) -> None:
    item.save(force_update=True)
    notify_user(user_id=item.user_id, collections=[COLLECTION_BY_MODEL[type(item)]])
