from rest_framework import serializers

from core.api.serializers import CamelCaseSerializer


class ChangeListSerializer(CamelCaseSerializer):
    revision_id = serializers.UUIDField()
    base_revision_id = serializers.UUIDField(help_text="The revision that it is compared with.")
    changed_page_count = serializers.IntegerField()
    sha256 = serializers.CharField(help_text="Of the file.")
    byte_count = serializers.IntegerField(help_text="Of the file.")
