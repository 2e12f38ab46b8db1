from uuid import UUID

from django.db.models import QuerySet
from django.shortcuts import get_object_or_404
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from accounts.models import User
from core.api.views import CollectionView, DeviceView, SharedCollectionView
from core.publishing import list_released
from core.row_hashes import RowHashes
from newsletters import selectors
from newsletters.models import Newsletter, NewsletterRead
from newsletters.serializers import NewsletterReadSerializer, NewsletterSerializer
from newsletters.services import mark_newsletter_read


class NewslettersView(SharedCollectionView):
    """The newsletters assigned to the user, newest first. A withdrawn one is absent."""

    item_serializer_class = NewsletterSerializer

    def list_items(self, user: User) -> QuerySet[Newsletter]:
        return selectors.list_assigned_newsletters(user=user)

    @classmethod
    def hash_items(cls, user: User) -> list[RowHashes]:
        return selectors.hash_assigned_newsletters(user=user)


class ReadCollectionView(CollectionView):
    """The newsletters that the user has opened."""

    item_serializer_class = NewsletterReadSerializer

    def list_items(self, user: User) -> QuerySet[NewsletterRead]:
        return selectors.list_newsletter_reads(user=user)


class ReadView(DeviceView):
    @extend_schema(request=NewsletterReadSerializer, responses=NewsletterReadSerializer)
    def put(self, request: Request, newsletter_id: UUID) -> Response:
        """Keep the earliest `readAt`. Works after a withdrawal."""
        newsletters = list_released(Newsletter, self.user.organization_id)
        read = mark_newsletter_read(
            user=self.user,
            newsletter=get_object_or_404(newsletters, id=newsletter_id),
            **self.validate_body(NewsletterReadSerializer),
        )
        return Response(NewsletterReadSerializer(read).data)
