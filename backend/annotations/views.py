from uuid import UUID

from django.db.models import QuerySet
from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response

from accounts.models import User
from annotations import selectors, services
from annotations.models import Annotation, Tab
from annotations.serializers import (
    AnnotationSerializer,
    AnnotationUpdateSerializer,
    TabSerializer,
    TabUpdateSerializer,
)
from core.api.views import CollectionView, DeviceView
from core.row_hashes import RowHashes, hash_fields


class AnnotationsView(CollectionView):
    """The user's highlights and notes, with a tombstone for each deleted one."""

    item_serializer_class = AnnotationSerializer

    def list_items(self, user: User) -> QuerySet[Annotation]:
        return selectors.list_annotations(user=user)

    @classmethod
    def hash_items(cls, user: User) -> list[RowHashes]:
        # Every write sets `updated_at`, and hashing the anchors would take five times as long.
        return [hash_fields(selectors.list_annotations(user=user), "id", "updated_at")]

    @extend_schema(request=AnnotationUpdateSerializer, responses=AnnotationSerializer)
    def post(self, request: Request) -> Response:
        """Create or replace an annotation. Concurrent edits of the body keep both texts."""
        fields = self.validate_body(AnnotationUpdateSerializer)
        annotation = services.save_annotation(user=self.user, **fields)
        return Response(AnnotationSerializer(annotation).data)


class AnnotationView(DeviceView):
    @extend_schema(responses={204: None})
    def delete(self, request: Request, item_id: UUID) -> Response:
        """Delete an annotation for good, even if the server has not received it yet."""
        services.delete_item(model=Annotation, user=self.user, item_id=item_id)
        return Response(status=status.HTTP_204_NO_CONTENT)


class TabsView(CollectionView):
    """The user's binder tabs, with a tombstone for each deleted one."""

    item_serializer_class = TabSerializer

    def list_items(self, user: User) -> QuerySet[Tab]:
        return selectors.list_tabs(user=user)

    @extend_schema(request=TabUpdateSerializer, responses=TabSerializer)
    def post(self, request: Request) -> Response:
        """Create or replace a tab."""
        tab = services.save_tab(user=self.user, **self.validate_body(TabUpdateSerializer))
        return Response(TabSerializer(tab).data)


class TabView(DeviceView):
    @extend_schema(responses={204: None})
    def delete(self, request: Request, item_id: UUID) -> Response:
        """Delete a tab for good, even if the server has not received it yet."""
        services.delete_item(model=Tab, user=self.user, item_id=item_id)
        return Response(status=status.HTTP_204_NO_CONTENT)
