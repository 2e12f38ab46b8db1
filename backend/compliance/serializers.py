from rest_framework import serializers

from compliance.models import ACKNOWLEDGEABLE_TYPES
from core.api.serializers import CamelCaseSerializer, FailFastListField


class AcknowledgementSerializer(CamelCaseSerializer):
    id = serializers.UUIDField()
    target_type = serializers.ChoiceField(ACKNOWLEDGEABLE_TYPES)
    target_id = serializers.UUIDField()
    acked_at = serializers.DateTimeField(help_text="The device's time when the user acknowledged.")
    synced_at = serializers.DateTimeField(read_only=True, help_text="The server's receipt time.")
    content_hash = serializers.CharField(read_only=True)
    checked_item_ids = FailFastListField(child=serializers.UUIDField(), default=list)
