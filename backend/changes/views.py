from uuid import UUID

from django.db.models import QuerySet
from django.http import HttpResponse
from django.shortcuts import get_object_or_404
from drf_spectacular.plumbing import resolve_type_hint
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request

from accounts.models import User
from changes.comparison import ChangeList
from changes.models import Comparison
from changes.selectors import list_assigned_comparisons
from changes.serializers import ChangeListSerializer
from core.api.views import DeviceView, SharedCollectionView
from core.row_hashes import RowHashes, hash_fields


class ChangeListCollectionView(SharedCollectionView):
    """One entry for each of the user's revisions that has been compared with the one before it."""

    item_serializer_class = ChangeListSerializer

    def list_items(self, user: User) -> QuerySet[Comparison]:
        return list_assigned_comparisons(user=user).defer("content")

    @classmethod
    def hash_items(cls, user: User) -> list[RowHashes]:
        return [
            hash_fields(list_assigned_comparisons(user=user), "revision", "base_revision", "sha256")
        ]


class ChangeListFileView(DeviceView):
    @extend_schema(responses={200: resolve_type_hint(ChangeList)})
    def get(self, request: Request, revision_id: UUID) -> HttpResponse:
        """Return the changes of a revision by section, changed numbers first."""
        comparisons = list_assigned_comparisons(user=self.user)
        return HttpResponse(
            get_object_or_404(comparisons, revision_id=revision_id).content,
            content_type="application/json",
            headers={"Cache-Control": "private, no-store"},
        )
