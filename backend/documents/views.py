"""The library and the files of its revisions. A revision outside the audience answers 404."""

from typing import TypedDict
from uuid import UUID

from django.db.models import Q, QuerySet
from django.http import Http404, StreamingHttpResponse
from django.utils import timezone
from drf_spectacular.plumbing import resolve_type_hint
from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request

from accounts.models import User
from core.api.views import DeviceView, SharedCollectionView
from core.files import stream_stored_file
from core.row_hashes import RowHashes, hash_fields
from documents import files
from documents.models import Document
from documents.rendering.formats import Manifest, PageText
from documents.selectors import (
    list_assigned_documents,
    list_assigned_revisions,
    prefetch_published_revisions,
)
from documents.serializers import DocumentSerializer, TextIndexQuerySerializer


class TextIndex(TypedDict):
    pages: list[PageText]


class DocumentListView(SharedCollectionView):
    """The user's documents, each with its published revisions, latest effective date first."""

    item_serializer_class = DocumentSerializer

    def list_items(self, user: User) -> QuerySet[Document]:
        return prefetch_published_revisions(list_assigned_documents(user=user))

    @classmethod
    def hash_items(cls, user: User) -> list[RowHashes]:
        # A published revision is immutable, so its id stands for all of its fields.
        has_taken_effect = Q(effective_date__lte=timezone.now().date())
        document_fields = ["document__title", "document__code", "document__type"]
        revisions = list_assigned_revisions(user=user)
        return [hash_fields(revisions, "id", has_taken_effect, *document_fields)]


class RevisionFileView(DeviceView):
    def stream_file(self, revision_id: UUID, key: str, content_type: str) -> StreamingHttpResponse:
        if not list_assigned_revisions(user=self.user).filter(id=revision_id).exists():
            raise Http404
        return stream_stored_file(key, content_type=content_type)


class ManifestView(RevisionFileView):
    @extend_schema(responses={200: resolve_type_hint(Manifest)})
    def get(self, request: Request, revision_id: UUID) -> StreamingHttpResponse:
        """Return the manifest, which lists the outline, the page images and the text ranges."""
        key = files.get_manifest_key(revision_id)
        return self.stream_file(revision_id, key, "application/json")


class TextIndexView(RevisionFileView):
    @extend_schema(
        parameters=[TextIndexQuerySerializer], responses={200: resolve_type_hint(TextIndex)}
    )
    def get(self, request: Request, revision_id: UUID) -> StreamingHttpResponse:
        """Return the words, boxes and links of one text range."""
        query = self.validate_query(TextIndexQuerySerializer)
        key = files.get_text_index_key(revision_id, query["first_page"])
        return self.stream_file(revision_id, key, "application/json")


class PageImageView(RevisionFileView):
    @extend_schema(responses={(200, "image/png"): OpenApiTypes.BINARY})
    def get(self, request: Request, revision_id: UUID, sha256: str) -> StreamingHttpResponse:
        """Return the page image with the given hash."""
        key = files.get_page_image_key(revision_id, sha256)
        return self.stream_file(revision_id, key, "image/png")
