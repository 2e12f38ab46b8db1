"""Reads a user's own items, tombstones included."""

from django.db.models import QuerySet

from accounts.models import User
from annotations.models import Annotation, Tab


def list_annotations(*, user: User) -> QuerySet[Annotation]:
    return Annotation.objects.filter(user=user).order_by("id")


def list_tabs(*, user: User) -> QuerySet[Tab]:
    return Tab.objects.filter(user=user).order_by("id")
