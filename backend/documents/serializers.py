from typing import Any
from uuid import UUID

from rest_framework import serializers

from core.api.serializers import CamelCaseModelSerializer, CamelCaseSerializer
from documents.models import Document
from documents.rendering import MAX_PAGE_COUNT
from documents.selectors import find_revision_in_force


class RevisionSerializer(CamelCaseSerializer):
    id = serializers.UUIDField()
    document_id = serializers.UUIDField()
    version = serializers.CharField()
    effective_date = serializers.DateField()
    summary = serializers.CharField()
    page_count = serializers.IntegerField()
    byte_count = serializers.IntegerField(help_text="The size of the download.")
    requires_ack = serializers.BooleanField()
    published_at = serializers.DateTimeField()
    content_hash = serializers.CharField(help_text="The SHA-256 of the manifest.")


class DocumentSerializer(CamelCaseModelSerializer):
    current_revision_id = serializers.SerializerMethodField(
        help_text="The revision in force today in UTC. Null until the first one takes effect."
    )
    revisions = RevisionSerializer(source="published_revisions", many=True)

    class Meta:
        model = Document
        fields = ("id", "title", "code", "type", "current_revision_id", "revisions")

    def get_current_revision_id(self, document: Any) -> UUID | None:
        revision = find_revision_in_force(document.published_revisions)
        return revision.id if revision else None


class TextIndexQuerySerializer(CamelCaseSerializer):
    first_page = serializers.IntegerField(
        min_value=1,
        max_value=MAX_PAGE_COUNT,
        help_text="From an entry of the manifest's textRanges.",
    )
