from uuid import UUID

from django.db.models import QuerySet
from django.shortcuts import get_object_or_404
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from accounts.models import User
from bulletins import selectors
from bulletins.models import Bulletin, BulletinProgress
from bulletins.serializers import (
    BulletinProgressSerializer,
    BulletinSerializer,
    ProgressUpdateSerializer,
)
from bulletins.services import save_progress
from core.api.views import CollectionView, DeviceView, SharedCollectionView
from core.row_hashes import RowHashes, hash_fields


class BulletinsView(SharedCollectionView):
    """The bulletins assigned to the user, newest first. A withdrawn one is absent."""

    item_serializer_class = BulletinSerializer

    def list_items(self, user: User) -> QuerySet[Bulletin]:
        return selectors.list_assigned_bulletins(user=user).prefetch_related("blocks", "checklist")

    @classmethod
    def hash_items(cls, user: User) -> list[RowHashes]:
        # A published bulletin and its parts are immutable.
        return [hash_fields(selectors.list_assigned_bulletins(user=user), "id")]


class ProgressCollectionView(CollectionView):
    """What the user has read and ticked in each bulletin."""

    item_serializer_class = BulletinProgressSerializer

    def list_items(self, user: User) -> QuerySet[BulletinProgress]:
        return selectors.list_bulletin_progress(user=user)


class ProgressView(DeviceView):
    @extend_schema(request=ProgressUpdateSerializer, responses=BulletinProgressSerializer)
    def put(self, request: Request, bulletin_id: UUID) -> Response:
        """Change the listed ticks, and keep the earliest `readAt`. Works after a withdrawal."""
        bulletins = selectors.list_released_bulletins(organization_id=self.user.organization_id)
        progress = save_progress(
            user=self.user,
            bulletin=get_object_or_404(bulletins, id=bulletin_id),
            **self.validate_body(ProgressUpdateSerializer),
        )
        return Response(BulletinProgressSerializer(progress).data)
