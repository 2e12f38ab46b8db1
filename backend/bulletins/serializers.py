from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from bulletins.models import Block, Bulletin, ChecklistItem, Level
from core.api.serializers import CamelCaseModelSerializer, CamelCaseSerializer, FailFastListField


class BulletinBlockSerializer(CamelCaseModelSerializer):
    kind = serializers.SerializerMethodField()
    level = serializers.SerializerMethodField()

    class Meta:
        model = Block
        fields = ["id", "kind", "level", "html"]

    @extend_schema_field({"type": "string", "enum": ["text", "callout"]})
    def get_kind(self, block: Block) -> str:
        return "callout" if block.level else "text"

    @extend_schema_field(serializers.ChoiceField(Level.choices, allow_null=True))
    def get_level(self, block: Block) -> str | None:
        return block.level or None


class ChecklistItemSerializer(CamelCaseModelSerializer):
    class Meta:
        model = ChecklistItem
        fields = ["id", "text", "required"]
        read_only_fields = fields


class BulletinSerializer(CamelCaseModelSerializer):
    published_at = serializers.DateTimeField()
    blocks = BulletinBlockSerializer(many=True)
    checklist = ChecklistItemSerializer(many=True)

    class Meta:
        model = Bulletin
        fields = [
            "id",
            "level",
            "title",
            "published_at",
            "requires_ack",
            "content_hash",
            "blocks",
            "checklist",
        ]
        read_only_fields = ["requires_ack", "content_hash"]


class BulletinProgressSerializer(CamelCaseSerializer):
    bulletin_id = serializers.UUIDField()
    checked_item_ids = serializers.ListField(child=serializers.UUIDField())
    read_at = serializers.DateTimeField(allow_null=True)


class ProgressUpdateSerializer(CamelCaseSerializer):
    mutation_id = serializers.UUIDField()
    checked_item_ids = FailFastListField(child=serializers.UUIDField(), required=False)
    unchecked_item_ids = FailFastListField(child=serializers.UUIDField(), required=False)
    read_at = serializers.DateTimeField(allow_null=True, required=False)
